import { zip } from 'es-toolkit';
import {
  Expo,
  type ExpoPushErrorReceipt,
  type ExpoPushMessage,
  type ExpoPushTicket,
} from 'expo-server-sdk';
import { Agent, type Dispatcher } from 'undici';
import type {
  PushFailure,
  PushMessage,
  PushReceipt,
  PushSender,
  PushTicket,
} from './pushSender.ts';

const REQUEST_TIMEOUT_MS = 10_000;
// The "Trip updates" channel, which the app's expoPushService.ts creates.
const ANDROID_CHANNEL_ID = 'default';

interface ExpoPushSettings {
  /** Required when the Expo project has enhanced push security. */
  accessToken?: string;
  requestTimeoutMs?: number;
  createDispatcher?: (options: Agent.Options) => Dispatcher;
}

function toExpoMessage({
  token,
  title,
  body,
  url,
}: PushMessage): ExpoPushMessage {
  return {
    to: token,
    title,
    body,
    data: { url },
    sound: 'default',
    // Android's default priority is `normal`, which Doze defers.
    priority: 'high',
    channelId: ANDROID_CHANNEL_ID,
  };
}

/** The reason is logged, so it omits Expo's message, which quotes the token. */
function toPushFailure({ details }: ExpoPushErrorReceipt): PushFailure {
  if (details?.error === 'DeviceNotRegistered')
    return { status: 'unregistered' };
  return { status: 'failed', reason: details?.error ?? 'UnknownError' };
}

function toPushTicket(ticket: ExpoPushTicket): PushTicket {
  if (ticket.status === 'error') return toPushFailure(ticket);
  return { status: 'accepted', receiptId: ticket.id };
}

export function createExpoPushSender({
  accessToken,
  requestTimeoutMs = REQUEST_TIMEOUT_MS,
  createDispatcher = (options) => new Agent(options),
}: ExpoPushSettings): PushSender {
  // The SDK sets no timeout, and undici's default is 5 minutes.
  const httpAgent = createDispatcher({
    headersTimeout: requestTimeoutMs,
    bodyTimeout: requestTimeoutMs,
  });
  const expo = new Expo({ accessToken, httpAgent });

  return {
    async sendMessages(messages) {
      // A malformed token is not sent; reporting it as unregistered deletes it.
      const validMessages = messages.filter(({ token }) =>
        Expo.isExpoPushToken(token),
      );
      const tickets: ExpoPushTicket[] = [];
      for (const chunk of expo.chunkPushNotifications(
        validMessages.map(toExpoMessage),
      )) {
        tickets.push(...(await expo.sendPushNotificationsAsync(chunk)));
      }
      const ticketsByMessage = new Map(
        zip(validMessages, tickets.map(toPushTicket)),
      );
      return messages.map(
        (message) =>
          ticketsByMessage.get(message) ?? { status: 'unregistered' },
      );
    },

    async getReceipts(receiptIds) {
      const receipts: Record<string, PushReceipt> = {};
      for (const chunk of expo.chunkPushNotificationReceiptIds(receiptIds)) {
        const expoReceipts = await expo.getPushNotificationReceiptsAsync(chunk);
        for (const [id, receipt] of Object.entries(expoReceipts)) {
          receipts[id] =
            receipt.status === 'ok'
              ? { status: 'delivered' }
              : toPushFailure(receipt);
        }
      }
      return receipts;
    },
  };
}
