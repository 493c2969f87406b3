import { expect, test } from 'vitest';
import { createPaidBooking, createTestBooking } from '../support/builders.ts';
import { changeTestBooking } from '../support/changes.ts';
import { setUpRateCard } from '../support/rateCards.ts';
import {
  fetchDepartureReservations,
  fetchReservations,
  patchReservation,
  createTestReservations,
  reserveForDeparture,
  setUpReservedTrip,
  setUpSoldStays,
} from '../support/reservations.ts';

function listProposals({ proposedStays }) {
  return proposedStays.map(({ hotel, startDate, endDate, roomCount }) => [
    hotel.name,
    startDate,
    endDate,
    roomCount,
  ]);
}

test('the stays of the tier that was sold are proposed', async () => {
  const { staff, booking } = await setUpSoldStays();

  expect(listProposals(await fetchReservations(staff, booking))).toEqual([
    ['Chinar Court', '2027-07-20', '2027-07-23', 1],
    ['Lidder Lodge', '2027-07-23', '2027-07-25', 1],
  ]);
});

test('nights that are reserved, at any hotel, are not proposed', async () => {
  const { staff, booking, nigeen } = await setUpSoldStays();

  const trip = await createTestReservations(staff, booking, {
    hotelId: nigeen.id,
    endDate: '2027-07-24',
  });

  expect(listProposals(trip)).toEqual([
    ['Lidder Lodge', '2027-07-24', '2027-07-25', 1],
  ]);
});

test('the nights of a cancelled stay are proposed again', async () => {
  const { staff, lastStay } = await setUpReservedTrip();

  const { body } = await patchReservation(staff, lastStay, {
    status: 'cancelled',
  });

  expect(listProposals(body)).toEqual([
    ['Lidder Lodge', '2027-07-23', '2027-07-25', 1],
  ]);
});

test("a new tier's hotels are proposed", async () => {
  const { staff, booking, luxury } = await setUpReservedTrip();

  await changeTestBooking(staff, booking, { tierId: luxury.id });

  expect(listProposals(await fetchReservations(staff, booking))).toEqual([
    ['Nigeen Lotus', '2027-07-20', '2027-07-25', 1],
  ]);
});

test("a group's proposal adds up the rooms of its paid bookings", async () => {
  const { staff, traveller, departure } = await setUpSoldStays({
    fixedGroup: true,
  });
  await createPaidBooking(traveller, departure, { travellers: 4 });
  await createTestBooking(traveller, departure);

  expect(
    listProposals(await fetchDepartureReservations(staff, departure)),
  ).toEqual([
    ['Chinar Court', '2027-07-20', '2027-07-23', 3],
    ['Lidder Lodge', '2027-07-23', '2027-07-25', 3],
  ]);
});

test('a booking that sleeps with its group gets no proposal', async () => {
  const { staff, booking } = await setUpSoldStays({ fixedGroup: true });

  expect(listProposals(await fetchReservations(staff, booking))).toEqual([]);
});

test("a booking in another tier than its group's gets its own proposal", async () => {
  const { staff, traveller, departure, chinar, luxury } = await setUpSoldStays({
    fixedGroup: true,
  });
  await createPaidBooking(traveller, departure);
  const booking = await createPaidBooking(traveller, departure, {
    tierId: luxury.id,
  });
  await reserveForDeparture(staff, departure, { hotelId: chinar.id });

  expect(listProposals(await fetchReservations(staff, booking))).toEqual([
    ['Nigeen Lotus', '2027-07-20', '2027-07-25', 1],
  ]);
});

test('a trip reports that the operator has no saved driver', async () => {
  const { staff, traveller, departure } = await setUpRateCard();
  const booking = await createPaidBooking(traveller, departure);

  const { hasSavedDrivers } = await fetchReservations(staff, booking);

  expect(hasSavedDrivers).toBe(false);
});

test('a driver with another trip on those days is not offered', async () => {
  const { staff, traveller, departure } = await setUpReservedTrip();
  const otherBooking = await createPaidBooking(traveller, departure);

  const { freeDrivers } = await fetchReservations(staff, otherBooking);

  expect(freeDrivers).toEqual([]);
});
