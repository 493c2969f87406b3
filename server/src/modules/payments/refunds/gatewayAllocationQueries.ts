import {
  sql,
  queryRows,
  queryOptionalRow,
  writeRows,
  queryOneRow,
  type Database,
} from '../../../database/query.ts';
import type { Transaction } from '../../../database/transaction.ts';
import type { AllocationSummary } from '../../bookings/money/refundSchemas.ts';

export interface GatewayAllocation {
  id: string;
  refundId: string;
  bookingId: string;
  providerRef: string;
  captureRef: string | null;
  amountPaise: number;
  idempotencyKey: string;
  /** Null until the gateway has accepted the request. */
  refundRef: string | null;
}

/** The gateway rejected the row `allocations`, or it could not be sent. */
export const isUnsent = sql`(
  allocations.status = 'failed' OR (
    allocations.status = 'processing' AND allocations.refund_ref IS NULL
    AND allocations.failure_reason IS NOT NULL
  )
)`;

export const isManuallyReturnable = sql`(
  ${isUnsent} OR (allocations.status = 'processing' AND allocations.destination = 'manual')
)`;

const selectGatewayAllocations = sql`
  SELECT allocations.id, refund_id, booking_id, provider_ref, capture_ref,
    allocations.amount_paise, allocations.idempotency_key, refund_ref
  FROM refund_allocations AS allocations JOIN payments ON payments.id = payment_id
  WHERE destination = 'gateway'`;

const selectPendingAllocations = sql`
  ${selectGatewayAllocations} AND allocations.status = 'processing'`;

export function listUnsentAllocations(
  database: Database,
  refundId: string,
): Promise<GatewayAllocation[]> {
  return queryRows(
    database,
    sql`${selectGatewayAllocations} AND refund_id = ${refundId} AND ${isUnsent}`,
  );
}

/** The other gateway allocations that draw on the payment of `allocation`. */
export function listSiblingAllocations(
  database: Database,
  { id, providerRef }: GatewayAllocation,
): Promise<GatewayAllocation[]> {
  return queryRows(
    database,
    sql`${selectGatewayAllocations} AND provider_ref = ${providerRef} AND allocations.id <> ${id}`,
  );
}

export function listPendingAllocations(
  database: Database,
  refundId: string,
): Promise<GatewayAllocation[]> {
  return queryRows(
    database,
    sql`${selectPendingAllocations} AND refund_id = ${refundId}`,
  );
}

export function listAllocationsToReconcile(
  database: Database,
  checkedBefore: Date,
): Promise<GatewayAllocation[]> {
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
): Promise<GatewayAllocation | undefined> {
  return queryOptionalRow(
    database,
    sql`${selectPendingAllocations} AND refund_ref = ${refundRef}`,
  );
}

export interface AllocationResult {
  status: AllocationSummary['status'];
  refundRef: string | null;
  failureReason?: string;
}

/** Ignores the result of an attempt that has since finished or been retried. */
export async function updateAllocationResult(
  transaction: Transaction,
  allocation: GatewayAllocation,
  result: AllocationResult,
  now: Date,
): Promise<void> {
  await writeRows(
    transaction,
    sql`
      UPDATE refund_allocations
      SET status = ${result.status}, refund_ref = ${result.refundRef}, checked_at = ${now},
        failure_reason = ${result.failureReason}
      WHERE id = ${allocation.id} AND idempotency_key = ${allocation.idempotencyKey}
        AND status = 'processing'`,
  );
}

/** Resolves to false when the allocation already had a failure, or has been sent since. */
export async function markAllocationStalled(
  database: Database,
  allocationId: string,
  failureReason: string,
): Promise<boolean> {
  const rowCount = await writeRows(
    database,
    sql`
      UPDATE refund_allocations SET failure_reason = ${failureReason}
      WHERE id = ${allocationId} AND status = 'processing' AND refund_ref IS NULL
        AND failure_reason IS NULL`,
  );
  return rowCount === 1;
}

/**
 * Only a rejected allocation gets a new idempotency key: a stalled request can have
 * reached the gateway.
 */
export async function resetUnsentAllocations(
  transaction: Transaction,
  refundId: string,
): Promise<void> {
  await writeRows(
    transaction,
    sql`
      UPDATE refund_allocations AS allocations
      SET status = 'processing', refund_ref = NULL, checked_at = NULL, failure_reason = NULL,
        idempotency_key = CASE status WHEN 'failed' THEN gen_random_uuid() ELSE idempotency_key END
      WHERE refund_id = ${refundId} AND ${isUnsent}`,
  );
}

export async function sumManuallyReturnablePaise(
  database: Database,
  refundId: string,
): Promise<number> {
  const { amountPaise } = await queryOneRow<{ amountPaise: number }>(
    database,
    sql`
      SELECT coalesce(sum(amount_paise), 0)::bigint AS amount_paise
      FROM refund_allocations AS allocations
      WHERE refund_id = ${refundId} AND ${isManuallyReturnable}`,
  );
  return amountPaise;
}

export async function markAllocationsManuallyReturned(
  transaction: Transaction,
  refundId: string,
  { returnedBy, method }: { returnedBy: string; method?: string },
): Promise<void> {
  await writeRows(
    transaction,
    sql`
      UPDATE refund_allocations AS allocations
      SET status = 'succeeded', destination = 'manual', returned_by = ${returnedBy},
        returned_method = ${method}
      WHERE refund_id = ${refundId} AND ${isManuallyReturnable}`,
  );
}
