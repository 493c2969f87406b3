import { expect, test, vi } from 'vitest';
import { notifyStaff } from '../../src/modules/notifications/sendPush.ts';
import { registerPushToken } from '../support/push.ts';
import { readBody } from '../support/serverClient.ts';
import { startTestServer } from '../support/testServer.ts';

async function setUpDevice() {
  const server = await startTestServer();
  const staff = await server.signInStaff();
  await registerPushToken(staff);

  /** Returns the failing services after two pushes, 20 minutes apart. */
  async function sendTwoPushes() {
    for (const title of ['First', 'Second']) {
      await notifyStaff(server.context.pool, { title, body: '', path: '' });
      await server.runBackgroundWork();
      await server.advanceClock(20 * 60);
    }
    return (await readBody(staff.get('/staff/today'))).failingServices;
  }
  return { pushSender: server.context.pushSender, sendTwoPushes };
}

test('Today shows pushes that the provider keeps rejecting', async () => {
  const { pushSender, sendTwoPushes } = await setUpDevice();
  vi.spyOn(pushSender, 'sendMessages').mockRejectedValue(
    new Error('status 401'),
  );

  expect(await sendTwoPushes()).toMatchObject([
    { service: 'pushes', reason: 'status 401' },
  ]);
});

test('Today shows pushes whose receipts keep failing', async () => {
  const { pushSender, sendTwoPushes } = await setUpDevice();
  vi.spyOn(pushSender, 'getReceipts').mockImplementation(async (ids) =>
    Object.fromEntries(
      ids.map((id) => [id, { status: 'failed', reason: 'InvalidCredentials' }]),
    ),
  );

  expect(await sendTwoPushes()).toMatchObject([
    { service: 'pushes', reason: 'InvalidCredentials' },
  ]);
});
