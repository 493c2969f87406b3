import { z } from 'zod';
import { departureSchema } from '../catalogue/schemas.ts';
import {
  calendarMonthSchema,
  daySchema,
  monthParameterSchema,
  departureChoiceSchema,
} from '../catalogue/departures/availabilitySchemas.ts';

const moveTermsSchema = z.object({
  balanceDueDate: z.iso.date(),
  isUndo: z.boolean().meta({
    description:
      "The booking's last move left this departure. Moving back restores its due date and cancellation fees.",
  }),
});

const rescheduleCandidateSchema = z
  .object({ ...departureSchema.shape, ...moveTermsSchema.shape })
  .meta({ id: 'RescheduleCandidate' });

const rescheduleCalendarSchema = calendarMonthSchema
  .extend({
    days: z.array(daySchema.extend(moveTermsSchema.shape)),
    isAnyDate: z.boolean().meta({
      description:
        'False for a package without an availability, whose unlisted dates only staff can choose.',
    }),
    undoDate: z.iso
      .date()
      .nullable()
      .meta({ description: 'The day, in any month, that has `isUndo`.' }),
  })
  .meta({
    id: 'RescheduleCalendar',
    description: 'One month of the dates for a private trip.',
  });

export const rescheduleOptionsQuerySchema = z.object({
  month: monthParameterSchema,
});

export const rescheduleOptionsSchema = z
  .object({
    departures: z.array(rescheduleCandidateSchema).meta({
      description:
        "The package's other open departures that have seats for the party.",
    }),
    calendar: rescheduleCalendarSchema.nullable(),
    minimumFeePct: z
      .int()
      .meta({ description: 'The lowest cancellation fee after a move today.' }),
  })
  .meta({ id: 'RescheduleOptions' });

export type RescheduleOptions = z.output<typeof rescheduleOptionsSchema>;

export const rescheduleRequestSchema = departureChoiceSchema
  .omit({ packageId: true })
  .meta({ id: 'RescheduleRequest', description: 'Has one of the two fields.' });

export type RescheduleRequest = z.output<typeof rescheduleRequestSchema>;
