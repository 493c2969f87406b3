import { countBy, groupBy, maxBy, sortBy, sumBy } from 'es-toolkit';
import {
  addCalendarDays,
  type CalendarDate,
} from '../../utils/calendarDates.ts';
import type { ProposedStay, Reservation, ReservedHotel } from './schemas.ts';
import type { PartyRow, TripRow } from './tripQueries.ts';

interface Night {
  hotel: ReservedHotel;
  date: CalendarDate;
  roomCount: number;
}

function listSoldNights(party: PartyRow, startDate: CalendarDate): Night[] {
  return party.stays
    .flatMap(({ hotel, nightCount }) =>
      Array.from({ length: nightCount }, () => hotel),
    )
    .flatMap((hotel, index) => {
      const date = addCalendarDays(startDate, index);
      if (!hotel || date >= party.endDate) return [];
      return { hotel, date, roomCount: party.roomCount };
    });
}

/**
 * A moved reservation is tested with the dates of `matchSchedule`. One without dates
 * covers every night.
 */
function coversNight(reservation: Reservation, night: Night): boolean {
  const { hotel, status, outdatedReasons, matchingSchedule } = reservation;
  if (!hotel || status === 'cancelled') return false;
  if (outdatedReasons.includes('tier') && hotel.id !== night.hotel.id)
    return false;
  const { startDate, endDate } = matchingSchedule;
  if (!startDate || !endDate) return true;
  return startDate <= night.date && night.date < endDate;
}

/**
 * Returns the most frequent tier among `parties`, for which the departure's stays are
 * proposed.
 */
function findGroupTierId(parties: PartyRow[]): string | undefined {
  const countByTierId = countBy(parties, ({ tierId }) => tierId);
  return maxBy(parties, ({ tierId }) => countByTierId[tierId] ?? 0)?.tierId;
}

/** Joins consecutive nights at one hotel with the same number of rooms. */
function joinNights(nights: Night[]): ProposedStay[] {
  const nightGroups = Object.values(
    groupBy(nights, ({ hotel, date }) => `${date} ${hotel.id}`),
  );
  const totals = nightGroups.flatMap(([first, ...others]) =>
    first
      ? {
          ...first,
          roomCount: sumBy([first, ...others], (night) => night.roomCount),
        }
      : [],
  );
  const stays: ProposedStay[] = [];
  for (const { hotel, date, roomCount } of sortBy(totals, ['date'])) {
    const endDate = addCalendarDays(date, 1);
    const previous = stays.find(
      (stay) =>
        stay.hotel.id === hotel.id &&
        stay.endDate === date &&
        stay.roomCount === roomCount,
    );
    if (previous) previous.endDate = endDate;
    else stays.push({ hotel, startDate: date, endDate, roomCount });
  }
  return stays;
}

/**
 * The sold nights from `today` on that no reservation covers. `parties` are those of the whole
 * departure. The nights of a group's most common tier are proposed for the departure, and all
 * others for their booking.
 */
export function proposeStays(
  trip: Pick<TripRow, 'bookingId' | 'startDate' | 'isGroup'>,
  parties: PartyRow[],
  reservations: Reservation[],
  today: CalendarDate,
): ProposedStay[] {
  const groupTierId = findGroupTierId(parties);
  const nights = parties.flatMap((party) => {
    const hasGroupTier = party.tierId === groupTierId;
    const isProposed = trip.bookingId
      ? party.bookingId === trip.bookingId && !(trip.isGroup && hasGroupTier)
      : trip.isGroup && hasGroupTier;
    if (!isProposed) return [];

    const partyReservations = reservations.filter(({ bookingId }) =>
      bookingId ? bookingId === party.bookingId : hasGroupTier,
    );
    return listSoldNights(party, trip.startDate).filter(
      (night) =>
        night.date >= today &&
        !partyReservations.some((stay) => coversNight(stay, night)),
    );
  });
  return joinNights(nights);
}
