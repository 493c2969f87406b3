import {
  buildKeysetClauses,
  PAGE_QUERY_LIMIT,
} from '../../../database/keyset.ts';
import {
  buildLimit,
  empty,
  queryRows,
  sql,
  type Database,
  type QueryOptions,
  type Sql,
} from '../../../database/query.ts';
import { getCreationKey, type CreationKey } from '../../../http/pagination.ts';
import type { StatementEntry } from '../../../shared/buildStatement.ts';
import { statementEntriesJson, linesJson } from '../money/statementQueries.ts';
import { refundJson } from '../money/refundJson.ts';
import type { Refund } from '../money/refundSchemas.ts';
import {
  bookingColumns,
  bookingTables,
  isAwaitingClosureChoice,
  type BookingRow,
} from '../queries.ts';
import type { Booking } from '../schemas.ts';
import { type SoldSelection, selectionJson } from './selectionJson.ts';
import { PAST_STATUSES, type UserBookingKey } from './userBookingKey.ts';

export type BookingDetailRow = BookingRow &
  Pick<Booking, 'stageHistory' | 'payments' | 'hasSplit' | 'lines'> & {
    selection: SoldSelection;
    refunds: Refund[];
    entries: StatementEntry[];
    isAwaitingClosureChoice: boolean;
  };

// One statement reads one snapshot, so the lines and entries agree with their totals.
export const bookingDetailColumns = sql`
  ${bookingColumns}, ${linesJson} AS lines, ${statementEntriesJson} AS entries,
  ${selectionJson} AS selection,
  ${isAwaitingClosureChoice} AS is_awaiting_closure_choice,
  to_json(ARRAY(
    SELECT json_build_object('status', status, 'at', changed_at)
    FROM booking_status_changes WHERE booking_id = bookings.id AND undone_at IS NULL ORDER BY id
  )) AS stage_history,
  to_json(ARRAY(
    SELECT json_build_object(
      'id', id, 'bookingId', booking_id, 'purpose', purpose, 'payerName', payer_name,
      'amountPaise', amount_paise, 'walletDebitPaise', wallet_debit_paise,
      'method', method, 'settledMethod', settled_method, 'emiMonths', emi_months,
      'providerRef', provider_ref, 'status', status, 'createdAt', created_at,
      'succeededAt', succeeded_at
    )
    FROM payments WHERE booking_id = bookings.id AND status <> 'voided'
    ORDER BY sequence_number
  )) AS payments,
  to_json(ARRAY(
    SELECT ${refundJson} FROM refunds WHERE booking_id = bookings.id ORDER BY created_at
  )) AS refunds,
  (SELECT count(*) > 0 FROM split_shares WHERE booking_id = bookings.id) AS has_split`;

export const bookingCreationColumns = {
  createdAt: sql`bookings.created_at`,
  id: sql`bookings.id`,
};

/** Reads one page, newest first, of the bookings that satisfy `condition`. */
export function listBookingDetails(
  database: Database,
  condition: Sql,
  cursor?: CreationKey,
  options?: QueryOptions,
): Promise<BookingDetailRow[]> {
  const { isAfterCursor, orderAndLimit } = buildKeysetClauses(
    'descending',
    bookingCreationColumns,
    cursor,
  );
  return queryRows(
    database,
    sql`
      SELECT ${bookingDetailColumns} FROM ${bookingTables}
      WHERE ${condition} AND ${isAfterCursor}
      ${orderAndLimit}`,
    options,
  );
}

export async function findBookingDetail(
  database: Database,
  bookingId: string,
): Promise<BookingDetailRow | undefined> {
  const [row] = await listBookingDetails(
    database,
    sql`bookings.id = ${bookingId}`,
  );
  return row;
}

/** Upcoming bookings by start date, then past bookings, newest first. */
export function listUserBookingDetails(
  database: Database,
  userId: string,
  cursor?: UserBookingKey,
): Promise<BookingDetailRow[]> {
  const sortDate = sql`
    CASE WHEN bookings.status = ANY (${PAST_STATUSES}) THEN 'infinity'
      ELSE departures.start_date END`;
  const cursorDate = cursor?.upcomingDate ?? 'infinity';
  // The date ascends and the creation descends, so one row comparison cannot cover both.
  const { isAfterCursor: isOlder } = buildKeysetClauses(
    'descending',
    bookingCreationColumns,
    cursor && getCreationKey(cursor),
  );
  const isAfterCursor = cursor
    ? sql`AND (${sortDate} > ${cursorDate} OR ${sortDate} = ${cursorDate} AND ${isOlder})`
    : empty;
  return queryRows(
    database,
    sql`
      SELECT ${bookingDetailColumns} FROM ${bookingTables}
      WHERE bookings.user_id = ${userId} ${isAfterCursor}
      ORDER BY ${sortDate}, bookings.created_at DESC, bookings.id DESC
      ${buildLimit(PAGE_QUERY_LIMIT)}`,
  );
}
