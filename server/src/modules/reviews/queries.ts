import { buildKeysetClauses } from '../../database/keyset.ts';
import {
  queryOptionalRow,
  queryRows,
  sql,
  writeOneRow,
  type Database,
  type Sql,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import { type CreationKey } from '../../http/pagination.ts';
import { bookingTables } from '../bookings/queries.ts';
import type { ReviewSummary, StaffReview } from './schemas.ts';

export type ReviewRow = Omit<StaffReview, 'authorName' | 'openReportReasons'>;

export const reviewTables = sql`
  ${bookingTables}
  JOIN reviews ON reviews.booking_id = bookings.id
  JOIN users ON users.id = reviews.user_id`;

/** Selects a ReviewRow from reviewTables. `viewerId` is undefined for a guest. */
export function buildReviewColumns(viewerId: string | undefined): Sql {
  return sql`
    reviews.id, reviews.booking_id, reviews.user_id, reviews.package_id, reviews.rating,
    reviews.text, reviews.status, reviews.open_report_count, reviews.reply_text,
    reviews.replied_at, reviews.created_at, users.name AS author_full_name,
    packages.title AS package_title, bookings.code AS booking_code,
    to_char(departures.start_date, 'YYYY-MM') AS trip_month,
    reviews.user_id IS NOT DISTINCT FROM ${viewerId} AS is_mine,
    (SELECT count(*) FROM review_helpful_votes WHERE review_id = reviews.id) AS helpful_count,
    EXISTS (
      SELECT FROM review_helpful_votes WHERE review_id = reviews.id AND user_id = ${viewerId}
    ) AS is_marked_helpful,
    EXISTS (
      SELECT FROM review_reports WHERE review_id = reviews.id AND user_id = ${viewerId}
    ) AS is_reported_by_me`;
}

export function findBookingReview(
  database: Database,
  bookingId: string,
  viewerId: string,
): Promise<ReviewRow | undefined> {
  return queryOptionalRow(
    database,
    sql`
      SELECT ${buildReviewColumns(viewerId)} FROM ${reviewTables}
      WHERE reviews.booking_id = ${bookingId}`,
  );
}

/** A review is locked after bookings and users, and before its package. */
export function findReviewForUpdate(
  transaction: Transaction,
  reviewId: string,
  viewerId: string,
): Promise<ReviewRow | undefined> {
  return queryOptionalRow(
    transaction,
    sql`
      SELECT ${buildReviewColumns(viewerId)} FROM ${reviewTables}
      WHERE reviews.id = ${reviewId} FOR NO KEY UPDATE OF reviews`,
  );
}

/** Reads one page, newest first, without the authors that the viewer has hidden. */
export function listVisibleReviews(
  database: Database,
  packageId: string,
  viewerId: string | undefined,
  cursor?: CreationKey,
): Promise<ReviewRow[]> {
  const { isAfterCursor, orderAndLimit } = buildKeysetClauses(
    'descending',
    { createdAt: sql`reviews.created_at`, id: sql`reviews.id` },
    cursor,
  );
  return queryRows(
    database,
    sql`
      SELECT ${buildReviewColumns(viewerId)} FROM ${reviewTables}
      WHERE reviews.package_id = ${packageId} AND reviews.status = 'visible' AND ${isAfterCursor}
        AND NOT EXISTS (
          SELECT FROM hidden_authors WHERE user_id = ${viewerId} AND author_id = reviews.user_id
        )
      ${orderAndLimit}`,
  );
}

export function findReviewSummary(
  database: Database,
  packageId: string,
  viewerId: string | undefined,
): Promise<ReviewSummary | undefined> {
  return queryOptionalRow(
    database,
    sql`
      SELECT rating_count,
        round(rating_sum::numeric / greatest(rating_count, 1), 2)::float AS rating_avg,
        to_json(ARRAY(
          SELECT json_build_object('rating', rating, 'count', coalesce(counts.count, 0))
          FROM generate_series(1, 5) AS rating
          LEFT JOIN (
            SELECT rating, count(*) FROM reviews
            WHERE package_id = ${packageId} AND status = 'visible' GROUP BY rating
          ) AS counts USING (rating)
          ORDER BY rating DESC
        )) AS distribution,
        (
          SELECT bookings.id FROM ${bookingTables}
          WHERE bookings.user_id = ${viewerId} AND packages.id = ${packageId}
            AND bookings.status = 'completed'
            AND NOT EXISTS (SELECT FROM reviews WHERE booking_id = bookings.id)
          ORDER BY departures.start_date DESC LIMIT 1
        ) AS reviewable_booking_id
      FROM packages WHERE id = ${packageId}`,
  );
}

/** Resolves to undefined when the booking already has a review. */
export function insertReview(
  transaction: Transaction,
  review: Pick<
    ReviewRow,
    'bookingId' | 'userId' | 'packageId' | 'rating' | 'text' | 'createdAt'
  >,
): Promise<{ id: string } | undefined> {
  return queryOptionalRow(
    transaction,
    sql`
      INSERT INTO reviews (booking_id, user_id, package_id, rating, text, created_at)
      VALUES (
        ${review.bookingId}, ${review.userId}, ${review.packageId},
        ${review.rating}, ${review.text}, ${review.createdAt}
      )
      ON CONFLICT (booking_id) DO NOTHING
      RETURNING id`,
  );
}

/** `countChange` is 1 when the review becomes visible and -1 when it stops being so. */
export function updateRatingTotals(
  transaction: Transaction,
  { packageId, rating }: Pick<ReviewRow, 'packageId' | 'rating'>,
  countChange: 1 | -1,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`
      UPDATE packages
      SET rating_sum = rating_sum + ${rating * countChange},
        rating_count = rating_count + ${countChange}
      WHERE id = ${packageId}`,
  );
}

export function deleteUserReviews(
  transaction: Transaction,
  userId: string,
  bookingId?: string,
): Promise<Pick<ReviewRow, 'packageId' | 'rating' | 'status'>[]> {
  return queryRows(
    transaction,
    sql`
      DELETE FROM reviews WHERE user_id = ${userId} AND booking_id = coalesce(${bookingId}, booking_id)
      RETURNING package_id, rating, status`,
  );
}
