import { expect, test } from 'vitest';
import {
  payTestBooking,
  createTestBooking,
  fetchWalletPaise,
  createPaidBooking,
} from '../support/builders.ts';
import {
  setUpReferredHold,
  requestCancellation,
  adjustWallet,
  fetchCancellationQuote,
} from '../support/money.ts';

/** The friend's trip starts on 20 July, and is free to cancel until 20 June. */
async function setUpReferralReward() {
  const fixture = await setUpReferredHold();
  await payTestBooking(fixture.traveller, fixture.booking, { method: 'card' });
  const referrerBooking = await createTestBooking(
    fixture.referrer,
    fixture.departure,
  );
  await payTestBooking(fixture.referrer, referrerBooking, { method: 'card' });
  return { ...fixture, referrerBooking };
}

function requestWalletPayment(client, booking) {
  return client.post('/payments', {
    bookingId: booking.id,
    method: 'card',
    walletDebitPaise: 500_00,
  });
}

test("Rewards shows the referrer's ₹500 with the date from which it can be spent", async () => {
  const { referrer } = await setUpReferralReward();

  const response = await referrer.get('/me/rewards');

  expect(response.body).toMatchObject({
    walletPaise: 500_00,
    lockedRewards: [{ amountPaise: 500_00, spendableOn: '2027-06-21' }],
  });
});

test.each([
  ['2027-06-20T18:29:59Z', 409],
  ['2027-06-20T18:30:00Z', 201],
])(
  "at %s, the referrer's wallet payment gets status %i",
  async (instant, expectedStatus) => {
    const { server, referrer, referrerBooking } = await setUpReferralReward();
    await server.advanceClockTo(instant);

    const response = await requestWalletPayment(referrer, referrerBooking);

    expect(response.status).toBe(expectedStatus);
  },
);

test('the payment options do not offer a locked reward', async () => {
  const { referrer, referrerBooking } = await setUpReferralReward();

  const response = await referrer.get(
    `/bookings/${referrerBooking.id}/payment-options`,
  );

  expect(response.body.maxWalletDebitPaise).toBe(0);
});

test("the friend's own ₹500 can be spent at once", async () => {
  const { traveller, booking } = await setUpReferralReward();

  const response = await requestWalletPayment(traveller, booking);

  expect(response.status).toBe(201);
});

test("the friend's free cancellation takes the referrer's ₹500 back before approval", async () => {
  const { referrer, traveller, booking } = await setUpReferralReward();

  await requestCancellation(traveller, booking);

  expect(await fetchWalletPaise(referrer)).toBe(0);
});

test('a locked reward does not cover cashback that the referrer has spent', async () => {
  const { server, departure, referrer } = await setUpReferralReward();
  const booking = await createPaidBooking(referrer, departure);
  await adjustWallet(server, referrer, -104_00);

  const quote = await fetchCancellationQuote(referrer, booking);

  expect(quote.rewardDeductionPaise).toBe(104_00);
});
