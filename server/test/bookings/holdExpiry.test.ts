import { expect, test } from 'vitest';
import {
  fetchBooking,
  fetchSeatsBooked,
  HOLD_SECONDS,
  setUpHold,
  setUpPaidBooking,
} from '../support/builders.ts';

test('a hold is still open one second before it ends', async () => {
  const { server, traveller, booking } = await setUpHold();

  await server.advanceClock(HOLD_SECONDS - 1);

  expect((await fetchBooking(traveller, booking)).status).toBe(
    'pending_payment',
  );
});

test('an unpaid hold expires after 15 minutes and releases its seats', async () => {
  const { server, traveller, departure, booking } = await setUpHold();

  await server.advanceClock(HOLD_SECONDS);

  expect((await fetchBooking(traveller, booking)).status).toBe('expired');
  expect(await fetchSeatsBooked(server, departure)).toBe(0);
});

test('two simultaneous sweeps expire a hold once', async () => {
  const { server, traveller, booking } = await setUpHold();
  server.context.clock.advance(HOLD_SECONDS);

  await Promise.all([server.runBackgroundWork(), server.runBackgroundWork()]);

  const { stageHistory } = await fetchBooking(traveller, booking);
  expect(stageHistory).toEqual([
    { status: 'pending_payment', at: '2027-03-01T04:30:00.000Z' },
    { status: 'expired', at: '2027-03-01T04:45:00.000Z' },
  ]);
});

test('a booking whose advance is paid does not expire', async () => {
  const { server, traveller, booking } = await setUpPaidBooking();

  await server.advanceClock(HOLD_SECONDS);

  expect((await fetchBooking(traveller, booking)).status).toBe('advance_paid');
});

test('a payment cannot start once the hold has ended, even before the sweep', async () => {
  const { server, traveller, booking } = await setUpHold();
  server.context.clock.advance(HOLD_SECONDS);

  const response = await traveller.post('/payments', {
    bookingId: booking.id,
    method: 'upi',
  });

  expect(response.body.code).toBe('hold_expired');
});
