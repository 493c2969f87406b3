import {
  queryOptionalRow,
  sql,
  writeOneRow,
  writeRows,
  type Database,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import type { StageEntry } from './queries.ts';
import type { BookingStatus } from './schemas.ts';

export async function hasReview(
  database: Database,
  bookingId: string,
): Promise<boolean> {
  const row = await queryOptionalRow(
    database,
    sql`SELECT FROM reviews WHERE booking_id = ${bookingId}`,
  );
  return row !== undefined;
}

/** Marks the latest history entry as undone, and returns the booking to `status`. */
export async function revertBookingStage(
  transaction: Transaction,
  bookingId: string,
  { status, changedBy, changedAt, reason }: Required<StageEntry>,
): Promise<void> {
  await writeOneRow(
    transaction,
    sql`
      UPDATE booking_stages
      SET undone_by = ${changedBy}, undone_at = ${changedAt}, undo_reason = ${reason}
      WHERE id = (
        SELECT max(id) FROM booking_stages
        WHERE booking_id = ${bookingId} AND undone_at IS NULL
      )`,
  );
  await restoreStage(transaction, bookingId, status, changedAt);
}

/** Marks the history entries beyond `status` as undone, and returns the booking to it. */
export async function revertPaidStages(
  transaction: Transaction,
  bookingId: string,
  { status, changedBy, changedAt }: StageEntry,
): Promise<void> {
  await writeRows(
    transaction,
    sql`
      UPDATE booking_stages SET undone_by = ${changedBy}, undone_at = ${changedAt}
      WHERE booking_id = ${bookingId} AND undone_at IS NULL AND status <> ${status}
        AND status IN ('advance_paid', 'fully_paid', 'confirmed')`,
  );
  await restoreStage(transaction, bookingId, status, changedAt);
}

export function clearHoldDeadline(
  transaction: Transaction,
  bookingId: string,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`UPDATE bookings SET hold_expires_at = NULL WHERE id = ${bookingId}`,
  );
}

async function restoreStage(
  transaction: Transaction,
  bookingId: string,
  status: BookingStatus,
  changedAt: Date,
): Promise<void> {
  await writeOneRow(
    transaction,
    sql`UPDATE bookings SET status = ${status} WHERE id = ${bookingId}`,
  );
  // A balance that was paid after confirmation left no 'fully_paid' entry, and one
  // payment of the whole total no 'advance_paid' entry.
  await writeRows(
    transaction,
    sql`
      INSERT INTO booking_stages (booking_id, status, changed_at)
      SELECT id, status, ${changedAt} FROM bookings
      WHERE id = ${bookingId} AND NOT EXISTS (
        SELECT FROM booking_stages
        WHERE booking_id = bookings.id AND status = bookings.status AND undone_at IS NULL
      )`,
  );
}
