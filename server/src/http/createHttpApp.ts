import compression from 'compression';
import express, {
  type Express,
  type RequestHandler,
  type Router,
} from 'express';
import helmet from 'helmet';
import type { Context } from '../context.ts';
import { createAuthorizer, type SessionLookups } from './authorizer.ts';
import type { Route } from './defineRoute.ts';
import { handleError } from './errorHandler.ts';
import { NotFoundError } from './errors.ts';
import { createPageAssetRouter, handleNavigationError } from './htmlPages.ts';
import { createRequestLogger } from './requestLogger.ts';
import { createRouteHandler } from './routeHandler.ts';

interface HttpAppOptions extends SessionLookups {
  middleware: RequestHandler[];
  routes: Route[];
  routers: Router[];
}

export function createHttpApp(
  context: Context,
  { middleware, routes, routers, ...sessionLookups }: HttpAppOptions,
): Express {
  const authorizeRequest = createAuthorizer(context, sessionLookups);
  const app = express();
  app.set('trust proxy', context.config.trustedProxyCount);
  app.set('etag', false);
  app.use(
    createRequestLogger(context.logger),
    helmet(),
    compression(),
    ...middleware,
  );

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
    throw new NotFoundError('notFound.page');
  });
  app.use(handleNavigationError, handleError);
  return app;
}
