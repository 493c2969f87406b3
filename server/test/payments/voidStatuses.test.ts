import { secondsInDay } from 'date-fns/constants';
import { expect, test } from 'vitest';
import { fetchItems, getUrlPath, readBody } from '../support/serverClient.ts';
import {
  createTestBooking,
  fetchBooking,
  fetchSeatsBooked,
  moveTestBooking,
  payTestBooking,
} from '../support/builders.ts';
import { setUpSplit, splitTestAdvance } from '../support/money.ts';
import {
  createTestStaffBooking,
  recordAndVoidCash,
  recordCashPayment,
  requestVoid,
  setUpStaffDeparture,
} from '../support/staffBuilders.ts';
import { createTestAdvisory } from '../support/trips.ts';

/** Starts a server with a traveller's booking and one cash payment for each amount. */
async function setUpCashPayments(amountsPaise: number[]) {
  const fixture = await setUpStaffDeparture();
  let booking = await createTestBooking(fixture.traveller, fixture.departure);
  for (const amountPaise of amountsPaise)
    booking = await recordCashPayment(fixture.staff, booking, amountPaise);
  return { ...fixture, booking, firstPayment: booking.payments[0] };
}

async function setUpVoidedAdvance() {
  const fixture = await setUpCashPayments([5_200_00]);
  return {
    ...fixture,
    booking: await readBody(requestVoid(fixture.staff, fixture.firstPayment)),
  };
}

test.each([
  [[5_200_00], [], ['pending_payment']],
  [[25_998_00], [], ['pending_payment']],
  [[5_200_00], ['confirmed'], ['pending_payment']],
  [[5_200_00, 20_798_00], [], ['pending_payment', 'advance_paid']],
  [[1_000_00, 24_998_00], [], ['pending_payment', 'advance_paid']],
  [
    [5_200_00, 5_200_00],
    ['confirmed', 'on_trip'],
    ['pending_payment', 'advance_paid', 'confirmed', 'on_trip'],
  ],
])(
  'voiding the first of the payments %j after the stages %j leaves the history %j',
  async (amountsPaise, statuses, expectedStatuses) => {
    const { server, staff, booking, firstPayment } =
      await setUpCashPayments(amountsPaise);
    await moveTestBooking(server, booking, statuses);

    const { status, stageHistory } = await readBody(
      requestVoid(staff, firstPayment),
    );

    expect(stageHistory.map((entry) => entry.status)).toEqual(expectedStatuses);
    expect(status).toBe(expectedStatuses.at(-1));
  },
);

test('a trip that has started stays so when its advance is voided', async () => {
  const { server, staff, booking, firstPayment } = await setUpCashPayments([
    5_200_00,
  ]);
  await moveTestBooking(server, booking, ['confirmed', 'on_trip']);

  const response = await requestVoid(staff, firstPayment);

  expect(response.body).toMatchObject({
    status: 'on_trip',
    duePaise: 25_998_00,
  });
});

test("a traveller's booking keeps its seats after its advance is voided", async () => {
  const { server, traveller, departure, booking } = await setUpVoidedAdvance();

  await server.advanceClock(30 * secondsInDay);

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    status: 'pending_payment',
    holdExpiresAt: null,
  });
  expect(await fetchSeatsBooked(server, departure)).toBe(2);
});

test('a phone booking past its deadline keeps its seats when its only payment is voided', async () => {
  const { server, staff, departure } = await setUpStaffDeparture();
  const { payments } = await recordCashPayment(
    staff,
    await createTestStaffBooking(staff, departure),
    1_000_00,
  );
  await server.advanceClock(2 * secondsInDay);

  await readBody(requestVoid(staff, payments[0]));
  await server.runBackgroundWork();

  expect(await fetchSeatsBooked(server, departure)).toBe(2);
});

test('the traveller can pay the advance of an indefinite hold days later', async () => {
  const { server, traveller, booking } = await setUpVoidedAdvance();
  await server.advanceClock(2 * secondsInDay);

  await payTestBooking(traveller, booking);

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    status: 'advance_paid',
    paidPaise: 5_200_00,
  });
});

test('the payment link of an indefinite hold asks for the advance', async () => {
  const { server, staff, booking } = await setUpVoidedAdvance();
  await server.advanceClock(2 * secondsInDay);
  const link = await readBody(
    staff.post(`/staff/bookings/${booking.id}/payment-link`),
  );

  const { text } = await server.guest.get(getUrlPath(link.url));

  expect(text).toContain('Pay ₹5,200');
});

test('staff see an indefinite hold as overdue from its due date', async () => {
  const { server, booking } = await setUpVoidedAdvance();
  await server.advanceClockTo('2027-07-13T00:00:00+05:30');

  const items = await fetchItems(
    await server.signInStaff(),
    '/staff/bookings?filter=overdue',
  );

  expect(items).toMatchObject([{ id: booking.id, overdueDays: 0 }]);
});

test('a closure gives an indefinite hold the choice instead of ending it', async () => {
  const { server, staff, traveller, booking } = await setUpVoidedAdvance();

  await createTestAdvisory(staff);
  await server.runBackgroundWork();

  const { needsClosureChoice } = await readBody(
    traveller.get(`/bookings/${booking.id}/advisories`),
  );
  expect(needsClosureChoice).toBe(true);
});

test('a closure counts an indefinite hold as unanswered, but not a hold that it ends', async () => {
  const { staff, traveller, departure } = await setUpVoidedAdvance();
  await createTestBooking(traveller, departure);

  const advisory = await createTestAdvisory(staff);

  expect(advisory.pendingCount).toBe(1);
});

test('an advance can be split again in the same shares after a void', async () => {
  const { server, traveller, booking } = await setUpSplit();
  await recordAndVoidCash(await server.signInStaff(), booking, 5_200_00);

  const shares = await splitTestAdvance(traveller, booking);

  expect(shares.map(({ status }) => status)).toEqual(['open', 'open', 'open']);
});
