import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiRequestBodyObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';
import type { Access, Route } from './defineRoute.ts';
import { errorResponseSchema } from './errors.ts';
import { fileDownloadSchema } from './fileDownload.ts';
import { idempotencyHeaderSchema } from './routeHandler.ts';

const securityByAccess: Record<Access, Record<string, string[]>[]> = {
  public: [],
  optional: [{}, { session: [] }],
  user: [{ session: [] }],
  staff: [{ session: ['staff'] }],
  manager: [{ session: ['manager'] }],
};

const uploadSchema = z.object({ file: z.file() });

function toJsonContent(
  schema: z.ZodType,
): Record<string, { schema: z.ZodType }> {
  return { 'application/json': { schema } };
}

function describeRequestBody(
  route: Route,
): ZodOpenApiRequestBodyObject | undefined {
  if (route.createUploadParser) {
    return {
      required: true,
      content: { 'multipart/form-data': { schema: uploadSchema } },
    };
  }
  return route.body && { required: true, content: toJsonContent(route.body) };
}

function describeSuccess(route: Route): ZodOpenApiResponsesObject {
  if (!route.response) return { 204: { description: 'Success' } };
  const content =
    route.response === fileDownloadSchema
      ? { '*/*': { schema: z.file() } }
      : toJsonContent(route.response);
  return { [route.status ?? 200]: { description: 'Success', content } };
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  return {
    operationId: route.operationId,
    summary: route.summary,
    tags: route.tags,
    security: securityByAccess[route.access],
    requestParams: {
      ...(route.params && { path: route.params }),
      ...(route.query && { query: route.query }),
      ...((route.status === 201 || route.acceptsIdempotencyKey) && {
        header: idempotencyHeaderSchema,
      }),
    },
    requestBody: describeRequestBody(route),
    responses: {
      ...describeSuccess(route),
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

function describeSocket(events: z.ZodType): ZodOpenApiOperationObject {
  return {
    operationId: 'openSocket',
    summary: 'Open a WebSocket on which each message is one JSON event',
    requestParams: { query: z.object({ token: z.string() }) },
    responses: {
      101: {
        description: 'The events that each side can send',
        content: toJsonContent(events),
      },
    },
  };
}

export function createOpenApiDocument(
  routes: Route[],
  socketEvents: z.ZodType,
): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {
    '/ws': { get: describeSocket(socketEvents) },
  };
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method]: describeOperation(route) };
  }

  return createDocument(
    {
      openapi: '3.1.0',
      info: { title: 'Pamposh API', version: '1.0.0' },
      paths,
      components: {
        securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
        responses: {
          Error: {
            description: 'A rejected or failed request',
            content: toJsonContent(errorResponseSchema),
          },
        },
      },
    },
    {
      override: ({ jsonSchema, zodSchema }) => {
        if (zodSchema instanceof z.ZodDate) jsonSchema.format = 'date-time';
        // zod states the safe-integer range on every integer.
        if (jsonSchema.minimum === Number.MIN_SAFE_INTEGER)
          delete jsonSchema.minimum;
        if (jsonSchema.maximum === Number.MAX_SAFE_INTEGER)
          delete jsonSchema.maximum;
      },
    },
  );
}
