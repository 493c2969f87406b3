import type { Statement } from './buildStatement.ts';
import { formatRupees, sumAmounts } from './rupees.ts';
import type { Locale } from './locales.ts';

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
export const MIN_EMI_PAISE = 3_000_00;

const PART_ERRORS = {
  en: {
    overDue: (amount: string) => `Only ${amount} is due.`,
    underMinimum: (amount: string) => `Enter at least ${amount}.`,
    indivisible: (amount: string) =>
      `Only ${amount} is left, which is paid in one go.`,
  },
  hi: {
    overDue: (amount: string) => `सिर्फ़ ${amount} बाकी है।`,
    underMinimum: (amount: string) => `कम से कम ${amount} डालें।`,
    indivisible: (amount: string) =>
      `सिर्फ़ ${amount} बाकी है, जो एक बार में देना होगा।`,
  },
};

/** Why `amountPaise` is no valid part of `duePaise`. The whole amount is valid at any size. */
export function findPartError(
  amountPaise: number,
  duePaise: number,
  locale: Locale = 'en',
): string | undefined {
  const errors = PART_ERRORS[locale];
  if (amountPaise > duePaise) return errors.overDue(formatRupees(duePaise));
  if (amountPaise >= Math.min(MIN_PART_PAISE, duePaise)) return undefined;
  return duePaise > MIN_PART_PAISE
    ? errors.underMinimum(formatRupees(MIN_PART_PAISE))
    : errors.indivisible(formatRupees(duePaise));
}

/**
 * An advance can be paid in parts only above `MAX_UPI_PAISE`, and a balance above
 * `MIN_PART_PAISE`.
 */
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
