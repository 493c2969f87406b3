import { sumBy } from 'es-toolkit';
import type { Database } from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import type { BookingRow } from '../bookings/queries.ts';
import { getSpendableWalletPaise } from '../payments/attempts.ts';
import {
  listRefundablePayments,
  type RefundablePayment,
} from '../payments/refunds/allocationQueries.ts';
import { planAllocations } from '../payments/refunds/planAllocations.ts';
import type { RefundRow } from '../payments/refunds/queries.ts';
import { listBookingRewards, type NewWalletEntry } from '../rewards/queries.ts';
import { calculateCashbackPaise } from '../rewards/rewardRules.ts';
import { debitAvailableBalance } from '../rewards/wallet.ts';

export interface ReversalPlan {
  /** Each amount is positive: the most that the reversal debits. */
  reversals: NewWalletEntry[];
  /** The part of the traveller's reversals that their wallet covers. */
  rewardReversalPaise: number;
  /** The rest, which they have spent and which comes off the refund. */
  rewardDeductionPaise: number;
}

/** Calculates the rewards of `booking` that `refund` reverses. It writes nothing. */
export async function planRewardReversals(
  database: Database,
  booking: BookingRow,
  refund: Pick<RefundRow, 'reason' | 'amountPaise'>,
): Promise<ReversalPlan> {
  if (refund.amountPaise === 0) {
    return { reversals: [], rewardReversalPaise: 0, rewardDeductionPaise: 0 };
  }
  const payments = await listRefundablePayments(database, booking.id);
  const allocations = planAllocations(payments, refund.amountPaise, true);
  const rewards = await listBookingRewards(database, booking.id);

  const cashbackReversals = payments.flatMap((payment): NewWalletEntry[] => {
    const cashback = rewards.find((reward) => reward.refId === payment.id);
    const refundedCharge = allocations.find(
      ({ paymentId, source }) =>
        paymentId === payment.id && source === 'charge',
    );
    if (!cashback || !refundedCharge) return [];
    const lostCashbackPaise =
      calculateCashbackPaise(payment.chargePaise) -
      calculateCashbackPaise(payment.chargePaise - refundedCharge.amountPaise);
    return [
      {
        ...cashback,
        reason: 'cashback_reversal',
        // Distinct for each refund of the payment, which leaves less of its charge.
        refId: `${payment.id}:${payment.chargePaise}`,
        amountPaise: Math.min(lostCashbackPaise, cashback.amountPaise),
      },
    ];
  });

  const isReferralVoid =
    refund.reason === 'cancellation' &&
    refund.amountPaise === booking.paidPaise;
  const referralReversals = rewards
    .filter((reward) => isReferralVoid && reward.reason === 'referral')
    .map((reward): NewWalletEntry => ({
      ...reward,
      reason: 'referral_reversal',
    }));

  const reversals = [...cashbackReversals, ...referralReversals];
  const owedPaise = sumAmounts(
    reversals.filter(({ userId }) => userId === booking.userId),
  );
  const walletPaise = await getSpendableWalletPaise(database, booking);
  const rewardReversalPaise = Math.min(owedPaise, walletPaise);
  return {
    reversals,
    rewardReversalPaise,
    rewardDeductionPaise: Math.min(
      owedPaise - rewardReversalPaise,
      refund.amountPaise,
    ),
  };
}

function sumAmounts(entries: NewWalletEntry[]): number {
  return sumBy(entries, (entry) => entry.amountPaise);
}

/**
 * Takes spent rewards off the wallet debits before the charges. Otherwise the
 * refund would put a reversed reward back in the wallet and withhold real money.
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

export async function applyRewardReversals(
  transaction: Transaction,
  reversals: NewWalletEntry[],
  now: Date,
): Promise<void> {
  for (const reversal of reversals) {
    await debitAvailableBalance(transaction, { ...reversal, createdAt: now });
  }
}
