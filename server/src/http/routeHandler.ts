import { memoize } from 'es-toolkit';
import express, {
  type Request,
  type RequestHandler,
  type Response,
} from 'express';
import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { z } from 'zod';
import type { Context, IdempotentRequest, Session } from '../context.ts';
import type { Authorizer } from './authorizer.ts';
import type { Route } from './defineRoute.ts';
import { calculateEntityTag } from './entityTags.ts';
import { NotFoundError } from './errors.ts';
import { fileDownloadSchema, sendFileDownload } from './fileDownload.ts';
import { parseInput } from './parseInput.ts';
import { getRequestLocale } from './requestLocale.ts';

export const idempotencyHeaderSchema = z.object({
  'Idempotency-Key': z.string().min(1).max(200).optional(),
});

const DEFAULT_MAX_BODY_BYTES = 100 * 1024;

const emptySchema = z.object({});
const compileSchema = memoize((schema: z.ZodType) => z.compile(schema));

function parseIdempotentRequest(
  request: Request,
  session: Session | undefined,
  body: unknown,
): IdempotentRequest | undefined {
  const { 'Idempotency-Key': key } = parseInput(idempotencyHeaderSchema, {
    'Idempotency-Key': request.get('Idempotency-Key'),
  });
  if (!key || !session) return undefined;
  return {
    userId: session.userId,
    path: request.path,
    key,
    requestHash: hash(
      'sha256',
      JSON.stringify(body ?? request.file?.size ?? null),
    ),
  };
}

export function parseUrlInput(
  route: Route,
  input: { params: unknown; query: unknown },
): Record<'params' | 'query', Record<string, unknown>> {
  const params = (route.params ?? emptySchema).safeParse(input.params);
  if (!params.success) throw new NotFoundError('notFound.page');
  return {
    params: params.data,
    query: parseInput(route.query ?? emptySchema, input.query),
  };
}

/** Drops the properties of `result` that `schema` lacks. */
export function parseResponse(schema: z.ZodType, result: unknown): unknown {
  return compileSchema(schema).parse(result);
}

/**
 * Express's own check is not used: it ignores `If-None-Match` beside the
 * `Cache-Control: no-cache` that `fetch` adds to a conditional request.
 */
function sendJson(request: Request, response: Response, body: unknown): void {
  const json = JSON.stringify(body);
  if (request.method === 'GET') {
    const etag = calculateEntityTag(json);
    response.set('ETag', etag);
    if (request.get('If-None-Match') === etag) response.status(304);
  }
  // `send` omits the body of a 304.
  response.type('json').send(json);
}

export function createRouteHandler(
  context: Context,
  route: Route,
  authorizeRequest: Authorizer,
): RequestHandler {
  const parseBody = promisify(
    route.createUploadParser?.(context) ??
      express.json({ limit: route.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES }),
  );

  return async (request, response) => {
    const session = await authorizeRequest(request, route.access);

    const urlInput = parseUrlInput(route, request);
    await parseBody(request, response);
    const body = route.body && parseInput(route.body, request.body ?? {});
    const idempotentRequest = parseIdempotentRequest(request, session, body);

    const result = await route.handle(
      { ...context, idempotentRequest },
      {
        session,
        ...urlInput,
        body,
        ipAddress: String(request.ip),
        locale: getRequestLocale(request),
        authorizeAccess: (access) => authorizeRequest(request, access),
        file: request.file,
      },
    );

    // The app corrects its countdowns by the difference from its own clock.
    response.set('Server-Time', context.clock.now().toISOString());
    // A phone's HTTP cache would outlive the session, so the app stores its own copy.
    response.set('Cache-Control', 'no-store');
    if (route.response === fileDownloadSchema) {
      await sendFileDownload(response, fileDownloadSchema.parse(result));
    } else if (route.response) {
      response.status(route.status ?? 200);
      sendJson(request, response, parseResponse(route.response, result));
    } else {
      response.status(204).end();
    }
  };
}
