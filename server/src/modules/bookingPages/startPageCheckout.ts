import type { Context } from '../../context.ts';
import type { BookingRow } from '../bookings/queries.ts';
import {
  startAttempt,
  type AttemptRequest,
} from '../payments/attempts/startAttempt.ts';
import { buildCheckoutUrl } from '../payments/paymentUrls.ts';

interface PageCheckout extends Pick<
  AttemptRequest,
  'expectedAmountPaise' | 'partPaise'
> {
  pageToken: string;
}

/** Starts a payment of what is due, and returns the URL of a checkout that ends on the booking's page. */
export async function startPageCheckout(
  context: Context,
  booking: BookingRow,
  checkout: PageCheckout,
): Promise<string> {
  const payment = await startAttempt(context, booking, {
    ...checkout,
    bookingId: booking.id,
    method: 'link',
    splitShareId: null,
    partLinkId: null,
    payerName: booking.leadName,
    walletDebitPaise: 0,
    createdBy: null,
  });
  return buildCheckoutUrl(context.config, payment.checkoutToken);
}
