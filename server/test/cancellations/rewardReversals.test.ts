import { expect, test } from 'vitest';
import {
  createTestBooking,
  fetchBooking,
  fetchWalletPaise,
  payTestBooking,
  setUpPaidBooking,
  startTestPayment,
} from '../support/builders.ts';
import {
  adjustWallet,
  cancelAndRefund,
  fetchCancellationQuote,
  fetchLedger,
  requestCancellation,
  setUpReferredHold,
} from '../support/money.ts';

/** The advance is paid by card, so each wallet holds only the ₹500 referral reward. */
async function setUpRewardedReferral() {
  const fixture = await setUpReferredHold();
  await payTestBooking(fixture.traveller, fixture.booking, { method: 'card' });
  return fixture;
}

test('a partial refund recomputes the cashback on the retained amount', async () => {
  const { server, traveller, booking } = await setUpPaidBooking({
    startDate: '2027-03-11',
  });
  await payTestBooking(traveller, booking);

  await cancelAndRefund(server, traveller, booking);

  expect(await fetchLedger(traveller)).toEqual([
    ['upi_cashback', 104_00],
    ['upi_cashback', 415_96],
    ['cashback_reversal', -259_98],
  ]);
});

test('capped cashback stays while the retained amount still earns the cap', async () => {
  const { server, booking, traveller } = await setUpPaidBooking({
    startDate: '2027-03-03',
  });

  await cancelAndRefund(server, await server.signInStaff(), booking, {
    amountPaise: 998_00,
    reason: 'Agreed',
  });

  expect(await fetchWalletPaise(traveller)).toBe(500_00);
});

test('the quote takes spent cashback off the refund', async () => {
  const { server, traveller, booking } = await setUpPaidBooking();

  await adjustWallet(server, traveller, -100_00);

  expect(await fetchCancellationQuote(traveller, booking)).toMatchObject({
    rewardReversalPaise: 4_00,
    rewardDeductionPaise: 100_00,
    refundPaise: 5_100_00,
  });
});

test("the quote does not count an unfinished attempt's wallet debit as spent", async () => {
  const { traveller, booking } = await setUpPaidBooking();

  await startTestPayment(traveller, booking, { walletDebitPaise: 104_00 });

  expect(await fetchCancellationQuote(traveller, booking)).toMatchObject({
    rewardReversalPaise: 104_00,
    rewardDeductionPaise: 0,
    refundPaise: 5_200_00,
  });
});

test('a cancellation reserves the cashback that its refund reverses', async () => {
  const { traveller, booking } = await setUpPaidBooking();

  await requestCancellation(traveller, booking);

  expect(await fetchWalletPaise(traveller)).toBe(0);
});

test('a refund is approved at the amount that the traveller confirmed', async () => {
  const { server, traveller, booking } = await setUpPaidBooking();
  await adjustWallet(server, traveller, -100_00);
  const refund = await requestCancellation(traveller, booking);
  await adjustWallet(server, traveller, 50_00);

  await (
    await server.signInStaff()
  ).post(`/staff/refunds/${refund.id}/approve`);

  expect((await fetchBooking(traveller, booking)).refunds).toMatchObject([
    { amountPaise: 5_100_00, rewardDeductionPaise: 100_00 },
  ]);
  expect(await fetchWalletPaise(traveller)).toBe(50_00);
});

test('a refund that staff lower restores the cashback on the rest', async () => {
  const { server, traveller, booking } = await setUpPaidBooking();

  await cancelAndRefund(server, traveller, booking, {
    amountPaise: 4_000_00,
    reason: 'Agreed',
  });

  expect(await fetchWalletPaise(traveller)).toBe(24_00);
});

test('cashback that was spent on the same booking comes off the wallet part of the refund', async () => {
  const { server, traveller, booking } = await setUpPaidBooking();
  await payTestBooking(traveller, booking, {
    method: 'card',
    walletDebitPaise: 104_00,
  });

  const { refunds } = await cancelAndRefund(server, traveller, booking);

  expect(refunds[0].allocations).toEqual([
    { destination: 'gateway', amountPaise: 25_894_00, status: 'succeeded' },
  ]);
  expect(await fetchWalletPaise(traveller)).toBe(0);
});

test("a traveller's cancellation with a full refund reverses both referral rewards", async () => {
  const { server, referrer, traveller, booking } =
    await setUpRewardedReferral();

  await cancelAndRefund(server, traveller, booking);

  expect(await fetchWalletPaise(traveller)).toBe(0);
  expect(await fetchWalletPaise(referrer)).toBe(0);
});

test('reversed referral rewards are not awarded again', async () => {
  const { server, referrer, traveller, departure, booking } =
    await setUpRewardedReferral();
  await cancelAndRefund(server, traveller, booking);

  await payTestBooking(
    traveller,
    await createTestBooking(traveller, departure),
    { method: 'card' },
  );

  expect(await fetchWalletPaise(traveller)).toBe(0);
  expect(await fetchWalletPaise(referrer)).toBe(0);
});

test("a reward that the referrer has spent does not reduce the traveller's refund", async () => {
  const { server, referrer, traveller, booking } =
    await setUpRewardedReferral();
  await adjustWallet(server, referrer, -400_00);

  const { refunds } = await cancelAndRefund(server, traveller, booking);

  expect(refunds[0].amountPaise).toBe(5_200_00);
  expect((await fetchLedger(referrer)).at(-1)).toEqual([
    'referral_reversal',
    -100_00,
  ]);
});

test("the operator's cancellation keeps the referral rewards", async () => {
  const { server, referrer, traveller, booking } =
    await setUpRewardedReferral();

  await cancelAndRefund(server, await server.signInStaff(), booking);

  expect(await fetchWalletPaise(traveller)).toBe(500_00);
  expect(await fetchWalletPaise(referrer)).toBe(500_00);
});

test('a cancellation with a fee keeps the referral rewards', async () => {
  const { server, referrer, traveller, booking } =
    await setUpRewardedReferral();
  await payTestBooking(traveller, booking, { method: 'card' });
  await server.advanceClockTo('2027-07-01T04:30:00Z');

  await cancelAndRefund(server, traveller, booking);

  expect(await fetchWalletPaise(traveller)).toBe(500_00);
  expect(await fetchWalletPaise(referrer)).toBe(500_00);
});
