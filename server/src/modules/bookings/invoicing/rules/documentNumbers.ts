import type { TaxDocumentKind } from '../../../../shared/taxDocuments.ts';
import type { CalendarDate } from '../../../../utils/calendarDates.ts';

const PREFIX_BY_KIND: Record<TaxDocumentKind, string> = {
  receipt_voucher: 'RV',
  refund_voucher: 'RF',
  invoice: 'INV',
  credit_note: 'CN',
  debit_note: 'DN',
};

/** `26-27` from 1 April 2026 to 31 March 2027. */
export function getFinancialYear(date: CalendarDate): string {
  const isBeforeApril = date.slice(5) < '04-01';
  const startYear = Number(date.slice(0, 4)) - (isBeforeApril ? 1 : 0);
  return [startYear, startYear + 1]
    .map((year) => String(year).slice(2))
    .join('-');
}

/** `RV/26-27/0001`. It has at most 16 characters up to `serial` 999999. */
export function formatDocumentNumber(
  kind: TaxDocumentKind,
  financialYear: string,
  serial: number,
): string {
  return `${PREFIX_BY_KIND[kind]}/${financialYear}/${String(serial).padStart(4, '0')}`;
}
