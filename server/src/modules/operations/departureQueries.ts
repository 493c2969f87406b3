import { buildKeysetClauses } from '../../database/keyset.ts';
import {
  empty,
  queryOptionalRow,
  queryRows,
  sql,
  type Database,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import type { CalendarDate } from '../../utils/calendarDates.ts';
import {
  bookingColumns,
  bookingTables,
  leadName,
  type BookingRow,
} from '../bookings/queries.ts';
import {
  departureColumns,
  isOperating,
} from '../catalogue/departures/departureQueries.ts';
import { packageCoverId } from '../media/artwork.ts';
import type { ScheduledDeparture, ScheduleRequest } from './schemas.ts';

const UPCOMING_DAYS = 14;
const UPCOMING_LIMIT = 5;

export interface ScheduledDepartureRow extends Omit<
  ScheduledDeparture,
  'cover'
> {
  coverImageId: string | null;
}

const holdsSeats = sql`bookings.status NOT IN ('cancelled', 'expired')`;

const selectDepartures = sql`
  SELECT ${departureColumns}, packages.title AS package_title,
    ${packageCoverId} AS cover_image_id, packages.min_age, packages.max_age,
    ${isOperating} AS is_operating,
    CASE WHEN departures.is_unlisted THEN (
      SELECT ${leadName} FROM bookings WHERE departure_id = departures.id AND ${holdsSeats} LIMIT 1
    ) END AS lead_name
  FROM departures JOIN packages ON packages.id = departures.package_id`;

export function findScheduledDeparture(
  database: Database,
  departureId: string,
): Promise<ScheduledDepartureRow | undefined> {
  return queryOptionalRow(
    database,
    sql`${selectDepartures} WHERE departures.id = ${departureId}`,
  );
}

/** A departure that has left, is inactive or is unlisted is listed only if it has travellers. */
export function listScheduledDepartures(
  database: Database,
  { scope, packageId, cursor }: ScheduleRequest,
  today: CalendarDate,
): Promise<ScheduledDepartureRow[]> {
  const orIsOpen = sql`OR (
    departures.active AND packages.active AND NOT departures.is_unlisted
    AND departures.start_date >= ${today}
  )`;
  const { isAfterCursor, orderAndLimit } = buildKeysetClauses(
    'ascending',
    { startDate: sql`departures.start_date`, id: sql`departures.id` },
    cursor,
  );
  // The bound on start_date alone lets the index skip the past seasons.
  return queryRows(
    database,
    sql`
      ${selectDepartures}
      WHERE departures.start_date > ${today}::date - (SELECT max(days) FROM packages)
        AND departures.start_date + packages.days > ${today}
        AND (departures.seats_booked > 0 ${scope === 'all' ? orIsOpen : empty})
        ${packageId ? sql`AND departures.package_id = ${packageId}` : empty}
        AND ${isAfterCursor}
      ${orderAndLimit}`,
  );
}

export function listUpcomingDepartures(
  database: Database,
  today: CalendarDate,
): Promise<ScheduledDepartureRow[]> {
  return queryRows(
    database,
    sql`
      ${selectDepartures}
      WHERE departures.start_date BETWEEN ${today} AND ${today}::date + ${UPCOMING_DAYS}::int
        AND departures.seats_booked > 0
      ORDER BY departures.start_date, departures.id
      LIMIT ${UPCOMING_LIMIT}`,
  );
}

export function listManifestBookings(
  database: Database,
  departureId: string,
): Promise<BookingRow[]> {
  return queryRows(
    database,
    sql`
      SELECT ${bookingColumns} FROM ${bookingTables}
      WHERE bookings.departure_id = ${departureId} AND ${holdsSeats}
      ORDER BY lower(${leadName}), bookings.id`,
  );
}

/** Omits a booking that is cancelled or rescheduled during the wait for its lock. */
export function listManifestBookingsForUpdate(
  transaction: Transaction,
  departureId: string,
): Promise<BookingRow[]> {
  return queryRows(
    transaction,
    sql`
      WITH locked AS (
        SELECT ${bookingColumns} FROM ${bookingTables}
        WHERE bookings.departure_id = ${departureId} AND ${holdsSeats}
        ORDER BY bookings.id FOR NO KEY UPDATE OF bookings
      )
      SELECT * FROM locked ORDER BY lower(lead_name), id`,
  );
}
