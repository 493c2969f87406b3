import { expect, test } from 'vitest';
import { startMigratedServer } from '../migrations/databaseAt0018.ts';
import { readBody } from '../support/serverClient.ts';
import {
  createTestBooking,
  fetchBooking,
  setUpHold,
} from '../support/builders.ts';
import { startTestServer, type TestServer } from '../support/testServer.ts';

async function updateOperator(server: TestServer, changes: object) {
  return (await server.signInStaff()).patch('/staff/operator', changes);
}

function buildTier(minDaysBefore: number, feePct: number) {
  return { minDaysBefore, feePct };
}

test('the details are saved in their clean form', async () => {
  const server = await startTestServer();

  await updateOperator(server, {
    name: ' Chinar Travels ',
    helplinePhone: '0194 250 2279',
    whatsappPhone: '98765 43210',
    gstin: '27 aapfu0939f 1zv',
  });

  expect(await readBody(server.guest.get('/operator'))).toMatchObject({
    name: 'Chinar Travels',
    helplinePhone: '+911942502279',
    whatsappPhone: '+919876543210',
    gstin: '27AAPFU0939F1ZV',
  });
});

test('the office details are public', async () => {
  const server = await startTestServer();

  await updateOperator(server, {
    address: ' Boulevard Road\nSrinagar 190001 ',
    email: 'Hello@Example.com',
    tourismRegistrationNumber: 'JKEA00001234',
    aboutText: 'A family firm.',
  });

  expect(await readBody(server.guest.get('/operator'))).toMatchObject({
    address: 'Boulevard Road\nSrinagar 190001',
    email: 'hello@example.com',
    tourismRegistrationNumber: 'JKEA00001234',
    aboutText: 'A family firm.',
  });
});

test('a request without the address keeps it', async () => {
  const server = await startTestServer();
  await updateOperator(server, { address: 'Boulevard Road' });

  const response = await updateOperator(server, { name: 'Chinar Travels' });

  expect(response.body.address).toBe('Boulevard Road');
});

test('details stored before the address existed are kept', async () => {
  const server = await startMigratedServer(
    "UPDATE operator_settings SET gstin = '27AAPFU0939F1ZV'",
  );

  expect(await readBody(server.guest.get('/operator'))).toMatchObject({
    gstin: '27AAPFU0939F1ZV',
    address: null,
    tourismRegistrationNumber: null,
  });
});

test('an empty field clears its value and no other', async () => {
  const server = await startTestServer();
  await updateOperator(server, {
    gstin: '27AAPFU0939F1ZV',
    whatsappPhone: '98765 43210',
  });

  const response = await updateOperator(server, { gstin: '' });

  expect(response.body).toMatchObject({
    gstin: null,
    whatsappPhone: '+919876543210',
  });
});

test.each([
  ['name', ' '],
  ['helplinePhone', '12345'],
  ['whatsappPhone', 'call us'],
  ['email', 'hello@'],
  ['address', 'x'.repeat(301)],
  ['tourismRegistrationNumber', 'x'.repeat(61)],
  ['gstin', '27AAPFU0939F1Z'],
  ['gstin', '27AAPFU0993F1ZV'],
])('the %s %j is rejected at its field', async (field, value) => {
  const server = await startTestServer();

  const response = await updateOperator(server, { [field]: value });

  expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
});

test('refund tiers are stored from the earliest to the latest', async () => {
  const server = await startTestServer();

  const response = await updateOperator(server, {
    refundPolicy: [buildTier(0, 100), buildTier(10, 25)],
  });

  expect(response.body.refundPolicy).toEqual([
    { minDaysBefore: 10, feePct: 25 },
    { minDaysBefore: 0, feePct: 100 },
  ]);
});

test.each([
  ['no tier', [], 'refundPolicy'],
  ['no tier for 0 days', [buildTier(7, 50)], 'refundPolicy'],
  [
    'a repeated day count',
    [buildTier(0, 50), buildTier(0, 100)],
    'refundPolicy.1.minDaysBefore',
  ],
  [
    'a fee that decreases',
    [buildTier(7, 50), buildTier(0, 20)],
    'refundPolicy.1.feePct',
  ],
  ['a fee over 100%', [buildTier(0, 101)], 'refundPolicy.0.feePct'],
  ['a null tier', [null], 'refundPolicy.0'],
])(
  'a policy with %s is rejected',
  async (_case, refundPolicy, expectedField) => {
    const server = await startTestServer();

    const response = await updateOperator(server, { refundPolicy });

    expect(Object.keys(response.body.fieldErrors)).toEqual([expectedField]);
  },
);

test('a new policy applies only to new bookings', async () => {
  const { server, traveller, departure, booking } = await setUpHold();

  await updateOperator(server, { refundPolicy: [buildTier(0, 100)] });

  expect((await fetchBooking(traveller, booking)).refundWindows[0].feePct).toBe(
    0,
  );
  expect(
    (await createTestBooking(traveller, departure)).refundWindows[0].feePct,
  ).toBe(100);
});
