import { z } from 'zod';
import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { idParamsSchema } from '../../http/inputSchemas.ts';
import {
  createPageSchema,
  creationCursorSchema,
} from '../../http/pagination.ts';
import { changeBookingStage } from './changeBookingStage.ts';
import { listAllBookings } from './readBookings.ts';
import { bookingSchema, stageChangeSchema } from './schemas.ts';

export const staffBookingRoutes: Route[] = [
  defineRoute({
    operationId: 'listStaffBookings',
    summary: 'List all bookings, newest first',
    method: 'get',
    path: '/staff/bookings',
    access: 'staff',
    tags: ['Bookings'],
    query: z.object({ cursor: creationCursorSchema }),
    response: createPageSchema(bookingSchema),
    handle: (context, { query }) => listAllBookings(context, query.cursor),
  }),
  defineRoute({
    operationId: 'changeBookingStage',
    summary: 'Move a booking to its next stage',
    method: 'post',
    path: '/staff/bookings/:id/stage',
    access: 'staff',
    tags: ['Bookings'],
    params: idParamsSchema,
    body: stageChangeSchema,
    response: bookingSchema,
    handle: (context, { session, params, body }) =>
      changeBookingStage(context, session, params.id, body),
  }),
];
