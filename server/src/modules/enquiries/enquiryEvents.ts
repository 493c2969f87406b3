import type { Transaction } from '../../database/transaction.ts';
import { publishInvalidation } from '../../realtime/topics.ts';
import type { Enquiry } from './schemas.ts';

/** Refreshes the staff's Inbox, and the quotations of the user who asked. */
export function publishEnquiryChange(
  transaction: Transaction,
  { userId }: Pick<Enquiry, 'userId'>,
): Promise<void> {
  return publishInvalidation(transaction, { userId, staff: true }, [
    'Enquiries',
  ]);
}

export function buildEnquiryPath(enquiryId: string): string {
  return `staff/enquiries/${enquiryId}`;
}
