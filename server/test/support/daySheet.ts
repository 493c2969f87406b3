import {
  createPaidBooking,
  createTestDeparture,
  createTestPackage,
} from './builders.ts';
import { createTestHotel } from './rateCards.ts';
import {
  createTestDriver,
  patchCost,
  createTestReservations,
} from './reservations.ts';
import { readBody } from './serverClient.ts';
import { setUpTrip } from './trips.ts';
import { startTestServer, type TestUser } from './testServer.ts';

/** `setUpTrip`, from 2 to 5 March, for an operator with one hotel and one driver. */
export async function setUpSuppliers(departureOverrides = {}) {
  const fixture = await setUpTrip({
    startDate: '2027-03-02',
    ...departureOverrides,
  });
  return {
    ...fixture,
    hotel: await createTestHotel(fixture.staff),
    driver: await createTestDriver(fixture.staff),
  };
}

/** Sets the cost of the newest matching reservation of a TripReservations, and returns it. */
export async function setCost(staff: TestUser, trip, kind: string, cost) {
  const reservation = trip.reservations.findLast((row) => row.kind === kind);
  await readBody(patchCost(staff, reservation, cost));
  return reservation;
}

/** A ₹27,000 booking from 20 July, with ₹10,700 of hotels and a ₹12,000 cab. */
export async function setUpCostedBooking() {
  const server = await startTestServer();
  const staff = await server.signInStaff();
  const traveller = await server.signIn();
  const { id: packageId } = await createTestPackage(server, {
    pricePerPersonPaise: 13_500_00,
  });
  const departure = await createTestDeparture(server, { packageId });
  const booking = await createPaidBooking(traveller, departure);
  const hotel = await createTestHotel(staff);
  const driver = await createTestDriver(staff);
  const trip = await createTestReservations(
    staff,
    booking,
    { hotelId: hotel.id, status: 'confirmed' },
    { driverId: driver.id, status: 'confirmed' },
  );
  return {
    server,
    staff,
    traveller,
    departure,
    booking,
    hotel,
    driver,
    stay: await setCost(staff, trip, 'stay', { costPaise: 10_700_00 }),
    transport: await setCost(staff, trip, 'transport', {
      costPaise: 12_000_00,
    }),
  };
}

export async function fetchParties(staff, date = '2027-03-02') {
  return (await readBody(staff.get(`/staff/day-sheet?date=${date}`))).parties;
}

/** The trip of `setUpSuppliers`, with its hotel and driver confirmed for every day. */
export async function setUpReservedTrip() {
  const fixture = await setUpSuppliers();
  await createTestReservations(
    fixture.staff,
    fixture.booking,
    { hotelId: fixture.hotel.id, status: 'confirmed' },
    { driverId: fixture.driver.id, status: 'confirmed' },
  );
  return fixture;
}

export function fetchToday(staff) {
  return readBody(staff.get('/staff/today'));
}
