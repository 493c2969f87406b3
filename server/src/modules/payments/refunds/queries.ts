import {
  hasRows,
  queryOneRow,
  queryOptionalRow,
  queryRows,
  sql,
  writeOneRow,
  type Database,
} from '../../../database/query.ts';
import type { Transaction } from '../../../database/transaction.ts';
import type { Refund } from '../../bookings/money/refundSchemas.ts';

export type RefundRow = Omit<Refund, 'allocations'>;

const refundColumns = sql`
  id, booking_id, amount_paise, policy_amount_paise, reward_deduction_paise,
  reason, status, note, approved_at, completed_at, created_at`;

export function findRefund(
  database: Database,
  refundId: string,
): Promise<RefundRow | undefined> {
  return queryOptionalRow(
    database,
    sql`SELECT ${refundColumns} FROM refunds WHERE id = ${refundId}`,
  );
}

export function listBookingRefunds(
  database: Database,
  bookingId: string,
): Promise<RefundRow[]> {
  return queryRows(
    database,
    sql`SELECT ${refundColumns} FROM refunds WHERE booking_id = ${bookingId}`,
  );
}

/** A booking has at most one refund that awaits approval. */
export function findRequestedRefund(
  database: Database,
  bookingId: string,
): Promise<RefundRow | undefined> {
  return queryOptionalRow(
    database,
    sql`SELECT ${refundColumns} FROM refunds WHERE booking_id = ${bookingId} AND status = 'requested'`,
  );
}

export function hasIncompleteAdvanceRefund(
  database: Database,
  bookingId: string,
): Promise<boolean> {
  return hasRows(
    database,
    sql`
      SELECT FROM refunds
      WHERE booking_id = ${bookingId} AND reason = 'incomplete_advance'`,
  );
}

export type NewRefund = Pick<
  RefundRow,
  | 'bookingId'
  | 'policyAmountPaise'
  | 'rewardDeductionPaise'
  | 'reason'
  | 'createdAt'
>;

export function insertRequestedRefund(
  transaction: Transaction,
  refund: NewRefund,
): Promise<RefundRow> {
  return queryOneRow(
    transaction,
    sql`
      INSERT INTO refunds (
        booking_id, amount_paise, policy_amount_paise, reward_deduction_paise,
        reason, status, created_at
      ) VALUES (
        ${refund.bookingId}, ${refund.policyAmountPaise - refund.rewardDeductionPaise},
        ${refund.policyAmountPaise}, ${refund.rewardDeductionPaise},
        ${refund.reason}, 'requested', ${refund.createdAt}
      )
      RETURNING ${refundColumns}`,
  );
}

export interface Approval {
  /** Null for an automatic refund. */
  approvedBy: string | null;
  approvedAt: Date;
}

export function markRefundApproved(
  transaction: Transaction,
  refund: RefundRow,
  approval: Approval,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`
      UPDATE refunds
      SET status = 'processing', amount_paise = ${refund.amountPaise},
        reward_deduction_paise = ${refund.rewardDeductionPaise}, note = ${refund.note},
        approved_by = ${approval.approvedBy}, approved_at = ${approval.approvedAt}
      WHERE id = ${refund.id} AND status = 'requested'`,
  );
}

/** Derives the status from the allocations; resolves to the refund if it changed. */
export function updateRefundStatus(
  transaction: Transaction,
  refundId: string,
  now: Date,
): Promise<RefundRow | undefined> {
  return queryOptionalRow(
    transaction,
    sql`
      WITH derived AS (
        SELECT CASE
          WHEN bool_or(status = 'failed') THEN 'failed'
          WHEN bool_or(status = 'processing') THEN 'processing'
          ELSE 'succeeded'
        END AS new_status
        FROM refund_allocations WHERE refund_id = ${refundId}
      )
      UPDATE refunds
      SET status = new_status,
        completed_at = CASE WHEN new_status = 'succeeded' THEN ${now}::timestamptz END
      FROM derived
      WHERE id = ${refundId} AND status NOT IN ('requested', new_status)
      RETURNING ${refundColumns}`,
  );
}

export function updateRequestedRefund(
  transaction: Transaction,
  refund: RefundRow,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`
      UPDATE refunds
      SET amount_paise = ${refund.amountPaise}, policy_amount_paise = ${refund.policyAmountPaise},
        reward_deduction_paise = ${refund.rewardDeductionPaise}, reason = ${refund.reason}
      WHERE id = ${refund.id} AND status = 'requested'`,
  );
}

export function deleteRequestedRefund(
  transaction: Transaction,
  refundId: string,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`DELETE FROM refunds WHERE id = ${refundId} AND status = 'requested'`,
  );
}
