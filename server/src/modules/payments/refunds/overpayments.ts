import type { Transaction } from '../../../database/transaction.ts';
import { InvalidInputError } from '../../../http/errors.ts';
import { buildLine } from '../../../shared/bookingLines.ts';
import { formatRupees } from '../../../shared/rupees.ts';
import { appendBookingLines } from '../../bookings/money/lines.ts';
import type { BookingRow } from '../../bookings/queries.ts';
import { notifyManagers } from '../../notifications/sendPush.ts';
import { adjustRequestedRefund } from './adjustRequestedRefund.ts';
import {
  findRequestedRefund,
  insertRequestedRefund,
  type RefundRow,
} from './queries.ts';
import { reverseRewards } from './rewardReversals.ts';

/**
 * Call after a change to the total of a live `booking`, with its new row. The refund that
 * awaits approval then equals the overpayment, so a charge shrinks it before anything is due.
 * Rewards are reversed as far as the wallet holds them, and none come off the refund.
 */
export async function requestOverpaymentRefund(
  transaction: Transaction,
  booking: BookingRow,
  now: Date,
): Promise<void> {
  const overpaidPaise = Math.max(0, booking.paidPaise - booking.totalPaise);
  const requested = await findRequestedRefund(transaction, booking.id);
  if (requested)
    return adjustRequestedRefund(
      transaction,
      booking,
      overpaidPaise - requested.amountPaise,
      now,
    );
  if (overpaidPaise === 0) return;

  const refund = await insertRequestedRefund(transaction, {
    bookingId: booking.id,
    policyAmountPaise: overpaidPaise,
    rewardDeductionPaise: 0,
    reason: 'booking_change',
    createdAt: now,
  });
  await reverseRewards(transaction, booking, refund, now);
  await notifyManagers(transaction, {
    title: 'Refund to approve',
    body: `${booking.code} was changed, with ${formatRupees(overpaidPaise)} to return.`,
    path: 'staff/refunds',
  });
}

/**
 * Appends a `charge` line for the part of an overpayment that a manager did not approve,
 * so that the total equals the paid amount.
 */
export async function chargeKeptOverpayment(
  transaction: Transaction,
  refund: RefundRow,
  { amountPaise, reason }: { amountPaise: number; reason: string },
  now: Date,
): Promise<void> {
  if (amountPaise > refund.amountPaise) {
    throw new InvalidInputError({
      amountPaise: `Only ${formatRupees(refund.amountPaise)} is overpaid. To return more, add a credit to the booking.`,
    });
  }
  const line = buildLine(
    'charge',
    'Kept from the refund',
    refund.amountPaise - amountPaise,
  );
  await appendBookingLines(
    transaction,
    refund.bookingId,
    [{ ...line, reason }],
    now,
  );
}
