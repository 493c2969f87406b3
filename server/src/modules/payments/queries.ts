import {
  hasRows,
  queryOneRow,
  queryOptionalRow,
  queryRows,
  sql,
  writeOneRow,
  writeRows,
  type Database,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import type { PaymentSummary } from '../bookings/money/paymentSchemas.ts';
import { getLastCheckTime, type PaymentTarget } from './paymentRules.ts';
import type { PaymentOutcome } from './schemas.ts';

export interface PaymentRow extends PaymentSummary, PaymentTarget {
  captureRef: string | null;
  checkoutToken: string;
  createdBy: string | null;
  /** The token of the booking page to which the checkout returns. */
  pageToken?: string | null;
}

export type NewPayment = Omit<
  PaymentRow,
  'status' | 'settledMethod' | 'succeededAt' | 'captureRef'
>;

const paymentColumns = sql`
  id, booking_id, purpose, split_share_id, part_link_id, payer_name, amount_paise,
  wallet_debit_paise, method, settled_method, emi_months, provider_ref, capture_ref,
  checkout_token, page_token, status, created_by, created_at, succeeded_at`;

export function insertPayment(
  transaction: Transaction,
  payment: NewPayment,
): Promise<PaymentRow> {
  return queryOneRow(
    transaction,
    sql`
      INSERT INTO payments (
        id, booking_id, purpose, split_share_id, part_link_id, payer_name, amount_paise,
        wallet_debit_paise, method, emi_months, provider_ref, checkout_token, page_token, status,
        created_by, created_at, next_check_at
      ) VALUES (
        ${payment.id}, ${payment.bookingId}, ${payment.purpose}, ${payment.splitShareId},
        ${payment.partLinkId}, ${payment.payerName}, ${payment.amountPaise}, ${payment.walletDebitPaise},
        ${payment.method}, ${payment.emiMonths}, ${payment.providerRef},
        ${payment.checkoutToken}, ${payment.pageToken}, 'created',
        ${payment.createdBy},
        ${payment.createdAt}, ${payment.createdAt}
      )
      RETURNING ${paymentColumns}`,
  );
}

export function findPayment(
  database: Database,
  paymentId: string,
): Promise<PaymentRow | undefined> {
  return queryOptionalRow(
    database,
    sql`SELECT ${paymentColumns} FROM payments WHERE id = ${paymentId}`,
  );
}

export function getPayment(
  database: Database,
  paymentId: string,
): Promise<PaymentRow> {
  return queryOneRow(
    database,
    sql`SELECT ${paymentColumns} FROM payments WHERE id = ${paymentId}`,
  );
}

export function getPaymentForUpdate(
  transaction: Transaction,
  paymentId: string,
): Promise<PaymentRow> {
  return queryOneRow(
    transaction,
    sql`SELECT ${paymentColumns} FROM payments WHERE id = ${paymentId} FOR NO KEY UPDATE`,
  );
}

export type PaymentOutcomeRow = PaymentRow &
  Pick<PaymentOutcome, 'cashbackPaise' | 'refundedPaise'>;

export function findPaymentOutcome(
  database: Database,
  paymentId: string,
): Promise<PaymentOutcomeRow | undefined> {
  return queryOptionalRow(
    database,
    sql`
      SELECT ${paymentColumns},
        (
          SELECT coalesce(sum(amount_paise), 0)::bigint FROM wallet_entries
          WHERE booking_id = payments.booking_id AND ref_id = payments.id::text
            AND reason = 'upi_cashback'
        ) AS cashback_paise,
        (
          SELECT coalesce(sum(amount_paise), 0)::bigint FROM refund_allocations
          WHERE payment_id = payments.id
        ) AS refunded_paise
      FROM payments WHERE id = ${paymentId}`,
  );
}

export function findPaymentByProviderRef(
  database: Database,
  providerRef: string,
): Promise<PaymentRow | undefined> {
  return queryOptionalRow(
    database,
    sql`SELECT ${paymentColumns} FROM payments WHERE provider_ref = ${providerRef}`,
  );
}

export function findPaymentByCheckoutToken(
  database: Database,
  token: string,
): Promise<PaymentRow | undefined> {
  return queryOptionalRow(
    database,
    sql`SELECT ${paymentColumns} FROM payments WHERE checkout_token = ${token}`,
  );
}

export function listOpenAttempts(
  database: Database,
  bookingId: string,
): Promise<PaymentRow[]> {
  return queryRows(
    database,
    sql`
      SELECT ${paymentColumns} FROM payments
      WHERE booking_id = ${bookingId} AND status = 'created' ORDER BY id`,
  );
}

export function listOpenAttemptsCreatedBefore(
  database: Database,
  cutoff: Date,
): Promise<PaymentRow[]> {
  return queryRows(
    database,
    sql`
      SELECT ${paymentColumns} FROM payments
      WHERE status = 'created' AND created_at <= ${cutoff}`,
  );
}

export function markPaymentFailed(
  transaction: Transaction,
  paymentId: string,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`UPDATE payments SET status = 'failed' WHERE id = ${paymentId} AND status = 'created'`,
  );
}

export function markPaymentSucceeded(
  transaction: Transaction,
  payment: PaymentRow,
  now: Date,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`
      UPDATE payments
      SET status = 'succeeded', succeeded_at = ${now}, capture_ref = ${payment.captureRef},
        next_check_at = ${payment.captureRef && getLastCheckTime(payment)},
        amount_paise = ${payment.amountPaise},
        wallet_debit_paise = ${payment.walletDebitPaise},
        settled_method = ${payment.settledMethod}, emi_months = ${payment.emiMonths}
      WHERE id = ${payment.id} AND status IN ('created', 'failed')`,
  );
}

export async function updateNextCheckTime(
  database: Database,
  paymentId: string,
  nextCheckAt: Date | null,
): Promise<void> {
  await writeRows(
    database,
    sql`UPDATE payments SET next_check_at = ${nextCheckAt} WHERE id = ${paymentId}`,
  );
}

/** Returns payments that are due for a check, and defers them to `retryAt`. */
export function claimPaymentsToReconcile(
  database: Database,
  { now, retryAt, limit }: { now: Date; retryAt: Date; limit: number },
): Promise<PaymentRow[]> {
  return queryRows(
    database,
    sql`
      WITH due AS MATERIALIZED (
        SELECT id AS due_id FROM payments WHERE next_check_at <= ${now}
        ORDER BY next_check_at LIMIT ${limit}
        FOR NO KEY UPDATE SKIP LOCKED
      )
      UPDATE payments SET next_check_at = ${retryAt}
      FROM due WHERE id = due_id
      RETURNING ${paymentColumns}`,
  );
}

export function isCaptureRecorded(
  database: Database,
  captureRef: string,
): Promise<boolean> {
  return hasRows(
    database,
    sql`SELECT FROM payments WHERE capture_ref = ${captureRef}`,
  );
}
