import type { RefundTier } from '../../services/api/generatedApi';
import { formatCount } from '../../utils/text';

export type TierFields = Record<keyof RefundTier, string>;

export interface PolicyFields {
  refundPolicy: TierFields[];
}

/** Reads `20`, `20%` or `20 days`; NaN for anything else. */
function parseWholeNumber(text: string): number {
  return Number(/^(\d+)\s*(?:%|days?)?$/i.exec(text.trim())?.[1]);
}

export function validateDays(text: string): true | string {
  const dayCount = parseWholeNumber(text);
  return (dayCount >= 1 && dayCount <= 365) || 'Enter 1 to 365 days.';
}

export function validateFee(text: string): true | string {
  return parseWholeNumber(text) <= 100 || 'Enter a whole number, 0 to 100.';
}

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
    minDaysBefore: parseWholeNumber(minDaysBefore),
    feePct: parseWholeNumber(feePct),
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
