import { createHmac, timingSafeEqual } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { z } from 'zod';
import type { WebhookEvent } from '../paymentGateway.ts';
import type { RazorpaySettings } from './razorpaySettings.ts';

const signatureSchema = z.hash('sha256');

const successFormSchema = z.object({
  razorpay_payment_id: z.string(),
  razorpay_signature: z.unknown().optional(),
});

const webhookSchema = z.object({
  payload: z.object({
    payment: z
      .object({ entity: z.object({ order_id: z.string().nullish() }) })
      .optional(),
    refund: z.object({ entity: z.object({ id: z.string() }) }).optional(),
  }),
});

function isSignatureValid(
  signature: unknown,
  message: string | Buffer,
  secret: string,
): boolean {
  const { data: hexSignature } = signatureSchema.safeParse(signature);
  if (!hexSignature) return false;
  return timingSafeEqual(
    Buffer.from(hexSignature, 'hex'),
    createHmac('sha256', secret).update(message).digest(),
  );
}

export function isCallbackValid(
  { keySecret }: RazorpaySettings,
  orderId: string,
  form: unknown,
): boolean {
  const { data: successForm } = successFormSchema.safeParse(form);
  // Razorpay does not sign a failure.
  if (!successForm) return true;
  return isSignatureValid(
    successForm.razorpay_signature,
    `${orderId}|${successForm.razorpay_payment_id}`,
    keySecret,
  );
}

/** Settlement is idempotent, so a redelivered event needs no deduplication. */
export function parseWebhook(
  { webhookSecrets }: RazorpaySettings,
  rawBody: Buffer,
  headers: IncomingHttpHeaders,
): WebhookEvent {
  const isSigned = webhookSecrets.some((secret) =>
    isSignatureValid(headers['x-razorpay-signature'], rawBody, secret),
  );
  if (!isSigned) return { kind: 'invalid_signature' };

  const { payload } = webhookSchema.parse(JSON.parse(rawBody.toString()));
  // A refund event also contains its payment.
  if (payload.refund) {
    return { kind: 'refund', refundRef: payload.refund.entity.id };
  }
  const providerRef = payload.payment?.entity.order_id;
  return providerRef ? { kind: 'payment', providerRef } : { kind: 'ignored' };
}
