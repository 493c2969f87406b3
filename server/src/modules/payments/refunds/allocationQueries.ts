import {
  queryOneRow,
  queryRows,
  sql,
  writeRows,
  type Database,
} from '../../../database/query.ts';
import type { Transaction } from '../../../database/transaction.ts';
import {
  type NewLedgerEntry,
  WALLET_CHANNEL,
} from '../../bookings/money/ledger.ts';
import { REFUND_OWED_CHANNEL } from '../../bookings/money/statementQueries.ts';
import {
  type PaymentSummary,
  recordedMethodSchema,
  type PaymentPurpose,
} from '../../bookings/money/paymentSchemas.ts';
import type { AllocationSummary } from '../../bookings/money/refundSchemas.ts';

/** A successful payment with its amounts less its earlier refund allocations. */
export interface RefundablePayment {
  id: string;
  method: PaymentSummary['method'];
  purpose: PaymentPurpose;
  /** Paid by UPI, and not as a share. */
  earnsCashback: boolean;
  chargePaise: number;
  walletDebitPaise: number;
  createdBy: string | null;
}

/** Newest first. */
export function listRefundablePayments(
  database: Database,
  bookingId: string,
): Promise<RefundablePayment[]> {
  return queryRows(
    database,
    sql`
      SELECT payments.id, method, purpose, payments.created_by,
        settled_method = 'upi' AND split_share_id IS NULL AS earns_cashback,
        payments.amount_paise - coalesce(
          sum(allocations.amount_paise) FILTER (WHERE source = 'charge'), 0
        )::bigint AS charge_paise,
        wallet_debit_paise - coalesce(
          sum(allocations.amount_paise) FILTER (WHERE source = 'wallet_debit'), 0
        )::bigint AS wallet_debit_paise
      FROM payments
      LEFT JOIN refund_allocations AS allocations ON payment_id = payments.id
      WHERE booking_id = ${bookingId} AND payments.status = 'succeeded'
      GROUP BY payments.id
      ORDER BY succeeded_at DESC, sequence_number DESC`,
  );
}

export interface PlannedAllocation extends Omit<AllocationSummary, 'status'> {
  paymentId: string;
  source: 'charge' | 'wallet_debit';
}

export function insertAllocation(
  transaction: Transaction,
  refundId: string,
  allocation: PlannedAllocation,
): Promise<{ id: string }> {
  const status =
    allocation.destination === 'wallet' ? 'succeeded' : 'processing';
  return queryOneRow(
    transaction,
    sql`
      INSERT INTO refund_allocations
        (refund_id, payment_id, source, destination, amount_paise, status)
      VALUES (
        ${refundId}, ${allocation.paymentId}, ${allocation.source},
        ${allocation.destination}, ${allocation.amountPaise}, ${status}
      )
      RETURNING id`,
  );
}

/**
 * The returned allocations of a refund that the ledger still shows as owed. Without a
 * `returned_method`, staff returned recorded money as it came, and any other by transfer.
 */
export function listUnenteredReturns(
  database: Database,
  refundId: string,
): Promise<
  Pick<
    NewLedgerEntry,
    'allocationId' | 'paymentId' | 'channel' | 'amountPaise' | 'createdBy'
  >[]
> {
  return queryRows(
    database,
    sql`
      SELECT allocations.id AS allocation_id, payment_id, allocations.amount_paise,
        coalesce(returned_by, approved_by) AS created_by,
        CASE
          WHEN destination = 'wallet' THEN ${WALLET_CHANNEL}
          WHEN returned_method IS NOT NULL THEN returned_method
          WHEN destination = 'gateway' OR method = ANY (${recordedMethodSchema.options})
            THEN coalesce(settled_method, method)
          ELSE 'bank_transfer'
        END AS channel
      FROM refund_allocations AS allocations
      JOIN payments ON payments.id = payment_id
      JOIN refunds ON refunds.id = refund_id
      WHERE refund_id = ${refundId} AND allocations.status = 'succeeded' AND NOT EXISTS (
        SELECT FROM ledger_entries
        WHERE booking_id = refunds.booking_id AND allocation_id = allocations.id
          AND channel <> ${REFUND_OWED_CHANNEL}
      )
      ORDER BY sequence_number DESC`,
  );
}

export async function markFullyRefundedPayments(
  transaction: Transaction,
  bookingId: string,
): Promise<void> {
  await writeRows(
    transaction,
    sql`
      UPDATE payments SET status = 'refunded'
      WHERE booking_id = ${bookingId} AND status = 'succeeded'
        AND amount_paise + wallet_debit_paise = (
          SELECT sum(amount_paise) FROM refund_allocations
          WHERE payment_id = payments.id AND status = 'succeeded'
        )`,
  );
}
