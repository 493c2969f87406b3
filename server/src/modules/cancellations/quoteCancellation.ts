import type { Context, Session } from '../../context.ts';
import type { Database } from '../../database/query.ts';
import { assertStaff } from '../../http/authorizer.ts';
import { ConflictError } from '../../http/errors.ts';
import { assertBookingAccess } from '../bookings/access.ts';
import { isTravellerHold } from '../bookings/creation/holds.ts';
import {
  isBookingUnderClosure,
  findBooking,
  type BookingRow,
} from '../bookings/queries.ts';
import {
  assertTravellerCanDecide,
  hasStartDatePassed,
} from '../bookings/status/statusRules.ts';
import { getCurrentRefundWindow } from '../operator/refundWindows.ts';
import {
  findRequestedRefund,
  type RefundRow,
} from '../payments/refunds/queries.ts';
import { planRewardReversals } from '../payments/refunds/rewardReversals.ts';
import type { CancellationQuote, CancellingParty } from './schemas.ts';

export const REFUND_REASON_BY_PARTY: Record<
  CancellingParty,
  RefundRow['reason']
> = {
  traveller: 'cancellation',
  operator: 'operator_cancellation',
};

/** Returns `operator` for any cancellation under a closure, until the start date has passed. */
export async function resolveCancellingParty(
  database: Database,
  booking: BookingRow,
  session: Session,
  { cancelledBy, now }: { cancelledBy?: CancellingParty; now: Date },
): Promise<CancellingParty> {
  if (cancelledBy === 'operator') assertStaff(session);
  assertCancellable(booking);
  assertTravellerCanDecide(booking, session, now);

  const isClosed = await isBookingUnderClosure(database, booking.id);
  if (isClosed && !hasStartDatePassed(booking, now)) return 'operator';
  return (
    cancelledBy ??
    (booking.userId === session.userId ? 'traveller' : 'operator')
  );
}

function assertCancellable({ status }: BookingRow): void {
  if (status === 'cancelled' || status === 'expired') {
    throw new ConflictError('booking_ended', (t) =>
      t(
        status === 'cancelled'
          ? 'cancellations.alreadyCancelled'
          : 'cancellations.alreadyExpired',
      ),
    );
  }
  if (status === 'on_trip' || status === 'completed') {
    throw new ConflictError('trip_started', (t) =>
      t('cancellations.tripStarted'),
    );
  }
}

export async function calculateCancellationQuote(
  database: Database,
  booking: BookingRow,
  party: CancellingParty,
  now: Date,
): Promise<CancellationQuote> {
  const isFree = party === 'operator' || isTravellerHold(booking);
  const { feePct, feePaise } = isFree
    ? { feePct: 0, feePaise: 0 }
    : getCurrentRefundWindow(booking, now);

  const amountPaise = Math.max(0, booking.paidPaise - feePaise);
  // The cancellation's refund replaces the requested refund of an overpayment.
  const requested = await findRequestedRefund(database, booking.id);
  const { rewardReversalPaise, rewardDeductionPaise } =
    await planRewardReversals(
      database,
      booking,
      {
        id: requested?.id,
        reason: REFUND_REASON_BY_PARTY[party],
        amountPaise,
      },
      now,
    );
  return {
    paidPaise: booking.paidPaise,
    feePct,
    feePaise,
    keptFeePaise: booking.paidPaise - amountPaise,
    rewardReversalPaise,
    rewardDeductionPaise,
    refundPaise: amountPaise - rewardDeductionPaise,
  };
}

export async function quoteCancellation(
  { pool, clock }: Context,
  session: Session,
  bookingId: string,
  cancelledBy?: CancellingParty,
): Promise<CancellationQuote> {
  const now = clock.now();
  const booking = await findBooking(pool, bookingId);
  assertBookingAccess(booking, session);
  const party = await resolveCancellingParty(pool, booking, session, {
    cancelledBy,
    now,
  });
  return calculateCancellationQuote(pool, booking, party, now);
}
