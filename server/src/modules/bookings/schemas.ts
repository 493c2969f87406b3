import { z } from 'zod';
import {
  mobilePhoneSchema,
  paiseSchema,
  personNameSchema,
} from '../../http/inputSchemas.ts';
import { storedImageSchema } from '../media/schemas.ts';
import { refundWindowSchema } from '../operator/schemas.ts';
import { BOOKING_STATUSES } from '../../shared/bookingStatuses.ts';
import {
  methodOffersSchema,
  paymentSummarySchema,
} from './money/paymentSchemas.ts';
import { refundSchema } from './money/refundSchemas.ts';
import {
  bookingLineSchema,
  statementSchema,
} from './money/statementSchemas.ts';
import { departureChoiceSchema } from '../catalogue/departures/availabilitySchemas.ts';
import { staySchema } from '../catalogue/rateCards/rateCardSchemas.ts';
import {
  selectionQuerySchema,
  selectionSchema,
  selectionFieldsSchema,
} from './selectionSchemas.ts';
import {
  MAX_GROUP_TRAVELLERS,
  MAX_TRAVELLERS,
} from '../../shared/bookingRules.ts';
import { billingInputSchema } from './invoicing/billingSchemas.ts';
import { toMessageKey } from '../../i18n/i18n.ts';

export const bookingStatusSchema = z
  .enum(BOOKING_STATUSES)
  .meta({ id: 'BookingStatus' });

export type BookingStatus = z.output<typeof bookingStatusSchema>;

export const staffStatusSchema = z
  .enum(['confirmed', 'on_trip', 'completed'])
  .meta({
    id: 'StaffStatus',
    description: 'A stage that staff move a booking to.',
  });

export type StaffStatus = z.output<typeof staffStatusSchema>;

const TRAVELLER_COUNT_MESSAGE = toMessageKey('bookings.travellerCount', {
  limit: MAX_TRAVELLERS,
});

export const travellerCountSchema = z
  .int(TRAVELLER_COUNT_MESSAGE)
  .min(1, TRAVELLER_COUNT_MESSAGE)
  .max(MAX_TRAVELLERS, TRAVELLER_COUNT_MESSAGE);

const GROUP_SIZE_MESSAGE = toMessageKey('bookings.travellerCount', {
  limit: MAX_GROUP_TRAVELLERS,
});

/** The size of a party that staff book. */
export const groupSizeSchema = z
  .int(GROUP_SIZE_MESSAGE)
  .min(1, GROUP_SIZE_MESSAGE)
  .max(MAX_GROUP_TRAVELLERS, GROUP_SIZE_MESSAGE);

export const groupSizeParameterSchema = z.coerce
  .number(GROUP_SIZE_MESSAGE)
  .pipe(groupSizeSchema);

export const quoteRequestSchema = z.object({
  ...departureChoiceSchema.shape,
  travellers: z.coerce
    .number(TRAVELLER_COUNT_MESSAGE)
    .pipe(travellerCountSchema),
  ...selectionQuerySchema.shape,
});

export type QuoteRequest = z.output<typeof quoteRequestSchema>;

const amountsSchema = z.object({
  travellers: z.int(),
  ...selectionSchema.shape,
  lines: z.array(bookingLineSchema),
  pricePerPersonPaise: z.int(),
  discountPaise: z.int(),
  totalPaise: z.int(),
  advancePaise: z.int(),
  balanceDueDate: z.iso.date(),
});

export type BookingAmounts = z.output<typeof amountsSchema>;

export const quoteSchema = z
  .object({
    ...amountsSchema.shape,
    hasWithdrawnChoice: z.boolean().meta({
      description:
        'A requested tier or add-on is no longer sold. The quote is for its own `tierId` and `addOns`.',
    }),
    balancePaise: z.int(),
    seatsLeft: z.int().meta({
      description:
        'For a `startDate`: 0 on a full day, and otherwise the largest party.',
    }),
    offers: methodOffersSchema,
    refundWindows: z.array(refundWindowSchema),
  })
  .meta({ id: 'Quote' });

export type Quote = z.output<typeof quoteSchema>;

