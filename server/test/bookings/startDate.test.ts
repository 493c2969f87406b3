import { expect, test } from 'vitest';
import { moveTestBooking } from '../support/builders.ts';
import { readBody } from '../support/serverClient.ts';
import { setUpProgressedBooking } from '../support/staffBuilders.ts';
import {
  setUpReschedule,
  createTestAdvisory,
  requestReschedule,
} from '../support/trips.ts';

const LAST_TRIP_DAY = '2027-07-23T04:30:00Z';

/** A confirmed trip from 20 to 23 July that staff never started, closed on its last day. */
async function setUpUnmarkedTrip() {
  const fixture = await setUpReschedule();
  await moveTestBooking(fixture.server, fixture.booking, ['confirmed']);
  await fixture.server.advanceClockTo(LAST_TRIP_DAY);
  await createTestAdvisory(fixture.staff, { startDate: '2027-07-23' });
  return fixture;
}

test('a traveller cannot move a trip whose start date has passed', async () => {
  const { traveller, booking, target } = await setUpUnmarkedTrip();

  const response = await requestReschedule(traveller, booking, target);

  expect(response.body.code).toBe('trip_started');
});

test('a traveller cannot cancel a trip whose start date has passed', async () => {
  const { traveller, booking } = await setUpUnmarkedTrip();

  const response = await traveller.post(`/bookings/${booking.id}/cancel`);

  expect(response.body.code).toBe('trip_started');
});

test('a traveller gets no refund quote after the start date', async () => {
  const { traveller, booking } = await setUpUnmarkedTrip();

  const response = await traveller.get(
    `/bookings/${booking.id}/cancellation-quote`,
  );

  expect(response.body.code).toBe('trip_started');
});

test('a closure offers no choice after the start date', async () => {
  const { traveller, booking } = await setUpUnmarkedTrip();

  const response = await traveller.get(`/bookings/${booking.id}/advisories`);

  expect(response.body.needsClosureChoice).toBe(false);
});

test('staff can move a trip whose start date has passed', async () => {
  const { staff, booking, target } = await setUpUnmarkedTrip();

  const response = await requestReschedule(staff, booking, target);

  expect(response.body.startDate).toBe('2027-08-20');
});

test('after the start date, staff can charge the fee under a closure', async () => {
  const { staff, booking } = await setUpUnmarkedTrip();

  const response = await staff.get(
    `/bookings/${booking.id}/cancellation-quote?cancelledBy=traveller`,
  );

  expect(response.body.feePaise).toBe(25_998_00);
});

test.each([
  ['2027-07-19', ['confirmed'], { toStartCount: 0, toCompleteCount: 0 }],
  ['2027-07-20', ['confirmed'], { toStartCount: 1, toCompleteCount: 0 }],
  ['2027-08-12', [], { toStartCount: 1, toCompleteCount: 0 }],
  [
    '2027-07-22',
    ['confirmed', 'on_trip'],
    { toStartCount: 0, toCompleteCount: 0 },
  ],
  [
    '2027-08-12',
    ['confirmed', 'on_trip'],
    { toStartCount: 0, toCompleteCount: 1 },
  ],
])(
  'on %s, Today counts a trip moved through %j as %j',
  async (date, statuses, expectedCounts) => {
    const { server, staff } = await setUpProgressedBooking(statuses);

    await server.advanceClockTo(`${date}T04:30:00Z`);

    expect(await readBody(staff.get('/staff/today'))).toMatchObject(
      expectedCounts,
    );
  },
);
