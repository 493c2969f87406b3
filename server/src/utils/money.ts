export {
  ceilPercentToRupee,
  formatRupees,
  PAISE_PER_RUPEE,
} from '../shared/rupees.ts';

export function floorPercentToPaisa(
  amountPaise: number,
  percent: number,
): number {
  return Math.floor((amountPaise * percent) / 100);
}
