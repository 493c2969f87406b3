import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { idParamsSchema } from '../../http/inputSchemas.ts';
import { correctBooking } from '../bookings/correctBooking.ts';
import { bookingSchema } from '../bookings/schemas.ts';
import { selectionQuerySchema } from '../bookings/selectionSchemas.ts';
import { addAddOns } from './addAddOns.ts';
import { getChangeOptions, previewAddOns } from './readChanges.ts';
import {
  changeOptionsSchema,
  changePreviewSchema,
  addOnRequestSchema,
  nameCorrectionSchema,
} from './schemas.ts';

export const changeRoutes: Route[] = [
  defineRoute({
    operationId: 'getChangeOptions',
    summary:
      "Get a booking's party and days, and the rate card that prices a change",
    method: 'get',
    path: '/bookings/:id/change-options',
    access: 'user',
    tags: ['Bookings'],
    params: idParamsSchema,
    response: changeOptionsSchema,
    handle: (context, { session, params }) =>
      getChangeOptions(context, session, params.id),
  }),
  defineRoute({
    operationId: 'previewAddOns',
    summary: 'Price more add-ons without booking them',
    method: 'get',
    path: '/bookings/:id/add-on-preview',
    access: 'user',
    tags: ['Bookings'],
    params: idParamsSchema,
    query: selectionQuerySchema.pick({ addOns: true }),
    response: changePreviewSchema,
    handle: (context, { session, params, query }) =>
      previewAddOns(context, session, params.id, query.addOns ?? []),
  }),
  defineRoute({
    operationId: 'addAddOns',
    summary: "Add add-ons to the user's booking before its trip",
    method: 'post',
    path: '/bookings/:id/add-ons',
    access: 'user',
    tags: ['Bookings', 'Vouchers'],
    params: idParamsSchema,
    body: addOnRequestSchema,
    status: 201,
    response: bookingSchema,
    handle: (context, { session, params, body }) =>
      addAddOns(context, session, params.id, body),
  }),
  defineRoute({
    operationId: 'correctNames',
    summary: "Correct the names on the user's booking before its trip",
    method: 'patch',
    path: '/bookings/:id/names',
    access: 'user',
    tags: ['Bookings', 'Checklists', 'Vouchers'],
    params: idParamsSchema,
    body: nameCorrectionSchema,
    response: bookingSchema,
    handle: (context, { session, params, body }) =>
      correctBooking(context, session, params.id, body),
  }),
];
