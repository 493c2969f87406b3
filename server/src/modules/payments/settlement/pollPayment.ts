import type { Context, Session } from '../../../context.ts';
import { NotFoundError } from '../../../http/errors.ts';
import { assertBookingAccess } from '../../bookings/access.ts';
import { findBooking } from '../../bookings/queries.ts';
import { buildCheckoutUrl } from '../paymentUrls.ts';
import { findPaymentOutcome, type PaymentOutcomeRow } from '../queries.ts';
import type { PaymentOutcome } from '../schemas.ts';
import { trySettlePayment } from './settlePayment.ts';

export async function pollPayment(
  context: Context,
  session: Session,
  paymentId: string,
): Promise<PaymentOutcome> {
  const payment = await getPaymentOutcome(context, paymentId);
  assertBookingAccess(
    await findBooking(context.pool, payment.bookingId),
    session,
  );

  await trySettlePayment(context, payment);
  return {
    ...(await getPaymentOutcome(context, paymentId)),
    checkoutUrl: buildCheckoutUrl(context.config, payment.checkoutToken),
  };
}

export async function getPaymentOutcome(
  { pool }: Context,
  paymentId: string,
): Promise<PaymentOutcomeRow> {
  const payment = await findPaymentOutcome(pool, paymentId);
  if (!payment) throw new NotFoundError('notFound.payment');
  return payment;
}
