import { expect, test } from 'vitest';
import {
  setUpPaidBooking,
  fetchBooking,
  payTestBooking,
} from '../support/builders.ts';
import {
  requestCancellation,
  cancelAndRefund,
  adjustWallet,
  fetchCancellationQuote,
} from '../support/money.ts';
import { recordCashPayment } from '../support/staffBuilders.ts';
import { setUpTrip } from '../support/trips.ts';

test('a live booking is charged its total', async () => {
  const { traveller, booking } = await setUpPaidBooking();

  const { statement } = await fetchBooking(traveller, booking);

  expect(statement).toMatchObject({
    chargedPaise: 25_998_00,
    receivedPaise: 5_200_00,
    duePaise: 20_798_00,
    entries: [
      {
        kind: 'payment',
        channel: 'upi',
        amountPaise: 5_200_00,
        movedOn: '2027-03-01',
      },
    ],
  });
});

test('a cancelled booking is charged its fee, and owed the rest', async () => {
  const { traveller, booking } = await setUpPaidBooking({
    startDate: '2027-03-21',
  });
  await payTestBooking(traveller, booking);
  await requestCancellation(traveller, booking);

  const { statement } = await fetchBooking(traveller, booking);

  expect(statement).toMatchObject({
    chargedPaise: 5_200_00,
    feePaise: 5_200_00,
    receivedPaise: 25_998_00,
    refundedPaise: 0,
    refundOwedPaise: 20_798_00,
    duePaise: 0,
  });
});

test('a returned refund is no longer owed', async () => {
  const { server, traveller, booking } = await setUpPaidBooking();

  const { statement } = await cancelAndRefund(server, traveller, booking);

  expect(statement).toMatchObject({
    chargedPaise: 0,
    refundedPaise: 5_200_00,
    refundOwedPaise: 0,
  });
});

test('spent rewards are kept apart from the fee', async () => {
  const { server, traveller, booking } = await setUpPaidBooking();
  await adjustWallet(server, traveller, -104_00);

  const { statement } = await cancelAndRefund(server, traveller, booking);

  expect(statement).toMatchObject({ feePaise: 0, spentRewardsPaise: 104_00 });
});

test('a remainder under ₹1 is waived', async () => {
  const { staff, booking } = await setUpTrip();

  const { statement } = await recordCashPayment(staff, booking, 20_797_50);

  expect(statement).toMatchObject({ waivedPaise: 50, duePaise: 0 });
});

test('the cancellation quote limits the kept fee to what is paid', async () => {
  const { traveller, booking } = await setUpPaidBooking({
    startDate: '2027-03-11',
  });

  expect(await fetchCancellationQuote(traveller, booking)).toMatchObject({
    feePaise: 12_999_00,
    keptFeePaise: 5_200_00,
    refundPaise: 0,
  });
});

test.each([
  'UPDATE ledger_entries SET amount_paise = 1',
  'DELETE FROM ledger_entries',
  'UPDATE booking_lines SET quantity = 1, amount_paise = unit_price_paise',
  'DELETE FROM booking_lines',
])('PostgreSQL rejects "%s"', async (statement) => {
  const { server } = await setUpPaidBooking();

  await expect(server.context.pool.query(statement)).rejects.toThrow(
    'append-only',
  );
});
