import type { Context, Session } from '../../context.ts';
import {
  ConflictError,
  InvalidInputError,
  NotFoundError,
} from '../../http/errors.ts';
import { createOnce } from '../../http/idempotency.ts';
import { publishInvalidation } from '../../realtime/topics.ts';
import { assertBookingOwner } from '../bookings/access.ts';
import { findBookingForUpdate } from '../bookings/queries.ts';
import { getReviewForUpdate } from './access.ts';
import { addAuthorName } from './authorName.ts';
import { listObsceneWords } from './obsceneWords.ts';
import {
  findBookingReview,
  insertReview,
  updateRatingTotals,
} from './queries.ts';
import type { OwnReview, ReviewRequest } from './schemas.ts';

function assertNoObsceneWords(text: string): void {
  const words = listObsceneWords(text).map((word) => `“${word}”`);
  if (words.length === 0) return;
  throw new InvalidInputError({
    text: (t, locale) =>
      t('reviews.obsceneWords', {
        words: new Intl.ListFormat(`${locale}-IN`).format(words),
      }),
  });
}

export async function createReview(
  context: Context,
  session: Session,
  bookingId: string,
  request: ReviewRequest,
): Promise<OwnReview> {
  assertNoObsceneWords(request.text);
  const { userId } = session;
  await createOnce(context, async (transaction) => {
    // The lock excludes a concurrent undo of the `completed` status.
    const booking = await findBookingForUpdate(transaction, bookingId);
    assertBookingOwner(booking, session);
    if (booking.status !== 'completed') {
      throw new ConflictError('trip_not_completed', (t) =>
        t('reviews.tripNotCompleted'),
      );
    }

    const inserted = await insertReview(transaction, {
      ...request,
      bookingId,
      userId,
      packageId: booking.packageId,
      createdAt: context.clock.now(),
    });
    if (!inserted) {
      throw new ConflictError('already_reviewed', (t) =>
        t('reviews.duplicate'),
      );
    }
    const review = await getReviewForUpdate(transaction, session, inserted.id);
    await updateRatingTotals(transaction, review, 1);
    await publishInvalidation(transaction, { everyone: true }, [
      'Reviews',
      'Packages',
    ]);
    await publishInvalidation(transaction, { userId, staff: true }, [
      'Bookings',
    ]);
  });
  const review = await findBookingReview(context.pool, bookingId, userId);
  if (!review) throw new NotFoundError('notFound.review');
  return addAuthorName(review);
}
