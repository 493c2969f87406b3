import type { PaymentGateway } from '../paymentGateway.ts';
import { renderCheckoutPage } from './checkoutPage.ts';
import { createOrder, verifyOrder } from './orders.ts';
import type { RazorpaySettings } from './razorpaySettings.ts';
import { createRefund, fetchRefundStatus, listRefunds } from './refunds.ts';
import { isCallbackValid, parseWebhook } from './signedMessages.ts';

/** A `providerRef` is a Razorpay order id, a `captureRef` a payment id, and a `refundRef` a refund id. */
export function createRazorpayGateway(
  settings: RazorpaySettings,
): PaymentGateway {
  return {
    createOrder: (request) => createOrder(settings, request),
    verify: (providerRef) => verifyOrder(settings, providerRef),
    createRefund: (request) => createRefund(settings, request),
    listRefunds: (capture) => listRefunds(settings, capture),
    getRefundStatus: (refundRef) => fetchRefundStatus(settings, refundRef),
    renderCheckoutPage: (request) => renderCheckoutPage(settings, request),
    isCallbackValid: (providerRef, form) =>
      isCallbackValid(settings, providerRef, form),
    parseWebhook: (rawBody, headers) =>
      parseWebhook(settings, rawBody, headers),
  };
}
