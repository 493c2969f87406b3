import { z } from 'zod';
import { calendarDateSchema } from '../../http/inputSchemas.ts';
import { createCursorSchema } from '../../http/pagination.ts';
import {
  bookingSchema,
  bookingStatusSchema,
  staffStatusSchema,
} from '../bookings/schemas.ts';
import { departureSchema } from '../catalogue/schemas.ts';
import { storedImageSchema } from '../media/schemas.ts';
import { unmatchedCaptureSchema } from '../payments/settlement/unmatchedCaptures.ts';
import { failingServiceSchema } from './alerts.ts';
import { recordedMethodSchema } from '../bookings/money/paymentSchemas.ts';

export const scheduledDepartureSchema = z
  .object({
    ...departureSchema.shape,
    isUnlisted: z.boolean().meta({
      description:
        'A private trip of one booking. It cannot be edited or booked.',
    }),
    leadName: z.string().nullable().meta({
      description: 'Set for an unlisted departure with a live booking.',
    }),
    packageTitle: z.string(),
    cover: storedImageSchema.nullable(),
    minAge: z.int().nullable(),
    maxAge: z.int().nullable(),
    isOperating: z
      .boolean()
      .meta({ description: 'False when off sale or under a closure.' }),
  })
  .meta({ id: 'ScheduledDeparture' });

export type ScheduledDeparture = z.output<typeof scheduledDepartureSchema>;

export const scheduleRequestSchema = z.object({
  scope: z.enum(['all', 'booked']).default('all').meta({
    description: '`booked` omits the departures that nobody has booked.',
  }),
  packageId: z.uuid().optional(),
  cursor: createCursorSchema(
    z.object({ startDate: calendarDateSchema, id: z.uuid() }),
  ),
});

export type ScheduleRequest = z.output<typeof scheduleRequestSchema>;

export const todaySummarySchema = z
  .object({
    date: z.iso.date(),
    collectedPaise: z.int().meta({
      description:
        'Received in the last 7 days, before refunds and without wallet debits.',
    }),
    collectedByDay: z
      .array(z.object({ date: z.iso.date(), amountPaise: z.int() }))
      .meta({ description: 'Seven days, today last.' }),
    duePaise: z
      .int()
      .meta({ description: 'All open balances; an unpaid hold has none.' }),
    overdueCount: z.int(),
    refundActionCount: z.int().meta({
      description: 'Refunds to approve, to retry or to return by hand.',
    }),
    refundApprovalCount: z.int().meta({
      description: 'The part of `refundActionCount` that awaits approval.',
    }),
    toConfirmCount: z.int(),
    toStartCount: z.int(),
    toCompleteCount: z.int(),
    unansweredClosureCount: z
      .int()
      .meta({ description: 'Bookings, each counted once.' }),
    noDriverCount: z
      .int()
      .meta({ description: 'Trips, as `listUnreadyTrips` lists them.' }),
    unconfirmedStayCount: z
      .int()
      .meta({ description: 'Trips, as `listUnreadyTrips` lists them.' }),
    outdatedTripCount: z
      .int()
      .meta({ description: 'Trips, as `listUnreadyTrips` lists them.' }),
    supplierOwedPaise: z
      .int()
      .optional()
      .meta({ description: 'Only for a manager.' }),
    failingServices: z.array(failingServiceSchema),
    unmatchedCaptures: z.array(unmatchedCaptureSchema),
    leavingSoon: z.array(scheduledDepartureSchema),
  })
  .meta({ id: 'TodaySummary' });

export type TodaySummary = z.output<typeof todaySummarySchema>;

const manifestBookingSchema = bookingSchema
  .pick({
    id: true,
    code: true,
    userId: true,
    status: true,
    travellers: true,
    travellerNames: true,
    travellerAges: true,
    leadPhone: true,
    totalPaise: true,
    paidPaise: true,
    duePaise: true,
    nextStage: true,
  })
  .meta({ id: 'ManifestBooking' });

export const manifestSchema = z
  .object({
    departure: scheduledDepartureSchema,
    bookings: z.array(manifestBookingSchema),
    travellerCount: z.int(),
    paidPaise: z.int(),
    duePaise: z.int(),
  })
  .meta({ id: 'Manifest' });

export type Manifest = z.output<typeof manifestSchema>;

export const departureStatusChangeSchema = z
  .object({ status: staffStatusSchema })
  .meta({ id: 'DepartureStatusChange' });

export const departureStatusResultSchema = z
  .object({
    changedCount: z.int(),
    skipped: z.array(
      z.object({
        bookingId: z.string(),
        code: z.string(),
        leadName: z.string(),
        reason: z.string().meta({ description: 'Written for the user.' }),
      }),
    ),
  })
  .meta({ id: 'DepartureStatusResult' });

export type DepartureStatusResult = z.output<
  typeof departureStatusResultSchema
>;

const activityEntrySchema = z
  .object({
    id: z.string(),
    kind: z.enum([
      'stage',
      'undo',
      'payment',
      'void',
      'refund_approved',
      'refund_completed',
      'change',
    ]),
    description: z.string().meta({ description: 'Written for the user.' }),
    note: z
      .string()
      .nullable()
      .meta({ description: 'The reason or payment reference that was typed.' }),
    actorName: z
      .string()
      .nullable()
      .meta({ description: 'Null for an automatic change.' }),
    at: z.date(),
  })
  .meta({ id: 'ActivityEntry' });

export type ActivityEntry = z.output<typeof activityEntrySchema>;

const voidablePaymentSchema = z
  .object({
    id: z.string(),
    method: recordedMethodSchema,
    amountPaise: z.int(),
    reference: z.string().nullable(),
    createdAt: z.date(),
    receivedOn: z.iso.date(),
    statusAfterVoid: bookingStatusSchema,
  })
  .meta({ id: 'VoidablePayment' });

export const bookingActivitySchema = z
  .object({
    items: z.array(activityEntrySchema).meta({ description: 'Newest first.' }),
    voidablePayments: z.array(voidablePaymentSchema).meta({
      description: 'The payments that staff recorded, and can correct or void.',
    }),
    undo: z
      .object({
        expectedStatus: bookingStatusSchema,
        previousStatus: bookingStatusSchema,
      })
      .nullable()
      .meta({ description: 'Null when no stage change can be undone.' }),
  })
  .meta({ id: 'BookingActivity' });

export type BookingActivity = z.output<typeof bookingActivitySchema>;
