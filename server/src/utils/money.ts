import { PAISE_PER_RUPEE } from '../shared/rupees.ts';

export { formatRupees, PAISE_PER_RUPEE } from '../shared/rupees.ts';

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
