import { sql, type Sql } from '../../database/query.ts';

// These fragments need `bookings` joined to `departures`.

/**
 * A table of the live reservations of the booking and of its departure. An OR of the two
 * conditions would build a bitmap for each booking, which takes twice as long.
 */
export const tripReservations = sql`(
  SELECT * FROM reservations WHERE booking_id = bookings.id AND status <> 'cancelled'
  UNION ALL
  SELECT * FROM reservations WHERE departure_id = bookings.departure_id AND status <> 'cancelled'
) AS reservations`;

/** The nights for which the sold tier names a hotel; every night if it names none. */
export const stayNightCount = sql`least(bookings.day_count - 1, (
  SELECT sum((stay ->> 'nightCount')::integer)
  FROM booking_terms, jsonb_array_elements(stays) AS stay WHERE booking_id = bookings.id
))::integer`;

/**
 * Whether a night from `fromDate` on has no stay, or a stay matches `isUnsettledStay`.
 * A stay without dates is an unbounded range, so it covers every night.
 */
export function buildNeedsStay(
  fromDate: Sql,
  isUnsettledStay: Sql = sql`false`,
): Sql {
  const buildIsCovered = (nightCount: Sql): Sql => sql`
    nights @> daterange(departures.start_date, departures.start_date + ${nightCount})
      * daterange(${fromDate}, NULL)`;
  // Most trips have a stay for every night, which spares reading their terms.
  return sql`(
    SELECT has_unsettled_stay OR NOT (
      ${buildIsCovered(sql`bookings.day_count - 1`)} OR ${buildIsCovered(stayNightCount)}
    )
    FROM (
      SELECT coalesce(range_agg(daterange(start_date, end_date)), '{}') AS nights,
        count(*) FILTER (WHERE ${isUnsettledStay}) > 0 AS has_unsettled_stay
      FROM ${tripReservations} WHERE kind = 'stay'
    ) AS coverage
  )`;
}

export function buildHasDayWithoutDriver(fromDate: Sql): Sql {
  return sql`NOT (
    SELECT coalesce(range_agg(daterange(start_date, end_date, '[]')), '{}')
    FROM ${tripReservations} WHERE driver_id IS NOT NULL
  ) @> daterange(departures.start_date, departures.start_date + bookings.day_count)
    * daterange(${fromDate}, NULL)`;
}
