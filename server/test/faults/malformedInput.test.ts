import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { setUpHold } from '../support/builders.ts';
import {
  createTestImage,
  postImage,
  postVideo,
  SAMPLE_VIDEO_PATH,
  setUpStaff,
} from '../support/catalogueBuilders.ts';
import { startTestServer } from '../support/testServer.ts';
import { openTestSocket } from '../support/testSocket.ts';
import { encodeRequest } from './encodeRequest.ts';
import { setUpInputRecords } from './inputRecords.ts';
import {
  listFileMutations,
  listMutations,
  sampleVariants,
} from './mutations.ts';
import {
  mutateBody,
  mutateCursor,
  mutateParameters,
  replaceBody,
  replaceBooking,
} from './requestVariants.ts';
import { startRollbackServer } from './rollbackServer.ts';
import { listValidRequests } from './validRequests.ts';

// One test sends up to 3,000 requests.
const SWEEP_TIMEOUT_MS = 300_000;

/** Sends variants of every valid request, one at a time. */
async function sendVariants(listVariants) {
  const records = await setUpInputRecords();
  const sendRequest = await startRollbackServer(records.server);
  const requests = listValidRequests(records).flatMap((request) =>
    sampleVariants(listVariants(request, records), request.name),
  );
  const results = [];
  for (const request of requests) {
    results.push({
      name: request.name,
      ...(await sendRequest(encodeRequest(request))),
    });
  }
  return results;
}

function selectFailures(results) {
  return results.filter(
    ({ status, reconciliationErrors }) =>
      status >= 500 || reconciliationErrors.length > 0,
  );
}

test('every request succeeds before it is mutated, except an upload without a file', async () => {
  const results = await sendVariants((request) => [request]);

  expect(results.filter(({ status }) => status >= 400)).toMatchObject([
    { name: 'uploadImage', status: 400 },
    { name: 'uploadVideo', status: 400 },
  ]);
});

test.each([
  ['a mutated path, query or header parameter', mutateParameters],
  ['a mutated cursor', mutateCursor],
  ['a mutated body field', mutateBody],
  ['a malformed or oversized body', replaceBody],
  ['a booking at another stage', replaceBooking],
])(
  '%s gives no 5xx and no inconsistent data on any route',
  { timeout: SWEEP_TIMEOUT_MS },
  async (_name, listVariants) => {
    const results = await sendVariants(listVariants);

    expect(results).not.toEqual([]);
    expect(selectFailures(results)).toEqual([]);
  },
);

/** Returns the reply to `event`, or the close code if the server closes the socket. */
async function sendSocketEvent(server, client, event) {
  const { socket, sendEvent } = await openTestSocket(server, client);
  const closed = once(socket, 'close');
  sendEvent(event);
  const [reply] = await Promise.race([once(socket, 'message'), closed]);
  socket.close();
  await closed;
  return String(reply);
}

test('a mutated chat:send event gives no internal error', async () => {
  const { server, traveller, booking } = await setUpHold();
  const staff = await server.signInStaff();
  const event = {
    type: 'chat:send',
    requestId: 'request',
    text: 'Hello',
    bookingId: booking.id,
    userId: traveller.user.id,
  };

  const replies = [];
  for (const { description, value } of listMutations(event, 'event')) {
    replies.push(
      `${description}: ${await sendSocketEvent(server, staff, value)}`,
    );
    // A stored message would make the next event with this requestId a resend.
    await server.context.pool.query('DELETE FROM chat_threads');
  }

  expect(replies).toContainEqual(expect.stringContaining('chat:message'));
  expect(replies).not.toContainEqual(expect.stringContaining('internal_error'));
});

test.each([
  ['picture', postImage, () => createTestImage().jpeg().toBuffer()],
  ['video', postVideo, () => readFile(SAMPLE_VIDEO_PATH)],
])(
  'a corrupted %s upload gives no 5xx',
  async (_name, postFile, readContent) => {
    const { staff } = await setUpStaff();
    const contents = listFileMutations(await readContent());

    const responses = await Promise.all(
      contents.map((content) => postFile(staff, content)),
    );

    expect(Math.max(...responses.map(({ status }) => status))).toBe(400);
  },
);

test.each([
  ['empty', ''],
  ['NUL', '%00'],
  ['invalid percent-encoding', '%E0%A'],
  ['5,000 characters long', 'x'.repeat(5000)],
])('a socket whose token is %s is rejected', async (_name, token) => {
  const server = await startTestServer();

  await expect(openTestSocket(server, { token })).rejects.toThrow(
    'Unexpected server response: 401',
  );
});
