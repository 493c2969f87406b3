import { z } from 'zod';
import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { idParamsSchema } from '../../http/inputSchemas.ts';
import {
  createPageSchema,
  creationCursorSchema,
  getCreationKey,
  toPage,
} from '../../http/pagination.ts';
import { bookingSchema } from '../bookings/schemas.ts';
import { cancelBooking } from './cancelBooking.ts';
import { createGoodwillRefund } from './createGoodwillRefund.ts';
import { listRefundQueue } from './queries.ts';
import { quoteCancellation } from './quoteCancellation.ts';
import {
  cancellationQuoteSchema,
  cancellationRequestSchema,
  cancellingPartySchema,
  goodwillRefundSchema,
  manualReturnPreviewSchema,
  manualReturnSchema,
  refundApprovalSchema,
  refundQueueItemSchema,
  refundQueueSchema,
} from './schemas.ts';
import { approveRefund, retryRefund } from './staffRefundActions.ts';
import { previewManualReturn, recordManualReturn } from './manualReturns.ts';

export const cancellationRoutes: Route[] = [
  defineRoute({
    operationId: 'getCancellationQuote',
    summary: 'Get the fee and the refund of cancelling now',
    method: 'get',
    path: '/bookings/:id/cancellation-quote',
    access: 'user',
    tags: ['Bookings', 'Advisories', 'Rewards'],
    params: idParamsSchema,
    query: z.object({ cancelledBy: cancellingPartySchema.optional() }),
    response: cancellationQuoteSchema,
    handle: (context, { session, params, query }) =>
      quoteCancellation(context, session, params.id, query.cancelledBy),
  }),
  defineRoute({
    operationId: 'cancelBooking',
    summary: 'Cancel a booking before its trip starts',
    method: 'post',
    path: '/bookings/:id/cancel',
    access: 'user',
    tags: ['Bookings', 'Packages', 'Rewards'],
    params: idParamsSchema,
    body: cancellationRequestSchema,
    response: bookingSchema,
    handle: (context, { session, params, body }) =>
      cancelBooking(context, session, params.id, body),
  }),
  defineRoute({
    operationId: 'createGoodwillRefund',
    summary: 'Refund money that a cancelled booking retains',
    method: 'post',
    path: '/staff/bookings/:id/refunds',
    access: 'manager',
    tags: ['Bookings'],
    params: idParamsSchema,
    body: goodwillRefundSchema,
    status: 201,
    response: bookingSchema,
    handle: (context, { session, params, body }) =>
      createGoodwillRefund(context, session, {
        ...body,
        bookingId: params.id,
      }),
  }),
  defineRoute({
    operationId: 'listRefunds',
    summary: 'List the refunds of one queue, newest first',
    method: 'get',
    path: '/staff/refunds',
    access: 'staff',
    tags: ['Bookings'],
    query: z.object({
      queue: refundQueueSchema.default('needs_action'),
      cursor: creationCursorSchema,
    }),
    response: createPageSchema(refundQueueItemSchema),
    handle: async ({ pool }, { query }) =>
      toPage(
        await listRefundQueue(pool, query.queue, query.cursor),
        getCreationKey,
      ),
  }),
  defineRoute({
    operationId: 'approveRefund',
    summary:
      "Approve a refund at the policy's amount, or at another with a reason",
    method: 'post',
    path: '/staff/refunds/:id/approve',
    access: 'manager',
    tags: ['Bookings'],
    params: idParamsSchema,
    body: refundApprovalSchema,
    handle: (context, { session, params, body }) =>
      approveRefund(context, session, params.id, body),
  }),
  defineRoute({
    operationId: 'retryRefund',
    summary: 'Send a failed refund to the gateway again',
    method: 'post',
    path: '/staff/refunds/:id/retry',
    access: 'manager',
    tags: ['Bookings'],
    params: idParamsSchema,
    handle: (context, { session, params }) =>
      retryRefund(context, session, params.id),
  }),
  defineRoute({
    operationId: 'previewManualReturn',
    summary: 'Get what is left to return by hand, after asking the gateway',
    method: 'get',
    path: '/staff/refunds/:id/manual-return',
    access: 'manager',
    tags: ['Bookings'],
    params: idParamsSchema,
    response: manualReturnPreviewSchema,
    handle: (context, { params }) => previewManualReturn(context, params.id),
  }),
  defineRoute({
    operationId: 'recordManualReturn',
    summary: 'Record that the rest of a refund was returned by hand',
    method: 'post',
    path: '/staff/refunds/:id/manual-return',
    access: 'manager',
    tags: ['Bookings'],
    params: idParamsSchema,
    body: manualReturnSchema,
    handle: (context, { session, params, body }) =>
      recordManualReturn(context, session, params.id, body),
  }),
];
