import { randomUUID } from 'node:crypto';
import type {
  PushMessage,
  PushSender,
} from '../src/integrations/push/pushSender.ts';

export interface FakePushSender extends PushSender {
  sentMessages: PushMessage[];
}

export function createFakePushSender(): FakePushSender {
  const sentMessages: PushMessage[] = [];
  return {
    sentMessages,

    sendMessages(messages) {
      sentMessages.push(...messages);
      return Promise.resolve(
        messages.map(() => ({ status: 'accepted', receiptId: randomUUID() })),
      );
    },

    getReceipts: (receiptIds) =>
      Promise.resolve(
        Object.fromEntries(
          receiptIds.map((id) => [id, { status: 'delivered' }]),
        ),
      ),
  };
}
