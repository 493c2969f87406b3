import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { idParamsSchema } from '../../http/inputSchemas.ts';
import { createPageSchema, toSinglePage } from '../../http/pagination.ts';
import { toIndiaDate } from '../../utils/calendarDates.ts';
import { listCurrentAdvisories } from './queries.ts';
import { getBookingAdvisories } from './readAdvisories.ts';
import { advisorySchema, bookingAdvisoriesSchema } from './schemas.ts';

export const advisoryRoutes: Route[] = [
  defineRoute({
    operationId: 'listAdvisories',
    summary: 'List the advisories that are not lifted or over, closures first',
    method: 'get',
    path: '/advisories',
    access: 'public',
    tags: ['Advisories'],
    response: createPageSchema(advisorySchema),
    handle: async ({ pool, clock }) =>
      toSinglePage(await listCurrentAdvisories(pool, toIndiaDate(clock.now()))),
  }),
  defineRoute({
    operationId: 'getBookingAdvisories',
    summary: "Get a booking's advisories, and whether a closure needs a choice",
    method: 'get',
    path: '/bookings/:id/advisories',
    access: 'user',
    tags: ['Advisories', 'Bookings'],
    params: idParamsSchema,
    response: bookingAdvisoriesSchema,
    handle: (context, { session, params }) =>
      getBookingAdvisories(context, session, params.id),
  }),
];
