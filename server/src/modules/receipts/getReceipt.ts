import type { Context, Session } from '../../context.ts';
import type { FileDownload } from '../../http/fileDownload.ts';
import { getBooking } from '../bookings/reading/readBookings.ts';
import { bookingSchema, type Booking } from '../bookings/schemas.ts';
import { getOperator } from '../operator/queries.ts';
import { buildReceipt } from './buildReceipt.ts';
import { pdfLimiter, renderPdf } from './renderPdf.ts';

/** The caller has checked access to the booking, and consumed `pdfLimiter`. */
export async function renderReceipt(
  { pool, clock }: Context,
  booking: Booking,
): Promise<FileDownload> {
  // Parsing turns the timestamps of the payments and refunds into dates.
  const content = buildReceipt(
    bookingSchema.parse(booking),
    await getOperator(pool),
    clock.now(),
  );
  return {
    fileName: `Receipt-${booking.code}.pdf`,
    content: await renderPdf(content),
  };
}

export async function getReceipt(
  context: Context,
  session: Session,
  bookingId: string,
): Promise<FileDownload> {
  await pdfLimiter.consume(session.userId);
  return renderReceipt(context, await getBooking(context, session, bookingId));
}
