import { z } from 'zod';
import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { idParamsSchema } from '../../http/inputSchemas.ts';
import {
  createPageSchema,
  creationCursorSchema,
  getCreationKey,
  toPage,
} from '../../http/pagination.ts';
import {
  erasureStatusQuerySchema,
  erasureStatusSchema,
  getErasureStatus,
} from './erasureStatus.ts';
import { listWebRequests } from './queries.ts';
import { webDeletionRequestSchema } from './schemas.ts';
import { confirmWebRequest, dismissWebRequest } from './webRequests.ts';

export const staffAccountRoutes: Route[] = [
  defineRoute({
    operationId: 'getErasureStatus',
    summary: 'Tell a staff phone whose data to remove from its storage',
    method: 'get',
    path: '/staff/erasures',
    access: 'staff',
    tags: ['Staff'],
    query: erasureStatusQuerySchema,
    response: erasureStatusSchema,
    handle: ({ pool }, { query }) => getErasureStatus(pool, query.userIds),
  }),
  defineRoute({
    operationId: 'listWebDeletionRequests',
    summary: 'List the unconfirmed requests from the public page, oldest first',
    method: 'get',
    path: '/staff/deletion-requests',
    access: 'manager',
    tags: ['Staff'],
    query: z.object({ cursor: creationCursorSchema }),
    response: createPageSchema(webDeletionRequestSchema),
    handle: async ({ pool }, { query }) =>
      toPage(await listWebRequests(pool, query.cursor), getCreationKey),
  }),
  defineRoute({
    operationId: 'confirmWebDeletionRequest',
    summary: "Start the deletion, once the account's owner has confirmed it",
    method: 'post',
    path: '/staff/deletion-requests/:id/confirm',
    access: 'manager',
    tags: ['Staff'],
    params: idParamsSchema,
    handle: (context, { session, params }) =>
      confirmWebRequest(context, session, params.id),
  }),
  defineRoute({
    operationId: 'dismissWebDeletionRequest',
    summary: "Dismiss a request that the account's owner did not make",
    method: 'delete',
    path: '/staff/deletion-requests/:id',
    access: 'manager',
    tags: ['Staff'],
    params: idParamsSchema,
    handle: (context, { session, params }) =>
      dismissWebRequest(context, session, params.id),
  }),
];
