import express, { Router, type Response } from 'express';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { z } from 'zod';
import type { Context } from '../../context.ts';
import { RequestError } from '../../http/errors.ts';
import {
  handlePageError,
  renderNoticePage,
  renderPage,
  sendPage,
  type Notice,
} from '../../http/htmlPages.ts';
import { emailSchema } from '../../http/inputSchemas.ts';
import { parseInput } from '../../http/parseInput.ts';
import { createRateLimiter } from '../../http/rateLimiter.ts';
import { getOperator } from '../operator/queries.ts';
import { describeRefundTiers } from './describeRefundTiers.ts';
import { ERASURE_DELAY_DAYS } from './schemas.ts';
import { submitWebRequest } from './webRequests.ts';

const SUBMISSIONS_PER_MINUTE = 10;

const TITLE_BY_TEMPLATE = {
  terms: 'Terms of use',
  privacy: 'Privacy policy',
  'delete-account': 'Delete your account',
};

// The same for every address, so that the page reveals nobody's account.
const RECEIVED_NOTICE: Notice = {
  tone: 'success',
  title: 'Request received',
  message: `If an account uses that email, we will contact its owner to confirm. The account is erased ${ERASURE_DELAY_DAYS} days after they do.`,
};

const formSchema = z.object({ email: z.string().default('') });

/** The public pages that the app stores ask for. */
export function createAccountPageRouter(context: Context): Router {
  const submissionLimiter = createRateLimiter(SUBMISSIONS_PER_MINUTE);
  const router = Router();

  async function sendTemplate(
    response: Response,
    template: keyof typeof TITLE_BY_TEMPLATE,
    form = { email: '', errorMessage: '' },
  ): Promise<void> {
    const operator = await getOperator(context.pool);
    const helpline = parsePhoneNumberFromString(operator.helplinePhone ?? '');
    const page = renderPage(template, {
      ...form,
      title: TITLE_BY_TEMPLATE[template],
      operator,
      helpline: helpline?.formatInternational(),
      refundTiers: describeRefundTiers(operator.refundPolicy),
      erasureDelayDays: ERASURE_DELAY_DAYS,
    });
    sendPage(response, page);
  }

  router.get('/terms', (_request, response) => sendTemplate(response, 'terms'));
  router.get('/privacy', (_request, response) =>
    sendTemplate(response, 'privacy'),
  );
  router.get('/delete-account', (_request, response) =>
    sendTemplate(response, 'delete-account'),
  );

  router.post(
    '/delete-account',
    express.urlencoded(),
    async (request, response) => {
      const { email } = parseInput(formSchema, request.body ?? {});
      try {
        await submissionLimiter.consume(String(request.ip));
        await submitWebRequest(context, parseInput(emailSchema, email));
        sendPage(response, renderNoticePage(RECEIVED_NOTICE));
      } catch (error) {
        if (!(error instanceof RequestError)) throw error;
        response.status(error.status);
        await sendTemplate(response, 'delete-account', {
          email,
          errorMessage: error.message,
        });
      }
    },
  );

  return router.use(handlePageError);
}
