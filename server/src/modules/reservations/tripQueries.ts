import {
  queryOptionalRow,
  queryRows,
  sql,
  type Database,
} from '../../database/query.ts';
import { NotFoundError } from '../../http/errors.ts';
import type { CalendarDate } from '../../utils/calendarDates.ts';
import { endDate, leadName } from '../bookings/queries.ts';
import { departureColumns } from '../catalogue/departures/departureQueries.ts';
import { bookingArrival, type TripKey } from '../vouchers/queries.ts';
import { reservedHotel } from './queries.ts';
import type { Party, ReservedHotel, TripReservations } from './schemas.ts';

export type TripRow = Omit<
  TripReservations,
  | 'parties'
  | 'reservations'
  | 'proposedStays'
  | 'hasSavedDrivers'
  | 'freeDrivers'
>;

export interface PartyRow extends Omit<Party, 'hasOwnDriver'> {
  tierId: string;
  endDate: CalendarDate;
  /** As sold, from the first night. `hotel` is null once it is deleted. */
  stays: { hotel: ReservedHotel | null; nightCount: number }[];
}

export async function getTripRow(
  database: Database,
  { bookingId = null, departureId = null }: TripKey,
): Promise<TripRow> {
  const row = await queryOptionalRow<TripRow>(
    database,
    sql`
      SELECT bookings.id AS booking_id, departures.id AS departure_id,
        coalesce(bookings.package_title, packages.title) AS title, departures.start_date,
        (state ->> 'endDate')::date AS end_date, (state ->> 'roomCount')::integer AS room_count,
        md5(state::text) AS version, packages.meals,
        coalesce(booking_terms.itinerary, packages.itinerary) AS itinerary,
        (SELECT fixed_group FROM (SELECT ${departureColumns}) AS departure) AS is_group,
        coalesce(bookings.progress IN ('cancelled', 'expired'), false) AS is_cancelled,
        (SELECT name FROM operator_settings) AS operator_name
      FROM departures
      JOIN packages ON packages.id = departures.package_id
      LEFT JOIN bookings ON bookings.id = ${bookingId}
      LEFT JOIN booking_terms ON booking_terms.booking_id = bookings.id
      CROSS JOIN get_trip_state(${bookingId}, ${departureId}) AS state
      WHERE departures.id = coalesce(
        ${departureId}, (SELECT departure_id FROM bookings WHERE id = ${bookingId})
      )`,
  );
  if (!row)
    throw new NotFoundError(
      bookingId ? 'notFound.booking' : 'notFound.departure',
    );
  return row;
}

/** The bookings that `get_trip_state` counts for the departure, and the trip's own booking. */
export function listPartyRows(
  database: Database,
  { bookingId, departureId }: TripRow,
): Promise<PartyRow[]> {
  return queryRows(
    database,
    sql`
      SELECT bookings.id AS booking_id, ${leadName} AS lead_name, lead_phone, travellers,
        room_count, tier_id, ${endDate} AS end_date, ${bookingArrival} AS arrival,
        coalesce(
          nullif(voucher_overrides.details -> 'pickup', 'null'),
          departure_vouchers.details -> 'pickup'
        ) AS pickup,
        to_json(ARRAY(
          SELECT json_build_object('age', coalesce(age, 0), 'hasBed', has_bed) FROM booking_travellers
          WHERE booking_id = bookings.id AND is_child ORDER BY position
        )) AS children,
        to_json(ARRAY(
          SELECT json_build_object(
            'hotel', (SELECT ${reservedHotel} FROM hotels WHERE id = (stay ->> 'hotelId')::uuid),
            'nightCount', stay -> 'nightCount'
          )
          FROM jsonb_array_elements(stays) AS stay
        )) AS stays
      FROM bookings
      JOIN departures ON departures.id = bookings.departure_id
      JOIN booking_terms ON booking_terms.booking_id = bookings.id
      LEFT JOIN departure_vouchers ON departure_vouchers.departure_id = departures.id
      LEFT JOIN voucher_overrides ON voucher_overrides.booking_id = bookings.id
      WHERE bookings.departure_id = ${departureId}
        AND (bookings.id = ${bookingId} OR (progress <> 'cancelled' AND hold_expires_at IS NULL))
      ORDER BY bookings.created_at, bookings.id`,
  );
}
