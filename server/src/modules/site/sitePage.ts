import type { Config } from '../../config.ts';
import type { Context } from '../../context.ts';
import { DEFAULT_POLICY, type HtmlPage } from '../../http/htmlPages.ts';
import { renderTemplate } from '../../http/templates.ts';
import type { StoredImage } from '../media/schemas.ts';
import { getSiteDetails } from './siteDetails.ts';

type HeroImage = Pick<StoredImage, 'cardUrl' | 'fullUrl'>;

export interface SitePage {
  /** The page's `h1`, and the start of its `title` element. */
  title: string;
  /** The canonical path. A page without one is excluded from search engines. */
  path?: string;
  /** For search results and link previews. */
  description?: string;
  previewImageUrl?: string;
  hero?: {
    eyebrow?: string;
    subtitle?: string;
    /** Without an image, the hero is a band in the header colour. */
    image?: HeroImage | null;
    hasSearchForm?: boolean;
  };
  /** Prefills the chat that the page's WhatsApp links open. */
  whatsappMessage?: string;
  [name: string]: unknown;
}

/** Names an illustration in `public/images/`. */
export function getBundledImage(name: 'houseboats' | 'sunrise'): HeroImage {
  return {
    cardUrl: `/static/images/${name}-900.webp`,
    fullUrl: `/static/images/${name}-1600.webp`,
  };
}

export function getDefaultPreviewUrl({ publicBaseUrl }: Config): string {
  return `${publicBaseUrl}/static/images/link-preview.jpg`;
}

/** Allows no script. Media URLs name `publicBaseUrl`, which can differ from the requested host. */
export function buildSitePolicy({ publicBaseUrl }: Config): string {
  return `${DEFAULT_POLICY}; script-src 'none'; img-src 'self' ${new URL(publicBaseUrl).origin}`;
}

/** Renders `<templateName>.hbs` below the website's navigation and hero, with `page` and the SiteDetails. */
export async function renderSitePage(
  context: Context,
  templateName: string,
  page: SitePage,
): Promise<HtmlPage> {
  const { publicBaseUrl } = context.config;
  const values = {
    ...(await getSiteDetails(context, page.whatsappMessage)),
    ...page,
    hero: page.hero ?? {},
    canonicalUrl: page.path && publicBaseUrl + page.path,
    previewImageUrl:
      page.previewImageUrl ?? getDefaultPreviewUrl(context.config),
  };
  const content = renderTemplate(templateName, values);
  return {
    html: renderTemplate('site/layout', { ...values, content }),
    contentSecurityPolicy: buildSitePolicy(context.config),
  };
}
