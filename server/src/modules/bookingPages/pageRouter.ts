import express, { Router, type Request, type Response } from 'express';
import { z } from 'zod';
import type { Context } from '../../context.ts';
import {
  InvalidInputError,
  NotFoundError,
  RequestError,
} from '../../http/errors.ts';
import { sendFileDownload } from '../../http/fileDownload.ts';
import { handlePageError, sendPage } from '../../http/htmlPages.ts';
import { idParamsSchema } from '../../http/inputSchemas.ts';
import { parseInput } from '../../http/parseInput.ts';
import { getRequestLocale } from '../../http/requestLocale.ts';
import { parseRupees } from '../../shared/amounts.ts';
import { renderReceipt } from '../receipts/getReceipt.ts';
import { pdfLimiter } from '../receipts/renderPdf.ts';
import { setPrivateHeaders } from '../site/privatePage.ts';
import { renderTaxDocument } from '../tax/readTaxDocuments.ts';
import { renderBookingPage, type PageRequest } from './bookingPage.ts';
import { readPageData, type PageData } from './readPageData.ts';
import { renderVoucherPdf } from './renderVoucherPdf.ts';
import { startPageCheckout } from './startPageCheckout.ts';

const paymentFormSchema = z.object({
  /** The amount on the button. */
  amountPaise: z.coerce.number().optional(),
  /** A typed amount in rupees, in place of all that is due. */
  part: z.string().optional(),
});

function parsePart(text: string | undefined): number | undefined {
  if (text === undefined) return undefined;
  const partPaise = parseRupees(text);
  if (partPaise !== undefined) return partPaise;
  throw new InvalidInputError({
    amountPaise: (t) => t('bookingPage.partInvalid'),
  });
}

/** The private page of a booking, for a customer without the app. */
export function createBookingPageRouter(context: Context): Router {
  const router = Router();

  async function sendBookingPage(
    request: Request<{ token: string }>,
    response: Response,
    form: Omit<PageRequest, 'locale' | 'isAndroid'>,
  ): Promise<void> {
    const data = await readPageData(context, request.params.token);
    const page = await renderBookingPage(context, data, {
      ...form,
      locale: getRequestLocale(request),
      isAndroid: request.get('User-Agent')?.includes('Android') ?? false,
    });
    sendPage(response, page);
  }

  async function readPdfData(token: string): Promise<PageData> {
    const data = await readPageData(context, token);
    await pdfLimiter.consume(data.booking.id);
    return data;
  }

  router.get('/:token', (request, response) =>
    sendBookingPage(request, response, {
      errorMessage:
        request.query.result === 'failed'
          ? (t) => t('paymentPages.attemptFailed')
          : undefined,
    }),
  );

  router.post('/:token', express.urlencoded(), async (request, response) => {
    const { token, row } = await readPageData(context, request.params.token);
    const form = parseInput(paymentFormSchema, request.body ?? {});
    try {
      const checkoutUrl = await startPageCheckout(context, row, {
        pageToken: token,
        expectedAmountPaise: form.amountPaise,
        partPaise: parsePart(form.part),
      });
      response.redirect(303, checkoutUrl);
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      const partError = error.fieldErrors?.amountPaise;
      await sendBookingPage(request, response.status(error.status), {
        partText: form.part,
        partError,
        errorMessage: partError ? undefined : error.text,
      });
    }
  });

  router.get('/:token/trip-pass', async (request, response) => {
    const data = await readPdfData(request.params.token);
    await sendFileDownload(response, await renderVoucherPdf(context, data));
  });

  router.get('/:token/receipt', async (request, response) => {
    const { booking } = await readPdfData(request.params.token);
    await sendFileDownload(response, await renderReceipt(context, booking));
  });

  router.get('/:token/tax-documents/:id', async (request, response) => {
    const params = idParamsSchema.safeParse(request.params);
    if (!params.success) throw new NotFoundError('notFound.document');
    const { booking } = await readPdfData(request.params.token);
    await sendFileDownload(
      response,
      await renderTaxDocument(context.pool, booking.id, params.data.id),
    );
  });

  return Router().use('/booking', setPrivateHeaders, router, handlePageError);
}
