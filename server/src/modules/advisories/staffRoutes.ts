import { z } from 'zod';
import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { idParamsSchema } from '../../http/inputSchemas.ts';
import {
  createCursorSchema,
  createPageSchema,
  creationCursorSchema,
  getCreationKey,
  toPage,
  toSinglePage,
} from '../../http/pagination.ts';
import { toIndiaDate } from '../../utils/calendarDates.ts';
import { previewClosure } from './previewClosure.ts';
import { getStaffAdvisory } from './readAdvisories.ts';
import {
  advisoryChangesSchema,
  advisoryInputSchema,
  advisoryScopeSchema,
  closureAnswerSchema,
  closureBookingKeySchema,
  closureBookingSchema,
  closurePreviewSchema,
  staffAdvisorySchema,
} from './schemas.ts';
import {
  createAdvisory,
  editAdvisory,
  liftAdvisory,
} from './staffAdvisoryActions.ts';
import { listClosureBookings, listStaffAdvisories } from './staffQueries.ts';
import { listClosedDays } from './substitution/queries.ts';
import {
  closedDaySchema,
  daySubstitutionSchema,
} from './substitution/schemas.ts';
import { substituteDay } from './substitution/substituteDay.ts';

export const staffAdvisoryRoutes: Route[] = [
  defineRoute({
    operationId: 'listStaffAdvisories',
    summary: 'List all advisories, newest first',
    method: 'get',
    path: '/staff/advisories',
    access: 'staff',
    tags: ['Advisories', 'Bookings'],
    query: z.object({ cursor: creationCursorSchema }),
    response: createPageSchema(staffAdvisorySchema),
    handle: async ({ pool, clock }, { query }) =>
      toPage(
        await listStaffAdvisories(pool, toIndiaDate(clock.now()), query.cursor),
        getCreationKey,
      ),
  }),
  defineRoute({
    operationId: 'getStaffAdvisory',
    summary: 'Get an advisory with the counts of its answers',
    method: 'get',
    path: '/staff/advisories/:id',
    access: 'staff',
    tags: ['Advisories', 'Bookings'],
    params: idParamsSchema,
    response: staffAdvisorySchema,
    handle: (context, { params }) => getStaffAdvisory(context, params.id),
  }),
  defineRoute({
    operationId: 'getClosurePreview',
    summary:
      'Count the bookings, travellers and money that a closure would affect',
    method: 'get',
    path: '/staff/closure-preview',
    access: 'staff',
    tags: ['Bookings'],
    query: advisoryScopeSchema,
    response: closurePreviewSchema,
    handle: (context, { query }) => previewClosure(context, query),
  }),
  defineRoute({
    operationId: 'createAdvisory',
    summary: 'Post an advisory and notify the affected travellers',
    method: 'post',
    path: '/staff/advisories',
    access: 'staff',
    tags: ['Advisories', 'Packages'],
    body: advisoryInputSchema,
    status: 201,
    response: staffAdvisorySchema,
    handle: (context, { session, body }) =>
      createAdvisory(context, session, body),
  }),
  defineRoute({
    operationId: 'updateAdvisory',
    summary: 'Replace an advisory and notify the affected travellers',
    method: 'put',
    path: '/staff/advisories/:id',
    access: 'staff',
    tags: ['Advisories', 'Packages'],
    params: idParamsSchema,
    body: advisoryInputSchema,
    response: staffAdvisorySchema,
    handle: (context, { session, params, body }) =>
      editAdvisory(context, session, params.id, body),
  }),
  defineRoute({
    operationId: 'editAdvisory',
    summary:
      'Change some fields of an advisory and notify the affected travellers',
    method: 'patch',
    path: '/staff/advisories/:id',
    access: 'staff',
    tags: ['Advisories', 'Packages'],
    params: idParamsSchema,
    body: advisoryChangesSchema,
    response: staffAdvisorySchema,
    handle: (context, { session, params, body }) =>
      editAdvisory(context, session, params.id, body),
  }),
  defineRoute({
    operationId: 'liftAdvisory',
    summary: 'Lift an advisory, which reopens the sales that it stopped',
    method: 'post',
    path: '/staff/advisories/:id/lift',
    access: 'staff',
    tags: ['Advisories', 'Packages'],
    params: idParamsSchema,
    response: staffAdvisorySchema,
    handle: (context, { session, params }) =>
      liftAdvisory(context, session, params.id),
  }),
  defineRoute({
    operationId: 'listClosureBookings',
    summary:
      "List a closure's bookings with their answers, earliest trip first",
    method: 'get',
    path: '/staff/advisories/:id/bookings',
    access: 'staff',
    tags: ['Advisories', 'Bookings'],
    params: idParamsSchema,
    query: z.object({
      answer: closureAnswerSchema.optional(),
      cursor: createCursorSchema(closureBookingKeySchema),
    }),
    response: createPageSchema(closureBookingSchema),
    handle: async ({ pool }, { params, query }) =>
      toPage(
        await listClosureBookings(pool, params.id, query),
        ({ closedStartDate, id }) => ({ closedStartDate, id }),
      ),
  }),
  defineRoute({
    operationId: 'listClosedDays',
    summary: 'List the bookings whose day a closure of one day can substitute',
    method: 'get',
    path: '/staff/advisories/:id/closed-days',
    access: 'staff',
    tags: ['Advisories', 'Bookings'],
    params: idParamsSchema,
    response: createPageSchema(closedDaySchema),
    handle: async ({ pool }, { params }) =>
      toSinglePage(await listClosedDays(pool, params.id)),
  }),
  defineRoute({
    operationId: 'substituteDay',
    summary:
      'Replace the closed day of several bookings, and notify their travellers',
    method: 'post',
    path: '/staff/advisories/:id/substitution',
    access: 'staff',
    tags: ['Advisories', 'Bookings', 'Vouchers'],
    params: idParamsSchema,
    body: daySubstitutionSchema,
    response: staffAdvisorySchema,
    handle: (context, { session, params, body }) =>
      substituteDay(context, session, params.id, body),
  }),
];
