import { expect, test } from 'vitest';
import { createPaidBooking } from '../support/builders.ts';
import { changeTestBooking, FAMILY_NAMES } from '../support/changes.ts';
import { fetchToday } from '../support/daySheet.ts';
import { requestCancellation } from '../support/money.ts';
import {
  fetchReservations,
  patchReservation,
  reserveForDeparture,
  setUpReservedTrip,
  setUpSoldStays,
} from '../support/reservations.ts';
import { fetchItems, readBody } from '../support/serverClient.ts';
import {
  createAlternativeDeparture,
  createTestAdvisory,
  requestReschedule,
} from '../support/trips.ts';

const LIST_PATH = '/staff/unready-trips?need=review';

async function fetchCount(staff) {
  return (await fetchToday(staff)).outdatedTripCount;
}

async function moveTrip({ server, staff, booking, departure }) {
  const target = await createAlternativeDeparture(server, departure);
  await readBody(requestReschedule(staff, booking, target));
}

function buildChange(change: object) {
  return ({ staff, booking }) => changeTestBooking(staff, booking, change);
}

test.for([
  ['a move', moveTrip],
  [
    'a cancellation',
    ({ staff, booking }) => requestCancellation(staff, booking),
  ],
  ['a closure', ({ staff }) => createTestAdvisory(staff)],
  [
    'another traveller',
    buildChange({ travellerNames: FAMILY_NAMES.slice(0, 3) }),
  ],
  ['another room', buildChange({ roomCount: 2 })],
  ['an earlier end', buildChange({ endDate: '2027-07-24' })],
] as const)('after %s, Today counts the trip once', async ([, changeTrip]) => {
  const fixture = await setUpReservedTrip();

  await changeTrip(fixture);

  expect(await fetchCount(fixture.staff)).toBe(1);
});

test('an undone move is not counted', async () => {
  const fixture = await setUpReservedTrip();
  const { staff, booking, departure } = fixture;
  await moveTrip(fixture);

  await readBody(requestReschedule(staff, booking, departure));

  expect(await fetchCount(staff)).toBe(0);
});

test('a trip whose stays are checked is not counted', async () => {
  const { staff, booking, firstStay, lastStay } = await setUpReservedTrip();
  await changeTestBooking(staff, booking, { roomCount: 2 });
  const { version } = await fetchReservations(staff, booking);

  for (const stay of [firstStay, lastStay])
    await readBody(patchReservation(staff, stay, { reviewedVersion: version }));

  expect(await fetchCount(staff)).toBe(0);
});

test('a reservation that has ended is not counted', async () => {
  const { server, staff, booking } = await setUpReservedTrip();
  await requestCancellation(staff, booking);

  await server.advanceClockTo('2027-07-26T04:30:00Z');

  expect(await fetchCount(await server.signInStaff())).toBe(0);
});

test("a cancelled trip is listed by its booking's lead", async () => {
  const { staff, booking } = await setUpReservedTrip();

  await requestCancellation(staff, booking);

  expect(await fetchItems(staff, LIST_PATH)).toMatchObject([
    { bookingId: booking.id, leadName: 'Aarav Sharma' },
  ]);
});

test('a group that has grown is listed by its departure', async () => {
  const { staff, traveller, departure, chinar } = await setUpSoldStays({
    fixedGroup: true,
  });
  await reserveForDeparture(staff, departure, { hotelId: chinar.id });

  await createPaidBooking(traveller, departure);

  expect(await fetchItems(staff, LIST_PATH)).toMatchObject([
    { bookingId: null, departureId: departure.id, travellerCount: 4 },
  ]);
});
