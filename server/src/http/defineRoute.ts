import type { RequestHandler } from 'express';
import type { z } from 'zod';
import type { Context, Session } from '../context.ts';
import type { ResourceTag } from './resourceTags.ts';
import type { Locale } from '../shared/locales.ts';

interface SessionByAccess {
  /** The session is not looked up. */
  public: undefined;
  /** Open to guests, and personalised for a signed-in user. */
  optional: Session | undefined;
  user: Session;
  staff: Session;
  /** Staff with `isManager`. For a part of a request, call `assertManager`. */
  manager: Session;
}

export type Access = keyof SessionByAccess;

interface RouteRequest<RouteAccess extends Access, Params, Query, Body> {
  session: SessionByAccess[RouteAccess];
  params: Params;
  query: Query;
  body: Body;
  ipAddress: string;
  locale: Locale;
  /** Applies another `access` to this request, and counts it again in the rate limit. */
  authorizeAccess: (access: Access) => Promise<Session | undefined>;
  /** Set by `createUploadParser`. */
  file: Express.Multer.File | undefined;
}

export interface Route<
  RouteAccess extends Access = Access,
  Params extends z.ZodObject = z.ZodObject,
  Query extends z.ZodObject = z.ZodObject,
  Body extends z.ZodType = z.ZodType,
  Response extends z.ZodType = z.ZodType,
> {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  access: RouteAccess;
  tags: ResourceTag[];
  params?: Params;
  query?: Query;
  body?: Body;
  /** Raises the 100 kB limit of a JSON body. */
  maxBodyBytes?: number;
  /** Properties outside this schema are dropped. Without it the status is 204. */
  response?: Response;
  /** A route with 201 accepts an `Idempotency-Key`, and writes through `createOnce`. */
  status?: 200 | 201;
  /** For a route without status 201 that writes through `createOnce`. */
  acceptsIdempotencyKey?: boolean;
  /** Parses a multipart body whose one part is named `file`, instead of JSON. */
  createUploadParser?: (context: Context) => RequestHandler;
  handle(
    context: Context,
    request: RouteRequest<
      RouteAccess,
      z.output<Params>,
      z.output<Query>,
      z.output<Body>
    >,
  ): Promise<NoInfer<z.input<Response>>>;
}

/** One definition gives validation, the handler's types and the OpenAPI entry. */
export function defineRoute<
  RouteAccess extends Access,
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Response extends z.ZodType = z.ZodVoid,
>(route: Route<RouteAccess, Params, Query, Body, Response>): Route {
  return route;
}
