import {
  hasRows,
  sql,
  writeOneRow,
  writeRows,
  queryOneRow,
  type Database,
} from '../../../database/query.ts';
import type { Transaction } from '../../../database/transaction.ts';
import { BOOKING_STATUSES } from '../../../shared/bookingStatuses.ts';
import type { BookingRow } from '../queries.ts';
import type { BookingStatus } from '../schemas.ts';

export interface StatusChange {
  changedAt: Date;
  /** Absent when a payment or a scheduled task causes the change. */
  changedBy?: string;
  reason?: string;
}

export function hasReview(
  database: Database,
  bookingId: string,
): Promise<boolean> {
  return hasRows(
    database,
    sql`SELECT FROM reviews WHERE booking_id = ${bookingId}`,
  );
}

export function insertStatusChange(
  transaction: Transaction,
  { id, status }: BookingRow,
  { changedBy, reason, changedAt }: StatusChange,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`
      INSERT INTO booking_status_changes (booking_id, status, changed_by, reason, changed_at)
      VALUES (${id}, ${status}, ${changedBy}, ${reason}, ${changedAt})`,
  );
}

/** Marks the history entries beyond `status` as undone. */
export async function revertStatusHistory(
  transaction: Transaction,
  { id, status }: BookingRow,
  { changedBy, reason, changedAt }: StatusChange,
): Promise<void> {
  const laterStatuses = BOOKING_STATUSES.slice(
    BOOKING_STATUSES.indexOf(status) + 1,
    BOOKING_STATUSES.indexOf('cancelled'),
  );
  await writeRows(
    transaction,
    sql`
      UPDATE booking_status_changes
      SET undone_by = ${changedBy}, undone_at = ${changedAt}, undo_reason = ${reason}
      WHERE booking_id = ${id} AND undone_at IS NULL AND status = ANY (${laterStatuses})`,
  );
  // A balance that was paid after confirmation left no 'fully_paid' entry, and one
  // payment of the whole total no 'advance_paid' entry.
  await writeRows(
    transaction,
    sql`
      INSERT INTO booking_status_changes (booking_id, status, changed_at)
      SELECT ${id}, ${status}, ${changedAt} WHERE NOT EXISTS (
        SELECT FROM booking_status_changes
        WHERE booking_id = ${id} AND status = ${status} AND undone_at IS NULL
      )`,
  );
}

/** The status that `booking` would have with these values. */
export async function deriveStatus(
  database: Database,
  booking: Pick<
    BookingRow,
    'progress' | 'totalPaise' | 'advancePaise' | 'paidPaise'
  >,
): Promise<BookingStatus> {
  const { status } = await queryOneRow<{ status: BookingStatus }>(
    database,
    sql`
      SELECT derive_booking_status(
        ${booking.progress}, ${booking.totalPaise}, ${booking.advancePaise}, ${booking.paidPaise}
      ) AS status`,
  );
  return status;
}