const MAX_AGE_YEARS = 120;
const AGE_MESSAGE = toMessageKey('bookings.age');

export const travellerAgeSchema = z
  .int(AGE_MESSAGE)
  .min(0, AGE_MESSAGE)
  .max(MAX_AGE_YEARS, AGE_MESSAGE);

export const NAME_COUNT_MESSAGE = toMessageKey('bookings.nameCount');

export const travellerNamesSchema = z
  .array(personNameSchema)
  .max(MAX_GROUP_TRAVELLERS)
  .meta({ description: 'One for each traveller, the lead first.' });

/** The request fields that `POST /bookings` and `POST /staff/bookings` share. */
export const bookingFieldsSchema = z.object({
  ...departureChoiceSchema.shape,
  travellers: travellerCountSchema,
  travellerNames: travellerNamesSchema,
  travellerAges: z
    .array(travellerAgeSchema)
    .max(MAX_TRAVELLERS)
    .optional()
    .meta({
      description:
        'In the order of the names; those of `children` can be left out. Required for a package with age limits, and otherwise not stored.',
    }),
  ...selectionFieldsSchema.shape,
  leadPhone: mobilePhoneSchema,
  billing: billingInputSchema.optional(),
  expectedTotalPaise: paiseSchema.optional(),
});

export const bookingRequestSchema = bookingFieldsSchema
  .refine(
    ({ travellers, travellerNames }) => travellerNames.length === travellers,
    { path: ['travellerNames'], error: NAME_COUNT_MESSAGE },
  )
  .meta({
    id: 'BookingRequest',
  });

export type BookingRequest = z.output<typeof bookingRequestSchema>;

export const bookingSchema = z
  .object({
    id: z.string(),
    code: z.string(),
    userId: z.string().nullable(),
    departureId: z.string(),
    packageId: z.string(),
    packageTitle: z.string(),
    cover: storedImageSchema.nullable(),
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    travellerNames: z.array(z.string()),
    travellerAges: z.array(z.int()).nullable(),
    leadPhone: z.string(),
    ...amountsSchema.shape,
    stays: z.array(staySchema).meta({
      description: 'The hotels as sold, in order from the first night.',
    }),
    paidPaise: z.int(),
    duePaise: z.int(),
    hasOpenBalance: z.boolean().meta({
      description: 'Money is due on a booking that does not expire.',
    }),
    isAwaitingClosureChoice: z.boolean().meta({
      description: 'A closure stops the trip, so its balance is not chased.',
    }),
    statement: statementSchema,
    overdueDays: z.int().nullable().meta({
      description: '0 on the due date; null unless a balance is overdue.',
    }),
    status: bookingStatusSchema,
    nextStage: staffStatusSchema.nullable(),
    stageHistory: z.array(
      z.object({ status: bookingStatusSchema, at: z.coerce.date() }),
    ),
    holdExpiresAt: z.date().nullable().meta({
      description: 'Null when the booking does not expire.',
    }),
    hasSplit: z.boolean(),
    source: z.enum(['app', 'staff', 'quotation']),
    createdAt: z.date(),
    payments: z.array(paymentSummarySchema).meta({
      description: 'Omits voided payments, and in a list also failed ones.',
    }),
    refunds: z.array(refundSchema),
    refundWindows: z.array(refundWindowSchema),
  })
  .meta({ id: 'Booking' });

export type Booking = z.input<typeof bookingSchema>;

export const statusChangeRequestSchema = z
  .object({
    status: bookingStatusSchema,
    expectedStatus: bookingStatusSchema.optional().meta({
      description: 'The stage on the screen; a stale one is rejected.',
    }),
  })
  .meta({ id: 'StatusChangeRequest' });

export type StatusChangeRequest = z.output<typeof statusChangeRequestSchema>;

export const bookingStatusEventSchema = z
  .object({
    type: z.literal('booking:stage'),
    bookingId: z.string(),
    status: bookingStatusSchema,
  })
  .meta({ id: 'BookingStatusEvent' });

export type BookingStatusEvent = z.output<typeof bookingStatusEventSchema>;
