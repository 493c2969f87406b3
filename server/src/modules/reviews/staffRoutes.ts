import { z } from 'zod';
import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { idParamsSchema } from '../../http/inputSchemas.ts';
import {
  getModerationQueue,
  moderateReview,
  setReviewReply,
} from './moderation.ts';
import {
  moderationCursorSchema,
  moderationQueueSchema,
  moderationRequestSchema,
  replyChangesSchema,
  replyRequestSchema,
} from './schemas.ts';

export const staffReviewRoutes: Route[] = [
  defineRoute({
    operationId: 'listStaffReviews',
    summary: 'List every review, reported first',
    method: 'get',
    path: '/staff/reviews',
    access: 'staff',
    tags: ['Reviews'],
    query: z.object({ cursor: moderationCursorSchema }),
    response: moderationQueueSchema,
    handle: (context, { session, query }) =>
      getModerationQueue(context, session, query.cursor),
  }),
  defineRoute({
    operationId: 'moderateReview',
    summary: 'Hide or restore a review, or dismiss its reports',
    method: 'post',
    path: '/staff/reviews/:id/moderation',
    access: 'staff',
    tags: ['Reviews', 'Packages'],
    params: idParamsSchema,
    body: moderationRequestSchema,
    handle: (context, { session, params, body }) =>
      moderateReview(context, session, params.id, body.action),
  }),
  defineRoute({
    operationId: 'replyToReview',
    summary: "Add or edit the operator's public reply",
    method: 'put',
    path: '/staff/reviews/:id/reply',
    access: 'staff',
    tags: ['Reviews'],
    params: idParamsSchema,
    body: replyRequestSchema,
    handle: (context, { session, params, body }) =>
      setReviewReply(context, session, params.id, { replyText: body.text }),
  }),
  defineRoute({
    operationId: 'editReviewReply',
    summary: "Add or edit the operator's public reply, unless a colleague has",
    method: 'patch',
    path: '/staff/reviews/:id/reply',
    access: 'staff',
    tags: ['Reviews'],
    params: idParamsSchema,
    body: replyChangesSchema,
    handle: (context, { session, params, body }) =>
      setReviewReply(context, session, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteReviewReply',
    summary: "Remove the operator's reply",
    method: 'delete',
    path: '/staff/reviews/:id/reply',
    access: 'staff',
    tags: ['Reviews'],
    params: idParamsSchema,
    handle: (context, { session, params }) =>
      setReviewReply(context, session, params.id, { replyText: null }),
  }),
];
