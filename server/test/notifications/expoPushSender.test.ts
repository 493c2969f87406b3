import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { startExpoPushServer } from '../support/expoPushServer.ts';

const TOKEN = 'ExponentPushToken[a]';

function buildMessage(token = TOKEN) {
  return {
    token,
    title: 'Refund sent',
    body: '₹5,200',
    url: 'pamposh://bookings/1',
  };
}

test('a message reaches Expo with its link as data', async () => {
  const { pushSender, messages } = await startExpoPushServer();

  await pushSender.sendMessages([buildMessage()]);

  expect(messages).toEqual([
    {
      to: TOKEN,
      title: 'Refund sent',
      body: '₹5,200',
      data: { url: 'pamposh://bookings/1' },
      sound: 'default',
    },
  ]);
});

test('tickets are returned in the order of the messages', async () => {
  const { pushSender, ticketErrors } = await startExpoPushServer();
  ticketErrors.set('ExpoPushToken[b]', 'DeviceNotRegistered');
  ticketErrors.set('ExpoPushToken[c]', 'MessageTooBig');

  const tickets = await pushSender.sendMessages([
    buildMessage('malformed'),
    buildMessage('ExpoPushToken[c]'),
    buildMessage(),
    buildMessage('ExpoPushToken[b]'),
  ]);

  expect(tickets).toEqual([
    { status: 'unregistered' },
    { status: 'failed', reason: 'MessageTooBig' },
    { status: 'accepted', receiptId: 'receipt-1' },
    { status: 'unregistered' },
  ]);
});

test("250 messages are sent within Expo's limit for one request", async () => {
  const { pushSender } = await startExpoPushServer();

  const tickets = await pushSender.sendMessages(
    range(250).map(() => buildMessage()),
  );

  expect(tickets[249]).toEqual({
    status: 'accepted',
    receiptId: 'receipt-250',
  });
});

test('a request is repeated after status 429', async () => {
  const { pushSender, messages, failureStatuses } = await startExpoPushServer();
  failureStatuses.push(429);

  await pushSender.sendMessages([buildMessage()]);

  expect(messages).toHaveLength(1);
});

test('a wrong access token rejects', async () => {
  const { pushSender } = await startExpoPushServer('wrong');

  await expect(pushSender.sendMessages([buildMessage()])).rejects.toThrow(
    'UNAUTHORIZED',
  );
});

test('receipts report each outcome and omit those that are not ready', async () => {
  const { pushSender, receiptErrors } = await startExpoPushServer();
  receiptErrors.set('ExpoPushToken[b]', 'DeviceNotRegistered');
  receiptErrors.set('ExpoPushToken[c]', 'InvalidCredentials');
  await pushSender.sendMessages([
    buildMessage(),
    buildMessage('ExpoPushToken[b]'),
    buildMessage('ExpoPushToken[c]'),
  ]);

  const receipts = await pushSender.getReceipts([
    'receipt-1',
    'receipt-2',
    'receipt-3',
    'receipt-4',
  ]);

  expect(receipts).toStrictEqual({
    'receipt-1': { status: 'delivered' },
    'receipt-2': { status: 'unregistered' },
    'receipt-3': { status: 'failed', reason: 'InvalidCredentials' },
  });
});
