import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { postStaffAnyDateBooking, setUpAnyDate } from '../support/anyDate.ts';
import {
  createTestDeparture,
  createTestPackage,
  fetchSeatsBooked,
} from '../support/builders.ts';
import {
  buildStaffBookingRequest,
  createTestStaffBooking,
  setUpStaffDeparture,
} from '../support/staffBuilders.ts';

const GROUP = { travellers: 60, travellerNames: ['Imran Wani'] };

test("staff book 60 seats with only the lead's name", async () => {
  const { server, staff, departure } = await setUpStaffDeparture({
    seatsTotal: 60,
  });

  const booking = await createTestStaffBooking(staff, departure, GROUP);

  expect(booking.travellerNames.slice(0, 2)).toEqual([
    'Imran Wani',
    'Traveller 2',
  ]);
  expect(await fetchSeatsBooked(server, departure)).toBe(60);
});

test('staff book a group on an unlisted date', async () => {
  const { staff, travelPackage } = await setUpAnyDate();

  const response = await postStaffAnyDateBooking(staff, travelPackage, GROUP);

  expect(response.body).toMatchObject({ travellers: 60, roomCount: 30 });
});

test('rejects a group of 61', async () => {
  const { staff, travelPackage } = await setUpAnyDate();

  const response = await postStaffAnyDateBooking(staff, travelPackage, {
    ...GROUP,
    travellers: 61,
  });

  expect(response.body.fieldErrors).toEqual({
    travellers: 'Choose 1 to 60 travellers.',
  });
});

test("the staff's calendar prices a group", async () => {
  const { staff, travelPackage } = await setUpAnyDate();

  const response = await staff.get(
    `/staff/packages/${travelPackage.id}/calendar?travellers=60`,
  );

  expect(response.body.days[0].totalPaise).toBe(7_79_940_00);
});

test('staff add the names of a group later', async () => {
  const { staff, departure } = await setUpStaffDeparture({ seatsTotal: 60 });
  const booking = await createTestStaffBooking(staff, departure, GROUP);
  const travellerNames = range(60).map((index) => `Guest ${index}`);

  const response = await staff.patch(`/staff/bookings/${booking.id}`, {
    travellerNames,
  });

  expect(response.body.travellerNames).toEqual(travellerNames);
});

test('a package with age limits requires the age of each named traveller only', async () => {
  const { server, staff } = await setUpStaffDeparture();
  const travelPackage = await createTestPackage(server, { minAge: 13 });
  const departure = await createTestDeparture(server, {
    packageId: travelPackage.id,
  });
  const request = buildStaffBookingRequest(departure, {
    travellers: 4,
    travellerNames: ['Imran Wani', 'Asma Wani'],
    travellerAges: [40],
  });

  const response = await staff.post('/staff/bookings', request);

  expect(response.body.fieldErrors).toEqual({
    'travellerAges.1': "Enter this traveller's age.",
  });
});
