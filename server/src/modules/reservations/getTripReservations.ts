import type { Context, Session } from '../../context.ts';
import { toIndiaDate } from '../../utils/calendarDates.ts';
import { listDrivers } from '../drivers/queries.ts';
import type { TripKey } from '../vouchers/queries.ts';
import { matchSchedule } from './matchSchedule.ts';
import { proposeStays } from './proposeStays.ts';
import { listTripReservationRows } from './queries.ts';
import type { Reservation, TripReservations } from './schemas.ts';
import { getTripRow, listPartyRows } from './tripQueries.ts';

const MAX_FREE_DRIVER_COUNT = 3;

function hasDriver({ driver, status }: Reservation): boolean {
  return driver !== null && status !== 'cancelled';
}

/** The only response that holds a reservation's cost, which it leaves out unless `session.isManager`. */
export async function getTripReservations(
  { pool, clock }: Context,
  session: Session,
  key: TripKey,
): Promise<TripReservations> {
  const today = toIndiaDate(clock.now());
  const trip = await getTripRow(pool, key);
  const partyRows = await listPartyRows(pool, trip);
  const tripParties = partyRows.filter(
    ({ bookingId }) => !trip.bookingId || bookingId === trip.bookingId,
  );
  const rows = await listTripReservationRows(
    pool,
    trip.departureId,
    tripParties.map(({ bookingId }) => bookingId),
    today,
  );
  const allReservations = rows.map((row) => ({
    ...row,
    // Another owner's reservation does not follow this trip's length or rooms.
    matchingSchedule: matchSchedule(
      row,
      row.bookingId === trip.bookingId ? trip : row.tripState,
    ),
    cost: session.isManager ? row.cost : undefined,
  }));
  const reservations = allReservations.filter(
    ({ bookingId }) => !bookingId || bookingId === trip.bookingId,
  );
  const isOpen = !trip.isCancelled && trip.endDate >= today;
  const drivers = await listDrivers(pool, trip);
  return {
    ...trip,
    parties: tripParties.map((party) => ({
      ...party,
      hasOwnDriver: allReservations.some(
        (row) => row.bookingId === party.bookingId && hasDriver(row),
      ),
    })),
    reservations,
    proposedStays: isOpen
      ? proposeStays(trip, partyRows, allReservations, today)
      : [],
    hasSavedDrivers: drivers.length > 0,
    freeDrivers:
      isOpen && !reservations.some(hasDriver)
        ? drivers
            .filter(({ isBusy }) => !isBusy)
            .slice(0, MAX_FREE_DRIVER_COUNT)
        : [],
  };
}
