import { ConflictError } from '../../../http/errors.ts';
import { isClosed } from '../../../shared/bookingStatuses.ts';
import { hasHoldEnded } from '../creation/holds.ts';
import type { BookingRow } from '../queries.ts';
import { hasStartDatePassed } from './statusRules.ts';

export function assertChangeable(booking: BookingRow, now: Date): void {
  if (!isClosed(booking) && !hasHoldEnded(booking, now)) return;
  throw new ConflictError('booking_ended', (t) => t('changes.bookingEnded'));
}

/** Rejects a traveller's change once the trip has started. */
export function assertBeforeTrip(booking: BookingRow, now: Date): void {
  assertChangeable(booking, now);
  const isUpcoming =
    booking.progress === 'booked' || booking.progress === 'confirmed';
  if (isUpcoming && !hasStartDatePassed(booking, now)) return;
  throw new ConflictError('trip_started', (t) => t('changes.tripStarted'));
}
