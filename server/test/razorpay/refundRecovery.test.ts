import { expect, test } from 'vitest';
import { fetchBooking } from '../support/builders.ts';
import { requestCancellation } from '../support/money.ts';
import {
  setUpRazorpayCheckout,
  deliverWebhook,
  buildWebhook,
} from '../support/razorpayServer.ts';
import { fetchItems, readBody } from '../support/serverClient.ts';

const REFUND_ROUTE = 'POST /payments/:id/refund';

/** A cancelled booking whose captured ₹5,200 advance awaits the approval of its refund. */
async function setUpRequestedRefund() {
  const fixture = await setUpRazorpayCheckout();
  const { razorpay, server, traveller, booking, payment } = fixture;
  const capture = razorpay.addPayment(payment.providerRef);
  await server.runBackgroundWork();
  const { id } = await requestCancellation(traveller, booking);
  const staff = await server.signInStaff();

  async function postRefundAction(action: string, body?: object) {
    const response = await staff.post(`/staff/refunds/${id}/${action}`, body);
    await server.runBackgroundWork();
    return response;
  }

  /** Adds a refund that the database does not know of. */
  function refundAtGateway(amountPaise: number) {
    return razorpay.gateway.createRefund({
      providerRef: payment.providerRef,
      idempotencyKey: 'sent-after-the-backup',
      amountPaise,
    });
  }

  const fetchQueue = () => fetchItems(staff, '/staff/refunds');
  return {
    ...fixture,
    staff,
    capture,
    postRefundAction,
    refundAtGateway,
    fetchQueue,
  };
}

async function setUpRejectedRefund() {
  const fixture = await setUpRequestedRefund();
  fixture.razorpay.injectFault(REFUND_ROUTE, 400);
  await fixture.postRefundAction('approve');
  return fixture;
}

async function setUpStalledRefund() {
  const fixture = await setUpRequestedRefund();
  fixture.razorpay.injectFault('*', 401, Infinity);
  await fixture.postRefundAction('approve');
  return fixture;
}

test("a rejected refund shows staff Razorpay's reason", async () => {
  const { fetchQueue } = await setUpRejectedRefund();

  expect(await fetchQueue()).toMatchObject([
    { refund: { status: 'failed' }, failureReason: 'Injected fault' },
  ]);
});

test('a refund that fails at the bank shows staff a reason', async () => {
  const { razorpay, server, postRefundAction, fetchQueue } =
    await setUpRequestedRefund();
  await postRefundAction('approve');
  razorpay.refunds[0].status = 'failed';

  await deliverWebhook(
    server,
    buildWebhook('refund.failed', { refund: razorpay.refunds[0] }),
  );

  expect(await fetchQueue()).toMatchObject([
    { failureReason: expect.stringContaining('over six months old') },
  ]);
});

test('a retry sends a rejected refund once', async () => {
  const { razorpay, postRefundAction } = await setUpRejectedRefund();

  await postRefundAction('retry');

  expect(razorpay.refunds).toMatchObject([{ amount: 5_200_00 }]);
});

test('two partial refunds of the same amount are both sent', async () => {
  const { razorpay, server, staff, booking, postRefundAction } =
    await setUpRequestedRefund();
  await postRefundAction('approve', {
    amountPaise: 2_000_00,
    reason: 'Agreed',
  });

  await readBody(
    staff.post(`/staff/bookings/${booking.id}/refunds`, {
      amountPaise: 2_000_00,
      reason: 'Illness',
    }),
  );
  await server.runBackgroundWork();

  expect(razorpay.refunds).toMatchObject([
    { amount: 2_000_00 },
    { amount: 2_000_00 },
  ]);
});

test('a refund that cannot be sent needs action from staff', async () => {
  const { fetchQueue } = await setUpStalledRefund();

  expect(await fetchQueue()).toMatchObject([
    { failureReason: expect.stringContaining("isn't accepting our requests") },
  ]);
});

test('Today shows refunds that keep failing', async () => {
  const { server, staff } = await setUpStalledRefund();

  await server.advanceClock(5 * 60);

  expect(
    (await readBody(staff.get('/staff/today'))).failingServices,
  ).toMatchObject([{ service: 'refunds' }]);
});

test('a manual return is rejected while Razorpay cannot be asked', async () => {
  const { postRefundAction } = await setUpStalledRefund();

  const response = await postRefundAction('manual-return');

  expect(response.body.code).toBe('gateway_unanswered');
});

test('a stalled refund that staff return by hand is never sent', async () => {
  const { razorpay, server, traveller, booking, postRefundAction } =
    await setUpStalledRefund();
  await postRefundAction('manual-return', { hasCheckedDashboard: true });
  razorpay.clearFaults();

  await server.advanceClock(60);

  expect(razorpay.refunds).toEqual([]);
  expect((await fetchBooking(traveller, booking)).refunds).toMatchObject([
    { status: 'succeeded' },
  ]);
});

test('a manual return is rejected when Razorpay has already refunded the payment', async () => {
  const { postRefundAction, refundAtGateway } = await setUpRejectedRefund();
  await refundAtGateway(5_200_00);

  const response = await postRefundAction('manual-return');

  expect(response.body.code).toBe('already_refunded');
});

test('after a restore, a partial refund that was already sent is not sent again', async () => {
  const { razorpay, postRefundAction, refundAtGateway, fetchQueue } =
    await setUpRequestedRefund();
  await refundAtGateway(2_000_00);

  await postRefundAction('approve', {
    amountPaise: 2_000_00,
    reason: 'Agreed',
  });

  expect(razorpay.refunds).toHaveLength(1);
  expect(await fetchQueue()).toEqual([]);
});

test('after a restore, an unrecorded refund of another amount stops the refund', async () => {
  const { postRefundAction, refundAtGateway, fetchQueue } =
    await setUpRequestedRefund();
  await refundAtGateway(1_000_00);

  await postRefundAction('approve', {
    amountPaise: 2_000_00,
    reason: 'Agreed',
  });

  expect(await fetchQueue()).toMatchObject([
    { failureReason: expect.stringContaining('already refunded ₹1,000') },
  ]);
});
