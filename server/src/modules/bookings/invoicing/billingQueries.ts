import {
  queryOneRow,
  queryOptionalRow,
  sql,
  writeOneRow,
  writeRows,
  type Database,
} from '../../../database/query.ts';
import type { Transaction } from '../../../database/transaction.ts';
import { getGstinStateCode } from '../../../shared/gstin.ts';
import type { Billing, BillingInput } from './billingSchemas.ts';

const billingColumns = sql`name, state_code, address, gstin`;

export function findBilling(
  database: Database,
  bookingId: string,
): Promise<Billing | undefined> {
  return queryOptionalRow(
    database,
    sql`SELECT ${billingColumns} FROM billing_details WHERE booking_id = ${bookingId}`,
  );
}

export function upsertBilling(
  transaction: Transaction,
  bookingId: string,
  { name, stateCode, address, gstin }: BillingInput,
): Promise<Billing> {
  return queryOneRow(
    transaction,
    sql`
      INSERT INTO billing_details (booking_id, ${billingColumns})
      VALUES (
        ${bookingId}, ${name}, ${gstin ? getGstinStateCode(gstin) : stateCode}, ${address}, ${gstin}
      )
      ON CONFLICT (booking_id) DO UPDATE
      SET name = excluded.name, state_code = excluded.state_code,
        address = excluded.address, gstin = excluded.gstin
      RETURNING ${billingColumns}`,
  );
}

export function updateBillingAuthor(
  transaction: Transaction,
  bookingId: string,
  { isFromClaimant }: { isFromClaimant: boolean },
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`UPDATE billing_details SET is_from_claimant = ${isFromClaimant} WHERE booking_id = ${bookingId}`,
  );
}

/** Keeps the buyer of an issued invoice, which only `changeBilling` can replace. */
export async function deleteClaimantBilling(
  transaction: Transaction,
  bookingId: string,
): Promise<void> {
  await writeRows(
    transaction,
    sql`
      DELETE FROM billing_details
      WHERE booking_id = ${bookingId} AND is_from_claimant
        AND NOT EXISTS (SELECT FROM tax_documents WHERE booking_id = ${bookingId} AND kind = 'invoice')`,
  );
}
