import { expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import {
  buildBookingRequest,
  createFullyPaidBooking,
  fetchBooking,
  HOLD_SECONDS,
  settleTestPayment,
  setUpDeparture,
  setUpPaidBooking,
} from '../support/builders.ts';
import { requestCancellation, setUpAttempt } from '../support/money.ts';
import { raceOnRow } from '../support/races.ts';
import { startTestServer } from '../support/testServer.ts';

test('the preview names a booking with an open balance', async () => {
  const { traveller, booking } = await setUpPaidBooking();

  const preview = await readBody(traveller.get('/me/deletion'));

  expect(preview).toMatchObject({
    canDelete: false,
    blockingBookings: [{ id: booking.id, duePaise: 20_798_00 }],
    paidTrips: [],
  });
});

test('the preview names a paid trip, the wallet and the date', async () => {
  const { traveller, departure } = await setUpDeparture();
  const booking = await createFullyPaidBooking(traveller, departure);

  const preview = await readBody(traveller.get('/me/deletion'));

  expect(preview).toMatchObject({
    canDelete: true,
    paidTrips: [{ id: booking.id }],
    forfeitPaise: 104_00,
    erasesAt: '2027-03-15T04:30:00.000Z',
  });
});

test('the preview tells the last staff member why they cannot leave', async () => {
  const staff = await (await startTestServer()).signInStaff();

  const preview = await readBody(staff.get('/me/deletion'));

  expect(preview).toMatchObject({ canDelete: false, isLastStaff: true });
});

test('the preview asks for manual revocation when no Apple token is stored', async () => {
  const server = await startTestServer();
  const traveller = await server.signIn(undefined, {
    idToken: 'fake-apple:a@example.com',
  });

  const preview = await readBody(traveller.get('/me/deletion'));

  expect(preview.needsManualAppleRevocation).toBe(true);
});

test('an open balance blocks deletion, with the reason', async () => {
  const { traveller, booking } = await setUpPaidBooking();

  const response = await traveller.delete('/me');

  expect(response.body).toEqual({
    code: 'open_balance',
    message: `Booking ${booking.code} has an open balance of ₹20,798. Pay it or cancel the booking before deleting the account.`,
  });
});

test('a cancelled booking does not block deletion', async () => {
  const { traveller, booking } = await setUpPaidBooking();
  await requestCancellation(traveller, booking);

  const response = await traveller.delete('/me');

  expect(response.status).toBe(200);
});

test('a repeated request keeps the date of the first', async () => {
  const { server, traveller } = await setUpDeparture();
  await traveller.delete('/me');
  await server.advanceClock(60);

  const user = await readBody(traveller.delete('/me'));

  expect(user.deletedRequestedAt).toBe('2027-03-01T04:30:00.000Z');
});

test('a request blocks new bookings', async () => {
  const { traveller, departure } = await setUpDeparture();
  await traveller.delete('/me');

  const response = await traveller.post(
    '/bookings',
    buildBookingRequest(departure),
  );

  expect(response.status).toBe(409);
});

test('a booking that wins a race with the request blocks it', async () => {
  const { server, traveller, departure } = await setUpDeparture();

  const responses = await raceOnRow(
    server,
    { table: 'users', id: traveller.user.id },
    [
      () => traveller.post('/bookings', buildBookingRequest(departure)),
      () => traveller.delete('/me'),
    ],
  );

  expect(responses.map(({ status }) => status)).toEqual([201, 409]);
});

test('a late advance after the request is refunded', async () => {
  const { server, traveller, booking, payment } = await setUpAttempt();
  await server.advanceClock(HOLD_SECONDS);
  await readBody(traveller.delete('/me'));

  await settleTestPayment(traveller, payment);

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    status: 'expired',
    refunds: [{ reason: 'late_payment', amountPaise: 5_200_00 }],
  });
});
