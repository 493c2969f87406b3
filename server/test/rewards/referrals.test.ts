import { expect, test } from 'vitest';
import {
  createTestBooking,
  fetchWalletPaise,
  payTestBooking,
  settleTestPayment,
  startTestPayment,
} from '../support/builders.ts';
import {
  fetchLedger,
  payTestLink,
  requestCancellation,
  setUpReferredHold,
  splitTestAdvance,
} from '../support/money.ts';

test("a referred user's first advance gives both users ₹500", async () => {
  const { referrer, traveller, booking } = await setUpReferredHold();

  await payTestBooking(traveller, booking, { method: 'card' });

  expect(await fetchLedger(traveller)).toEqual([['referral', 500_00]]);
  expect(await fetchLedger(referrer)).toEqual([['referral', 500_00]]);
});

test('a second booking adds nothing', async () => {
  const { referrer, traveller, departure, booking } = await setUpReferredHold();
  await payTestBooking(traveller, booking, { method: 'card' });

  await payTestBooking(
    traveller,
    await createTestBooking(traveller, departure),
    { method: 'card' },
  );

  expect(await fetchWalletPaise(traveller)).toBe(500_00);
  expect(await fetchWalletPaise(referrer)).toBe(500_00);
});

test('a referrer is rewarded for each friend', async () => {
  const { server, referrer, traveller, departure, booking } =
    await setUpReferredHold();
  await payTestBooking(traveller, booking);
  const secondFriend = await server.signIn('second@example.com', {
    referralCode: referrer.user.referralCode,
  });

  await payTestBooking(
    secondFriend,
    await createTestBooking(secondFriend, departure),
  );

  expect(await fetchWalletPaise(referrer)).toBe(1_000_00);
});

test('a part-paid advance earns no referral reward', async () => {
  const { server, referrer, traveller, booking } = await setUpReferredHold();
  const shares = await splitTestAdvance(traveller, booking);

  await payTestLink(server, shares[0]);

  expect(await fetchWalletPaise(referrer)).toBe(0);
});

test('an advance that shares complete earns the referral reward', async () => {
  const { server, referrer, traveller, booking } = await setUpReferredHold();
  const shares = await splitTestAdvance(
    traveller,
    booking,
    [2_600_00, 2_600_00],
  );
  await payTestLink(server, shares[0]);

  await payTestLink(server, shares[1]);

  expect(await fetchWalletPaise(referrer)).toBe(500_00);
});

test('a late advance that is refunded earns no referral reward', async () => {
  const { referrer, traveller, booking } = await setUpReferredHold();
  const payment = await startTestPayment(traveller, booking);
  await requestCancellation(traveller, booking);

  await settleTestPayment(traveller, payment);

  expect(await fetchWalletPaise(referrer)).toBe(0);
});

test("the referrer's ledger does not name the friend's trip", async () => {
  const { referrer, traveller, booking } = await setUpReferredHold();
  await payTestBooking(traveller, booking);

  const response = await referrer.get('/me/wallet-entries');

  expect(response.body.items).toMatchObject([
    { reason: 'referral', packageTitle: null },
  ]);
});
