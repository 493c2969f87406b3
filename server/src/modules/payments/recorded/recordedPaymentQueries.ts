import {
  type Database,
  queryRows,
  sql,
  writeOneRow,
} from '../../../database/query.ts';
import type { Transaction } from '../../../database/transaction.ts';
import type { CalendarDate } from '../../../utils/calendarDates.ts';
import { isEntryInForce } from '../../bookings/money/statementQueries.ts';
import { recordedMethodSchema } from '../../bookings/money/paymentSchemas.ts';
import type { RecordedPayment } from '../schemas.ts';

export interface RecordedPaymentRow extends Pick<
  RecordedPayment,
  'method' | 'amountPaise'
> {
  id: string;
  entryId: number;
  reference: string | null;
  receivedOn: CalendarDate;
  createdAt: Date;
}

/** The payments that staff recorded and have not voided, oldest first. */
export function listRecordedPayments(
  database: Database,
  bookingId: string,
): Promise<RecordedPaymentRow[]> {
  return queryRows(
    database,
    sql`
      SELECT payments.id, entries.id AS entry_id, method, payments.amount_paise,
        nullif(note, '') AS reference, moved_on AS received_on, payments.created_at
      FROM ledger_entries AS entries JOIN payments ON payments.id = payment_id
      WHERE entries.booking_id = ${bookingId} AND kind = 'payment' AND ${isEntryInForce}
        AND method = ANY (${recordedMethodSchema.options})
      ORDER BY sequence_number`,
  );
}

/** An `amountPaise` of 0 voids the payment, which keeps its last amount. */
export function updateRecordedPayment(
  transaction: Transaction,
  { id, method, amountPaise }: RecordedPaymentRow,
): Promise<void> {
  const assignments =
    amountPaise === 0
      ? sql`status = 'voided', succeeded_at = NULL`
      : sql`status = 'succeeded', method = ${method}, settled_method = ${method}, amount_paise = ${amountPaise}`;
  return writeOneRow(
    transaction,
    sql`UPDATE payments SET ${assignments} WHERE id = ${id}`,
  );
}
