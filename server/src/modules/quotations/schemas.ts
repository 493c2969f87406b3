import { z } from 'zod';
import {
  calendarDateSchema,
  createJsonListSchema,
  createNormalizedTextSchema,
  createTextSchema,
} from '../../http/inputSchemas.ts';
import { creationCursorSchema } from '../../http/pagination.ts';
import {
  MAX_OPTION_ADJUSTMENT_COUNT,
  MAX_OPTION_COUNT,
  MAX_QUOTATION_NOTE_LENGTH,
} from '../../shared/enquiryRules.ts';
import { bookingLineSchema } from '../bookings/money/statementSchemas.ts';
import { paymentTermsFieldsSchema } from '../bookings/paymentTerms/schemas.ts';
import { groupSizeSchema } from '../bookings/schemas.ts';
import { staffQuoteRequestSchema } from '../bookings/staffSchemas.ts';
import {
  selectionFieldsSchema,
  selectionSchema,
} from '../bookings/selectionSchemas.ts';
import { departureChoiceSchema } from '../catalogue/departures/availabilitySchemas.ts';
import {
  stayListInputSchema,
  staySchema,
} from '../catalogue/rateCards/rateCardSchemas.ts';
import { itineraryDaySchema } from '../catalogue/schemas.ts';
import {
  itineraryDayInputSchema,
  MAX_TRIP_DAYS,
  textListSchema,
} from '../catalogue/staffSchemas.ts';
import { adjustmentListSchema } from '../changes/schemas.ts';
import { quotationStatusSchema } from '../enquiries/schemas.ts';
import { storedImageSchema } from '../media/schemas.ts';

const optionInputSchema = z
  .object({
    ...selectionFieldsSchema.pick({ tierId: true, addOns: true }).shape,
    stays: stayListInputSchema
      .optional()
      .meta({ description: "In place of the tier's, at the tier's price." }),
    adjustments: adjustmentListSchema
      .max(MAX_OPTION_ADJUSTMENT_COUNT)
      .optional()
      .meta({ description: 'Any staff member can quote a discount.' }),
  })
  .meta({ id: 'QuotationOptionInput' });

export type OptionInput = z.output<typeof optionInputSchema>;

const dayCountSchema = z.int().min(1).max(MAX_TRIP_DAYS);

const optionListSchema = z
  .array(optionInputSchema)
  .min(1, 'Add an option.')
  .max(MAX_OPTION_COUNT, `Offer at most ${MAX_OPTION_COUNT} options.`);

export const quotationInputSchema = z
  .object({
    ...departureChoiceSchema.shape,
    travellers: groupSizeSchema,
    ...selectionFieldsSchema.pick({ roomCount: true, children: true }).shape,
    options: optionListSchema,
    dayCount: dayCountSchema
      .optional()
      .meta({ description: "By default, the package's." }),
    days: z.array(itineraryDayInputSchema).max(MAX_TRIP_DAYS).optional().meta({
      description: "Each is merged into the package's day with its number.",
    }),
    inclusions: textListSchema
      .optional()
      .meta({ description: "By default, the package's." }),
    exclusions: textListSchema
      .optional()
      .meta({ description: "By default, the package's." }),
    ...paymentTermsFieldsSchema.shape,
    validUntil: calendarDateSchema.optional().meta({
      description: 'The last day on which it can be accepted.',
    }),
    note: createTextSchema(MAX_QUOTATION_NOTE_LENGTH)
      .optional()
      .meta({ description: "Shown on the customer's page." }),
  })
  .meta({ id: 'QuotationInput' });

export type QuotationInput = z.output<typeof quotationInputSchema>;

export const quotationRevisionSchema = quotationInputSchema
  .extend({
    expectedRevision: z.int().min(1).optional().meta({
      description:
        'If another user has revised it since, the status is 409 and the code `edit_conflict`.',
    }),
  })
  .meta({ id: 'QuotationRevision' });

export type QuotationRevision = z.output<typeof quotationRevisionSchema>;

