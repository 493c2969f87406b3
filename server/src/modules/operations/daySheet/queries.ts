import { buildKeysetClauses } from '../../../database/keyset.ts';
import {
  queryOneRow,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../../database/query.ts';
import { TRIP_NEED_DAY_COUNTS } from '../../../shared/tripNeeds.ts';
import {
  addCalendarDays,
  type CalendarDate,
} from '../../../utils/calendarDates.ts';
import { endDate, leadName } from '../../bookings/queries.ts';
import {
  buildHasDayWithoutDriver,
  buildNeedsStay,
  stayNightCount,
} from '../../reservations/coverage.ts';
import { buildOutdatedTripsQuery } from '../../reservations/outdatedTrips.ts';
import type {
  DaySheetParty,
  DaySheetStay,
  TripNeed,
  UnreadyTrip,
  UnreadyTripRequest,
} from './schemas.ts';

export interface PartyRow extends Omit<
  DaySheetParty,
  'phase' | 'nextStage' | 'stays' | 'drivers' | 'flags'
> {
  roomCount: number;
  isUnderClosure: boolean;
  needsStay: boolean;
  needsDriver: boolean;
}

export interface DayReservationRow extends DaySheetStay {
  bookingId: string | null;
  departureId: string | null;
  kind: 'stay' | 'transport';
  startDate: CalendarDate | null;
  endDate: CalendarDate | null;
  vehicle: string | null;
  hasOverlap: boolean;
}

// OFFSET 0 reads each departure's bookings by index. A plain join can scan all bookings.
const tripTables = sql`
  departures
  CROSS JOIN LATERAL (
    SELECT * FROM bookings WHERE departure_id = departures.id OFFSET 0
  ) AS bookings`;

// An operator who has saved no hotel, or no driver, is not asked for one.
const hasHotels = sql`EXISTS (SELECT FROM hotels)`;
const hasDrivers = sql`EXISTS (SELECT FROM drivers WHERE NOT is_removed)`;

/**
 * The trips with a day from `fromDate` to `toDate`. A hold counts only if staff made it.
 * The bound on `start_date` alone lets its index skip every other season.
 */
function buildIsRunning(fromDate: CalendarDate, toDate: CalendarDate): Sql {
  return sql`
    departures.start_date <= ${toDate}
    AND departures.start_date > ${fromDate}::date - (SELECT max(day_count) FROM bookings)
    AND ${endDate} >= ${fromDate}
    AND bookings.progress NOT IN ('cancelled', 'expired')
    AND (bookings.hold_expires_at IS NULL OR bookings.source = 'staff')`;
}

export function listPartyRows(
  database: Database,
  date: CalendarDate,
): Promise<PartyRow[]> {
  const dayNumber = sql`(${date}::date - departures.start_date + 1)`;
  return queryRows(
    database,
    sql`
      SELECT bookings.id, bookings.code, bookings.departure_id, bookings.package_title,
        departures.start_date, ${endDate} AS end_date, bookings.status, bookings.travellers,
        ARRAY[${leadName}] AS traveller_names, bookings.lead_phone, bookings.due_paise,
        ${dayNumber} AS day_number, bookings.day_count, booking_terms.room_count,
        (
          SELECT day ->> 'title' FROM jsonb_array_elements(booking_terms.itinerary) AS day
          WHERE (day ->> 'day')::integer = ${dayNumber} LIMIT 1
        ) AS day_title,
        coalesce(booking_arrivals.time, pickup ->> 'time') AS arrival_time,
        booking_arrivals.flight AS flight_number, pickup ->> 'location' AS pickup_location,
        -- PostgreSQL would hash an EXISTS, which reads the bookings of every closure.
        (
          SELECT count(*) > 0 FROM booking_advisories WHERE booking_id = bookings.id AND is_closure
        ) AS is_under_closure,
        ${hasHotels} AND ${dayNumber} <= ${stayNightCount} AS needs_stay,
        ${hasDrivers} AS needs_driver
      FROM ${tripTables}
      JOIN booking_terms ON booking_terms.booking_id = bookings.id
      LEFT JOIN booking_arrivals ON booking_arrivals.booking_id = bookings.id,
      LATERAL (
        SELECT coalesce(
          (SELECT nullif(details -> 'pickup', 'null') FROM voucher_overrides WHERE booking_id = bookings.id),
          (SELECT details -> 'pickup' FROM departure_vouchers WHERE departure_id = departures.id)
        ) AS pickup OFFSET 0
      ) AS voucher
      WHERE ${buildIsRunning(date, date)}`,
  );
}

/** The live reservations of `parties` and their departures that name a supplier. It reads no cost. */
export function listDayReservationRows(
  database: Database,
  parties: PartyRow[],
  today: CalendarDate,
): Promise<DayReservationRow[]> {
  return queryRows(
    database,
    sql`
      SELECT reservations.id, booking_id, departure_id, kind, start_date, end_date, status,
        room_count, reservations.vehicle,
        coalesce(hotels.name, drivers.name) AS name, coalesce(hotels.phone, drivers.phone) AS phone,
        list_outdated_reasons(reservations, ${today}) <> '{}' AS is_outdated,
        driver_id IS NOT NULL AND EXISTS (
          SELECT FROM list_driver_overlaps(reservations) AS overlap
          WHERE least(overlap.end_date, reservations.end_date) >= ${today}
        ) AS has_overlap
      FROM reservations
      LEFT JOIN hotels ON hotels.id = hotel_id
      LEFT JOIN drivers ON drivers.id = driver_id
      WHERE (
          booking_id = ANY (${parties.map(({ id }) => id)})
          OR departure_id = ANY (${parties.map(({ departureId }) => departureId)})
        )
        AND status <> 'cancelled' AND num_nonnulls(hotel_id, driver_id) = 1
      ORDER BY start_date, sequence_number`,
  );
}

/** Has the columns of `buildUnreadyBookings`. It includes cancelled bookings and empty departures. */
function buildTripsToReview(today: CalendarDate): Sql {
  return sql`
    SELECT coalesce(bookings.id, departures.id) AS id, departures.id AS departure_id,
      departures.start_date,
      departures.start_date + coalesce(bookings.day_count, packages.days) - 1 AS end_date,
      coalesce(bookings.package_title, packages.title) AS package_title,
      coalesce(bookings.travellers, departures.seats_booked) AS travellers,
      coalesce(${leadName}, '') AS lead_name
    FROM (${buildOutdatedTripsQuery(today)}) AS outdated
    LEFT JOIN bookings ON bookings.id = outdated.booking_id
    JOIN departures ON departures.id = coalesce(outdated.departure_id, bookings.departure_id)
    JOIN packages ON packages.id = departures.package_id`;
}

/** Selects one row for each booking with `need`. A group's bookings share one `id`. */
function buildUnreadyBookings(need: TripNeed, today: CalendarDate): Sql {
  if (need === 'review') return buildTripsToReview(today);
  const fromDate = sql`${today}::date`;
  const isUnconfirmedStay = sql`status <> 'confirmed' AND end_date > ${today}`;
  const conditionByNeed = {
    driver: sql`${hasDrivers} AND ${buildHasDayWithoutDriver(fromDate)}`,
    stay: sql`${hasHotels} AND ${buildNeedsStay(fromDate, isUnconfirmedStay)}`,
  };
  const lastDate = addCalendarDays(today, TRIP_NEED_DAY_COUNTS[need] - 1);
  return sql`
    SELECT
      CASE
        WHEN (departures.fixed_group OR packages.category = 'group') AND NOT departures.is_unlisted
          AND NOT EXISTS (SELECT FROM reservations WHERE booking_id = bookings.id)
        THEN departures.id ELSE bookings.id
      END AS id,
      departures.id AS departure_id, departures.start_date, ${endDate} AS end_date,
      bookings.package_title, bookings.travellers, ${leadName} AS lead_name
    FROM ${tripTables} JOIN packages ON packages.id = departures.package_id
    WHERE ${buildIsRunning(today, lastDate)} AND bookings.progress <> 'completed'
      AND ${conditionByNeed[need]}`;
}

export async function countUnreadyTrips(
  database: Database,
  need: TripNeed,
  today: CalendarDate,
): Promise<number> {
  const { tripCount } = await queryOneRow<{ tripCount: number }>(
    database,
    sql`
      SELECT count(DISTINCT id) AS trip_count
      FROM (${buildUnreadyBookings(need, today)}) AS unready`,
  );
  return tripCount;
}

export function listUnreadyTrips(
  database: Database,
  { need, cursor }: UnreadyTripRequest,
  today: CalendarDate,
): Promise<UnreadyTrip[]> {
  const { isAfterCursor, orderAndLimit } = buildKeysetClauses(
    'ascending',
    { startDate: sql`start_date`, id: sql`id` },
    cursor,
  );
  return queryRows(
    database,
    sql`
      SELECT id, nullif(id, departure_id) AS booking_id, departure_id, start_date,
        max(end_date) AS end_date, min(package_title) AS package_title,
        min(lead_name) AS lead_name, sum(travellers) AS traveller_count
      FROM (${buildUnreadyBookings(need, today)}) AS unready
      WHERE ${isAfterCursor}
      GROUP BY id, departure_id, start_date
      ${orderAndLimit}`,
  );
}
