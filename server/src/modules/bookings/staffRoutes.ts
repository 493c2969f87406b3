import { z } from 'zod';
import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { idParamsSchema } from '../../http/inputSchemas.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { toIndiaDate } from '../../utils/calendarDates.ts';
import { changeBookingStatus } from './status/changeBookingStatus.ts';
import { correctBooking } from './correctBooking.ts';
import {
  createStaffBooking,
  quoteStaffBooking,
} from './creation/createStaffBooking.ts';
import {
  countQueueBookings,
  listQueueBookings,
} from './reading/queueQueries.ts';
import { buildBookingListPage } from './reading/readBookings.ts';
import {
  bookingSchema,
  quoteSchema,
  statusChangeRequestSchema,
} from './schemas.ts';
import {
  bookingCorrectionSchema,
  bookingCountsSchema,
  bookingSearchSchema,
  queueRequestSchema,
  staffBookingRequestSchema,
  staffQuoteRequestSchema,
  statusUndoSchema,
} from './staffSchemas.ts';
import { undoBookingStatus } from './status/undoBookingStatus.ts';
import {
  countOutdatedBookings,
  applyPackageToBookings,
} from './bookingTerms.ts';

export const staffBookingRoutes: Route[] = [
  defineRoute({
    operationId: 'listStaffBookings',
    summary: 'Search and filter all bookings, newest first',
    method: 'get',
    path: '/staff/bookings',
    access: 'staff',
    tags: ['Bookings'],
    query: queueRequestSchema,
    response: createPageSchema(bookingSchema),
    handle: async (context, { query }) => {
      const today = toIndiaDate(context.clock.now());
      const rows = await listQueueBookings(context.pool, query, today);
      return buildBookingListPage(context, rows);
    },
  }),
  defineRoute({
    operationId: 'countStaffBookings',
    summary: 'Count the bookings that match a search under each filter',
    method: 'get',
    path: '/staff/booking-counts',
    access: 'staff',
    tags: ['Bookings'],
    query: bookingSearchSchema,
    response: bookingCountsSchema,
    handle: async ({ pool, clock }, { query }) => {
      const today = toIndiaDate(clock.now());
      return { items: await countQueueBookings(pool, query.search, today) };
    },
  }),
  defineRoute({
    operationId: 'getStaffQuote',
    summary: 'Price a phone or walk-in booking without holding seats',
    method: 'get',
    path: '/staff/quotes',
    access: 'staff',
    tags: ['Packages'],
    query: staffQuoteRequestSchema,
    response: quoteSchema,
    handle: (context, { query }) => quoteStaffBooking(context, query),
  }),
  defineRoute({
    operationId: 'createStaffBooking',
    summary: 'Book seats for a phone or walk-in customer without an account',
    method: 'post',
    path: '/staff/bookings',
    access: 'staff',
    tags: ['Bookings', 'Packages'],
    body: staffBookingRequestSchema,
    status: 201,
    response: bookingSchema,
    handle: (context, { session, body }) =>
      createStaffBooking(context, session, body),
  }),
  defineRoute({
    operationId: 'correctBooking',
    summary: "Correct a booking's names or phone number",
    method: 'patch',
    path: '/staff/bookings/:id',
    access: 'staff',
    tags: ['Bookings', 'Checklists', 'Vouchers'],
    params: idParamsSchema,
    body: bookingCorrectionSchema,
    response: bookingSchema,
    handle: (context, { session, params, body }) =>
      correctBooking(context, session, params.id, body),
  }),
  defineRoute({
    operationId: 'changeBookingStatus',
    summary: 'Move a booking to its next stage',
    method: 'post',
    path: '/staff/bookings/:id/stage',
    access: 'staff',
    tags: ['Bookings'],
    params: idParamsSchema,
    body: statusChangeRequestSchema,
    response: bookingSchema,
    handle: (context, { session, params, body }) =>
      changeBookingStatus(context, session, params.id, body),
  }),
  defineRoute({
    operationId: 'undoBookingStatus',
    summary: 'Undo the last stage change that staff made',
    method: 'post',
    path: '/staff/bookings/:id/stage/undo',
    access: 'staff',
    tags: ['Bookings'],
    params: idParamsSchema,
    body: statusUndoSchema,
    response: bookingSchema,
    handle: (context, { session, params, body }) =>
      undoBookingStatus(context, session, params.id, body),
  }),
  defineRoute({
    operationId: 'countOutdatedBookings',
    summary:
      'Count the upcoming bookings that keep an earlier version of a package',
    method: 'get',
    path: '/staff/packages/:id/outdated-bookings',
    access: 'staff',
    tags: ['Bookings', 'Packages'],
    params: idParamsSchema,
    response: z.object({ bookingCount: z.int() }),
    handle: (context, { params }) => countOutdatedBookings(context, params.id),
  }),
  defineRoute({
    operationId: 'applyPackageToBookings',
    summary: "Give those bookings the package's current text, and tell them",
    method: 'post',
    path: '/staff/packages/:id/apply-to-bookings',
    access: 'staff',
    tags: ['Bookings', 'Vouchers'],
    params: idParamsSchema,
    response: z.object({ bookingCount: z.int() }),
    handle: (context, { session, params }) =>
      applyPackageToBookings(context, session, params.id),
  }),
];
