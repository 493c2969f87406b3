import { z } from 'zod';
import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { idParamsSchema } from '../../http/inputSchemas.ts';
import {
  createPageSchema,
  creationCursorSchema,
} from '../../http/pagination.ts';
import { createReview } from './createReview.ts';
import {
  getBookingReview,
  getReviewSummary,
  listPackageReviews,
} from './readReviews.ts';
import {
  bookingReviewSchema,
  ownReviewSchema,
  reviewRequestSchema,
  reviewSchema,
  reviewSummarySchema,
} from './schemas.ts';

export const reviewRoutes: Route[] = [
  defineRoute({
    operationId: 'getReviewSummary',
    summary: "Get a package's average rating and its distribution",
    method: 'get',
    path: '/packages/:id/review-summary',
    access: 'optional',
    tags: ['Reviews', 'Bookings'],
    params: idParamsSchema,
    response: reviewSummarySchema,
    handle: (context, { session, params }) =>
      getReviewSummary(context, session, params.id),
  }),
  defineRoute({
    operationId: 'listReviews',
    summary: "List a package's visible reviews, newest first",
    method: 'get',
    path: '/packages/:id/reviews',
    access: 'optional',
    tags: ['Reviews'],
    params: idParamsSchema,
    query: z.object({ cursor: creationCursorSchema }),
    response: createPageSchema(reviewSchema),
    handle: (context, { session, params, query }) =>
      listPackageReviews(context, session, params.id, query.cursor),
  }),
  defineRoute({
    operationId: 'getBookingReview',
    summary: "Get a booking's review, or whether one can be written",
    method: 'get',
    path: '/bookings/:id/review',
    access: 'user',
    tags: ['Reviews', 'Bookings'],
    params: idParamsSchema,
    response: bookingReviewSchema,
    handle: (context, { session, params }) =>
      getBookingReview(context, session, params.id),
  }),
  defineRoute({
    operationId: 'createReview',
    summary: 'Review a completed booking, once',
    method: 'post',
    path: '/bookings/:id/review',
    access: 'user',
    tags: ['Reviews', 'Packages'],
    params: idParamsSchema,
    body: reviewRequestSchema,
    status: 201,
    response: ownReviewSchema,
    handle: (context, { session, params, body }) =>
      createReview(context, session, params.id, body),
  }),
];
