import { formatCount } from '../../utils/formatCount.ts';
import type { RefundPolicy } from './schemas.ts';

/** `endDays` is exclusive, and undefined for the earliest tier. */
function describePeriod(minDays: number, endDays: number | undefined): string {
  if (endDays === undefined) {
    return minDays === 0
      ? 'Any time'
      : `${formatCount(minDays, 'day')} or more`;
  }
  if (minDays === 0) return `Under ${formatCount(endDays, 'day')}`;
  if (minDays === endDays - 1) return formatCount(minDays, 'day');
  return `${minDays} to ${formatCount(endDays - 1, 'day')}`;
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
