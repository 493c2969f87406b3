import { parseInteger } from '../../../server/src/shared/amounts';
import { t } from '../../i18n/i18n';
import type { ListPackagesApiArg } from '../../services/api/generatedApi';
import {
  formatAmount,
  parseRupees,
  validateOptionalRupees,
} from '../../utils/money';
import { isBlank } from '../../utils/text';

const MAX_FILTER_DAYS = 365;

export type PackageFilters = Pick<
  ListPackagesApiArg,
  | 'minPricePaise'
  | 'maxPricePaise'
  | 'minDays'
  | 'maxDays'
  | 'minStartDate'
  | 'maxStartDate'
  | 'dealOnly'
>;

export interface FilterFormValues {
  minPrice: string;
  maxPrice: string;
  minDays: string;
  maxDays: string;
  minStartDate: string;
  maxStartDate: string;
  dealOnly: boolean;
}

function formatOptionalAmount(amountPaise: number | undefined): string {
  return amountPaise === undefined ? '' : formatAmount(amountPaise);
}

function parseDays(text: string): number | undefined {
  const days = parseInteger(text);
  return Number.isInteger(days) && days >= 1 && days <= MAX_FILTER_DAYS
    ? days
    : undefined;
}

export function toFormValues(filters: PackageFilters): FilterFormValues {
  return {
    minPrice: formatOptionalAmount(filters.minPricePaise),
    maxPrice: formatOptionalAmount(filters.maxPricePaise),
    minDays: String(filters.minDays ?? ''),
    maxDays: String(filters.maxDays ?? ''),
    minStartDate: filters.minStartDate ?? '',
    maxStartDate: filters.maxStartDate ?? '',
    dealOnly: filters.dealOnly ?? false,
  };
}

/** Sets every key, so that merging the result also removes the cleared filters. */
export function toFilters(values: FilterFormValues): PackageFilters {
  return {
    minPricePaise: parseRupees(values.minPrice),
    maxPricePaise: parseRupees(values.maxPrice),
    minDays: parseDays(values.minDays),
    maxDays: parseDays(values.maxDays),
    minStartDate: values.minStartDate || undefined,
    maxStartDate: values.maxStartDate || undefined,
    dealOnly: values.dealOnly || undefined,
  };
}

function isReversed<Bound extends number | string>(
  min?: Bound,
  max?: Bound,
): boolean {
  return min !== undefined && max !== undefined && min > max;
}

function validateDays(text: string): true | string {
  return (
    isBlank(text) ||
    parseDays(text) !== undefined ||
    t('explore.daysInvalid', { maxDays: MAX_FILTER_DAYS })
  );
}

export const FILTER_VALIDATORS = {
  minPrice: validateOptionalRupees,
  maxPrice: (text, { minPrice }) =>
    isReversed(parseRupees(minPrice), parseRupees(text))
      ? t('explore.priceRangeReversed')
      : validateOptionalRupees(text),
  minDays: validateDays,
  maxDays: (text, { minDays }) =>
    isReversed(parseDays(minDays), parseDays(text))
      ? t('explore.dayRangeReversed')
      : validateDays(text),
  maxStartDate: (date, { minStartDate }) =>
    !isReversed(minStartDate, date || undefined) ||
    t('explore.dateRangeReversed'),
} satisfies Record<
  string,
  (text: string, values: FilterFormValues) => true | string
>;
