import { expect, test } from 'vitest';
import { publishInvalidation } from '../../src/realtime/topics.ts';
import { payTestBooking, setUpHold } from '../support/builders.ts';
import { setUpPackage } from '../support/catalogueBuilders.ts';
import { readBody } from '../support/serverClient.ts';
import { startTestServer, type TestServer } from '../support/testServer.ts';
import { openTestSocket } from '../support/testSocket.ts';
import { createTestAdvisory } from '../support/trips.ts';

const TWO_SOCKETS_PER_ADDRESS = { RATE_LIMIT_PER_ADDRESS: '20' };

async function openGuestSocket(server: TestServer, forwardedFor?: string) {
  const headers = forwardedFor ? { 'X-Forwarded-For': forwardedFor } : {};
  const guest = await openTestSocket(server, {}, { headers });
  return {
    ...guest,
    listTags: () =>
      guest.listEvents('cache:invalidate').flatMap((event) => event.tags),
  };
}

async function setUpFullAddress(environment = {}) {
  const server = await startTestServer({
    environment: { ...TWO_SOCKETS_PER_ADDRESS, ...environment },
  });
  const guest = await openGuestSocket(server, '192.0.2.1');
  await openGuestSocket(server, '192.0.2.1');
  return { server, guest };
}

test('a guest is told of a closure', async () => {
  const { server, staff } = await setUpPackage();
  const { listTags } = await openGuestSocket(server);

  await createTestAdvisory(staff);

  await expect.poll(listTags).toEqual(['Advisories', 'Packages']);
});

test('a guest is told when a scheduled deal starts', async () => {
  const { server, staff, travelPackage } = await setUpPackage();
  await readBody(
    staff.post('/staff/deals', {
      packageId: travelPackage.id,
      discountPct: 15,
      startsAt: '2027-03-01T05:00:00Z',
      endsAt: '2027-03-01T06:00:00Z',
    }),
  );
  await server.runBackgroundWork();
  const { listTags } = await openGuestSocket(server);

  await server.advanceClockTo('2027-03-01T05:00:00Z');

  await expect.poll(listTags).toContain('Packages');
});

test("a guest receives no event of another user's payment", async () => {
  const { server, traveller, booking } = await setUpHold();
  const { listTags, listEvents } = await openGuestSocket(server);

  await payTestBooking(traveller, booking);

  // Events keep their order, so this one follows every event of the payment.
  await publishInvalidation(server.context.pool, { everyone: true }, [
    'Weather',
  ]);
  await expect.poll(listTags).toEqual(['Weather']);
  expect(listEvents('booking:stage')).toEqual([]);
});

test("a message closes a guest's socket", async () => {
  const guest = await openGuestSocket(await startTestServer());

  guest.sendEvent({ type: 'chat:send', requestId: 'request-1', text: 'Hi' });

  await expect.poll(guest.getCloseCode).toBe(1008);
});

test('one address can open more guest sockets than one user', async () => {
  const server = await startTestServer();

  const guests = await Promise.all(
    Array.from({ length: 100 }, () => openGuestSocket(server)),
  );

  expect(guests).toHaveLength(100);
});

test("a guest socket over the address's limit is rejected", async () => {
  const { server } = await setUpFullAddress();

  await expect(openGuestSocket(server)).rejects.toThrow('429');
});

test('a closed guest socket no longer counts against its address', async () => {
  const { server, guest } = await setUpFullAddress();

  guest.socket.close();

  await expect.poll(() => openGuestSocket(server)).toBeDefined();
});

test("a signed-in user's socket does not count against the address", async () => {
  const { server } = await setUpFullAddress();

  const { socket } = await openTestSocket(server, await server.signIn());

  expect(socket.readyState).toBe(socket.OPEN);
});

test('behind a trusted proxy, each forwarded address has its own limit', async () => {
  const { server } = await setUpFullAddress({ TRUSTED_PROXY_COUNT: '1' });

  const { socket } = await openGuestSocket(server, '192.0.2.2');

  expect(socket.readyState).toBe(socket.OPEN);
});
