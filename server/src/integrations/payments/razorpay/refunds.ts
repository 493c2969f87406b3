import { z } from 'zod';
import type {
  GatewayRefundStatus,
  RefundRequest,
  RefundResult,
} from '../paymentGateway.ts';
import { isCaptured, listOrderPayments } from './orders.ts';
import { callRazorpay, hasResponseStatus } from './razorpayApi.ts';
import type { RazorpaySettings } from './razorpaySettings.ts';

const refundSchema = z.object({
  id: z.string(),
  status: z.enum(['pending', 'processed', 'failed']),
});

const REFUND_STATUSES = {
  pending: 'processing',
  processed: 'succeeded',
  failed: 'failed',
} as const;

export async function createRefund(
  settings: RazorpaySettings,
  { providerRef, amountPaise, idempotencyKey }: RefundRequest,
): Promise<RefundResult> {
  // Bad credentials can also return 400. They fail here, and not as a rejection.
  const payments = await listOrderPayments(settings, providerRef);
  const payment = payments.find(isCaptured);
  if (!payment) {
    return {
      status: 'rejected',
      reason: `order has no captured payment (providerRef=${providerRef})`,
    };
  }

  try {
    const refund = await callRazorpay(settings, {
      path: `/payments/${payment.id}/refund`,
      body: { amount: amountPaise },
      headers: { 'X-Refund-Idempotency': idempotencyKey },
      responseSchema: refundSchema,
    });
    return { refundRef: refund.id, status: REFUND_STATUSES[refund.status] };
  } catch (error) {
    if (!hasResponseStatus(error, 400)) throw error;
    return { status: 'rejected', reason: error.message };
  }
}

export async function fetchRefundStatus(
  settings: RazorpaySettings,
  refundId: string,
): Promise<GatewayRefundStatus> {
  const refund = await callRazorpay(settings, {
    path: `/refunds/${refundId}`,
    responseSchema: refundSchema,
  });
  return REFUND_STATUSES[refund.status];
}
