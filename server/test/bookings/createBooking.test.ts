import { expect, test } from 'vitest';
import {
  buildBookingRequest,
  createTestBooking,
  fetchSeatsBooked,
  setUpDeparture,
} from '../support/builders.ts';

test('prices two travellers with a 20% advance, rounded up to the rupee', async () => {
  const { traveller, departure } = await setUpDeparture();

  const response = await traveller.post(
    '/bookings',
    buildBookingRequest(departure),
  );

  expect(response.body).toMatchObject({
    totalPaise: 25_998_00,
    advancePaise: 5_200_00,
  });
});

test('sets the balance due 7 days before the start', async () => {
  const { traveller, departure } = await setUpDeparture({
    startDate: '2027-07-20',
  });

  const booking = await createTestBooking(traveller, departure);

  expect(booking.balanceDueDate).toBe('2027-07-13');
});

test('takes 20% for a departure exactly 7 days away', async () => {
  const { traveller, departure } = await setUpDeparture({
    startDate: '2027-03-08',
  });

  const booking = await createTestBooking(traveller, departure);

  expect(booking).toMatchObject({
    advancePaise: 5_200_00,
    balanceDueDate: '2027-03-01',
  });
});

test('takes the whole total for a departure under 7 days away', async () => {
  const { traveller, departure } = await setUpDeparture({
    startDate: '2027-03-07',
  });

  const booking = await createTestBooking(traveller, departure);

  expect(booking).toMatchObject({
    advancePaise: 25_998_00,
    balanceDueDate: '2027-03-01',
  });
});

test('counts a hold in the booked seats', async () => {
  const { server, traveller, departure } = await setUpDeparture();

  await createTestBooking(traveller, departure, { travellers: 3 });

  expect(await fetchSeatsBooked(server, departure)).toBe(3);
});

test('rejects more travellers than there are seats', async () => {
  const { traveller, departure } = await setUpDeparture({ seatsTotal: 1 });

  const response = await traveller.post(
    '/bookings',
    buildBookingRequest(departure),
  );

  expect(response.status).toBe(409);
  expect(response.body.message).toBe('Only 1 seats left');
});

test('closes sales when the start date begins in India', async () => {
  const { server, traveller, departure } = await setUpDeparture({
    startDate: '2027-03-02',
  });
  await server.advanceClockTo('2027-03-01T18:30:00Z');

  const response = await traveller.post(
    '/bookings',
    buildBookingRequest(departure),
  );

  expect(response.body.code).toBe('sales_closed');
});

test('books nothing when the expected total is out of date', async () => {
  const { server, traveller, departure } = await setUpDeparture();

  const response = await traveller.post(
    '/bookings',
    buildBookingRequest(departure, { expectedTotalPaise: 20_000_00 }),
  );

  expect(response.body.message).toBe(
    'The price has changed. The total is now ₹25,998.',
  );
  expect(await fetchSeatsBooked(server, departure)).toBe(0);
});

test.each([
  ['98765 43210', '+919876543210'],
  ['+91-98765-43210', '+919876543210'],
  ['098765 43210', '+919876543210'],
  ['+44 7911 123456', '+447911123456'],
])('stores the phone number %s as %s', async (leadPhone, expectedPhone) => {
  const { traveller, departure } = await setUpDeparture();

  const booking = await createTestBooking(traveller, departure, { leadPhone });

  expect(booking.leadPhone).toBe(expectedPhone);
});

test('keeps names in any script as typed', async () => {
  const { traveller, departure } = await setUpDeparture();
  const travellerNames = ['आरव शर्मा', 'ثنا قریشی', `D'Souza, "Joe" {Jr}`];

  const booking = await createTestBooking(traveller, departure, {
    travellers: 3,
    travellerNames,
  });

  expect(booking.travellerNames).toEqual(travellerNames);
});

test.each([
  [
    { leadPhone: '1234567890' },
    { leadPhone: 'Enter a mobile number, such as 98765 43210.' },
  ],
  [
    { travellerNames: ['Aarav', '  '] },
    { 'travellerNames.1': 'Enter a name.' },
  ],
  [
    { travellerNames: ['Aarav'] },
    { travellerNames: 'Enter a name for each traveller.' },
  ],
])('reports %j at its field', async (overrides, expectedFieldErrors) => {
  const { traveller, departure } = await setUpDeparture();

  const response = await traveller.post(
    '/bookings',
    buildBookingRequest(departure, overrides),
  );

  expect(response.status).toBe(400);
  expect(response.body.fieldErrors).toEqual(expectedFieldErrors);
});
