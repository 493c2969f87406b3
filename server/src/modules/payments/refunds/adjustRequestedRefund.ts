import type { Transaction } from '../../../database/transaction.ts';
import type { BookingRow } from '../../bookings/queries.ts';
import {
  deleteRequestedRefund,
  updateRequestedRefund,
  findRequestedRefund,
} from './queries.ts';
import { reverseRewards } from './rewardReversals.ts';

/** Adds `changePaise` to the refund that awaits approval, and deletes one left empty. */
export async function adjustRequestedRefund(
  transaction: Transaction,
  booking: BookingRow,
  changePaise: number,
  now: Date,
): Promise<void> {
  const refund = await findRequestedRefund(transaction, booking.id);
  if (!refund || changePaise === 0) return;

  const policyAmountPaise = Math.max(0, refund.policyAmountPaise + changePaise);
  const rewardDeductionPaise = Math.min(
    refund.rewardDeductionPaise,
    policyAmountPaise,
  );
  const adjustedRefund = {
    ...refund,
    policyAmountPaise,
    rewardDeductionPaise,
    amountPaise: policyAmountPaise - rewardDeductionPaise,
  };
  await reverseRewards(transaction, booking, adjustedRefund, now);
  if (policyAmountPaise === 0)
    await deleteRequestedRefund(transaction, refund.id);
  else await updateRequestedRefund(transaction, adjustedRefund);
}
