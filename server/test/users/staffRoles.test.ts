import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import { raceOnRow } from '../support/races.ts';
import { startTestServer } from '../support/testServer.ts';
import { openTestSocket } from '../support/testSocket.ts';

const NO_ACCOUNT_MESSAGE =
  'No active account has this verified email. Ask them to sign in to the app with Gmail, Google Workspace or Apple first.';

async function setUpOneStaff() {
  const server = await startTestServer();
  return {
    server,
    staff: await server.signInStaff(),
    traveller: await server.signIn(),
  };
}

async function setUpTwoStaff() {
  const fixture = await setUpOneStaff();
  return {
    ...fixture,
    otherStaff: await fixture.server.signInStaff('other@example.com'),
  };
}

function grantStaff(staff, { user }) {
  return staff.post('/staff/members', { email: user.email });
}

function revokeStaff(staff, { user }) {
  return staff.delete(`/staff/members/${user.id}`);
}

function runGrantCommand(server, commandArguments: string[]) {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', 'src/commands/grantStaff.ts', ...commandArguments],
    {
      env: { DATABASE_URL: server.context.config.databaseUrl },
      encoding: 'utf8',
    },
  );
}

test('a grant ignores the case and spaces of the email', async () => {
  const { staff } = await setUpOneStaff();

  await staff.post('/staff/members', { email: ' Aarav.Sharma@Example.com ' });

  expect((await readBody(staff.get('/staff/members'))).items).toMatchObject([
    { name: 'Aarav Sharma' },
    { name: 'Staff' },
  ]);
});

test('an unverified email gets no role', async () => {
  const { server, staff, traveller } = await setUpOneStaff();
  await server.context.pool.query(
    'UPDATE identities SET email_verified = false',
  );

  const response = await grantStaff(staff, traveller);

  expect(response.body.fieldErrors).toEqual({ email: NO_ACCOUNT_MESSAGE });
});

test('an account that awaits deletion gets no role', async () => {
  const { staff, traveller } = await setUpOneStaff();
  await traveller.delete('/me');

  const response = await grantStaff(staff, traveller);

  expect(response.status).toBe(400);
});

test("a grant closes the user's sockets", async () => {
  const { server, staff, traveller } = await setUpOneStaff();
  const { socket } = await openTestSocket(server, traveller);

  await grantStaff(staff, traveller);

  await expect.poll(() => socket.readyState).toBe(socket.CLOSED);
});

test("a revocation closes the user's sockets", async () => {
  const { server, staff, otherStaff } = await setUpTwoStaff();
  const { socket } = await openTestSocket(server, otherStaff);

  await revokeStaff(staff, otherStaff);

  await expect.poll(() => socket.readyState).toBe(socket.CLOSED);
});

test('a revocation applies to the next request', async () => {
  const { staff, otherStaff } = await setUpTwoStaff();

  await revokeStaff(staff, otherStaff);

  expect((await otherStaff.get('/staff/members')).status).toBe(403);
});

test('the last staff member cannot be removed', async () => {
  const { staff } = await setUpOneStaff();

  const response = await revokeStaff(staff, staff);

  expect(response.body.code).toBe('last_staff');
});

test('two staff who revoke each other at once leave one', async () => {
  const { server, staff, otherStaff } = await setUpTwoStaff();

  const responses = await raceOnRow(
    server,
    { table: 'users', id: staff.user.id },
    [
      () => revokeStaff(otherStaff, staff),
      () => revokeStaff(staff, otherStaff),
    ],
  );

  expect(responses.map(({ status }) => status)).toEqual([204, 409]);
});

test('two staff who request deletion at once leave one', async () => {
  const { server, staff, otherStaff } = await setUpTwoStaff();

  const responses = await raceOnRow(
    server,
    { table: 'users', id: staff.user.id },
    [() => staff.delete('/me'), () => otherStaff.delete('/me')],
  );

  expect(responses.map(({ status }) => status)).toEqual([200, 409]);
});

test('staff who await deletion cannot remove the only other one', async () => {
  const { staff, otherStaff } = await setUpTwoStaff();
  await staff.delete('/me');

  const response = await revokeStaff(staff, otherStaff);

  expect(response.body.code).toBe('last_staff');
});

test('the command grants the first staff role', async () => {
  const server = await startTestServer();
  const owner = await server.signIn('owner@example.com');

  const result = runGrantCommand(server, ['Owner@example.com']);

  expect(result).toMatchObject({
    status: 0,
    stdout: 'owner@example.com is now a manager.\n',
  });
  expect(await readBody(owner.get('/me'))).toMatchObject({
    role: 'staff',
    isManager: true,
  });
});

test("the command's grant is in the audit log, without an actor", async () => {
  const server = await startTestServer();
  const owner = await server.signIn('owner@example.com');

  runGrantCommand(server, ['owner@example.com']);

  expect(
    (await readBody(owner.get('/staff/audit-events'))).items,
  ).toMatchObject([
    { description: 'Added to the staff', subject: 'Owner', actorId: null },
  ]);
});

test.each([
  [[], 'Usage: npm run grant-staff -- <email>'],
  [['unknown@example.com'], NO_ACCOUNT_MESSAGE],
])(
  'the command explains its failure for %j',
  async (commandArguments, expectedMessage) => {
    const server = await startTestServer();

    const result = runGrantCommand(server, commandArguments);

    expect(result).toMatchObject({ status: 1, stderr: `${expectedMessage}\n` });
  },
);
