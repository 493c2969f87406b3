import type { Context, Session } from '../../context.ts';
import {
  runInTransaction,
  type Transaction,
} from '../../database/transaction.ts';
import { NotFoundError } from '../../http/errors.ts';
import { publishInvalidation } from '../../realtime/topics.ts';
import { recordAuditEvent, toActor } from '../audit/recordAuditEvent.ts';
import { notifyManagers, notifyUser } from '../notifications/sendPush.ts';
import { getRemovableUserForUpdate } from '../users/staffRoles.ts';
import { scheduleErasure } from './deletionRequests.ts';
import { deleteWebRequest, insertWebRequests } from './queries.ts';
import { ERASURE_DELAY_DAYS } from '../users/schemas.ts';

/**
 * The sender is not authenticated, so the account does not change until staff
 * have confirmed the request with its owner, at the email or phone on record.
 */
export function submitWebRequest(
  { pool, clock }: Context,
  email: string,
): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    const requestCount = await insertWebRequests(
      transaction,
      email,
      clock.now(),
    );
    if (requestCount === 0) return;
    await publishInvalidation(transaction, { staff: true }, ['Staff']);
    await notifyManagers(transaction, {
      title: 'Account deletion requested',
      body: 'Check with the traveller that the request is theirs.',
      path: 'staff/deletion-requests',
    });
  });
}

async function closeWebRequest(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const isDeleted = await deleteWebRequest(transaction, userId);
  if (!isDeleted) throw new NotFoundError('notFound.request');
  await publishInvalidation(transaction, { staff: true }, ['Staff']);
}

export function confirmWebRequest(
  { pool, clock }: Context,
  session: Session,
  userId: string,
): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    const user = await getRemovableUserForUpdate(transaction, userId);
    await closeWebRequest(transaction, userId);
    await scheduleErasure(transaction, user, clock.now());
    await recordAuditEvent(transaction, toActor(session, clock.now()), {
      action: 'confirmWebDeletionRequest',
      description: 'Deletion request confirmed',
      recordType: 'deletionRequest',
      recordId: userId,
      userId,
    });
    await notifyUser(transaction, userId, {
      title: (t) =>
        t('accounts.deletionPushTitle', { dayCount: ERASURE_DELAY_DAYS }),
      body: (t) => t('accounts.deletionPushBody'),
      path: 'chat',
    });
  });
}

export function dismissWebRequest(
  { pool, clock }: Context,
  session: Session,
  userId: string,
): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    await closeWebRequest(transaction, userId);
    await recordAuditEvent(transaction, toActor(session, clock.now()), {
      action: 'dismissWebDeletionRequest',
      description: 'Deletion request dismissed',
      recordType: 'deletionRequest',
      recordId: userId,
      userId,
    });
  });
}
