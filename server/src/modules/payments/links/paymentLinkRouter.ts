import express, { Router } from 'express';
import { z } from 'zod';
import type { Context } from '../../../context.ts';
import {
  InvalidInputError,
  NotFoundError,
  RequestError,
} from '../../../http/errors.ts';
import { handlePageError, sendPage } from '../../../http/htmlPages.ts';
import { personNameSchema } from '../../../http/inputSchemas.ts';
import { parseInput } from '../../../http/parseInput.ts';
import { getRequestLocale } from '../../../http/requestLocale.ts';
import type { LocalizedText } from '../../../i18n/i18n.ts';
import { isSecretToken } from '../../../utils/randomCodes.ts';
import { findBooking } from '../../bookings/queries.ts';
import { buildCheckoutUrl } from '../paymentUrls.ts';
import { startAttempt } from '../attempts/startAttempt.ts';
import { renderPaymentLinkPage, type LinkTarget } from './paymentLinkPage.ts';
import { findPartLink, findPaymentLink, findSplitShare } from './queries.ts';

const FAILURE_MESSAGE: LocalizedText = (t) => t('paymentPages.attemptFailed');

const formSchema = z.object({
  payerName: z.string().default(''),
  amountPaise: z.coerce.number().optional(),
});

async function getLinkTarget(
  { pool }: Context,
  token: string,
): Promise<LinkTarget> {
  const link = isSecretToken(token) && (await findPaymentLink(pool, token));
  const booking = link && (await findBooking(pool, link.bookingId));
  if (!link || !booking) throw new NotFoundError('notFound.paymentLink');
  return {
    booking,
    link,
    share: await findSplitShare(pool, link.splitShareId),
    part: await findPartLink(pool, link.partLinkId),
  };
}

/** The page on which someone without the app or an account pays. */
export function createPaymentLinkRouter(context: Context): Router {
  const router = Router();

  router.get('/:token', async (request, response) => {
    const target = await getLinkTarget(context, request.params.token);
    const errorMessage =
      request.query.result === 'failed' ? FAILURE_MESSAGE : undefined;
    sendPage(
      response,
      renderPaymentLinkPage(context, target, getRequestLocale(request), {
        errorMessage,
      }),
    );
  });

  router.post('/:token', express.urlencoded(), async (request, response) => {
    const target = await getLinkTarget(context, request.params.token);
    const { payerName, amountPaise } = parseInput(
      formSchema,
      request.body ?? {},
    );
    try {
      const payment = await startAttempt(context, target.booking, {
        bookingId: target.booking.id,
        method: target.share ? 'split_share' : 'link',
        splitShareId: target.link.splitShareId,
        partLinkId: target.link.partLinkId,
        payerName: parseInput(personNameSchema, payerName),
        expectedAmountPaise: amountPaise,
        walletDebitPaise: 0,
        createdBy: null,
      });
      response.redirect(
        303,
        buildCheckoutUrl(context.config, payment.checkoutToken),
      );
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      const form =
        error instanceof InvalidInputError
          ? { payerName, nameError: error.text }
          : { payerName, errorMessage: error.text };
      response.status(error.status);
      sendPage(
        response,
        renderPaymentLinkPage(context, target, getRequestLocale(request), form),
      );
    }
  });

  return Router().use('/pay', router, handlePageError);
}
