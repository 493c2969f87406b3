import { normalizePersonName } from '../../server/src/shared/personNames';
import { t } from '../i18n/i18n';

export { isBlank, trimText } from '../../server/src/shared/typedText';

/** English only, for staff screens. A traveller's text uses a plural key, such as `common.dayCount`. */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function getFirstName(fullName: string): string {
  return fullName.trim().replace(/\s.*/, '');
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(
  ...parts: (string | null | undefined | false)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

/** Keeps "2 travellers" and "19 Jan" on one line, with a no-break space. */
export function preventBreaksAfterNumbers(text: string): string {
  return text.replace(/(\d) /g, '$1\u00a0');
}

export function validateName(text: string): true | string {
  return normalizePersonName(text) !== '' || t('common.nameMissing');
}
