import type { Transaction } from '../../database/transaction.ts';
import { formatRupees } from '../../utils/money.ts';
import { notifyUser } from '../notifications/sendPush.ts';
import {
  listReferralWithdrawals,
  listWalletOwnersForUpdate,
} from './queries.ts';
import { REFERRAL_REWARD_PAISE } from './rewardRules.ts';
import { applyWalletEntry } from './wallet.ts';

/**
 * The reference is the referred user's id, so only their first advance pays out. A
 * later one restores, once, what `withdrawReferral` took.
 */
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
    const rewards = [
      { refId: booking.userId, amountPaise: REFERRAL_REWARD_PAISE },
      ...(await listReferralWithdrawals(transaction, owner.id, booking.userId)),
    ];
    for (const reward of rewards) {
      const isApplied = await applyWalletEntry(transaction, {
        ...reward,
        userId: owner.id,
        reason: 'referral',
        bookingId: booking.id,
        createdAt: now,
      });
      if (!isApplied) continue;
      await notifyUser(transaction, owner.id, {
        title: (t) => t('rewards.referralPushTitle'),
        body: (t) =>
          t('rewards.referralPushBody', {
            amount: formatRupees(reward.amountPaise),
          }),
        path: 'rewards',
      });
    }
  }
}
