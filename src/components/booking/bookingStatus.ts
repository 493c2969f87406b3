import {
  getStatusLabel as getLocalizedStatusLabel,
  isClosed,
  STATUS_LABELS,
} from '../../../server/src/shared/bookingStatuses';
import type { Booking } from '../../services/api/generatedApi';
import { countDaysBetween, type CalendarDate } from '../../utils/dates';
import { getLocale, t } from '../../i18n/i18n';

export { isClosed, STATUS_LABELS };

export function getStatusLabel(status: Booking['status']): string {
  return getLocalizedStatusLabel(status, getLocale());
}

export function isPast(booking: Pick<Booking, 'status'>): boolean {
  return isClosed(booking) || booking.status === 'completed';
}

/** True from `advance_paid` until the trip is completed. */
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
      (first.holdExpiresAt ?? first.startDate).localeCompare(
        second.holdExpiresAt ?? second.startDate,
      ),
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

export function describeDueDate(
  dueDate: CalendarDate,
  today: CalendarDate,
): string {
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount < 0) return t('bookingMoney.overdue', { count: -dayCount });
  if (dayCount === 0) return t('bookingMoney.dueToday');
  return dayCount === 1
    ? t('bookingMoney.dueTomorrow')
    : t('bookingMoney.dueInDays', { dayCount });
}

/** Null when `booking` does not expire. A closed booking keeps its past `holdExpiresAt`. */
export function getOpenHoldEnd(booking: Booking | undefined): string | null {
  return booking && !isClosed(booking) ? booking.holdExpiresAt : null;
}
