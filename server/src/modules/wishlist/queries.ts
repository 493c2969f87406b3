import {
  queryOneRow,
  queryRows,
  sql,
  writeRows,
  type Database,
} from '../../database/query.ts';
import {
  buildPackageSummaryJoins,
  packageSummaryColumns,
  type PackageSummaryRow,
} from '../catalogue/packages/packageQueries.ts';

export interface WishlistKey {
  userId: string;
  packageId: string;
}

// An item is hidden while its package is inactive.
const visibleItems = sql`
  wishlist_items JOIN packages ON packages.id = wishlist_items.package_id AND packages.active`;

export function listWishlistRows(
  database: Database,
  userId: string,
  now: Date,
): Promise<PackageSummaryRow[]> {
  return queryRows(
    database,
    sql`
      SELECT ${packageSummaryColumns}
      FROM ${visibleItems} ${buildPackageSummaryJoins(now)}
      WHERE user_id = ${userId}
      ORDER BY added_at DESC, packages.id`,
  );
}

export async function countWishlistItems(
  database: Database,
  userId: string,
): Promise<number> {
  const { count } = await queryOneRow<{ count: number }>(
    database,
    sql`SELECT count(*) FROM ${visibleItems} WHERE user_id = ${userId}`,
  );
  return count;
}

/** Returns 0 if the item exists, or if its package has just been deleted. */
export function insertWishlistItem(
  database: Database,
  { userId, packageId }: WishlistKey,
  now: Date,
): Promise<number> {
  return writeRows(
    database,
    sql`
      INSERT INTO wishlist_items (user_id, package_id, added_at)
      SELECT ${userId}, id, ${now} FROM packages WHERE id = ${packageId} FOR KEY SHARE
      ON CONFLICT DO NOTHING`,
  );
}

export function deleteWishlistItem(
  database: Database,
  { userId, packageId }: WishlistKey,
): Promise<number> {
  return writeRows(
    database,
    sql`DELETE FROM wishlist_items WHERE user_id = ${userId} AND package_id = ${packageId}`,
  );
}
