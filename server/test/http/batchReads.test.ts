import { expect, test } from 'vitest';
import { setUpPaidBooking } from '../support/builders.ts';
import { readBody } from '../support/serverClient.ts';
import { startTestServer } from '../support/testServer.ts';

async function readBatch(client, urls: string[], etag?: string) {
  const reads = urls.map((url) => ({ url, etag }));
  return (await readBody(client.post('/batch-reads', { reads }))).results;
}

function listStatuses(results) {
  return results.map(({ status }) => status);
}

test('a read has the body and the ETag of its own route', async () => {
  const { traveller, booking } = await setUpPaidBooking();
  const { body, headers } = await traveller.get(`/bookings/${booking.id}`);

  const results = await readBatch(traveller, [`/bookings/${booking.id}`]);

  expect(results).toEqual([{ status: 200, etag: headers.etag, body }]);
});

test('a read applies its query string', async () => {
  const { server } = await setUpPaidBooking();

  const results = await readBatch(server.guest, [
    '/packages?search=dal+lake',
    '/packages?search=goa',
  ]);

  expect(results.map(({ body }) => body.totalCount)).toEqual([1, 0]);
});

test('a read with the current ETag has status 304 and no body', async () => {
  const { guest } = await startTestServer();
  const { headers } = await guest.get('/destinations');

  const results = await readBatch(guest, ['/destinations'], headers.etag);

  expect(results).toEqual([{ status: 304 }]);
});

test("a guest's reads have the access of their routes", async () => {
  const { guest } = await startTestServer();

  const results = await readBatch(guest, ['/destinations', '/me']);

  expect(listStatuses(results)).toEqual([200, 401]);
});

test("a member cannot read a manager's route", async () => {
  const member = await (await startTestServer()).signInMember();

  const results = await readBatch(member, ['/staff/audit-events']);

  expect(results[0].body.code).toBe('manager_required');
});

test("a user cannot read another user's booking", async () => {
  const { server, booking } = await setUpPaidBooking();
  const otherUser = await server.signIn('sana@example.com');

  const results = await readBatch(otherUser, [`/bookings/${booking.id}`]);

  expect(listStatuses(results)).toEqual([404]);
});

test.each([
  ['an unknown path', '/nothing', 404],
  ['a page', '/privacy', 404],
  ['a file', '/staff/exports/bookings', 404],
  ['a malformed path', '/packages/%E0', 400],
  ['an invalid query string', '/packages?category=beach', 400],
])('%s fails alone', async (_name, url, expectedStatus) => {
  const { guest } = await startTestServer();

  const results = await readBatch(guest, [url, '/destinations']);

  expect(listStatuses(results)).toEqual([expectedStatus, 200]);
});

test('each read counts in the rate limit', async () => {
  const server = await startTestServer({
    environment: { RATE_LIMIT_PER_USER: '2' },
  });
  const traveller = await server.signIn();

  const results = await readBatch(traveller, ['/me', '/me', '/me']);

  expect(listStatuses(results)).toEqual([200, 200, 429]);
});

test('a batch of 101 reads is rejected', async () => {
  const { guest } = await startTestServer();
  const reads = Array(101).fill({ url: '/destinations' });

  const response = await guest.post('/batch-reads', { reads });

  expect(response.status).toBe(400);
});
