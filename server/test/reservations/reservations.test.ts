import { expect, test } from 'vitest';
import { changeTestBooking } from '../support/changes.ts';
import { requestCancellation } from '../support/money.ts';
import { recordPushes } from '../support/push.ts';
import { raceOnRow } from '../support/races.ts';
import {
  createTestDriver,
  fetchReservations,
  patchReservation,
  postReservations,
  createTestReservations,
  reserveForDeparture,
  setUpReservedTrip,
  setUpSoldStays,
} from '../support/reservations.ts';
import {
  createAlternativeDeparture,
  fetchVoucher,
  saveTestOverride,
} from '../support/trips.ts';

test("transport defaults to the trip's days and the driver's vehicle", async () => {
  const { staff, booking, driver } = await setUpSoldStays();

  const trip = await createTestReservations(staff, booking, {
    driverId: driver.id,
  });

  expect(trip.reservations).toMatchObject([
    {
      startDate: '2027-07-20',
      endDate: '2027-07-25',
      vehicle: 'White Ertiga',
      status: 'to_request',
    },
  ]);
});

test('the voucher has the confirmed driver, and the nights of each stay', async () => {
  const { traveller, booking } = await setUpReservedTrip();

  expect(await fetchVoucher(traveller, booking)).toMatchObject({
    driver: { name: 'Imran Lone', phone: '+919876543225' },
    vehicle: 'White Ertiga',
    stays: [
      { name: 'Chinar Court', startDate: '2027-07-20', endDate: '2027-07-23' },
      { name: 'Lidder Lodge', address: 'Pahalgam', endDate: '2027-07-25' },
    ],
  });
});

test('a requested stay is not on the voucher', async () => {
  const { staff, traveller, booking, chinar } = await setUpSoldStays();

  await createTestReservations(staff, booking, {
    hotelId: chinar.id,
    status: 'requested',
  });

  expect((await fetchVoucher(traveller, booking)).stays).toEqual([]);
});

test("a booking's own stay replaces only the departure's stay that it covers", async () => {
  const { staff, traveller, departure, booking, chinar, lidder, nigeen } =
    await setUpSoldStays();
  const firstNights = { endDate: '2027-07-23', status: 'confirmed' };
  await reserveForDeparture(
    staff,
    departure,
    { hotelId: chinar.id, ...firstNights },
    { hotelId: lidder.id, startDate: '2027-07-23', status: 'confirmed' },
  );

  await createTestReservations(staff, booking, {
    hotelId: nigeen.id,
    ...firstNights,
  });

  expect((await fetchVoucher(traveller, booking)).stays).toMatchObject([
    { name: 'Nigeen Lotus' },
    { name: 'Lidder Lodge' },
  ]);
});

test('a second vehicle is on the voucher', async () => {
  const { staff, traveller, booking } = await setUpReservedTrip();
  const driver = await createTestDriver(staff, { name: 'Bilal Dar' });

  await createTestReservations(staff, booking, {
    driverId: driver.id,
    status: 'confirmed',
  });

  expect(await fetchVoucher(traveller, booking)).toMatchObject({
    driver: { name: 'Imran Lone' },
    otherTransport: [{ driver: { name: 'Bilal Dar' } }],
  });
});

test('confirming several reservations pushes once', async () => {
  const { server, staff, traveller, booking, chinar, driver } =
    await setUpSoldStays();
  const { reservations } = await createTestReservations(
    staff,
    booking,
    { hotelId: chinar.id },
    { driverId: driver.id },
  );
  const listPushes = await recordPushes(server, traveller);

  await staff.post('/staff/reservations/confirm', {
    reservationIds: reservations.map(({ id }) => id),
  });

  expect(await listPushes()).toMatchObject([
    { title: 'Your trip pass has been updated' },
  ]);
});

