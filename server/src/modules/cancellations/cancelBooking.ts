import type { Context, Session } from '../../context.ts';
import {
  runInTransaction,
  type Transaction,
} from '../../database/transaction.ts';
import { formatRupees } from '../../utils/money.ts';
import { toActor } from '../audit/recordAuditEvent.ts';
import { assertBookingAccess } from '../bookings/access.ts';
import { isTravellerHold } from '../bookings/creation/holds.ts';
import { findBookingForUpdate } from '../bookings/queries.ts';
import { getBooking } from '../bookings/reading/readBookings.ts';
import type { Booking } from '../bookings/schemas.ts';
import { auditStatusChange } from '../bookings/status/auditStatusChange.ts';
import { findDepartureForUpdate } from '../catalogue/departures/departureQueries.ts';
import { notifyManagers } from '../notifications/sendPush.ts';
import { failOpenAttempts } from '../payments/attempts/attempts.ts';
import {
  findRequestedRefund,
  insertRequestedRefund,
  updateRequestedRefund,
  type NewRefund,
  type RefundRow,
} from '../payments/refunds/queries.ts';
import { reverseRewards } from '../payments/refunds/rewardReversals.ts';
import { lockBookingWallets } from '../rewards/queries.ts';
import { closeBooking, refundIncompleteAdvance } from './closeBooking.ts';
import {
  calculateCancellationQuote,
  REFUND_REASON_BY_PARTY,
  resolveCancellingParty,
} from './quoteCancellation.ts';
import type { CancellationRequest } from './schemas.ts';
import { assertExpectedRefund } from './staffRefundActions.ts';

export async function cancelBooking(
  context: Context,
  session: Session,
  bookingId: string,
  request: CancellationRequest,
): Promise<Booking> {
  await runInTransaction(context.pool, async (transaction) => {
    const now = context.clock.now();
    const booking = await findBookingForUpdate(transaction, bookingId);
    assertBookingAccess(booking, session);
    const party = await resolveCancellingParty(transaction, booking, session, {
      cancelledBy: request.cancelledBy,
      now,
    });
    // Locks the departure now: `calculateCancellationQuote` locks wallets, which follow it
    // in the lock order.
    await findDepartureForUpdate(transaction, booking.departureId, now);
    await lockBookingWallets(transaction, booking);
    const quote = await calculateCancellationQuote(
      transaction,
      booking,
      party,
      now,
    );
    assertExpectedRefund(
      request.expectedRefundPaise,
      quote.refundPaise,
      'cancellations.refundChangedBeforeCancel',
    );

    await closeBooking(transaction, booking, {
      status: 'cancelled',
      changedAt: now,
      changedBy: session.userId,
      reason: request.reason,
    });
    if (session.role === 'staff') {
      await auditStatusChange(transaction, toActor(session, now), {
        action: 'cancelBooking',
        description: 'Booking cancelled',
        previous: booking,
        after: {
          status: 'cancelled',
          cancelledBy: party,
          refundPaise: quote.refundPaise,
          reason: request.reason,
        },
      });
    }
    await failOpenAttempts(transaction, booking, now);
    if (isTravellerHold(booking))
      return refundIncompleteAdvance(transaction, booking, now);

    const policyAmountPaise = quote.refundPaise + quote.rewardDeductionPaise;
    if (policyAmountPaise === 0) return;
    const refund = await saveRequestedRefund(transaction, {
      bookingId,
      policyAmountPaise,
      rewardDeductionPaise: quote.rewardDeductionPaise,
      reason: REFUND_REASON_BY_PARTY[party],
      createdAt: now,
    });
    await reverseRewards(transaction, booking, refund, now);
    await notifyManagers(transaction, {
      title: 'Refund to approve',
      body: `${booking.code} was cancelled, with ${formatRupees(quote.refundPaise)} to return.`,
      path: 'staff/refunds',
    });
  });
  return getBooking(context, session, bookingId);
}

/**
 * Updates an overpayment's requested refund if there is one, because earlier reward
 * reversals refer to its id.
 */
async function saveRequestedRefund(
  transaction: Transaction,
  values: NewRefund,
): Promise<RefundRow> {
  const requested = await findRequestedRefund(transaction, values.bookingId);
  if (!requested) return insertRequestedRefund(transaction, values);

  const refund = {
    ...requested,
    ...values,
    amountPaise: values.policyAmountPaise - values.rewardDeductionPaise,
  };
  await updateRequestedRefund(transaction, refund);
  return refund;
}
