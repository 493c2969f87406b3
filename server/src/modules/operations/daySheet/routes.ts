import { z } from 'zod';
import { defineRoute, type Route } from '../../../http/defineRoute.ts';
import { calendarDateSchema } from '../../../http/inputSchemas.ts';
import { createPageSchema, toPage } from '../../../http/pagination.ts';
import { toIndiaDate } from '../../../utils/calendarDates.ts';
import { getDaySheet } from './getDaySheet.ts';
import { listUnreadyTrips } from './queries.ts';
import {
  daySheetSchema,
  unreadyTripRequestSchema,
  unreadyTripSchema,
} from './schemas.ts';

export const daySheetRoutes: Route[] = [
  defineRoute({
    operationId: 'getDaySheet',
    summary: "Get a day's parties with their stays, drivers and amounts due",
    method: 'get',
    path: '/staff/day-sheet',
    access: 'staff',
    tags: [
      'Advisories',
      'Bookings',
      'Drivers',
      'Hotels',
      'Reservations',
      'Vouchers',
    ],
    query: z.object({ date: calendarDateSchema }),
    response: daySheetSchema,
    handle: (context, { query }) => getDaySheet(context, query.date),
  }),
  defineRoute({
    operationId: 'listUnreadyTrips',
    summary:
      'List the next trips without a driver or a confirmed stay, or with an outdated reservation',
    method: 'get',
    path: '/staff/unready-trips',
    access: 'staff',
    tags: ['Advisories', 'Bookings', 'Drivers', 'Hotels', 'Reservations'],
    query: unreadyTripRequestSchema,
    response: createPageSchema(unreadyTripSchema),
    handle: async ({ pool, clock }, { query }) =>
      toPage(
        await listUnreadyTrips(pool, query, toIndiaDate(clock.now())),
        ({ startDate, id }) => ({ startDate, id }),
      ),
  }),
];
