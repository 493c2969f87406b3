import { defineRoute, type Route } from '../../../http/defineRoute.ts';
import { idParamsSchema } from '../../../http/inputSchemas.ts';
import {
  calendarRequestSchema,
  packageCalendarSchema,
  staffCalendarRequestSchema,
} from './calendarSchemas.ts';
import { getPackageCalendar } from './getPackageCalendar.ts';

export const calendarRoutes: Route[] = [
  defineRoute({
    operationId: 'getCalendar',
    summary:
      "Get a month of an any-date package, with a party's total on each day",
    method: 'get',
    path: '/packages/:id/calendar',
    access: 'public',
    tags: ['Packages'],
    params: idParamsSchema,
    query: calendarRequestSchema,
    response: packageCalendarSchema,
    handle: (context, { params, query }) =>
      getPackageCalendar(context, params.id, query, { isStaff: false }),
  }),
  defineRoute({
    operationId: 'getStaffCalendar',
    summary:
      'Get a month of any package, including the days that only staff can sell',
    method: 'get',
    path: '/staff/packages/:id/calendar',
    access: 'staff',
    tags: ['Packages'],
    params: idParamsSchema,
    query: staffCalendarRequestSchema,
    response: packageCalendarSchema,
    handle: (context, { params, query }) =>
      getPackageCalendar(context, params.id, query, { isStaff: true }),
  }),
];
