import { parse as parseQuery } from 'node:querystring';
import { match, type MatchFunction, type ParamData } from 'path-to-regexp';
import { z } from 'zod';
import type { Context } from '../context.ts';
import { MAX_BATCH_SIZE } from '../shared/batchLimits.ts';
import { defineRoute, type Route } from './defineRoute.ts';
import { calculateEntityTag } from './entityTags.ts';
import { toRequestError } from './errorHandler.ts';
import { NotFoundError } from './errors.ts';
import { fileDownloadSchema } from './fileDownload.ts';
import { parseResponse, parseUrlInput } from './routeHandler.ts';

const batchRequestSchema = z
  .object({
    reads: z
      .array(
        z.object({
          url: z.string().max(2_000).meta({
            description: 'The path and query string of a GET route.',
          }),
          etag: z.string().max(100).optional(),
        }),
      )
      .max(MAX_BATCH_SIZE),
  })
  .meta({ id: 'BatchRequest' });

const readResultSchema = z
  .object({
    status: z.int(),
    etag: z.string().optional(),
    body: z.unknown().optional().meta({ description: 'Absent with 304.' }),
  })
  .meta({ id: 'ReadResult' });

type Read = z.output<typeof batchRequestSchema>['reads'][number];
type OuterRequest = Parameters<Route['handle']>[1];

interface ReadableRoute {
  route: Route;
  responseSchema: z.ZodType;
  matchPath: MatchFunction<ParamData>;
}

function listReadableRoutes(routes: Route[]): ReadableRoute[] {
  return routes.flatMap((route) =>
    route.method === 'get' &&
    route.response &&
    route.response !== fileDownloadSchema
      ? { route, responseSchema: route.response, matchPath: match(route.path) }
      : [],
  );
}

async function readBody(
  context: Context,
  request: OuterRequest,
  routes: ReadableRoute[],
  url: string,
): Promise<unknown> {
  const [path = '', ...queryParts] = url.split('?');
  for (const { route, responseSchema, matchPath } of routes) {
    const pathMatch = matchPath(path);
    if (!pathMatch) continue;

    const session = await request.authorizeAccess(route.access);
    const urlInput = parseUrlInput(route, {
      params: pathMatch.params,
      query: parseQuery(queryParts.join('?')),
    });
    const result = await route.handle(context, {
      ...request,
      ...urlInput,
      session,
      body: undefined,
    });
    return parseResponse(responseSchema, result);
  }
  throw new NotFoundError('notFound.page');
}

async function runRead(
  context: Context,
  request: OuterRequest,
  routes: ReadableRoute[],
  read: Read,
): Promise<z.input<typeof readResultSchema>> {
  try {
    const body = await readBody(context, request, routes, read.url);
    const etag = calculateEntityTag(JSON.stringify(body));
    return etag === read.etag ? { status: 304 } : { status: 200, etag, body };
  } catch (error) {
    const requestError = toRequestError(error);
    const { status } = requestError;
    if (status >= 500) context.logger.error({ err: error }, 'Read failed');
    return { status, body: requestError.toResponse(request.locale) };
  }
}

/** Each read has the access check and the rate limit of its own route. */
export function createBatchRoute(routes: Route[]): Route {
  const readableRoutes = listReadableRoutes(routes);
  return defineRoute({
    operationId: 'readBatch',
    summary: 'Answer several GET requests, in their order',
    method: 'post',
    path: '/batch-reads',
    access: 'public',
    tags: [],
    body: batchRequestSchema,
    response: z.object({ results: z.array(readResultSchema) }),
    async handle(context, request) {
      const results = [];
      // In sequence, so that a batch takes one database connection at a time.
      for (const read of request.body.reads)
        results.push(await runRead(context, request, readableRoutes, read));
      return { results };
    },
  });
}
