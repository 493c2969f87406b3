import type { Context } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { publishInvalidation, publishMessage } from '../../realtime/topics.ts';
import { lockThread } from './lockThread.ts';
import { markMessagesRead } from './messageQueries.ts';
import type { Participant } from './schemas.ts';
import { markThreadAnswered } from './threadQueries.ts';
import { chatReadTopic } from './topics.ts';

export function markChatRead(
  { pool, clock }: Context,
  reader: Participant,
  maxSequenceNumber: number,
): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    await lockThread(transaction, reader.userId);
    const now = clock.now();
    const sequenceNumber = await markMessagesRead(
      transaction,
      reader,
      maxSequenceNumber,
      now,
    );
    if (sequenceNumber === null) return;
    await publishMessage(transaction, chatReadTopic, {
      type: 'chat:read',
      userId: reader.userId,
      readerRole: reader.role,
      sequenceNumber,
      readAt: now.toISOString(),
    });
  });
}

/** For a last message that needs no reply, such as "Thank you!". */
export function markChatAnswered(
  { pool }: Context,
  userId: string,
  sequenceNumber: number,
): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    await lockThread(transaction, userId);
    await markThreadAnswered(transaction, userId, sequenceNumber);
    await publishInvalidation(transaction, { staff: true }, ['Chat']);
  });
}
