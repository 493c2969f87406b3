import { expect, test } from 'vitest';
import {
  createTestBooking,
  fetchBooking,
  fetchSeatsBooked,
  HOLD_SECONDS,
  moveTestBooking,
  payTestBooking,
  setUpHold,
  setUpPaidBooking,
} from '../support/builders.ts';
import {
  fetchCancellationQuote,
  requestCancellation,
} from '../support/money.ts';
import { raceOnRow } from '../support/races.ts';

// The trip starts on 20 July; a day in India begins at 18:30 UTC.
test.each([
  {
    daysBefore: 30,
    instant: '2027-06-20T18:29:59Z',
    feePaise: 0,
    refundPaise: 25_998_00,
  },
  {
    daysBefore: 29,
    instant: '2027-06-20T18:30:00Z',
    feePaise: 5_200_00,
    refundPaise: 20_798_00,
  },
  {
    daysBefore: 15,
    instant: '2027-07-05T18:29:59Z',
    feePaise: 5_200_00,
    refundPaise: 20_798_00,
  },
  {
    daysBefore: 14,
    instant: '2027-07-05T18:30:00Z',
    feePaise: 12_999_00,
    refundPaise: 12_999_00,
  },
  {
    daysBefore: 7,
    instant: '2027-07-13T18:29:59Z',
    feePaise: 12_999_00,
    refundPaise: 12_999_00,
  },
  {
    daysBefore: 6,
    instant: '2027-07-13T18:30:00Z',
    feePaise: 25_998_00,
    refundPaise: 0,
  },
  {
    daysBefore: 0,
    instant: '2027-07-20T18:29:59Z',
    feePaise: 25_998_00,
    refundPaise: 0,
  },
])(
  '$daysBefore days before the start, the fee is $feePaise paise',
  async ({ instant, feePaise, refundPaise }) => {
    const { server, traveller, booking } = await setUpPaidBooking();
    await payTestBooking(traveller, booking);

    await server.advanceClockTo(instant);

    expect(await fetchCancellationQuote(traveller, booking)).toMatchObject({
      feePaise,
      refundPaise,
    });
  },
);

test('a fee above the paid amount leaves no refund and nothing owed', async () => {
  const { traveller, booking } = await setUpPaidBooking({
    startDate: '2027-03-11',
  });

  const response = await traveller.post(`/bookings/${booking.id}/cancel`);

  expect(response.body).toMatchObject({
    status: 'cancelled',
    paidPaise: 5_200_00,
    duePaise: 0,
    refunds: [],
  });
});

test('a cancellation by the operator has no fee', async () => {
  const { server, booking } = await setUpPaidBooking({
    startDate: '2027-03-03',
  });

  const refund = await requestCancellation(await server.signInStaff(), booking);

  expect(refund).toMatchObject({
    reason: 'operator_cancellation',
    amountPaise: 25_998_00,
  });
});

test("staff who cancel at the traveller's request charge the fee", async () => {
  const { server, booking } = await setUpPaidBooking({
    startDate: '2027-03-11',
  });
  const staff = await server.signInStaff();

  const response = await staff.get(
    `/bookings/${booking.id}/cancellation-quote?cancelledBy=traveller`,
  );

  expect(response.body).toMatchObject({ feePct: 50, refundPaise: 0 });
});

test('a booking keeps the policy that it was made under', async () => {
  const { server, traveller, booking } = await setUpPaidBooking();

  await server.context.pool.query(
    'UPDATE operator_settings SET refund_policy = $1',
    [JSON.stringify([{ minDaysBefore: 0, feePct: 100 }])],
  );

  expect((await fetchCancellationQuote(traveller, booking)).feePaise).toBe(0);
});

test('a cancellation is rejected when the refund differs from the one on the screen', async () => {
  const { server, traveller, booking } = await setUpPaidBooking();
  await server.advanceClockTo('2027-06-20T18:30:00Z');

  const response = await traveller.post(`/bookings/${booking.id}/cancel`, {
    expectedRefundPaise: 5_200_00,
  });

  expect(response.body).toEqual({
    code: 'refund_changed',
    message: 'The refund is now ₹0. Check it before you cancel.',
  });
});

test('cancelling a confirmed booking releases its seats', async () => {
  const { server, traveller, departure, booking } = await setUpPaidBooking();
  await moveTestBooking(server, booking, ['confirmed']);

  await requestCancellation(traveller, booking);

  expect(await fetchSeatsBooked(server, departure)).toBe(0);
});

test('a trip that has started cannot be cancelled', async () => {
  const { server, traveller, booking } = await setUpPaidBooking();
  await moveTestBooking(server, booking, ['confirmed', 'on_trip']);

  const response = await traveller.post(`/bookings/${booking.id}/cancel`);

  expect(response.body.code).toBe('trip_started');
});

test('two simultaneous cancellations release the seats and request the refund once', async () => {
  const { server, traveller, departure, booking } = await setUpPaidBooking();
  await createTestBooking(traveller, departure);
  const cancelBooking = () => traveller.post(`/bookings/${booking.id}/cancel`);

  await raceOnRow(server, { table: 'bookings', id: booking.id }, [
    cancelBooking,
    cancelBooking,
  ]);

  expect((await fetchBooking(traveller, booking)).refunds).toHaveLength(1);
  expect(await fetchSeatsBooked(server, departure)).toBe(2);
});

test('a hold that fails to expire does not block the holds after it', async () => {
  const { server, traveller, departure, booking } = await setUpHold();
  await server.advanceClock(1);
  const laterBooking = await createTestBooking(traveller, departure);
  await server.context.pool.query(
    `ALTER TABLE booking_status_changes ADD CHECK (booking_id <> '${booking.id}') NOT VALID`,
  );

  await server.advanceClock(HOLD_SECONDS);

  expect((await fetchBooking(traveller, laterBooking)).status).toBe('expired');
});
