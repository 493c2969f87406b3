import type { Session } from '../../context.ts';
import type { Transaction } from '../../database/transaction.ts';
import { ConflictError, NotFoundError } from '../../http/errors.ts';
import { findReviewForUpdate, type ReviewRow } from './queries.ts';

export async function getReviewForUpdate(
  transaction: Transaction,
  session: Session,
  reviewId: string,
): Promise<ReviewRow> {
  const review = await findReviewForUpdate(
    transaction,
    reviewId,
    session.userId,
  );
  if (!review) throw new NotFoundError('notFound.review');
  return review;
}

/** Users vote on, report and hide only the visible reviews of others. */
export async function getFeedbackTargetForUpdate(
  transaction: Transaction,
  session: Session,
  reviewId: string,
): Promise<ReviewRow> {
  const review = await getReviewForUpdate(transaction, session, reviewId);
  if (review.status === 'hidden') throw new NotFoundError('notFound.review');
  if (review.isMine) {
    throw new ConflictError('own_review', (t) => t('reviews.ownReview'));
  }
  return review;
}
