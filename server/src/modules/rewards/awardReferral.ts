import type { Transaction } from '../../database/transaction.ts';
import { formatRupees } from '../../utils/money.ts';
import { notifyUser } from '../notifications/sendPush.ts';
import { listWalletOwnersForUpdate } from './queries.ts';
import { REFERRAL_REWARD_PAISE } from './rewardRules.ts';
import { applyWalletEntry } from './wallet.ts';

/** The reference is the referred user's id, so only their first advance pays out. */
export async function awardReferral(
  transaction: Transaction,
  booking: { id: string; userId: string | null },
  now: Date,
): Promise<void> {
  if (!booking.userId) return;
  const owners = await listWalletOwnersForUpdate(transaction, booking.userId);
  const hasReferrer = owners.some((owner) => owner.id !== booking.userId);
  if (!hasReferrer) return;

  for (const owner of owners.filter(({ isErased }) => !isErased)) {
    const isApplied = await applyWalletEntry(transaction, {
      userId: owner.id,
      amountPaise: REFERRAL_REWARD_PAISE,
      reason: 'referral',
      refId: booking.userId,
      bookingId: booking.id,
      createdAt: now,
    });
    if (!isApplied) continue;
    await notifyUser(transaction, owner.id, {
      title: 'Referral reward',
      body: `${formatRupees(REFERRAL_REWARD_PAISE)} is in your wallet.`,
      path: 'rewards',
    });
  }
}
