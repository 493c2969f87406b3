import { renderPage, type HtmlPage } from '../../../http/htmlPages.ts';
import { formatRupees } from '../../../utils/money.ts';
import type { CheckoutRequest, GatewayMethod } from '../paymentGateway.ts';
import { CURRENCY } from './orders.ts';
import type { RazorpaySettings } from './razorpaySettings.ts';

const RAZORPAY_ORIGINS = 'https://*.razorpay.com';

// form-action is unrestricted, because Checkout posts forms to the payer's bank.
const CONTENT_SECURITY_POLICY = [
  `default-src 'self' ${RAZORPAY_ORIGINS}`,
  `style-src 'self' 'unsafe-inline' ${RAZORPAY_ORIGINS}`,
  `img-src 'self' data: ${RAZORPAY_ORIGINS}`,
  "object-src 'none'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

const HEADERS = {
  // Helmet's `same-origin` would detach a bank's popup from this page.
  'Cross-Origin-Opener-Policy': 'same-origin-allow-popups',
  // Names this site to Razorpay without the token in the path.
  'Referrer-Policy': 'strict-origin',
};

const METHOD_TITLES: Partial<Record<GatewayMethod, string>> = {
  upi: 'Pay by UPI',
  card: 'Pay by card',
  emi: 'Pay by card EMI',
};

/** Returns undefined, which offers every method, when the payer is to choose. */
function buildMethodRestriction(method: GatewayMethod): object | undefined {
  const name = METHOD_TITLES[method];
  if (!name) return undefined;
  return {
    display: {
      blocks: { selected: { name, instruments: [{ method }] } },
      sequence: ['block.selected'],
      preferences: { show_default_blocks: false },
    },
  };
}

export function renderCheckoutPage(
  { keyId }: RazorpaySettings,
  request: CheckoutRequest,
): HtmlPage {
  const options = {
    key: keyId,
    order_id: request.providerRef,
    amount: request.amountPaise,
    currency: CURRENCY,
    name: request.operatorName,
    prefill: { name: request.payer.name, contact: request.payer.phone },
    callback_url: request.callbackUrl,
    redirect: true,
    timeout: request.timeoutSeconds,
    theme: { color: '#047857' },
    config: buildMethodRestriction(request.method),
  };
  const { html } = renderPage('razorpay-checkout', {
    title: 'Secure payment',
    description: request.description,
    amount: formatRupees(request.amountPaise),
    cancelUrl: request.cancelUrl,
    optionsJson: JSON.stringify(options),
  });
  return {
    html,
    contentSecurityPolicy: CONTENT_SECURITY_POLICY,
    headers: HEADERS,
  };
}
