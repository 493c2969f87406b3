import {
  queryOneRow,
  queryOptionalRow,
  queryRows,
  sql,
  writeOneRow,
  writeRows,
  type Database,
  type Sql,
} from '../../../database/query.ts';
import type { Transaction } from '../../../database/transaction.ts';
import type { PaymentTarget } from '../paymentRules.ts';
import type { SplitShare } from './schemas.ts';

export interface SplitShareRow extends Omit<SplitShare, 'url'> {
  token: string;
}

export interface PaymentLink extends PaymentTarget {
  token: string;
  bookingId: string;
}

/** A link for an amount, which can be paid once. */
export interface PartLink {
  amountPaise: number;
  isPaid: boolean;
}

const selectShares = sql`
  SELECT split_shares.id, split_shares.booking_id, payer_phone, split_shares.amount_paise,
    payment_id, status, token,
    (
      SELECT json_build_object(
        'amountPaise', sum(allocations.amount_paise),
        'status', CASE
          WHEN bool_or(allocations.status = 'failed') THEN 'failed'
          WHEN bool_or(allocations.status = 'processing') THEN 'processing'
          ELSE 'succeeded' END
      )
      FROM refund_allocations AS allocations
      WHERE allocations.payment_id = split_shares.payment_id HAVING count(*) > 0
    ) AS refund
  FROM split_shares JOIN payment_links ON split_share_id = split_shares.id`;

export async function findSplitShare(
  database: Database,
  shareId: string | null,
): Promise<SplitShareRow | undefined> {
  if (!shareId) return undefined;
  return queryOptionalRow(
    database,
    sql`${selectShares} WHERE split_shares.id = ${shareId}`,
  );
}

export function listCurrentShares(
  database: Database,
  bookingId: string,
): Promise<SplitShareRow[]> {
  return queryRows(
    database,
    sql`
      ${selectShares}
      WHERE split_shares.booking_id = ${bookingId} AND NOT replaced ORDER BY position`,
  );
}

export function insertSplitShare(
  transaction: Transaction,
  share: Pick<
    SplitShareRow,
    'bookingId' | 'payerPhone' | 'amountPaise' | 'token'
  >,
  position: number,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`
      WITH share AS (
        INSERT INTO split_shares (booking_id, position, payer_phone, amount_paise, status)
        VALUES (${share.bookingId}, ${position}, ${share.payerPhone}, ${share.amountPaise}, 'open')
        RETURNING id, booking_id
      )
      INSERT INTO payment_links (token, booking_id, split_share_id)
      SELECT ${share.token}, booking_id, id FROM share`,
  );
}

export async function markOtherSharesReplaced(
  transaction: Transaction,
  bookingId: string,
  keptShareIds: string[],
): Promise<void> {
  await writeRows(
    transaction,
    sql`
      UPDATE split_shares SET status = 'expired', replaced = true
      WHERE booking_id = ${bookingId} AND id <> ALL (${keptShareIds})`,
  );
}

export function updateSharePosition(
  transaction: Transaction,
  shareId: string,
  position: number,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`UPDATE split_shares SET position = ${position} WHERE id = ${shareId}`,
  );
}

export function markSharePaid(
  transaction: Transaction,
  shareId: string,
  paymentId: string,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`
      UPDATE split_shares SET status = 'paid', payment_id = ${paymentId}
      WHERE id = ${shareId} AND status = 'open'`,
  );
}

export async function expireOpenShares(
  transaction: Transaction,
  bookingId: string,
): Promise<void> {
  await writeRows(
    transaction,
    sql`
      UPDATE split_shares SET status = 'expired'
      WHERE booking_id = ${bookingId} AND status = 'open'`,
  );
}

export function findPaymentLink(
  database: Database,
  token: string,
): Promise<PaymentLink | undefined> {
  return queryOptionalRow(
    database,
    sql`
      SELECT token, booking_id, split_share_id,
        CASE WHEN amount_paise IS NOT NULL THEN id END AS part_link_id
      FROM payment_links WHERE token = ${token}`,
  );
}

export async function findPartLink(
  database: Database,
  linkId: string | null,
): Promise<PartLink | undefined> {
  if (!linkId) return undefined;
  return queryOptionalRow(
    database,
    sql`
      SELECT amount_paise, EXISTS (
        SELECT FROM payments WHERE part_link_id = ${linkId} AND status IN ('succeeded', 'refunded')
      ) AS is_paid
      FROM payment_links WHERE id = ${linkId}`,
  );
}

function buildLinkCondition({
  bookingId,
  splitShareId,
  partLinkId,
}: Omit<PaymentLink, 'token'>): Sql {
  if (partLinkId) return sql`id = ${partLinkId}`;
  if (splitShareId) return sql`split_share_id = ${splitShareId}`;
  return sql`split_share_id IS NULL AND amount_paise IS NULL AND booking_id = ${bookingId}`;
}

export function getLinkToken(
  database: Database,
  link: Omit<PaymentLink, 'token'>,
): Promise<{ token: string }> {
  return queryOneRow(
    database,
    sql`SELECT token FROM payment_links WHERE ${buildLinkCondition(link)}`,
  );
}

export function insertPartLink(
  database: Database,
  {
    bookingId,
    token,
    amountPaise,
  }: { bookingId: string; token: string; amountPaise: number },
): Promise<{ token: string }> {
  return queryOneRow(
    database,
    sql`
      INSERT INTO payment_links (token, booking_id, amount_paise)
      VALUES (${token}, ${bookingId}, ${amountPaise}) RETURNING token`,
  );
}

/** Keeps the existing token, so that a link already sent stays valid. */
export function upsertBookingLink(
  database: Database,
  bookingId: string,
  token: string,
): Promise<{ token: string }> {
  return queryOneRow(
    database,
    sql`
      INSERT INTO payment_links (token, booking_id) VALUES (${token}, ${bookingId})
      ON CONFLICT (booking_id) WHERE split_share_id IS NULL AND amount_paise IS NULL
        DO UPDATE SET token = payment_links.token
      RETURNING token`,
  );
}
