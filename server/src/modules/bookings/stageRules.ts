import type { Session } from '../../context.ts';
import { ConflictError } from '../../http/errors.ts';
import { toIndiaDate } from '../../utils/calendarDates.ts';
import type { BookingRow } from './queries.ts';
import type { BookingStatus, StaffStage } from './schemas.ts';

const NEXT_STAFF_STAGE: Partial<Record<BookingStatus, StaffStage>> = {
  advance_paid: 'confirmed',
  fully_paid: 'confirmed',
  confirmed: 'on_trip',
  on_trip: 'completed',
};

export function getNextStage({ status }: BookingRow): StaffStage | null {
  return NEXT_STAFF_STAGE[status] ?? null;
}

/** The stage that an undo returns to; null unless staff set the current one. */
export function getPreviousStage({
  status,
  duePaise,
}: BookingRow): BookingStatus | null {
  if (status === 'completed') return 'on_trip';
  if (status === 'on_trip') return 'confirmed';
  if (status !== 'confirmed') return null;
  return duePaise === 0 ? 'fully_paid' : 'advance_paid';
}

/**
 * The stage after a payment of `amountPaise` is voided. Null when that would leave a
 * trip that has started without its advance.
 */
export function getStageAfterVoid(
  { status, paidPaise, advancePaise }: BookingRow,
  amountPaise: number,
): BookingStatus | null {
  if (status === 'cancelled' || status === 'expired') return status;
  if (paidPaise - amountPaise >= advancePaise)
    return status === 'fully_paid' ? 'advance_paid' : status;
  if (status === 'on_trip' || status === 'completed') return null;
  return 'pending_payment';
}

export function assertExpectedStage(
  booking: BookingRow,
  expectedStatus: BookingStatus | undefined,
): void {
  if (!expectedStatus || expectedStatus === booking.status) return;
  throw new ConflictError(
    'stale_stage',
    'This booking has changed since you opened it. Check its stage and try again.',
  );
}

/** After the start date, the trip can have run even if staff never marked it. */
export function hasStartDatePassed(
  { startDate }: BookingRow,
  now: Date,
): boolean {
  return startDate < toIndiaDate(now);
}

export function assertTravellerCanDecide(
  booking: BookingRow,
  session: Session,
  now: Date,
): void {
  if (session.role === 'staff' || !hasStartDatePassed(booking, now)) return;
  throw new ConflictError(
    'trip_started',
    "This trip's start date has passed. Chat with us to change or cancel it.",
  );
}
