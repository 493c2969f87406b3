import {
  hasRows,
  queryOneRow,
  queryRows,
  sql,
  writeOneRow,
  type Database,
  type Sql,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import { NotFoundError } from '../../http/errors.ts';
import type { CalendarDate } from '../../utils/calendarDates.ts';
import { leadName } from '../bookings/queries.ts';
import type { TripKey } from '../vouchers/queries.ts';
import type { Reservation, ReservationCost } from './schemas.ts';

/** A part of the result of `get_trip_state`. */
export interface TripState {
  startDate: CalendarDate;
  endDate: CalendarDate;
  roomCount: number;
}

export interface ReservationRow extends Omit<Reservation, 'matchingSchedule'> {
  cost: ReservationCost;
  /** As it was when staff created or last reviewed the reservation. */
  tripState: TripState;
}

export type ReservationFields = Pick<
  Reservation,
  'startDate' | 'endDate' | 'roomCount' | 'vehicle' | 'status'
>;

/** Selects a ReservedHotel from `hotels`. */
export const reservedHotel = sql`
  json_build_object('id', hotels.id, 'name', name, 'location', location, 'phone', phone)`;

function queryReservationRows(
  database: Database,
  condition: Sql,
  today: CalendarDate,
): Promise<ReservationRow[]> {
  return queryRows(
    database,
    sql`
      SELECT id, booking_id, departure_id, kind, vehicle, start_date, end_date, room_count,
        status, trip_state, list_outdated_reasons(reservations, ${today}) AS outdated_reasons,
        json_build_object(
          'costPaise', cost_paise, 'paidPaise', paid_paise,
          'cancellationFeePaise', cancellation_fee_paise
        ) AS cost,
        (SELECT ${reservedHotel} FROM hotels WHERE id = hotel_id) AS hotel,
        (
          SELECT json_build_object('id', id, 'name', name, 'phone', phone)
          FROM drivers WHERE id = driver_id
        ) AS driver,
        to_json(ARRAY(
          SELECT json_build_object(
            'title', coalesce(${leadName}, packages.title),
            'startDate', overlap.start_date, 'endDate', overlap.end_date
          )
          FROM list_driver_overlaps(reservations) AS overlap
          LEFT JOIN bookings ON bookings.id = overlap.booking_id
          LEFT JOIN departures ON departures.id = overlap.departure_id
          LEFT JOIN packages ON packages.id = departures.package_id
          WHERE overlap.end_date >= ${today} AND reservations.end_date >= ${today}
          ORDER BY overlap.start_date
        )) AS overlaps
      FROM reservations WHERE ${condition}
      ORDER BY start_date, sequence_number`,
  );
}

/** Those of the departure itself and of `bookingIds`. */
export function listTripReservationRows(
  database: Database,
  departureId: string | null,
  bookingIds: string[],
  today: CalendarDate,
): Promise<ReservationRow[]> {
  return queryReservationRows(
    database,
    sql`departure_id = ${departureId} OR booking_id = ANY (${bookingIds})`,
    today,
  );
}

export async function getReservationRow(
  database: Database,
  reservationId: string,
  today: CalendarDate,
): Promise<ReservationRow> {
  const [row] = await queryReservationRows(
    database,
    sql`id = ${reservationId}`,
    today,
  );
  if (!row) throw new NotFoundError('notFound.reservation');
  return row;
}

export async function insertReservation(
  transaction: Transaction,
  { bookingId, departureId }: TripKey,
  values: ReservationFields & { hotelId?: string; driverId?: string },
): Promise<string> {
  const { id } = await queryOneRow<{ id: string }>(
    transaction,
    sql`
      INSERT INTO reservations (
        booking_id, departure_id, kind, hotel_id, driver_id, vehicle, start_date, end_date,
        room_count, status, trip_state
      ) VALUES (
        ${bookingId}, ${departureId}, ${values.hotelId ? 'stay' : 'transport'}, ${values.hotelId},
        ${values.driverId}, ${values.vehicle}, ${values.startDate}, ${values.endDate},
        ${values.roomCount}, ${values.status}, get_trip_state(${bookingId}, ${departureId})
      )
      RETURNING id`,
  );
  return id;
}

export function updateReservation(
  transaction: Transaction,
  reservationId: string,
  values: ReservationFields,
  isReviewed: boolean,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`
      UPDATE reservations
      SET start_date = ${values.startDate}, end_date = ${values.endDate},
        room_count = ${values.roomCount}, vehicle = ${values.vehicle}, status = ${values.status},
        cancellation_fee_paise =
          CASE WHEN ${values.status === 'cancelled'} THEN cancellation_fee_paise END,
        has_booking_changed = has_booking_changed AND NOT ${isReviewed},
        trip_state = CASE WHEN ${isReviewed}
          THEN get_trip_state(booking_id, departure_id) ELSE trip_state END
      WHERE id = ${reservationId}`,
  );
}

export function updateReservationCost(
  transaction: Transaction,
  reservationId: string,
  { costPaise, paidPaise, cancellationFeePaise }: ReservationCost,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`
      UPDATE reservations SET cost_paise = ${costPaise}, paid_paise = ${paidPaise},
        cancellation_fee_paise = ${cancellationFeePaise}
      WHERE id = ${reservationId}`,
  );
}

/** Whether the same trip has another live reservation with the same supplier and dates. */
export function hasDuplicateReservation(
  database: Database,
  reservationId: string,
): Promise<boolean> {
  return hasRows(
    database,
    sql`
      SELECT FROM reservations AS own JOIN reservations AS other
        ON (other.booking_id = own.booking_id OR other.departure_id = own.departure_id)
        AND (other.hotel_id = own.hotel_id OR other.driver_id = own.driver_id)
        AND (other.start_date, other.end_date) = (own.start_date, own.end_date)
      WHERE own.id = ${reservationId} AND other.id <> own.id
        AND own.status <> 'cancelled' AND other.status <> 'cancelled'`,
  );
}
