import { Router } from 'express';
import { z } from 'zod';
import type { Config } from '../../config.ts';
import type { Context } from '../../context.ts';
import { NotFoundError } from '../../http/errors.ts';
import {
  handlePageError,
  renderNoticePage,
  sendPage,
  type Notice,
} from '../../http/htmlPages.ts';
import { buildAndroidIntentLink } from '../../utils/appLinks.ts';
import { requireProviderResult } from './requireProviderResult.ts';
import type { GoogleCodeRequest } from './schemas.ts';
import { getRequestLocale } from '../../http/requestLocale.ts';

const REDIRECT_PATH = '/auth/google/callback';

const redirectQuerySchema = z.union([
  z.object({ code: z.string(), state: z.string() }),
  z.object({ error: z.string(), state: z.string() }),
]);

const AUTHORIZED_NOTICE: Notice = {
  tone: 'success',
  title: (t) => t('accounts.authorizedTitle'),
  message: (t) => t('accounts.authorizedMessage'),
};

const UNAUTHORIZED_NOTICE: Notice = {
  tone: 'warning',
  title: (t) => t('accounts.unauthorizedTitle'),
  message: (t) => t('accounts.unauthorizedMessage'),
};

function buildRedirectUrl({ publicBaseUrl }: Config): URL {
  return new URL(publicBaseUrl + REDIRECT_PATH);
}

/**
 * Google's redirect is a verified App Link, so Android normally opens the app without
 * a request. This page serves a browser that loads the link instead.
 */
export function createGoogleRedirectRouter({ config }: Context): Router {
  const router = Router().get('/', (request, response) => {
    const { data: query } = redirectQuerySchema.safeParse(request.query);
    if (!query || !config.androidPackageName)
      throw new NotFoundError('notFound.page');

    const redirectUrl = buildRedirectUrl(config);
    redirectUrl.search = new URLSearchParams(query).toString();
    const page = renderNoticePage(
      {
        ...('code' in query ? AUTHORIZED_NOTICE : UNAUTHORIZED_NOTICE),
        action: {
          label: (t) => t('accounts.backToApp'),
          // Any app can register pamposh://, so the code never goes to that scheme.
          url: buildAndroidIntentLink(redirectUrl, config.androidPackageName),
        },
      },
      getRequestLocale(request),
    );
    sendPage(response, page);
  });
  return Router().use(REDIRECT_PATH, router, handlePageError);
}

/**
 * Adds the Web client's secret, which the app must not hold. Google accepts a code
 * once, and only with the `codeVerifier` of the app that requested it.
 */
export async function exchangeGoogleCode(
  { config, identityVerifier }: Context,
  request: GoogleCodeRequest,
): Promise<{ idToken: string }> {
  const idToken = await requireProviderResult(
    identityVerifier.exchangeGoogleCode({
      ...request,
      redirectUri: buildRedirectUrl(config).href,
    }),
  );
  return { idToken };
}
