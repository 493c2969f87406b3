import type { Transaction } from '../../database/transaction.ts';
import { ConflictError, InvalidInputError } from '../../http/errors.ts';
import { findPaidError } from '../../shared/reservationCosts.ts';
import { formatCalendarDate } from '../../utils/calendarDates.ts';
import { hasDuplicateReservation } from './queries.ts';
import type {
  Reservation,
  ReservationCost,
  ReservationStatus,
  Schedule,
} from './schemas.ts';
import type { TripRow } from './tripQueries.ts';

export function assertTripVersion(
  trip: TripRow,
  version: string | undefined,
): void {
  if (version === undefined || version === trip.version) return;
  throw new ConflictError(
    'trip_changed',
    'This trip has just changed. Check its dates and rooms, and try again.',
  );
}

export function assertTripNotCancelled(trip: TripRow): void {
  if (!trip.isCancelled) return;
  throw new ConflictError(
    'booking_ended',
    'This booking is cancelled or expired, so nothing can be reserved for it.',
  );
}

/** Requires the reservation's dates to overlap the trip's; they can extend beyond them. */
export function assertSchedule(
  kind: Reservation['kind'],
  { startDate, endDate }: Schedule,
  trip: TripRow,
): void {
  if (!startDate && !endDate) return;
  if (!startDate || !endDate)
    throw new InvalidInputError({
      [startDate ? 'endDate' : 'startDate']: 'Choose both dates.',
    });
  if (kind === 'stay' && endDate <= startDate)
    throw new InvalidInputError({
      endDate: 'Check-out must be after check-in.',
    });
  if (endDate < startDate)
    throw new InvalidInputError({
      endDate: "The last day can't be before the first.",
    });
  if (endDate < trip.startDate || startDate > trip.endDate)
    throw new InvalidInputError({
      startDate: `The trip runs from ${formatCalendarDate(trip.startDate)} to ${formatCalendarDate(trip.endDate)}.`,
    });
}

export function assertCost(
  status: ReservationStatus,
  cost: ReservationCost,
): void {
  if (status !== 'cancelled' && cost.cancellationFeePaise !== null)
    throw new ConflictError(
      'reservation_changed',
      "This reservation isn't cancelled, so it has no cancellation fee.",
    );
  const paidError = findPaidError(cost);
  if (paidError) throw new InvalidInputError({ paidPaise: paidError });
}

/** Call after the write, with the trip locked. */
export async function assertNoDuplicate(
  transaction: Transaction,
  reservationId: string,
): Promise<void> {
  if (!(await hasDuplicateReservation(transaction, reservationId))) return;
  throw new ConflictError(
    'already_reserved',
    'This trip already has that reservation.',
  );
}
