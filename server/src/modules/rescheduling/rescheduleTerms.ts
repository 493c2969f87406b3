import { subHours } from 'date-fns/subHours';
import type { Session } from '../../context.ts';
import type { Database } from '../../database/query.ts';
import { ConflictError } from '../../http/errors.ts';
import { toIndiaDate, type CalendarDate } from '../../utils/calendarDates.ts';
import { isDepartureClosed } from '../advisories/queries.ts';
import { hasHoldEnded, isExpiringHold } from '../bookings/holds.ts';
import type { BookingRow } from '../bookings/queries.ts';
import { calculatePaymentSchedule } from '../catalogue/pricing.ts';
import type { Departure } from '../catalogue/schemas.ts';
import { getCurrentRefundWindow } from '../operator/refundWindows.ts';

/** Staff can still move a booking to a departure during its start date. */
const STAFF_SALES_EXTENSION_HOURS = 24;

export interface RescheduleTerms {
  minimumFeePct: number;
  /** The instant at which a target departure has to be on sale. */
  onSaleAt: Date;
}

/** Throws when `session` cannot move `booking`. */
export async function getRescheduleTerms(
  database: Database,
  session: Session,
  booking: BookingRow,
  now: Date,
): Promise<RescheduleTerms> {
  assertMovable(booking, now);
  const isStaff = session.role === 'staff';
  const isClosed = await isDepartureClosed(database, booking.departureId);
  if (!isStaff && !isClosed) {
    throw new ConflictError(
      'no_closure',
      'No closure affects this trip. Chat with us to change its dates.',
    );
  }
  return {
    minimumFeePct:
      isClosed || isExpiringHold(booking)
        ? booking.minimumFeePct
        : getCurrentRefundWindow(booking, now).feePct,
    onSaleAt: isStaff ? subHours(now, STAFF_SALES_EXTENSION_HOURS) : now,
  };
}

export function calculateBalanceDueDate(
  booking: BookingRow,
  target: Departure,
  now: Date,
): CalendarDate {
  return calculatePaymentSchedule(
    booking.totalPaise,
    target.startDate,
    toIndiaDate(now),
  ).balanceDueDate;
}

function assertMovable(booking: BookingRow, now: Date): void {
  const { status } = booking;
  if (status === 'on_trip' || status === 'completed') {
    throw new ConflictError(
      'trip_started',
      "A trip that has started can't be moved.",
    );
  }
  if (
    status === 'cancelled' ||
    status === 'expired' ||
    hasHoldEnded(booking, now)
  ) {
    throw new ConflictError(
      'booking_ended',
      "This booking has ended, so it can't be moved.",
    );
  }
}
