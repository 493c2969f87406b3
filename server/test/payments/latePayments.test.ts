import { secondsInDay } from 'date-fns/constants';
import { expect, test } from 'vitest';
import {
  HOLD_SECONDS,
  settleTestPayment,
  fetchBooking,
} from '../support/builders.ts';
import { setUpAttempt } from '../support/money.ts';

async function payAfterHold(delaySeconds: number, departureOverrides = {}) {
  const { server, traveller, booking, payment } =
    await setUpAttempt(departureOverrides);
  await server.advanceClock(HOLD_SECONDS + delaySeconds);
  await settleTestPayment(traveller, payment);
  return fetchBooking(traveller, booking);
}

test('an advance that is 24 hours late reinstates the booking', async () => {
  const booking = await payAfterHold(secondsInDay);

  expect(booking.status).toBe('advance_paid');
});

test('an advance that is more than 24 hours late is refunded', async () => {
  const booking = await payAfterHold(secondsInDay + 1);

  expect(booking).toMatchObject({
    status: 'expired',
    refunds: [{ reason: 'late_payment', amountPaise: 5_200_00 }],
  });
});

test('a late advance is refunded once the whole total would be due', async () => {
  const booking = await payAfterHold(secondsInDay, { startDate: '2027-03-08' });

  expect(booking).toMatchObject({
    status: 'expired',
    refunds: [{ reason: 'late_payment', amountPaise: 5_200_00 }],
  });
});
