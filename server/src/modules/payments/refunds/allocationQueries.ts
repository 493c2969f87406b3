import {
  queryOneRow,
  queryOptionalRow,
  queryRows,
  sql,
  writeRows,
  type Database,
} from '../../../database/query.ts';
import type { Transaction } from '../../../database/transaction.ts';
import type { PaymentSummary } from '../schemas.ts';
import type { AllocationSummary } from './schemas.ts';

/** What is left of a successful payment after its earlier refunds. */
export interface RefundablePayment {
  id: string;
  method: PaymentSummary['method'];
  chargePaise: number;
  walletDebitPaise: number;
}

/** Newest first. */
export function listRefundablePayments(
  database: Database,
  bookingId: string,
): Promise<RefundablePayment[]> {
  return queryRows(
    database,
    sql`
      SELECT payments.id, method,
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

/** An allocation that the gateway has not finished. */
export interface PendingAllocation {
  id: string;
  refundId: string;
  bookingId: string;
  providerRef: string;
  amountPaise: number;
  idempotencyKey: string;
  /** Null until the gateway has accepted the request. */
  refundRef: string | null;
}

const selectPendingAllocations = sql`
  SELECT allocations.id, refund_id, booking_id, provider_ref,
    allocations.amount_paise, allocations.idempotency_key, refund_ref
  FROM refund_allocations AS allocations JOIN payments ON payments.id = payment_id
  WHERE destination = 'gateway' AND allocations.status = 'processing'`;

export function listPendingAllocations(
  database: Database,
  refundId: string,
): Promise<PendingAllocation[]> {
  return queryRows(
    database,
    sql`${selectPendingAllocations} AND refund_id = ${refundId}`,
  );
}

export function listAllocationsToReconcile(
  database: Database,
  checkedBefore: Date,
): Promise<PendingAllocation[]> {
  return queryRows(
    database,
    sql`
      ${selectPendingAllocations}
      AND (checked_at IS NULL OR checked_at <= ${checkedBefore})`,
  );
}

export function findAllocationByRefundRef(
  database: Database,
  refundRef: string,
): Promise<PendingAllocation | undefined> {
  return queryOptionalRow(
    database,
    sql`${selectPendingAllocations} AND refund_ref = ${refundRef}`,
  );
}

export interface AllocationResult {
  status: AllocationSummary['status'];
  refundRef: string | null;
}

/** Ignores the result of an attempt that has since finished or been retried. */
export async function updateAllocationResult(
  transaction: Transaction,
  allocation: PendingAllocation,
  result: AllocationResult,
  now: Date,
): Promise<void> {
  await writeRows(
    transaction,
    sql`
      UPDATE refund_allocations
      SET status = ${result.status}, refund_ref = ${result.refundRef}, checked_at = ${now}
      WHERE id = ${allocation.id} AND idempotency_key = ${allocation.idempotencyKey}
        AND status = 'processing'`,
  );
}

export function resetFailedAllocations(
  transaction: Transaction,
  refundId: string,
): Promise<number> {
  return writeRows(
    transaction,
    sql`
      UPDATE refund_allocations
      SET status = 'processing', idempotency_key = gen_random_uuid(),
        refund_ref = NULL, checked_at = NULL
      WHERE refund_id = ${refundId} AND status = 'failed'`,
  );
}

export function markAllocationsManuallyReturned(
  transaction: Transaction,
  refundId: string,
  staffUserId: string,
): Promise<number> {
  return writeRows(
    transaction,
    sql`
      UPDATE refund_allocations
      SET status = 'succeeded', destination = 'manual', returned_by = ${staffUserId}
      WHERE refund_id = ${refundId}
        AND (status = 'failed' OR (status = 'processing' AND destination = 'manual'))`,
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
