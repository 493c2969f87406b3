import { Router } from 'express';
import type { Context } from '../../context.ts';
import { NotFoundError } from '../../http/errors.ts';
import { handlePageError, sendPage } from '../../http/htmlPages.ts';
import { idParamsSchema } from '../../http/inputSchemas.ts';
import { ERASURE_DELAY_DAYS } from '../users/schemas.ts';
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
    const params = idParamsSchema.safeParse(request.params);
    if (!params.success) throw new NotFoundError('trip');
    sendPage(response, await renderPackagePage(context, params.data.id));
  });

  for (const [templateName, page] of Object.entries(INFORMATION_PAGES)) {
    router.get(page.path, async (_request, response) => {
      sendPage(response, await renderSitePage(context, templateName, page));
    });
  }

  return router.use(handlePageError);
}
