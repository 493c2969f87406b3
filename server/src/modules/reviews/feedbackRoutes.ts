import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { idParamsSchema } from '../../http/inputSchemas.ts';
import { createPageSchema } from '../../http/pagination.ts';
import {
  hideReviewAuthor,
  listHiddenAuthors,
  markReviewHelpful,
  reportReview,
} from './feedback.ts';
import { deleteHelpfulVote, deleteHiddenAuthor } from './feedbackQueries.ts';
import {
  hiddenAuthorSchema,
  hideAuthorRequestSchema,
  reportRequestSchema,
} from './schemas.ts';

export const feedbackRoutes: Route[] = [
  defineRoute({
    operationId: 'markReviewHelpful',
    summary: 'Mark a review as helpful',
    method: 'put',
    path: '/reviews/:id/helpful',
    access: 'user',
    tags: ['Reviews'],
    params: idParamsSchema,
    handle: (context, { session, params }) =>
      markReviewHelpful(context, session, params.id),
  }),
  defineRoute({
    operationId: 'unmarkReviewHelpful',
    summary: "Remove the user's helpful mark",
    method: 'delete',
    path: '/reviews/:id/helpful',
    access: 'user',
    tags: ['Reviews'],
    params: idParamsSchema,
    handle: ({ pool }, { session, params }) =>
      deleteHelpfulVote(pool, params.id, session.userId),
  }),
  defineRoute({
    operationId: 'reportReview',
    summary: 'Report a review to staff',
    method: 'post',
    path: '/reviews/:id/reports',
    access: 'user',
    tags: ['Reviews'],
    params: idParamsSchema,
    body: reportRequestSchema,
    handle: (context, { session, params, body }) =>
      reportReview(context, session, params.id, body.reason),
  }),
  defineRoute({
    operationId: 'listHiddenAuthors',
    summary: 'List the authors that the user has hidden',
    method: 'get',
    path: '/me/hidden-authors',
    access: 'user',
    tags: ['Reviews'],
    response: createPageSchema(hiddenAuthorSchema),
    handle: (context, { session }) => listHiddenAuthors(context, session),
  }),
  defineRoute({
    operationId: 'hideReviewAuthor',
    summary: "Hide every review by a review's author from the user",
    method: 'post',
    path: '/me/hidden-authors',
    access: 'user',
    tags: ['Reviews'],
    body: hideAuthorRequestSchema,
    status: 201,
    response: hiddenAuthorSchema,
    handle: (context, { session, body }) =>
      hideReviewAuthor(context, session, body.reviewId),
  }),
  defineRoute({
    operationId: 'unhideReviewAuthor',
    summary: "Show a hidden author's reviews again",
    method: 'delete',
    path: '/me/hidden-authors/:id',
    access: 'user',
    tags: ['Reviews'],
    params: idParamsSchema,
    handle: ({ pool }, { session, params }) =>
      deleteHiddenAuthor(pool, params.id, session.userId),
  }),
];
