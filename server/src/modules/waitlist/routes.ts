import { z } from 'zod';
import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { createPageSchema, toSinglePage } from '../../http/pagination.ts';
import { joinWaitlist } from './joinWaitlist.ts';
import { listWaitlistEntries } from './listWaitlistEntries.ts';
import { deleteEntry } from './queries.ts';
import { waitlistEntrySchema, waitlistRequestSchema } from './schemas.ts';
import { calendarDateSchema } from '../../http/inputSchemas.ts';

const entryParamsSchema = z.object({ departureId: z.uuid().toLowerCase() });
const dayParamsSchema = z.object({
  packageId: z.uuid().toLowerCase(),
  startDate: calendarDateSchema,
});

export const waitlistRoutes: Route[] = [
  defineRoute({
    operationId: 'listWaitlistEntries',
    summary: 'List the departures and days that the user is waiting for',
    method: 'get',
    path: '/waitlist',
    access: 'user',
    tags: ['Waitlist', 'Bookings', 'Packages'],
    response: createPageSchema(waitlistEntrySchema),
    handle: async (context, { session }) =>
      toSinglePage(await listWaitlistEntries(context, session.userId)),
  }),
  defineRoute({
    operationId: 'joinWaitlist',
    summary: 'Ask for one notification when a departure has seats for a party',
    method: 'put',
    path: '/waitlist/:departureId',
    access: 'user',
    tags: ['Waitlist'],
    params: entryParamsSchema,
    body: waitlistRequestSchema,
    handle: (context, { session, params, body }) =>
      joinWaitlist(
        context,
        { ...params, userId: session.userId },
        body.travellers,
      ),
  }),
  defineRoute({
    operationId: 'leaveWaitlist',
    summary: 'Stop waiting for a departure',
    method: 'delete',
    path: '/waitlist/:departureId',
    access: 'user',
    tags: ['Waitlist'],
    params: entryParamsSchema,
    handle: ({ pool }, { session, params }) =>
      deleteEntry(pool, { ...params, userId: session.userId }),
  }),
  defineRoute({
    operationId: 'joinDayWaitlist',
    summary:
      'Ask for one notification when a full day of an any-date package opens',
    method: 'put',
    path: '/waitlist/:packageId/days/:startDate',
    access: 'user',
    tags: ['Waitlist'],
    params: dayParamsSchema,
    body: waitlistRequestSchema,
    handle: (context, { session, params, body }) =>
      joinWaitlist(
        context,
        { ...params, userId: session.userId },
        body.travellers,
      ),
  }),
  defineRoute({
    operationId: 'leaveDayWaitlist',
    summary: 'Stop waiting for a day of an any-date package',
    method: 'delete',
    path: '/waitlist/:packageId/days/:startDate',
    access: 'user',
    tags: ['Waitlist'],
    params: dayParamsSchema,
    handle: ({ pool }, { session, params }) =>
      deleteEntry(pool, { ...params, userId: session.userId }),
  }),
];
