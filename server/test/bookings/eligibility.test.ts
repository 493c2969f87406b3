import { expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import {
  buildBookingRequest,
  createTestDeparture,
  createTestPackage,
  fetchSeatsBooked,
} from '../support/builders.ts';
import { buildStaffBookingRequest } from '../support/staffBuilders.ts';
import { startTestServer } from '../support/testServer.ts';

async function setUpAgeLimits(ageLimits = { minAge: 13, maxAge: 70 }) {
  const server = await startTestServer();
  const { id: packageId } = await createTestPackage(server, ageLimits);
  const departure = await createTestDeparture(server, { packageId });
  const traveller = await server.signIn();
  const requestBooking = (travellerAges) =>
    traveller.post(
      '/bookings',
      buildBookingRequest(departure, { travellerAges }),
    );
  return { server, departure, requestBooking };
}

test('accepts ages at both limits and returns them', async () => {
  const { requestBooking } = await setUpAgeLimits();

  const response = await requestBooking([70, 13]);

  expect(response.body.travellerAges).toEqual([70, 13]);
});

test.each([
  [[45, 72], { 'travellerAges.1': 'This trip is for ages 13 to 70.' }],
  [[12, 45], { 'travellerAges.0': 'This trip is for ages 13 to 70.' }],
  [[45], { 'travellerAges.1': "Enter this traveller's age." }],
  [
    undefined,
    {
      'travellerAges.0': "Enter this traveller's age.",
      'travellerAges.1': "Enter this traveller's age.",
    },
  ],
  [[45, 40, 15], { travellerAges: 'Enter one age for each traveller.' }],
  [[45, 13.5], { 'travellerAges.1': 'Enter an age in years.' }],
  [[null, 45], { 'travellerAges.0': 'Enter an age in years.' }],
  [[1982, 45], { 'travellerAges.0': 'Enter an age in years.' }],
])('reports the ages %j at their fields', async (ages, expectedFieldErrors) => {
  const { requestBooking } = await setUpAgeLimits();

  const response = await requestBooking(ages);

  expect(response.status).toBe(400);
  expect(response.body.fieldErrors).toEqual(expectedFieldErrors);
});

test.each([
  [
    { minAge: 18, maxAge: null },
    { 'travellerAges.0': 'This trip is for ages 18 and over.' },
  ],
  [
    { minAge: null, maxAge: 60 },
    { 'travellerAges.1': 'This trip is for ages 60 and under.' },
  ],
])('applies the single limit %j', async (ageLimits, expectedFieldErrors) => {
  const { requestBooking } = await setUpAgeLimits(ageLimits);

  const response = await requestBooking([0, 61]);

  expect(response.body.fieldErrors).toEqual(expectedFieldErrors);
});

test('a rejected age holds no seats', async () => {
  const { server, departure, requestBooking } = await setUpAgeLimits();

  await requestBooking([45, 72]);

  expect(await fetchSeatsBooked(server, departure)).toBe(0);
});

test('stores no ages for a package without limits', async () => {
  const { requestBooking } = await setUpAgeLimits({
    minAge: null,
    maxAge: null,
  });

  const response = await requestBooking([45, 72]);

  expect(response.body.travellerAges).toBeNull();
});

test('an idempotency key cannot be reused with other ages', async () => {
  const { requestBooking } = await setUpAgeLimits();
  await readBody(requestBooking([45, 40]).set('Idempotency-Key', 'key-1'));

  const response = await requestBooking([45, 72]).set(
    'Idempotency-Key',
    'key-1',
  );

  expect(response.body.code).toBe('idempotency_key_reused');
});

test('the age limits also apply to a phone booking', async () => {
  const { server, departure } = await setUpAgeLimits();
  const staff = await server.signInStaff();

  const response = await staff.post(
    '/staff/bookings',
    buildStaffBookingRequest(departure, { travellerAges: [72, 45] }),
  );

  expect(response.body.fieldErrors).toEqual({
    'travellerAges.0': 'This trip is for ages 13 to 70.',
  });
});
