import express, { Router } from 'express';
import { z } from 'zod';
import type { Context } from '../../context.ts';
import { NotFoundError, RequestError } from '../../http/errors.ts';
import { handlePageError, sendPage } from '../../http/htmlPages.ts';
import { createTextSchema } from '../../http/inputSchemas.ts';
import { parseInput } from '../../http/parseInput.ts';
import { createRateLimiter } from '../../http/rateLimiter.ts';
import { getRequestLocale } from '../../http/requestLocale.ts';
import { MAX_OPTION_COUNT } from '../../shared/enquiryRules.ts';
import {
  MAX_NAME_LENGTH,
  normalizePersonName,
} from '../../shared/personNames.ts';
import { isSecretToken } from '../../utils/randomCodes.ts';
import { travellerAgeSchema } from '../bookings/schemas.ts';
import { setPrivateHeaders } from '../site/privatePage.ts';
import {
  type Acceptance,
  acceptQuotation,
  releaseQuotedHold,
} from './acceptQuotation.ts';
import { findQuotationByToken, type QuotationRow } from './queries.ts';
import { renderQuotationPage } from './quotationPage.ts';
import { buildQuotationPath } from './readQuotations.ts';

const SUBMISSIONS_PER_MINUTE = 10;

/** A form sends one field as a string, and a repeated one as a list. */
const repeatedFieldSchema = z.preprocess(
  (value) => [value ?? []].flat(),
  z.array(z.string()),
);

const formSchema = z.object({
  optionIndex: z.coerce
    .number()
    .int()
    .min(0)
    .max(MAX_OPTION_COUNT - 1)
    .default(0),
  version: z.string().default(''),
  names: repeatedFieldSchema,
  ages: repeatedFieldSchema,
});

const partySchema = z.object({
  travellerNames: z.array(
    createTextSchema(MAX_NAME_LENGTH).overwrite(normalizePersonName),
  ),
  travellerAges: z.array(travellerAgeSchema),
});

function parseAcceptance(form: z.output<typeof formSchema>): Acceptance {
  const { travellerNames, travellerAges } = parseInput(partySchema, {
    travellerNames: form.names,
    travellerAges: form.ages.map((age) =>
      age.trim() === '' ? undefined : Number(age),
    ),
  });
  return { ...form, travellerNames, adultAges: travellerAges };
}

async function getQuotationByToken(
  { pool, clock }: Context,
  token: string,
): Promise<QuotationRow> {
  const quotation =
    isSecretToken(token) &&
    (await findQuotationByToken(pool, token, clock.now()));
  if (!quotation) throw new NotFoundError('notFound.quotation');
  return quotation;
}

/** The page on which a customer reads a quotation and accepts an option. */
export function createQuotationRouter(context: Context): Router {
  const router = Router();
  const limiter = createRateLimiter(SUBMISSIONS_PER_MINUTE);

  router.get('/:token', async (request, response) => {
    const quotation = await getQuotationByToken(context, request.params.token);
    sendPage(
      response,
      await renderQuotationPage(context, quotation, getRequestLocale(request)),
    );
  });

  router.post('/:token', express.urlencoded(), async (request, response) => {
    const { id, token } = await getQuotationByToken(
      context,
      request.params.token,
    );
    const form = parseInput(formSchema, request.body ?? {});
    try {
      await limiter.consume(id);
      const checkoutUrl = await acceptQuotation(
        context,
        id,
        parseAcceptance(form),
      );
      response.redirect(303, checkoutUrl ?? buildQuotationPath(token));
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      const page = await renderQuotationPage(
        context,
        await getQuotationByToken(context, token),
        getRequestLocale(request),
        { ...form, error },
      );
      sendPage(response.status(error.status), page);
    }
  });

  router.post('/:token/release', async (request, response) => {
    const { id, token } = await getQuotationByToken(
      context,
      request.params.token,
    );
    await limiter.consume(id);
    await releaseQuotedHold(context, id);
    response.redirect(303, buildQuotationPath(token));
  });

  return Router().use('/quote', setPrivateHeaders, router, handlePageError);
}
