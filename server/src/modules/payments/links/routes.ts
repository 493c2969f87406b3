import { z } from 'zod';
import { defineRoute, type Route } from '../../../http/defineRoute.ts';
import { idParamsSchema } from '../../../http/inputSchemas.ts';
import { createPageSchema, toSinglePage } from '../../../http/pagination.ts';
import { createPaymentLink } from './createPaymentLink.ts';
import {
  paymentLinkRequestSchema,
  splitRequestSchema,
  splitShareSchema,
} from './schemas.ts';
import { listSplitShares, splitAdvance } from './splitAdvance.ts';

export const linkRoutes: Route[] = [
  defineRoute({
    operationId: 'createSplitShares',
    summary: 'Split the advance into shares, each with its own link',
    method: 'post',
    path: '/bookings/:id/split-shares',
    access: 'user',
    tags: ['Bookings'],
    params: idParamsSchema,
    body: splitRequestSchema,
    status: 201,
    response: createPageSchema(splitShareSchema),
    handle: async (context, { session, params, body }) =>
      toSinglePage(await splitAdvance(context, session, params.id, body)),
  }),
  defineRoute({
    operationId: 'listSplitShares',
    summary: "List a booking's shares",
    method: 'get',
    path: '/bookings/:id/split-shares',
    access: 'user',
    tags: ['Bookings'],
    params: idParamsSchema,
    response: createPageSchema(splitShareSchema),
    handle: async (context, { session, params }) =>
      toSinglePage(await listSplitShares(context, session, params.id)),
  }),
  defineRoute({
    operationId: 'createPaymentLink',
    summary:
      'Get a link on which the customer pays what is due, or a part of it',
    method: 'post',
    path: '/staff/bookings/:id/payment-link',
    access: 'staff',
    tags: [],
    params: idParamsSchema,
    body: paymentLinkRequestSchema,
    response: z.object({ url: z.string(), amountPaise: z.int() }),
    handle: (context, { session, params, body }) =>
      createPaymentLink(context, session, params.id, body.amountPaise),
  }),
];
