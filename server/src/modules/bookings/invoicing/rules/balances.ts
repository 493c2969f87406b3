import { clamp, sumBy } from 'es-toolkit';
import type { StatementEntry } from '../../../../shared/buildStatement.ts';
import { sumAmounts } from '../../../../shared/rupees.ts';
import {
  splitTaxOfPart,
  sumTaxAmounts,
  type TaxAmounts,
} from './taxAmounts.ts';
import {
  listDocumentsOfKind,
  type AdvanceAdjustment,
  type IssuedDocument,
  type TaxRecords,
} from './taxRecords.ts';

/** A receipt voucher that is not cancelled. */
export interface Advance {
  voucher: IssuedDocument;
  /** The voucher's amounts less its adjustments. */
  openAmounts: TaxAmounts;
}

export function listAmounts(rows: { amounts: TaxAmounts }[]): TaxAmounts[] {
  return rows.map(({ amounts }) => amounts);
}

/** The invoices and debit notes, less the credit notes. */
export function sumInvoicedAmounts(records: TaxRecords): TaxAmounts {
  return sumTaxAmounts(
    listAmounts(listDocumentsOfKind(records, 'invoice', 'debit_note')),
    listAmounts(listDocumentsOfKind(records, 'credit_note')),
  );
}

export function listPaymentEntries(
  { statement }: TaxRecords,
  paymentId: string | null,
  kind: StatementEntry['kind'],
): StatementEntry[] {
  return statement.entries.filter(
    (entry) => entry.paymentId === paymentId && entry.kind === kind,
  );
}

export function sumReturnedPaise(
  records: TaxRecords,
  paymentId: string | null,
): number {
  return Math.abs(sumAmounts(listPaymentEntries(records, paymentId, 'refund')));
}

/** Oldest first. */
export function listAdvances(records: TaxRecords): Advance[] {
  return listDocumentsOfKind(records, 'receipt_voucher')
    .filter(({ cancelledOn }) => cancelledOn === null)
    .map((voucher) => ({
      voucher,
      openAmounts: sumTaxAmounts(
        [voucher.amounts],
        listAmounts(
          records.adjustments.filter(
            ({ voucherId }) => voucherId === voucher.id,
          ),
        ),
      ),
    }));
}

/**
 * An advance stays open only while its money is held and `invoicedPaise` does not cover
 * it. Returns the open amount beyond that, whose tax would otherwise be counted twice.
 */
export function calculateExcessAdvancePaise(
  records: TaxRecords,
  invoicedPaise: number,
): number {
  const advances = listAdvances(records);
  const { receivedPaise, refundedPaise } = records.statement;
  const heldAdvancePaise = sumBy(
    advances,
    ({ voucher }) =>
      voucher.amounts.totalPaise - sumReturnedPaise(records, voucher.paymentId),
  );
  const maxOpenPaise = clamp(
    receivedPaise - refundedPaise - invoicedPaise,
    0,
    heldAdvancePaise,
  );
  const openPaise = sumBy(
    advances,
    ({ openAmounts }) => openAmounts.totalPaise,
  );
  return Math.max(0, openPaise - maxOpenPaise);
}

/** Takes up to `amountPaise` from `advances`, in their order, each at its own tax. */
export function planAdjustments(
  advances: Advance[],
  amountPaise: number,
): AdvanceAdjustment[] {
  const adjustments: AdvanceAdjustment[] = [];
  let remainingPaise = amountPaise;
  for (const { voucher, openAmounts } of advances) {
    const partPaise = Math.min(remainingPaise, openAmounts.totalPaise);
    if (partPaise === 0) continue;
    remainingPaise -= partPaise;
    adjustments.push({
      voucherId: voucher.id,
      amounts: splitTaxOfPart(partPaise, openAmounts, voucher.snapshot.terms),
    });
  }
  return adjustments;
}
