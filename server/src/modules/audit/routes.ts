import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { resourceTagSchema } from '../../http/resourceTags.ts';
import { listAuditLog } from './listAuditLog.ts';
import { auditLogEntrySchema, auditLogQuerySchema } from './schemas.ts';

export const auditRoutes: Route[] = [
  defineRoute({
    operationId: 'listAuditEvents',
    summary: 'List who changed what, newest first',
    method: 'get',
    path: '/staff/audit-events',
    access: 'manager',
    // A write to any resource adds an event.
    tags: resourceTagSchema.options,
    query: auditLogQuerySchema,
    response: createPageSchema(auditLogEntrySchema),
    handle: ({ pool }, { query }) => listAuditLog(pool, query),
  }),
];
