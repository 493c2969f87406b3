import type { Context, Session } from '../../context.ts';
import { NotFoundError } from '../../http/errors.ts';
import {
  getCreationKey,
  toPage,
  type CreationKey,
  type Page,
} from '../../http/pagination.ts';
import { assertBookingAccess } from '../bookings/access.ts';
import { findBooking } from '../bookings/queries.ts';
import { addAuthorName } from './authorName.ts';
import {
  findBookingReview,
  findReviewSummary,
  listVisibleReviews,
} from './queries.ts';
import type { BookingReview, Review, ReviewSummary } from './schemas.ts';

export async function listPackageReviews(
  { pool }: Context,
  session: Session | undefined,
  packageId: string,
  cursor?: CreationKey,
): Promise<Page<Review>> {
  const rows = await listVisibleReviews(
    pool,
    packageId,
    session?.userId,
    cursor,
  );
  return toPage(rows.map(addAuthorName), getCreationKey);
}

export async function getReviewSummary(
  { pool }: Context,
  session: Session | undefined,
  packageId: string,
): Promise<ReviewSummary> {
  const summary = await findReviewSummary(pool, packageId, session?.userId);
  if (!summary) throw new NotFoundError('notFound.package');
  return summary;
}

export async function getBookingReview(
  { pool }: Context,
  session: Session,
  bookingId: string,
): Promise<BookingReview> {
  const booking = await findBooking(pool, bookingId);
  assertBookingAccess(booking, session);
  const review = await findBookingReview(pool, bookingId, session.userId);
  if (review) return { canReview: false, review: addAuthorName(review) };
  return {
    canReview:
      booking.status === 'completed' && booking.userId === session.userId,
    review: null,
  };
}
