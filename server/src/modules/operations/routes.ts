import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { idParamsSchema } from '../../http/inputSchemas.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { changeDepartureStatus } from './changeDepartureStatus.ts';
import { getBookingActivity } from './getBookingActivity.ts';
import { getManifest } from './getManifest.ts';
import { getTodaySummary } from './getTodaySummary.ts';
import { listSchedule } from './listSchedule.ts';
import {
  bookingActivitySchema,
  departureStatusChangeSchema,
  departureStatusResultSchema,
  manifestSchema,
  scheduledDepartureSchema,
  scheduleRequestSchema,
  todaySummarySchema,
} from './schemas.ts';

export const operationRoutes: Route[] = [
  defineRoute({
    operationId: 'getTodaySummary',
    summary: "Get the week's money, the work waiting and the next departures",
    method: 'get',
    path: '/staff/today',
    access: 'staff',
    tags: ['Bookings', 'Drivers', 'Hotels', 'Packages', 'Reservations'],
    response: todaySummarySchema,
    handle: (context, { session }) => getTodaySummary(context, session),
  }),
  defineRoute({
    operationId: 'listSchedule',
    summary: 'List the running and upcoming departures by start date',
    method: 'get',
    path: '/staff/schedule',
    access: 'staff',
    tags: ['Bookings', 'Packages'],
    query: scheduleRequestSchema,
    response: createPageSchema(scheduledDepartureSchema),
    handle: (context, { query }) => listSchedule(context, query),
  }),
  defineRoute({
    operationId: 'getManifest',
    summary: "Get a departure's travellers, phones and amounts due",
    method: 'get',
    path: '/staff/departures/:id/manifest',
    access: 'staff',
    tags: ['Bookings', 'Packages'],
    params: idParamsSchema,
    response: manifestSchema,
    handle: (context, { params }) => getManifest(context, params.id),
  }),
  defineRoute({
    operationId: 'changeDepartureStatus',
    summary: "Move a departure's bookings to a stage, and report those skipped",
    method: 'post',
    path: '/staff/departures/:id/stage',
    access: 'staff',
    tags: ['Bookings'],
    params: idParamsSchema,
    body: departureStatusChangeSchema,
    response: departureStatusResultSchema,
    handle: (context, { session, params, body }) =>
      changeDepartureStatus(context, session, params.id, body.status),
  }),
  defineRoute({
    operationId: 'getBookingActivity',
    summary: 'List who changed a booking and when, with the possible undo',
    method: 'get',
    path: '/staff/bookings/:id/activity',
    access: 'staff',
    tags: ['Bookings', 'Reviews'],
    params: idParamsSchema,
    response: bookingActivitySchema,
    handle: (context, { params }) => getBookingActivity(context, params.id),
  }),
];
