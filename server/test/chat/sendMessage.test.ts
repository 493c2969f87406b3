import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createTestBooking, createTestDeparture } from '../support/builders.ts';
import {
  connectChat,
  fetchSequenceNumbers,
  sendMessages,
  setUpChat,
} from '../support/chat.ts';
import { raceOnRow } from '../support/races.ts';
import { startTestServer } from '../support/testServer.ts';

test("a traveller's message reaches staff, trimmed", async () => {
  const { traveller, staff, userId } = await setUpChat();

  await traveller.sendMessage('  Will our SIMs work? ');

  await expect.poll(staff.listReceivedMessages).toMatchObject([
    {
      userId,
      sequenceNumber: 1,
      senderRole: 'traveller',
      text: 'Will our SIMs work?',
      sentAt: '2027-03-01T04:30:00.000Z',
      readAt: null,
    },
  ]);
});

test('staff can start a thread with a traveller', async () => {
  const { traveller, staff, userId } = await setUpChat();

  await staff.sendMessage('Your balance is due.', { userId });

  await expect
    .poll(traveller.listReceivedMessages)
    .toMatchObject([{ sequenceNumber: 1, senderRole: 'staff' }]);
});

test('staff write as a traveller in their own thread', async () => {
  const { staff } = await setUpChat();

  const message = await staff.sendMessage('Hello');

  expect(message).toMatchObject({
    userId: staff.user.id,
    senderRole: 'traveller',
  });
});

test('a resend is answered with the original message', async () => {
  const { traveller } = await setUpChat();
  const original = await traveller.sendMessage('Hello', { requestId: 'a' });

  const resent = await traveller.sendMessage('Hello', { requestId: 'a' });

  expect(resent).toEqual(original);
});

test('a resend that races the original leaves no duplicate and no gap', async () => {
  const { server, traveller, userId } = await setUpChat();
  const reconnected = await connectChat(server, traveller);
  const event = { type: 'chat:send', requestId: 'a', text: 'Hello' };

  await raceOnRow(server, { table: 'users', id: userId }, [
    () => traveller.sendEvent(event),
    () => reconnected.sendEvent(event),
  ]);
  await reconnected.sendMessage('Anyone there?');

  expect(await fetchSequenceNumbers(traveller)).toEqual([2, 1]);
  expect(reconnected.listEvents('error')).toEqual([]);
});

test('concurrent messages through two servers arrive in sequence order', async () => {
  const { server, traveller, staff, userId } = await setUpChat();
  const otherServer = await startTestServer({
    environment: { DATABASE_URL: server.context.config.databaseUrl },
  });
  const remoteStaff = await connectChat(otherServer, staff);

  await Promise.all([
    sendMessages(traveller, 15),
    sendMessages(remoteStaff, 15, { userId }),
  ]);

  await expect
    .poll(() =>
      traveller.listReceivedMessages().map((message) => message.sequenceNumber),
    )
    .toEqual(range(1, 31));
});

test("a message carries the sender's booking", async () => {
  const { server, traveller } = await setUpChat();
  const { id, code } = await createTestBooking(
    traveller,
    await createTestDeparture(server),
  );

  const message = await traveller.sendMessage('Hello', { bookingId: id });

  expect(message.booking).toEqual({
    id,
    code,
    packageTitle: 'Dal Lake Romance',
  });
});

test('2,000 emoji fit in one message', async () => {
  const { traveller } = await setUpChat();

  const message = await traveller.sendMessage('🌷'.repeat(2000));

  expect(message.text).toBe('🌷'.repeat(2000));
});

test.each([
  ['blank', ' \n ', 'Write a message.'],
  ['too long', 'a'.repeat(2001), 'Enter at most 2000 characters.'],
  ['not storable', 'a\0b', "This has a character that we can't save."],
])('text that is %s is rejected', async (_case, text, expectedMessage) => {
  const { traveller } = await setUpChat();

  const reply = await traveller.sendMessage(text);

  expect(reply).toMatchObject({
    code: 'invalid_input',
    message: expectedMessage,
  });
});
