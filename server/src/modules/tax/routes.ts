import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { fileDownloadSchema } from '../../http/fileDownload.ts';
import { dateRangeSchema, idParamsSchema } from '../../http/inputSchemas.ts';
import { changeBilling } from './changeBilling.ts';
import { issueEarlyInvoice } from './issueEarlyInvoice.ts';
import { getTaxDocumentPdf, getTaxOverview } from './readTaxDocuments.ts';
import { exportTaxRegister } from './register/exportTaxRegister.ts';
import {
  billingChangeSchema,
  invoiceRequestSchema,
  taxOverviewSchema,
} from './schemas.ts';

export const taxRoutes: Route[] = [
  defineRoute({
    operationId: 'listTaxDocuments',
    summary: "List a booking's tax documents, with its billing details",
    method: 'get',
    path: '/bookings/:id/tax-documents',
    access: 'user',
    tags: ['Bookings'],
    params: idParamsSchema,
    response: taxOverviewSchema,
    handle: (context, { session, params }) =>
      getTaxOverview(context, session, params.id),
  }),
  defineRoute({
    operationId: 'getTaxDocument',
    summary: 'Download a tax document as a PDF',
    method: 'get',
    path: '/tax-documents/:id',
    access: 'user',
    tags: ['Bookings'],
    params: idParamsSchema,
    response: fileDownloadSchema,
    handle: (context, { session, params }) =>
      getTaxDocumentPdf(context, session, params.id),
  }),
  defineRoute({
    operationId: 'replaceBilling',
    summary:
      "Set a booking's buyer. After the invoice only staff can, which replaces it",
    method: 'put',
    path: '/bookings/:id/billing',
    access: 'user',
    tags: ['Bookings'],
    params: idParamsSchema,
    body: billingChangeSchema,
    response: taxOverviewSchema,
    handle: (context, { session, params, body }) =>
      changeBilling(context, session, params.id, body),
  }),
  defineRoute({
    operationId: 'issueInvoice',
    summary: 'Issue the tax invoice before the trip is completed',
    method: 'post',
    path: '/staff/bookings/:id/invoice',
    access: 'staff',
    tags: ['Bookings'],
    params: idParamsSchema,
    body: invoiceRequestSchema,
    response: taxOverviewSchema,
    status: 201,
    handle: (context, { session, params, body }) =>
      issueEarlyInvoice(context, session, params.id, body),
  }),
  defineRoute({
    operationId: 'exportTaxRegister',
    summary: 'Download the tax documents of a date range as CSV',
    method: 'get',
    path: '/staff/exports/tax-register',
    access: 'manager',
    tags: [],
    query: dateRangeSchema,
    response: fileDownloadSchema,
    handle: (context, { query }) => exportTaxRegister(context, query),
  }),
];
