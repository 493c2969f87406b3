import type { Context, Session } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { publishInvalidation, publishMessage } from '../../realtime/topics.ts';
import { recordAuditEvent, toActor } from '../audit/recordAuditEvent.ts';
import { lockThread } from './lockThread.ts';
import { markMessagesRead } from './messageQueries.ts';
import type { Participant } from './schemas.ts';
import { markThreadAnswered } from './threadQueries.ts';
import { chatReadTopic } from './topics.ts';

export function markChatRead(
  { pool, clock }: Context,
  session: Session,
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
    if (reader.role === 'staff') {
      await recordAuditEvent(transaction, toActor(session, now), {
        action: 'markStaffChatRead',
        description: 'New chat messages read',
        recordType: 'chat',
        recordId: reader.userId,
        userId: reader.userId,
      });
    }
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
  { pool, clock }: Context,
  session: Session,
  userId: string,
  sequenceNumber: number,
): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    await lockThread(transaction, userId);
    if (!(await markThreadAnswered(transaction, userId, sequenceNumber)))
      return;
    await recordAuditEvent(transaction, toActor(session, clock.now()), {
      action: 'markStaffChatAnswered',
      description: 'Chat marked as needing no reply',
      recordType: 'chat',
      recordId: userId,
      userId,
    });
    await publishInvalidation(transaction, { staff: true }, ['Chat']);
  });
}
