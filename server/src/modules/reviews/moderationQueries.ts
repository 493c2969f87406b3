import { buildKeysetClauses } from '../../database/keyset.ts';
import {
  queryOneRow,
  queryRows,
  sql,
  writeOneRow,
  type Database,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import { buildReviewColumns, reviewTables, type ReviewRow } from './queries.ts';
import type { ModerationKey, StaffReview } from './schemas.ts';

/** Reads one page: the most reported first, then the newest. */
export function listModerationRows(
  database: Database,
  viewerId: string,
  cursor?: ModerationKey,
): Promise<Omit<StaffReview, 'authorName'>[]> {
  const { isAfterCursor, orderAndLimit } = buildKeysetClauses(
    'descending',
    {
      openReportCount: sql`open_report_count`,
      createdAt: sql`reviews.created_at`,
      id: sql`reviews.id`,
    },
    cursor,
  );
  return queryRows(
    database,
    sql`
      SELECT ${buildReviewColumns(viewerId)},
        ARRAY(
          SELECT DISTINCT reason FROM review_reports
          WHERE review_id = reviews.id AND NOT is_resolved ORDER BY reason
        ) AS open_report_reasons
      FROM ${reviewTables} WHERE ${isAfterCursor}
      ${orderAndLimit}`,
  );
}

export async function countReportedReviews(
  database: Database,
): Promise<number> {
  const { count } = await queryOneRow<{ count: number }>(
    database,
    sql`SELECT count(*) FROM reviews WHERE open_report_count > 0`,
  );
  return count;
}

export function updateReviewStatus(
  transaction: Transaction,
  reviewId: string,
  status: ReviewRow['status'],
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`UPDATE reviews SET status = ${status} WHERE id = ${reviewId}`,
  );
}

export function resolveReports(
  transaction: Transaction,
  reviewId: string,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`
      WITH resolved AS (
        UPDATE review_reports SET is_resolved = true WHERE review_id = ${reviewId}
      )
      UPDATE reviews SET open_report_count = 0 WHERE id = ${reviewId}`,
  );
}

export function updateReviewReply(
  transaction: Transaction,
  reviewId: string,
  { replyText, repliedAt }: Pick<ReviewRow, 'replyText' | 'repliedAt'>,
): Promise<void> {
  return writeOneRow(
    transaction,
    sql`
      UPDATE reviews SET reply_text = ${replyText}, replied_at = ${repliedAt}
      WHERE id = ${reviewId}`,
  );
}
