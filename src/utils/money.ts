import { parseRupees } from '../../server/src/shared/amounts';
import { t } from '../i18n/i18n';
import { isBlank } from './text';

export { parseRupees };

export { formatAmount, formatRupees } from '../../server/src/shared/rupees';

export function validateRupees(text: string): true | string {
  return parseRupees(text) !== undefined || t('common.amountInvalid');
}

export function validateOptionalRupees(text: string): true | string {
  return isBlank(text) || validateRupees(text);
}
