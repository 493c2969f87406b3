import { sql, type Sql } from '../../database/query.ts';

// These fragments need `bookings` joined to `departures` and `booking_terms`.

/** Matches the reservations of the booking and of its departure. */
export const isTripReservation = sql`(
  (reservations.booking_id = bookings.id OR reservations.departure_id = bookings.departure_id)
  AND reservations.status <> 'cancelled'
)`;

/** The nights for which the sold tier names a hotel; every night if it names none. */
export const stayNightCount = sql`least(
  bookings.day_count - 1,
  (SELECT sum((stay ->> 'nightCount')::integer) FROM jsonb_array_elements(booking_terms.stays) AS stay)
)::integer`;

/** A stay without dates is an unbounded range, so it covers every night. */
export function buildHasUnreservedNight(fromDate: Sql): Sql {
  return sql`NOT isempty(
    datemultirange(
      daterange(departures.start_date, departures.start_date + ${stayNightCount})
        * daterange(${fromDate}, NULL)
    ) - (
      SELECT coalesce(range_agg(daterange(start_date, end_date)), '{}') FROM reservations
      WHERE ${isTripReservation} AND kind = 'stay'
    )
  )`;
}

export function buildHasDayWithoutDriver(fromDate: Sql): Sql {
  return sql`NOT isempty(
    datemultirange(
      daterange(departures.start_date, departures.start_date + bookings.day_count)
        * daterange(${fromDate}, NULL)
    ) - (
      SELECT coalesce(range_agg(daterange(start_date, end_date, '[]')), '{}') FROM reservations
      WHERE ${isTripReservation} AND driver_id IS NOT NULL
    )
  )`;
}
