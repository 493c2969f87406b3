import { z } from 'zod';
import {
  calendarDateSchema,
  dateRangeSchema,
} from '../../../http/inputSchemas.ts';
import { toMessageKey } from '../../../i18n/i18n.ts';

export const packageAvailabilitySchema = dateRangeSchema
  .safeExtend({
    noticeDays: z.int('Enter 0 to 365 days.').min(0).max(365).meta({
      description:
        'A traveller books at least this many days ahead, and never for the same day. Staff need no notice.',
    }),
    maxBookingsPerDay: z.int('Enter 1 to 1,000 bookings.').min(1).max(1000),
  })
  .meta({
    id: 'PackageAvailability',
    description: 'A party can start on any date from `startDate` to `endDate`.',
  });

export type PackageAvailability = z.output<typeof packageAvailabilitySchema>;

const dayStatusSchema = z.enum(['open', 'full', 'closed']).meta({
  id: 'DayStatus',
  description:
    '`full`: `maxBookingsPerDay` is reached. `closed`: a closure stops a trip that starts on the day.',
});

export type DayStatus = z.output<typeof dayStatusSchema>;

/** A request has `departureId`, or `packageId` with `startDate`. */
export const departureChoiceSchema = z.object({
  departureId: z
    .uuid(toMessageKey('departures.departureRequired'))
    .toLowerCase()
    .optional(),
  packageId: z
    .uuid(toMessageKey('departures.packageRequired'))
    .toLowerCase()
    .optional(),
  startDate: calendarDateSchema.optional().meta({
    description:
      'In place of `departureId`: a private trip of the package on this date.',
  }),
});

export type DepartureChoice = z.output<typeof departureChoiceSchema>;

export const daySchema = z.object({
  date: z.iso.date(),
  status: dayStatusSchema,
});

export type Day = z.output<typeof daySchema>;

export const monthParameterSchema = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/, toMessageKey('departures.monthRequired'))
  .optional()
  .meta({
    description:
      '`YYYY-MM`. A month outside `firstMonth` to `lastMonth` gives the nearest one inside.',
  });

/** Its `days` omit the dates that the caller cannot choose, such as those inside the notice period. */
export const calendarMonthSchema = z.object({
  month: z.string(),
  firstMonth: z.string(),
  lastMonth: z.string(),
  days: z.array(daySchema),
});

export type CalendarMonth = z.output<typeof calendarMonthSchema>;
