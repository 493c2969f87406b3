import { z } from 'zod';
import {
  monthParameterSchema,
  calendarMonthSchema,
  daySchema,
} from '../../catalogue/departures/availabilitySchemas.ts';
import { groupSizeParameterSchema, quoteRequestSchema } from '../schemas.ts';

export const calendarRequestSchema = quoteRequestSchema
  .omit({ departureId: true, packageId: true, startDate: true })
  .extend({ month: monthParameterSchema });

export const staffCalendarRequestSchema = calendarRequestSchema.extend({
  travellers: groupSizeParameterSchema,
});

export type CalendarRequest = z.output<typeof calendarRequestSchema>;

export const packageCalendarSchema = calendarMonthSchema
  .extend({
    days: z.array(
      daySchema.extend({
        totalPaise: z.int(),
        hasSurcharge: z
          .boolean()
          .meta({ description: 'A night of the trip is in a season.' }),
      }),
    ),
    seasonNames: z
      .array(z.string())
      .meta({ description: 'The seasons that raise a total in `days`.' }),
  })
  .meta({ id: 'PackageCalendar' });

export type PackageCalendar = z.output<typeof packageCalendarSchema>;
