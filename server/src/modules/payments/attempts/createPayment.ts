import type { Context, Session } from '../../../context.ts';
import { assertBookingOwner } from '../../bookings/access.ts';
import { findBooking } from '../../bookings/queries.ts';
import { buildCheckoutUrl } from '../paymentUrls.ts';
import type { Payment, PaymentRequest } from '../schemas.ts';
import { startAttempt } from './startAttempt.ts';

export async function createPayment(
  context: Context,
  session: Session,
  input: PaymentRequest,
): Promise<Payment> {
  const booking = await findBooking(context.pool, input.bookingId);
  assertBookingOwner(booking, session);

  const payment = await startAttempt(context, booking, {
    ...input,
    partPaise: input.amountPaise,
    splitShareId: null,
    partLinkId: null,
    payerName: booking.leadName,
    createdBy: session.userId,
  });
  return {
    ...payment,
    checkoutUrl: buildCheckoutUrl(context.config, payment.checkoutToken),
  };
}
