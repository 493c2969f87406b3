import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { userSchema } from '../users/schemas.ts';
import { requestDeletion, withdrawDeletion } from './deletionRequests.ts';
import { getDeletionPreview } from './getDeletionPreview.ts';
import { deletionPreviewSchema } from './schemas.ts';

export const accountRoutes: Route[] = [
  defineRoute({
    operationId: 'getDeletionPreview',
    summary: "Get what blocks the account's deletion, and what it would affect",
    method: 'get',
    path: '/me/deletion',
    access: 'user',
    tags: ['Me', 'Bookings', 'Staff'],
    response: deletionPreviewSchema,
    handle: (context, { session }) =>
      getDeletionPreview(context, session.userId),
  }),
  defineRoute({
    operationId: 'requestDeletion',
    summary: "Request the account's erasure after 14 days",
    method: 'delete',
    path: '/me',
    access: 'user',
    tags: ['Me'],
    response: userSchema,
    handle: (context, { session }) => requestDeletion(context, session.userId),
  }),
  defineRoute({
    operationId: 'withdrawDeletion',
    summary: 'Withdraw the deletion request',
    method: 'delete',
    path: '/me/deletion',
    access: 'user',
    tags: ['Me'],
    response: userSchema,
    handle: (context, { session }) => withdrawDeletion(context, session.userId),
  }),
];
