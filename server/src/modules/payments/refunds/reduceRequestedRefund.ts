import type { Transaction } from '../../../database/transaction.ts';
import type { BookingRow } from '../../bookings/queries.ts';
import {
  listBookingRefunds,
  deleteRequestedRefund,
  updateRequestedRefund,
} from './queries.ts';
import { reverseRewards } from './rewardReversals.ts';

/** Takes `reductionPaise` off the refund that awaits approval, and deletes one left empty. */
export async function reduceRequestedRefund(
  transaction: Transaction,
  booking: BookingRow,
  reductionPaise: number,
  now: Date,
): Promise<void> {
  const refunds = await listBookingRefunds(transaction, booking.id);
  const refund = refunds.find(({ status }) => status === 'requested');
  if (!refund) return;

  const policyAmountPaise = Math.max(
    0,
    refund.policyAmountPaise - reductionPaise,
  );
  const rewardDeductionPaise = Math.min(
    refund.rewardDeductionPaise,
    policyAmountPaise,
  );
  const reducedRefund = {
    ...refund,
    policyAmountPaise,
    rewardDeductionPaise,
    amountPaise: policyAmountPaise - rewardDeductionPaise,
  };
  await reverseRewards(transaction, booking, reducedRefund, now);
  if (policyAmountPaise === 0)
    await deleteRequestedRefund(transaction, refund.id);
  else await updateRequestedRefund(transaction, reducedRefund);
}
