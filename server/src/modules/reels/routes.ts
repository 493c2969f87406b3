import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { idParamsSchema } from '../../http/inputSchemas.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { createReel, deleteReel, updateReel } from './editReels.ts';
import { getReel, listReels } from './readReels.ts';
import {
  editableReelSchema,
  reelChangesSchema,
  reelInputSchema,
  reelListQuerySchema,
  reelSchema,
} from './schemas.ts';

export const reelRoutes: Route[] = [
  defineRoute({
    operationId: 'listReels',
    summary: 'List the reels, newest first',
    method: 'get',
    path: '/reels',
    access: 'public',
    tags: ['Reels', 'Packages'],
    query: reelListQuerySchema,
    response: createPageSchema(reelSchema),
    handle: (context, { query }) =>
      listReels(context, { ...query, includeInactivePackages: false }),
  }),
  defineRoute({
    operationId: 'listStaffReels',
    summary: 'List the reels with their packages, including inactive ones',
    method: 'get',
    path: '/staff/reels',
    access: 'staff',
    tags: ['Reels', 'Packages'],
    query: reelListQuerySchema,
    response: createPageSchema(reelSchema),
    handle: (context, { query }) =>
      listReels(context, { ...query, includeInactivePackages: true }),
  }),
  defineRoute({
    operationId: 'createReel',
    summary: 'Publish an uploaded video as a reel',
    method: 'post',
    path: '/staff/reels',
    access: 'staff',
    tags: ['Reels'],
    body: reelInputSchema,
    status: 201,
    response: reelSchema,
    handle: (context, { session, body }) => createReel(context, session, body),
  }),
  defineRoute({
    operationId: 'getReel',
    summary: 'Get a reel, for editing',
    method: 'get',
    path: '/staff/reels/:id',
    access: 'staff',
    tags: ['Reels', 'Packages'],
    params: idParamsSchema,
    response: editableReelSchema,
    handle: (context, { params }) => getReel(context, params.id),
  }),
  defineRoute({
    operationId: 'updateReel',
    summary: 'Replace the fields of a reel',
    method: 'put',
    path: '/staff/reels/:id',
    access: 'staff',
    tags: ['Reels'],
    params: idParamsSchema,
    body: reelInputSchema,
    response: reelSchema,
    handle: (context, { session, params, body }) =>
      updateReel(context, session, params.id, body),
  }),
  defineRoute({
    operationId: 'editReel',
    summary: 'Change some fields of a reel',
    method: 'patch',
    path: '/staff/reels/:id',
    access: 'staff',
    tags: ['Reels'],
    params: idParamsSchema,
    body: reelChangesSchema,
    response: reelSchema,
    handle: (context, { session, params, body }) =>
      updateReel(context, session, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteReel',
    summary: 'Delete a reel',
    method: 'delete',
    path: '/staff/reels/:id',
    access: 'staff',
    tags: ['Reels'],
    params: idParamsSchema,
    handle: (context, { session, params }) =>
      deleteReel(context, session, params.id),
  }),
];
