import { z } from 'zod';
import { expectedValuesSchema } from '../../http/editConflicts.ts';
import { paymentTermsFieldsSchema } from '../bookings/paymentTerms/schemas.ts';
import {
  createTextSchema,
  MAX_AMOUNT_PAISE,
  createJsonListSchema,
  paiseSchema,
  calendarDateSchema,
} from '../../http/inputSchemas.ts';
import { bookingLineSchema } from '../bookings/money/statementSchemas.ts';
import {
  groupSizeParameterSchema,
  travellerNamesSchema,
  NAME_COUNT_MESSAGE,
  travellerAgeSchema,
} from '../bookings/schemas.ts';
import {
  selectionQuerySchema,
  selectionFieldsSchema,
  selectionSchema,
} from '../bookings/selectionSchemas.ts';
import { bookingCorrectionSchema } from '../bookings/staffSchemas.ts';
import {
  tierSchema,
  addOnSchema,
} from '../catalogue/rateCards/rateCardSchemas.ts';
import { itineraryDaySchema } from '../catalogue/schemas.ts';
import { booleanParameterSchema } from '../catalogue/search/searchSchemas.ts';
import {
  itineraryDayInputSchema,
  MAX_TRIP_DAYS,
} from '../catalogue/staffSchemas.ts';
import { expectedPaidSchema } from '../payments/schemas.ts';
import { MAX_ADJUSTMENT_COUNT } from '../../shared/bookingRules.ts';

export const paymentTermsChangesSchema = paymentTermsFieldsSchema
  .extend({ expected: expectedValuesSchema })
  .meta({ id: 'PaymentTermsChanges' });

export type PaymentTermsChanges = z.output<typeof paymentTermsChangesSchema>;

const AMOUNT_MESSAGE = 'Enter an amount in rupees.';

const adjustmentSchema = z
  .object({
    description: createTextSchema(80).min(1, 'Say what this is for.'),
    amountPaise: z
      .int(AMOUNT_MESSAGE)
      .min(-MAX_AMOUNT_PAISE, AMOUNT_MESSAGE)
      .max(MAX_AMOUNT_PAISE, AMOUNT_MESSAGE)
      .refine((amountPaise) => amountPaise !== 0, AMOUNT_MESSAGE)
      .meta({ description: 'Negative for a credit, which needs a manager.' }),
  })
  .meta({ id: 'Adjustment' });

export const adjustmentListSchema = z
  .array(adjustmentSchema)
  .max(MAX_ADJUSTMENT_COUNT);

export const priceChangeSchema = z
  .object({
    travellers: groupSizeParameterSchema,
    ...selectionQuerySchema.shape,
    adjustments: createJsonListSchema(adjustmentListSchema),
    waiveFee: booleanParameterSchema,
  })
  .partial();

/** The part of a change that sets its price. An absent field stays as it is. */
export type PriceChange = z.output<typeof priceChangeSchema>;

const expectedTotalSchema = paiseSchema.optional().meta({
  description: 'The new total in the preview; a different one is rejected.',
});

export const bookingChangeSchema = z
  .object({
    travellerNames: travellerNamesSchema.min(1, NAME_COUNT_MESSAGE),
    travellerIds: z.array(z.uuid().nullable()).meta({
      description:
        'For each name, the id of that traveller, or null for a new one. By default, names are matched.',
    }),
    travellerAges: z.array(travellerAgeSchema.nullable()).meta({
      description:
        'For each name. A new adult needs one if the package has age limits.',
    }),
    ...selectionFieldsSchema.shape,
    adjustments: adjustmentListSchema,
    waiveFee: z.boolean().meta({ description: 'Needs a manager.' }),
    endDate: calendarDateSchema.meta({
      description: 'Ends the trip earlier or later, and changes no price.',
    }),
    days: z
      .array(itineraryDayInputSchema.omit({ imageId: true }))
      .max(MAX_TRIP_DAYS)
      .meta({ description: 'Only the days to replace.' }),
    expectedTotalPaise: expectedTotalSchema,
    expectedPaidPaise: expectedPaidSchema,
    expectedVersion: createTextSchema(40).meta({
      description: 'From ChangeOptions; a stale one is rejected.',
    }),
  })
  .partial()
  .extend({
    reason: createTextSchema(200)
      .min(1, 'Say why the booking changes.')
      .meta({ description: 'The traveller sees it.' }),
  })
  .meta({
    id: 'BookingChange',
    description:
      'An absent field stays as it is. With another number of beds, the rooms return to their default.',
  });

export type BookingChange = z.output<typeof bookingChangeSchema>;

export const changePreviewSchema = z
  .object({
    previousTotalPaise: z.int(),
    lines: z.array(bookingLineSchema),
    totalPaise: z.int(),
    paidPaise: z.int(),
    duePaise: z.int(),
    refundPaise: z
      .int()
      .meta({ description: 'The overpayment, which then awaits approval.' }),
    feePercent: z.int(),
    feePaise: z
      .int()
      .meta({ description: 'For removed travellers, also when it is waived.' }),
  })
  .meta({ id: 'ChangePreview' });

export type ChangePreview = z.output<typeof changePreviewSchema>;

export const changeOptionsSchema = z
  .object({
    version: z.string(),
    party: z.array(
      z
        .object({
          id: z.string(),
          name: z.string(),
          age: z.int().nullable(),
          hasBed: z.boolean(),
          isChild: z.boolean(),
        })
        .meta({ id: 'BookingTraveller' }),
    ),
    selection: z.object({
      travellers: z.int(),
      ...selectionSchema.omit({ tierName: true }).shape,
    }),
    tiers: z.array(tierSchema),
    addOns: z.array(addOnSchema),
    withdrawnIds: z.array(z.string()).meta({
      description: 'Tiers and add-ons that only staff can still choose.',
    }),
    freeUnderAge: z.int().nullable(),
    discountPercent: z.int().nullable(),
    minAge: z.int().nullable(),
    maxAge: z.int().nullable(),
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    itinerary: z.array(itineraryDaySchema.omit({ picture: true })),
  })
  .meta({
    id: 'ChangeOptions',
    description: 'A booking as it is, and the rate card that it was sold on.',
  });

export type ChangeOptions = z.input<typeof changeOptionsSchema>;

export const addOnRequestSchema = z
  .object({
    addOns: selectionFieldsSchema.shape.addOns
      .unwrap()
      .min(1, 'Choose an extra.')
      .meta({
        description:
          'The new quantity of each. One that is left out stays as it is.',
      }),
    expectedTotalPaise: expectedTotalSchema,
  })
  .meta({ id: 'AddOnRequest' });

export type AddOnRequest = z.output<typeof addOnRequestSchema>;

export const nameCorrectionSchema = z
  .object({
    travellerNames: travellerNamesSchema,
    travellerAges: bookingCorrectionSchema.shape.travellerAges,
    expected: expectedValuesSchema,
  })
  .meta({ id: 'NameCorrection' });
