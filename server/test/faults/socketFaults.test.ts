import { once } from 'node:events';
import { range } from 'es-toolkit';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { publishInvalidation } from '../../src/realtime/topics.ts';
import { connectChat, sendMessages, setUpChat } from '../support/chat.ts';
import { startTestServer, type TestServer } from '../support/testServer.ts';
import { openTestSocket } from '../support/testSocket.ts';

const HEARTBEAT_INTERVAL_MS = 25_000;

/** Adds the socket of another user, on which the test causes its fault. */
async function setUpFaultySocket() {
  const fixture = await setUpChat();
  const client = await fixture.server.signIn('rohan.iyer@example.com');
  return {
    ...fixture,
    client,
    ...(await openTestSocket(fixture.server, client)),
  };
}

async function expectChatDelivery({ traveller, staff }) {
  await traveller.sendMessage('Hello');
  await expect
    .poll(staff.listReceivedMessages)
    .toMatchObject([{ text: 'Hello' }]);
}

/** Frames keep their order, so the server has then read every earlier frame. */
async function completeRoundTrip({ socket }) {
  socket.ping();
  await once(socket, 'pong');
}

/** Publishes 15 MB, which is more than the kernel buffers for one connection. */
async function publishLargeEvents(server: TestServer, userId: string) {
  const tags = Array(500).fill('Destinations');
  for (let index = 0; index < 2000; index++) {
    await publishInvalidation(server.context.pool, { userId }, tags);
  }
}

test.each([
  ['text that is not JSON', 1007, '{"type":', {}],
  ['JSON without a type', 1007, 'null', {}],
  ['invalid UTF-8', 1007, Buffer.from([0xc3, 0x28]), { binary: false }],
  ['binary data', 1007, Buffer.from([0, 1, 2]), {}],
  ['an unmasked frame', 1002, '{}', { mask: false }],
  ['a message over 16 kB', 1009, 'x'.repeat(16 * 1024 + 1), {}],
])(
  '%s closes only its own socket, with code %i',
  async (_name, expectedCode, data, options) => {
    const { socket, getCloseCode, ...chat } = await setUpFaultySocket();

    socket.send(data, options);

    await expect.poll(getCloseCode).toBe(expectedCode);
    await expectChatDelivery(chat);
  },
);

test('a burst of messages closes only its own socket', async () => {
  const { sendEvent, getCloseCode, ...chat } = await setUpFaultySocket();

  range(200).forEach(() => sendEvent({ type: 'unknown' }));

  await expect.poll(getCloseCode).toBe(1008);
  await expectChatDelivery(chat);
});

test('a socket that exceeds the rate limit is closed', async () => {
  const server = await startTestServer({
    environment: { RATE_LIMIT_PER_USER: '3' },
  });
  const traveller = await connectChat(server, await server.signIn());

  await sendMessages(traveller, 3);

  await expect.poll(traveller.getCloseCode).toBe(1008);
});

test.each(['ping', 'pong'])(
  'a flood of %s frames closes only its own socket',
  async (frameType) => {
    const { socket, getCloseCode, ...chat } = await setUpFaultySocket();

    range(2000).forEach(() => socket[frameType]());

    await expect.poll(getCloseCode).toBe(1006);
    await expectChatDelivery(chat);
  },
);

test('a socket that does not read is closed once its backlog is too large', async () => {
  const { server, client, socket, getCloseCode, ...chat } =
    await setUpFaultySocket();
  socket.pause();

  await publishLargeEvents(server, client.user.id);

  await expectChatDelivery(chat);
  socket.resume();
  await expect.poll(getCloseCode).toBe(1006);
});

test('only the socket that does not answer a ping is closed at the next heartbeat', async () => {
  const { server, traveller } = await setUpChat();
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => vi.useRealTimers());
  const unresponsiveClient = await openTestSocket(server, traveller, {
    autoPong: false,
  });
  const responsiveClient = await openTestSocket(server, traveller);
  vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
  await once(responsiveClient.socket, 'ping');
  await completeRoundTrip(responsiveClient);

  vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

  await expect.poll(unresponsiveClient.getCloseCode).toBe(1006);
  await completeRoundTrip(responsiveClient);
  expect(responsiveClient.socket.readyState).toBe(WebSocket.OPEN);
});

test("a user's eleventh socket is rejected", async () => {
  const { server, client, ...chat } = await setUpFaultySocket();
  await Promise.all(range(9).map(() => openTestSocket(server, client)));

  await expect(openTestSocket(server, client)).rejects.toThrow(
    'Unexpected server response: 429',
  );

  await expectChatDelivery(chat);
});
