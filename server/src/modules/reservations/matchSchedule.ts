import {
  addCalendarDays,
  countDaysBetween,
} from '../../utils/calendarDates.ts';
import type { ReservationRow, TripState } from './queries.ts';
import type { Schedule } from './schemas.ts';

type Scheduled = Schedule & Pick<ReservationRow, 'kind' | 'tripState'>;

/**
 * Shifts the dates as the trip's start date moved. A reservation that ended with the trip, or
 * would end after it, ends with it. One that had all of the trip's rooms has them all again.
 */
export function matchSchedule(
  { kind, tripState, startDate, endDate, roomCount }: Scheduled,
  trip: TripState,
): Schedule {
  const hasAllRooms = roomCount === tripState.roomCount && trip.roomCount > 0;
  const matchingRoomCount = hasAllRooms ? trip.roomCount : roomCount;
  if (!startDate || !endDate)
    return { startDate, endDate, roomCount: matchingRoomCount };

  const shiftDays = countDaysBetween(tripState.startDate, trip.startDate);
  const shiftedStart = addCalendarDays(startDate, shiftDays);
  const shiftedEnd = addCalendarDays(endDate, shiftDays);
  const endsWithTrip =
    endDate === tripState.endDate ||
    (endDate < tripState.endDate && shiftedEnd > trip.endDate);
  const earliestEnd = addCalendarDays(shiftedStart, kind === 'stay' ? 1 : 0);
  return {
    startDate: shiftedStart,
    endDate:
      endsWithTrip && trip.endDate >= earliestEnd ? trip.endDate : shiftedEnd,
    roomCount: matchingRoomCount,
  };
}
