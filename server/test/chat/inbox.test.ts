import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import { setUpPaidBooking } from '../support/builders.ts';
import { sendMessages, setUpChat, startThread } from '../support/chat.ts';

test('the inbox lists an unanswered thread before a newer answered one', async () => {
  const { server, staff, userId } = await setUpChat();
  await startThread(server, 'sana.qureshi@example.com');
  await server.advanceClock(60);
  await staff.sendMessage('Welcome!', { userId });

  const inbox = await readBody(staff.get('/staff/chats'));

  expect(inbox).toMatchObject({
    unansweredCount: 1,
    items: [
      { travellerName: 'Sana Qureshi', lastText: 'Hello', unreadCount: 1 },
      { travellerName: 'Aarav Sharma', lastText: 'Welcome!', unreadCount: 0 },
    ],
  });
});

test('the second page continues from unanswered to answered threads', async () => {
  const { server, staff, userId } = await setUpChat();
  await staff.sendMessage('Welcome!', { userId });
  await Promise.all(
    range(21).map((index) => startThread(server, `user${index}@example.com`)),
  );
  const { nextCursor } = await readBody(staff.get('/staff/chats'));

  const page = await readBody(staff.get(`/staff/chats?cursor=${nextCursor}`));

  expect(page).toMatchObject({
    items: [{ isUnanswered: true }, { isUnanswered: false }],
    nextCursor: null,
  });
});

test('a reply answers the thread', async () => {
  const { traveller, staff, userId } = await setUpChat();
  await traveller.sendMessage('Hello');

  await staff.sendMessage('Hello, Aarav', { userId });

  expect((await readBody(staff.get('/staff/chats'))).unansweredCount).toBe(0);
});

test('staff can mark a thread as needing no reply', async () => {
  const { traveller, staff, userId } = await setUpChat();
  await traveller.sendMessage('Thank you!');

  await staff.post(`/staff/chats/${userId}/answered`, { sequenceNumber: 1 });

  expect((await readBody(staff.get('/staff/chats'))).unansweredCount).toBe(0);
});

test('a message that staff have not seen keeps the thread unanswered', async () => {
  const { traveller, staff, userId } = await setUpChat();
  await sendMessages(traveller, 2);

  await readBody(
    staff.post(`/staff/chats/${userId}/answered`, { sequenceNumber: 1 }),
  );

  expect((await readBody(staff.get('/staff/chats'))).unansweredCount).toBe(1);
});

test("staff read a traveller's messages", async () => {
  const { traveller, staff, userId } = await setUpChat();
  await traveller.sendMessage('Hello');

  const { items } = await readBody(
    staff.get(`/staff/chats/${userId}/messages`),
  );

  expect(items).toMatchObject([{ text: 'Hello' }]);
});

test("a thread shows the traveller's details and bookings before any message", async () => {
  const { server, traveller, booking } = await setUpPaidBooking();
  const staff = await server.signInStaff();

  const thread = await readBody(staff.get(`/staff/chats/${traveller.user.id}`));

  expect(thread).toMatchObject({
    lastSequenceNumber: 0,
    traveller: { name: 'Aarav Sharma', email: 'aarav.sharma@example.com' },
    bookings: [{ code: booking.code, duePaise: 20_798_00 }],
  });
});
