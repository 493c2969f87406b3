import { expect, test } from 'vitest';
import {
  setUpFullDay,
  postAnyDateBooking,
  countDepartures,
  postStaffAnyDateBooking,
  createAnyDateBooking,
  setUpAnyDate,
} from '../support/anyDate.ts';
import {
  HOLD_SECONDS,
  startTestPayment,
  settleTestPayment,
  fetchBooking,
} from '../support/builders.ts';
import { requestCancellation } from '../support/money.ts';
import { raceOnRow } from '../support/races.ts';

test('an unpaid hold fills a day', async () => {
  const { server, otherTraveller, travelPackage } = await setUpFullDay();

  const response = await postAnyDateBooking(otherTraveller, travelPackage);

  expect(response.status).toBe(409);
  expect(response.body).toMatchObject({
    code: 'day_full',
    fieldErrors: {
      startDate: 'This date is fully booked. Please choose another.',
    },
  });
  expect(await countDepartures(server)).toBe(1);
});

test('the limit binds staff too', async () => {
  const { staff, travelPackage } = await setUpFullDay();

  await postStaffAnyDateBooking(staff, travelPackage).expect(409);
});

test('a full day leaves the next day open', async () => {
  const { otherTraveller, travelPackage } = await setUpFullDay();

  await postAnyDateBooking(otherTraveller, travelPackage, {
    startDate: '2027-07-21',
  }).expect(201);
});

test('a quote for a full day has no seats left', async () => {
  const { server, travelPackage } = await setUpFullDay();

  const response = await server.guest.get(
    `/quotes?packageId=${travelPackage.id}&startDate=2027-07-20&travellers=2`,
  );

  expect(response.body.seatsLeft).toBe(0);
});

test('an expired hold opens the day', async () => {
  const { server, otherTraveller, travelPackage } = await setUpFullDay();

  await server.advanceClock(HOLD_SECONDS);

  await postAnyDateBooking(otherTraveller, travelPackage).expect(201);
});

test('a booking that is cancelled and then outlives its hold makes room for one', async () => {
  const { server, traveller, otherTraveller, travelPackage, booking } =
    await setUpFullDay();

  await requestCancellation(traveller, booking);
  await server.advanceClock(HOLD_SECONDS);

  await postAnyDateBooking(otherTraveller, travelPackage).expect(201);
  await postAnyDateBooking(otherTraveller, travelPackage).expect(409);
});

async function setUpExpiredAttempt() {
  const fixture = await setUpFullDay();
  const payment = await startTestPayment(fixture.traveller, fixture.booking);
  await fixture.server.advanceClock(HOLD_SECONDS);
  return { ...fixture, payment };
}

test('a late advance reinstates its booking on an open day', async () => {
  const { traveller, booking, payment } = await setUpExpiredAttempt();

  await settleTestPayment(traveller, payment);

  expect((await fetchBooking(traveller, booking)).status).toBe('advance_paid');
});

test('a late advance is refunded when its date is no longer offered', async () => {
  const { staff, traveller, travelPackage, booking, payment } =
    await setUpExpiredAttempt();
  await staff.patch(`/staff/packages/${travelPackage.id}`, {
    availability: null,
  });

  await settleTestPayment(traveller, payment);

  expect((await fetchBooking(traveller, booking)).status).toBe('expired');
});

test('a late advance is refunded when it loses the day to a concurrent booking', async () => {
  const { server, traveller, otherTraveller, travelPackage, booking, payment } =
    await setUpExpiredAttempt();

  await raceOnRow(server, { table: 'packages', id: travelPackage.id }, [
    () => createAnyDateBooking(otherTraveller, travelPackage),
    () => settleTestPayment(traveller, payment),
  ]);

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    status: 'expired',
    refunds: [{ reason: 'late_payment', amountPaise: 5_200_00 }],
  });
});

test('of two concurrent bookings for the last place of a day, one succeeds', async () => {
  const { server, staff, traveller, travelPackage } = await setUpAnyDate();

  const responses = await raceOnRow(
    server,
    { table: 'packages', id: travelPackage.id },
    [
      () => postAnyDateBooking(traveller, travelPackage),
      () => postStaffAnyDateBooking(staff, travelPackage),
    ],
  );

  expect(responses.map(({ status }) => status)).toEqual([201, 409]);
});
