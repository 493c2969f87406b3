import { z } from 'zod';
import { instantSchema } from '../../http/inputSchemas.ts';
import { createCursorSchema } from '../../http/pagination.ts';
import { auditKindSchema, recordTypeSchema } from './recordTypes.ts';

const fieldChangeSchema = z
  .object({
    label: z.string(),
    before: z.string().nullable(),
    after: z.string().nullable(),
  })
  .meta({
    id: 'FieldChange',
    description: 'Written for staff. A value is null when the field was empty.',
  });

export type FieldChange = z.output<typeof fieldChangeSchema>;

export const auditLogEntrySchema = z
  .object({
    id: z.string(),
    createdAt: z.date(),
    actorId: z
      .string()
      .nullable()
      .meta({ description: 'Null for a command that was run on the server.' }),
    actorName: z.string().nullable(),
    action: z.string().meta({ description: "A route's `operationId`." }),
    description: z.string(),
    kind: auditKindSchema,
    recordType: recordTypeSchema,
    recordId: z.string(),
    isRecordDeleted: z.boolean(),
    bookingId: z.string().nullable(),
    subject: z.string().nullable().meta({
      description:
        'The booking or the person that the event concerns, as named now.',
    }),
    changes: z
      .array(fieldChangeSchema)
      .meta({ description: 'Erasure empties it.' }),
  })
  .meta({ id: 'AuditLogEntry' });

export type AuditLogEntry = z.output<typeof auditLogEntrySchema>;

export const auditLogQuerySchema = z.object({
  actorId: z.uuid().optional(),
  kind: auditKindSchema.optional(),
  cursor: createCursorSchema(
    z.object({ createdAt: instantSchema, id: z.int() }),
  ),
});

export type AuditLogQuery = z.output<typeof auditLogQuerySchema>;
