import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTestBooking, createTestDeparture } from '../support/builders.ts';
import {
  connectChat,
  fetchSequenceNumbers,
  setUpChat,
} from '../support/chat.ts';

async function setUpTwoTravellers() {
  const fixture = await setUpChat();
  const client = await fixture.server.signIn('other@example.com');
  return {
    ...fixture,
    otherTraveller: await connectChat(fixture.server, client),
  };
}

test("a traveller cannot write to another's thread", async () => {
  const { traveller, otherTraveller, userId } = await setUpTwoTravellers();

  const reply = await otherTraveller.sendMessage('Hello', { userId });

  expect(reply.code).toBe('not_found');
  expect(await fetchSequenceNumbers(traveller)).toEqual([]);
});

test('a traveller who names their own thread does not write as staff', async () => {
  const { traveller, userId } = await setUpChat();

  const message = await traveller.sendMessage('Hello', { userId });

  expect(message.senderRole).toBe('traveller');
});

test("a traveller receives no event of another's thread", async () => {
  const { traveller, otherTraveller, staff, userId } =
    await setUpTwoTravellers();
  await staff.sendMessage('Private', { userId });
  await traveller.post('/chat/read', { sequenceNumber: 1 });

  await otherTraveller.sendMessage('Mine');

  expect(otherTraveller.listReceivedMessages()).toMatchObject([
    { text: 'Mine' },
  ]);
  expect(otherTraveller.listEvents('chat:read')).toEqual([]);
});

test("a traveller's history holds nothing of another's thread", async () => {
  const { traveller, otherTraveller } = await setUpTwoTravellers();

  await traveller.sendMessage('Private');

  expect(await fetchSequenceNumbers(otherTraveller)).toEqual([]);
});

test("a traveller cannot read another's thread by the staff route", async () => {
  const { otherTraveller, userId } = await setUpTwoTravellers();

  const response = await otherTraveller.get(`/staff/chats/${userId}/messages`);

  expect(response.status).toBe(403);
});

test("another traveller's requestId does not return their message", async () => {
  const { traveller, otherTraveller } = await setUpTwoTravellers();
  await traveller.sendMessage('Private', { requestId: 'a' });

  const message = await otherTraveller.sendMessage('Mine', { requestId: 'a' });

  expect(message.text).toBe('Mine');
});

test("a traveller cannot attach another's booking", async () => {
  const { server, traveller, otherTraveller } = await setUpTwoTravellers();
  const booking = await createTestBooking(
    traveller,
    await createTestDeparture(server),
  );

  const reply = await otherTraveller.sendMessage('Hello', {
    bookingId: booking.id,
  });

  expect(reply.message).toBe("We couldn't find that booking.");
});

test('staff cannot write to an unknown user', async () => {
  const { staff } = await setUpChat();

  const reply = await staff.sendMessage('Hello', { userId: randomUUID() });

  expect(reply.code).toBe('not_found');
});
