import { subSeconds } from 'date-fns/subSeconds';
import { truncate } from 'es-toolkit/compat';
import type { Context } from '../../context.ts';
import {
  runInTransaction,
  type Transaction,
} from '../../database/transaction.ts';
import { notifyStaff, notifyUser } from '../notifications/sendPush.ts';
import {
  claimPendingPushesForUpdate,
  type PendingPush,
} from './messageQueries.ts';

export const PUSH_DELAY_SECONDS = 5;
const BATCH_SIZE = 1000;
// A push message is limited to 4,096 bytes.
const MAX_PREVIEW_LENGTH = 140;

function notifyRecipient(
  transaction: Transaction,
  { userId, senderRole, text, travellerName }: PendingPush,
): Promise<void> {
  const body = truncate(text, { length: MAX_PREVIEW_LENGTH, omission: '…' });
  if (senderRole === 'staff') {
    return notifyUser(transaction, userId, {
      title: 'New message from support',
      body,
      path: 'chat',
    });
  }
  return notifyStaff(transaction, {
    title: travellerName,
    body,
    path: `staff/chats/${userId}`,
  });
}

/**
 * No process knows the sockets of the others, so a recipient counts as away when
 * a message is still unread after PUSH_DELAY_SECONDS.
 */
export function pushUnreadMessages({ pool, clock }: Context): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    const sentBefore = subSeconds(clock.now(), PUSH_DELAY_SECONDS);
    const pushes = await claimPendingPushesForUpdate(
      transaction,
      sentBefore,
      BATCH_SIZE,
    );
    for (const push of pushes) await notifyRecipient(transaction, push);
  });
}
