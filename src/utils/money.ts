const PAISE_PER_RUPEE = 100;

// Without options, which Hermes supports only in part on iOS.
const indianGrouping = new Intl.NumberFormat('en-IN');

/** Formats without the sign, as a form field shows it: `10,00,000` or `2,079.80`. */
export function formatAmount(amountPaise: number): string {
  const rupees = indianGrouping.format(
    Math.trunc(amountPaise / PAISE_PER_RUPEE),
  );
  const paise = amountPaise % PAISE_PER_RUPEE;
  return paise === 0 ? rupees : `${rupees}.${String(paise).padStart(2, '0')}`;
}

export function formatRupees(amountPaise: number): string {
  return `${amountPaise < 0 ? '−' : ''}₹${formatAmount(Math.abs(amountPaise))}`;
}

// A comma must be followed by a whole group, so `20,5` is refused, not read as 205.
const AMOUNT_PATTERN =
  /^(?:₹|rs\.?|inr)?(\d{1,10}|\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.(\d{0,2}))?(?:\/-)?$/i;

/** Reads `20,000`, `₹ 20000` or `Rs. 20000.00` as paise; undefined for anything else. */
export function parseRupees(text: string): number | undefined {
  const [, rupees, paise = ''] =
    AMOUNT_PATTERN.exec(text.replace(/\s/g, '')) ?? [];
  if (!rupees) return undefined;
  return Number(rupees.replaceAll(',', '') + paise.padEnd(2, '0'));
}

export function validateRupees(text: string): true | string {
  return (
    parseRupees(text) !== undefined ||
    'Enter an amount in rupees, such as 20,000.'
  );
}
