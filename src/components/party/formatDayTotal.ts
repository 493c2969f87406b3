import { PAISE_PER_RUPEE } from '../../../server/src/shared/rupees';

const THOUSAND_RUPEES = 1_000;
const LAKH_RUPEES = 1_00_000;

/** Fits a calendar cell: `850`, `28.4k` or `1.25L`. Rounds up, so the real total is never higher. */
export function formatDayTotal(totalPaise: number): string {
  const rupees = Math.ceil(totalPaise / PAISE_PER_RUPEE);
  if (rupees < THOUSAND_RUPEES) return String(rupees);
  if (rupees < LAKH_RUPEES) return `${Math.ceil(rupees / 100) / 10}k`;
  return `${Math.ceil(rupees / 1_000) / 100}L`;
}
