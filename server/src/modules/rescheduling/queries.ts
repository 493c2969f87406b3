import {
  queryOneRow,
  queryOptionalRow,
  queryRows,
  sql,
  writeOneRow,
  writeRows,
  type Database,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import type { BookingRow } from '../bookings/queries.ts';
import type { TripDays } from '../catalogue/departures/availabilityQueries.ts';

/** The booking's own days, as the view `booking_advisories` reads them. */
export function getTripDays(
  database: Database,
  bookingId: string,
): Promise<TripDays> {
  return queryOneRow(
    database,
    sql`
      SELECT day_count AS days, itinerary,
        ARRAY(SELECT unnest(destination_ids) EXCEPT SELECT unnest(skipped_destination_ids))
          AS destination_ids
      FROM bookings JOIN booking_terms ON booking_id = id WHERE id = ${bookingId}`,
  );
}

export async function lockDepartures(
  transaction: Transaction,
  departureIds: string[],
): Promise<void> {
  await queryRows(
    transaction,
    sql`SELECT FROM departures WHERE id = ANY (${departureIds}) ORDER BY id FOR NO KEY UPDATE`,
  );
}

/** The values of a booking that depend on its departure. */
export type Schedule = Pick<
  BookingRow,
  'departureId' | 'balanceDueDate' | 'minimumFeePct' | 'holdExpiresAt'
>;

export function updateBookingSchedule(
  transaction: Transaction,
  bookingId: string,
  schedule: Schedule & Pick<BookingRow, 'advancePaise'>,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`
      UPDATE bookings
      SET departure_id = ${schedule.departureId},
        balance_due_date = ${schedule.balanceDueDate},
        minimum_fee_pct = ${schedule.minimumFeePct},
        hold_expires_at = ${schedule.holdExpiresAt},
        advance_paise = ${schedule.advancePaise}
      WHERE id = ${bookingId}`,
  );
}

export function findPreviousSchedule(
  database: Database,
  bookingId: string,
): Promise<Schedule | undefined> {
  return queryOptionalRow(
    database,
    sql`
      SELECT departure_id, balance_due_date, minimum_fee_pct, hold_expires_at
      FROM undoable_moves WHERE booking_id = ${bookingId}`,
  );
}

export async function deletePreviousSchedule(
  transaction: Transaction,
  bookingId: string,
): Promise<void> {
  await writeRows(
    transaction,
    sql`DELETE FROM undoable_moves WHERE booking_id = ${bookingId}`,
  );
}

export function insertPreviousSchedule(
  transaction: Transaction,
  booking: BookingRow,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`
      INSERT INTO undoable_moves
        (booking_id, departure_id, balance_due_date, minimum_fee_pct, hold_expires_at)
      VALUES (
        ${booking.id}, ${booking.departureId}, ${booking.balanceDueDate},
        ${booking.minimumFeePct}, ${booking.holdExpiresAt}
      )`,
  );
}
