import type { RequestHandler } from 'express';
import type { Context } from '../../context.ts';
import type { HtmlPage } from '../../http/htmlPages.ts';
import { renderTemplate } from '../../http/templates.ts';
import type { Locale } from '../../shared/locales.ts';
import {
  buildMediaUrl,
  buildOptionalImage,
  getLinkPreviewPath,
} from '../media/images.ts';
import { getSiteDetails } from './siteDetails.ts';
import { buildSitePolicy, getDefaultPreviewUrl } from './sitePage.ts';

export interface PrivatePage {
  title: string;
  /** The hero's lines above and below `title`. */
  eyebrow: string;
  subtitle: string;
  /** For link previews, which chat apps cache: no personal name and no amount that changes. */
  description: string;
  coverImageId: string | null;
  /** A file name in `public/`. */
  stylesheet: string;
  /** Prefills the chat that the page's WhatsApp links open. */
  whatsappMessage: string;
  [name: string]: unknown;
}

/** Keeps a URL with a secret token out of referrers, caches and search engines. */
export const setPrivateHeaders: RequestHandler = (_request, response, next) => {
  response.set({
    'Cache-Control': 'no-store',
    'Referrer-Policy': 'no-referrer',
    'X-Robots-Tag': 'noindex, nofollow',
  });
  next();
};

/** Renders `<templateName>.hbs` below a trip's hero, with `page` and the SiteDetails. */
export async function renderPrivatePage(
  context: Context,
  locale: Locale,
  templateName: string,
  page: PrivatePage,
): Promise<HtmlPage> {
  const { config } = context;
  const { coverImageId } = page;
  const values = {
    ...(await getSiteDetails(context, page.whatsappMessage)),
    ...page,
    coverUrl: buildOptionalImage(config, coverImageId)?.cardUrl,
    previewImageUrl: coverImageId
      ? buildMediaUrl(config, getLinkPreviewPath(coverImageId))
      : getDefaultPreviewUrl(config),
  };
  const content = renderTemplate(templateName, values, { locale });
  return {
    html: renderTemplate('private/layout', { ...values, content }, { locale }),
    contentSecurityPolicy: buildSitePolicy(config),
  };
}
