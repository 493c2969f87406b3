import type { Statement } from './buildStatement.ts';
import { formatRupees, sumAmounts } from './rupees.ts';

/** From the start date on, staff can set a due date this many days ahead. */
export const MAX_DEFERRAL_DAYS = 60;

export function isDueOnArrival({
  balanceDueDate,
  startDate,
}: {
  balanceDueDate: string;
  startDate: string;
}): boolean {
  return balanceDueDate === startDate;
}

export const MIN_PART_PAISE = 1_000_00;
export const MAX_UPI_PAISE = 1_00_000_00;

/** Why `amountPaise` is no valid part of `duePaise`. The whole amount is valid at any size. */
export function findPartError(
  amountPaise: number,
  duePaise: number,
): string | undefined {
  if (amountPaise > duePaise) return `Only ${formatRupees(duePaise)} is due.`;
  if (amountPaise >= Math.min(MIN_PART_PAISE, duePaise)) return undefined;
  return duePaise > MIN_PART_PAISE
    ? `Enter at least ${formatRupees(MIN_PART_PAISE)}.`
    : `Only ${formatRupees(duePaise)} is left, which is paid in one go.`;
}

/** An advance secures the seats, so only one that UPI cannot carry is paid in parts. */
export function canPayInParts({
  purpose,
  duePaise,
}: {
  purpose: 'advance' | 'balance';
  duePaise: number;
}): boolean {
  return duePaise > (purpose === 'advance' ? MAX_UPI_PAISE : MIN_PART_PAISE);
}

/** Income-tax law penalises receiving this much or more in cash for one transaction. */
export const CASH_LIMIT_PAISE = 2_00_000_00;

/** The booking's cash once `amountPaise` is recorded, in place of `replacedPaymentId` if that is set. */
export function calculateCashTotal(
  { entries }: Pick<Statement, 'entries'>,
  amountPaise: number,
  replacedPaymentId?: string,
): number {
  const cashEntries = entries.filter(
    ({ kind, channel, paymentId }) =>
      kind === 'payment' &&
      channel === 'cash' &&
      paymentId !== replacedPaymentId,
  );
  return sumAmounts(cashEntries) + amountPaise;
}
