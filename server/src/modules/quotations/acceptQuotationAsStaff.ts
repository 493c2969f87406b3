import { pick } from 'es-toolkit';
import type { Context, Session } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { ConflictError } from '../../http/errors.ts';
import { fillTravellerNames } from '../../shared/travellerNames.ts';
import { recordAuditEvent, toActor } from '../audit/recordAuditEvent.ts';
import { getBookingRow } from '../bookings/queries.ts';
import { buildTravellers } from '../bookings/travellers.ts';
import { createQuotedHold } from './acceptQuotation.ts';
import { getQuotationForUpdate } from './lockQuotation.ts';
import type { QuotationRow } from './queries.ts';
import { getQuotation, hasLiveBooking } from './readQuotations.ts';
import type { Quotation, StaffAcceptance } from './schemas.ts';

function assertAcceptable(
  { status, revision }: QuotationRow,
  expectedRevision: number,
): void {
  if (status === 'open' && revision === expectedRevision) return;
  throw new ConflictError(
    'quotation_changed',
    'This quotation has just changed. Check it, and try again.',
  );
}

/**
 * Creates the same hold as the customer's page, without a checkout and without the adults' ages.
 * A repeat for the held or booked `optionIndex` changes nothing.
 */
export async function acceptQuotationAsStaff(
  context: Context,
  session: Session,
  quotationId: string,
  { optionIndex, expectedRevision }: StaffAcceptance,
): Promise<Quotation> {
  const now = context.clock.now();
  await runInTransaction(context.pool, async (transaction) => {
    const quotation = await getQuotationForUpdate(
      transaction,
      quotationId,
      now,
    );
    if (
      hasLiveBooking(quotation) &&
      quotation.bookedOptionIndex === optionIndex
    )
      return;
    assertAcceptable(quotation, expectedRevision);

    const { content, customerName } = quotation;
    const travellers = buildTravellers(
      fillTravellerNames([customerName], content.travellers),
      null,
      content.children,
    );
    const bookingId = await createQuotedHold(
      transaction,
      quotation,
      { optionIndex, travellers },
      now,
    );
    const booking = await getBookingRow(transaction, bookingId);
    await recordAuditEvent(transaction, toActor(session, now), {
      action: 'acceptQuotation',
      description: 'Quotation accepted for the customer',
      recordType: 'bookingStatus',
      recordId: bookingId,
      bookingId,
      after: pick(booking, [
        'packageTitle',
        'startDate',
        'totalPaise',
        'advancePaise',
      ]),
    });
  });
  return getQuotation(context, quotationId);
}
