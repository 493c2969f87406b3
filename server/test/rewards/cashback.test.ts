import { expect, test } from 'vitest';
import {
  fetchWalletPaise,
  payTestBooking,
  settleTestPayment,
  setUpHold,
  startTestPayment,
} from '../support/builders.ts';
import {
  fetchLedger,
  payTestLink,
  sendWebhook,
  setGatewayResult,
  setUpAttempt,
  setUpBalance,
  setUpSplit,
} from '../support/money.ts';
import { recordCashPayment } from '../support/staffBuilders.ts';

test('a ₹5,200 advance by UPI earns ₹104', async () => {
  const { traveller, booking } = await setUpHold();

  await payTestBooking(traveller, booking);

  expect(await fetchLedger(traveller)).toEqual([['upi_cashback', 104_00]]);
});

test('cashback is capped at ₹500 a payment', async () => {
  const { traveller, booking } = await setUpHold({ startDate: '2027-03-03' });

  await payTestBooking(traveller, booking);

  expect(await fetchWalletPaise(traveller)).toBe(500_00);
});

test('cashback is on the charged amount, rounded down to the paisa', async () => {
  const { traveller, booking } = await setUpBalance();

  await payTestBooking(traveller, booking, { walletDebitPaise: 2_079_51 });

  expect((await fetchLedger(traveller)).at(-1)).toEqual([
    'upi_cashback',
    374_36,
  ]);
});

test.each([
  ['upi', 'card', 0],
  ['card', 'upi', 104_00],
  ['card', 'card', 0],
])(
  'choosing %s and paying by %s earns %i paise',
  async (method, settledMethod, walletPaise) => {
    const { server, traveller, booking } = await setUpHold();
    const payment = await startTestPayment(traveller, booking, { method });
    await setGatewayResult(server, payment, { method: settledMethod });

    await sendWebhook(server, payment).expect(204);

    expect(await fetchWalletPaise(traveller)).toBe(walletPaise);
  },
);

test('a split share that is paid by UPI earns nothing', async () => {
  const { server, traveller, shares } = await setUpSplit();

  await payTestLink(server, shares[0]);

  expect(await fetchLedger(traveller)).toEqual([]);
});

test('a UPI payment that staff record earns nothing', async () => {
  const { server, traveller, booking } = await setUpHold();
  const staff = await server.signInStaff();

  await staff
    .post(`/staff/bookings/${booking.id}/payments`, {
      method: 'direct_upi',
      amountPaise: 5_200_00,
    })
    .expect(201);

  expect(await fetchLedger(traveller)).toEqual([]);
});

test('the refunded surplus of a payment earns nothing', async () => {
  const { server, traveller, booking, payment } = await setUpAttempt();
  await recordCashPayment(await server.signInStaff(), booking, 200_00);

  await settleTestPayment(traveller, payment);

  expect(await fetchWalletPaise(traveller)).toBe(100_00);
});
