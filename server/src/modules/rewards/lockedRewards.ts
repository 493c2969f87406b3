import { sumBy } from 'es-toolkit';
import type { Database } from '../../database/query.ts';
import { toIndiaDate, addCalendarDays } from '../../utils/calendarDates.ts';
import { getCurrentRefundWindow } from '../operator/refundWindows.ts';
import type { User } from '../users/schemas.ts';
import { listReferrerRewards } from './queries.ts';
import type { LockedReward } from './schemas.ts';

/**
 * Lists the referral rewards that a free cancellation by the referred user would still
 * reverse. They count in the balance, but cannot be spent.
 */
export async function listLockedRewards(
  database: Database,
  userId: string,
  now: Date,
): Promise<(LockedReward & { bookingId: string })[]> {
  const today = toIndiaDate(now);
  const rewards = await listReferrerRewards(database, userId, today);
  return rewards.flatMap(({ bookingId, amountPaise, ...terms }) => {
    const { feePct, lastDate } = getCurrentRefundWindow(terms, now);
    if (feePct > 0) return [];
    const spendableOn = addCalendarDays(lastDate ?? terms.startDate, 1);
    return [{ bookingId, amountPaise, spendableOn }];
  });
}

/** What a debit for `bookingId` can take: the balance, less other bookings' locked rewards. */
export async function calculateUnlockedPaise(
  database: Database,
  { id, walletPaise }: User,
  { bookingId, now }: { bookingId: string | null; now: Date },
): Promise<number> {
  const rewards = await listLockedRewards(database, id, now);
  const lockedPaise = sumBy(
    rewards.filter((reward) => reward.bookingId !== bookingId),
    (reward) => reward.amountPaise,
  );
  return Math.max(0, walletPaise - lockedPaise);
}
