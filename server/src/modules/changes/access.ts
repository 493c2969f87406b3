import { ConflictError } from '../../http/errors.ts';
import { isClosed } from '../../shared/bookingStatuses.ts';
import { hasHoldEnded } from '../bookings/creation/holds.ts';
import type { BookingRow } from '../bookings/queries.ts';

export function assertChangeable(booking: BookingRow, now: Date): void {
  if (!isClosed(booking) && !hasHoldEnded(booking, now)) return;
  throw new ConflictError(
    'booking_ended',
    "This booking has ended, so it can't be changed.",
  );
}
