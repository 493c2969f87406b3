import { InvalidInputError } from '../../../http/errors.ts';
import type { DateRange } from '../../../http/inputSchemas.ts';
import {
  addCalendarDays,
  formatCalendarDate,
  toIndiaDate,
  type CalendarDate,
} from '../../../utils/calendarDates.ts';
import type { TripDays } from './availabilityQueries.ts';
import type { PackageAvailability } from './availabilitySchemas.ts';

/** How far ahead staff can sell an unlisted date of a package without an availability. */
const STAFF_HORIZON_DAYS = 730;

/** The role of the caller and the time of the request. */
export interface SaleContext {
  isStaff: boolean;
  now: Date;
  /** Closures apply to these days in place of the package's. */
  tripDays?: TripDays;
}

/** The start dates on which a private trip can be booked; null when there is none. */
export function getSaleWindow(
  availability: PackageAvailability | null,
  { isStaff, now }: SaleContext,
): DateRange | null {
  const today = toIndiaDate(now);
  if (!availability) {
    const endDate = addCalendarDays(today, STAFF_HORIZON_DAYS);
    return isStaff ? { startDate: today, endDate } : null;
  }
  const { endDate, noticeDays } = availability;
  const earliestDate = isStaff
    ? today
    : addCalendarDays(today, Math.max(noticeDays, 1));
  const startDate =
    availability.startDate > earliestDate
      ? availability.startDate
      : earliestDate;
  return startDate <= endDate ? { startDate, endDate } : null;
}

export function isInDateRange(
  date: CalendarDate,
  range: DateRange | null,
): boolean {
  return range !== null && date >= range.startDate && date <= range.endDate;
}

export function assertInSaleWindow(
  startDate: CalendarDate,
  saleWindow: DateRange | null,
): void {
  if (isInDateRange(startDate, saleWindow)) return;
  throw new InvalidInputError({
    startDate: saleWindow
      ? (t, locale) =>
          t('departures.outsideWindow', {
            startDate: formatCalendarDate(saleWindow.startDate, locale),
            endDate: formatCalendarDate(saleWindow.endDate, locale),
          })
      : (t) => t('departures.noAvailability'),
  });
}
