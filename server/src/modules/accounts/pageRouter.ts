import express, { Router, type Response } from 'express';
import { z } from 'zod';
import type { Context } from '../../context.ts';
import { RequestError } from '../../http/errors.ts';
import {
  handlePageError,
  renderNoticePage,
  sendPage,
  type Notice,
} from '../../http/htmlPages.ts';
import { emailSchema } from '../../http/inputSchemas.ts';
import { parseInput } from '../../http/parseInput.ts';
import { createRateLimiter } from '../../http/rateLimiter.ts';
import { renderSitePage } from '../site/sitePage.ts';
import { ERASURE_DELAY_DAYS } from '../users/schemas.ts';
import { submitWebRequest } from './webRequests.ts';

const SUBMISSIONS_PER_MINUTE = 10;

// The same for every address, so that the page reveals nobody's account.
const RECEIVED_NOTICE: Notice = {
  tone: 'success',
  title: 'Request received',
  message: `If an account uses that email, we will contact its owner to confirm. The account is erased ${ERASURE_DELAY_DAYS} days after they do.`,
};

const formSchema = z.object({ email: z.string().default('') });

/** The account deletion page that Google Play requires. */
export function createAccountPageRouter(context: Context): Router {
  const submissionLimiter = createRateLimiter(SUBMISSIONS_PER_MINUTE);
  const router = Router();

  async function sendForm(
    response: Response,
    form = { email: '', errorMessage: '' },
  ): Promise<void> {
    const page = await renderSitePage(context, 'delete-account', {
      ...form,
      title: 'Delete your account',
      path: '/delete-account',
      erasureDelayDays: ERASURE_DELAY_DAYS,
    });
    sendPage(response, page);
  }

  router.get('/delete-account', (_request, response) => sendForm(response));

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
        await sendForm(response, {
          email,
          errorMessage: error.message,
        });
      }
    },
  );

  return router.use(handlePageError);
}
