import { expect, test } from 'vitest';
import {
  setUpFullDay,
  postAnyDateBooking,
  countDepartures,
  createAnyDateBooking,
} from '../support/anyDate.ts';
import {
  payTestBooking,
  fetchBooking,
  createTestDeparture,
  fetchSeatsBooked,
} from '../support/builders.ts';
import { raceOnRow } from '../support/races.ts';
import { findReconciliationErrors } from '../support/reconciliation.ts';
import { readBody } from '../support/serverClient.ts';
import type { TestUser } from '../support/testServer.ts';
import {
  requestReschedule,
  saveTestVoucher,
  fetchVoucher,
  setUpTrip,
  createTestAdvisory,
} from '../support/trips.ts';

function moveToDate(client: TestUser, booking, startDate: string) {
  return client.post(`/bookings/${booking.id}/reschedule`, { startDate });
}

async function fetchCalendar(client: TestUser, booking, query = {}) {
  const options = await readBody(
    client.get(`/bookings/${booking.id}/reschedule-options`).query(query),
  );
  return options.calendar;
}

/** A paid booking fills 20 July 2027. */
async function setUpPrivateTrip() {
  const fixture = await setUpFullDay();
  await payTestBooking(fixture.traveller, fixture.booking);
  return fixture;
}

test('a move to another day keeps the total and moves the due date', async () => {
  const { staff, booking } = await setUpPrivateTrip();

  const response = await moveToDate(staff, booking, '2027-08-10');

  expect(response.body).toMatchObject({
    startDate: '2027-08-10',
    totalPaise: 25_998_00,
    balanceDueDate: '2027-08-03',
  });
});

test('a move opens the old day and fills the new one', async () => {
  const { staff, otherTraveller, travelPackage, booking } =
    await setUpPrivateTrip();

  await moveToDate(staff, booking, '2027-08-10');

  await postAnyDateBooking(otherTraveller, travelPackage).expect(201);
  await postAnyDateBooking(otherTraveller, travelPackage, {
    startDate: '2027-08-10',
  }).expect(409);
});

test('a move loses a day to a concurrent booking, and keeps its own', async () => {
  const { server, staff, otherTraveller, travelPackage, booking } =
    await setUpPrivateTrip();

  const [, response] = await raceOnRow(
    server,
    { table: 'packages', id: travelPackage.id },
    [
      () =>
        postAnyDateBooking(otherTraveller, travelPackage, {
          startDate: '2027-08-10',
        }),
      () => moveToDate(staff, booking, '2027-08-10'),
    ],
  );

  expect(response.body.code).toBe('day_full');
  expect((await fetchBooking(staff, booking)).startDate).toBe('2027-07-20');
});

test('a repeated move changes nothing', async () => {
  const { server, staff, booking } = await setUpPrivateTrip();
  await moveToDate(staff, booking, '2027-08-10');

  await moveToDate(staff, booking, '2027-08-10').expect(200);

  expect(await countDepartures(server)).toBe(2);
});

test('a move outside the availability gets a field error', async () => {
  const { staff, booking } = await setUpPrivateTrip();

  const response = await moveToDate(staff, booking, '2027-09-01');

  expect(Object.keys(response.body.fieldErrors)).toEqual(['startDate']);
});

test("a booking cannot move onto another party's departure", async () => {
  const { staff, otherTraveller, travelPackage, booking } =
    await setUpPrivateTrip();
  const otherBooking = await createAnyDateBooking(
    otherTraveller,
    travelPackage,
    { startDate: '2027-08-10' },
  );

  await requestReschedule(staff, booking, {
    id: otherBooking.departureId,
  }).expect(404);
});

test("a move back to the old day is an undo, with that departure's voucher", async () => {
  const { staff, traveller, booking } = await setUpPrivateTrip();
  await saveTestVoucher(staff, { id: booking.departureId });
  await moveToDate(staff, booking, '2027-08-10');

  await moveToDate(staff, booking, '2027-07-20').expect(200);

  expect(await fetchVoucher(traveller, booking)).toMatchObject({
    vehicle: 'White Innova',
  });
});

test('an undo is rejected once the old day has filled', async () => {
  const { staff, otherTraveller, travelPackage, booking } =
    await setUpPrivateTrip();
  await moveToDate(staff, booking, '2027-08-10');
  await createAnyDateBooking(otherTraveller, travelPackage);

  const response = await moveToDate(staff, booking, '2027-07-20');

  expect(response.body.code).toBe('day_full');
});

test('a private trip can join a listed departure', async () => {
  const { server, staff, travelPackage, booking } = await setUpPrivateTrip();
  const departure = await createTestDeparture(server, {
    packageId: travelPackage.id,
  });

  await requestReschedule(staff, booking, departure).expect(200);

  expect(await fetchSeatsBooked(server, departure)).toBe(2);
  expect(await findReconciliationErrors(server.context.pool)).toEqual([]);
});

test('staff can move a booking of a dated package to an unlisted date', async () => {
  const { server, staff, departure, booking } = await setUpTrip();

  await moveToDate(staff, booking, '2027-08-10').expect(200);

  expect(await fetchSeatsBooked(server, departure)).toBe(0);
});

test('under a closure, the traveller can choose any open day', async () => {
  const { staff, traveller, booking } = await setUpPrivateTrip();
  await createTestAdvisory(staff);

  await moveToDate(traveller, booking, '2027-07-25').expect(409);
  await moveToDate(traveller, booking, '2027-07-26').expect(200);
});

test('under a closure, the traveller of a dated package gets no calendar', async () => {
  const { staff, traveller, booking } = await setUpTrip();

  await createTestAdvisory(staff);

  expect(await fetchCalendar(traveller, booking)).toBeNull();
});

test("the options open at the booking's month, without its own day", async () => {
  const { staff, booking } = await setUpPrivateTrip();

  const { month, days } = await fetchCalendar(staff, booking);

  expect(month).toBe('2027-07');
  expect(days.slice(18, 20)).toEqual([
    {
      date: '2027-07-19',
      status: 'open',
      balanceDueDate: '2027-07-12',
      isUndo: false,
    },
    {
      date: '2027-07-21',
      status: 'open',
      balanceDueDate: '2027-07-14',
      isUndo: false,
    },
  ]);
});

test('the options mark the day that undoes the last move', async () => {
  const { staff, booking } = await setUpPrivateTrip();
  await moveToDate(staff, booking, '2027-08-10');

  const { undoDate, days } = await fetchCalendar(staff, booking, {
    month: '2027-07',
  });

  expect(undoDate).toBe('2027-07-20');
  expect(days[19]).toMatchObject({ date: '2027-07-20', isUndo: true });
});
