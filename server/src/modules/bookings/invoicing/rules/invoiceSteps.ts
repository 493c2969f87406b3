import { sortBy } from 'es-toolkit';
import { formatLineLabel } from '../../../../shared/bookingLines.ts';
import { isClosed } from '../../../../shared/bookingStatuses.ts';
import { formatRupees, sumAmounts } from '../../../../shared/rupees.ts';
import {
  listStatementRows,
  type StatementRow,
} from '../../../../shared/statementRows.ts';
import {
  calculateExcessAdvancePaise,
  listAdvances,
  listAmounts,
  planAdjustments,
  sumInvoicedAmounts,
} from './balances.ts';
import { buildDerivedDraft, buildDraft } from './buildDraft.ts';
import {
  negateTaxAmounts,
  splitTax,
  splitTaxOfPart,
  sumTaxAmounts,
} from './taxAmounts.ts';
import {
  findLatestInvoice,
  listDocumentsOfKind,
  type AdvanceAdjustment,
  type IssuedDocument,
  type TaxRecords,
  type TaxStep,
} from './taxRecords.ts';

function listInvoicesAndNotes(records: TaxRecords): IssuedDocument[] {
  return listDocumentsOfKind(records, 'invoice', 'credit_note', 'debit_note');
}

/** The advances that an invoice or a debit note of `amountPaise` takes. */
function planInvoiceAdjustments(
  records: TaxRecords,
  amountPaise: number,
): AdvanceAdjustment[] {
  // Sorts `refundingPaymentIds` last, so that their advances stay open for a refund voucher.
  const advances = sortBy(listAdvances(records), [
    ({ voucher }) =>
      Number(
        records.refundingPaymentIds.some((id) => id === voucher.paymentId),
      ),
  ]);
  const excessPaise = calculateExcessAdvancePaise(
    records,
    records.statement.chargedPaise,
  );
  return planAdjustments(advances, Math.min(amountPaise, excessPaise));
}

/** Plans an invoice for the whole charge; undefined when any part is already invoiced. */
export function planInvoice(records: TaxRecords): TaxStep | undefined {
  const { chargedPaise } = records.statement;
  if (chargedPaise === 0 || sumInvoicedAmounts(records).totalPaise > 0)
    return undefined;
  // A row's `heading` is the reason for a change: free text, which erasure could not clear here.
  const items = listStatementRows(records).charges.map(
    ({ label, amountPaise }) => ({ label, amountPaise }),
  );
  return {
    document: {
      ...buildDraft(records, 'invoice', items),
      originalId: findLatestInvoice(records)?.id ?? null,
    },
    adjustments: planInvoiceAdjustments(records, chargedPaise),
  };
}

/**
 * Plans an invoice when the booking has ended, or when the previous invoice was credited
 * in full.
 */
export function planDueInvoice(records: TaxRecords): TaxStep | undefined {
  const isDue =
    records.status === 'completed' ||
    records.status === 'cancelled' ||
    findLatestInvoice(records) !== undefined;
  return isDue ? planInvoice(records) : undefined;
}

function describeChange(records: TaxRecords, invoicedPaise: number): string {
  const before = formatRupees(invoicedPaise);
  const after = formatRupees(records.statement.chargedPaise);
  return isClosed(records)
    ? `Booking cancelled: the charge changed from ${before} to ${after}`
    : `The trip total changed from ${before} to ${after}`;
}

/**
 * Lists the booking lines added since the last document if they sum to the note's amount,
 * signed for the note.
 */
function listNoteItems(
  records: TaxRecords,
  invoicedPaise: number,
): StatementRow[] {
  const changePaise = records.statement.chargedPaise - invoicedPaise;
  const previousDocument = listInvoicesAndNotes(records).at(-1);
  const newLines = records.lines.slice(
    previousDocument?.snapshot.bookingLineCount,
  );
  if (sumAmounts(newLines) !== changePaise) {
    const label = describeChange(records, invoicedPaise);
    return [{ label, amountPaise: Math.abs(changePaise) }];
  }
  if (changePaise > 0)
    return newLines.map((line) => ({
      label: formatLineLabel(line),
      amountPaise: line.amountPaise,
    }));
  // A credit note lists what was removed, less what was added.
  return newLines.map((line) => ({
    label: formatLineLabel({
      ...line,
      quantity: -Math.sign(line.amountPaise) * Math.abs(line.quantity),
    }),
    amountPaise: -line.amountPaise,
  }));
}

/** A credit note or a debit note, for a charge that differs from what is invoiced. */
export function planNote(records: TaxRecords): TaxStep | undefined {
  const invoice = findLatestInvoice(records);
  const invoiced = sumInvoicedAmounts(records);
  const changePaise = records.statement.chargedPaise - invoiced.totalPaise;
  if (!invoice || changePaise === 0) return undefined;

  const { terms } = invoice.snapshot;
  const items = listNoteItems(records, invoiced.totalPaise);
  if (changePaise < 0) {
    return {
      document: buildDerivedDraft(records, invoice, {
        kind: 'credit_note',
        items,
        amounts: splitTaxOfPart(-changePaise, invoiced, terms),
      }),
      adjustments: [],
    };
  }
  return {
    document: buildDerivedDraft(records, invoice, {
      kind: 'debit_note',
      items,
      amounts: splitTax(changePaise, terms),
    }),
    adjustments: planInvoiceAdjustments(records, changePaise),
  };
}

/** Gives back up to `amountPaise` of what invoices and notes took from the advances. */
function planAdvanceRelease(
  records: TaxRecords,
  amountPaise: number,
): AdvanceAdjustment[] {
  const documentIds = listInvoicesAndNotes(records).map(({ id }) => id);
  const invoicedAdvances = listAdvances(records).map(({ voucher }) => {
    const adjustments = records.adjustments.filter(
      ({ voucherId, documentId }) =>
        voucherId === voucher.id && documentIds.some((id) => id === documentId),
    );
    return { voucher, openAmounts: sumTaxAmounts(listAmounts(adjustments)) };
  });
  return planAdjustments(invoicedAdvances, amountPaise).map(
    ({ voucherId, amounts }) => ({
      voucherId,
      amounts: negateTaxAmounts(amounts),
    }),
  );
}

/**
 * Plans a credit note for all that is invoiced to an outdated buyer. `planDueInvoice` then
 * issues the new invoice.
 */
export function planInvoiceReversal(records: TaxRecords): TaxStep | undefined {
  const invoice = findLatestInvoice(records);
  const amounts = sumInvoicedAmounts(records);
  if (!invoice || amounts.totalPaise === 0) return undefined;
  const label = "Invoice reversed, to correct the buyer's details";
  return {
    document: buildDerivedDraft(records, invoice, {
      kind: 'credit_note',
      items: [{ label, amountPaise: amounts.totalPaise }],
      amounts,
    }),
    adjustments: planAdvanceRelease(records, amounts.totalPaise),
  };
}
