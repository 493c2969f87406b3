import { z } from 'zod';
import { calendarDateSchema } from '../../../http/inputSchemas.ts';
import { itineraryDayInputSchema } from '../../catalogue/staffSchemas.ts';

const MAX_BOOKING_COUNT = 500;

export const closedDaySchema = z
  .object({
    id: z.string().meta({ description: 'The id of the booking.' }),
    userId: z.string().nullable(),
    leadName: z.string(),
    travellers: z.int(),
    packageTitle: z.string(),
    day: z.int().meta({ description: 'The day of the trip that is closed.' }),
    dayTitle: z.string(),
    namesDestination: z.boolean().meta({
      description:
        'If false, the itinerary does not say on which day it visits the destination.',
    }),
  })
  .meta({ id: 'ClosedDay' });

export type ClosedDay = z.output<typeof closedDaySchema>;

export const daySubstitutionSchema = itineraryDayInputSchema
  .pick({ title: true, text: true, destinationIds: true })
  .extend({
    date: calendarDateSchema.meta({
      description: "The closure's day; a stale one is rejected.",
    }),
    bookingIds: z
      .array(z.uuid())
      .min(1, 'Choose at least one party.')
      .max(MAX_BOOKING_COUNT),
  })
  .meta({ id: 'DaySubstitution' });

export type DaySubstitution = z.output<typeof daySubstitutionSchema>;
