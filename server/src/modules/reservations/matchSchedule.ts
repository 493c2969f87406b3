import {
  addCalendarDays,
  countDaysBetween,
} from '../../utils/calendarDates.ts';
import type { ReservationRow, TripState } from './queries.ts';
import type { Schedule } from './schemas.ts';

type Scheduled = Schedule & Pick<ReservationRow, 'kind' | 'tripState'>;

/**
 * Shifts the reservation's dates by the change of the trip's start date. An end on or
 * after the trip's end becomes the new end, and a room count equal to the trip's becomes
 * the new count.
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
