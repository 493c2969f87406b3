import { renderPage, type HtmlPage } from '../../../http/htmlPages.ts';
import { getTranslator } from '../../../i18n/i18n.ts';
import { formatRupees } from '../../../utils/money.ts';
import type { CheckoutRequest, GatewayMethod } from '../paymentGateway.ts';
import { CURRENCY } from './orders.ts';
import type { RazorpaySettings } from './razorpaySettings.ts';

const RAZORPAY_ORIGINS = 'https://*.razorpay.com';

// Frames and forms are unrestricted, so there is no default-src. Checkout posts to
// the payer's bank, and a frame-src would block its frame from opening a UPI app,
// whose URL scheme differs by app (`upi:`, `intent:`, `tez:`, `phonepe:`).
const CONTENT_SECURITY_POLICY = [
  `script-src 'self' ${RAZORPAY_ORIGINS}`,
  `connect-src 'self' ${RAZORPAY_ORIGINS}`,
  `font-src 'self' ${RAZORPAY_ORIGINS}`,
  `style-src 'self' 'unsafe-inline' ${RAZORPAY_ORIGINS}`,
  `img-src 'self' data: ${RAZORPAY_ORIGINS}`,
  "object-src 'none'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

const HEADERS = {
  // Helmet's `same-origin` would detach a bank's popup from this page.
  'Cross-Origin-Opener-Policy': 'same-origin-allow-popups',
  // Sends this origin as the referrer, without the token in the path.
  'Referrer-Policy': 'strict-origin',
};

// Debit-card EMI permits only a full refund, which a cancellation fee rules out.
const DEBIT_CARD_EMI = { method: 'emi', types: ['debit'] };

const BLOCKS = {
  upi: { name: 'Pay by UPI', instruments: [{ method: 'upi' }] },
  card: { name: 'Pay by card', instruments: [{ method: 'card' }] },
  emi: {
    name: 'Pay by credit card EMI',
    instruments: [{ method: 'emi', types: ['credit'] }],
  },
};

/** Checkout's `config.display`, which lists only the methods in its `sequence`. */
function buildDisplayConfig(method: GatewayMethod): object {
  const restrictions = {
    hide: [DEBIT_CARD_EMI],
    preferences: { show_default_blocks: false },
  };
  if (method === 'split_share' || method === 'link') {
    return {
      ...restrictions,
      blocks: { credit_emi: BLOCKS.emi },
      sequence: ['upi', 'card', 'netbanking', 'wallet', 'block.credit_emi'],
    };
  }
  return {
    ...restrictions,
    blocks: { selected: BLOCKS[method] },
    sequence: ['block.selected'],
  };
}

export function renderCheckoutPage(
  { keyId }: RazorpaySettings,
  request: CheckoutRequest,
): HtmlPage {
  const { locale = 'en' } = request;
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
    config: { display: buildDisplayConfig(request.method) },
  };
  const { html } = renderPage(
    'razorpay-checkout',
    {
      title: getTranslator(locale)('paymentPages.checkoutTitle'),
      description: request.description,
      amount: formatRupees(request.amountPaise),
      cancelUrl: request.cancelUrl,
      optionsJson: JSON.stringify(options),
    },
    { locale },
  );
  return {
    html,
    contentSecurityPolicy: CONTENT_SECURITY_POLICY,
    headers: HEADERS,
  };
}
