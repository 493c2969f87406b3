import { expect, test } from 'vitest';
import {
  fetchBooking,
  fetchWalletPaise,
  payTestBooking,
  settleTestPayment,
  setUpHold,
  setUpPaidBooking,
} from '../support/builders.ts';
import {
  cancelAndRefund,
  setUpAttempt,
  setUpBalance,
} from '../support/money.ts';
import { findReconciliationErrors } from '../support/reconciliation.ts';
import { recordCashPayment } from '../support/staffBuilders.ts';

test('a partial refund comes from the newest payment first', async () => {
  const { server, traveller, booking } = await setUpPaidBooking({
    startDate: '2027-03-21',
  });
  await payTestBooking(traveller, booking);

  const { payments } = await cancelAndRefund(server, traveller, booking);

  expect(payments).toMatchObject([
    { purpose: 'advance', status: 'succeeded' },
    { purpose: 'balance', status: 'refunded' },
  ]);
});

test('money that came from the wallet returns to the wallet', async () => {
  const { server, traveller, booking } = await setUpBalance();
  await payTestBooking(traveller, booking, {
    method: 'card',
    walletDebitPaise: 2_000_00,
  });

  const { refunds } = await cancelAndRefund(server, traveller, booking);

  expect(refunds[0].allocations).toMatchObject([
    { destination: 'gateway', amountPaise: 23_998_00 },
    { destination: 'wallet', amountPaise: 2_000_00 },
  ]);
  expect(await fetchWalletPaise(traveller)).toBe(3_000_00);
});

test('recorded cash waits to be returned by hand', async () => {
  const { server, traveller, booking } = await setUpPaidBooking();
  await recordCashPayment(await server.signInStaff(), booking, 1_000_00);

  const { refunds } = await cancelAndRefund(server, traveller, booking);

  expect(refunds).toMatchObject([
    {
      status: 'processing',
      allocations: [
        { destination: 'gateway', amountPaise: 5_200_00, status: 'succeeded' },
        { destination: 'manual', amountPaise: 1_000_00, status: 'processing' },
      ],
    },
  ]);
});

test('a manual return completes the refund of recorded cash', async () => {
  const { server, traveller, booking } = await setUpHold();
  await recordCashPayment(await server.signInStaff(), booking, 5_200_00);
  const { refunds } = await cancelAndRefund(server, traveller, booking);
  const staff = await server.signInStaff();

  await staff.post(`/staff/refunds/${refunds[0].id}/manual-return`);

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    payments: [{ status: 'refunded' }],
    refunds: [{ status: 'succeeded' }],
  });
});

test.each([
  [99, 'wallet'],
  [100, 'gateway'],
])('a refund of %i paise goes to the %s', async (amountPaise, destination) => {
  const { server, traveller, booking } = await setUpPaidBooking();

  const { refunds } = await cancelAndRefund(server, traveller, booking, {
    amountPaise,
    reason: 'Rounding',
  });

  expect(refunds[0].allocations).toEqual([
    { destination, amountPaise, status: 'succeeded' },
  ]);
});

test('a cancellation does not return a surplus a second time', async () => {
  const { server, traveller, booking, payment } = await setUpAttempt();
  await payTestBooking(traveller, booking, { method: 'card' });
  await settleTestPayment(traveller, payment);

  const { payments } = await cancelAndRefund(server, traveller, booking);

  expect(payments).toMatchObject([
    { status: 'refunded' },
    { status: 'refunded' },
  ]);
  expect(await findReconciliationErrors(server.context.pool)).toEqual([]);
});
