import { createPaidBooking } from './builders.ts';
import {
  createTestHotel,
  DELUXE,
  LUXURY,
  PREMIUM,
  setUpRateCard,
} from './rateCards.ts';
import { readBody } from './serverClient.ts';
import type { TestUser } from './testServer.ts';

export function createTestDriver(staff: TestUser, overrides = {}) {
  return readBody(
    staff.post('/staff/drivers', {
      name: 'Imran Lone',
      phone: '98765 43225',
      vehicle: 'White Ertiga',
      ...overrides,
    }),
  );
}

export function postReservations(staff: TestUser, key: object, ...items) {
  return staff.post('/staff/reservations', { ...key, items });
}

/** Returns the booking's TripReservations. */
export function createTestReservations(staff: TestUser, booking, ...items) {
  return readBody(postReservations(staff, { bookingId: booking.id }, ...items));
}

export function reserveForDeparture(staff: TestUser, departure, ...items) {
  return readBody(
    postReservations(staff, { departureId: departure.id }, ...items),
  );
}

export function fetchReservations(staff: TestUser, booking) {
  return readBody(staff.get(`/staff/bookings/${booking.id}/reservations`));
}

export function fetchDepartureReservations(staff: TestUser, departure) {
  return readBody(staff.get(`/staff/departures/${departure.id}/reservations`));
}

export function patchReservation(staff: TestUser, reservation, changes) {
  return staff.patch(`/staff/reservations/${reservation.id}`, changes);
}

export function patchCost(staff: TestUser, reservation, changes) {
  return staff.patch(`/staff/reservations/${reservation.id}/cost`, changes);
}

export function saveTestArrival(client: TestUser, booking, overrides = {}) {
  return client.put(`/bookings/${booking.id}/arrival`, {
    flight: '6e 2134',
    time: '11:05 am',
    ...overrides,
  });
}

/**
 * Starts a server with a paid Deluxe booking of 2 adults, from 20 to 25 July 2027. Deluxe has 3
 * nights at Chinar Court and 2 at Lidder Lodge, and Luxury has 5 at Nigeen Lotus.
 */
export async function setUpSoldStays(departureOverrides = {}) {
  const fixture = await setUpRateCard({}, departureOverrides);
  const { staff, traveller, departure, editPackage } = fixture;
  const chinar = await createTestHotel(staff);
  const lidder = await createTestHotel(staff, {
    name: 'Lidder Lodge',
    location: 'Pahalgam',
  });
  const nigeen = await createTestHotel(staff, { name: 'Nigeen Lotus' });
  const deluxeStays = [
    { hotelId: chinar.id, nightCount: 3 },
    { hotelId: lidder.id, nightCount: 2 },
  ];
  const { tiers } = await readBody(
    editPackage({
      tiers: [
        { ...DELUXE, stays: deluxeStays },
        PREMIUM,
        { ...LUXURY, stays: [{ hotelId: nigeen.id, nightCount: 5 }] },
      ],
    }),
  );
  return {
    ...fixture,
    ...{ chinar, lidder, nigeen, luxury: tiers[2] },
    driver: await createTestDriver(staff),
    booking: await createPaidBooking(traveller, departure),
  };
}

/** The same, with both stays and the driver confirmed. */
export async function setUpReservedTrip() {
  const fixture = await setUpSoldStays();
  const { staff, booking, chinar, lidder, driver } = fixture;
  const status = 'confirmed';
  const { reservations } = await createTestReservations(
    staff,
    booking,
    { driverId: driver.id, status },
    { hotelId: chinar.id, endDate: '2027-07-23', status },
    { hotelId: lidder.id, startDate: '2027-07-23', status },
  );
  const [transport, firstStay, lastStay] = reservations;
  return { ...fixture, transport, firstStay, lastStay };
}
