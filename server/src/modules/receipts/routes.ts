import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { fileDownloadSchema } from '../../http/fileDownload.ts';
import { idParamsSchema } from '../../http/inputSchemas.ts';
import { getReceipt } from './getReceipt.ts';

export const receiptRoutes: Route[] = [
  defineRoute({
    operationId: 'getReceipt',
    summary: "Download a booking's receipt as a PDF",
    method: 'get',
    path: '/bookings/:id/receipt',
    access: 'user',
    tags: ['Bookings'],
    params: idParamsSchema,
    response: fileDownloadSchema,
    handle: (context, { session, params }) =>
      getReceipt(context, session, params.id),
  }),
];
