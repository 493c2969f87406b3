import { buildBookingRequest } from './builders.ts';
import { setUpPackage } from './catalogueBuilders.ts';
import { readBody } from './serverClient.ts';
import type { TestServer, TestUser } from './testServer.ts';

/** By default: June to August 2027, 3 days of notice, and one booking a day. */
export function buildAvailability(overrides = {}) {
  return {
    startDate: '2027-06-01',
    endDate: '2027-08-31',
    noticeDays: 3,
    maxBookingsPerDay: 1,
    ...overrides,
  };
}

/** Starts a server with one any-date package and a signed-in traveller. */
export async function setUpAnyDate(availabilityOverrides = {}) {
  const fixture = await setUpPackage({
    availability: buildAvailability(availabilityOverrides),
  });
  return { ...fixture, traveller: await fixture.server.signIn() };
}

/** For 20 July 2027 by default. `holdExpiresAt` is read only by the staff route. */
export function buildAnyDateRequest(travelPackage, overrides = {}) {
  return buildBookingRequest(
    {},
    {
      packageId: travelPackage.id,
      startDate: '2027-07-20',
      holdExpiresAt: '2027-03-02T04:30:00Z',
      ...overrides,
    },
  );
}

export function postAnyDateBooking(
  client: TestUser,
  travelPackage,
  overrides = {},
) {
  return client.post(
    '/bookings',
    buildAnyDateRequest(travelPackage, overrides),
  );
}

export function createAnyDateBooking(
  client: TestUser,
  travelPackage,
  overrides = {},
) {
  return readBody(postAnyDateBooking(client, travelPackage, overrides));
}

export function postStaffAnyDateBooking(
  staff: TestUser,
  travelPackage,
  overrides = {},
) {
  return staff.post(
    '/staff/bookings',
    buildAnyDateRequest(travelPackage, overrides),
  );
}

/** Starts a server on which a traveller's hold fills 20 July 2027. */
export async function setUpFullDay() {
  const fixture = await setUpAnyDate();
  return {
    ...fixture,
    booking: await createAnyDateBooking(
      fixture.traveller,
      fixture.travelPackage,
    ),
    otherTraveller: await fixture.server.signIn('other@example.com'),
  };
}

export async function countDepartures(server: TestServer) {
  const { rows } = await server.context.pool.query(
    'SELECT count(*) FROM departures',
  );
  return rows[0].count;
}
