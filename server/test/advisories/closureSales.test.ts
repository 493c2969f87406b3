import { expect, test } from 'vitest';
import { fetchItems, readBody } from '../support/serverClient.ts';
import {
  buildBookingRequest,
  createPaidBooking,
  createTestBooking,
  createTestDeparture,
  createTestPackage,
  fetchBooking,
  fetchSeatsBooked,
  moveTestBooking,
  payTestBooking,
  settleTestPayment,
  setUpHold,
  startTestPayment,
} from '../support/builders.ts';
import {
  payTestLink,
  requestCancellation,
  setUpSplit,
} from '../support/money.ts';
import {
  createTestAdvisory,
  liftTestAdvisory,
  setUpTrip,
} from '../support/trips.ts';
import {
  setUpAnyDate,
  setUpFullDay,
  postAnyDateBooking,
} from '../support/anyDate.ts';

function fetchPreview(staff) {
  return readBody(
    staff.get('/staff/closure-preview').query({
      destinationId: 'dal-lake',
      startDate: '2027-07-15',
      endDate: '2027-07-25',
    }),
  );
}

test('the preview sums bookings, travellers and money across packages', async () => {
  const { server, staff, traveller } = await setUpTrip();
  const { id: packageId } = await createTestPackage(server, {
    title: 'Sacred Srinagar',
    pricePerPersonPaise: 10_000_00,
  });
  const departure = await createTestDeparture(server, { packageId });
  await createPaidBooking(traveller, departure, { travellers: 3 });

  expect(await fetchPreview(staff)).toMatchObject({
    departureCount: 2,
    bookingCount: 2,
    travellerCount: 5,
    paidPaise: 11_200_00,
    duePaise: 44_798_00,
    packages: [
      { packageTitle: 'Dal Lake Romance', paidPaise: 5_200_00 },
      { packageTitle: 'Sacred Srinagar', paidPaise: 6_000_00 },
    ],
  });
});

test('the preview counts holds and started trips separately', async () => {
  const { server, staff, traveller, departure, booking } = await setUpTrip();
  await moveTestBooking(server, booking, ['confirmed', 'on_trip']);
  await createTestBooking(traveller, departure);

  expect(await fetchPreview(staff)).toMatchObject({
    departureCount: 1,
    bookingCount: 0,
    holdCount: 1,
    onTripTravellerCount: 2,
  });
});

test('the preview omits cancelled bookings', async () => {
  const { staff, traveller, booking } = await setUpTrip();
  await requestCancellation(traveller, booking);

  expect(await fetchPreview(staff)).toMatchObject({
    bookingCount: 0,
    paidPaise: 0,
  });
});

test.for([
  ['2027-07-11', 0],
  ['2027-07-12', 1],
  ['2027-07-25', 1],
  ['2027-07-26', 0],
])(
  'a 4-day trip from %s counts %i times in a preview of 15–25 July',
  async ([startDate, expectedCount]) => {
    const { staff } = await setUpTrip({ startDate });

    expect((await fetchPreview(staff)).bookingCount).toBe(expectedCount);
  },
);

test('a closure stops sales', async () => {
  const { staff, traveller, departure } = await setUpTrip();
  await createTestAdvisory(staff);

  const { body } = await traveller.post(
    '/bookings',
    buildBookingRequest(departure),
  );

  expect(body.code).toBe('sales_closed');
});

test('lifting a closure reopens sales', async () => {
  const { staff, traveller, departure } = await setUpTrip();
  await liftTestAdvisory(staff, await createTestAdvisory(staff));

  const response = await traveller.post(
    '/bookings',
    buildBookingRequest(departure),
  );

  expect(response.status).toBe(201);
});

test('a closure rejects payment for a hold at once', async () => {
  const { server, traveller, booking } = await setUpHold();
  await createTestAdvisory(await server.signInStaff());

  const { body } = await traveller.post('/payments', {
    bookingId: booking.id,
    method: 'upi',
  });

  expect(body.code).toBe('hold_expired');
});

test('a closure expires a part-paid hold and refunds its payer', async () => {
  const { server, traveller, departure, booking, shares } = await setUpSplit();
  await payTestLink(server, shares[0]);

  await createTestAdvisory(await server.signInStaff());
  await server.runBackgroundWork();

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    status: 'expired',
    refunds: [{ amountPaise: 1_734_00 }],
  });
  expect(await fetchSeatsBooked(server, departure)).toBe(0);
});

test('an advance that arrives after the closure expired its hold is refunded', async () => {
  const { server, traveller, booking } = await setUpHold();
  const payment = await startTestPayment(traveller, booking);
  await createTestAdvisory(await server.signInStaff());
  await server.runBackgroundWork();

  await settleTestPayment(traveller, payment);

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    status: 'expired',
    refunds: [{ amountPaise: 5_200_00 }],
  });
});

test('an advance that arrives before the expiry task gets the choice', async () => {
  const { server, traveller, booking } = await setUpHold();
  const staff = await server.signInStaff();
  const payment = await startTestPayment(traveller, booking);
  const { id } = await createTestAdvisory(staff);

  await settleTestPayment(traveller, payment);

  expect(
    await fetchItems(staff, `/staff/advisories/${id}/bookings`),
  ).toMatchObject([{ id: booking.id, answer: 'pending' }]);
});

test('an advisory that is not a closure keeps a hold', async () => {
  const { server, traveller, booking } = await setUpHold();

  await createTestAdvisory(await server.signInStaff(), { isClosure: false });
  await server.runBackgroundWork();

  expect((await fetchBooking(traveller, booking)).status).toBe(
    'pending_payment',
  );
});

test('the preview counts the start dates of an any-date package without bookings', async () => {
  const { staff } = await setUpAnyDate();

  expect(await fetchPreview(staff)).toMatchObject({
    departureCount: 0,
    anyDateCount: 14,
    packages: [{ packageTitle: 'Dal Lake Romance' }],
  });
});

test('the preview counts a private trip as a booking, and not as a departure', async () => {
  const { staff, traveller, booking } = await setUpFullDay();
  await payTestBooking(traveller, booking);

  expect(await fetchPreview(staff)).toMatchObject({
    departureCount: 0,
    bookingCount: 1,
  });
});

test.for([
  ['2027-07-11', 201],
  ['2027-07-12', 409],
  ['2027-07-25', 409],
  ['2027-07-26', 201],
])(
  'under a closure, a private trip from %s gets %i',
  async ([startDate, status]) => {
    const { staff, traveller, travelPackage } = await setUpAnyDate();
    await createTestAdvisory(staff);

    await postAnyDateBooking(traveller, travelPackage, { startDate }).expect(
      status,
    );
  },
);

test('a closure ends the unpaid hold of a private trip', async () => {
  const { server, staff, traveller, booking } = await setUpFullDay();

  await createTestAdvisory(staff);
  await server.runBackgroundWork();

  expect((await fetchBooking(traveller, booking)).status).toBe('expired');
});
