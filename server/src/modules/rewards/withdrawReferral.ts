import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../database/transaction.ts';
import { listBookingRewards, listWalletOwnersForUpdate } from './queries.ts';
import { debitAvailableBalance } from './wallet.ts';

/**
 * Takes back the referral rewards of an advance that was recorded by mistake, as far as
 * the wallets hold them. `awardReferral` restores the same amounts with the next advance.
 */
export async function withdrawReferral(
  transaction: Transaction,
  booking: { id: string; userId: string | null },
  now: Date,
): Promise<void> {
  await listWalletOwnersForUpdate(transaction, booking.userId);
  const rewards = await listBookingRewards(transaction, booking.id);
  for (const reward of rewards.filter(({ reason }) => reason === 'referral')) {
    await debitAvailableBalance(transaction, {
      ...reward,
      reason: 'referral_reversal',
      refId: `${reward.refId}:${randomUUID()}`,
      bookingId: booking.id,
      createdAt: now,
    });
  }
}
