import type { Context, Session } from '../../context.ts';
import { ConflictError } from '../../http/errors.ts';
import { createOnce } from '../../http/idempotency.ts';
import { PAST_STATUSES } from '../bookings/reading/userBookingKey.ts';
import { recordAuditEvent, toActor } from '../audit/recordAuditEvent.ts';
import { getBookingForUpdate } from '../bookings/access.ts';
import { publishBookingChange } from '../bookings/status/statusChanges.ts';
import { issueTaxDocumentsAtCommit } from '../bookings/invoicing/issueTaxDocuments.ts';
import { findTaxRecords } from '../bookings/invoicing/recordQueries.ts';
import { readTaxOverview } from './readTaxDocuments.ts';
import { planInvoice } from '../bookings/invoicing/rules/invoiceSteps.ts';
import { findLatestInvoice } from '../bookings/invoicing/rules/taxRecords.ts';
import type { InvoiceRequest, TaxOverview } from './schemas.ts';
import { formatRupees } from '../../shared/rupees.ts';

/** Invoices a booking before its trip is completed. With an invoice, it changes nothing. */
export async function issueEarlyInvoice(
  context: Context,
  session: Session,
  bookingId: string,
  { expectedTotalPaise }: InvoiceRequest,
): Promise<TaxOverview> {
  await createOnce(context, async (transaction) => {
    const now = context.clock.now();
    const booking = await getBookingForUpdate(transaction, bookingId);
    const records = await findTaxRecords(transaction, bookingId);
    if (!records) {
      throw new ConflictError(
        'not_registered',
        'Add your GSTIN and office address first, in Operator details.',
      );
    }
    if (findLatestInvoice(records)) return;
    if (PAST_STATUSES.includes(booking.status)) {
      throw new ConflictError(
        'booking_ended',
        'This booking has ended, with nothing to invoice.',
      );
    }
    if ((expectedTotalPaise ?? booking.totalPaise) !== booking.totalPaise) {
      throw new ConflictError(
        'price_changed',
        `The total is now ${formatRupees(booking.totalPaise)}. Check it before you issue the invoice.`,
      );
    }

    await recordAuditEvent(transaction, toActor(session, now), {
      action: 'issueInvoice',
      description: 'Tax invoice issued',
      recordType: 'booking',
      recordId: bookingId,
      bookingId,
      after: { totalPaise: booking.totalPaise },
    });
    await publishBookingChange(transaction, booking);
    issueTaxDocumentsAtCommit(transaction, bookingId, now, planInvoice);
  });
  return readTaxOverview(context.pool, bookingId);
}
