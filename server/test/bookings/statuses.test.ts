import { expect, test } from 'vitest';
import {
  fetchBooking,
  moveTestBooking,
  payTestBooking,
  setUpHold,
  setUpPaidBooking,
} from '../support/builders.ts';
import { recordPushes } from '../support/push.ts';
import { raceOnRow } from '../support/races.ts';
import {
  cancelAsOperator,
  setUpProgressedBooking,
} from '../support/staffBuilders.ts';
import { setUpTrip } from '../support/trips.ts';

function requestStatus(staff, booking, body) {
  return staff.post(`/staff/bookings/${booking.id}/stage`, body);
}

test('the history holds each status in order', async () => {
  const { traveller, booking } = await setUpProgressedBooking([
    'confirmed',
    'on_trip',
    'completed',
  ]);

  const { stageHistory } = await fetchBooking(traveller, booking);

  expect(stageHistory.map(({ status }) => status)).toEqual([
    'pending_payment',
    'advance_paid',
    'confirmed',
    'on_trip',
    'completed',
  ]);
});

test('a fully paid booking can be confirmed', async () => {
  const { staff, traveller, booking } = await setUpTrip();
  await payTestBooking(traveller, booking);

  const response = await requestStatus(staff, booking, {
    status: 'confirmed',
    expectedStatus: 'fully_paid',
  });

  expect(response.body).toMatchObject({
    status: 'confirmed',
    nextStage: 'on_trip',
  });
});

test('an unpaid hold cannot be confirmed', async () => {
  const { server, booking } = await setUpHold();
  const staff = await server.signInStaff();

  const response = await requestStatus(staff, booking, { status: 'confirmed' });

  expect(response.body.code).toBe('invalid_stage');
});

test('a cancelled booking cannot be confirmed', async () => {
  const { staff, booking } = await setUpTrip();
  await cancelAsOperator(staff, booking);

  const response = await requestStatus(staff, booking, { status: 'confirmed' });

  expect(response.body.code).toBe('invalid_stage');
});

test.each([
  'advance_paid',
  'fully_paid',
  'confirmed',
  'completed',
  'cancelled',
])('a confirmed booking cannot be moved to %s', async (status) => {
  const { staff, booking } = await setUpProgressedBooking(['confirmed']);

  const response = await requestStatus(staff, booking, { status });

  expect(response.body.code).toBe('invalid_stage');
});

test('rejects a change from a stale screen', async () => {
  const { staff, booking } = await setUpProgressedBooking(['confirmed']);

  const response = await requestStatus(staff, booking, {
    status: 'confirmed',
    expectedStatus: 'advance_paid',
  });

  expect(response.body.code).toBe('stale_stage');
});

test('one of two simultaneous confirmations succeeds', async () => {
  const { server, staff, booking } = await setUpTrip();
  const confirmBooking = () =>
    requestStatus(staff, booking, { status: 'confirmed' });

  const responses = await raceOnRow(
    server,
    { table: 'bookings', id: booking.id },
    [confirmBooking, confirmBooking],
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('a confirmation is pushed to the traveller', async () => {
  const { server, traveller, booking } = await setUpPaidBooking();
  const listPushes = await recordPushes(server, traveller);

  await moveTestBooking(server, booking, ['confirmed']);

  expect(await listPushes()).toMatchObject([
    { title: 'Your trip is confirmed' },
  ]);
});
