import {
  queryOneRow,
  queryRows,
  sql,
  writeOneRow,
  writeRows,
  type Database,
  type Sql,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import { buildDayFilter, isEditedDay } from '../bookings/itinerary/queries.ts';
import { bookingTables } from '../bookings/queries.ts';
import { buildHasEndedCondition } from './queries.ts';

export const ERASED_NAME = 'Deleted user';

export function listUsersDueForErasure(
  database: Database,
  requestedBefore: Date,
): Promise<{ id: string }[]> {
  return queryRows(
    database,
    sql`
      SELECT id FROM users
      WHERE deleted_requested_at <= ${requestedBefore} AND erased_at IS NULL
      ORDER BY deleted_requested_at`,
  );
}

export async function lockUserBookings(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  await queryRows(
    transaction,
    sql`SELECT FROM bookings WHERE user_id = ${userId} ORDER BY id FOR NO KEY UPDATE`,
  );
}

/** Sets `user_id` to null. `anonymiseBooking` erases each such booking once it has ended. */
export async function detachUserBookings(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  await writeRows(
    transaction,
    sql`
      WITH detached AS (
        UPDATE bookings SET user_id = NULL WHERE user_id = ${userId} RETURNING id
      )
      INSERT INTO pending_booking_erasures (booking_id) SELECT id FROM detached`,
  );
}

export function deleteIdentities(
  transaction: Transaction,
  userId: string,
): Promise<{ refreshToken: string | null }[]> {
  return queryRows(
    transaction,
    sql`DELETE FROM identities WHERE user_id = ${userId} RETURNING refresh_token`,
  );
}

/** Push tokens, voucher acknowledgements and chat messages are deleted by cascade. */
export async function deleteUserRecords(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const statements = [
    sql`DELETE FROM sessions WHERE user_id = ${userId}`,
    sql`DELETE FROM chat_threads WHERE user_id = ${userId}`,
    sql`DELETE FROM review_helpful_votes WHERE user_id = ${userId}`,
    sql`DELETE FROM hidden_authors WHERE user_id = ${userId} OR author_id = ${userId}`,
    sql`DELETE FROM wishlist_items WHERE user_id = ${userId}`,
    sql`DELETE FROM waitlist_entries WHERE user_id = ${userId}`,
    sql`UPDATE audit_events SET values_before = NULL, values_after = NULL WHERE user_id = ${userId}`,
    sql`
      INSERT INTO pending_enquiry_erasures (enquiry_id)
      SELECT id FROM enquiries WHERE user_id = ${userId} ON CONFLICT DO NOTHING`,
    sql`DELETE FROM check_ins WHERE user_id = ${userId}`,
    sql`DELETE FROM web_deletion_requests WHERE user_id = ${userId}`,
  ];
  for (const statement of statements) await writeRows(transaction, statement);
}

/** The row stays, because the wallet ledger and the booking history refer to it. */
export function anonymiseUser(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`
      UPDATE users
      SET name = ${ERASED_NAME}, email = '', phone = NULL, role = 'traveller',
        is_manager = false, streak_count = 0, last_checkin_date = NULL, erased_at = ${now}
      WHERE id = ${userId}`,
  );
}

/**
 * Excludes a booking with a balance or a refund outstanding, for which staff need the
 * names and phone.
 */
function buildIsErasableCondition(now: Date): Sql {
  return sql`(
    ${buildHasEndedCondition(now)} AND bookings.due_paise = 0 AND NOT EXISTS (
      SELECT FROM refunds WHERE booking_id = bookings.id AND status <> 'succeeded'
    )
  )`;
}

export function listBookingsDueForErasure(
  database: Database,
  now: Date,
): Promise<{ id: string }[]> {
  return queryRows(
    database,
    sql`
      SELECT bookings.id FROM ${bookingTables}
      JOIN pending_booking_erasures ON booking_id = bookings.id
      WHERE ${buildIsErasableCondition(now)}`,
  );
}

export async function isBookingErasable(
  database: Database,
  bookingId: string,
  now: Date,
): Promise<boolean> {
  const { isErasable } = await queryOneRow<{ isErasable: boolean }>(
    database,
    sql`
      SELECT ${buildIsErasableCondition(now)} AS is_erasable
      FROM ${bookingTables} WHERE bookings.id = ${bookingId}`,
  );
  return isErasable;
}

/** Erases every name, age, phone number and free text, and keeps the amounts and tax documents. */
export async function anonymiseBooking(
  transaction: Transaction,
  bookingId: string,
): Promise<void> {
  const statements = [
    sql`
      UPDATE bookings SET lead_phone = '', search_text = build_booking_search_text(code, '', '{}')
      WHERE id = ${bookingId}`,
    sql`
      UPDATE booking_travellers SET name = ${ERASED_NAME}, age = NULL
      WHERE booking_id = ${bookingId}`,
    sql`
      UPDATE booking_terms AS terms
      SET itinerary = ${buildDayFilter(sql`itinerary`, sql`NOT ${isEditedDay}`)}
      WHERE booking_id = ${bookingId}`,
    sql`
      UPDATE booking_lines SET reason = NULL,
        description = CASE WHEN kind IN ('charge', 'credit', 'discount') THEN initcap(kind) ELSE description END
      WHERE booking_id = ${bookingId}`,
    sql`UPDATE payments SET payer_name = ${ERASED_NAME} WHERE booking_id = ${bookingId}`,
    sql`UPDATE ledger_entries SET note = NULL WHERE booking_id = ${bookingId}`,
    sql`
      UPDATE audit_events SET values_before = NULL, values_after = NULL
      WHERE booking_id = ${bookingId}`,
    sql`UPDATE split_shares SET payer_phone = '' WHERE booking_id = ${bookingId}`,
    sql`UPDATE refunds SET note = NULL WHERE booking_id = ${bookingId}`,
    sql`
      UPDATE booking_status_changes SET reason = NULL, undo_reason = NULL
      WHERE booking_id = ${bookingId}`,
    sql`DELETE FROM billing_details WHERE booking_id = ${bookingId}`,
    sql`DELETE FROM voucher_overrides WHERE booking_id = ${bookingId}`,
    sql`DELETE FROM booking_arrivals WHERE booking_id = ${bookingId}`,
    sql`DELETE FROM completed_checklist_items WHERE booking_id = ${bookingId}`,
    sql`DELETE FROM booking_pages WHERE booking_id = ${bookingId}`,
    sql`
      INSERT INTO pending_enquiry_erasures (enquiry_id)
      SELECT enquiry_id FROM bookings JOIN enquiries ON enquiries.id = enquiry_id
      WHERE bookings.id = ${bookingId} AND erased_at IS NULL ON CONFLICT DO NOTHING`,
    sql`DELETE FROM pending_booking_erasures WHERE booking_id = ${bookingId}`,
  ];
  for (const statement of statements) await writeRows(transaction, statement);
}

/** The queue otherwise keeps a job, with its payload, after its last failed attempt. */
export async function deleteExhaustedJobs(
  database: Database,
  jobName: string,
): Promise<void> {
  await queryRows(
    database,
    sql`
      SELECT FROM graphile_worker.complete_jobs(ARRAY(
        SELECT id FROM graphile_worker.jobs
        WHERE task_identifier = ${jobName} AND attempts >= max_attempts
      ))`,
  );
}
