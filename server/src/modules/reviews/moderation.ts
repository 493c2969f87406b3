import { pick } from 'es-toolkit';
import type { Context, Session } from '../../context.ts';
import {
  runInTransaction,
  type Transaction,
} from '../../database/transaction.ts';
import { toPage } from '../../http/pagination.ts';
import { publishInvalidation } from '../../realtime/topics.ts';
import { notifyUser } from '../notifications/sendPush.ts';
import { getReviewForUpdate } from './access.ts';
import { addAuthorName } from './authorName.ts';
import {
  countReportedReviews,
  listModerationRows,
  resolveReports,
  updateReviewReply,
  updateReviewStatus,
} from './moderationQueries.ts';
import { updateRatingTotals, type ReviewRow } from './queries.ts';
import type {
  ModerationAction,
  ModerationKey,
  ModerationQueue,
  ReplyChanges,
} from './schemas.ts';
import { assertNoEditConflict } from '../../http/editConflicts.ts';
import { recordAuditEvent, toActor } from '../audit/recordAuditEvent.ts';

const STATUS_BY_ACTION: Partial<Record<ModerationAction, ReviewRow['status']>> =
  {
    hide: 'hidden',
    restore: 'visible',
  };

const DESCRIPTION_BY_ACTION: Record<ModerationAction, string> = {
  hide: 'Review hidden',
  restore: 'Review restored',
  dismiss_reports: 'Reports on a review dismissed',
};

export async function getModerationQueue(
  { pool }: Context,
  session: Session,
  cursor?: ModerationKey,
): Promise<ModerationQueue> {
  const rows = await listModerationRows(pool, session.userId, cursor);
  return {
    ...toPage(rows.map(addAuthorName), (row): ModerationKey =>
      pick(row, ['openReportCount', 'createdAt', 'id']),
    ),
    reportedCount: await countReportedReviews(pool),
  };
}

function publishReviewChange(transaction: Transaction): Promise<void> {
  return publishInvalidation(transaction, { everyone: true }, [
    'Reviews',
    'Packages',
  ]);
}

async function changeReviewStatus(
  transaction: Transaction,
  review: ReviewRow,
  status: ReviewRow['status'],
): Promise<void> {
  if (review.status === status) return;
  await updateReviewStatus(transaction, review.id, status);
  await updateRatingTotals(transaction, review, status === 'visible' ? 1 : -1);
}

/** Every action is a decision on the review, so each resolves its open reports. */
export function moderateReview(
  { pool, clock }: Context,
  session: Session,
  reviewId: string,
  action: ModerationAction,
): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    const review = await getReviewForUpdate(transaction, session, reviewId);
    await resolveReports(transaction, reviewId);
    const status = STATUS_BY_ACTION[action] ?? review.status;
    await changeReviewStatus(transaction, review, status);
    await recordAuditEvent(transaction, toActor(session, clock.now()), {
      action: 'moderateReview',
      description: `${DESCRIPTION_BY_ACTION[action]}: ${review.packageTitle}`,
      recordType: 'review',
      recordId: reviewId,
      userId: review.userId,
      before: pick(review, ['status', 'openReportCount']),
      after: { status, openReportCount: 0 },
    });
    await publishReviewChange(transaction);
  });
}

/** A null `replyText` removes the reply. An edit does not notify the author again. */
export function setReviewReply(
  { pool, clock }: Context,
  session: Session,
  reviewId: string,
  { expected, ...changes }: ReplyChanges,
): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    const before = await getReviewForUpdate(transaction, session, reviewId);
    const after = { ...before, ...changes };
    if (after.replyText === before.replyText) return;

    await updateReviewReply(transaction, reviewId, {
      replyText: after.replyText,
      repliedAt: after.replyText ? clock.now() : null,
    });
    assertNoEditConflict(before, after, expected, ({ replyText }) => ({
      replyText: ['Public reply', replyText],
    }));
    await recordAuditEvent(transaction, toActor(session, clock.now()), {
      action: after.replyText ? 'editReviewReply' : 'deleteReviewReply',
      description: `Reply to a review ${after.replyText ? 'saved' : 'removed'}: ${before.packageTitle}`,
      recordType: 'review',
      recordId: reviewId,
      userId: before.userId,
      before,
      after,
    });
    await publishReviewChange(transaction);
    if (!after.replyText || before.replyText) return;
    await notifyUser(transaction, before.userId, {
      title: (t) => t('reviews.replyPushTitle'),
      body: before.packageTitle,
      path: `bookings/${before.bookingId}`,
    });
  });
}
