import type { IncomingHttpHeaders } from 'node:http';
import type { HtmlPage } from '../../http/htmlPages.ts';
import type { Locale } from '../../shared/locales.ts';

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
export interface Capture {
  captureRef: string;
  amountPaise: number;
  /** The method really used: `upi`, `card`, `emi` or another of the gateway's. */
  method: string;
  emiMonths?: number;
}

/** Describes the order's earliest capture. */
export interface SuccessfulVerification extends Capture {
  status: 'succeeded';
  /** A late authorization can capture an order that is already paid. */
  laterCaptures?: Capture[];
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
  /** English by default. */
  locale?: Locale;
}

/** Without `captureRef`, it names the earliest capture of the order `providerRef`. */
export interface CaptureKey {
  providerRef: string;
  captureRef?: string | null;
}

export interface RefundRequest extends CaptureKey {
  /** A repeated request with the same key returns the same refund. */
  idempotencyKey: string;
  amountPaise: number;
}

export type GatewayRefundStatus = 'processing' | 'succeeded' | 'failed';

export interface GatewayRefund {
  refundRef: string;
  status: GatewayRefundStatus;
  amountPaise: number;
  /** Null for a refund that was made elsewhere, such as in the gateway's dashboard. */
  idempotencyKey: string | null;
}

/** After `rejected`, no money moves. Its `reason` is shown to staff. */
export type RefundResult =
  | { status: GatewayRefundStatus; refundRef: string }
  | { status: 'rejected'; reason: string };

/** A webhook only identifies the record to verify with the gateway; its status is not trusted. */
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
  listRefunds(capture: CaptureKey): Promise<GatewayRefund[]>;
  getRefundStatus(refundRef: string): Promise<GatewayRefundStatus>;
  renderCheckoutPage(request: CheckoutRequest): HtmlPage;
  /** False when the form claims a success with a wrong signature. */
  isCallbackValid(providerRef: string, form: unknown): boolean;
  parseWebhook(rawBody: Buffer, headers: IncomingHttpHeaders): WebhookEvent;
}
