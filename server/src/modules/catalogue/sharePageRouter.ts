import { Router } from 'express';
import type { Context } from '../../context.ts';
import { NotFoundError } from '../../http/errors.ts';
import { handlePageError, sendPage } from '../../http/htmlPages.ts';
import { idParamsSchema } from '../../http/inputSchemas.ts';
import { getActivePackage } from './getPackage.ts';
import { renderSharePage } from './sharePage.ts';

/** Serves the `shareUrl` of a package. */
export function createSharePageRouter(context: Context): Router {
  const router = Router().get('/:id', async (request, response) => {
    const params = idParamsSchema.safeParse(request.params);
    if (!params.success) throw new NotFoundError('trip');
    const travelPackage = await getActivePackage(context, params.data.id);
    sendPage(response, renderSharePage(context.config, travelPackage));
  });
  return Router().use('/trips', router, handlePageError);
}
