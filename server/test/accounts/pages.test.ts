import { secondsInDay } from 'date-fns/constants';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import { setUpPaidBooking } from '../support/builders.ts';
import { recordPushes } from '../support/push.ts';
import { startTestServer, type TestServer } from '../support/testServer.ts';

function submitForm(server: TestServer, email = 'Aarav.Sharma@example.com ') {
  return server.guest.post('/delete-account').type('form').send({ email });
}

function confirmRequest(staff, { user }) {
  return staff.post(`/staff/deletion-requests/${user.id}/confirm`);
}

async function setUpAccounts() {
  const server = await startTestServer();
  return {
    server,
    traveller: await server.signIn(),
    staff: await server.signInStaff(),
  };
}

test.each(['/terms', '/privacy', '/delete-account'])(
  "%s shows the operator's name as text",
  async (path) => {
    const { server, staff } = await setUpAccounts();
    await staff.patch('/staff/operator', { name: 'Dar & <Sons>' });

    const response = await server.guest.get(path);

    expect(response.text).toContain('Dar &amp; &lt;Sons&gt;');
  },
);

test.each([
  ['30 days or more', 'No fee'],
  ['15 to 29 days', '20%'],
  ['Under 7 days', '100%'],
])('the terms state the fee for %s', async (period, fee) => {
  const { guest } = await startTestServer();

  const response = await guest.get('/terms');

  expect(response.text).toContain(`<td>${period}</td><td>${fee}</td>`);
});

test('the form alone does not change an account', async () => {
  const { server, traveller } = await setUpAccounts();

  await submitForm(server).expect(200);
  await server.advanceClock(30 * secondsInDay);

  expect(await readBody(traveller.get('/me'))).toEqual(traveller.user);
});

test('the answer does not reveal whether an account exists', async () => {
  const { server } = await setUpAccounts();

  const knownResponse = await submitForm(server);
  const unknownResponse = await submitForm(server, 'unknown@example.com');

  expect(knownResponse.text).toContain('Request received');
  expect(unknownResponse.text).toBe(knownResponse.text);
});

test('staff see a request with the contact details on record', async () => {
  const { server, staff } = await setUpAccounts();

  await submitForm(server);

  expect(
    (await readBody(staff.get('/staff/deletion-requests'))).items,
  ).toMatchObject([
    { name: 'Aarav Sharma', email: 'aarav.sharma@example.com' },
  ]);
});

test('a repeated request notifies staff once', async () => {
  const { server, staff } = await setUpAccounts();
  const listPushes = await recordPushes(server, staff);
  await submitForm(server);

  await submitForm(server);

  expect(await listPushes()).toMatchObject([
    { url: 'pamposh://staff/deletion-requests' },
  ]);
});

test('a request that staff confirm starts the deletion', async () => {
  const { server, traveller, staff } = await setUpAccounts();
  await submitForm(server);

  await confirmRequest(staff, traveller);

  expect((await readBody(traveller.get('/me'))).deletedRequestedAt).toBe(
    '2027-03-01T04:30:00.000Z',
  );
});

test('a dismissed request cannot be confirmed', async () => {
  const { server, traveller, staff } = await setUpAccounts();
  await submitForm(server);
  await readBody(staff.delete(`/staff/deletion-requests/${traveller.user.id}`));

  const response = await confirmRequest(staff, traveller);

  expect(response.status).toBe(404);
});

test('an open balance blocks the confirmation', async () => {
  const { server, traveller } = await setUpPaidBooking();
  await submitForm(server);

  const response = await confirmRequest(await server.signInStaff(), traveller);

  expect(response.body.code).toBe('open_balance');
});

test('an invalid email returns the form with what was typed', async () => {
  const server = await startTestServer();

  const response = await submitForm(server, 'aarav@gmail');

  expect(response.text).toContain('value="aarav@gmail"');
  expect(response.text).toContain('Enter an email address');
});

test('the email field refers to its error message', async () => {
  const server = await startTestServer();

  const response = await submitForm(server, 'aarav@gmail');

  expect(response.text).toContain('aria-describedby="email-error"');
});

test('the eleventh submission in a minute is rejected', async () => {
  const server = await startTestServer();
  await Promise.all(range(10).map(() => submitForm(server)));

  const response = await submitForm(server);

  expect(response.status).toBe(429);
});

test.each([
  ['/terms', 'for 15 minutes while you pay the 20% advance'],
  ['/terms', 'due 7 days before the trip'],
  ['/about', 'Reserve with 20%'],
])('%s states the booking rule "%s"', async (path, expectedText) => {
  const { guest } = await startTestServer();

  const response = await guest.get(path);

  expect(response.text).toContain(expectedText);
});
