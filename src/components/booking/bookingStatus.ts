import type { Booking, BookingStatus } from '../../services/api/generatedApi';
import { countDaysBetween, type CalendarDate } from '../../utils/dates';
import { formatCount } from '../../utils/text';

export const STATUS_LABELS: Record<BookingStatus, string> = {
  pending_payment: 'Seats held',
  advance_paid: 'Advance paid',
  fully_paid: 'Fully paid',
  confirmed: 'Confirmed',
  on_trip: 'On trip',
  completed: 'Completed',
  cancelled: 'Cancelled',
  expired: 'Hold expired',
};

export function isClosed({ status }: Pick<Booking, 'status'>): boolean {
  return status === 'cancelled' || status === 'expired';
}

export function isPast(booking: Pick<Booking, 'status'>): boolean {
  return isClosed(booking) || booking.status === 'completed';
}

/** Secured by its advance, and not over yet. */
export function isUpcomingOrRunning(booking: Pick<Booking, 'status'>): boolean {
  return (
    !isClosed(booking) &&
    booking.status !== 'pending_payment' &&
    booking.status !== 'completed'
  );
}

/** Omits past bookings. Holds come first by expiry, and then trips by start date. */
export function listUpcomingBookings(bookings: Booking[]): Booking[] {
  const holds = bookings
    .filter(({ status }) => status === 'pending_payment')
    .sort((first, second) =>
      first.holdExpiresAt.localeCompare(second.holdExpiresAt),
    );
  const trips = bookings
    .filter(isUpcomingOrRunning)
    .sort((first, second) => first.startDate.localeCompare(second.startDate));
  return [...holds, ...trips];
}

export function isBeforeTrip(booking: Pick<Booking, 'status'>): boolean {
  return (
    !isClosed(booking) &&
    booking.status !== 'on_trip' &&
    booking.status !== 'completed'
  );
}

/** After the start date, only staff can cancel. */
export function canTravellerCancel(
  booking: Pick<Booking, 'status' | 'startDate'>,
  today: CalendarDate,
): boolean {
  return isBeforeTrip(booking) && booking.startDate >= today;
}

export function hasOpenBalance(
  booking: Pick<Booking, 'status' | 'duePaise'>,
): boolean {
  return booking.duePaise > 0 && booking.status !== 'pending_payment';
}

export function describeDueDate(
  dueDate: CalendarDate,
  today: CalendarDate,
): string {
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount < 0) return `${formatCount(-dayCount, 'day')} overdue`;
  if (dayCount === 0) return 'Due today';
  return dayCount === 1 ? 'Due tomorrow' : `Due in ${dayCount} days`;
}
