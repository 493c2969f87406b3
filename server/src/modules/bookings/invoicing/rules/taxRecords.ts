import type { BookingLine } from '../../../../shared/bookingLines.ts';
import type { BookingStatus } from '../../../../shared/bookingStatuses.ts';
import type { Statement } from '../../../../shared/buildStatement.ts';
import type { StatementRow } from '../../../../shared/statementRows.ts';
import type { TaxDocumentKind } from '../../../../shared/taxDocuments.ts';
import type { CalendarDate } from '../../../../utils/calendarDates.ts';
import type { TaxAmounts, TaxTerms } from './taxAmounts.ts';

export const SERVICE_CODE = '998555';

export interface Supplier {
  name: string;
  address: string;
  gstin: string;
}

export interface Buyer {
  name: string;
  stateCode: string | null;
  address: string | null;
  gstin: string | null;
}

export interface TripSummary {
  bookingCode: string;
  packageTitle: string;
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** What a document says, apart from its number, dates and amounts. Stored as JSON. */
export interface TaxSnapshot {
  supplier: Supplier;
  buyer: Buyer;
  terms: TaxTerms;
  trip: TripSummary;
  /** They sum to the document's total. */
  items: StatementRow[];
  /** How many lines the booking had. The next note lists the later ones. */
  bookingLineCount: number;
}

export interface DraftDocument {
  kind: TaxDocumentKind;
  amounts: TaxAmounts;
  snapshot: TaxSnapshot;
  /** Of a receipt voucher. */
  paymentId: string | null;
  receivedOn: CalendarDate | null;
  /** A refund voucher's receipt voucher, a note's invoice, or the invoice that an invoice replaces. */
  originalId: string | null;
}

export interface IssuedDocument extends DraftDocument {
  id: string;
  cancelledOn: CalendarDate | null;
}

/** A part of a receipt voucher, with its tax, that no longer counts as an advance. */
export interface AdvanceAdjustment {
  voucherId: string;
  amounts: TaxAmounts;
}

export interface StoredAdjustment extends AdvanceAdjustment {
  /** Null when a corrected or voided payment caused it. */
  documentId: string | null;
}

/** Everything that decides which documents one booking is due. */
export interface TaxRecords {
  supplier: Supplier;
  ratePercent: number;
  buyer: Buyer;
  trip: TripSummary;
  status: BookingStatus;
  lines: BookingLine[];
  statement: Statement;
  /** Payments that were received before the operator's registration. */
  earlyPaymentIds: string[];
  /** Payments with an approved refund that has not been returned. */
  refundingPaymentIds: string[];
  hasEndedBeforeRegistration: boolean;
  /** In the order of issue. */
  documents: IssuedDocument[];
  adjustments: StoredAdjustment[];
}

/** One write that brings the documents closer to the booking. */
export interface TaxStep {
  document?: DraftDocument;
  cancelledVoucherId?: string;
  /** They belong to `document`, if there is one. */
  adjustments: AdvanceAdjustment[];
}

export function listDocumentsOfKind(
  { documents }: TaxRecords,
  ...kinds: TaxDocumentKind[]
): IssuedDocument[] {
  return documents.filter(({ kind }) => kinds.includes(kind));
}

export function findLatestInvoice(
  records: TaxRecords,
): IssuedDocument | undefined {
  return listDocumentsOfKind(records, 'invoice').at(-1);
}
