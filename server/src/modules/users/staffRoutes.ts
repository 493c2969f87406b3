import { z } from 'zod';
import { defineRoute, type Route } from '../../http/defineRoute.ts';
import {
  createNormalizedTextSchema,
  idParamsSchema,
} from '../../http/inputSchemas.ts';
import {
  createPageSchema,
  creationCursorSchema,
  getCreationKey,
  toPage,
  toSinglePage,
} from '../../http/pagination.ts';
import {
  contactSchema,
  staffGrantSchema,
  staffMemberChangesSchema,
  staffMemberSchema,
} from './schemas.ts';
import { listStaffMembers, searchContacts } from './staffQueries.ts';
import { grantStaff, revokeStaff, updateStaffMember } from './staffRoles.ts';
import { toActor } from '../audit/recordAuditEvent.ts';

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
    response: createPageSchema(staffMemberSchema),
    handle: async ({ pool }) => toSinglePage(await listStaffMembers(pool)),
  }),
  defineRoute({
    operationId: 'grantStaff',
    summary: 'Grant the staff role to the owner of a verified email address',
    method: 'post',
    path: '/staff/members',
    access: 'manager',
    tags: ['Staff', 'Me'],
    body: staffGrantSchema,
    handle: ({ pool, clock }, { session, body }) =>
      grantStaff(pool, toActor(session, clock.now()), body),
  }),
  defineRoute({
    operationId: 'updateStaffMember',
    summary:
      'Make a staff member a manager, or demote any manager but the last',
    method: 'patch',
    path: '/staff/members/:id',
    access: 'manager',
    tags: ['Staff', 'Me'],
    params: idParamsSchema,
    body: staffMemberChangesSchema,
    handle: (context, { session, params, body }) =>
      updateStaffMember(context, session, params.id, body.isManager),
  }),
  defineRoute({
    operationId: 'revokeStaff',
    summary: 'Revoke the staff role of anyone but the last manager',
    method: 'delete',
    path: '/staff/members/:id',
    access: 'manager',
    tags: ['Staff', 'Me'],
    params: idParamsSchema,
    handle: (context, { session, params }) =>
      revokeStaff(context, session, params.id),
  }),
];
