import { expect, test } from 'vitest';
import {
  notifyStaff,
  notifyUser,
} from '../../src/modules/notifications/sendPush.ts';
import { readBody } from '../support/serverClient.ts';
import { startExpoPushServer } from '../support/expoPushServer.ts';
import { registerPushToken } from '../support/push.ts';
import { startTestServer } from '../support/testServer.ts';

const PHONE_TOKEN = 'ExpoPushToken[phone]';
const TABLET_TOKEN = 'ExpoPushToken[tablet]';
const NOTIFICATION = { title: 'Title', body: 'Body', path: 'rewards' };
const RECEIPT_DELAY_SECONDS = 15 * 60;

async function setUpDevice() {
  const expo = await startExpoPushServer();
  const server = await startTestServer({ pushSender: expo.pushSender });
  const { pool } = server.context;
  const traveller = await server.signIn();
  await registerPushToken(traveller, PHONE_TOKEN);

  return {
    expo,
    server,
    traveller,
    async notifyTraveller() {
      await notifyUser(pool, traveller.user.id, NOTIFICATION);
      await server.runBackgroundWork();
    },
    listRecipients: () => expo.messages.map((message) => message.to).sort(),
    countRows: async (table: string) =>
      (await pool.query(`SELECT FROM ${table}`)).rowCount,
  };
}

test('a token that is registered twice receives one message', async () => {
  const { traveller, notifyTraveller, listRecipients } = await setUpDevice();
  await registerPushToken(traveller, PHONE_TOKEN);

  await notifyTraveller();

  expect(listRecipients()).toEqual([PHONE_TOKEN]);
});

test("a session's new token replaces its previous one", async () => {
  const { traveller, notifyTraveller, listRecipients } = await setUpDevice();
  await registerPushToken(traveller, 'ExpoPushToken[new]');

  await notifyTraveller();

  expect(listRecipients()).toEqual(['ExpoPushToken[new]']);
});

test("each of a user's devices receives the message", async () => {
  const { server, notifyTraveller, listRecipients } = await setUpDevice();
  await registerPushToken(await server.signIn(), TABLET_TOKEN);

  await notifyTraveller();

  expect(listRecipients()).toEqual([PHONE_TOKEN, TABLET_TOKEN]);
});

test("a device that another user registers stops receiving the first user's messages", async () => {
  const { server, notifyTraveller, listRecipients } = await setUpDevice();
  await registerPushToken(await server.signIn('zoya@example.com'), PHONE_TOKEN);

  await notifyTraveller();

  expect(listRecipients()).toEqual([]);
});

test('signing out stops the messages to that device alone', async () => {
  const { server, traveller, notifyTraveller, listRecipients } =
    await setUpDevice();
  await registerPushToken(await server.signIn(), TABLET_TOKEN);
  await readBody(traveller.delete('/auth/session'));

  await notifyTraveller();

  expect(listRecipients()).toEqual([TABLET_TOKEN]);
});

test('a user who turned notifications off receives nothing', async () => {
  const { server, notifyTraveller, listRecipients } = await setUpDevice();
  await server.context.pool.query(
    'UPDATE users SET notifications_enabled = false',
  );

  await notifyTraveller();

  expect(listRecipients()).toEqual([]);
});

test('a message for staff reaches no traveller', async () => {
  const { server, listRecipients } = await setUpDevice();
  await registerPushToken(await server.signInStaff(), TABLET_TOKEN);

  await notifyStaff(server.context.pool, NOTIFICATION);
  await server.runBackgroundWork();

  expect(listRecipients()).toEqual([TABLET_TOKEN]);
});

test('an empty token is rejected at its field', async () => {
  const { traveller } = await setUpDevice();

  const { body } = await traveller.put('/me/push-token', { token: ' ' });

  expect(body.fieldErrors).toEqual({ token: 'This is required.' });
});

test('a message that fails with status 500 is sent when its job is retried', async () => {
  const { expo, server, notifyTraveller, listRecipients } = await setUpDevice();
  expo.failureStatuses.push(500);
  await notifyTraveller();
  // The queue's backoff follows the database's clock, not the injected one.
  await server.context.pool.query(
    'SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), run_at => now())',
  );

  await server.runBackgroundWork();

  expect(listRecipients()).toEqual([PHONE_TOKEN]);
});

test.each([
  ['DeviceNotRegistered', 0],
  ['MessageRateExceeded', 1],
])('a ticket with %s leaves %i tokens', async (error, expectedTokenCount) => {
  const { expo, notifyTraveller, countRows } = await setUpDevice();
  expo.ticketErrors.set(PHONE_TOKEN, error);

  await notifyTraveller();

  expect(await countRows('push_tokens')).toBe(expectedTokenCount);
});

test.each([
  ['DeviceNotRegistered', 0],
  ['InvalidCredentials', 1],
])('a receipt with %s leaves %i tokens', async (error, expectedTokenCount) => {
  const { expo, server, notifyTraveller, countRows } = await setUpDevice();
  expo.receiptErrors.set(PHONE_TOKEN, error);
  await notifyTraveller();

  await server.advanceClock(RECEIPT_DELAY_SECONDS);

  expect(await countRows('push_tokens')).toBe(expectedTokenCount);
});

test.each([
  [RECEIPT_DELAY_SECONDS - 1, 1],
  [RECEIPT_DELAY_SECONDS, 0],
])(
  '%i seconds after a message, %i receipts are pending',
  async (elapsedSeconds, expectedReceiptCount) => {
    const { server, notifyTraveller, countRows } = await setUpDevice();
    await notifyTraveller();

    await server.advanceClock(elapsedSeconds);

    expect(await countRows('push_receipts')).toBe(expectedReceiptCount);
  },
);

test.each([
  [24, 1],
  [25, 0],
])(
  '%i hours after a message that Expo has no receipt for, %i are pending',
  async (elapsedHours, expectedReceiptCount) => {
    const { server, notifyTraveller, countRows } = await setUpDevice();
    await notifyTraveller();
    await server.context.pool.query("UPDATE push_receipts SET id = 'unknown'");

    await server.advanceClock(elapsedHours * 3600);

    expect(await countRows('push_receipts')).toBe(expectedReceiptCount);
  },
);
