import { expect, test } from 'vitest';
import { createPaidBooking, moveTestBooking } from '../support/builders.ts';
import {
  fetchParties,
  fetchToday,
  setUpReservedTrip,
  setUpSuppliers,
} from '../support/daySheet.ts';
import { setUpStay } from '../support/rateCards.ts';
import { createTestReservations } from '../support/reservations.ts';
import { fetchItems, readBody } from '../support/serverClient.ts';
import {
  createAlternativeDeparture,
  createTestAdvisory,
  requestReschedule,
  setUpTrip,
} from '../support/trips.ts';

async function fetchFlags(staff, date = '2027-03-02') {
  const [party] = await fetchParties(staff, date);
  return party.flags;
}

test('an operator without suppliers gets no flag and no count', async () => {
  const { staff } = await setUpTrip({ startDate: '2027-03-02' });

  expect(await fetchFlags(staff)).toEqual([]);
  expect(await fetchToday(staff)).toMatchObject({
    noDriverCount: 0,
    unconfirmedStayCount: 0,
  });
});

test('a trip without reservations has no driver and no stay', async () => {
  const { staff } = await setUpSuppliers();

  expect(await fetchFlags(staff)).toEqual(['no_driver', 'no_stay']);
});

test('the last day needs no stay', async () => {
  const { staff } = await setUpSuppliers();

  expect(await fetchFlags(staff, '2027-03-05')).toEqual(['no_driver']);
});

test('a requested stay and driver are flagged', async () => {
  const { staff, booking, hotel, driver } = await setUpSuppliers();

  await createTestReservations(
    staff,
    booking,
    { hotelId: hotel.id, status: 'requested' },
    { driverId: driver.id, status: 'requested' },
  );

  expect(await fetchFlags(staff)).toEqual([
    'driver_to_confirm',
    'stay_to_confirm',
  ]);
});

test('a driver on two trips is flagged', async () => {
  const { server, staff, traveller, departure, driver } =
    await setUpReservedTrip();
  const otherDeparture = await createAlternativeDeparture(server, departure, {
    startDate: '2027-03-04',
  });
  const otherBooking = await createPaidBooking(traveller, otherDeparture);

  await createTestReservations(staff, otherBooking, { driverId: driver.id });

  expect(await fetchFlags(staff)).toEqual(['driver_overlap']);
});

test('a moved trip is flagged on its new dates', async () => {
  const { server, staff, departure, booking } = await setUpReservedTrip();
  const target = await createAlternativeDeparture(server, departure);

  await readBody(requestReschedule(staff, booking, target));

  expect(await fetchFlags(staff, '2027-08-20')).toEqual([
    'no_driver',
    'no_stay',
    'outdated_reservation',
  ]);
});

test('a trip under a closure is flagged', async () => {
  const { staff } = await setUpTrip();

  await createTestAdvisory(staff);

  expect(await fetchFlags(staff, '2027-07-20')).toEqual(['closure']);
});

test('a completed trip stays listed without a flag', async () => {
  const { server, staff, booking } = await setUpSuppliers();

  await moveTestBooking(server, booking, ['confirmed', 'on_trip', 'completed']);

  expect(await fetchFlags(staff, '2027-03-05')).toEqual([]);
});

test.each([
  ['2027-03-04', 1, 1],
  ['2027-03-05', 0, 1],
  ['2027-03-14', 0, 1],
  ['2027-03-15', 0, 0],
])(
  'on 1 March, Today counts an unreserved trip of %s %i times for a driver and %i for a stay',
  async (startDate, noDriverCount, unconfirmedStayCount) => {
    const { staff } = await setUpSuppliers({ startDate });

    expect(await fetchToday(staff)).toMatchObject({
      noDriverCount,
      unconfirmedStayCount,
    });
  },
);

test('Today does not count a trip that is confirmed for every day', async () => {
  const { staff } = await setUpReservedTrip();

  expect(await fetchToday(staff)).toMatchObject({
    noDriverCount: 0,
    unconfirmedStayCount: 0,
  });
});

test('Today counts a trip whose driver and stay end before its last day', async () => {
  const { staff, booking, hotel, driver } = await setUpSuppliers();
  const shortReservation = { endDate: '2027-03-04', status: 'confirmed' };

  await createTestReservations(
    staff,
    booking,
    { ...shortReservation, hotelId: hotel.id },
    { ...shortReservation, driverId: driver.id },
  );

  expect(await fetchToday(staff)).toMatchObject({
    noDriverCount: 1,
    unconfirmedStayCount: 1,
  });
});

test('Today needs no stay for the nights that the sold tier leaves out', async () => {
  const { server, staff, traveller, departure, hotel } = await setUpStay();
  const target = await createAlternativeDeparture(server, departure, {
    startDate: '2027-03-02',
  });
  const booking = await createPaidBooking(traveller, target);

  await createTestReservations(staff, booking, {
    hotelId: hotel.id,
    endDate: '2027-03-05',
    status: 'confirmed',
  });

  expect(booking.endDate).toBe('2027-03-07');
  expect((await fetchToday(staff)).unconfirmedStayCount).toBe(0);
});

test('a group departure without a driver is listed once', async () => {
  const { staff, traveller, departure } = await setUpSuppliers({
    fixedGroup: true,
  });
  await createPaidBooking(traveller, departure);

  expect(
    await fetchItems(staff, '/staff/unready-trips?need=driver'),
  ).toMatchObject([
    { bookingId: null, departureId: departure.id, travellerCount: 4 },
  ]);
});

test('a private trip with a requested stay is listed by its booking', async () => {
  const { staff, booking, hotel } = await setUpSuppliers();
  await createTestReservations(staff, booking, {
    hotelId: hotel.id,
    status: 'requested',
  });

  expect(
    await fetchItems(staff, '/staff/unready-trips?need=stay'),
  ).toMatchObject([{ bookingId: booking.id, leadName: 'Aarav Sharma' }]);
});
