import express, { Router } from 'express';
import type { Context } from '../../context.ts';
import { NotFoundError, RequestError } from '../../http/errors.ts';
import {
  handlePageError,
  renderNoticePage,
  sendPage,
  type Notice,
} from '../../http/htmlPages.ts';
import { idParamsSchema } from '../../http/inputSchemas.ts';
import { parseInput } from '../../http/parseInput.ts';
import { LOST_ENQUIRY_RETENTION_DAYS } from '../../shared/enquiryRules.ts';
import { submitEnquiry } from '../enquiries/submitEnquiry.ts';
import { ERASURE_DELAY_DAYS } from '../users/schemas.ts';
import { enquiryFormSchema, parseEnquiryForm } from './enquiryForm.ts';
import { renderHomePage } from './homePage.ts';
import { renderPackageListPage } from './packageListPage.ts';
import { renderPackagePage } from './packagePage.ts';
import { getBundledImage, renderSitePage, type SitePage } from './sitePage.ts';

/** The pages that need only the SiteDetails, by template name. */
const INFORMATION_PAGES: Record<string, SitePage & { path: string }> = {
  'site/about': {
    path: '/about',
    title: 'About us',
    hero: { image: getBundledImage('sunrise') },
  },
  'site/contact': {
    path: '/contact',
    title: 'Contact us',
    hero: { subtitle: 'Ask about a trip, your dates or a booking.' },
  },
  terms: { path: '/terms', title: 'Terms of use' },
  privacy: {
    path: '/privacy',
    title: 'Privacy policy',
    erasureDelayDays: ERASURE_DELAY_DAYS,
    lostEnquiryRetentionDays: LOST_ENQUIRY_RETENTION_DAYS,
  },
  'refund-policy': {
    path: '/refund-policy',
    title: 'Cancellations and refunds',
  },
  'shipping-policy': {
    path: '/shipping-policy',
    title: 'Shipping and delivery',
  },
};

const ENQUIRY_SENT_NOTICE: Notice = {
  tone: 'success',
  title: 'Enquiry sent',
  message: "Thank you. We'll call or WhatsApp you with a quotation.",
  action: { label: 'See more trips', url: '/trips' },
};

function parsePackageId(params: unknown): string {
  const { data } = idParamsSchema.safeParse(params);
  if (!data) throw new NotFoundError('notFound.trip');
  return data.id;
}

export function createSiteRouter(context: Context): Router {
  const router = Router();

  router.get('/', async (_request, response) => {
    sendPage(response, await renderHomePage(context));
  });

  router.get('/trips', async (request, response) => {
    const { searchParams } = new URL(
      request.originalUrl,
      context.config.publicBaseUrl,
    );
    sendPage(response, await renderPackageListPage(context, searchParams));
  });

  router.get('/trips/:id', async (request, response) => {
    sendPage(
      response,
      await renderPackagePage(context, parsePackageId(request.params)),
    );
  });

  router.post('/trips/:id', express.urlencoded(), async (request, response) => {
    const packageId = parsePackageId(request.params);
    const values = parseInput(enquiryFormSchema, request.body ?? {});
    try {
      await submitEnquiry(
        context,
        { source: 'site', userId: null, ipAddress: String(request.ip) },
        parseEnquiryForm(packageId, values),
      );
      response.redirect(303, '/enquiry-sent');
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      const page = await renderPackagePage(context, packageId, {
        values,
        error,
      });
      sendPage(response.status(error.status), page);
    }
  });

  router.get('/enquiry-sent', (_request, response) => {
    sendPage(response, renderNoticePage(ENQUIRY_SENT_NOTICE));
  });

  for (const [templateName, page] of Object.entries(INFORMATION_PAGES)) {
    router.get(page.path, async (_request, response) => {
      sendPage(response, await renderSitePage(context, templateName, page));
    });
  }

  return router.use(handlePageError);
}
