import { expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import {
  buildBookingRequest,
  createTestBooking,
  HOLD_SECONDS,
  payTestBooking,
  setUpHold,
} from '../support/builders.ts';
import {
  createAlternativeDeparture,
  createTestAdvisory,
} from '../support/trips.ts';

async function setUpThreeHolds() {
  const fixture = await setUpHold();
  await createTestBooking(fixture.traveller, fixture.departure);
  await createTestBooking(fixture.traveller, fixture.departure);
  return fixture;
}

/** Four holds expire, and the traveller cancels the fifth. */
async function setUpFiveEndedHolds() {
  const fixture = await setUpThreeHolds();
  const { server, traveller, departure } = fixture;
  await server.advanceClock(HOLD_SECONDS);
  await createTestBooking(traveller, departure);
  const { id } = await createTestBooking(traveller, departure);
  await readBody(traveller.post(`/bookings/${id}/cancel`));
  await server.advanceClock(HOLD_SECONDS);
  return fixture;
}

test('rejects a fourth unpaid hold', async () => {
  const { traveller, departure } = await setUpThreeHolds();

  const response = await traveller.post(
    '/bookings',
    buildBookingRequest(departure),
  );

  expect(response.body.message).toBe(
    'You already have 3 unpaid bookings. Pay for one or cancel one first.',
  );
});

test('a paid booking does not count as a hold', async () => {
  const { traveller, departure, booking } = await setUpThreeHolds();
  await payTestBooking(traveller, booking);

  const response = await traveller.post(
    '/bookings',
    buildBookingRequest(departure),
  );

  expect(response.status).toBe(201);
});

test("one traveller's holds do not limit another", async () => {
  const { server, departure } = await setUpThreeHolds();
  const otherTraveller = await server.signIn('rohan.iyer@example.com');

  const response = await otherTraveller.post(
    '/bookings',
    buildBookingRequest(departure),
  );

  expect(response.status).toBe(201);
});

test('rejects a hold after five ended unpaid that day', async () => {
  const { traveller, departure } = await setUpFiveEndedHolds();

  const response = await traveller.post(
    '/bookings',
    buildBookingRequest(departure),
  );

  expect(response.body.message).toBe(
    '5 of your bookings ended unpaid today. Try again tomorrow, or chat with us.',
  );
});

test('the daily limit resets at midnight in India', async () => {
  const { server, traveller, departure } = await setUpFiveEndedHolds();
  await server.advanceClockTo('2027-03-01T18:30:00Z');

  const response = await traveller.post(
    '/bookings',
    buildBookingRequest(departure),
  );

  expect(response.status).toBe(201);
});

test('holds that a closure ended do not count towards the daily limit', async () => {
  const { server, traveller, departure } = await setUpThreeHolds();
  await server.advanceClock(HOLD_SECONDS);
  await createTestBooking(traveller, departure);
  await createTestBooking(traveller, departure);
  await createTestAdvisory(await server.signInStaff());
  await server.runBackgroundWork();
  const openDeparture = await createAlternativeDeparture(server, departure);

  const response = await traveller.post(
    '/bookings',
    buildBookingRequest(openDeparture),
  );

  expect(response.status).toBe(201);
});
