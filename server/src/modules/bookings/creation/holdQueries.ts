import {
  queryOneRow,
  sql,
  writeOneRow,
  queryRows,
  type Database,
} from '../../../database/query.ts';
import type { Transaction } from '../../../database/transaction.ts';
import {
  getStartOfIndiaDay,
  toIndiaDate,
} from '../../../utils/calendarDates.ts';
import type { Departure } from '../../catalogue/schemas.ts';
import type { BookingRow } from '../queries.ts';

export interface HoldCounts {
  openCount: number;
  /** The seats of the open holds on one start date of a package. */
  heldSeatCount: number;
  endedUnpaidCount: number;
}

/** Counts the open holds, and those that ended unpaid today without a closure. */
export function countUnpaidHolds(
  database: Database,
  userId: string,
  { packageId, startDate }: Departure,
  now: Date,
): Promise<HoldCounts> {
  const startOfDay = getStartOfIndiaDay(toIndiaDate(now));
  return queryOneRow(
    database,
    sql`
      WITH holds AS (
        SELECT travellers, package_id = ${packageId} AND start_date = ${startDate} AS is_same_trip,
          status = 'pending_payment' AND hold_expires_at > ${now} AS is_open
        FROM bookings JOIN departures ON departures.id = departure_id
        WHERE user_id = ${userId} AND source = 'app' AND hold_expires_at >= ${startOfDay}
          AND NOT EXISTS (
            SELECT FROM advisory_notifications
            WHERE booking_id = bookings.id AND closed_start_date IS NOT NULL
          )
      )
      SELECT count(*) FILTER (WHERE is_open) AS open_count,
        coalesce(sum(travellers) FILTER (WHERE is_open AND is_same_trip), 0) AS held_seat_count,
        count(*) FILTER (WHERE NOT is_open) AS ended_unpaid_count
      FROM holds`,
  );
}

export function clearHoldEnd(
  transaction: Transaction,
  bookingId: string,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`UPDATE bookings SET hold_expires_at = NULL WHERE id = ${bookingId}`,
  );
}

export function updateHoldEnd(
  transaction: Transaction,
  bookingId: string,
  holdExpiresAt: Date,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`UPDATE bookings SET hold_expires_at = ${holdExpiresAt} WHERE id = ${bookingId}`,
  );
}

export function listEndedHolds(
  database: Database,
  now: Date,
): Promise<{ id: string }[]> {
  return queryRows(
    database,
    sql`
      SELECT id FROM bookings WHERE status = 'pending_payment' AND hold_expires_at <= ${now}
      ORDER BY hold_expires_at`,
  );
}

/** Whether `booking` is no longer its quotation's latest. Accepting again locks the latest one. */
export async function isSupersededHold(
  database: Database,
  { id, source }: BookingRow,
): Promise<boolean> {
  if (source !== 'quotation') return false;
  const rows = await queryRows(
    database,
    sql`SELECT FROM quotations WHERE booking_id = ${id}`,
  );
  return rows.length === 0;
}
