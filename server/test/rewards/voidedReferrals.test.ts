import { expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import { createPaidBooking, fetchWalletPaise } from '../support/builders.ts';
import {
  adjustWallet,
  cancelAndRefund,
  fetchLedger,
  setUpReferredHold,
} from '../support/money.ts';
import {
  recordAndVoidCash,
  recordCashPayment,
  requestVoid,
} from '../support/staffBuilders.ts';

/** Starts a server on which a cash advance has earned both people ₹500. */
async function setUpCashReferral() {
  const fixture = await setUpReferredHold();
  const staff = await fixture.server.signInStaff();
  const { payments } = await recordCashPayment(
    staff,
    fixture.booking,
    5_200_00,
  );
  return { ...fixture, staff, payment: payments[0] };
}

test('voiding the advance takes back both referral rewards', async () => {
  const { staff, referrer, traveller, payment } = await setUpCashReferral();

  await readBody(requestVoid(staff, payment));

  expect(await fetchWalletPaise(referrer)).toBe(0);
  expect(await fetchWalletPaise(traveller)).toBe(0);
});

test('a void that leaves the advance paid keeps the rewards', async () => {
  const { staff, referrer, booking } = await setUpCashReferral();

  await recordAndVoidCash(staff, booking, 1_000_00);

  expect(await fetchWalletPaise(referrer)).toBe(500_00);
});

test('recording the advance again restores only what the void could take', async () => {
  const { server, staff, referrer, booking, payment } =
    await setUpCashReferral();
  await adjustWallet(server, referrer, -300_00);
  await readBody(requestVoid(staff, payment));

  await recordCashPayment(staff, booking, 5_200_00);

  expect(await fetchLedger(referrer)).toEqual([
    ['referral', 500_00],
    ['redeem', -300_00],
    ['referral_reversal', -200_00],
    ['referral', 200_00],
  ]);
});

test('two corrections and a later booking leave one reward', async () => {
  const { staff, referrer, traveller, departure, booking, payment } =
    await setUpCashReferral();
  await readBody(requestVoid(staff, payment));
  await recordAndVoidCash(staff, booking, 6_000_00);
  await recordCashPayment(staff, booking, 5_200_00);

  await createPaidBooking(traveller, departure);

  expect(await fetchWalletPaise(referrer)).toBe(500_00);
});

test('a fully refunded cancellation reverses a restored reward once', async () => {
  const { server, staff, referrer, traveller, booking, payment } =
    await setUpCashReferral();
  await adjustWallet(server, referrer, 1_000_00);
  await readBody(requestVoid(staff, payment));
  await recordCashPayment(staff, booking, 5_200_00);

  await cancelAndRefund(server, traveller, booking);

  expect(await fetchWalletPaise(referrer)).toBe(1_000_00);
});
