import { expect, test } from 'vitest';
import { createPaidBooking, createTestBooking } from '../support/builders.ts';
import {
  fetchParties,
  setUpReservedTrip,
  setUpSuppliers,
} from '../support/daySheet.ts';
import { createTestHotel } from '../support/rateCards.ts';
import {
  createTestReservations,
  reserveForDeparture,
  saveTestArrival,
} from '../support/reservations.ts';
import { readBody } from '../support/serverClient.ts';
import {
  cancelAsOperator,
  createTestStaffBooking,
  setUpStaffDeparture,
} from '../support/staffBuilders.ts';
import { setUpTrip } from '../support/trips.ts';

test.each([
  ['2027-03-01', []],
  ['2027-03-02', ['arriving']],
  ['2027-03-04', ['on_trip']],
  ['2027-03-05', ['leaving']],
  ['2027-03-06', []],
])('on %s, a trip from 2 to 5 March is %j', async (date, expectedPhases) => {
  const { staff } = await setUpTrip({ startDate: '2027-03-02' });

  const parties = await fetchParties(staff, date);

  expect(parties.map(({ phase }) => phase)).toEqual(expectedPhases);
});

test('an arrival has its flight, phones, stay, driver and amount due', async () => {
  const { staff, traveller, booking } = await setUpReservedTrip();
  await readBody(saveTestArrival(traveller, booking));

  expect(await fetchParties(staff)).toMatchObject([
    {
      travellerNames: ['Aarav Sharma'],
      leadPhone: '+919876543210',
      arrivalTime: '11:05',
      flightNumber: '6E 2134',
      stays: [{ name: 'Chinar Court', phone: '+911942450000', roomCount: 1 }],
      drivers: [
        { name: 'Imran Lone', phone: '+919876543225', vehicle: 'White Ertiga' },
      ],
      duePaise: (await readBody(staff.get(`/bookings/${booking.id}`))).duePaise,
      flags: [],
    },
  ]);
});

test('arrivals are in order of time, with an unknown time last', async () => {
  const { staff, traveller, departure, booking } = await setUpSuppliers();
  const unknownBooking = await createPaidBooking(traveller, departure);
  const earlyBooking = await createPaidBooking(traveller, departure);
  await saveTestArrival(traveller, booking, { time: '2:15 pm' });
  await saveTestArrival(traveller, earlyBooking, { time: '9:40 am' });

  const parties = await fetchParties(staff);

  expect(parties.map(({ id }) => id)).toEqual([
    earlyBooking.id,
    booking.id,
    unknownBooking.id,
  ]);
});

test("a staff hold is listed, and a traveller's hold is not", async () => {
  const { staff, traveller, departure } = await setUpStaffDeparture();
  await createTestBooking(traveller, departure);
  const { id } = await createTestStaffBooking(staff, departure);

  expect(await fetchParties(staff, '2027-07-20')).toMatchObject([{ id }]);
});

test('a cancelled booking is not listed', async () => {
  const { staff, booking } = await setUpSuppliers();

  await cancelAsOperator(staff, booking);

  expect(await fetchParties(staff)).toEqual([]);
});

test.each([
  ['2027-03-03', 'Chinar Court'],
  ['2027-03-04', 'Lidder Lodge'],
  ['2027-03-05', 'Lidder Lodge'],
])('on %s the stay is %s', async (date, expectedName) => {
  const { staff, booking, hotel } = await setUpSuppliers();
  const lodge = await createTestHotel(staff, { name: 'Lidder Lodge' });
  await createTestReservations(
    staff,
    booking,
    { hotelId: hotel.id, endDate: '2027-03-04' },
    { hotelId: lodge.id, startDate: '2027-03-04' },
  );

  const [{ stays }] = await fetchParties(staff, date);

  expect(stays).toMatchObject([{ name: expectedName }]);
});

test.each([
  ['2027-03-02', 'Chinar Court'],
  ['2027-03-04', 'Lidder Lodge'],
])(
  "a booking's own stay replaces its departure's only on its nights: %s is at %s",
  async (date, expectedName) => {
    const { staff, departure, booking, hotel } = await setUpSuppliers();
    const lodge = await createTestHotel(staff, { name: 'Lidder Lodge' });
    await reserveForDeparture(staff, departure, { hotelId: hotel.id });
    await createTestReservations(staff, booking, {
      hotelId: lodge.id,
      startDate: '2027-03-04',
    });

    const [{ stays }] = await fetchParties(staff, date);

    expect(stays).toMatchObject([{ name: expectedName }]);
  },
);
