import { buildKeysetClauses } from '../../database/keyset.ts';
import {
  queryOneRow,
  queryRows,
  sql,
  writeRows,
  type Database,
  type Sql,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import { type CreationKey } from '../../http/pagination.ts';
import { toIndiaDate } from '../../utils/calendarDates.ts';
import {
  bookingColumns,
  bookingTables,
  endDate,
  type BookingRow,
} from '../bookings/queries.ts';
import { userColumns } from '../users/queries.ts';
import type { User } from '../users/schemas.ts';
import { contactColumns } from '../users/staffQueries.ts';
import type { DeletionPreview, WebDeletionRequest } from './schemas.ts';

/** A condition on bookingTables. The date covers a trip that staff never completed. */
export function buildHasEndedCondition(now: Date): Sql {
  return sql`(
    bookings.status IN ('completed', 'cancelled', 'expired')
    OR ${endDate} < ${toIndiaDate(now)}
  )`;
}

/** Lists the bookings that have an open balance or have not ended. */
export function listOpenBookings(
  database: Database,
  userId: string,
  now: Date,
): Promise<BookingRow[]> {
  return queryRows(
    database,
    sql`
      SELECT ${bookingColumns} FROM ${bookingTables}
      WHERE bookings.user_id = ${userId}
        AND (bookings.due_paise > 0 OR NOT ${buildHasEndedCondition(now)})
      ORDER BY departures.start_date, bookings.id`,
  );
}

export function listPendingRefunds(
  database: Database,
  userId: string,
): Promise<DeletionPreview['pendingRefunds']> {
  return queryRows(
    database,
    sql`
      SELECT bookings.id AS booking_id, packages.title AS package_title,
        sum(refunds.amount_paise)::bigint AS amount_paise
      FROM ${bookingTables} JOIN refunds ON refunds.booking_id = bookings.id
      WHERE bookings.user_id = ${userId} AND refunds.status <> 'succeeded'
      GROUP BY bookings.id, packages.title ORDER BY bookings.created_at`,
  );
}

export function getAccountState(
  database: Database,
  userId: string,
): Promise<
  Pick<User, 'isManager'> &
    Pick<
      DeletionPreview,
      'forfeitPaise' | 'requestedAt' | 'needsManualAppleRevocation'
    >
> {
  return queryOneRow(
    database,
    sql`
      SELECT wallet_paise AS forfeit_paise, deleted_requested_at AS requested_at, is_manager,
        EXISTS (
          SELECT FROM identities
          WHERE user_id = ${userId} AND provider = 'apple' AND refresh_token IS NULL
        ) AS needs_manual_apple_revocation
      FROM users WHERE id = ${userId}`,
  );
}

export function updateDeletionRequestedAt(
  transaction: Transaction,
  userId: string,
  requestedAt: Date | null,
): Promise<User> {
  return queryOneRow(
    transaction,
    sql`
      UPDATE users SET deleted_requested_at = ${requestedAt} WHERE id = ${userId}
      RETURNING ${userColumns}`,
  );
}

/** Returns the number of accounts that had no request before. */
export function insertWebRequests(
  transaction: Transaction,
  email: string,
  now: Date,
): Promise<number> {
  return writeRows(
    transaction,
    sql`
      INSERT INTO web_deletion_requests (user_id, created_at)
      SELECT id, ${now} FROM users WHERE email = ${email} AND deleted_requested_at IS NULL
      ON CONFLICT DO NOTHING`,
  );
}

/** Reads one page, oldest first. */
export function listWebRequests(
  database: Database,
  cursor?: CreationKey,
): Promise<WebDeletionRequest[]> {
  const { isAfterCursor, orderAndLimit } = buildKeysetClauses(
    'ascending',
    { createdAt: sql`requests.created_at`, id: sql`user_id` },
    cursor,
  );
  return queryRows(
    database,
    sql`
      SELECT ${contactColumns}, requests.created_at
      FROM web_deletion_requests AS requests JOIN users ON users.id = requests.user_id
      WHERE ${isAfterCursor}
      ${orderAndLimit}`,
  );
}

/** Resolves to false when the user has no request. */
export async function deleteWebRequest(
  transaction: Transaction,
  userId: string,
): Promise<boolean> {
  const rowCount = await writeRows(
    transaction,
    sql`DELETE FROM web_deletion_requests WHERE user_id = ${userId}`,
  );
  return rowCount === 1;
}
