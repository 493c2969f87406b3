import { defineRoute, type Route } from '../../../http/defineRoute.ts';
import { fileDownloadSchema } from '../../../http/fileDownload.ts';
import { dateRangeSchema } from '../../../http/inputSchemas.ts';
import { exportBookings } from './exportBookings.ts';
import { exportPayments } from './exportPayments.ts';

export const exportRoutes: Route[] = [
  defineRoute({
    operationId: 'exportBookings',
    summary: 'Download the bookings made in a date range as CSV',
    method: 'get',
    path: '/staff/exports/bookings',
    access: 'manager',
    tags: [],
    query: dateRangeSchema,
    response: fileDownloadSchema,
    handle: (context, { query }) => exportBookings(context, query),
  }),
  defineRoute({
    operationId: 'exportPayments',
    summary: 'Download the payments and refunds of a date range as CSV',
    method: 'get',
    path: '/staff/exports/payments',
    access: 'manager',
    tags: [],
    query: dateRangeSchema,
    response: fileDownloadSchema,
    handle: (context, { query }) => exportPayments(context, query),
  }),
];
