import { expect, test } from 'vitest';
import { seedOperator } from '../../dev/seed/seedOperator.ts';
import { fetchItems } from '../support/serverClient.ts';
import {
  moveTestBooking,
  payTestBooking,
  setUpHold,
} from '../support/builders.ts';
import { requestCancellation } from '../support/money.ts';
import {
  acknowledgeTestVoucher,
  createTestAdvisory,
  fetchVoucher,
  saveTestVoucher,
  setUpTrip,
} from '../support/trips.ts';

test('the list holds all that a traveller needs offline', async () => {
  const { server, staff, traveller, departure, booking } = await setUpTrip();
  await seedOperator(server.context);
  await saveTestVoucher(staff, departure, { note: 'We leave at 8 am.' });
  await createTestAdvisory(staff, { isClosure: false });

  expect(await fetchItems(traveller, '/vouchers')).toMatchObject([
    {
      bookingId: booking.id,
      code: booking.code,
      packageTitle: 'Dal Lake Romance',
      startDate: '2027-07-20',
      endDate: '2027-07-23',
      travellerNames: ['Aarav Sharma', 'Meera Sharma'],
      paidPaise: 5_200_00,
      duePaise: 20_798_00,
      itinerary: [{ day: 1, text: 'A shikara ride at sunset.' }],
      pickup: { time: '10:30', location: 'Srinagar airport' },
      driver: { name: 'Bilal', phone: '+919876543220' },
      vehicle: 'White Innova',
      stays: [{ name: 'Lotus Houseboat', phone: '+911942501234' }],
      note: {
        text: 'We leave at 8 am.',
        updatedAt: '2027-03-01T04:30:00.000Z',
      },
      helplinePhone: '+919876543200',
      advisories: [
        { destinationName: 'Dal Lake', text: 'The lake is in flood.' },
      ],
      isAcknowledged: false,
    },
  ]);
});

test('a paid booking has a voucher before staff fill it in', async () => {
  const { traveller, booking } = await setUpTrip();

  expect(await fetchVoucher(traveller, booking)).toMatchObject({
    code: booking.code,
    pickup: null,
    driver: null,
    stays: [],
  });
});

test('an unpaid hold has no voucher', async () => {
  const { traveller, booking } = await setUpHold();

  expect(await fetchItems(traveller, '/vouchers')).toEqual([]);
  await traveller.get(`/bookings/${booking.id}/voucher`).expect(404);
});

test('a cancelled booking has no voucher', async () => {
  const { traveller, booking } = await setUpTrip();

  await requestCancellation(traveller, booking);

  expect(await fetchItems(traveller, '/vouchers')).toEqual([]);
});

test('a payment changes the version', async () => {
  const { traveller, booking } = await setUpTrip();
  const { version } = await fetchVoucher(traveller, booking);

  await payTestBooking(traveller, booking);

  expect((await fetchVoucher(traveller, booking)).version).not.toBe(version);
});

test('an advisory changes the version', async () => {
  const { staff, traveller, booking } = await setUpTrip();
  const { version } = await fetchVoucher(traveller, booking);

  await createTestAdvisory(staff, { isClosure: false });

  expect((await fetchVoucher(traveller, booking)).version).not.toBe(version);
});

test('the start of the trip keeps the version', async () => {
  const { server, traveller, booking } = await setUpTrip();
  const { version } = await fetchVoucher(traveller, booking);

  await moveTestBooking(server, booking, ['confirmed', 'on_trip']);

  expect(await fetchVoucher(traveller, booking)).toMatchObject({
    status: 'on_trip',
    version,
  });
});

test('an acknowledgement applies only to the phone that sent it', async () => {
  const { server, traveller, booking } = await setUpTrip();
  const secondPhone = await server.signIn();

  await acknowledgeTestVoucher(
    traveller,
    await fetchVoucher(traveller, booking),
  );

  expect((await fetchVoucher(traveller, booking)).isAcknowledged).toBe(true);
  expect((await fetchVoucher(secondPhone, booking)).isAcknowledged).toBe(false);
});

test("a traveller cannot read another's voucher", async () => {
  const { server, booking } = await setUpTrip();
  const otherTraveller = await server.signIn('sana@example.com');

  expect(await fetchItems(otherTraveller, '/vouchers')).toEqual([]);
  await otherTraveller.get(`/bookings/${booking.id}/voucher`).expect(404);
});

test.for(['sana@example.com', 'staff@example.com'])(
  "%s cannot acknowledge another's voucher",
  async (email) => {
    const { server, traveller, booking } = await setUpTrip();
    const voucher = await fetchVoucher(traveller, booking);

    const response = await acknowledgeTestVoucher(
      await server.signIn(email),
      voucher,
    );

    expect(response.status).toBe(404);
  },
);