export const staffAcceptanceSchema = z
  .object({
    optionIndex: z
      .int()
      .min(0)
      .max(MAX_OPTION_COUNT - 1),
    expectedRevision: z.int().min(1).meta({
      description:
        'If it was revised since, the status is 409 and the code `quotation_changed`.',
    }),
  })
  .meta({ id: 'StaffAcceptance' });

export type StaffAcceptance = z.output<typeof staffAcceptanceSchema>;

export const previewQuerySchema = z.object({
  ...staffQuoteRequestSchema.pick({
    departureId: true,
    packageId: true,
    startDate: true,
    travellers: true,
    roomCount: true,
    children: true,
  }).shape,
  options: createJsonListSchema(optionListSchema),
  dayCount: z.coerce.number().pipe(dayCountSchema).optional(),
  advancePaise: z.coerce
    .number()
    .pipe(paymentTermsFieldsSchema.shape.advancePaise.unwrap())
    .optional(),
  ...quotationInputSchema.pick({ balanceDueDate: true, validUntil: true })
    .shape,
});

const optionSchema = z
  .object({
    tierId: z.string(),
    tierName: selectionSchema.shape.tierName,
    stays: z.array(staySchema),
    hasOwnStays: z.boolean().meta({ description: "They replace the tier's." }),
    addOns: selectionSchema.shape.addOns,
    adjustments: z.array(
      z.object({ description: z.string(), amountPaise: z.int() }),
    ),
    lines: z.array(bookingLineSchema),
    totalPaise: z.int(),
    advancePaise: z.int().meta({ description: 'If it is accepted today.' }),
    balanceDueDate: z.iso.date(),
  })
  .meta({ id: 'QuotationOption' });

export type QuotationOption = z.output<typeof optionSchema>;

export const quotationPreviewSchema = z
  .object({
    startDate: z.iso.date(),
    roomCount: z.int(),
    validUntil: z.iso.date(),
    options: z.array(optionSchema),
  })
  .meta({ id: 'QuotationPreview' });

export type QuotationPreview = z.output<typeof quotationPreviewSchema>;

export const quotationSummarySchema = z
  .object({
    id: z.string(),
    url: z.string().meta({ description: "The customer's private page." }),
    status: quotationStatusSchema,
    title: z.string(),
    cover: storedImageSchema.nullable(),
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    travellers: z.int(),
    optionCount: z.int(),
    lowestTotalPaise: z.int(),
    validUntil: z.iso.date(),
  })
  .meta({ id: 'QuotationSummary' });

export type QuotationSummary = z.output<typeof quotationSummarySchema>;

export const quotationSchema = z
  .object({
    ...quotationSummarySchema.shape,
    enquiryId: z.string(),
    customerName: z.string(),
    customerPhone: z.string(),
    revision: z.int(),
    packageId: z.string(),
    departureId: z
      .string()
      .nullable()
      .meta({ description: 'Null for a private trip.' }),
    roomCount: z.int(),
    children: selectionSchema.shape.children,
    options: z.array(optionSchema),
    dayCount: z.int(),
    itinerary: z.array(itineraryDaySchema),
    editedDays: z.array(z.int()),
    inclusions: z.array(z.string()),
    exclusions: z.array(z.string()),
    hasOwnInclusions: z.boolean().meta({
      description:
        "`inclusions` or `exclusions` differed from the package's when it was sent.",
    }),
    agreedAdvancePaise: z.int().nullable(),
    agreedDueDays: z
      .int()
      .nullable()
      .meta({ description: 'Days before the start date; 0 is on arrival.' }),
    note: z.string(),
    bookingId: z
      .string()
      .nullable()
      .meta({ description: 'Set while the status is `held` or `booked`.' }),
    bookedOptionIndex: z.int().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'Quotation' });

export type Quotation = z.output<typeof quotationSchema>;

export const quotationListQuerySchema = z.object({
  enquiryId: z.uuid().optional(),
  search: createNormalizedTextSchema(100)
    .optional()
    .meta({ description: "Part of the customer's name or phone number." }),
  cursor: creationCursorSchema,
});

export type QuotationListQuery = z.output<typeof quotationListQuerySchema>;
