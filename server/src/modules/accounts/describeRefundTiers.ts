import type { RefundPolicy } from '../operator/schemas.ts';

function formatDays(dayCount: number): string {
  return dayCount === 1 ? '1 day' : `${dayCount} days`;
}

/** `endDays` is exclusive, and undefined for the earliest tier. */
function describePeriod(minDays: number, endDays: number | undefined): string {
  if (endDays === undefined) {
    return minDays === 0 ? 'Any time' : `${formatDays(minDays)} or more`;
  }
  if (minDays === 0) return `Under ${formatDays(endDays)}`;
  if (minDays === endDays - 1) return formatDays(minDays);
  return `${minDays} to ${formatDays(endDays - 1)}`;
}

export function describeRefundTiers(
  refundPolicy: RefundPolicy,
): { period: string; fee: string }[] {
  return refundPolicy.map(({ minDaysBefore, feePct }, index) => ({
    period: describePeriod(
      minDaysBefore,
      refundPolicy[index - 1]?.minDaysBefore,
    ),
    fee: feePct === 0 ? 'No fee' : `${feePct}%`,
  }));
}
