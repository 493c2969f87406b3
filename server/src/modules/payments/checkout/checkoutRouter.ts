import { min } from 'date-fns/min';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import express, { Router } from 'express';
import type { Context } from '../../../context.ts';
import { NotFoundError, RequestError } from '../../../http/errors.ts';
import { handlePageError, sendPage } from '../../../http/htmlPages.ts';
import { getRequestLocale } from '../../../http/requestLocale.ts';
import { buildAppLink } from '../../../utils/appLinks.ts';
import { isSecretToken } from '../../../utils/randomCodes.ts';
import { findBooking, type BookingRow } from '../../bookings/queries.ts';
import { getOperator } from '../../operator/queries.ts';
import {
  renderCheckoutResultPage,
  renderLinkResultPage,
} from './checkoutResultPage.ts';
import { getLinkToken } from '../links/queries.ts';
import {
  ATTEMPT_LIFETIME_MINUTES,
  isLinkMethod,
  isRecordedMethod,
} from '../paymentRules.ts';
import {
  buildBookingPageUrl,
  buildCheckoutUrl,
  buildPaymentLinkUrl,
} from '../paymentUrls.ts';
import { getPaymentOutcome } from '../settlement/pollPayment.ts';
import { findPaymentByCheckoutToken, type PaymentRow } from '../queries.ts';
import { trySettlePayment } from '../settlement/settlePayment.ts';

async function getCheckoutPayment(
  { pool }: Context,
  token: string,
): Promise<PaymentRow> {
  const payment =
    isSecretToken(token) && (await findPaymentByCheckoutToken(pool, token));
  if (!payment) throw new NotFoundError('notFound.payment');
  return payment;
}

function countSecondsToPay(
  booking: BookingRow,
  payment: PaymentRow,
  now: Date,
): number {
  if (payment.status !== 'created' || booking.status === 'expired') return 0;
  const attemptEnd = addMinutes(payment.createdAt, ATTEMPT_LIFETIME_MINUTES);
  const deadline = min([attemptEnd, booking.holdExpiresAt ?? attemptEnd]);
  return differenceInSeconds(deadline, now);
}

/**
 * Returns the page on which a link payment began. A link's payer never gets the booking
 * page's token.
 */
async function getOriginUrl(
  { pool, config }: Context,
  payment: PaymentRow,
): Promise<string> {
  if (payment.pageToken) return buildBookingPageUrl(config, payment.pageToken);
  const { token } = await getLinkToken(pool, payment);
  return buildPaymentLinkUrl(config, token);
}

export function createCheckoutRouter(context: Context): Router {
  const { pool, config, clock, paymentGateway } = context;
  const router = Router();

  router.get('/:token', async (request, response) => {
    const payment = await getCheckoutPayment(context, request.params.token);
    const booking = await findBooking(pool, payment.bookingId);
    if (!booking || isRecordedMethod(payment.method))
      throw new NotFoundError('notFound.payment');

    const checkoutUrl = buildCheckoutUrl(config, payment.checkoutToken);
    const timeoutSeconds = countSecondsToPay(booking, payment, clock.now());
    if (timeoutSeconds <= 0)
      return response.redirect(303, `${checkoutUrl}/result`);

    const page = paymentGateway.renderCheckoutPage({
      providerRef: payment.providerRef,
      amountPaise: payment.amountPaise,
      method: payment.method,
      operatorName: (await getOperator(pool)).name,
      description: `${booking.packageTitle} · ${booking.code}`,
      payer: {
        name: payment.payerName,
        // Omits `phone` for a link method, because anyone with the link can open the
        // checkout.
        phone: isLinkMethod(payment.method) ? undefined : booking.leadPhone,
      },
      timeoutSeconds,
      callbackUrl: `${checkoutUrl}/callback`,
      cancelUrl: `${checkoutUrl}/result`,
      locale: getRequestLocale(request),
    });
    sendPage(response, page);
  });

  router.post(
    '/:token/callback',
    express.urlencoded(),
    async (request, response) => {
      const payment = await getCheckoutPayment(context, request.params.token);
      if (!paymentGateway.isCallbackValid(payment.providerRef, request.body)) {
        throw new RequestError(400, 'invalid_signature', (t) =>
          t('paymentPages.invalidSignature'),
        );
      }
      await trySettlePayment(context, payment);
      response.redirect(
        303,
        `${buildCheckoutUrl(config, payment.checkoutToken)}/result`,
      );
    },
  );

  router.get('/:token/result', async (request, response) => {
    const { id } = await getCheckoutPayment(context, request.params.token);
    const payment = await getPaymentOutcome(context, id);
    const locale = getRequestLocale(request);
    if (isLinkMethod(payment.method)) {
      const linkUrl = await getOriginUrl(context, payment);
      const page = renderLinkResultPage(payment, linkUrl, locale);
      if (page) return sendPage(response, page);
      const query = payment.status === 'failed' ? '?result=failed' : '';
      return response.redirect(303, linkUrl + query);
    }
    // The app's browser session closes on this link; the page's button is the fallback.
    const returnUrl = buildAppLink(config, 'checkout-return');
    response.set('Refresh', `0; url=${returnUrl}`);
    sendPage(response, renderCheckoutResultPage(payment, returnUrl, locale));
  });

  return Router().use('/checkout', router, handlePageError);
}
