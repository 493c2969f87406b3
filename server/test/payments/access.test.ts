import { expect, test } from 'vitest';
import { setUpPaidBooking } from '../support/builders.ts';
import {
  buildShares,
  requestCancellation,
  setUpAttempt,
  setUpBalance,
} from '../support/money.ts';

const OWNER_ROUTES = [
  ['get', '/payments/:paymentId', undefined],
  ['get', '/bookings/:bookingId', undefined],
  ['get', '/bookings/:bookingId/payment-options', undefined],
  ['get', '/bookings/:bookingId/split-shares', undefined],
  ['post', '/bookings/:bookingId/split-shares', { shares: buildShares() }],
  ['get', '/bookings/:bookingId/cancellation-quote', undefined],
  ['post', '/bookings/:bookingId/cancel', {}],
];

const STAFF_ROUTES = [
  ['post', '/staff/bookings/:bookingId/payments'],
  ['post', '/staff/bookings/:bookingId/payment-link'],
  ['get', '/staff/refunds'],
  ['post', '/staff/refunds/:refundId/approve'],
  ['post', '/staff/refunds/:refundId/retry'],
  ['post', '/staff/refunds/:refundId/manual-return'],
];

function buildPath(pattern: string, ids: Record<string, string>) {
  return pattern.replace(/:(\w+)/, (_match, name) => ids[name]);
}

test.each(OWNER_ROUTES)(
  '%s %s answers the owner alone',
  async (method, pattern, body) => {
    const { server, traveller, booking, payment } = await setUpAttempt();
    const otherTraveller = await server.signIn('other@example.com');
    const path = buildPath(pattern, {
      bookingId: booking.id,
      paymentId: payment.id,
    });

    expect((await server.guest[method](path, body)).status).toBe(401);
    expect((await otherTraveller[method](path, body)).status).toBe(404);
    expect((await traveller[method](path, body)).ok).toBe(true);
  },
);

test.each(STAFF_ROUTES)(
  "%s %s is forbidden to the booking's owner",
  async (method, pattern) => {
    const { traveller, booking } = await setUpPaidBooking();
    const refund = await requestCancellation(traveller, booking);

    const response = await traveller[method](
      buildPath(pattern, { bookingId: booking.id, refundId: refund.id }),
    );

    expect(response.status).toBe(403);
  },
);

test("staff cannot spend a traveller's wallet", async () => {
  const { server, booking } = await setUpBalance();
  const staff = await server.signInStaff();

  const response = await staff.post('/payments', {
    bookingId: booking.id,
    method: 'upi',
    walletDebitPaise: 100_00,
  });

  expect(response.status).toBe(404);
});

test('a traveller cannot cancel as the operator', async () => {
  const { traveller, booking } = await setUpPaidBooking();

  const response = await traveller.post(`/bookings/${booking.id}/cancel`, {
    cancelledBy: 'operator',
  });

  expect(response.status).toBe(403);
});
