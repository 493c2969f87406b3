import {
  queryRows,
  sql,
  writeOneRow,
  type Database,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import { recordedMethodSchema, type RecordedPayment } from './schemas.ts';

export interface VoidablePaymentRow extends Pick<
  RecordedPayment,
  'method' | 'amountPaise'
> {
  id: string;
  reference: string | null;
  createdAt: Date;
}

/** The recorded payments on which no refund draws, oldest first. */
export function listVoidablePayments(
  database: Database,
  bookingId: string,
): Promise<VoidablePaymentRow[]> {
  return queryRows(
    database,
    sql`
      SELECT id, method, amount_paise, nullif(reference, '') AS reference, created_at
      FROM payments
      WHERE booking_id = ${bookingId} AND status = 'succeeded'
        AND method = ANY (${recordedMethodSchema.options})
        AND NOT EXISTS (SELECT FROM refund_allocations WHERE payment_id = payments.id)
      ORDER BY sequence_number`,
  );
}

export function markPaymentVoided(
  transaction: Transaction,
  paymentId: string,
  {
    voidedBy,
    voidedAt,
    reason,
  }: { voidedBy: string; voidedAt: Date; reason: string },
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`
      UPDATE payments
      SET status = 'voided', succeeded_at = NULL,
        voided_by = ${voidedBy}, voided_at = ${voidedAt}, void_reason = ${reason}
      WHERE id = ${paymentId} AND status = 'succeeded'`,
  );
}
