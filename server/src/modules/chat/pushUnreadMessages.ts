import { subSeconds } from 'date-fns/subSeconds';
import { truncate } from 'es-toolkit/compat';
import type { Context } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { enqueueJob, type Job } from '../../jobs/jobQueue.ts';
import { buildPushPayload, sendPushJob } from '../notifications/sendPush.ts';
import { getUser } from '../users/queries.ts';
import { claimPendingPushesForUpdate, findMessage } from './messageQueries.ts';

export const PUSH_DELAY_SECONDS = 5;
const BATCH_SIZE = 1000;
// A push message is limited to 4,096 bytes.
const MAX_PREVIEW_LENGTH = 140;

/** Carries only an id, so that no name or text outlives an erasure in the queue. */
export const chatPushJob: Job<{ messageId: string }> = {
  name: 'send_chat_push',
  async run(context, { messageId }) {
    const message = await findMessage(context.pool, messageId);
    if (!message || message.readAt) return;

    const { userId, senderRole, text } = message;
    const body = truncate(text, { length: MAX_PREVIEW_LENGTH, omission: '…' });
    if (senderRole === 'staff') {
      return sendPushJob.run(
        context,
        buildPushPayload(
          { userId },
          { title: (t) => t('chat.pushTitle'), body, path: 'chat' },
        ),
      );
    }
    const { name } = await getUser(context.pool, userId);
    return sendPushJob.run(
      context,
      buildPushPayload(
        { role: 'staff' },
        { title: name, body, path: `staff/chats/${userId}` },
      ),
    );
  },
};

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
    for (const push of pushes) await enqueueJob(transaction, chatPushJob, push);
  });
}
