import type { Session } from '../../context.ts';
import type { Database } from '../../database/query.ts';
import { ConflictError } from '../../http/errors.ts';
import { toIndiaDate, type CalendarDate } from '../../utils/calendarDates.ts';
import {
  hasHoldEnded,
  isTravellerHold,
  limitHoldEnd,
} from '../bookings/creation/holds.ts';
import { isBookingUnderClosure, type BookingRow } from '../bookings/queries.ts';
import { calculatePaymentSchedule } from '../catalogue/pricing.ts';
import { getCurrentRefundWindow } from '../operator/refundWindows.ts';
import { assertTravellerCanDecide } from '../bookings/status/statusRules.ts';
import { findPreviousSchedule, getTripDays, type Schedule } from './queries.ts';
import { isClosed } from '../../shared/bookingStatuses.ts';
import {
  type DepartureTerms,
  findDeparture,
} from '../catalogue/departures/departureQueries.ts';
import type { SaleContext } from '../catalogue/departures/saleWindow.ts';

export interface RescheduleTerms {
  minimumFeePct: number;
  sale: SaleContext;
  /**
   * The schedule before the last move. A staff move back to it is an undo; undefined for a
   * traveller.
   */
  previousSchedule: Schedule | undefined;
  /** The departure of `previousSchedule`, if it is unlisted. A move to its date reuses it. */
  previousUnlisted: DepartureTerms | undefined;
}

/** Throws when `session` cannot move `booking`. */
export async function getRescheduleTerms(
  database: Database,
  session: Session,
  booking: BookingRow,
  now: Date,
): Promise<RescheduleTerms> {
  assertMovable(booking, now);
  assertTravellerCanDecide(booking, session, now);
  const isStaff = session.role === 'staff';
  const isUnderClosure = await isBookingUnderClosure(database, booking.id);
  if (!isStaff && !isUnderClosure) {
    throw new ConflictError('no_closure', (t) => t('rescheduling.noClosure'));
  }
  const previousSchedule = isStaff
    ? await findPreviousSchedule(database, booking.id)
    : undefined;
  const previous =
    previousSchedule &&
    (await findDeparture(database, previousSchedule.departureId, now));
  return {
    minimumFeePct:
      isUnderClosure || isTravellerHold(booking) || booking.paidPaise === 0
        ? booking.minimumFeePct
        : getCurrentRefundWindow(booking, now).feePct,
    sale: { isStaff, now, tripDays: await getTripDays(database, booking.id) },
    previousSchedule,
    previousUnlisted: previous?.isUnlisted ? previous : undefined,
  };
}

export interface PlannedMove extends Omit<Schedule, 'departureId'> {
  advancePaise: number;
  isUndo: boolean;
}

/**
 * Recalculates the due date and the hold's end for the target, and the advance unless it
 * is paid.
 */
export function planMove(
  booking: BookingRow,
  target: { id?: string; startDate: CalendarDate },
  { minimumFeePct, previousSchedule, sale }: RescheduleTerms,
): PlannedMove {
  const paymentSchedule = calculatePaymentSchedule(
    booking.totalPaise,
    target.startDate,
    toIndiaDate(sale.now),
    booking,
  );
  const { advancePaise } =
    booking.status === 'pending_payment' ? paymentSchedule : booking;
  if (previousSchedule && previousSchedule.departureId === target.id) {
    return {
      ...previousSchedule,
      // Staff can have agreed the due date after the move.
      balanceDueDate: (booking.agreedDueDays === null
        ? previousSchedule
        : paymentSchedule
      ).balanceDueDate,
      holdExpiresAt: booking.holdExpiresAt && previousSchedule.holdExpiresAt,
      advancePaise,
      isUndo: true,
    };
  }
  return {
    balanceDueDate: paymentSchedule.balanceDueDate,
    minimumFeePct,
    holdExpiresAt:
      booking.holdExpiresAt &&
      limitHoldEnd(booking.holdExpiresAt, target.startDate),
    advancePaise,
    isUndo: false,
  };
}

function assertMovable(booking: BookingRow, now: Date): void {
  const { status } = booking;
  if (status === 'on_trip' || status === 'completed') {
    throw new ConflictError('trip_started', (t) =>
      t('rescheduling.tripStarted'),
    );
  }
  if (isClosed(booking) || hasHoldEnded(booking, now)) {
    throw new ConflictError('booking_ended', (t) =>
      t('rescheduling.bookingEnded'),
    );
  }
}
