import { z } from 'zod';
import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { idParamsSchema } from '../../http/inputSchemas.ts';
import { createPageSchema, createCursorSchema } from '../../http/pagination.ts';
import { createBooking } from './creation/createBooking.ts';
import { quoteBooking } from './creation/quoteBooking.ts';
import { getBooking, listUserBookings } from './reading/readBookings.ts';
import {
  bookingRequestSchema,
  bookingSchema,
  quoteRequestSchema,
  quoteSchema,
} from './schemas.ts';
import { userBookingKeySchema } from './reading/userBookingKey.ts';
import { HOLD_MINUTES } from '../../shared/bookingRules.ts';

export const bookingRoutes: Route[] = [
  defineRoute({
    operationId: 'getQuote',
    summary: 'Price a booking without holding seats',
    method: 'get',
    path: '/quotes',
    access: 'public',
    tags: ['Packages'],
    query: quoteRequestSchema,
    response: quoteSchema,
    handle: (context, { query }) => quoteBooking(context, query),
  }),
  defineRoute({
    operationId: 'createBooking',
    summary: `Book seats and hold them for ${HOLD_MINUTES} minutes`,
    method: 'post',
    path: '/bookings',
    access: 'user',
    tags: ['Bookings', 'Packages'],
    body: bookingRequestSchema,
    status: 201,
    response: bookingSchema,
    handle: (context, { session, body }) =>
      createBooking(context, session, body),
  }),
  defineRoute({
    operationId: 'listBookings',
    summary: "List the user's bookings: upcoming by date, then past",
    method: 'get',
    path: '/bookings',
    access: 'user',
    tags: ['Bookings'],
    query: z.object({ cursor: createCursorSchema(userBookingKeySchema) }),
    response: createPageSchema(bookingSchema),
    handle: (context, { session, query }) =>
      listUserBookings(context, session.userId, query.cursor),
  }),
  defineRoute({
    operationId: 'getBooking',
    summary: 'Get a booking with its payments and refunds',
    method: 'get',
    path: '/bookings/:id',
    access: 'user',
    tags: ['Bookings'],
    params: idParamsSchema,
    response: bookingSchema,
    handle: (context, { session, params }) =>
      getBooking(context, session, params.id),
  }),
];
