import type { Context, Session } from '../../context.ts';
import type { FileDownload } from '../../http/fileDownload.ts';
import { createRateLimiter } from '../../http/rateLimiter.ts';
import { getBooking } from '../bookings/reading/readBookings.ts';
import { bookingSchema } from '../bookings/schemas.ts';
import { getOperator } from '../operator/queries.ts';
import { buildReceipt } from './buildReceipt.ts';
import { renderReceipt } from './renderReceipt.ts';

const RECEIPTS_PER_MINUTE = 10;

// Rendering blocks the event loop for far longer than any other request.
const receiptLimiter = createRateLimiter(RECEIPTS_PER_MINUTE);

export async function getReceipt(
  context: Context,
  session: Session,
  bookingId: string,
): Promise<FileDownload> {
  await receiptLimiter.consume(session.userId);
  // Parsing turns the timestamps of the payments and refunds into dates.
  const booking = bookingSchema.parse(
    await getBooking(context, session, bookingId),
  );
  const operator = await getOperator(context.pool);
  return {
    fileName: `Receipt-${booking.code}.pdf`,
    content: await renderReceipt(
      buildReceipt(booking, operator, context.clock.now()),
    ),
  };
}
