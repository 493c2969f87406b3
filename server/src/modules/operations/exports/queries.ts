import { queryRows, sql, type Database } from '../../../database/query.ts';
import type { DateRange } from '../../../http/inputSchemas.ts';
import type { CreationKey } from '../../../http/pagination.ts';
import type { StatementEntry } from '../../../shared/buildStatement.ts';
import {
  addCalendarDays,
  getStartOfIndiaDay,
} from '../../../utils/calendarDates.ts';
import {
  type BookingDetailRow,
  bookingDetailColumns,
  bookingCreationColumns,
} from '../../bookings/reading/detailQueries.ts';
import { REFUND_OWED_CHANNEL } from '../../bookings/money/statementQueries.ts';
import { recordedMethodSchema } from '../../bookings/money/paymentSchemas.ts';
import {
  bookingTables,
  leadName,
  type BookingRow,
} from '../../bookings/queries.ts';
import { buildKeysetClauses } from '../../../database/keyset.ts';

const BATCH_SIZE = 500;

export function listBookingBatch(
  database: Database,
  { startDate, endDate }: DateRange,
  cursor?: CreationKey,
): Promise<BookingDetailRow[]> {
  const { isAfterCursor } = buildKeysetClauses(
    'ascending',
    bookingCreationColumns,
    cursor,
  );
  return queryRows(
    database,
    sql`
      SELECT ${bookingDetailColumns} FROM ${bookingTables}
      WHERE bookings.created_at >= ${cursor?.createdAt ?? getStartOfIndiaDay(startDate)}
        AND bookings.created_at < ${getStartOfIndiaDay(addCalendarDays(endDate, 1))}
        AND ${isAfterCursor}
      ORDER BY bookings.created_at, bookings.id LIMIT ${BATCH_SIZE}`,
  );
}

export interface LedgerRow
  extends
    Omit<StatementEntry, 'paymentId'>,
    Pick<BookingRow, 'code' | 'leadName' | 'leadPhone' | 'packageTitle'> {
  isReversal: boolean;
  isReversed: boolean;
  payerName: string;
  providerRef: string | null;
  note: string | null;
  staffName: string | null;
  createdAt: Date;
}

/** Every entry that moved money, reversals included, by the day on which it moved. */
export function listLedgerBatch(
  database: Database,
  { startDate, endDate }: DateRange,
  cursor?: LedgerRow,
): Promise<LedgerRow[]> {
  return queryRows(
    database,
    sql`
      SELECT entries.id, kind, channel, entries.amount_paise, moved_on, entries.created_at,
        reversed_entry_id IS NOT NULL AS is_reversal, coalesce(entries.note, refunds.note) AS note,
        EXISTS (SELECT FROM ledger_entries WHERE reversed_entry_id = entries.id) AS is_reversed,
        payer_name, users.name AS staff_name,
        CASE WHEN method <> ALL (${recordedMethodSchema.options}) THEN provider_ref END
          AS provider_ref,
        code, ${leadName} AS lead_name, lead_phone, package_title
      FROM ledger_entries AS entries
      JOIN bookings ON bookings.id = entries.booking_id
      JOIN payments ON payments.id = entries.payment_id
      LEFT JOIN refund_allocations ON refund_allocations.id = allocation_id
      LEFT JOIN refunds ON refunds.id = refund_id
      LEFT JOIN users ON users.id = entries.created_by
      WHERE (moved_on, entries.id) > (${cursor?.movedOn ?? startDate}, ${cursor?.id ?? 0})
        AND moved_on <= ${endDate} AND channel <> ${REFUND_OWED_CHANNEL}
      ORDER BY moved_on, entries.id LIMIT ${BATCH_SIZE}`,
  );
}
