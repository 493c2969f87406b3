import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { idParamsSchema } from '../../http/inputSchemas.ts';
import { createPageSchema, toSinglePage } from '../../http/pagination.ts';
import { toIndiaDate } from '../../utils/calendarDates.ts';
import { createDriver, editDriver, removeDriver } from './editDrivers.ts';
import { getDriver, listDrivers } from './queries.ts';
import {
  driverChangesSchema,
  driverInputSchema,
  driverListQuerySchema,
  driverSchema,
  listedDriverSchema,
} from './schemas.ts';

export const driverRoutes: Route[] = [
  defineRoute({
    operationId: 'listDrivers',
    summary:
      'List the drivers by name, and whether each has a trip on given days',
    method: 'get',
    path: '/staff/drivers',
    access: 'staff',
    tags: ['Drivers', 'Reservations'],
    query: driverListQuerySchema,
    response: createPageSchema(listedDriverSchema),
    handle: async ({ pool, clock }, { query }) => {
      const { startDate = toIndiaDate(clock.now()), endDate = startDate } =
        query;
      return toSinglePage(await listDrivers(pool, { startDate, endDate }));
    },
  }),
  defineRoute({
    operationId: 'createDriver',
    summary: 'Create a driver',
    method: 'post',
    path: '/staff/drivers',
    access: 'staff',
    tags: ['Drivers'],
    body: driverInputSchema,
    status: 201,
    response: driverSchema,
    handle: (context, { session, body }) =>
      createDriver(context, session, body),
  }),
  defineRoute({
    operationId: 'getDriver',
    summary: 'Get a driver',
    method: 'get',
    path: '/staff/drivers/:id',
    access: 'staff',
    tags: ['Drivers'],
    params: idParamsSchema,
    response: driverSchema,
    handle: ({ pool }, { params }) => getDriver(pool, params.id),
  }),
  defineRoute({
    operationId: 'editDriver',
    summary: 'Change some fields of a driver, and notify their travellers',
    method: 'patch',
    path: '/staff/drivers/:id',
    access: 'staff',
    tags: ['Drivers', 'Vouchers', 'Reservations'],
    params: idParamsSchema,
    body: driverChangesSchema,
    response: driverSchema,
    handle: (context, { session, params, body }) =>
      editDriver(context, session, params.id, body),
  }),
  defineRoute({
    operationId: 'removeDriver',
    summary: 'Remove a driver who has no current or upcoming trip',
    method: 'delete',
    path: '/staff/drivers/:id',
    access: 'staff',
    tags: ['Drivers'],
    params: idParamsSchema,
    handle: (context, { session, params }) =>
      removeDriver(context, session, params.id),
  }),
];
