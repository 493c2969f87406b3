import { z } from 'zod';
import { calendarDateSchema } from '../../../http/inputSchemas.ts';

/** Both dates are included, in India time. */
export const dateRangeSchema = z
  .object({ startDate: calendarDateSchema, endDate: calendarDateSchema })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: "The last day can't be before the first.",
  });

export type DateRange = z.output<typeof dateRangeSchema>;
