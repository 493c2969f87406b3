import { randomUUID } from 'node:crypto';
import { secondsInDay } from 'date-fns/constants';
import { expect, test } from 'vitest';
import { fetchBooking } from '../support/builders.ts';
import { recordPushes } from '../support/push.ts';
import {
  deliverWebhook,
  buildWebhook,
  setUpRazorpayHold,
  setUpRazorpayCheckout,
} from '../support/razorpayServer.ts';
import { readBody } from '../support/serverClient.ts';

function announceCapture(server, payment) {
  return deliverWebhook(server, buildWebhook('payment.captured', { payment }));
}

async function setUpUnknownCapture() {
  const { razorpay, server } = await setUpRazorpayHold();
  const { providerRef } = await razorpay.gateway.createOrder({
    paymentId: randomUUID(),
    bookingId: randomUUID(),
    amountPaise: 5_200_00,
    method: 'upi',
  });
  const staff = await server.signInStaff();
  const fetchCaptures = async () =>
    (await readBody(staff.get('/staff/today'))).unmatchedCaptures;
  return {
    server,
    staff,
    capture: razorpay.addPayment(providerRef),
    fetchCaptures,
  };
}

async function setUpSecondCapture() {
  const fixture = await setUpRazorpayCheckout();
  const { razorpay, server, payment } = fixture;
  await announceCapture(server, razorpay.addPayment(payment.providerRef));
  // Started before the first, and authorized after it.
  return {
    ...fixture,
    capture: razorpay.addPayment(payment.providerRef, { created_at: 1 }),
  };
}

test('a capture on an unknown order shows on Today', async () => {
  const { server, capture, fetchCaptures } = await setUpUnknownCapture();

  await announceCapture(server, capture);

  expect(await fetchCaptures()).toMatchObject([
    { captureRef: capture.id, amountPaise: 5_200_00 },
  ]);
});

test('a repeated webhook for an unknown order gives staff one push', async () => {
  const { server, staff, capture } = await setUpUnknownCapture();
  const listPushes = await recordPushes(server, staff);

  await announceCapture(server, capture);
  await announceCapture(server, capture);

  expect(await listPushes()).toMatchObject([
    { title: 'A payment has no booking' },
  ]);
});

test('a resolved capture leaves Today', async () => {
  const { server, staff, capture, fetchCaptures } = await setUpUnknownCapture();
  await announceCapture(server, capture);
  const [{ id }] = await fetchCaptures();

  await staff.post(`/staff/unmatched-captures/${id}/resolve`);

  expect(await fetchCaptures()).toEqual([]);
});

test('a second capture on one order is refunded once', async () => {
  const { razorpay, server, capture } = await setUpSecondCapture();

  await announceCapture(server, capture);
  await announceCapture(server, capture);
  await server.runBackgroundWork();

  expect(razorpay.refunds).toMatchObject([
    { payment_id: capture.id, amount: 5_200_00 },
  ]);
});

test('a second capture shows on the booking and pays nothing of it', async () => {
  const { server, traveller, booking, capture } = await setUpSecondCapture();

  await announceCapture(server, capture);

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    paidPaise: 5_200_00,
    refunds: [{ reason: 'surplus', amountPaise: 5_200_00 }],
  });
});

test('a second capture without a webhook is refunded after 3 days', async () => {
  const { razorpay, server, capture } = await setUpSecondCapture();

  await server.advanceClock(3 * secondsInDay);

  expect(razorpay.refunds).toMatchObject([{ payment_id: capture.id }]);
});
