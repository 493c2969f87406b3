import { planDueInvoice, planNote } from './invoiceSteps.ts';
import type { TaxRecords, TaxStep } from './taxRecords.ts';
import {
  planAdvanceCorrection,
  planReceiptVoucher,
  planRefundVoucher,
  planVoucherCancellation,
} from './voucherSteps.ts';

/**
 * Returns the next missing `TaxStep`, or undefined when the documents are complete. Each
 * rule assumes that the rules before it return undefined.
 */
export function planNextStep(records: TaxRecords): TaxStep | undefined {
  if (records.hasEndedBeforeRegistration && records.documents.length === 0)
    return undefined;
  return (
    planVoucherCancellation(records) ??
    planReceiptVoucher(records) ??
    planDueInvoice(records) ??
    planNote(records) ??
    planRefundVoucher(records) ??
    planAdvanceCorrection(records)
  );
}
