import { memoize } from 'es-toolkit';
import express, { type Request, type RequestHandler } from 'express';
import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { z } from 'zod';
import type { Context, IdempotentRequest, Session } from '../context.ts';
import type { Authorizer } from './authorizer.ts';
import type { Route } from './defineRoute.ts';
import { NotFoundError } from './errors.ts';
import { fileDownloadSchema, sendFileDownload } from './fileDownload.ts';
import { parseInput } from './parseInput.ts';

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

    const params = (route.params ?? emptySchema).safeParse(request.params);
    if (!params.success) throw new NotFoundError('page');
    const query = parseInput(route.query ?? emptySchema, request.query);
    await parseBody(request, response);
    const body = route.body && parseInput(route.body, request.body ?? {});
    const idempotentRequest = parseIdempotentRequest(request, session, body);

    const result = await route.handle(
      { ...context, idempotentRequest },
      {
        session,
        params: params.data,
        query,
        body,
        ipAddress: String(request.ip),
        file: request.file,
      },
    );

    // The app corrects its countdowns by the difference from its own clock.
    response.set('Server-Time', context.clock.now().toISOString());
    response.set('Cache-Control', 'no-store');
    if (route.response === fileDownloadSchema) {
      await sendFileDownload(response, fileDownloadSchema.parse(result));
    } else if (route.response) {
      response
        .status(route.status ?? 200)
        .json(compileSchema(route.response).parse(result));
    } else {
      response.status(204).end();
    }
  };
}
