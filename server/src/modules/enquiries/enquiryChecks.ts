import type { Transaction } from '../../database/transaction.ts';
import {
  InvalidInputError,
  NotFoundError,
  ConflictError,
} from '../../http/errors.ts';
import { findEnquiryForUpdate } from './queries.ts';
import type { EnquiryInput, Enquiry } from './schemas.ts';
import { getReferenceValidity } from './writeQueries.ts';

export function assertPartyHasAdult({
  travellers,
  children = [],
}: Pick<EnquiryInput, 'travellers' | 'children'>): void {
  if (children.length === 0 || children.length < (travellers ?? 0)) return;
  throw new InvalidInputError({
    children: (t) => t('enquiries.needsAdult'),
  });
}

export async function assertEnquiryReferences(
  transaction: Transaction,
  input: Pick<EnquiryInput, 'packageId' | 'assigneeId'>,
): Promise<void> {
  const { hasPackage, isAssigneeStaff } = await getReferenceValidity(
    transaction,
    input,
  );
  if (input.packageId && !hasPackage)
    throw new InvalidInputError({
      packageId: (t) => t('enquiries.packageMissing'),
    });
  if (input.assigneeId && !isAssigneeStaff)
    throw new InvalidInputError({
      assigneeId: 'Choose someone from the list.',
    });
}

/** Locks an enquiry that can still be changed or quoted. */
export async function getEnquiryForUpdate(
  transaction: Transaction,
  enquiryId: string,
  now: Date,
): Promise<Enquiry> {
  const enquiry = await findEnquiryForUpdate(transaction, enquiryId, now);
  if (!enquiry) throw new NotFoundError('notFound.enquiry');
  if (!enquiry.isErased) return enquiry;
  throw new ConflictError(
    'enquiry_erased',
    "This customer's details have been erased. Add a new enquiry instead.",
  );
}
