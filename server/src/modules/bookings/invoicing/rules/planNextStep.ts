import { planDueInvoice, planNote } from './invoiceSteps.ts';
import type { TaxRecords, TaxStep } from './taxRecords.ts';
import {
  planAdvanceCorrection,
  planReceiptVoucher,
  planRefundVoucher,
  planVoucherCancellation,
} from './voucherSteps.ts';

/**
 * The next write that the booking's documents lack, or undefined when they are complete.
 * The order matters: each rule assumes that the rules before it have nothing left to do.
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
