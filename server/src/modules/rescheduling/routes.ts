import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { idParamsSchema } from '../../http/inputSchemas.ts';
import { bookingSchema } from '../bookings/schemas.ts';
import { getRescheduleOptions } from './getRescheduleOptions.ts';
import { rescheduleBooking } from './rescheduleBooking.ts';
import {
  rescheduleOptionsQuerySchema,
  rescheduleOptionsSchema,
  rescheduleRequestSchema,
} from './schemas.ts';

export const reschedulingRoutes: Route[] = [
  defineRoute({
    operationId: 'getRescheduleOptions',
    summary: 'List the departures and dates that a booking can move to',
    method: 'get',
    path: '/bookings/:id/reschedule-options',
    access: 'user',
    tags: ['Bookings', 'Packages'],
    params: idParamsSchema,
    query: rescheduleOptionsQuerySchema,
    response: rescheduleOptionsSchema,
    handle: (context, { session, params, query }) =>
      getRescheduleOptions(context, session, params.id, query.month),
  }),
  defineRoute({
    operationId: 'rescheduleBooking',
    summary:
      'Move a booking to another departure or date; a traveller can only under a closure',
    method: 'post',
    path: '/bookings/:id/reschedule',
    access: 'user',
    tags: ['Bookings', 'Packages'],
    params: idParamsSchema,
    body: rescheduleRequestSchema,
    response: bookingSchema,
    handle: (context, { session, params, body }) =>
      rescheduleBooking(context, session, params.id, body),
  }),
];
