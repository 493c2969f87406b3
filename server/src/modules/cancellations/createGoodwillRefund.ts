import type { Context, Session } from '../../context.ts';
import { ConflictError } from '../../http/errors.ts';
import { createOnce } from '../../http/idempotency.ts';
import { formatRupees } from '../../utils/money.ts';
import { recordAuditEvent, toActor } from '../audit/recordAuditEvent.ts';
import { getBookingForUpdate } from '../bookings/access.ts';
import { type BookingRow } from '../bookings/queries.ts';
import { getBooking } from '../bookings/reading/readBookings.ts';
import type { Booking } from '../bookings/schemas.ts';
import { assertExpectedPaidAmount } from '../payments/amountDue.ts';
import { listRefundablePayments } from '../payments/refunds/allocationQueries.ts';
import { issueRefund } from '../payments/refunds/issueRefund.ts';
import {
  insertRequestedRefund,
  listBookingRefunds,
  type RefundRow,
} from '../payments/refunds/queries.ts';
import { reverseRewards } from '../payments/refunds/rewardReversals.ts';
import type { GoodwillRefund } from './schemas.ts';

interface GoodwillRefundInput extends GoodwillRefund {
  bookingId: string;
}

/** Creates an approved refund from the amount that a cancelled booking retains. */
export async function createGoodwillRefund(
  context: Context,
  session: Session,
  { bookingId, amountPaise, reason, expectedPaidPaise }: GoodwillRefundInput,
): Promise<Booking> {
  await createOnce(context, async (transaction) => {
    const now = context.clock.now();
    const booking = await getBookingForUpdate(transaction, bookingId);
    const refunds = await listBookingRefunds(transaction, bookingId);
    assertExpectedPaidAmount(booking, expectedPaidPaise);
    assertRefundable(booking, refunds, amountPaise);

    const requestedRefund = await insertRequestedRefund(transaction, {
      bookingId,
      policyAmountPaise: 0,
      // Spent rewards are not deducted from an amount that staff entered.
      rewardDeductionPaise: 0,
      reason: getCancellationReason(refunds),
      createdAt: now,
    });
    const refund = { ...requestedRefund, amountPaise, note: reason };
    await reverseRewards(transaction, booking, refund, now);
    await issueRefund(transaction, booking, refund, {
      payments: await listRefundablePayments(transaction, bookingId),
      approvedBy: session.userId,
      approvedAt: now,
    });
    await recordAuditEvent(transaction, toActor(session, now), {
      action: 'createGoodwillRefund',
      description: `Goodwill refund of ${formatRupees(amountPaise)} given`,
      recordType: 'refund',
      recordId: refund.id,
      bookingId,
      after: { amountPaise, reason },
    });
  });
  return getBooking(context, session, bookingId);
}

/**
 * An operator's cancellation of a paid booking always has a refund, so no refund means
 * that the traveller cancelled.
 */
function getCancellationReason(refunds: RefundRow[]): RefundRow['reason'] {
  return refunds.some(({ reason }) => reason === 'operator_cancellation')
    ? 'operator_cancellation'
    : 'cancellation';
}

function assertRefundable(
  booking: BookingRow,
  refunds: RefundRow[],
  amountPaise: number,
): void {
  if (booking.status !== 'cancelled') {
    throw new ConflictError(
      'not_cancelled',
      'Only a cancelled booking can be refunded.',
    );
  }
  if (refunds.some(({ status }) => status === 'requested')) {
    throw new ConflictError(
      'refund_awaits_approval',
      'This booking has a refund to approve. Change its amount instead.',
    );
  }
  if (amountPaise <= booking.paidPaise) return;
  const message =
    booking.paidPaise === 0
      ? 'Nothing is left to refund.'
      : `Only ${formatRupees(booking.paidPaise)} is left to refund.`;
  throw new ConflictError('more_than_retained', message, {
    amountPaise: message,
  });
}
