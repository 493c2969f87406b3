import { z } from 'zod';
import { expectedValuesSchema } from '../../http/editConflicts.ts';
import {
  personNameSchema,
  mobilePhoneSchema,
  calendarDateSchema,
  createTextSchema,
  createNormalizedTextSchema,
} from '../../http/inputSchemas.ts';
import { creationCursorSchema } from '../../http/pagination.ts';
import { toMessageKey } from '../../i18n/i18n.ts';
import {
  MAX_ENQUIRY_PARTY_SIZE,
  MAX_ENQUIRY_NOTES_LENGTH,
  MAX_ENQUIRY_MESSAGE_LENGTH,
  MAX_LOST_REASON_LENGTH,
} from '../../shared/enquiryRules.ts';
import {
  selectionFieldsSchema,
  selectionSchema,
} from '../bookings/selectionSchemas.ts';

const PARTY_SIZE_MESSAGE = toMessageKey('enquiries.partySize');

const partySizeSchema = z
  .int(PARTY_SIZE_MESSAGE)
  .min(1, PARTY_SIZE_MESSAGE)
  .max(MAX_ENQUIRY_PARTY_SIZE, PARTY_SIZE_MESSAGE);

const enquiryStatusSchema = z
  .enum(['new', 'quoted', 'won', 'lost'])
  .meta({ id: 'EnquiryStatus' });

export type EnquiryStatus = z.output<typeof enquiryStatusSchema>;

const contactSchema = z.object({
  name: personNameSchema,
  phone: mobilePhoneSchema,
});

const tripFieldsSchema = z
  .object({
    packageId: z.uuid('Choose a package.').nullable(),
    startDate: calendarDateSchema.nullable(),
    travellers: partySizeSchema.nullable(),
    children: selectionFieldsSchema.shape.children,
  })
  .partial();

const staffFieldsSchema = z
  .object({
    notes: createTextSchema(MAX_ENQUIRY_NOTES_LENGTH).meta({
      description: 'Only staff read them.',
    }),
    assigneeId: z.uuid('Choose someone from the list.').nullable(),
    followUpDate: calendarDateSchema.nullable(),
  })
  .partial();

export const enquiryRequestSchema = z
  .object({
    ...contactSchema.shape,
    ...tripFieldsSchema.shape,
    message: createTextSchema(MAX_ENQUIRY_MESSAGE_LENGTH).optional(),
  })
  .meta({ id: 'EnquiryRequest' });

export type EnquiryRequest = z.output<typeof enquiryRequestSchema>;

export const enquiryInputSchema = z
  .object({
    ...contactSchema.shape,
    ...tripFieldsSchema.shape,
    ...staffFieldsSchema.shape,
  })
  .meta({ id: 'EnquiryInput' });

export type EnquiryInput = z.output<typeof enquiryInputSchema>;

export const enquiryChangesSchema = z
  .object({
    ...enquiryInputSchema.partial().shape,
    status: enquiryStatusSchema.optional().meta({
      description:
        '`new` and `quoted` both reopen it, as `quoted` if it has a quotation.',
    }),
    lostReason: createTextSchema(MAX_LOST_REASON_LENGTH)
      .optional()
      .meta({ description: 'Required with the status `lost`.' }),
    expected: expectedValuesSchema,
  })
  .meta({ id: 'EnquiryChanges' });

export type EnquiryChanges = z.output<typeof enquiryChangesSchema>;

export const enquiryListQuerySchema = z.object({
  filter: z
    .enum(['to_follow_up', 'quoted', 'won', 'lost', 'all'])
    .default('to_follow_up')
    .meta({
      description:
        '`to_follow_up` has the new enquiries, and the quoted ones whose `followUpDate` has come.',
    }),
  search: createNormalizedTextSchema(100)
    .optional()
    .meta({ description: 'Part of a name or a phone number.' }),
  cursor: creationCursorSchema,
});

export type EnquiryListQuery = z.output<typeof enquiryListQuerySchema>;

export const quotationStatusSchema = z
  .enum(['open', 'held', 'booked', 'expired', 'withdrawn'])
  .meta({
    id: 'QuotationStatus',
    description: '`held` while its booking awaits the advance.',
  });

export type QuotationStatus = z.output<typeof quotationStatusSchema>;

export const enquirySchema = z
  .object({
    id: z.string(),
    source: z.enum(['app', 'site', 'staff']),
    userId: z.string().nullable(),
    name: z.string(),
    phone: z.string().meta({ description: 'Empty once `isErased`.' }),
    packageId: z.string().nullable(),
    packageTitle: z.string().nullable(),
    startDate: z.iso.date().nullable(),
    travellers: z.int().nullable(),
    children: selectionSchema.shape.children,
    message: z.string(),
    notes: z.string(),
    assigneeId: z.string().nullable(),
    assigneeName: z.string().nullable(),
    followUpDate: z.iso.date().nullable(),
    status: enquiryStatusSchema,
    lostReason: z.string().nullable(),
    isErased: z.boolean(),
    createdAt: z.date(),
    earlierCount: z
      .int()
      .meta({ description: 'The earlier enquiries from the same phone.' }),
    latestQuotation: z
      .object({
        id: z.string(),
        status: quotationStatusSchema,
        validUntil: z.iso.date(),
        lowestTotalPaise: z.int(),
        optionCount: z.int(),
      })
      .nullable(),
  })
  .meta({ id: 'Enquiry' });

export type Enquiry = z.output<typeof enquirySchema>;

export const enquiryDetailSchema = z
  .object({
    ...enquirySchema.shape,
    earlierEnquiries: z
      .array(enquirySchema)
      .meta({ description: 'The latest ones, newest first.' }),
  })
  .meta({ id: 'EnquiryDetail' });

export type EnquiryDetail = z.output<typeof enquiryDetailSchema>;

export const enquiryCountsSchema = z
  .object({
    newCount: z
      .int()
      .meta({ description: 'New, and without a follow-up date.' }),
    dueCount: z.int().meta({
      description: 'New or quoted, with a follow-up date that has come.',
    }),
  })
  .meta({ id: 'EnquiryCounts' });

export type EnquiryCounts = z.output<typeof enquiryCountsSchema>;
