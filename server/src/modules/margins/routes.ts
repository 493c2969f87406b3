import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { idParamsSchema } from '../../http/inputSchemas.ts';
import {
  createPageSchema,
  toPage,
  toSinglePage,
} from '../../http/pagination.ts';
import {
  listSupplierBalances,
  listUnpaidReservations,
} from './balanceQueries.ts';
import { getBookingMargin, getMonthMargin } from './readMargins.ts';
import {
  bookingMarginSchema,
  monthMarginRequestSchema,
  monthMarginSchema,
  supplierBalanceSchema,
  unpaidReservationRequestSchema,
  unpaidReservationSchema,
} from './schemas.ts';

export const marginRoutes: Route[] = [
  defineRoute({
    operationId: 'getBookingMargin',
    summary: "Get a booking's total without GST, its costs and its margin",
    method: 'get',
    path: '/staff/bookings/:id/margin',
    access: 'manager',
    tags: ['Bookings', 'Operator', 'Reservations'],
    params: idParamsSchema,
    response: bookingMarginSchema,
    handle: (context, { params }) => getBookingMargin(context, params.id),
  }),
  defineRoute({
    operationId: 'getMonthMargin',
    summary: 'List the margins of the trips that start in a month, with totals',
    method: 'get',
    path: '/staff/margins',
    access: 'manager',
    tags: ['Bookings', 'Operator', 'Reservations'],
    query: monthMarginRequestSchema,
    response: monthMarginSchema,
    handle: (context, { query }) => getMonthMargin(context, query),
  }),
  defineRoute({
    operationId: 'listSupplierBalances',
    summary: 'List what is owed to each hotel and driver, the most first',
    method: 'get',
    path: '/staff/supplier-balances',
    access: 'manager',
    tags: ['Drivers', 'Hotels', 'Reservations'],
    response: createPageSchema(supplierBalanceSchema),
    handle: async ({ pool }) => toSinglePage(await listSupplierBalances(pool)),
  }),
  defineRoute({
    operationId: 'listUnpaidReservations',
    summary: "List a supplier's unpaid reservations, the earliest first",
    method: 'get',
    path: '/staff/supplier-balances/:id/reservations',
    access: 'manager',
    tags: ['Reservations'],
    params: idParamsSchema,
    query: unpaidReservationRequestSchema,
    response: createPageSchema(unpaidReservationSchema),
    handle: async ({ pool }, { params, query }) =>
      toPage(
        await listUnpaidReservations(pool, params.id, query.cursor),
        ({ startDate, id }) => ({ startDate, id }),
      ),
  }),
];
