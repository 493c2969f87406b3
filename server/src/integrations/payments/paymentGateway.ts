import type { IncomingHttpHeaders } from 'node:http';
import type { HtmlPage } from '../../http/htmlPages.ts';

export type GatewayMethod = 'upi' | 'card' | 'emi' | 'split_share' | 'link';

export interface OrderRequest {
  paymentId: string;
  bookingId: string;
  amountPaise: number;
  /** With `split_share` and `link`, the payer chooses the method at checkout. */
  method: GatewayMethod;
  emiMonths?: number;
}

/** `failed` is not final: the same order can succeed later. */
export type Verification =
  { status: 'pending' } | { status: 'failed' } | SuccessfulVerification;

/** The money was captured, whether or not it has been refunded since. */
export interface SuccessfulVerification {
  status: 'succeeded';
  amountPaise: number;
  /** The method really used: `upi`, `card`, `emi` or another of the gateway's. */
  method: string;
  emiMonths?: number;
}

export interface CheckoutRequest {
  providerRef: string;
  amountPaise: number;
  method: GatewayMethod;
  operatorName: string;
  description: string;
  payer: { name: string; phone?: string };
  timeoutSeconds: number;
  /** Receives a form POST with the result. */
  callbackUrl: string;
  /** Opened with GET when the payer closes the checkout. */
  cancelUrl: string;
}

export interface RefundRequest {
  /** A repeated request with the same key returns the same refund. */
  idempotencyKey: string;
  providerRef: string;
  amountPaise: number;
}

export type GatewayRefundStatus = 'processing' | 'succeeded' | 'failed';

/** `rejected` is a definite refusal, after which no money moves. */
export type RefundResult =
  | { status: GatewayRefundStatus; refundRef: string }
  | { status: 'rejected'; reason: string };

/** A webhook only names what to verify; its own status is not trusted. */
export type WebhookEvent =
  | { kind: 'payment'; providerRef: string }
  | { kind: 'refund'; refundRef: string }
  | { kind: 'ignored' }
  | { kind: 'invalid_signature' };

/** An asynchronous method rejects when its outcome is unknown; call it again. */
export interface PaymentGateway {
  createOrder(request: OrderRequest): Promise<{ providerRef: string }>;
  verify(providerRef: string): Promise<Verification>;
  createRefund(request: RefundRequest): Promise<RefundResult>;
  getRefundStatus(refundRef: string): Promise<GatewayRefundStatus>;
  renderCheckoutPage(request: CheckoutRequest): HtmlPage;
  /** False when the form claims a success with a wrong signature. */
  isCallbackValid(providerRef: string, form: unknown): boolean;
  parseWebhook(rawBody: Buffer, headers: IncomingHttpHeaders): WebhookEvent;
}
