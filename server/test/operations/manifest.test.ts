import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import {
  createTestDeparture,
  createTestPackage,
  fetchBooking,
} from '../support/builders.ts';
import { raceOnRow } from '../support/races.ts';
import {
  cancelAsOperator,
  createPaidStaffBooking,
  createTestStaffBooking,
  setUpStaffDeparture,
  setUpProgressedBooking,
} from '../support/staffBuilders.ts';
import { setUpTrip } from '../support/trips.ts';

const iyerParty = {
  travellerNames: ['Rohan Iyer', 'Dev Iyer'],
  leadPhone: '94190 12345',
};

function fetchManifest(staff, departure) {
  return readBody(staff.get(`/staff/departures/${departure.id}/manifest`));
}

function moveDeparture(staff, departure, status: string) {
  return readBody(
    staff.post(`/staff/departures/${departure.id}/stage`, { status }),
  );
}

test('lists each party by name, with its phone and amount due', async () => {
  const { staff, departure } = await setUpStaffDeparture();
  await createTestStaffBooking(staff, departure, iyerParty);
  await createPaidStaffBooking(staff, departure);

  const { bookings } = await fetchManifest(staff, departure);

  expect(bookings).toMatchObject([
    {
      travellerNames: ['Aarav Sharma', 'Meera Sharma'],
      leadPhone: '+919876543210',
      duePaise: 20_798_00,
    },
    {
      travellerNames: ['Rohan Iyer', 'Dev Iyer'],
      leadPhone: '+919419012345',
      duePaise: 25_998_00,
    },
  ]);
});

test('totals the travellers and the money', async () => {
  const { staff, departure } = await setUpTrip();
  await createPaidStaffBooking(staff, departure, iyerParty);

  const manifest = await fetchManifest(staff, departure);

  expect(manifest).toMatchObject({
    travellerCount: 4,
    paidPaise: 10_400_00,
    duePaise: 41_596_00,
  });
});

test('lists the ages for a package with age limits', async () => {
  const { server, staff } = await setUpStaffDeparture();
  const { id: packageId } = await createTestPackage(server, { minAge: 13 });
  const departure = await createTestDeparture(server, { packageId });
  await createTestStaffBooking(staff, departure, { travellerAges: [64, 58] });

  const { bookings } = await fetchManifest(staff, departure);

  expect(bookings).toMatchObject([{ travellerAges: [64, 58] }]);
});

test('omits cancelled and expired bookings, and those of other departures', async () => {
  const { server, staff, departure, booking } = await setUpTrip();
  await cancelAsOperator(staff, booking);
  await createPaidStaffBooking(staff, await createTestDeparture(server));
  const { holdExpiresAt } = await createTestStaffBooking(staff, departure);
  await server.advanceClockTo(holdExpiresAt);

  expect((await fetchManifest(staff, departure)).bookings).toEqual([]);
});

test('one status change moves every eligible booking', async () => {
  const { staff, departure } = await setUpTrip();
  await createPaidStaffBooking(staff, departure, iyerParty);

  await moveDeparture(staff, departure, 'confirmed');

  expect((await fetchManifest(staff, departure)).bookings).toMatchObject([
    { status: 'confirmed' },
    { status: 'confirmed' },
  ]);
});

test('a status change reports an unpaid hold as skipped', async () => {
  const { staff, departure } = await setUpTrip();
  const { id, code } = await createTestStaffBooking(
    staff,
    departure,
    iyerParty,
  );

  const result = await moveDeparture(staff, departure, 'confirmed');

  expect(result).toEqual({
    changedCount: 1,
    skipped: [
      {
        bookingId: id,
        code,
        leadName: 'Rohan Iyer',
        reason: 'The advance is not paid',
      },
    ],
  });
});

test.each([
  ['on_trip', 'Not confirmed yet', []],
  ['confirmed', 'Already confirmed', ['confirmed']],
  ['completed', 'Not on the trip yet', ['confirmed']],
  ['confirmed', 'Already on the trip', ['confirmed', 'on_trip']],
  ['completed', 'Already completed', ['confirmed', 'on_trip', 'completed']],
])(
  'a change to %s skips a booking with the reason %j',
  async (status, expectedReason, statuses) => {
    const { staff, departure } = await setUpProgressedBooking(statuses);

    const result = await moveDeparture(staff, departure, status);

    expect(result).toMatchObject({
      changedCount: 0,
      skipped: [{ reason: expectedReason }],
    });
  },
);

test('simultaneous status changes move each booking once', async () => {
  const { server, staff, departure, booking } = await setUpTrip();
  await createPaidStaffBooking(staff, departure, iyerParty);
  const confirmDeparture = () => moveDeparture(staff, departure, 'confirmed');

  const results = await raceOnRow(
    server,
    { table: 'bookings', id: booking.id },
    [confirmDeparture, confirmDeparture],
  );

  expect(results).toMatchObject([{ changedCount: 2 }, { changedCount: 0 }]);
});

test('a status change leaves out a booking whose cancellation overlaps it', async () => {
  const { server, staff, departure, booking } = await setUpTrip();

  await raceOnRow(server, { table: 'bookings', id: booking.id }, [
    () => cancelAsOperator(staff, booking),
    () => moveDeparture(staff, departure, 'confirmed'),
  ]);

  expect((await fetchBooking(staff, booking)).status).toBe('cancelled');
});

test.each([
  ['get', 'manifest', undefined],
  ['post', 'stage', { status: 'confirmed' }],
])(
  '%s %s does not find an unknown departure',
  async (method, resource, body) => {
    const { staff } = await setUpStaffDeparture();

    const response = await staff[method](
      `/staff/departures/${randomUUID()}/${resource}`,
      body,
    );

    expect(response.body.message).toBe("We couldn't find that departure.");
  },
);
