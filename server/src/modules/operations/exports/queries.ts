import {
  empty,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../../database/query.ts';
import type { DateRange } from '../../../http/inputSchemas.ts';
import type { CreationKey } from '../../../http/pagination.ts';
import {
  addCalendarDays,
  getStartOfIndiaDay,
} from '../../../utils/calendarDates.ts';
import {
  bookingColumns,
  bookingTables,
  type BookingRow,
} from '../../bookings/queries.ts';
import { recordedMethodSchema } from '../../payments/schemas.ts';
import { effectiveMethod } from '../activityQueries.ts';

const BATCH_SIZE = 500;

/** A received payment, or an approved refund with negative amounts. */
export interface LedgerRow extends CreationKey {
  kind: 'payment' | 'refund';
  status: 'processing' | 'succeeded' | 'failed';
  amountPaise: number;
  walletPaise: number;
  method: string | null;
  payerName: string | null;
  providerRef: string | null;
  note: string | null;
  staffName: string | null;
  code: string;
  leadName: string;
  leadPhone: string;
  packageTitle: string;
}

/** The clauses that select the batch after `cursor`, in the order of the two columns. */
function buildBatchClauses(
  timeColumn: Sql,
  idColumn: Sql,
  { startDate, endDate }: DateRange,
  cursor?: CreationKey,
): Sql {
  return sql`
    WHERE ${timeColumn} >= ${cursor?.createdAt ?? getStartOfIndiaDay(startDate)}
      AND ${timeColumn} < ${getStartOfIndiaDay(addCalendarDays(endDate, 1))}
      ${cursor ? sql`AND (${timeColumn}, ${idColumn}) > (${cursor.createdAt}, ${cursor.id})` : empty}
    ORDER BY ${timeColumn}, ${idColumn} LIMIT ${BATCH_SIZE}`;
}

export function listBookingBatch(
  database: Database,
  range: DateRange,
  cursor?: CreationKey,
): Promise<BookingRow[]> {
  return queryRows(
    database,
    sql`
      SELECT ${bookingColumns} FROM ${bookingTables}
      ${buildBatchClauses(sql`bookings.created_at`, sql`bookings.id`, range, cursor)}`,
  );
}

export function listLedgerBatch(
  database: Database,
  range: DateRange,
  cursor?: CreationKey,
): Promise<LedgerRow[]> {
  return queryRows(
    database,
    sql`
      WITH received AS (
        SELECT id, succeeded_at AS created_at, booking_id, 'payment' AS kind,
          'succeeded' AS status, amount_paise, wallet_debit_paise AS wallet_paise,
          ${effectiveMethod} AS method, payer_name, reference AS note,
          CASE WHEN NOT is_recorded THEN provider_ref END AS provider_ref,
          CASE WHEN is_recorded THEN created_by END AS staff_id
        FROM payments,
          LATERAL (SELECT method = ANY (${recordedMethodSchema.options}) AS is_recorded) AS origin
        ${buildBatchClauses(sql`succeeded_at`, sql`id`, range, cursor)}
      ), refunded AS (
        SELECT id, approved_at, booking_id, 'refund', status,
          wallet_paise - amount_paise, -wallet_paise, NULL, NULL, note, NULL, approved_by
        FROM refunds, LATERAL (
          SELECT coalesce(sum(amount_paise), 0)::bigint AS wallet_paise
          FROM refund_allocations WHERE refund_id = refunds.id AND destination = 'wallet'
        ) AS wallet
        ${buildBatchClauses(sql`approved_at`, sql`id`, range, cursor)}
      ), ledger AS (
        SELECT * FROM received UNION ALL SELECT * FROM refunded
        ORDER BY created_at, id LIMIT ${BATCH_SIZE}
      )
      SELECT ledger.*, bookings.code, bookings.traveller_names[1] AS lead_name,
        bookings.lead_phone, packages.title AS package_title, users.name AS staff_name
      FROM ${bookingTables}
      JOIN ledger ON ledger.booking_id = bookings.id
      LEFT JOIN users ON users.id = ledger.staff_id
      ORDER BY ledger.created_at, ledger.id`,
  );
}
