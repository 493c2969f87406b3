import { expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import { payTestBooking } from '../support/builders.ts';
import { recordPushes } from '../support/push.ts';
import { raceOnRow } from '../support/races.ts';
import { postReview, setUpReview } from '../support/reviews.ts';
import {
  cancelAsOperator,
  requestUndo,
  setUpProgressedBooking,
} from '../support/staffBuilders.ts';
import { setUpTrip } from '../support/trips.ts';

test.each([
  ['confirmed', 'advance_paid', ['confirmed']],
  ['on_trip', 'confirmed', ['confirmed', 'on_trip']],
  ['completed', 'on_trip', ['confirmed', 'on_trip', 'completed']],
])('undoing %s returns to %s', async (status, expectedStatus, statuses) => {
  const { staff, booking } = await setUpProgressedBooking(statuses);

  const response = await requestUndo(staff, booking, status);

  expect(response.body.status).toBe(expectedStatus);
});

test('an undone status leaves the history, and the earlier statuses keep their times', async () => {
  const { server, staff, booking } = await setUpProgressedBooking([
    'confirmed',
  ]);
  await server.advanceClock(60);

  const response = await requestUndo(staff, booking, 'confirmed');

  expect(response.body.stageHistory).toEqual([
    { status: 'pending_payment', at: '2027-03-01T04:30:00.000Z' },
    { status: 'advance_paid', at: '2027-03-01T04:30:00.000Z' },
  ]);
});

test('returns to fully paid when the balance was paid after confirmation', async () => {
  const { staff, traveller, booking } = await setUpProgressedBooking([
    'confirmed',
  ]);
  await payTestBooking(traveller, booking);

  const response = await requestUndo(staff, booking, 'confirmed');

  expect(response.body).toMatchObject({
    status: 'fully_paid',
    stageHistory: [
      { status: 'pending_payment' },
      { status: 'advance_paid' },
      { status: 'fully_paid' },
    ],
  });
});

test('a second undo removes the status before', async () => {
  const { staff, booking } = await setUpProgressedBooking([
    'confirmed',
    'on_trip',
  ]);
  await readBody(requestUndo(staff, booking, 'on_trip'));

  const response = await requestUndo(staff, booking, 'confirmed');

  expect(response.body.stageHistory).toMatchObject([
    { status: 'pending_payment' },
    { status: 'advance_paid' },
  ]);
});

test('rejects an undo from a stale screen', async () => {
  const { staff, booking } = await setUpProgressedBooking([
    'confirmed',
    'on_trip',
  ]);

  const response = await requestUndo(staff, booking, 'confirmed');

  expect(response.body.code).toBe('stale_stage');
});

test('the second of two simultaneous undos is rejected as stale', async () => {
  const { server, staff, booking } = await setUpProgressedBooking([
    'confirmed',
    'on_trip',
  ]);
  const undoTripStart = () => requestUndo(staff, booking, 'on_trip');

  const responses = await raceOnRow(
    server,
    { table: 'bookings', id: booking.id },
    [undoTripStart, undoTripStart],
  );

  expect(responses.map(({ body }) => body)).toMatchObject([
    { status: 'confirmed' },
    { code: 'stale_stage' },
  ]);
});

test('a status that a payment set cannot be undone', async () => {
  const { staff, booking } = await setUpTrip();

  const response = await requestUndo(staff, booking, 'advance_paid');

  expect(response.body.code).toBe('nothing_to_undo');
});

test('a cancellation cannot be undone', async () => {
  const { staff, booking } = await setUpProgressedBooking(['confirmed']);
  await cancelAsOperator(staff, booking);

  const response = await requestUndo(staff, booking, 'cancelled');

  expect(response.body.code).toBe('nothing_to_undo');
});

test('a reviewed trip stays completed', async () => {
  const { staff, booking } = await setUpReview();

  const response = await requestUndo(staff, booking, 'completed');

  expect(response.body.code).toBe('already_reviewed');
});

test('an undo that overlaps a new review is rejected', async () => {
  const { server, staff, traveller, booking } = await setUpProgressedBooking([
    'confirmed',
    'on_trip',
    'completed',
  ]);

  const [, undoResponse] = await raceOnRow(
    server,
    { table: 'bookings', id: booking.id },
    [
      () => postReview(traveller, booking),
      () => requestUndo(staff, booking, 'completed'),
    ],
  );

  expect(undoResponse.body.code).toBe('already_reviewed');
});

test('requires a reason', async () => {
  const { staff, booking } = await setUpProgressedBooking(['confirmed']);

  const response = await requestUndo(staff, booking, 'confirmed', '  ');

  expect(response.body.fieldErrors).toEqual({
    reason: 'Say why you are undoing this.',
  });
});

test('sends the traveller no push', async () => {
  const { server, staff, traveller, booking } = await setUpProgressedBooking([
    'confirmed',
  ]);
  const listPushes = await recordPushes(server, traveller);

  await readBody(requestUndo(staff, booking, 'confirmed'));

  expect(await listPushes()).toEqual([]);
});
