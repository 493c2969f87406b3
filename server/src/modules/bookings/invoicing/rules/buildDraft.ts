import { getGstinStateCode } from '../../../../shared/gstin.ts';
import type { StatementRow } from '../../../../shared/statementRows.ts';
import type { TaxDocumentKind } from '../../../../shared/taxDocuments.ts';
import { sumAmounts } from '../../../../shared/rupees.ts';
import { splitTax, type TaxAmounts } from './taxAmounts.ts';
import type {
  DraftDocument,
  IssuedDocument,
  TaxRecords,
} from './taxRecords.ts';

/** Drafts a receipt voucher or an invoice with the current buyer and GST rate. */
export function buildDraft(
  { supplier, buyer, trip, lines, ratePercent }: TaxRecords,
  kind: TaxDocumentKind,
  items: StatementRow[],
): DraftDocument {
  const supplierStateCode = getGstinStateCode(supplier.gstin);
  const placeOfSupply = buyer.stateCode ?? supplierStateCode;
  const terms = {
    ratePercent,
    placeOfSupply,
    isInterState: placeOfSupply !== supplierStateCode,
  };
  return {
    kind,
    amounts: splitTax(sumAmounts(items), terms),
    snapshot: {
      supplier,
      buyer,
      terms,
      trip,
      items,
      bookingLineCount: lines.length,
    },
    paymentId: null,
    receivedOn: null,
    originalId: null,
  };
}

/** A refund voucher or a note, which has the buyer and the tax terms of `original`. */
export function buildDerivedDraft(
  records: TaxRecords,
  original: IssuedDocument,
  {
    kind,
    items,
    amounts,
  }: { kind: TaxDocumentKind; items: StatementRow[]; amounts: TaxAmounts },
): DraftDocument {
  const draft = buildDraft(records, kind, items);
  const { buyer, terms } = original.snapshot;
  return {
    ...draft,
    amounts,
    snapshot: { ...draft.snapshot, buyer, terms },
    originalId: original.id,
  };
}
