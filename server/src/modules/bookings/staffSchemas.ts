import { z } from 'zod';
import { MAX_GROUP_TRAVELLERS } from '../../shared/bookingRules.ts';
import {
  createNormalizedTextSchema,
  createTextSchema,
  instantSchema,
  mobilePhoneSchema,
  paiseSchema,
} from '../../http/inputSchemas.ts';
import { creationCursorSchema } from '../../http/pagination.ts';
import {
  bookingFieldsSchema,
  bookingStatusSchema,
  groupSizeParameterSchema,
  groupSizeSchema,
  quoteRequestSchema,
  travellerAgeSchema,
  travellerNamesSchema,
} from './schemas.ts';
import { expectedValuesSchema } from '../../http/editConflicts.ts';
import { paymentTermsFieldsSchema } from './paymentTerms/schemas.ts';

export const MAX_QUEUE_COUNT = 1000;
export const MAX_SEARCH_COUNT = 100;

export const bookingFilterSchema = z
  .enum([
    'all',
    'overdue',
    'to_confirm',
    'to_start',
    'to_complete',
    'balance_due',
    'held',
    'confirmed',
    'on_trip',
    'completed',
    'cancelled',
    'expired',
  ])
  .meta({ id: 'BookingFilter' });

export type BookingFilter = z.output<typeof bookingFilterSchema>;

export const bookingSearchSchema = z.object({
  search: createNormalizedTextSchema(100).optional().meta({
    description:
      "Part of a traveller's name, the phone or the code. One letter or two digits are ignored.",
  }),
});

export const queueRequestSchema = z.object({
  ...bookingSearchSchema.shape,
  filter: bookingFilterSchema.default('all'),
  cursor: creationCursorSchema,
});

export type QueueRequest = z.output<typeof queueRequestSchema>;

export const bookingCountsSchema = z
  .object({
    items: z.array(
      z.object({
        filter: bookingFilterSchema,
        count: z.int(),
        isCapped: z.boolean().meta({
          description: `The count is a lower bound: counting stops at ${MAX_QUEUE_COUNT}, or at ${MAX_SEARCH_COUNT} matches of a search.`,
        }),
      }),
    ),
  })
  .meta({ id: 'BookingCounts' });

export type BookingCount = z.output<
  typeof bookingCountsSchema
>['items'][number];

const agreedTotalSchema = paiseSchema.min(100, 'Enter at least ₹1.');

export const staffQuoteRequestSchema = z.object({
  ...quoteRequestSchema.shape,
  travellers: groupSizeParameterSchema,
  agreedTotalPaise: z.coerce.number().pipe(agreedTotalSchema).optional(),
  advancePaise: z.coerce.number().pipe(agreedTotalSchema).optional(),
  balanceDueDate: paymentTermsFieldsSchema.shape.balanceDueDate,
});

export type StaffQuoteRequest = z.output<typeof staffQuoteRequestSchema>;

export const staffBookingRequestSchema = bookingFieldsSchema
  .extend({
    travellers: groupSizeSchema,
    travellerNames: travellerNamesSchema
      .min(1, "Enter the lead traveller's name.")
      .meta({
        description:
          'The lead first. A traveller without a name is stored as `Traveller N`.',
      }),
    travellerAges: z
      .array(travellerAgeSchema.nullable())
      .max(MAX_GROUP_TRAVELLERS)
      .optional()
      .meta({
        description:
          'In the order of the names. A package with age limits requires the age of each named adult.',
      }),
    holdExpiresAt: instantSchema.meta({
      description:
        'A time after the start date is reduced to the end of that date.',
    }),
    agreedTotalPaise: agreedTotalSchema
      .optional()
      .meta({ description: 'Replaces the list price and any deal.' }),
    ...paymentTermsFieldsSchema.shape,
  })
  .refine(
    ({ travellers, travellerNames }) => travellerNames.length <= travellers,
    {
      path: ['travellerNames'],
      error: 'There are more names than travellers.',
    },
  )
  .meta({ id: 'StaffBookingRequest' });

export type StaffBookingRequest = z.output<typeof staffBookingRequestSchema>;

export const bookingCorrectionSchema = z
  .object({
    travellerNames: travellerNamesSchema.optional(),
    travellerAges: z
      .array(travellerAgeSchema.nullable())
      .max(MAX_GROUP_TRAVELLERS)
      .optional()
      .meta({
        description:
          'In the order of the names. A package with age limits requires the age of an adult who was `Traveller N` and had none. The others are ignored.',
      }),
    leadPhone: mobilePhoneSchema.optional(),
    expected: expectedValuesSchema,
  })
  .meta({ id: 'BookingCorrection' });

export type BookingCorrection = z.output<typeof bookingCorrectionSchema>;

export const statusUndoSchema = z
  .object({
    expectedStatus: bookingStatusSchema,
    reason: createTextSchema(300).min(1, 'Say why you are undoing this.'),
  })
  .meta({ id: 'StatusUndo' });

export type StatusUndo = z.output<typeof statusUndoSchema>;
