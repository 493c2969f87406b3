import type { Locale } from './locales.ts';

/** Holds the API's payment methods, the gateway's `settledMethod` values and the ledger's channels. */
const METHOD_LABELS: Record<string, string> = {
  upi: 'UPI',
  card: 'Card',
  emi: 'EMI',
  netbanking: 'Net banking',
  split_share: 'Split share',
  link: 'Payment link',
  cash: 'Cash',
  bank_transfer: 'Bank transfer',
  direct_upi: 'Direct UPI',
  pamposh_wallet: 'Pamposh wallet',
};

const HINDI_METHOD_LABELS: Record<string, string> = {
  upi: 'UPI',
  card: 'कार्ड',
  emi: 'EMI',
  netbanking: 'नेट बैंकिंग',
  split_share: 'बँटा हुआ हिस्सा',
  link: 'भुगतान लिंक',
  cash: 'नकद',
  bank_transfer: 'बैंक ट्रांसफ़र',
  direct_upi: 'सीधा UPI',
  pamposh_wallet: 'Pamposh वॉलेट',
};

/** The methods that a payer chooses in the app, and can replace at checkout. */
const CHECKOUT_METHODS = ['upi', 'card', 'emi'];

export function getMethodLabel(method: string, locale: Locale = 'en'): string {
  if (locale === 'hi') return HINDI_METHOD_LABELS[method] ?? 'ऑनलाइन';
  return METHOD_LABELS[method] ?? 'Online';
}

/** The method after any change at checkout. */
export function getEffectiveMethod({
  method,
  settledMethod,
}: {
  method: string;
  settledMethod: string | null;
}): string {
  return CHECKOUT_METHODS.includes(method) ? (settledMethod ?? method) : method;
}
