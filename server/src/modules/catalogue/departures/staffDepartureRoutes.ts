import { defineRoute, type Route } from '../../../http/defineRoute.ts';
import { idParamsSchema } from '../../../http/inputSchemas.ts';
import { createPageSchema } from '../../../http/pagination.ts';
import { createDeparture, createWeeklyDepartures } from './createDeparture.ts';
import { deleteDeparture } from '../deleteUnbooked.ts';
import {
  getEditableDeparture,
  listPackageDepartures,
} from './readDepartures.ts';
import { departureSchema } from '../schemas.ts';
import {
  departureChangesSchema,
  departureInputSchema,
  departureListQuerySchema,
  editableDepartureSchema,
  weeklyDeparturesInputSchema,
  weeklyDeparturesSchema,
} from '../staffSchemas.ts';
import { updateDeparture } from './updateDeparture.ts';

export const staffDepartureRoutes: Route[] = [
  defineRoute({
    operationId: 'listPackageDepartures',
    summary: 'List the departures of a package, including inactive ones',
    method: 'get',
    path: '/staff/packages/:id/departures',
    access: 'staff',
    tags: ['Packages', 'Bookings'],
    params: idParamsSchema,
    query: departureListQuerySchema,
    response: createPageSchema(editableDepartureSchema),
    handle: (context, { params, query }) =>
      listPackageDepartures(context, params.id, query),
  }),
  defineRoute({
    operationId: 'createDeparture',
    summary: 'Add a departure to a package',
    method: 'post',
    path: '/staff/departures',
    access: 'staff',
    tags: ['Packages'],
    body: departureInputSchema,
    status: 201,
    response: departureSchema,
    handle: (context, { session, body }) =>
      createDeparture(context, session, body),
  }),
  defineRoute({
    operationId: 'createWeeklyDepartures',
    summary: 'Add a departure every seven days over a date range',
    method: 'post',
    path: '/staff/departures/weekly',
    access: 'staff',
    tags: ['Packages'],
    body: weeklyDeparturesInputSchema,
    status: 201,
    response: weeklyDeparturesSchema,
    handle: (context, { session, body }) =>
      createWeeklyDepartures(context, session, body),
  }),
  defineRoute({
    operationId: 'getEditableDeparture',
    summary: 'Get a departure, for editing',
    method: 'get',
    path: '/staff/departures/:id',
    access: 'staff',
    tags: ['Packages', 'Bookings'],
    params: idParamsSchema,
    response: editableDepartureSchema,
    handle: ({ pool }, { params }) => getEditableDeparture(pool, params.id),
  }),
  defineRoute({
    operationId: 'updateDeparture',
    summary: 'Change the date, seats or availability of a departure',
    method: 'patch',
    path: '/staff/departures/:id',
    access: 'staff',
    tags: ['Packages'],
    params: idParamsSchema,
    body: departureChangesSchema,
    response: editableDepartureSchema,
    handle: (context, { session, params, body }) =>
      updateDeparture(context, session, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteDeparture',
    summary: 'Delete a departure that has no bookings',
    method: 'delete',
    path: '/staff/departures/:id',
    access: 'staff',
    tags: ['Packages'],
    params: idParamsSchema,
    handle: (context, { session, params }) =>
      deleteDeparture(context, session, params.id),
  }),
];
