import { readBody } from './serverClient.ts';
import {
  startTestServer,
  type TestServer,
  type TestUser,
} from './testServer.ts';

export const HOLD_SECONDS = 15 * 60;
export const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

// The defaults are the standard example: 2 × ₹12,999 = ₹25,998, of which ₹5,200 is
// the advance and ₹20,798 the balance, on a departure that starts on 20 July 2027.

export function buildPackageInput(overrides = {}) {
  return {
    title: 'Dal Lake Romance',
    category: 'honeymoon',
    days: 4,
    pricePerPersonPaise: 12_999_00,
    itinerary: [{ day: 1, text: 'A shikara ride at sunset.' }],
    inclusions: ['Houseboat'],
    destinationIds: ['srinagar', 'dal-lake'],
    images: [],
    active: true,
    ...overrides,
  };
}

export async function createTestPackage(server: TestServer, overrides = {}) {
  const staff = await server.signInStaff();
  return readBody(staff.post('/staff/packages', buildPackageInput(overrides)));
}

export async function createTestDeparture(server: TestServer, overrides = {}) {
  const staff = await server.signInStaff();
  return readBody(
    staff.post('/staff/departures', {
      packageId: overrides.packageId ?? (await createTestPackage(server)).id,
      startDate: '2027-07-20',
      seatsTotal: 10,
      fixedGroup: false,
      ...overrides,
    }),
  );
}

export function buildBookingRequest(
  departure,
  { travellers = 2, ...overrides } = {},
) {
  return {
    departureId: departure.id,
    travellers,
    travellerNames: [
      'Aarav Sharma',
      ...Array(travellers - 1).fill('Meera Sharma'),
    ],
    leadPhone: '98765 43210',
    ...overrides,
  };
}

export function createTestBooking(
  traveller: TestUser,
  departure,
  overrides = {},
) {
  return readBody(
    traveller.post('/bookings', buildBookingRequest(departure, overrides)),
  );
}

export function startTestPayment(traveller: TestUser, booking, overrides = {}) {
  return readBody(
    traveller.post('/payments', {
      bookingId: booking.id,
      method: 'upi',
      ...overrides,
    }),
  );
}

export function settleTestPayment(
  client: TestUser,
  payment,
  status = 'succeeded',
) {
  return readBody(
    client.post(`/dev/payments/${payment.providerRef}`, { status }),
  );
}

/** Pays what is due now: the advance, or else the balance. */
export async function payTestBooking(
  traveller: TestUser,
  booking,
  overrides = {},
) {
  const payment = await startTestPayment(traveller, booking, overrides);
  await settleTestPayment(traveller, payment);
  return payment;
}

export async function moveTestBooking(
  server: TestServer,
  booking,
  statuses: string[],
) {
  const staff = await server.signInStaff();
  for (const status of statuses) {
    await readBody(
      staff.post(`/staff/bookings/${booking.id}/stage`, { status }),
    );
  }
}

export async function createPaidBooking(
  traveller: TestUser,
  departure,
  overrides = {},
) {
  const booking = await createTestBooking(traveller, departure, overrides);
  await payTestBooking(traveller, booking);
  return booking;
}

export async function createFullyPaidBooking(
  traveller: TestUser,
  departure,
  overrides = {},
) {
  const booking = await createPaidBooking(traveller, departure, overrides);
  await payTestBooking(traveller, booking, { method: 'card' });
  return booking;
}

export async function createCompletedBooking(
  server: TestServer,
  traveller: TestUser,
  departure,
) {
  const booking = await createFullyPaidBooking(traveller, departure);
  await moveTestBooking(server, booking, ['confirmed', 'on_trip', 'completed']);
  return booking;
}

export function fetchBooking(client: TestUser, booking) {
  return readBody(client.get(`/bookings/${booking.id}`));
}

export async function fetchWalletPaise(client: TestUser) {
  return (await readBody(client.get('/me'))).walletPaise;
}

export async function fetchSeatsBooked(server: TestServer, departure) {
  const { rows } = await server.context.pool.query(
    'SELECT seats_booked FROM departures WHERE id = $1',
    [departure.id],
  );
  return rows[0].seats_booked;
}

/** Starts a server with one departure and a signed-in traveller. */
export async function setUpDeparture(departureOverrides = {}) {
  const server = await startTestServer();
  const departure = await createTestDeparture(server, departureOverrides);
  return { server, departure, traveller: await server.signIn() };
}

/** Starts a server with one unpaid booking. */
export async function setUpHold(departureOverrides = {}) {
  const fixture = await setUpDeparture(departureOverrides);
  return {
    ...fixture,
    booking: await createTestBooking(fixture.traveller, fixture.departure),
  };
}

/** Starts a server with one booking whose advance was paid by UPI. */
export async function setUpPaidBooking(departureOverrides = {}) {
  const fixture = await setUpHold(departureOverrides);
  return {
    ...fixture,
    payment: await payTestBooking(fixture.traveller, fixture.booking),
  };
}
