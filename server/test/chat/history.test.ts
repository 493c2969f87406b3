import { expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import {
  fetchSequenceNumbers,
  sendMessages,
  setUpChat,
} from '../support/chat.ts';

test('a new message does not shift the next page of history', async () => {
  const { traveller } = await setUpChat();
  await sendMessages(traveller, 22);
  const { nextCursor } = await readBody(traveller.get('/chat/messages'));

  await traveller.sendMessage('One more');

  expect(await fetchSequenceNumbers(traveller, { cursor: nextCursor })).toEqual(
    [2, 1],
  );
});

test('a client that reconnects fetches exactly the messages that it missed', async () => {
  const { traveller, staff, userId } = await setUpChat();
  await sendMessages(traveller, 2);
  traveller.socket.terminate();

  await sendMessages(staff, 3, { userId });

  expect(
    await fetchSequenceNumbers(traveller, { afterSequenceNumber: 2 }),
  ).toEqual([5, 4, 3]);
});

test('beforeSequenceNumber lists only older messages', async () => {
  const { traveller } = await setUpChat();
  await sendMessages(traveller, 4);

  const sequenceNumbers = await fetchSequenceNumbers(traveller, {
    beforeSequenceNumber: 3,
  });

  expect(sequenceNumbers).toEqual([2, 1]);
});

test('a user without messages has an empty summary', async () => {
  const { traveller } = await setUpChat();

  const summary = await readBody(traveller.get('/chat'));

  expect(summary).toEqual({ unreadCount: 0, lastSequenceNumber: 0 });
});

test("the unread count leaves out the user's own messages", async () => {
  const { traveller, staff, userId } = await setUpChat();
  await traveller.sendMessage('Hello');

  await sendMessages(staff, 2, { userId });

  expect(await readBody(traveller.get('/chat'))).toEqual({
    unreadCount: 2,
    lastSequenceNumber: 3,
  });
});

test("a read receipt marks the other side's messages up to its sequence number", async () => {
  const { traveller, staff, userId } = await setUpChat();
  await traveller.sendMessage('Hello');
  await sendMessages(staff, 2, { userId });

  await traveller.post('/chat/read', { sequenceNumber: 2 });

  const { items } = await readBody(traveller.get('/chat/messages'));
  expect(items).toMatchObject([
    { readAt: null },
    { readAt: '2027-03-01T04:30:00.000Z' },
    { readAt: null },
  ]);
});

test('the sender sees a read receipt live', async () => {
  const { traveller, staff, userId } = await setUpChat();
  await traveller.sendMessage('Hello');

  await staff.post(`/staff/chats/${userId}/read`, { sequenceNumber: 1 });

  await expect
    .poll(() => traveller.listEvents('chat:read'))
    .toEqual([
      {
        type: 'chat:read',
        userId,
        readerRole: 'staff',
        sequenceNumber: 1,
        readAt: '2027-03-01T04:30:00.000Z',
      },
    ]);
});

test.each([
  'cursor=abc',
  'beforeSequenceNumber=abc',
  'afterSequenceNumber=-1',
  'afterSequenceNumber=9999999999',
])('history rejects %s', async (query) => {
  const { traveller } = await setUpChat();

  const response = await traveller.get(`/chat/messages?${query}`);

  expect(response.status).toBe(400);
});
