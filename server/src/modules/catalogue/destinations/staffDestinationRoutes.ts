import { defineRoute, type Route } from '../../../http/defineRoute.ts';
import { destinationSchema } from '../schemas.ts';
import {
  destinationChangesSchema,
  destinationInputSchema,
  destinationParamsSchema,
} from './destinationSchemas.ts';
import {
  createDestination,
  deleteDestination,
  updateDestination,
} from './editDestinations.ts';

export const staffDestinationRoutes: Route[] = [
  defineRoute({
    operationId: 'createDestination',
    summary: 'Add a destination',
    method: 'post',
    path: '/staff/destinations',
    access: 'staff',
    tags: ['Destinations'],
    body: destinationInputSchema,
    status: 201,
    response: destinationSchema,
    handle: (context, { session, body }) =>
      createDestination(context, session, body),
  }),
  defineRoute({
    operationId: 'updateDestination',
    summary: 'Change some fields of a destination',
    method: 'patch',
    path: '/staff/destinations/:id',
    access: 'staff',
    tags: ['Destinations'],
    params: destinationParamsSchema,
    body: destinationChangesSchema,
    response: destinationSchema,
    handle: (context, { session, params, body }) =>
      updateDestination(context, session, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteDestination',
    summary: 'Delete an added destination that nothing names',
    method: 'delete',
    path: '/staff/destinations/:id',
    access: 'staff',
    tags: ['Destinations'],
    params: destinationParamsSchema,
    handle: (context, { session, params }) =>
      deleteDestination(context, session, params.id),
  }),
];
