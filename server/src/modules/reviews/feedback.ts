import type { Context, Session } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { NotFoundError } from '../../http/errors.ts';
import { createOnce } from '../../http/idempotency.ts';
import { toSinglePage, type Page } from '../../http/pagination.ts';
import { publishInvalidation } from '../../realtime/topics.ts';
import { notifyStaff } from '../notifications/sendPush.ts';
import { getFeedbackTargetForUpdate } from './access.ts';
import { addAuthorName } from './authorName.ts';
import {
  insertHelpfulVote,
  insertReport,
  listHiddenAuthorRows,
  upsertHiddenAuthor,
} from './feedbackQueries.ts';
import type { HiddenAuthor, ReportReason } from './schemas.ts';

export function markReviewHelpful(
  { pool }: Context,
  session: Session,
  reviewId: string,
): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    await getFeedbackTargetForUpdate(transaction, session, reviewId);
    await insertHelpfulVote(transaction, reviewId, session.userId);
  });
}

export function reportReview(
  { pool }: Context,
  session: Session,
  reviewId: string,
  reason: ReportReason,
): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    const review = await getFeedbackTargetForUpdate(
      transaction,
      session,
      reviewId,
    );
    const isInserted = await insertReport(transaction, {
      reviewId,
      userId: session.userId,
      reason,
    });
    if (!isInserted) return;

    await publishInvalidation(transaction, { staff: true }, ['Reviews']);
    const isFirstOpenReport = review.openReportCount === 0;
    if (!isFirstOpenReport) return;
    await notifyStaff(transaction, {
      title: 'A review was reported',
      body: review.packageTitle,
      path: 'staff/reviews',
    });
  });
}

export async function hideReviewAuthor(
  context: Context,
  session: Session,
  reviewId: string,
): Promise<HiddenAuthor> {
  const entryId = await createOnce(context, async (transaction) => {
    const review = await getFeedbackTargetForUpdate(
      transaction,
      session,
      reviewId,
    );
    const { id } = await upsertHiddenAuthor(transaction, {
      userId: session.userId,
      authorId: review.userId,
      createdAt: context.clock.now(),
    });
    return id;
  });
  const { items } = await listHiddenAuthors(context, session);
  const entry = items.find(({ id }) => id === entryId);
  if (!entry) throw new NotFoundError('notFound.hiddenAuthor');
  return entry;
}

export async function listHiddenAuthors(
  { pool }: Context,
  session: Session,
): Promise<Page<HiddenAuthor>> {
  const rows = await listHiddenAuthorRows(pool, session.userId);
  return toSinglePage(rows.map(addAuthorName));
}
