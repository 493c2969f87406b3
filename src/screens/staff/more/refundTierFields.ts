import type { RefundTier } from '../../../services/api/generatedApi';
import { formatCount } from '../../../utils/text';
import {
  createIntegerField,
  parseInteger,
} from '../../../components/editor/integerField';

export type TierFields = Record<keyof RefundTier, string>;

export interface PolicyFields {
  refundPolicy: TierFields[];
}

export const minDaysField = createIntegerField({
  min: 1,
  max: 365,
  message: 'Enter 1 to 365 days.',
});

export const feeField = createIntegerField({
  min: 0,
  max: 100,
  message: 'Enter a whole number, 0 to 100.',
});

export function toTierFields({
  minDaysBefore,
  feePct,
}: RefundTier): TierFields {
  return { minDaysBefore: String(minDaysBefore), feePct: String(feePct) };
}

export function toRefundTier({
  minDaysBefore,
  feePct,
}: TierFields): RefundTier {
  return {
    minDaysBefore: parseInteger(minDaysBefore),
    feePct: parseInteger(feePct),
  };
}

/** The days that the tier at `index` covers. `tiers` can be in any order. */
export function describeTierPeriod(tiers: RefundTier[], index: number): string {
  const minDays = tiers[index]?.minDaysBefore ?? NaN;
  if (Number.isNaN(minDays)) return 'New period';

  const endDays = Math.min(
    ...tiers
      .map((tier) => tier.minDaysBefore)
      .filter((dayCount) => dayCount > minDays),
  );
  if (endDays === Infinity) {
    return minDays === 0
      ? 'Any time before the trip'
      : `${formatCount(minDays, 'day')} or more before`;
  }
  if (minDays === 0) return `Under ${formatCount(endDays, 'day')} before`;
  if (minDays === endDays - 1) return `${formatCount(minDays, 'day')} before`;
  return `${minDays}–${endDays - 1} days before`;
}
