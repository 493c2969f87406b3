import type { Transaction } from '../../database/transaction.ts';
import { NotFoundError } from '../../http/errors.ts';
import { expireEndedHold } from '../cancellations/expireHolds.ts';
import { findQuotationForUpdate, type QuotationRow } from './queries.ts';
import { getQuotationRow } from './readQuotations.ts';

/**
 * Locks a quotation and its latest booking, so that no payment changes `status` before
 * the commit. A hold that has ended is expired here, which releases its seats.
 */
export async function getQuotationForUpdate(
  transaction: Transaction,
  quotationId: string,
  now: Date,
): Promise<QuotationRow> {
  const locked = await findQuotationForUpdate(transaction, quotationId, now);
  if (!locked) throw new NotFoundError('notFound.quotation');
  if (!locked.bookingId) return locked;

  await expireEndedHold(transaction, locked.bookingId, now);
  return getQuotationRow(transaction, quotationId, now);
}
