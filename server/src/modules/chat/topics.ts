import type { Topic } from '../../realtime/topics.ts';
import { findMessage } from './messageQueries.ts';
import type { ChatMessageEvent, ChatReadEvent } from './schemas.ts';

export const chatMessageTopic: Topic<{ messageId: string }> = {
  name: 'chat_message',
  async deliver(sockets, { messageId }, { pool }) {
    const message = await findMessage(pool, messageId);
    // The account can be erased between the commit and the delivery.
    if (!message) return;
    const event: ChatMessageEvent = { type: 'chat:message', message };
    sockets.send({ userId: message.userId, staff: true }, event);
  },
};

export const chatReadTopic: Topic<ChatReadEvent> = {
  name: 'chat_read',
  deliver: (sockets, event) =>
    sockets.send({ userId: event.userId, staff: true }, event),
};
