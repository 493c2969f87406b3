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

test('a message reaches Expo with its link, high priority and the Android channel', async () => {
  const { pushSender, messages } = await startExpoPushServer();

  await pushSender.sendMessages([buildMessage()]);

  expect(messages).toEqual([
    {
      to: TOKEN,
      title: 'Refund sent',
      body: '₹5,200',
      data: { url: 'pamposh://bookings/1' },
      sound: 'default',
      priority: 'high',
      channelId: 'default',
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
  const { pushSender } = await startExpoPushServer({ accessToken: 'wrong' });

  await expect(pushSender.sendMessages([buildMessage()])).rejects.toThrow(
    'UNAUTHORIZED',
  );
});

test('sendMessages rejects after status 500', async () => {
  const { pushSender, failureStatuses } = await startExpoPushServer();
  failureStatuses.push(500);

  await expect(pushSender.sendMessages([buildMessage()])).rejects.toMatchObject(
    { statusCode: 500 },
  );
});

test.each([
  ['headers', 'UND_ERR_HEADERS_TIMEOUT'],
  ['body', 'UND_ERR_BODY_TIMEOUT'],
])(
  'sendMessages times out while it waits for the response %s',
  async (part, expectedCode) => {
    const { pushSender, stalledParts } = await startExpoPushServer({
      requestTimeoutMs: 20,
    });
    stalledParts.push(part);

    await expect(
      pushSender.sendMessages([buildMessage()]),
    ).rejects.toMatchObject({ cause: { code: expectedCode } });
  },
);

test('getReceipts rejects after status 500', async () => {
  const { pushSender, failureStatuses } = await startExpoPushServer();
  failureStatuses.push(500);

  await expect(pushSender.getReceipts(['receipt-1'])).rejects.toMatchObject({
    statusCode: 500,
  });
});

test('getReceipts times out without a response', async () => {
  const { pushSender, stalledParts } = await startExpoPushServer({
    requestTimeoutMs: 20,
  });
  stalledParts.push('headers');

  await expect(pushSender.getReceipts(['receipt-1'])).rejects.toMatchObject({
    cause: { code: 'UND_ERR_HEADERS_TIMEOUT' },
  });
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
