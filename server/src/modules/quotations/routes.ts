import { z } from 'zod';
import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { idParamsSchema } from '../../http/inputSchemas.ts';
import {
  createPageSchema,
  creationCursorSchema,
} from '../../http/pagination.ts';
import { acceptQuotationAsStaff } from './acceptQuotationAsStaff.ts';
import {
  createQuotation,
  reviseQuotation,
  withdrawQuotation,
} from './editQuotations.ts';
import {
  getQuotation,
  listMyQuotations,
  listQuotations,
  previewQuotation,
} from './readQuotations.ts';
import {
  previewQuerySchema,
  quotationInputSchema,
  quotationListQuerySchema,
  quotationPreviewSchema,
  quotationRevisionSchema,
  quotationSchema,
  quotationSummarySchema,
  staffAcceptanceSchema,
} from './schemas.ts';

/** Thirty edited days of Devanagari text exceed the default limit. */
const MAX_QUOTATION_BODY_BYTES = 256 * 1024;

export const quotationRoutes: Route[] = [
  defineRoute({
    operationId: 'previewQuotation',
    summary: 'Check and price a quotation without storing it',
    method: 'get',
    path: '/staff/quotation-preview',
    access: 'staff',
    tags: ['Packages'],
    query: previewQuerySchema,
    response: quotationPreviewSchema,
    handle: (context, { query }) => previewQuotation(context, query),
  }),
  defineRoute({
    operationId: 'createQuotation',
    summary: 'Answer an enquiry with a quotation',
    method: 'post',
    path: '/staff/enquiries/:id/quotations',
    access: 'staff',
    tags: ['Enquiries'],
    params: idParamsSchema,
    body: quotationInputSchema,
    maxBodyBytes: MAX_QUOTATION_BODY_BYTES,
    status: 201,
    response: quotationSchema,
    handle: (context, { session, params, body }) =>
      createQuotation(context, session, params.id, body),
  }),
  defineRoute({
    operationId: 'listQuotations',
    summary: 'List quotations, newest first',
    method: 'get',
    path: '/staff/quotations',
    access: 'staff',
    tags: ['Enquiries', 'Bookings'],
    query: quotationListQuerySchema,
    response: createPageSchema(quotationSchema),
    handle: (context, { query }) => listQuotations(context, query),
  }),
  defineRoute({
    operationId: 'getQuotation',
    summary: 'Get a quotation',
    method: 'get',
    path: '/staff/quotations/:id',
    access: 'staff',
    tags: ['Enquiries'],
    params: idParamsSchema,
    response: quotationSchema,
    handle: (context, { params }) => getQuotation(context, params.id),
  }),
  defineRoute({
    operationId: 'reviseQuotation',
    summary: "Replace a quotation's offer, and keep its link",
    method: 'put',
    path: '/staff/quotations/:id',
    access: 'staff',
    tags: ['Enquiries'],
    params: idParamsSchema,
    body: quotationRevisionSchema,
    maxBodyBytes: MAX_QUOTATION_BODY_BYTES,
    response: quotationSchema,
    handle: (context, { session, params, body }) =>
      reviseQuotation(context, session, params.id, body),
  }),
  defineRoute({
    operationId: 'acceptQuotation',
    summary: 'Hold an option for a customer who pays staff directly',
    method: 'post',
    path: '/staff/quotations/:id/accept',
    access: 'staff',
    tags: ['Enquiries', 'Bookings'],
    params: idParamsSchema,
    body: staffAcceptanceSchema,
    response: quotationSchema,
    handle: (context, { session, params, body }) =>
      acceptQuotationAsStaff(context, session, params.id, body),
  }),
  defineRoute({
    operationId: 'withdrawQuotation',
    summary: 'Withdraw a quotation, until it is revised',
    method: 'post',
    path: '/staff/quotations/:id/withdraw',
    access: 'staff',
    tags: ['Enquiries'],
    params: idParamsSchema,
    response: quotationSchema,
    handle: (context, { session, params }) =>
      withdrawQuotation(context, session, params.id),
  }),
  defineRoute({
    operationId: 'listMyQuotations',
    summary: 'List the quotations that the user can accept, newest first',
    method: 'get',
    path: '/me/quotations',
    access: 'user',
    tags: ['Enquiries', 'Bookings'],
    query: z.object({ cursor: creationCursorSchema }),
    response: createPageSchema(quotationSummarySchema),
    handle: (context, { session, query }) =>
      listMyQuotations(context, session, query.cursor),
  }),
];
