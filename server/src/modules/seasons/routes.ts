import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { idParamsSchema } from '../../http/inputSchemas.ts';
import { createPageSchema, toSinglePage } from '../../http/pagination.ts';
import { createSeason, deleteSeason, editSeason } from './editSeasons.ts';
import { getSeason, listSeasons } from './readSeasons.ts';
import {
  seasonChangesSchema,
  seasonInputSchema,
  seasonListRequestSchema,
  seasonSchema,
  seasonSummarySchema,
} from './schemas.ts';

export const seasonRoutes: Route[] = [
  defineRoute({
    operationId: 'listSeasons',
    summary: 'List the seasons: current and upcoming by date, then ended',
    method: 'get',
    path: '/staff/seasons',
    access: 'staff',
    tags: ['Packages'],
    query: seasonListRequestSchema,
    response: createPageSchema(seasonSummarySchema),
    handle: async (context, { query }) =>
      toSinglePage(await listSeasons(context, query.packageId)),
  }),
  defineRoute({
    operationId: 'createSeason',
    summary: 'Create a season',
    method: 'post',
    path: '/staff/seasons',
    access: 'staff',
    tags: ['Packages'],
    body: seasonInputSchema,
    status: 201,
    response: seasonSchema,
    handle: (context, { session, body }) =>
      createSeason(context, session, body),
  }),
  defineRoute({
    operationId: 'getSeason',
    summary: 'Get a season',
    method: 'get',
    path: '/staff/seasons/:id',
    access: 'staff',
    tags: ['Packages'],
    params: idParamsSchema,
    response: seasonSchema,
    handle: (context, { params }) => getSeason(context, params.id),
  }),
  defineRoute({
    operationId: 'editSeason',
    summary: 'Change some fields of a season',
    method: 'patch',
    path: '/staff/seasons/:id',
    access: 'staff',
    tags: ['Packages'],
    params: idParamsSchema,
    body: seasonChangesSchema,
    response: seasonSchema,
    handle: (context, { session, params, body }) =>
      editSeason(context, session, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteSeason',
    summary: 'Delete a season; its bookings keep their price',
    method: 'delete',
    path: '/staff/seasons/:id',
    access: 'staff',
    tags: ['Packages'],
    params: idParamsSchema,
    handle: (context, { session, params }) =>
      deleteSeason(context, session, params.id),
  }),
];
