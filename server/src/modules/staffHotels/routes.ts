import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { idParamsSchema } from '../../http/inputSchemas.ts';
import { createPageSchema, toSinglePage } from '../../http/pagination.ts';
import { createHotel, deleteHotel, editHotel } from './editHotels.ts';
import { getHotel, listHotels } from '../hotels/readHotels.ts';
import {
  hotelChangesSchema,
  hotelInputSchema,
  hotelSchema,
} from '../hotels/schemas.ts';

export const hotelRoutes: Route[] = [
  defineRoute({
    operationId: 'listHotels',
    summary: 'List the saved hotels, by location',
    method: 'get',
    path: '/staff/hotels',
    access: 'staff',
    tags: ['Hotels'],
    response: createPageSchema(hotelSchema),
    handle: async (context) => toSinglePage(await listHotels(context)),
  }),
  defineRoute({
    operationId: 'createHotel',
    summary: 'Create a hotel',
    method: 'post',
    path: '/staff/hotels',
    access: 'staff',
    tags: ['Hotels'],
    body: hotelInputSchema,
    status: 201,
    response: hotelSchema,
    handle: (context, { session, body }) => createHotel(context, session, body),
  }),
  defineRoute({
    operationId: 'getHotel',
    summary: 'Get a hotel',
    method: 'get',
    path: '/staff/hotels/:id',
    access: 'staff',
    tags: ['Hotels'],
    params: idParamsSchema,
    response: hotelSchema,
    handle: (context, { params }) => getHotel(context, params.id),
  }),
  defineRoute({
    operationId: 'editHotel',
    summary: 'Change some fields of a hotel',
    method: 'patch',
    path: '/staff/hotels/:id',
    access: 'staff',
    tags: ['Hotels', 'Packages'],
    params: idParamsSchema,
    body: hotelChangesSchema,
    response: hotelSchema,
    handle: (context, { session, params, body }) =>
      editHotel(context, session, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteHotel',
    summary:
      'Delete a hotel that no package, upcoming booking or reservation uses',
    method: 'delete',
    path: '/staff/hotels/:id',
    access: 'staff',
    tags: ['Hotels'],
    params: idParamsSchema,
    handle: (context, { session, params }) =>
      deleteHotel(context, session, params.id),
  }),
];
