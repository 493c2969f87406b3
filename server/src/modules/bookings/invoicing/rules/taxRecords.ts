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

/** A document's content other than its number, dates and amounts. Stored as JSON. */
export interface TaxSnapshot {
  supplier: Supplier;
  buyer: Buyer;
  terms: TaxTerms;
  trip: TripSummary;
  /** They sum to the document's total. */
  items: StatementRow[];
  /** The number of booking lines at issue. The next note lists the lines after this index. */
  bookingLineCount: number;
}

export interface DraftDocument {
  kind: TaxDocumentKind;
  amounts: TaxAmounts;
  snapshot: TaxSnapshot;
  /** Set on a receipt voucher. */
  paymentId: string | null;
  receivedOn: CalendarDate | null;
  /** A refund voucher's receipt voucher, a note's invoice, or the invoice that an invoice replaces. */
  originalId: string | null;
}

export interface IssuedDocument extends DraftDocument {
  id: string;
  cancelledOn: CalendarDate | null;
}

/**
 * The amounts of a receipt voucher that an invoice, a refund or a correction has deducted
 * from the open advance.
 */
export interface AdvanceAdjustment {
  voucherId: string;
  amounts: TaxAmounts;
}

export interface StoredAdjustment extends AdvanceAdjustment {
  /** Null when a corrected or voided payment caused it. */
  documentId: string | null;
}

/** The input of `planNextStep`, for one booking. */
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

/** One write to the booking's tax documents. */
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
