import { Router } from 'express';
import type { Context } from '../../context.ts';
import { NotFoundError } from '../../http/errors.ts';

// Only a shared package opens the iOS app; every other page stays in the browser.
// Android reads its paths from `intentFilters` in the app's app.config.ts.
const IOS_PATH_PATTERN = '/trips/?*';

/** The files with which Android and iOS verify that this host's links are the app's. */
export function createWellKnownRouter({ config }: Context): Router {
  const { androidPackageName, androidCertificateFingerprints } = config;
  const { appleTeamId, appleBundleId } = config;
  const router = Router();

  router.get('/.well-known/assetlinks.json', (_request, response) => {
    if (!androidCertificateFingerprints)
      throw new NotFoundError('notFound.page');
    response.json([
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: androidPackageName,
          sha256_cert_fingerprints: androidCertificateFingerprints,
        },
      },
    ]);
  });

  router.get(
    '/.well-known/apple-app-site-association',
    (_request, response) => {
      if (!appleTeamId || !appleBundleId)
        throw new NotFoundError('notFound.page');
      response.json({
        applinks: {
          details: [
            {
              appIDs: [`${appleTeamId}.${appleBundleId}`],
              components: [{ '/': IOS_PATH_PATTERN }],
            },
          ],
        },
      });
    },
  );

  return router;
}
