import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import type {
  Capture,
  CaptureKey,
  OrderRequest,
  Verification,
} from '../paymentGateway.ts';
import { callRazorpay, hasResponseStatus } from './razorpayApi.ts';
import type { RazorpaySettings } from './razorpaySettings.ts';

export const CURRENCY = 'INR';

const orderSchema = z.object({
  id: z.string(),
  receipt: z.string().nullable(),
});

const paymentSchema = z.object({
  id: z.string(),
  amount: z.int(),
  currency: z.string(),
  status: z.string(),
  method: z.string(),
  captured: z.boolean(),
  created_at: z.int(),
});

type RazorpayPayment = z.output<typeof paymentSchema>;

const orderListSchema = z.object({ items: z.array(orderSchema) });
const paymentListSchema = z.object({ items: z.array(paymentSchema) });
const emiPaymentSchema = z.object({
  emi: z.object({ duration: z.int() }).nullish(),
});

export async function createOrder(
  settings: RazorpaySettings,
  { paymentId, bookingId, amountPaise }: OrderRequest,
): Promise<{ providerRef: string }> {
  try {
    const order = await callRazorpay(settings, {
      path: '/orders',
      body: {
        amount: amountPaise,
        currency: CURRENCY,
        receipt: paymentId,
        notes: { booking_id: bookingId },
      },
      responseSchema: orderSchema,
    });
    return { providerRef: order.id };
  } catch (error) {
    if (hasResponseStatus(error, 429)) throw error;
    // The order can exist after a timeout, a 5xx or a duplicate receipt's 400.
    const orderId = await findOrderIdByReceipt(settings, paymentId);
    if (!orderId) throw error;
    return { providerRef: orderId };
  }
}

async function findOrderIdByReceipt(
  settings: RazorpaySettings,
  receipt: string,
): Promise<string | undefined> {
  const { items } = await callRazorpay(settings, {
    path: `/orders?receipt=${receipt}`,
    responseSchema: orderListSchema,
  });
  return items.find((order) => order.receipt === receipt)?.id;
}

/** Oldest first. */
async function listOrderPayments(
  settings: RazorpaySettings,
  orderId: string,
): Promise<RazorpayPayment[]> {
  const { items } = await callRazorpay(settings, {
    path: `/orders/${orderId}/payments`,
    responseSchema: paymentListSchema,
  });
  return sortBy(items, ['created_at']);
}

/** `status` cannot tell: an authorization that lapsed uncaptured is also `refunded`. */
function isCaptured(payment: RazorpayPayment): boolean {
  return payment.captured && payment.currency === CURRENCY;
}

function hasEnded({ status }: RazorpayPayment): boolean {
  return status === 'failed' || status === 'refunded';
}

async function fetchEmiMonths(
  settings: RazorpaySettings,
  payment: RazorpayPayment,
): Promise<number | undefined> {
  if (payment.method !== 'emi') return undefined;
  const { emi } = await callRazorpay(settings, {
    path: `/payments/${payment.id}?expand[]=emi`,
    responseSchema: emiPaymentSchema,
  });
  return emi?.duration;
}

/** Always makes a request, so invalid credentials fail here. */
export async function findCapturedPayment(
  settings: RazorpaySettings,
  { providerRef, captureRef }: CaptureKey,
): Promise<RazorpayPayment | undefined> {
  if (!captureRef)
    return (await listOrderPayments(settings, providerRef)).find(isCaptured);
  return callRazorpay(settings, {
    path: `/payments/${captureRef}`,
    responseSchema: paymentSchema,
  });
}

export async function verifyOrder(
  settings: RazorpaySettings,
  orderId: string,
): Promise<Verification> {
  const payments = await listOrderPayments(settings, orderId);
  const [capture, ...laterCaptures] = await Promise.all(
    payments.filter(isCaptured).map(async (payment): Promise<Capture> => ({
      captureRef: payment.id,
      amountPaise: payment.amount,
      method: payment.method,
      emiMonths: await fetchEmiMonths(settings, payment),
    })),
  );
  if (capture) return { status: 'succeeded', ...capture, laterCaptures };

  const hasFailed = payments.length > 0 && payments.every(hasEnded);
  return { status: hasFailed ? 'failed' : 'pending' };
}
