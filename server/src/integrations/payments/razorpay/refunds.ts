import { z } from 'zod';
import type {
  CaptureKey,
  GatewayRefund,
  GatewayRefundStatus,
  RefundRequest,
  RefundResult,
} from '../paymentGateway.ts';
import { findCapturedPayment } from './orders.ts';
import { callRazorpay, hasResponseStatus } from './razorpayApi.ts';
import type { RazorpaySettings } from './razorpaySettings.ts';

const refundSchema = z.object({
  id: z.string(),
  amount: z.int(),
  receipt: z.string().nullish(),
  status: z.enum(['pending', 'processed', 'failed']),
});

const refundListSchema = z.object({ items: z.array(refundSchema) });
const errorSchema = z.object({ error: z.object({ description: z.string() }) });

const MAX_PAGE_SIZE = 100;

const REFUND_STATUSES = {
  pending: 'processing',
  processed: 'succeeded',
  failed: 'failed',
} as const;

export async function createRefund(
  settings: RazorpaySettings,
  { amountPaise, idempotencyKey, ...capture }: RefundRequest,
): Promise<RefundResult> {
  // Invalid credentials can also return status 400. `findCapturedPayment` throws on them, so
  // they are not stored as a rejected refund.
  const payment = await findCapturedPayment(settings, capture);
  if (!payment)
    return { status: 'rejected', reason: 'The order has no captured payment.' };

  try {
    const refund = await callRazorpay(settings, {
      path: `/payments/${payment.id}/refund`,
      body: { amount: amountPaise, receipt: idempotencyKey },
      headers: { 'X-Refund-Idempotency': idempotencyKey },
      responseSchema: refundSchema,
    });
    return { refundRef: refund.id, status: REFUND_STATUSES[refund.status] };
  } catch (error) {
    if (!hasResponseStatus(error, 400)) throw error;
    const { description } = errorSchema.parse(
      JSON.parse(error.responseBody),
    ).error;
    return { status: 'rejected', reason: description };
  }
}

export async function listRefunds(
  settings: RazorpaySettings,
  capture: CaptureKey,
): Promise<GatewayRefund[]> {
  const payment = await findCapturedPayment(settings, capture);
  if (!payment) return [];
  const { items } = await callRazorpay(settings, {
    path: `/payments/${payment.id}/refunds?count=${MAX_PAGE_SIZE}`,
    responseSchema: refundListSchema,
  });
  return items.map((refund) => ({
    refundRef: refund.id,
    status: REFUND_STATUSES[refund.status],
    amountPaise: refund.amount,
    idempotencyKey: refund.receipt ?? null,
  }));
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
