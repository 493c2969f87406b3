import { readBody } from './serverClient.ts';
import { createTestDeparture, setUpPaidBooking } from './builders.ts';
import type { TestServer, TestUser } from './testServer.ts';

/** Adds a departure of the same package, by default on 20 August 2027. */
export function createAlternativeDeparture(
  server: TestServer,
  { packageId },
  overrides = {},
) {
  return createTestDeparture(server, {
    packageId,
    startDate: '2027-08-20',
    ...overrides,
  });
}

export function requestReschedule(client: TestUser, booking, departure) {
  return client.post(`/bookings/${booking.id}/reschedule`, {
    departureId: departure.id,
  });
}

/** The default is a closure that covers the standard departure. */
export function buildAdvisoryInput(overrides = {}) {
  return {
    destinationId: 'dal-lake',
    text: 'The lake is in flood.',
    startDate: '2027-07-15',
    endDate: '2027-07-25',
    isClosure: true,
    ...overrides,
  };
}

export function createTestAdvisory(staff: TestUser, overrides = {}) {
  return readBody(
    staff.post('/staff/advisories', buildAdvisoryInput(overrides)),
  );
}

export function editTestAdvisory(staff: TestUser, advisory, overrides = {}) {
  return staff.put(
    `/staff/advisories/${advisory.id}`,
    buildAdvisoryInput(overrides),
  );
}

export function liftTestAdvisory(staff: TestUser, advisory) {
  return readBody(staff.post(`/staff/advisories/${advisory.id}/lift`));
}

export function saveTestVoucher(client: TestUser, departure, overrides = {}) {
  return client.put(`/staff/departures/${departure.id}/voucher`, {
    pickup: { time: '10:30', location: 'Srinagar airport' },
    driver: { name: 'Bilal', phone: '98765 43220' },
    vehicle: 'White Innova',
    stays: [
      { name: 'Lotus Houseboat', address: 'Ghat 9', phone: '0194 250 1234' },
    ],
    ...overrides,
  });
}

export function saveTestOverride(client: TestUser, booking, input: object) {
  return client.put(`/staff/bookings/${booking.id}/voucher-override`, input);
}

export function fetchVoucher(client: TestUser, booking) {
  return readBody(client.get(`/bookings/${booking.id}/voucher`));
}

export function acknowledgeTestVoucher(
  client: TestUser,
  { bookingId, version },
) {
  return client.put(`/bookings/${bookingId}/voucher/acknowledgement`, {
    version,
  });
}

/** Starts a server with one paid booking and a signed-in member of staff. */
export async function setUpTrip(departureOverrides = {}) {
  const fixture = await setUpPaidBooking(departureOverrides);
  return { ...fixture, staff: await fixture.server.signInStaff() };
}

/** Starts a server with a paid booking on `from` and an empty departure on `to`. */
export async function setUpReschedule({
  from = '2027-07-20',
  to = '2027-08-20',
} = {}) {
  const fixture = await setUpTrip({ startDate: from });
  const { server, departure } = fixture;
  return {
    ...fixture,
    target: await createAlternativeDeparture(server, departure, {
      startDate: to,
    }),
  };
}
