import { buildKeysetClauses } from '../../database/keyset.ts';
import {
  empty,
  hasRows,
  queryOneRow,
  queryOptionalRow,
  queryRows,
  sql,
  writeOneRow,
  writeRows,
  type Database,
  type Sql,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import { packageCoverId } from '../media/artwork.ts';
import type { DealInput, DealListQuery, FlashDeal } from './schemas.ts';

export interface DealRow extends Omit<
  FlashDeal,
  'cover' | 'dealPricePerPersonPaise'
> {
  coverImageId: string | null;
}

function buildStatusExpression(now: Date): Sql {
  return sql`
    CASE WHEN ends_at <= ${now} THEN 'ended'
      WHEN starts_at <= ${now} THEN 'active' ELSE 'scheduled' END`;
}

function buildDealQuery(now: Date): Sql {
  return sql`
    SELECT flash_deals.id, package_id, discount_pct, starts_at, ends_at,
      ${buildStatusExpression(now)} AS status, packages.title AS package_title,
      ${packageCoverId} AS cover_image_id, packages.price_per_person_paise,
      packages.active AS is_package_active
    FROM flash_deals JOIN packages ON packages.id = package_id`;
}

export function findDeal(
  database: Database,
  dealId: string,
  now: Date,
): Promise<DealRow | undefined> {
  return queryOptionalRow(
    database,
    sql`${buildDealQuery(now)} WHERE flash_deals.id = ${dealId}`,
  );
}

export function findDealForUpdate(
  transaction: Transaction,
  dealId: string,
  now: Date,
): Promise<DealRow | undefined> {
  return queryOptionalRow(
    transaction,
    sql`
      ${buildDealQuery(now)} WHERE flash_deals.id = ${dealId}
      FOR NO KEY UPDATE OF flash_deals`,
  );
}

export function listOverlappingDeals(
  database: Database,
  { packageId, startsAt, endsAt }: DealInput,
  now: Date,
): Promise<DealRow[]> {
  return queryRows(
    database,
    sql`
      ${buildDealQuery(now)}
      WHERE package_id = ${packageId} AND starts_at < ${endsAt} AND ends_at > ${startsAt}
      ORDER BY starts_at`,
  );
}

/** In either period, the deal whose end is nearest to `now` comes first. */
export function listDealRows(
  database: Database,
  { packageId, period, cursor }: DealListQuery,
  now: Date,
): Promise<DealRow[]> {
  const isCurrent = period === 'current';
  const { isAfterCursor, orderAndLimit } = buildKeysetClauses(
    isCurrent ? 'ascending' : 'descending',
    { endsAt: sql`ends_at`, id: sql`flash_deals.id` },
    cursor,
  );
  return queryRows(
    database,
    sql`
      ${buildDealQuery(now)}
      WHERE ${isCurrent ? sql`ends_at > ${now}` : sql`ends_at <= ${now}`}
        ${packageId ? sql`AND package_id = ${packageId}` : empty} AND ${isAfterCursor}
      ${orderAndLimit}`,
  );
}

export function hasActiveDeal(database: Database, now: Date): Promise<boolean> {
  return hasRows(
    database,
    sql`SELECT FROM flash_deals WHERE starts_at <= ${now} AND ends_at > ${now} LIMIT 1`,
  );
}

export function insertDeal(
  transaction: Transaction,
  input: DealInput,
): Promise<{ id: string }> {
  return queryOneRow(
    transaction,
    sql`
      INSERT INTO flash_deals (package_id, discount_pct, starts_at, ends_at)
      VALUES (${input.packageId}, ${input.discountPct}, ${input.startsAt}, ${input.endsAt})
      RETURNING id`,
  );
}

export function updateDealRow(
  transaction: Transaction,
  dealId: string,
  input: DealInput,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`
      UPDATE flash_deals SET package_id = ${input.packageId},
        discount_pct = ${input.discountPct}, starts_at = ${input.startsAt},
        ends_at = ${input.endsAt}
      WHERE id = ${dealId}`,
  );
}

export function deleteDealRow(
  transaction: Transaction,
  dealId: string,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`DELETE FROM flash_deals WHERE id = ${dealId}`,
  );
}

/** Returns the number of deals whose status has changed since the last call. */
export function markStatusesPublished(
  transaction: Transaction,
  now: Date,
): Promise<number> {
  const status = buildStatusExpression(now);
  return writeRows(
    transaction,
    sql`
      UPDATE flash_deals SET published_status = ${status}
      WHERE id IN (
        SELECT id FROM flash_deals
        WHERE published_status <> 'ended' AND published_status <> ${status}
        FOR NO KEY UPDATE SKIP LOCKED
      )`,
  );
}
