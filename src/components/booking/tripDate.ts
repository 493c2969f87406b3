import { isEqual } from 'es-toolkit';
import {
  addCalendarDays,
  countDaysBetween,
  type CalendarDate,
} from '../../utils/dates';
import {
  Departure,
  PackageSummary,
  BookingRequest,
} from '../../services/api/generatedApi';

/** When a party travels: on a listed departure, or privately from `startDate`. */
export interface TripDate {
  packageId: string;
  /** Null for a private trip. */
  departureId: string | null;
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export function buildDepartureDate({
  id,
  packageId,
  startDate,
  endDate,
}: Departure): TripDate {
  return { packageId, departureId: id, startDate, endDate };
}

export function buildPrivateDate(
  { id, days }: Pick<PackageSummary, 'id' | 'days'>,
  startDate: CalendarDate,
): TripDate {
  return {
    packageId: id,
    departureId: null,
    startDate,
    endDate: addCalendarDays(startDate, days - 1),
  };
}

/** The fields that name `tripDate` in a quote or a booking request. */
export function toDateRequest({
  packageId,
  departureId,
  startDate,
}: TripDate): Pick<BookingRequest, 'departureId' | 'packageId' | 'startDate'> {
  return departureId ? { departureId } : { packageId, startDate };
}

export function isSameTripDate(left: TripDate, right: TripDate): boolean {
  return isEqual(toDateRequest(left), toDateRequest(right));
}

/**
 * True when the package has an availability that still covers a date, even if every day is
 * full.
 */
export function offersAnyDate(
  { availability }: PackageSummary,
  today: CalendarDate,
): boolean {
  if (!availability) return false;
  return (
    countDaysBetween(today, availability.endDate) >=
    Math.max(availability.noticeDays, 1)
  );
}
