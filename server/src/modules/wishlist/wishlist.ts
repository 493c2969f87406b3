import type { Context } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { ConflictError, NotFoundError } from '../../http/errors.ts';
import { publishInvalidation } from '../../realtime/topics.ts';
import { findPackage } from '../catalogue/packages/packageQueries.ts';
import { buildPackageSummary } from '../catalogue/packages/packageSummary.ts';
import type { PackageSummary } from '../catalogue/schemas.ts';
import { getUserForUpdate } from '../users/queries.ts';
import {
  countWishlistItems,
  deleteWishlistItem,
  insertWishlistItem,
  listWishlistRows,
  type WishlistKey,
} from './queries.ts';

// The app loads the whole wishlist, to mark the saved packages on every screen.
const MAX_WISHLIST_ITEMS = 100;

export async function listWishlist(
  { pool, clock, config }: Context,
  userId: string,
): Promise<PackageSummary[]> {
  const rows = await listWishlistRows(pool, userId, clock.now());
  return rows.map((row) => buildPackageSummary(config, row));
}

export function addToWishlist(
  { pool, clock }: Context,
  key: WishlistKey,
): Promise<void> {
  const { userId, packageId } = key;
  const now = clock.now();
  return runInTransaction(pool, async (transaction) => {
    await getUserForUpdate(transaction, userId);
    const travelPackage = await findPackage(transaction, packageId, now);
    if (!travelPackage?.active) throw new NotFoundError('notFound.trip');

    const rowCount = await insertWishlistItem(transaction, key, now);
    if (rowCount === 0) return;
    if ((await countWishlistItems(transaction, userId)) > MAX_WISHLIST_ITEMS) {
      throw new ConflictError('wishlist_full', (t) =>
        t('wishlist.itemLimit', { limit: MAX_WISHLIST_ITEMS }),
      );
    }
    await publishInvalidation(transaction, { userId }, ['Wishlist']);
  });
}

export function removeFromWishlist(
  { pool }: Context,
  key: WishlistKey,
): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    const rowCount = await deleteWishlistItem(transaction, key);
    if (rowCount === 0) return;
    await publishInvalidation(transaction, { userId: key.userId }, [
      'Wishlist',
    ]);
  });
}
