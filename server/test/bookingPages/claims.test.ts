import { expect, test, vi } from 'vitest';
import {
  fetchPageLink,
  payOnPage,
  requestClaim,
  setUpBookingPage,
  setUpClaimedBooking,
} from '../support/bookingPages.ts';
import {
  fetchBooking,
  fetchWalletPaise,
  startTestPayment,
} from '../support/builders.ts';
import { adjustWallet } from '../support/money.ts';
import { createBarrier, raceOnRow } from '../support/races.ts';
import { fetchRating, postReview } from '../support/reviews.ts';
import { fetchItems, readBody } from '../support/serverClient.ts';
import {
  completeTestBooking,
  DELHI_COMPANY,
  requestBilling,
} from '../support/tax.ts';
import { setUpTrip } from '../support/trips.ts';

async function fetchBilling(staff, booking) {
  return (await readBody(staff.get(`/bookings/${booking.id}/tax-documents`)))
    .billing;
}

test('a second request returns the same link', async () => {
  const { staff, booking, page } = await setUpBookingPage();

  expect((await fetchPageLink(staff, booking)).url).toBe(page.url);
});

test("a claim adds the booking's voucher to the account", async () => {
  const { traveller, booking, page } = await setUpBookingPage();

  await requestClaim(traveller, page).expect(200);

  expect(await fetchItems(traveller, '/vouchers')).toMatchObject([
    { bookingId: booking.id },
  ]);
});

test('the same account can repeat its claim', async () => {
  const { traveller, page } = await setUpClaimedBooking();

  await requestClaim(traveller, page).expect(200);
});

test('of two accounts that claim at once, one gets the booking', async () => {
  const { server, traveller, booking, page } = await setUpBookingPage();
  const otherTraveller = await server.signIn('kabir@example.com');

  const responses = await raceOnRow(
    server,
    { table: 'bookings', id: booking.id },
    [
      () => requestClaim(traveller, page),
      () => requestClaim(otherTraveller, page),
    ],
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('a booking that was made in the app cannot be claimed', async () => {
  const { server, staff, booking } = await setUpTrip();
  const page = await fetchPageLink(staff, booking);

  const { body } = await requestClaim(
    await server.signIn('kabir@example.com'),
    page,
  ).expect(409);

  expect(body.code).toBe('already_claimed');
});

test('a replaced link opens no page', async () => {
  const { server, staff, booking, page } = await setUpBookingPage();

  await fetchPageLink(staff, booking, { replace: true });

  await server.guest.get(page.path).expect(404);
});

test('a replaced link claims nothing', async () => {
  const { staff, traveller, booking, page } = await setUpBookingPage();

  await fetchPageLink(staff, booking, { replace: true });

  await requestClaim(traveller, page).expect(404);
});

test('replacing the link removes the booking from the account that claimed it', async () => {
  const { staff, traveller, booking } = await setUpClaimedBooking();

  await fetchPageLink(staff, booking, { replace: true });

  await traveller.get(`/bookings/${booking.id}`).expect(404);
});

test('another account claims with the new link', async () => {
  const { server, staff, booking } = await setUpClaimedBooking();
  const page = await fetchPageLink(staff, booking, { replace: true });

  await requestClaim(await server.signIn('kabir@example.com'), page).expect(
    200,
  );
});

test('replacing the link leaves a booking with the account that made it', async () => {
  const { staff, traveller, booking } = await setUpTrip();
  await fetchPageLink(staff, booking);

  await fetchPageLink(staff, booking, { replace: true });

  expect(await fetchBooking(staff, booking)).toMatchObject({
    userId: traveller.user.id,
  });
});

test("undoing a claim restores an open attempt's wallet debit", async () => {
  const { server, staff, traveller, booking } = await setUpClaimedBooking();
  await adjustWallet(server, traveller, 500_00);
  await startTestPayment(traveller, booking, { walletDebitPaise: 500_00 });

  await fetchPageLink(staff, booking, { replace: true });

  expect(await fetchWalletPaise(traveller)).toBe(500_00);
});

test("a payment that starts while its claim is undone does not debit the next claimant's wallet", async () => {
  const { server, staff, traveller, booking } = await setUpClaimedBooking();
  const nextClaimant = await server.signIn('kabir@example.com');
  await adjustWallet(server, nextClaimant, 500_00);
  const barrier = createBarrier();
  vi.spyOn(server.context.paymentGateway, 'createOrder').mockImplementationOnce(
    async () => {
      await barrier.waitForRelease();
      return { providerRef: 'order_delayed' };
    },
  );
  const response = Promise.resolve(
    traveller.post('/payments', {
      bookingId: booking.id,
      method: 'upi',
      walletDebitPaise: 500_00,
    }),
  );
  await barrier.waitForArrival();
  const page = await fetchPageLink(staff, booking, { replace: true });
  await readBody(requestClaim(nextClaimant, page));

  barrier.release();
  await response;

  expect(await fetchWalletPaise(nextClaimant)).toBe(500_00);
});

test("undoing a claim removes the claimant's review", async () => {
  const { server, staff, traveller, departure, booking, page } =
    await setUpClaimedBooking();
  await payOnPage(server, page);
  await completeTestBooking(server, booking);
  await readBody(postReview(traveller, booking));

  await fetchPageLink(staff, booking, { replace: true });

  expect(await fetchRating(server, departure)).toMatchObject({
    ratingCount: 0,
  });
});

test("undoing a claim removes the claimant's billing details", async () => {
  const { staff, traveller, booking } = await setUpClaimedBooking();
  await readBody(requestBilling(traveller, booking, DELHI_COMPANY));

  await fetchPageLink(staff, booking, { replace: true });

  expect(await fetchBilling(staff, booking)).toBeNull();
});

test('undoing a claim keeps the billing details that staff entered', async () => {
  const { staff, booking } = await setUpClaimedBooking();
  await readBody(requestBilling(staff, booking, DELHI_COMPANY));

  await fetchPageLink(staff, booking, { replace: true });

  expect(await fetchBilling(staff, booking)).toMatchObject(DELHI_COMPANY);
});

async function setUpErasedClaimant() {
  const fixture = await setUpClaimedBooking();
  const { server, traveller, page } = fixture;
  await payOnPage(server, page);
  await readBody(traveller.delete('/me'));
  await server.advanceClockTo('2027-03-16T00:00:00Z');
  return fixture;
}

test("an erased claimant's booking cannot be claimed with the old link", async () => {
  const { server, page } = await setUpErasedClaimant();

  await requestClaim(await server.signIn('kabir@example.com'), page).expect(
    409,
  );
});

test("undoing an erased account's claim keeps the customer's phone after the trip", async () => {
  const { server, staff, booking } = await setUpErasedClaimant();

  await fetchPageLink(staff, booking, { replace: true });
  await server.advanceClockTo('2027-09-01T00:00:00Z');

  expect(await fetchBooking(await server.signInStaff(), booking)).toMatchObject(
    { leadPhone: '+919876543210' },
  );
});
