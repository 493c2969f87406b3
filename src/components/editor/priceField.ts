import {
  MAX_PRICE_PAISE,
  MIN_ADULT_PRICE_PAISE,
} from '../../../server/src/shared/rateCardRules';
import {
  formatAmount,
  formatRupees,
  parseRupees,
  validateRupees,
} from '../../utils/money';
import { isBlank } from '../../utils/text';

export function validatePrice(text: string, minPricePaise = 0): true | string {
  const pricePaise = parseRupees(text);
  if (pricePaise === undefined) return validateRupees(text);
  return (
    (pricePaise >= minPricePaise && pricePaise <= MAX_PRICE_PAISE) ||
    `Enter a price from ${formatRupees(minPricePaise)} to ${formatRupees(MAX_PRICE_PAISE)}.`
  );
}

export function validateAdultPrice(text: string): true | string {
  return validatePrice(text, MIN_ADULT_PRICE_PAISE);
}

export function validateOptionalPrice(text: string): true | string {
  return isBlank(text) || validatePrice(text);
}

export function formatOptionalPrice(pricePaise: number | null): string {
  return pricePaise === null ? '' : formatAmount(pricePaise);
}
