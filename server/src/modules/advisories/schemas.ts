import { z } from 'zod';
import {
  calendarDateSchema,
  createTextSchema,
  dateRangeSchema,
} from '../../http/inputSchemas.ts';
import { expectedValuesSchema } from '../../http/editConflicts.ts';

export const advisoryScopeSchema = dateRangeSchema.safeExtend({
  destinationId: createTextSchema(40),
});

export type AdvisoryScope = z.output<typeof advisoryScopeSchema>;

export const advisoryInputSchema = advisoryScopeSchema
  .safeExtend({
    text: createTextSchema(500).min(1, 'Say what travellers need to know.'),
    isClosure: z.boolean(),
  })
  .meta({ id: 'AdvisoryInput' });

export type AdvisoryInput = z.output<typeof advisoryInputSchema>;

export const advisoryChangesSchema = z
  .object({ ...advisoryInputSchema.shape, expected: expectedValuesSchema })
  .partial()
  .meta({ id: 'AdvisoryChanges' });

export type AdvisoryChanges = z.output<typeof advisoryChangesSchema>;

export const advisorySchema = z
  .object({
    id: z.string(),
    destinationId: z.string(),
    destinationName: z.string(),
    text: z.string(),
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    isClosure: z.boolean(),
    createdAt: z.date(),
  })
  .meta({ id: 'Advisory' });

export type Advisory = z.output<typeof advisorySchema>;

export const staffAdvisorySchema = z
  .object({
    ...advisorySchema.shape,
    liftedAt: z.date().nullable(),
    status: z.enum(['current', 'ended', 'lifted']),
    pendingCount: z.int(),
    substitutedCount: z.int(),
    movedCount: z.int(),
    cancelledCount: z.int(),
    departedCount: z.int(),
  })
  .meta({
    id: 'StaffAdvisory',
    description: 'The counts are of bookings, by ClosureAnswer.',
  });

export type StaffAdvisory = z.output<typeof staffAdvisorySchema>;

export const bookingAdvisoriesSchema = z
  .object({
    advisories: z.array(advisorySchema),
    needsClosureChoice: z.boolean().meta({
      description:
        'The traveller is to reschedule the booking, or cancel it with no fee.',
    }),
  })
  .meta({ id: 'BookingAdvisories' });

export type BookingAdvisories = z.output<typeof bookingAdvisoriesSchema>;

const closureImpactSchema = z.object({
  departureCount: z
    .int()
    .meta({ description: 'Active departures that have not started.' }),
  anyDateCount: z.int().meta({
    description: 'Start dates of any-date packages that go off sale.',
  }),
  bookingCount: z
    .int()
    .meta({ description: 'Bookings that get the choice to move or cancel.' }),
  travellerCount: z.int(),
  paidPaise: z
    .int()
    .meta({ description: 'Refundable if every booking is cancelled.' }),
  duePaise: z.int(),
  holdCount: z
    .int()
    .meta({ description: 'Unpaid seat holds, which the closure ends.' }),
  onTripTravellerCount: z.int(),
});

export type ClosureImpact = z.output<typeof closureImpactSchema>;

const packageImpactSchema = z
  .object({
    packageId: z.string(),
    packageTitle: z.string(),
    ...closureImpactSchema.shape,
  })
  .meta({ id: 'PackageClosureImpact' });

export type PackageImpact = z.output<typeof packageImpactSchema>;

export const closurePreviewSchema = z
  .object({
    ...closureImpactSchema.shape,
    packages: z.array(packageImpactSchema),
  })
  .meta({ id: 'ClosurePreview' });

export type ClosurePreview = z.output<typeof closurePreviewSchema>;

export const closureAnswerSchema = z
  .enum(['pending', 'substituted', 'moved', 'cancelled', 'departed'])
  .meta({
    id: 'ClosureAnswer',
    description:
      'A departed traveller, or one whose day was substituted, has no choice to make.',
  });

export type ClosureAnswer = z.output<typeof closureAnswerSchema>;

export const closureBookingSchema = z
  .object({
    id: z.string(),
    code: z.string(),
    userId: z.string().nullable(),
    leadName: z.string(),
    leadPhone: z.string(),
    travellers: z.int(),
    packageTitle: z.string(),
    departureId: z.string(),
    startDate: z.iso.date(),
    closedStartDate: z.iso
      .date()
      .meta({ description: 'The start date before any move.' }),
    paidPaise: z.int(),
    answer: closureAnswerSchema,
  })
  .meta({ id: 'ClosureBooking' });

export type ClosureBooking = z.output<typeof closureBookingSchema>;

export const closureBookingKeySchema = z.object({
  closedStartDate: calendarDateSchema,
  id: z.uuid(),
});

export type ClosureBookingKey = z.output<typeof closureBookingKeySchema>;
