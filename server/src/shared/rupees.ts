export const PAISE_PER_RUPEE = 100;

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

export function floorToRupee(amountPaise: number): number {
  return Math.floor(amountPaise / PAISE_PER_RUPEE) * PAISE_PER_RUPEE;
}

export function ceilPercentToRupee(
  amountPaise: number,
  percent: number,
): number {
  const rupees = Math.ceil((amountPaise * percent) / (100 * PAISE_PER_RUPEE));
  return rupees * PAISE_PER_RUPEE;
}

export function sumAmounts(items: { amountPaise: number }[]): number {
  return items.reduce((sumPaise, item) => sumPaise + item.amountPaise, 0);
}
