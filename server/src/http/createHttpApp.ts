import express, {
  type Express,
  type RequestHandler,
  type Router,
} from 'express';
import helmet from 'helmet';
import type { Context, SessionLookup } from '../context.ts';
import { createAuthorizer } from './authorizer.ts';
import type { Route } from './defineRoute.ts';
import { handleError } from './errorHandler.ts';
import { NotFoundError } from './errors.ts';
import { createPageAssetRouter } from './htmlPages.ts';
import { createRequestLogger } from './requestLogger.ts';
import { createRouteHandler } from './routeHandler.ts';

interface HttpAppOptions {
  middleware: RequestHandler[];
  routes: Route[];
  routers: Router[];
  findSession: SessionLookup;
}

export function createHttpApp(
  context: Context,
  { middleware, routes, routers, findSession }: HttpAppOptions,
): Express {
  const authorizeRequest = createAuthorizer(context, findSession);
  const app = express();
  app.set('trust proxy', context.config.trustedProxyCount);
  app.set('etag', false);
  app.use(createRequestLogger(context.logger), helmet(), ...middleware);

  for (const route of routes) {
    app[route.method](
      route.path,
      createRouteHandler(context, route, authorizeRequest),
    );
  }

  app.use(async (request, _response, next) => {
    await authorizeRequest(request, 'public');
    next();
  });
  app.use(createPageAssetRouter(), ...routers);
  app.use(() => {
    throw new NotFoundError('page');
  });
  app.use(handleError);
  return app;
}
