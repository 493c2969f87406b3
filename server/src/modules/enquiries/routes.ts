import { z } from 'zod';
import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { idParamsSchema } from '../../http/inputSchemas.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { toIndiaDate } from '../../utils/calendarDates.ts';
import { createStaffEnquiry, editEnquiry } from './editEnquiries.ts';
import { countOpenEnquiries } from './queries.ts';
import { listEnquiries, getEnquiry } from './readEnquiries.ts';
import {
  enquiryRequestSchema,
  enquiryListQuerySchema,
  enquirySchema,
  enquiryCountsSchema,
  enquiryInputSchema,
  enquiryDetailSchema,
  enquiryChangesSchema,
} from './schemas.ts';
import { submitEnquiry } from './submitEnquiry.ts';

export const enquiryRoutes: Route[] = [
  defineRoute({
    operationId: 'submitEnquiry',
    summary: 'Ask the operator about a trip',
    method: 'post',
    path: '/enquiries',
    access: 'optional',
    tags: [],
    body: enquiryRequestSchema,
    status: 201,
    response: z.object({ id: z.string() }),
    handle: (context, { session, ipAddress, body }) =>
      submitEnquiry(
        context,
        { source: 'app', userId: session?.userId ?? null, ipAddress },
        body,
      ),
  }),
  defineRoute({
    operationId: 'listEnquiries',
    summary: 'List enquiries, newest first',
    method: 'get',
    path: '/staff/enquiries',
    access: 'staff',
    tags: ['Enquiries'],
    query: enquiryListQuerySchema,
    response: createPageSchema(enquirySchema),
    handle: (context, { query }) => listEnquiries(context, query),
  }),
  defineRoute({
    operationId: 'getEnquiryCounts',
    summary: 'Count the enquiries that need an answer today',
    method: 'get',
    path: '/staff/enquiry-counts',
    access: 'staff',
    tags: ['Enquiries'],
    response: enquiryCountsSchema,
    handle: ({ pool, clock }) =>
      countOpenEnquiries(pool, toIndiaDate(clock.now())),
  }),
  defineRoute({
    operationId: 'createStaffEnquiry',
    summary: 'Record an enquiry after a call or a message',
    method: 'post',
    path: '/staff/enquiries',
    access: 'staff',
    tags: ['Enquiries'],
    body: enquiryInputSchema,
    status: 201,
    response: enquiryDetailSchema,
    handle: (context, { session, body }) =>
      createStaffEnquiry(context, session, body),
  }),
  defineRoute({
    operationId: 'getEnquiry',
    summary: 'Get an enquiry, with the earlier ones from its phone',
    method: 'get',
    path: '/staff/enquiries/:id',
    access: 'staff',
    tags: ['Enquiries'],
    params: idParamsSchema,
    response: enquiryDetailSchema,
    handle: (context, { params }) => getEnquiry(context, params.id),
  }),
  defineRoute({
    operationId: 'editEnquiry',
    summary: 'Change some fields of an enquiry, or close or reopen it',
    method: 'patch',
    path: '/staff/enquiries/:id',
    access: 'staff',
    tags: ['Enquiries'],
    params: idParamsSchema,
    body: enquiryChangesSchema,
    response: enquiryDetailSchema,
    handle: (context, { session, params, body }) =>
      editEnquiry(context, session, params.id, body),
  }),
];
