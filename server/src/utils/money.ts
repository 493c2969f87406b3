export const PAISE_PER_RUPEE = 100;

const rupeeFormat = new Intl.NumberFormat('en-IN', {
  style: 'currency',
  currency: 'INR',
  trailingZeroDisplay: 'stripIfInteger',
});

export function formatRupees(amountPaise: number): string {
  return rupeeFormat.format(amountPaise / PAISE_PER_RUPEE);
}

export function floorPercentToPaisa(
  amountPaise: number,
  percent: number,
): number {
  return Math.floor((amountPaise * percent) / 100);
}

export function ceilPercentToRupee(
  amountPaise: number,
  percent: number,
): number {
  const rupees = Math.ceil((amountPaise * percent) / (100 * PAISE_PER_RUPEE));
  return rupees * PAISE_PER_RUPEE;
}