test('a replacement cancels the reservation that it replaces', async () => {
  const { staff, booking, transport } = await setUpReservedTrip();
  const driver = await createTestDriver(staff, { name: 'Bilal Dar' });

  const { reservations } = await createTestReservations(staff, booking, {
    driverId: driver.id,
    replacedId: transport.id,
  });

  expect(reservations.filter(({ kind }) => kind === 'transport')).toMatchObject(
    [
      { driver: { name: 'Imran Lone' }, status: 'cancelled' },
      { driver: { name: 'Bilal Dar' }, status: 'to_request' },
    ],
  );
});

test('two members who reserve the same stay at once create one', async () => {
  const { server, staff, booking, chinar } = await setUpSoldStays();
  const postStay = () =>
    postReservations(staff, { bookingId: booking.id }, { hotelId: chinar.id });

  await raceOnRow(server, { table: 'bookings', id: booking.id }, [
    postStay,
    postStay,
  ]);

  expect((await fetchReservations(staff, booking)).reservations).toHaveLength(
    1,
  );
});

test('a proposal from before a change of the booking is rejected', async () => {
  const { staff, booking, chinar } = await setUpSoldStays();
  const { version } = await fetchReservations(staff, booking);
  await changeTestBooking(staff, booking, { roomCount: 2 });

  const { body } = await postReservations(
    staff,
    { bookingId: booking.id, tripVersion: version },
    { hotelId: chinar.id, roomCount: 1 },
  );

  expect(body.code).toBe('trip_changed');
});

test('a stay needs a night', async () => {
  const { staff, firstStay } = await setUpReservedTrip();

  const { body } = await patchReservation(staff, firstStay, {
    endDate: '2027-07-20',
  });

  expect(body.fieldErrors).toEqual({
    endDate: 'Check-out must be after check-in.',
  });
});

test("an edit does not replace a colleague's cancellation unseen", async () => {
  const { staff, firstStay } = await setUpReservedTrip();
  await patchReservation(staff, firstStay, { status: 'cancelled' });

  const { body } = await patchReservation(staff, firstStay, {
    status: 'requested',
    expected: { status: 'confirmed' },
  });

  expect(body.code).toBe('edit_conflict');
});

test('nothing is reserved for a cancelled booking', async () => {
  const { staff, traveller, booking, chinar } = await setUpSoldStays();
  await requestCancellation(traveller, booking);

  const { body } = await postReservations(
    staff,
    { bookingId: booking.id },
    { hotelId: chinar.id },
  );

  expect(body.code).toBe('booking_ended');
});

test('a departure with a reservation cannot be deleted', async () => {
  const { server, staff, departure, chinar } = await setUpSoldStays();
  const emptyDeparture = await createAlternativeDeparture(server, departure);
  await reserveForDeparture(staff, emptyDeparture, { hotelId: chinar.id });

  const { body } = await staff.delete(`/staff/departures/${emptyDeparture.id}`);

  expect(body.code).toBe('has_reservations');
});

test("a driver typed by the first release's app replaces the reserved one, and keeps the stays", async () => {
  const { staff, booking } = await setUpReservedTrip();
  const { body } = await staff.get(
    `/staff/bookings/${booking.id}/voucher-override`,
  );

  await saveTestOverride(staff, booking, {
    driver: { name: 'Bilal', phone: '98765 43220' },
    stays: body.overrideDetails.stays,
  });

  expect((await fetchReservations(staff, booking)).reservations).toMatchObject([
    { driver: { name: 'Imran Lone' }, status: 'cancelled' },
    { hotel: { name: 'Chinar Court' }, status: 'confirmed' },
    { driver: { name: 'Bilal' }, status: 'confirmed' },
    { hotel: { name: 'Lidder Lodge' }, status: 'confirmed' },
  ]);
});

test("a hotel's new phone is pushed to its guests", async () => {
  const { server, staff, traveller, chinar } = await setUpReservedTrip();
  const listPushes = await recordPushes(server, traveller);

  await staff
    .patch(`/staff/hotels/${chinar.id}`, { phone: '98765 43226' })
    .expect(200);

  expect(await listPushes()).toMatchObject([
    { title: 'Your trip pass has been updated' },
  ]);
});
