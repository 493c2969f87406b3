import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { idParamsSchema } from '../../http/inputSchemas.ts';
import type { ResourceTag } from '../../http/resourceTags.ts';
import { createReservations } from './createReservations.ts';
import {
  confirmReservations,
  editReservation,
  editReservationCost,
} from './editReservations.ts';
import { getTripReservations } from './getTripReservations.ts';
import {
  confirmationSchema,
  costChangesSchema,
  reservationBatchSchema,
  reservationChangesSchema,
} from './inputSchemas.ts';
import { tripReservationsSchema } from './schemas.ts';

const READ_TAGS: ResourceTag[] = [
  'Reservations',
  'Bookings',
  'Advisories',
  'Drivers',
  'Hotels',
  'Me',
];

export const reservationRoutes: Route[] = [
  defineRoute({
    operationId: 'getBookingReservations',
    summary:
      "Get a booking's reservations, its departure's, and the stays to reserve",
    method: 'get',
    path: '/staff/bookings/:id/reservations',
    access: 'staff',
    tags: READ_TAGS,
    params: idParamsSchema,
    response: tripReservationsSchema,
    handle: (context, { session, params }) =>
      getTripReservations(context, session, { bookingId: params.id }),
  }),
  defineRoute({
    operationId: 'getDepartureReservations',
    summary: "Get a whole departure's reservations, and the stays to reserve",
    method: 'get',
    path: '/staff/departures/:id/reservations',
    access: 'staff',
    tags: READ_TAGS,
    params: idParamsSchema,
    response: tripReservationsSchema,
    handle: (context, { session, params }) =>
      getTripReservations(context, session, { departureId: params.id }),
  }),
  defineRoute({
    operationId: 'createReservations',
    summary: 'Reserve hotels or drivers for a booking or a whole departure',
    method: 'post',
    path: '/staff/reservations',
    access: 'staff',
    tags: ['Reservations', 'Vouchers'],
    body: reservationBatchSchema,
    status: 201,
    response: tripReservationsSchema,
    handle: (context, { session, body }) =>
      createReservations(context, session, body),
  }),
  defineRoute({
    operationId: 'confirmReservations',
    summary: 'Confirm several reservations of one trip',
    method: 'post',
    path: '/staff/reservations/confirm',
    access: 'staff',
    tags: ['Reservations', 'Vouchers'],
    body: confirmationSchema,
    response: tripReservationsSchema,
    handle: (context, { session, body }) =>
      confirmReservations(context, session, body.reservationIds),
  }),
  defineRoute({
    operationId: 'editReservation',
    summary: 'Change, review or cancel a reservation',
    method: 'patch',
    path: '/staff/reservations/:id',
    access: 'staff',
    tags: ['Reservations', 'Vouchers'],
    params: idParamsSchema,
    body: reservationChangesSchema,
    response: tripReservationsSchema,
    handle: (context, { session, params, body }) =>
      editReservation(context, session, params.id, body),
  }),
  defineRoute({
    operationId: 'editReservationCost',
    summary: "Change a reservation's cost, or what was paid to its supplier",
    method: 'patch',
    path: '/staff/reservations/:id/cost',
    access: 'manager',
    tags: ['Reservations'],
    params: idParamsSchema,
    body: costChangesSchema,
    response: tripReservationsSchema,
    handle: (context, { session, params, body }) =>
      editReservationCost(context, session, params.id, body),
  }),
];
