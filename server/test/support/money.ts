import { randomUUID } from 'node:crypto';
import { runInTransaction } from '../../src/database/transaction.ts';
import { applyWalletEntry } from '../../src/modules/rewards/wallet.ts';
import { getUrlPath, readBody } from './serverClient.ts';
import {
  createTestBooking,
  fetchBooking,
  payTestBooking,
  settleTestPayment,
  setUpDeparture,
  setUpHold,
  startTestPayment,
} from './builders.ts';
import type { TestServer, TestUser } from './testServer.ts';

/** Adds a ledger entry; a negative `amountPaise` stands for spending elsewhere. */
export function adjustWallet(
  server: TestServer,
  { user }: TestUser,
  amountPaise: number,
) {
  return runInTransaction(server.context.pool, (transaction) =>
    applyWalletEntry(transaction, {
      userId: user.id,
      amountPaise,
      reason: amountPaise > 0 ? 'streak' : 'redeem',
      refId: randomUUID(),
      bookingId: null,
      createdAt: server.context.clock.now(),
    }),
  );
}

/** Returns `[reason, amountPaise]` pairs, oldest first. */
export async function fetchLedger(client: TestUser) {
  const { items } = await readBody(client.get('/me/wallet-entries'));
  return items.map((entry) => [entry.reason, entry.amountPaise]).reverse();
}

/** Sets the result at the gateway without telling the server. */
export function setGatewayResult(server: TestServer, payment, result = {}) {
  return server.context.paymentGateway.setOrderResult(payment.providerRef, {
    status: 'succeeded',
    ...result,
  });
}

export function sendWebhook(server: TestServer, payment) {
  return server.guest
    .post('/webhooks/payments')
    .type('text')
    .send(payment.providerRef);
}

export function sendCallback(server: TestServer, payment) {
  return server.guest.post(`${getUrlPath(payment.checkoutUrl)}/callback`);
}

export function buildShares(amountsPaise = [1_734_00, 1_733_00, 1_733_00]) {
  return amountsPaise.map((amountPaise, index) => ({
    payerPhone: `98765 4321${index}`,
    amountPaise,
  }));
}

export async function splitTestAdvance(
  traveller: TestUser,
  booking,
  amountsPaise?: number[],
) {
  const { items } = await readBody(
    traveller.post(`/bookings/${booking.id}/split-shares`, {
      shares: buildShares(amountsPaise),
    }),
  );
  return items;
}

export function submitLinkForm(server: TestServer, link, form = {}) {
  return server.guest
    .post(getUrlPath(link.url))
    .type('form')
    .send({ payerName: 'Kabir Bhat', ...form });
}

export async function startLinkPayment(server: TestServer, link) {
  const { headers } = await submitLinkForm(server, link).expect(303);
  const { rows } = await server.context.pool.query(
    'SELECT provider_ref FROM payments WHERE checkout_token = $1',
    [headers.location.split('/').at(-1)],
  );
  return { providerRef: rows[0].provider_ref, checkoutUrl: headers.location };
}

/** The fake gateway settles a link's order by UPI. */
export async function payTestLink(server: TestServer, link) {
  await settleTestPayment(server.guest, await startLinkPayment(server, link));
}

export function fetchCancellationQuote(client: TestUser, booking) {
  return readBody(client.get(`/bookings/${booking.id}/cancellation-quote`));
}

/** Returns the refund that awaits approval, if the cancellation creates one. */
export async function requestCancellation(client: TestUser, booking) {
  const { refunds } = await readBody(
    client.post(`/bookings/${booking.id}/cancel`),
  );
  return refunds.find((refund) => refund.status === 'requested');
}

/** Cancels, approves and sends the refund; returns the booking afterwards. */
export async function cancelAndRefund(
  server: TestServer,
  client: TestUser,
  booking,
  approval = {},
) {
  const refund = await requestCancellation(client, booking);
  const staff = await server.signInStaff();
  await readBody(staff.post(`/staff/refunds/${refund.id}/approve`, approval));
  await server.runBackgroundWork();
  return fetchBooking(client, booking);
}

/** Starts a server with one hold that is split into ₹1,734 + ₹1,733 + ₹1,733. */
export async function setUpSplit() {
  const fixture = await setUpHold();
  return {
    ...fixture,
    shares: await splitTestAdvance(fixture.traveller, fixture.booking),
  };
}

/** Starts a server with an advance paid by card, ₹20,798 due and a funded wallet. */
export async function setUpBalance(walletPaise = 3_000_00) {
  const fixture = await setUpHold();
  await payTestBooking(fixture.traveller, fixture.booking, { method: 'card' });
  await adjustWallet(fixture.server, fixture.traveller, walletPaise);
  return fixture;
}

/** Starts a server with one unpaid booking of a traveller whom `referrer` referred. */
export async function setUpReferredHold() {
  const { server, departure, traveller: referrer } = await setUpDeparture();
  const traveller = await server.signIn('friend@example.com', {
    referralCode: referrer.user.referralCode,
  });
  const booking = await createTestBooking(traveller, departure);
  return { server, departure, referrer, traveller, booking };
}

/** Starts a server with one hold and an open UPI attempt for its advance. */
export async function setUpAttempt(departureOverrides = {}) {
  const fixture = await setUpHold(departureOverrides);
  return {
    ...fixture,
    payment: await startTestPayment(fixture.traveller, fixture.booking),
  };
}
