import type { Context, Session } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { NotFoundError } from '../../http/errors.ts';
import type { SocketHandler } from '../../realtime/socketEvents.ts';
import { publishMessage } from '../../realtime/topics.ts';
import { findBooking } from '../bookings/queries.ts';
import { lockThread } from './lockThread.ts';
import {
  findMessageByRequestId,
  insertMessage,
  type NewMessage,
} from './messageQueries.ts';
import {
  chatSendEventSchema,
  type ChatMessage,
  type ChatMessageEvent,
  type ChatSendRequest,
  type Participant,
} from './schemas.ts';
import { chatMessageTopic } from './topics.ts';

function resolveSender(
  session: Session,
  userId: string | undefined,
): Participant {
  if (userId && session.role === 'staff') return { userId, role: 'staff' };
  if (userId && userId !== session.userId)
    throw new NotFoundError('notFound.chat');
  return { userId: session.userId, role: 'traveller' };
}

export async function sendChatMessage(
  { pool, clock }: Context,
  session: Session,
  request: ChatSendRequest,
): Promise<{ message: ChatMessage; isResend: boolean }> {
  const { userId, role } = resolveSender(session, request.userId);
  return runInTransaction(pool, async (transaction) => {
    await lockThread(transaction, userId);
    const newMessage: NewMessage = {
      ...request,
      userId,
      senderId: session.userId,
      senderRole: role,
      sentAt: clock.now(),
    };
    const existingMessage = await findMessageByRequestId(
      transaction,
      newMessage,
    );
    if (existingMessage) return { message: existingMessage, isResend: true };

    if (request.bookingId) {
      const booking = await findBooking(transaction, request.bookingId);
      if (booking?.userId !== userId)
        throw new NotFoundError('notFound.booking');
    }
    const message = await insertMessage(transaction, newMessage);
    await publishMessage(transaction, chatMessageTopic, {
      messageId: message.id,
    });
    return { message, isResend: false };
  });
}

export const chatSendHandler: SocketHandler<typeof chatSendEventSchema> = {
  schema: chatSendEventSchema,
  async handle(context, session, event): Promise<ChatMessageEvent | undefined> {
    const { message, isResend } = await sendChatMessage(
      context,
      session,
      event,
    );
    // A new message reaches its sender through the topic, in sequence order.
    return isResend ? { type: 'chat:message', message } : undefined;
  },
};
