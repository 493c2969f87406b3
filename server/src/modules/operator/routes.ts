import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { changeOperator } from './changeOperator.ts';
import { getOperator } from './queries.ts';
import { operatorSchema } from './schemas.ts';
import { operatorChangesSchema } from './staffSchemas.ts';

export const operatorRoutes: Route[] = [
  defineRoute({
    operationId: 'getOperator',
    summary: "Get the operator's contact details and refund policy",
    method: 'get',
    path: '/operator',
    access: 'public',
    tags: ['Operator'],
    response: operatorSchema,
    handle: ({ pool }) => getOperator(pool),
  }),
  defineRoute({
    operationId: 'updateOperator',
    summary:
      "Change the operator's details, or the refund policy of new bookings",
    method: 'patch',
    path: '/staff/operator',
    access: 'manager',
    tags: ['Operator', 'Packages'],
    body: operatorChangesSchema,
    response: operatorSchema,
    handle: (context, { session, body }) =>
      changeOperator(context, session, body),
  }),
];
