import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { getOperator } from './queries.ts';
import { operatorSchema } from './schemas.ts';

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
];
