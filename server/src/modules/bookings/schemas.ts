import { z } from 'zod';
import {
  mobilePhoneSchema,
  paiseSchema,
  personNameSchema,
} from '../../http/inputSchemas.ts';
import { MAX_TRAVELLERS } from '../catalogue/schemas.ts';
import { pictureSchema } from '../media/schemas.ts';
import { refundWindowSchema } from '../operator/schemas.ts';
import { refundSchema } from '../payments/refunds/schemas.ts';
import {
  methodOffersSchema,
  paymentSummarySchema,
} from '../payments/schemas.ts';

export const bookingStatusSchema = z
  .enum([
    'pending_payment',
    'advance_paid',
    'fully_paid',
    'confirmed',
    'on_trip',
    'completed',
    'cancelled',
    'expired',
  ])
  .meta({ id: 'BookingStatus' });

export type BookingStatus = z.output<typeof bookingStatusSchema>;

const TRAVELLER_COUNT_MESSAGE = `Choose 1 to ${MAX_TRAVELLERS} travellers.`;

export const travellerCountSchema = z
  .int(TRAVELLER_COUNT_MESSAGE)
  .min(1, TRAVELLER_COUNT_MESSAGE)
  .max(MAX_TRAVELLERS, TRAVELLER_COUNT_MESSAGE);

export const quoteRequestSchema = z.object({
  departureId: z.uuid(),
  travellers: z.coerce.number().pipe(travellerCountSchema),
});

export type QuoteRequest = z.output<typeof quoteRequestSchema>;

const amountsSchema = z.object({
  travellers: z.int(),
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
    balancePaise: z.int(),
    seatsLeft: z.int(),
    offers: methodOffersSchema,
    refundWindows: z.array(refundWindowSchema),
  })
  .meta({ id: 'Quote' });

export type Quote = z.output<typeof quoteSchema>;

export const bookingRequestSchema = z
  .object({
    departureId: z.uuid('Choose a departure.'),
    travellers: travellerCountSchema,
    travellerNames: z
      .array(personNameSchema)
      .max(MAX_TRAVELLERS)
      .meta({ description: 'One for each traveller, the lead first.' }),
    leadPhone: mobilePhoneSchema,
    expectedTotalPaise: paiseSchema.optional(),
  })
  .refine(
    ({ travellers, travellerNames }) => travellerNames.length === travellers,
    {
      path: ['travellerNames'],
      error: 'Enter a name for each traveller.',
    },
  )
  .meta({ id: 'BookingRequest' });

export type BookingRequest = z.output<typeof bookingRequestSchema>;

export const bookingSchema = z
  .object({
    id: z.string(),
    code: z.string(),
    userId: z.string().nullable(),
    departureId: z.string(),
    packageId: z.string(),
    packageTitle: z.string(),
    cover: pictureSchema.nullable(),
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    travellerNames: z.array(z.string()),
    leadPhone: z.string(),
    ...amountsSchema.shape,
    paidPaise: z.int(),
    duePaise: z.int(),
    status: bookingStatusSchema,
    stageHistory: z.array(
      z.object({ status: bookingStatusSchema, at: z.coerce.date() }),
    ),
    holdExpiresAt: z.date(),
    hasSplit: z.boolean(),
    source: z.enum(['app', 'staff']),
    createdAt: z.date(),
    payments: z.array(paymentSummarySchema),
    refunds: z.array(refundSchema),
    refundWindows: z.array(refundWindowSchema),
  })
  .meta({ id: 'Booking' });

export type Booking = z.input<typeof bookingSchema>;

export const stageChangeSchema = z
  .object({
    status: bookingStatusSchema,
    expectedStatus: bookingStatusSchema.optional().meta({
      description: 'The stage on the screen; a stale one is refused.',
    }),
  })
  .meta({ id: 'StageChange' });

export type StageChange = z.output<typeof stageChangeSchema>;

export const bookingStageEventSchema = z
  .object({
    type: z.literal('booking:stage'),
    bookingId: z.string(),
    status: bookingStatusSchema,
  })
  .meta({ id: 'BookingStageEvent' });

export type BookingStageEvent = z.output<typeof bookingStageEventSchema>;
