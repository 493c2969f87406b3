import { randomUUID } from 'node:crypto';
import { sumBy } from 'es-toolkit';
import type { Database } from '../../../database/query.ts';
import type { Transaction } from '../../../database/transaction.ts';
import type { BookingRow } from '../../bookings/queries.ts';
import {
  listBookingRewards,
  lockBookingWallets,
  type BookingReward,
} from '../../rewards/queries.ts';
import {
  debitAvailableBalance,
  applyWalletEntry,
} from '../../rewards/wallet.ts';
import {
  listRefundablePayments,
  type RefundablePayment,
} from './allocationQueries.ts';
import { planAllocations } from './planAllocations.ts';
import type { RefundRow } from './queries.ts';
import { sumAmounts } from '../../../shared/rupees.ts';
import { calculateEarnedCashback } from './cashbackParts.ts';
import {
  isTravellerReward,
  listAccountLosses,
  splitDeduction,
  type RewardLoss,
} from './accountLosses.ts';

const REVERSAL_REASONS = {
  upi_cashback: 'cashback_reversal',
  referral: 'referral_reversal',
} as const;

/** `amountPaise` is what the booking gives up, before any reward deduction. */
interface GrossRefund extends Pick<RefundRow, 'reason' | 'amountPaise'> {
  id?: string;
}

/** Lists the rewards of `booking`, except an erased account's, with the part that `refund` takes away. */
async function listRewardLosses(
  database: Database,
  booking: BookingRow,
  refund: GrossRefund,
): Promise<RewardLoss[]> {
  const payments = await listRefundablePayments(database, booking.id);
  const allocations = planAllocations(payments, refund.amountPaise, true);
  const keptPayments = payments.map((payment) => {
    const returned = allocations.filter(
      ({ paymentId, source }) =>
        paymentId === payment.id && source === 'charge',
    );
    return {
      ...payment,
      chargePaise: payment.chargePaise - sumAmounts(returned),
    };
  });
  const isReferralLost =
    refund.reason === 'cancellation' &&
    refund.amountPaise > 0 &&
    refund.amountPaise === booking.paidPaise;

  function calculateLostPaise({
    reason,
    refId,
    amountPaise,
  }: BookingReward): number {
    if (reason === 'referral') return isReferralLost ? amountPaise : 0;
    const lostCashbackPaise =
      calculateEarnedCashback(payments, refId) -
      calculateEarnedCashback(keptPayments, refId);
    return Math.min(lostCashbackPaise, amountPaise);
  }

  const rewards = await listBookingRewards(database, booking.id, refund.id);
  return rewards
    .filter(({ isErased }) => !isErased)
    .map((reward) => ({
      ...reward,
      lostPaise: calculateLostPaise(reward),
    }));
}

export interface ReversalPlan {
  /** The part of the reversed rewards that is debited from the wallet of `booking.userId`. */
  rewardReversalPaise: number;
  /**
   * The part of the reversed rewards that the wallets cannot cover, which is deducted from
   * the refund.
   */
  rewardDeductionPaise: number;
}

/** With a `refund.id`, only what that refund has not yet reversed. */
export async function planRewardReversals(
  database: Database,
  booking: BookingRow,
  refund: GrossRefund,
  now: Date,
): Promise<ReversalPlan> {
  const losses = await listRewardLosses(database, booking, refund);
  const accounts = await listAccountLosses(database, booking, losses, now);
  return {
    rewardReversalPaise: sumBy(
      accounts.filter(({ userId }) => userId === booking.userId),
      (account) => account.unreversedPaise - account.spentPaise,
    ),
    rewardDeductionPaise: Math.min(
      sumBy(accounts, ({ spentPaise }) => spentPaise),
      refund.amountPaise,
    ),
  };
}

/**
 * Debits the rewards that `refund` takes away, except its `rewardDeductionPaise`. Call
 * it again when the amount changes: it debits or restores only the difference. The
 * refund has no allocations yet.
 */
export async function reverseRewards(
  transaction: Transaction,
  booking: BookingRow,
  refund: Pick<RefundRow, 'reason' | 'amountPaise' | 'rewardDeductionPaise'> & {
    id?: string;
  },
  now: Date,
): Promise<void> {
  await lockBookingWallets(transaction, booking);
  const losses = await listRewardLosses(transaction, booking, {
    ...refund,
    amountPaise: refund.amountPaise + refund.rewardDeductionPaise,
  });
  const deductionByUser = splitDeduction(
    await listAccountLosses(transaction, booking, losses, now),
    refund.rewardDeductionPaise,
  );

  for (const loss of losses) {
    const remainingPaise = deductionByUser.get(loss.userId) ?? 0;
    const deductedPaise = isTravellerReward(loss)
      ? Math.min(remainingPaise, loss.lostPaise)
      : 0;
    deductionByUser.set(loss.userId, remainingPaise - deductedPaise);

    const debitPaise = loss.lostPaise - deductedPaise - loss.reversedPaise;
    const entry = {
      userId: loss.userId,
      amountPaise: Math.abs(debitPaise),
      refId: `${loss.refId}:${randomUUID()}`,
      bookingId: booking.id,
      refundId: refund.id,
      createdAt: now,
    };
    if (debitPaise > 0)
      await debitAvailableBalance(transaction, {
        ...entry,
        reason: REVERSAL_REASONS[loss.reason],
      });
    else await applyWalletEntry(transaction, { ...entry, reason: loss.reason });
  }
}

/**
 * Deducts spent rewards from the wallet allocations first. Otherwise the refund would
 * credit a reversed reward to the wallet and withhold gateway money.
 */
export function deductFromWalletDebits(
  payments: RefundablePayment[],
  rewardDeductionPaise: number,
): RefundablePayment[] {
  let remainingPaise = rewardDeductionPaise;
  return payments.map((payment) => {
    const deductedPaise = Math.min(remainingPaise, payment.walletDebitPaise);
    remainingPaise -= deductedPaise;
    return {
      ...payment,
      walletDebitPaise: payment.walletDebitPaise - deductedPaise,
    };
  });
}
