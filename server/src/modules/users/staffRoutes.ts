import { z } from 'zod';
import { runInTransaction } from '../../database/transaction.ts';
import { defineRoute, type Route } from '../../http/defineRoute.ts';
import {
  createNormalizedTextSchema,
  emailSchema,
  idParamsSchema,
} from '../../http/inputSchemas.ts';
import {
  createPageSchema,
  creationCursorSchema,
  getCreationKey,
  toPage,
  toSinglePage,
} from '../../http/pagination.ts';
import { contactSchema } from './schemas.ts';
import { listStaffContacts, searchContacts } from './staffQueries.ts';
import { grantStaff, revokeStaff } from './staffRoles.ts';

export const staffUserRoutes: Route[] = [
  defineRoute({
    operationId: 'searchTravellers',
    summary: 'Find accounts by name, email or phone, newest first',
    method: 'get',
    path: '/staff/travellers',
    access: 'staff',
    tags: ['Staff'],
    query: z.object({
      search: createNormalizedTextSchema(100).optional(),
      cursor: creationCursorSchema,
    }),
    response: createPageSchema(contactSchema),
    handle: async ({ pool }, { query }) =>
      toPage(await searchContacts(pool, query), getCreationKey),
  }),
  defineRoute({
    operationId: 'listStaffMembers',
    summary: 'List the staff by name',
    method: 'get',
    path: '/staff/members',
    access: 'staff',
    tags: ['Staff'],
    response: createPageSchema(contactSchema),
    handle: async ({ pool }) => toSinglePage(await listStaffContacts(pool)),
  }),
  defineRoute({
    operationId: 'grantStaff',
    summary: 'Grant the staff role to the owner of a verified email address',
    method: 'post',
    path: '/staff/members',
    access: 'staff',
    tags: ['Staff'],
    body: z.object({ email: emailSchema }).meta({ id: 'StaffGrant' }),
    async handle({ pool }, { body }) {
      await runInTransaction(pool, (transaction) =>
        grantStaff(transaction, body.email),
      );
    },
  }),
  defineRoute({
    operationId: 'revokeStaff',
    summary: 'Revoke the staff role of anyone but the last staff member',
    method: 'delete',
    path: '/staff/members/:id',
    access: 'staff',
    tags: ['Staff', 'Me'],
    params: idParamsSchema,
    handle: (context, { params }) => revokeStaff(context, params.id),
  }),
];
