import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { idParamsSchema } from '../../http/inputSchemas.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { createDeal, endDeal, updateDeal } from './editDeals.ts';
import { getDeal, listDeals } from './readDeals.ts';
import {
  dealChangesSchema,
  dealInputSchema,
  dealListQuerySchema,
  flashDealSchema,
} from './schemas.ts';

export const dealRoutes: Route[] = [
  defineRoute({
    operationId: 'listDeals',
    summary: 'List the flash deals',
    method: 'get',
    path: '/staff/deals',
    access: 'staff',
    tags: ['Packages'],
    query: dealListQuerySchema,
    response: createPageSchema(flashDealSchema),
    handle: (context, { query }) => listDeals(context, query),
  }),
  defineRoute({
    operationId: 'createDeal',
    summary: 'Create a flash deal',
    method: 'post',
    path: '/staff/deals',
    access: 'staff',
    tags: ['Packages'],
    body: dealInputSchema,
    status: 201,
    response: flashDealSchema,
    handle: (context, { session, body }) => createDeal(context, session, body),
  }),
  defineRoute({
    operationId: 'getDeal',
    summary: 'Get a flash deal',
    method: 'get',
    path: '/staff/deals/:id',
    access: 'staff',
    tags: ['Packages'],
    params: idParamsSchema,
    response: flashDealSchema,
    handle: (context, { params }) => getDeal(context, params.id),
  }),
  defineRoute({
    operationId: 'updateDeal',
    summary: 'Replace a flash deal that has not ended',
    method: 'put',
    path: '/staff/deals/:id',
    access: 'staff',
    tags: ['Packages'],
    params: idParamsSchema,
    body: dealInputSchema,
    response: flashDealSchema,
    handle: (context, { session, params, body }) =>
      updateDeal(context, session, params.id, body),
  }),
  defineRoute({
    operationId: 'editDeal',
    summary: 'Change some fields of a flash deal that has not ended',
    method: 'patch',
    path: '/staff/deals/:id',
    access: 'staff',
    tags: ['Packages'],
    params: idParamsSchema,
    body: dealChangesSchema,
    response: flashDealSchema,
    handle: (context, { session, params, body }) =>
      updateDeal(context, session, params.id, body),
  }),
  defineRoute({
    operationId: 'endDeal',
    summary: 'End an active deal now, or delete a scheduled one',
    method: 'post',
    path: '/staff/deals/:id/end',
    access: 'staff',
    tags: ['Packages'],
    params: idParamsSchema,
    handle: (context, { session, params }) =>
      endDeal(context, session, params.id),
  }),
];
