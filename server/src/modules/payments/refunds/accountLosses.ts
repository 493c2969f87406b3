import { clamp, groupBy, sumBy } from 'es-toolkit';
import type { Database } from '../../../database/query.ts';
import type { BookingRow } from '../../bookings/queries.ts';
import { calculateUnlockedPaise } from '../../rewards/lockedRewards.ts';
import type { BookingReward } from '../../rewards/queries.ts';
import { getUser } from '../../users/queries.ts';
import { getSpendableWalletPaise } from '../attempts/attempts.ts';

export interface RewardLoss extends BookingReward {
  lostPaise: number;
}

/** What a refund takes from the booking's account, or from a former claimant's. */
interface AccountLoss {
  userId: string;
  lostPaise: number;
  /** The part of `lostPaise` that the refund has not debited yet. */
  unreversedPaise: number;
  /** The part of `unreversedPaise` that the wallet cannot cover. */
  spentPaise: number;
}

/** False for a referrer's reward. The `refId` of a referral is the referred user's id. */
export function isTravellerReward({
  reason,
  refId,
  userId,
}: BookingReward): boolean {
  return reason === 'upi_cashback' || refId === userId;
}

async function getAvailablePaise(
  database: Database,
  booking: BookingRow,
  userId: string,
  now: Date,
): Promise<number> {
  if (userId === booking.userId)
    return getSpendableWalletPaise(database, booking, now);
  return calculateUnlockedPaise(database, await getUser(database, userId), {
    bookingId: booking.id,
    now,
  });
}

export async function listAccountLosses(
  database: Database,
  booking: BookingRow,
  losses: RewardLoss[],
  now: Date,
): Promise<AccountLoss[]> {
  const lossesByUser = groupBy(
    losses.filter(isTravellerReward),
    ({ userId }) => userId,
  );
  const accounts: AccountLoss[] = [];
  for (const [userId, userLosses] of Object.entries(lossesByUser)) {
    const lostPaise = sumBy(userLosses, (loss) => loss.lostPaise);
    const unreversedPaise =
      lostPaise - sumBy(userLosses, (loss) => loss.reversedPaise);
    const walletPaise = await getAvailablePaise(database, booking, userId, now);
    const spentPaise = Math.max(0, unreversedPaise - walletPaise);
    accounts.push({ userId, lostPaise, unreversedPaise, spentPaise });
  }
  return accounts;
}

/**
 * Divides `deductionPaise` by user id. It covers what is spent first and what is already
 * debited last, so that no account is charged for another's reward.
 */
export function splitDeduction(
  accounts: AccountLoss[],
  deductionPaise: number,
): Map<string, number> {
  const deductionByUser = new Map<string, number>();
  let remainingPaise = deductionPaise;
  for (const limit of ['spentPaise', 'unreversedPaise', 'lostPaise'] as const) {
    for (const account of accounts) {
      const assignedPaise = deductionByUser.get(account.userId) ?? 0;
      const addedPaise = clamp(
        account[limit] - assignedPaise,
        0,
        remainingPaise,
      );
      deductionByUser.set(account.userId, assignedPaise + addedPaise);
      remainingPaise -= addedPaise;
    }
  }
  return deductionByUser;
}
