import {
  queryOneRow,
  queryOptionalRow,
  sql,
  writeOneRow,
  writeRows,
  type Database,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import { generateSecretToken } from '../../utils/randomCodes.ts';

export interface BookingPageRow {
  bookingId: string;
  token: string;
  isReplaced: boolean;
}

/** Returns the booking's page, which the first call creates. */
export function upsertBookingPage(
  database: Database,
  bookingId: string,
): Promise<BookingPageRow> {
  return queryOneRow(
    database,
    sql`
      INSERT INTO booking_pages (booking_id, token, is_replaced)
      VALUES (${bookingId}, ${generateSecretToken()}, false)
      ON CONFLICT (booking_id) DO UPDATE SET token = booking_pages.token
      RETURNING booking_id, token, is_replaced`,
  );
}

export function findBookingPage(
  database: Database,
  bookingId: string,
): Promise<BookingPageRow | undefined> {
  return queryOptionalRow(
    database,
    sql`SELECT booking_id, token, is_replaced FROM booking_pages WHERE booking_id = ${bookingId}`,
  );
}

export function findBookingPageByToken(
  database: Database,
  token: string,
): Promise<BookingPageRow | undefined> {
  return queryOptionalRow(
    database,
    sql`SELECT booking_id, token, is_replaced FROM booking_pages WHERE token = ${token}`,
  );
}

export function replacePageToken(
  transaction: Transaction,
  bookingId: string,
): Promise<BookingPageRow> {
  return queryOneRow(
    transaction,
    sql`
      UPDATE booking_pages SET token = ${generateSecretToken()}, is_replaced = true
      WHERE booking_id = ${bookingId}
      RETURNING booking_id, token, is_replaced`,
  );
}

export function updateClaimant(
  transaction: Transaction,
  bookingId: string,
  userId: string | null,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`UPDATE bookings SET user_id = ${userId}, claimed_by = ${userId} WHERE id = ${bookingId}`,
  );
}

/**
 * Deletes the claimant's arrival, checklist ticks and voucher acknowledgements, and an erasure
 * that their account's deletion scheduled.
 */
export async function deleteClaimRecords(
  transaction: Transaction,
  bookingId: string,
): Promise<void> {
  await writeRows(
    transaction,
    sql`DELETE FROM booking_arrivals WHERE booking_id = ${bookingId} AND is_from_claimant`,
  );
  await writeRows(
    transaction,
    sql`DELETE FROM completed_checklist_items WHERE booking_id = ${bookingId} AND is_from_claimant`,
  );
  await writeRows(
    transaction,
    sql`DELETE FROM voucher_acknowledgements WHERE booking_id = ${bookingId}`,
  );
  await writeRows(
    transaction,
    sql`DELETE FROM pending_booking_erasures WHERE booking_id = ${bookingId}`,
  );
}
