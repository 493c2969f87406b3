import { promisify } from 'node:util';
import { memoize } from 'es-toolkit';
import express, { type RequestHandler } from 'express';
import { z } from 'zod';
import type { Context } from '../context.ts';
import type { Authorizer } from './authorizer.ts';
import type { Route } from './defineRoute.ts';
import { NotFoundError } from './errors.ts';
import { fileDownloadSchema, sendFileDownload } from './fileDownload.ts';
import { parseInput } from './parseInput.ts';

export const idempotencyHeaderSchema = z.object({
  'Idempotency-Key': z.string().min(1).max(200).optional(),
});

const emptySchema = z.object({});
const jsonParser = express.json({ limit: '100kb' });
const compileSchema = memoize((schema: z.ZodType) => z.compile(schema));

export function createRouteHandler(
  context: Context,
  route: Route,
  authorizeRequest: Authorizer,
): RequestHandler {
  const parseBody = promisify(
    route.createUploadParser?.(context) ?? jsonParser,
  );

  return async (request, response) => {
    const session = await authorizeRequest(request, route.access);

    const params = (route.params ?? emptySchema).safeParse(request.params);
    if (!params.success) throw new NotFoundError('page');
    const query = parseInput(route.query ?? emptySchema, request.query);
    const headers = parseInput(idempotencyHeaderSchema, {
      'Idempotency-Key': request.get('Idempotency-Key'),
    });
    await parseBody(request, response);

    const result = await route.handle(context, {
      session,
      params: params.data,
      query,
      body: route.body && parseInput(route.body, request.body ?? {}),
      idempotencyKey: headers['Idempotency-Key'],
      file: request.file,
    });

    // The app corrects its countdowns by the difference from its own clock.
    response.set('Server-Time', context.clock.now().toISOString());
    response.set('Cache-Control', 'no-store');
    if (route.response === fileDownloadSchema) {
      await sendFileDownload(response, fileDownloadSchema.parse(result));
    } else if (route.response) {
      const body = compileSchema(route.response).parse(result);
      response.status(route.status ?? 200).json(body);
    } else {
      response.status(204).end();
    }
  };
}
