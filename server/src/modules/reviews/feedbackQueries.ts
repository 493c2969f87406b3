import {
  queryOneRow,
  queryRows,
  sql,
  writeRows,
  type Database,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import type { CreationKey } from '../../http/pagination.ts';
import type { ReportReason } from './schemas.ts';

export async function insertHelpfulVote(
  transaction: Transaction,
  reviewId: string,
  userId: string,
): Promise<void> {
  await writeRows(
    transaction,
    sql`
      INSERT INTO review_helpful_votes (review_id, user_id) VALUES (${reviewId}, ${userId})
      ON CONFLICT DO NOTHING`,
  );
}

export async function deleteHelpfulVote(
  database: Database,
  reviewId: string,
  userId: string,
): Promise<void> {
  await writeRows(
    database,
    sql`DELETE FROM review_helpful_votes WHERE review_id = ${reviewId} AND user_id = ${userId}`,
  );
}

/** Resolves to false when the user has already reported the review. */
export async function insertReport(
  transaction: Transaction,
  report: { reviewId: string; userId: string; reason: ReportReason },
): Promise<boolean> {
  const rowCount = await writeRows(
    transaction,
    sql`
      WITH inserted AS (
        INSERT INTO review_reports (review_id, user_id, reason)
        VALUES (${report.reviewId}, ${report.userId}, ${report.reason})
        ON CONFLICT DO NOTHING
        RETURNING review_id
      )
      UPDATE reviews SET open_report_count = open_report_count + 1
      FROM inserted WHERE reviews.id = inserted.review_id`,
  );
  return rowCount === 1;
}

/** Returns the existing row when the user has already hidden the author. */
export function upsertHiddenAuthor(
  transaction: Transaction,
  entry: { userId: string; authorId: string; createdAt: Date },
): Promise<{ id: string }> {
  return queryOneRow(
    transaction,
    sql`
      INSERT INTO hidden_authors (user_id, author_id, created_at)
      VALUES (${entry.userId}, ${entry.authorId}, ${entry.createdAt})
      ON CONFLICT (user_id, author_id) DO UPDATE SET created_at = excluded.created_at
      RETURNING id`,
  );
}

export function listHiddenAuthorRows(
  database: Database,
  userId: string,
): Promise<(CreationKey & { authorFullName: string })[]> {
  return queryRows(
    database,
    sql`
      SELECT hidden_authors.id, hidden_authors.created_at, users.name AS author_full_name
      FROM hidden_authors JOIN users ON users.id = hidden_authors.author_id
      WHERE user_id = ${userId}
      ORDER BY hidden_authors.created_at DESC, hidden_authors.id`,
  );
}

export async function deleteHiddenAuthor(
  database: Database,
  hiddenAuthorId: string,
  userId: string,
): Promise<void> {
  await writeRows(
    database,
    sql`DELETE FROM hidden_authors WHERE id = ${hiddenAuthorId} AND user_id = ${userId}`,
  );
}
