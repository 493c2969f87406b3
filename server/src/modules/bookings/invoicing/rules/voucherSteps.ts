import { sumBy } from 'es-toolkit';
import { sumAmounts } from '../../../../shared/rupees.ts';
import { formatCalendarDate } from '../../../../utils/calendarDates.ts';
import {
  calculateExcessAdvancePaise,
  listAdvances,
  listPaymentEntries,
  planAdjustments,
  sumInvoicedAmounts,
  sumReturnedPaise,
  type Advance,
} from './balances.ts';
import { buildDerivedDraft, buildDraft } from './buildDraft.ts';
import {
  findLatestInvoice,
  listDocumentsOfKind,
  type IssuedDocument,
  type TaxRecords,
  type TaxStep,
} from './taxRecords.ts';

function matchesPayment(records: TaxRecords, voucher: IssuedDocument): boolean {
  const entries = listPaymentEntries(records, voucher.paymentId, 'payment');
  return (
    sumAmounts(entries) === voucher.amounts.totalPaise &&
    entries[0]?.movedOn === voucher.receivedOn
  );
}

/** Cancels a voucher whose payment was voided, or has another amount or date now. */
export function planVoucherCancellation(
  records: TaxRecords,
): TaxStep | undefined {
  const advance = listAdvances(records).find(
    ({ voucher }) => !matchesPayment(records, voucher),
  );
  if (!advance) return undefined;
  return {
    cancelledVoucherId: advance.voucher.id,
    // Deducts only `openAmounts`: an invoice or a refund voucher has deducted the rest.
    adjustments: planAdjustments([advance], advance.openAmounts.totalPaise),
  };
}

/** One voucher covers a payment's charge and its wallet debit. */
export function planReceiptVoucher(records: TaxRecords): TaxStep | undefined {
  if (findLatestInvoice(records)) return undefined;
  const skippedPaymentIds = [
    ...records.earlyPaymentIds,
    ...listAdvances(records).map(({ voucher }) => voucher.paymentId),
  ];
  const entry = records.statement.entries.find(
    ({ kind, paymentId }) =>
      kind === 'payment' && !skippedPaymentIds.includes(paymentId),
  );
  if (!entry) return undefined;

  const { paymentId, movedOn } = entry;
  const item = {
    label: `Advance received on ${formatCalendarDate(movedOn)}`,
    amountPaise: sumAmounts(listPaymentEntries(records, paymentId, 'payment')),
  };
  return {
    document: {
      ...buildDraft(records, 'receipt_voucher', [item]),
      paymentId,
      receivedOn: movedOn,
    },
    adjustments: [],
  };
}

function calculateCurrentExcessPaise(records: TaxRecords): number {
  return calculateExcessAdvancePaise(
    records,
    sumInvoicedAmounts(records).totalPaise,
  );
}

function sumTotals(documents: IssuedDocument[]): number {
  return sumBy(documents, ({ amounts }) => amounts.totalPaise);
}

/** Returns the open advance of the refunded payment, or else the newest open advance. */
function findRefundedAdvance(
  records: TaxRecords,
): { advance: Advance; maxPaise: number } | undefined {
  const refundVouchers = listDocumentsOfKind(records, 'refund_voucher');
  const advances = listAdvances(records).filter(
    ({ openAmounts }) => openAmounts.totalPaise > 0,
  );
  for (const advance of advances) {
    const { id, paymentId } = advance.voucher;
    const maxPaise =
      sumReturnedPaise(records, paymentId) -
      sumTotals(refundVouchers.filter(({ originalId }) => originalId === id));
    if (maxPaise > 0) return { advance, maxPaise };
  }
  const advance = advances.at(-1);
  return advance && { advance, maxPaise: calculateCurrentExcessPaise(records) };
}

/** Plans a refund voucher for the returned amount, up to the open advances. */
export function planRefundVoucher(records: TaxRecords): TaxStep | undefined {
  const refunded = findRefundedAdvance(records);
  if (!refunded) return undefined;
  const undocumentedPaise =
    records.statement.refundedPaise -
    sumTotals(listDocumentsOfKind(records, 'refund_voucher'));
  const [adjustment] = planAdjustments(
    [refunded.advance],
    Math.min(refunded.maxPaise, undocumentedPaise),
  );
  if (!adjustment) return undefined;

  const { amounts } = adjustment;
  return {
    document: buildDerivedDraft(records, refunded.advance.voucher, {
      kind: 'refund_voucher',
      items: [{ label: 'Advance refunded', amountPaise: amounts.totalPaise }],
      amounts,
    }),
    adjustments: [adjustment],
  };
}

/**
 * Cancelling a voucher that was already adjusted leaves the open advances too high. This
 * deducts the excess from them, without a document.
 */
export function planAdvanceCorrection(
  records: TaxRecords,
): TaxStep | undefined {
  const adjustments = planAdjustments(
    listAdvances(records),
    calculateCurrentExcessPaise(records),
  );
  return adjustments.length > 0 ? { adjustments } : undefined;
}
