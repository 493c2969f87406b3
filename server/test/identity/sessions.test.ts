import { secondsInDay } from 'date-fns/constants';
import { expect, test } from 'vitest';
import { updateUserRole } from '../../src/modules/users/queries.ts';
import { startTestServer } from '../support/testServer.ts';
import { openTestSocket } from '../support/testSocket.ts';

test.each(['', 'Bearer', 'Bearer unknown', 'Basic YTpi'])(
  'the Authorization header "%s" gives status 401',
  async (header) => {
    const server = await startTestServer();

    const response = await server.guest.get('/me').set('Authorization', header);

    expect(response.status).toBe(401);
  },
);

test('signing out revokes that session alone', async () => {
  const server = await startTestServer();
  const phone = await server.signIn();
  const tablet = await server.signIn();

  await phone.delete('/auth/session');

  expect((await phone.get('/me')).status).toBe(401);
  expect((await tablet.get('/me')).status).toBe(200);
});

test("signing out closes the session's socket", async () => {
  const server = await startTestServer();
  const traveller = await server.signIn();
  const { socket } = await openTestSocket(server, traveller);

  await traveller.delete('/auth/session');

  await expect.poll(() => socket.readyState).toBe(socket.CLOSED);
});

test.each([
  [364, 200],
  [366, 401],
])(
  'a session that is %i days old gives status %i',
  async (ageDays, expectedStatus) => {
    const server = await startTestServer();
    const traveller = await server.signIn();

    server.context.clock.advance(ageDays * secondsInDay);

    expect((await traveller.get('/me')).status).toBe(expectedStatus);
  },
);

test('the database does not hold the session token', async () => {
  const server = await startTestServer();
  const { token } = await server.signIn();

  const { rows } = await server.context.pool.query(
    'SELECT sessions::text AS text FROM sessions',
  );

  expect(rows).toEqual([{ text: expect.not.stringContaining(token) }]);
});

test('a removed staff role applies to the open session', async () => {
  const server = await startTestServer();
  const staff = await server.signInStaff();

  await updateUserRole(server.context.pool, staff.user.id, {
    role: 'traveller',
    isManager: false,
  });

  expect((await staff.get('/staff/bookings')).status).toBe(403);
});
