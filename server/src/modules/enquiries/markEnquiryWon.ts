import type { Transaction } from '../../database/transaction.ts';
import type { BookingRow } from '../bookings/queries.ts';
import { notifyStaff } from '../notifications/sendPush.ts';
import { publishEnquiryChange, buildEnquiryPath } from './enquiryEvents.ts';
import { findEnquiryForUpdate } from './queries.ts';
import { updateEnquiry } from './writeQueries.ts';

/** Call when the advance of `booking` is complete. Does nothing for a booking without an enquiry. */
export async function markEnquiryWon(
  transaction: Transaction,
  booking: BookingRow,
  now: Date,
): Promise<void> {
  if (!booking.enquiryId) return;
  const enquiry = await findEnquiryForUpdate(
    transaction,
    booking.enquiryId,
    now,
  );
  if (!enquiry || enquiry.isErased) return;

  await updateEnquiry(
    transaction,
    enquiry.id,
    { ...enquiry, status: 'won', lostReason: null, followUpDate: null },
    now,
  );
  await publishEnquiryChange(transaction, enquiry);
  await notifyStaff(transaction, {
    title: 'Quotation accepted',
    body: `${enquiry.name} has booked ${booking.packageTitle}.`,
    path: buildEnquiryPath(enquiry.id),
  });
}
