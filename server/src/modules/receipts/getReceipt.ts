import type { Context, Session } from '../../context.ts';
import type { FileDownload } from '../../http/fileDownload.ts';
import { getBooking } from '../bookings/reading/readBookings.ts';
import { bookingSchema } from '../bookings/schemas.ts';
import { getOperator } from '../operator/queries.ts';
import { buildReceipt } from './buildReceipt.ts';
import { pdfLimiter, renderPdf } from './renderPdf.ts';

export async function getReceipt(
  context: Context,
  session: Session,
  bookingId: string,
): Promise<FileDownload> {
  await pdfLimiter.consume(session.userId);
  // Parsing turns the timestamps of the payments and refunds into dates.
  const booking = bookingSchema.parse(
    await getBooking(context, session, bookingId),
  );
  const operator = await getOperator(context.pool);
  return {
    fileName: `Receipt-${booking.code}.pdf`,
    content: await renderPdf(
      buildReceipt(booking, operator, context.clock.now()),
    ),
  };
}
