import { sortBy } from 'es-toolkit';
import type { Transaction } from '../../database/transaction.ts';
import { deleteUserReviews, updateRatingTotals } from './queries.ts';

/** With `bookingId`, removes only the review of that booking. */
export async function removeUserReviews(
  transaction: Transaction,
  userId: string,
  bookingId?: string,
): Promise<void> {
  const reviews = await deleteUserReviews(transaction, userId, bookingId);
  const visibleReviews = reviews.filter(({ status }) => status === 'visible');
  // Packages are locked in id order.
  for (const review of sortBy(visibleReviews, ['packageId'])) {
    await updateRatingTotals(transaction, review, -1);
  }
}
