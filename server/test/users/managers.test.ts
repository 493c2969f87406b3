import { expect, test } from 'vitest';
import { startMigratedServer } from '../migrations/databaseAt0018.ts';
import { setUpDeparture, setUpPaidBooking } from '../support/builders.ts';
import { recordPushes } from '../support/push.ts';
import { raceOnRow } from '../support/races.ts';
import { readBody } from '../support/serverClient.ts';
import {
  cancelAsOperator,
  createTestStaffBooking,
} from '../support/staffBuilders.ts';
import { startTestServer } from '../support/testServer.ts';
import { openTestSocket } from '../support/testSocket.ts';

const LAST_MANAGER_ERROR = {
  code: 'last_staff',
  message:
    'The business needs at least one manager. Make someone else a manager first.',
};

async function setUpTeam() {
  const server = await startTestServer();
  return {
    server,
    manager: await server.signInStaff(),
    member: await server.signInMember(),
    traveller: await server.signIn(),
  };
}

async function setUpTwoManagers() {
  const server = await startTestServer();
  return {
    server,
    manager: await server.signInStaff(),
    otherManager: await server.signInStaff('other@example.com'),
  };
}

function addMember(manager, { user }, request = {}) {
  return manager.post('/staff/members', { email: user.email, ...request });
}

function setIsManager(manager, { user }, isManager: boolean) {
  return manager.patch(`/staff/members/${user.id}`, { isManager });
}

function fetchUser(client) {
  return readBody(client.get('/me'));
}

test('the migration makes existing staff managers, and nobody else', async () => {
  const server = await startMigratedServer();

  const { rows } = await server.context.pool.query(
    'SELECT email FROM users WHERE is_manager',
  );

  expect(rows).toEqual([{ email: 'staff@example.com' }]);
});

test.each([
  [{}, false],
  [{ isManager: true }, true],
])('a member added with %j has isManager %s', async (request, isManager) => {
  const { manager, traveller } = await setUpTeam();

  await addMember(manager, traveller, request);

  expect(await fetchUser(traveller)).toMatchObject({
    role: 'staff',
    isManager,
  });
});

test('adding a manager again does not demote them', async () => {
  const { manager, otherManager } = await setUpTwoManagers();

  await addMember(manager, otherManager);

  expect((await fetchUser(otherManager)).isManager).toBe(true);
});

test('a member sees who the managers are', async () => {
  const { member } = await setUpTeam();

  const { items } = await readBody(member.get('/staff/members'));

  expect(items).toMatchObject([
    { name: 'Bilal Dar', isManager: false },
    { name: 'Staff', isManager: true },
  ]);
});

test('a member cannot promote themselves', async () => {
  const { member } = await setUpTeam();

  const response = await setIsManager(member, member, true);

  expect(response.body).toEqual({
    code: 'manager_required',
    message: 'Only a manager can do this.',
  });
});

test('a promotion applies to the next request', async () => {
  const { manager, member } = await setUpTeam();

  await setIsManager(manager, member, true);

  expect((await member.get('/staff/deletion-requests')).status).toBe(200);
});

test('a demotion applies to the next request', async () => {
  const { manager, otherManager } = await setUpTwoManagers();

  await setIsManager(manager, otherManager, false);

  expect((await otherManager.get('/staff/deletion-requests')).status).toBe(403);
});

test("a demotion closes the user's sockets, so that the app refetches", async () => {
  const { server, manager, otherManager } = await setUpTwoManagers();
  const { socket } = await openTestSocket(server, otherManager);

  await setIsManager(manager, otherManager, false);

  await expect.poll(() => socket.readyState).toBe(socket.CLOSED);
});

test('a traveller cannot be promoted', async () => {
  const { manager, traveller } = await setUpTeam();

  const response = await setIsManager(manager, traveller, true);

  expect(response.status).toBe(404);
});

test('a removed manager who is added again is a member', async () => {
  const { manager, otherManager } = await setUpTwoManagers();
  await manager.delete(`/staff/members/${otherManager.user.id}`);

  await addMember(manager, otherManager);

  expect((await fetchUser(otherManager)).isManager).toBe(false);
});

test.each([
  ['demoted', (manager) => setIsManager(manager, manager, false)],
  [
    'added again as a member',
    (manager) => addMember(manager, manager, { isManager: false }),
  ],
  ['removed', (manager) => manager.delete(`/staff/members/${manager.user.id}`)],
  ['deleted', (manager) => manager.delete('/me')],
])('the last manager cannot be %s', async (_change, sendRequest) => {
  const { manager } = await setUpTeam();

  const response = await sendRequest(manager);

  expect(response.body).toEqual(LAST_MANAGER_ERROR);
});

test("the last manager's web deletion request cannot be confirmed", async () => {
  const { server, manager } = await setUpTeam();
  await server.guest
    .post('/delete-account')
    .type('form')
    .send({ email: manager.user.email });

  const response = await manager.post(
    `/staff/deletion-requests/${manager.user.id}/confirm`,
  );

  expect(response.body).toEqual(LAST_MANAGER_ERROR);
});

test('two managers who demote each other at once leave one', async () => {
  const { server, manager, otherManager } = await setUpTwoManagers();

  const responses = await raceOnRow(
    server,
    { table: 'users', id: manager.user.id },
    [
      () => setIsManager(otherManager, manager, false),
      () => setIsManager(manager, otherManager, false),
    ],
  );

  expect(responses.map(({ status }) => status)).toEqual([204, 409]);
});

test('a member can agree the total of a new booking', async () => {
  const { server, departure } = await setUpDeparture();
  const member = await server.signInMember();

  const booking = await createTestStaffBooking(member, departure, {
    agreedTotalPaise: 24_000_00,
  });

  expect(booking.totalPaise).toBe(24_000_00);
});

test("the refund of a member's free cancellation awaits approval", async () => {
  const { server, booking } = await setUpPaidBooking();
  const member = await server.signInMember();

  const { refunds } = await cancelAsOperator(member, booking);

  expect(refunds).toMatchObject([{ status: 'requested' }]);
});

test('a refund to approve is not pushed to a member', async () => {
  const { server, booking, traveller } = await setUpPaidBooking();
  const listPushes = await recordPushes(server, await server.signInMember());

  await readBody(traveller.post(`/bookings/${booking.id}/cancel`));

  expect(await listPushes()).toEqual([]);
});
