import type { Session } from '../../../context.ts';
import { ConflictError } from '../../../http/errors.ts';
import { toIndiaDate } from '../../../utils/calendarDates.ts';
import type { BookingRow, Progress } from '../queries.ts';
import type { BookingStatus, StaffStatus } from '../schemas.ts';

const NEXT_PROGRESS: Partial<Record<BookingStatus, StaffStatus>> = {
  advance_paid: 'confirmed',
  fully_paid: 'confirmed',
  confirmed: 'on_trip',
  on_trip: 'completed',
};

export function getNextProgress({
  status,
}: Pick<BookingRow, 'status'>): StaffStatus | null {
  return NEXT_PROGRESS[status] ?? null;
}

const PREVIOUS_PROGRESS: Partial<Record<Progress, Progress>> = {
  confirmed: 'booked',
  on_trip: 'confirmed',
  completed: 'on_trip',
};

/** The progress that an undo returns to; null unless staff set the current one. */
export function getPreviousProgress({ progress }: BookingRow): Progress | null {
  return PREVIOUS_PROGRESS[progress] ?? null;
}

/**
 * Returns the progress after a correction: `confirmed` reverts when the paid amount falls
 * below the advance.
 */
export function getProgressAfterCorrection(
  { progress, advancePaise }: BookingRow,
  paidPaise: number,
): Progress {
  return progress === 'confirmed' && paidPaise < advancePaise
    ? 'booked'
    : progress;
}

export function assertExpectedStatus(
  booking: BookingRow,
  expectedStatus: BookingStatus | undefined,
): void {
  if (!expectedStatus || expectedStatus === booking.status) return;
  throw new ConflictError('stale_stage', (t) => t('bookings.statusChanged'));
}

/**
 * Compares dates and ignores `progress`, because a trip can have run although staff never
 * marked it.
 */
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
  throw new ConflictError('trip_started', (t) => t('bookings.startDatePassed'));
}
