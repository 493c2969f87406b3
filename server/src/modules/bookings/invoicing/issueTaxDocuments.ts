import {
  runBeforeCommit,
  type Transaction,
} from '../../../database/transaction.ts';
import {
  toIndiaDate,
  type CalendarDate,
} from '../../../utils/calendarDates.ts';
import {
  formatDocumentNumber,
  getFinancialYear,
} from './rules/documentNumbers.ts';
import { planNextStep } from './rules/planNextStep.ts';
import type { DraftDocument, TaxRecords, TaxStep } from './rules/taxRecords.ts';
import { findTaxRecords } from './recordQueries.ts';
import {
  insertAdvanceAdjustment,
  insertTaxDocument,
  markVoucherCancelled,
  takeNextSerialForUpdate,
} from './writeQueries.ts';

async function issueDocument(
  transaction: Transaction,
  bookingId: string,
  draft: DraftDocument,
  issuedOn: CalendarDate,
): Promise<string> {
  const financialYear = getFinancialYear(issuedOn);
  const serial = await takeNextSerialForUpdate(
    transaction,
    draft.kind,
    financialYear,
  );
  const { id } = await insertTaxDocument(transaction, {
    ...draft,
    bookingId,
    issuedOn,
    number: formatDocumentNumber(draft.kind, financialYear, serial),
  });
  return id;
}

async function writeStep(
  transaction: Transaction,
  bookingId: string,
  { document, cancelledVoucherId, adjustments }: TaxStep,
  today: CalendarDate,
): Promise<void> {
  if (cancelledVoucherId)
    await markVoucherCancelled(transaction, cancelledVoucherId, today);
  const documentId = document
    ? await issueDocument(transaction, bookingId, document, today)
    : null;
  for (const adjustment of adjustments) {
    await insertAdvanceAdjustment(
      transaction,
      { ...adjustment, documentId },
      today,
    );
  }
}

type StepPlanner = (records: TaxRecords) => TaxStep | undefined;

async function issueMissingDocuments(
  transaction: Transaction,
  bookingId: string,
  today: CalendarDate,
  planStep: StepPlanner,
): Promise<void> {
  const records = await findTaxRecords(transaction, bookingId);
  const step = records && planStep(records);
  if (!step) return;
  await writeStep(transaction, bookingId, step, today);
  await issueMissingDocuments(transaction, bookingId, today, planNextStep);
}

/**
 * Issues whatever the booking's documents lack just before `transaction` commits, when
 * its amounts are final and its other locks are held. The caller has locked the booking.
 * `planRequestedStep` plans a first step that staff asked for.
 */
export function issueTaxDocumentsAtCommit(
  transaction: Transaction,
  bookingId: string,
  now: Date,
  planRequestedStep?: StepPlanner,
): void {
  runBeforeCommit(transaction, `tax_documents:${bookingId}`, () =>
    issueMissingDocuments(
      transaction,
      bookingId,
      toIndiaDate(now),
      planRequestedStep ?? planNextStep,
    ),
  );
}
