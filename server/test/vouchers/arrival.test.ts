import { expect, test } from 'vitest';
import { requestCancellation } from '../support/money.ts';
import { recordPushes } from '../support/push.ts';
import { fetchReservations, saveTestArrival } from '../support/reservations.ts';
import { fetchVoucher, saveTestVoucher, setUpTrip } from '../support/trips.ts';

const ARRIVAL = { flight: '6E 2134', time: '11:05' };

test("a traveller's arrival is on the voucher and reaches staff", async () => {
  const { staff, traveller, booking } = await setUpTrip();

  await saveTestArrival(traveller, booking);

  expect((await fetchVoucher(traveller, booking)).arrival).toEqual(ARRIVAL);
  expect((await fetchReservations(staff, booking)).parties).toMatchObject([
    { arrival: ARRIVAL },
  ]);
});

test('an arrival can be removed', async () => {
  const { traveller, booking } = await setUpTrip();
  await saveTestArrival(traveller, booking);

  await traveller.delete(`/bookings/${booking.id}/arrival`);

  expect((await fetchVoucher(traveller, booking)).arrival).toBeUndefined();
});

test("another traveller's booking is not found", async () => {
  const { server, booking } = await setUpTrip();
  const otherTraveller = await server.signIn('zoya@example.com');

  expect((await saveTestArrival(otherTraveller, booking)).status).toBe(404);
});

test('staff are told once when the trip already has a driver', async () => {
  const { server, staff, traveller, departure, booking } = await setUpTrip();
  await saveTestVoucher(staff, departure);
  const listPushes = await recordPushes(server, staff);

  await saveTestArrival(traveller, booking);
  await saveTestArrival(traveller, booking);

  expect(await listPushes()).toMatchObject([{ title: 'Arrival changed' }]);
});

test("a cancelled booking's arrival is rejected in the request's language", async () => {
  const { traveller, booking } = await setUpTrip();
  await requestCancellation(traveller, booking);

  const { body } = await saveTestArrival(traveller, booking).set(
    'Accept-Language',
    'hi',
  );

  expect(body.message).toContain('यह बुकिंग खत्म हो चुकी है');
});
