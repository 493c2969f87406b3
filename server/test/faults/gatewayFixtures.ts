import { readBody } from '../support/serverClient.ts';
import { requestCancellation } from '../support/money.ts';
import {
  buildWebhook,
  deliverWebhook,
  setUpRazorpayCheckout,
} from '../support/razorpayServer.ts';

/** The gateway has captured the advance, and the server has not been told. */
export async function setUpCapturedPayment() {
  const fixture = await setUpRazorpayCheckout();
  const gatewayPayment = fixture.razorpay.addPayment(
    fixture.payment.providerRef,
  );
  const webhook = buildWebhook('payment.captured', { payment: gatewayPayment });
  return { ...fixture, gatewayPayment, webhook };
}

/** A cancelled booking's ₹5,200 refund awaits approval. */
export async function setUpRequestedRefund() {
  const fixture = await setUpCapturedPayment();
  const { server, traveller, booking, webhook } = fixture;
  await deliverWebhook(server, webhook).expect(204);
  const refund = await requestCancellation(traveller, booking);
  return {
    ...fixture,
    staff: await server.signInStaff(),
    approvalPath: `/staff/refunds/${refund.id}/approve`,
  };
}

/** The refund's job is queued, and has not run. */
export async function setUpApprovedRefund() {
  const fixture = await setUpRequestedRefund();
  await readBody(fixture.staff.post(fixture.approvalPath));
  return fixture;
}
