import { z } from 'zod';
import {
  calendarDateSchema,
  createTextSchema,
  paiseSchema,
} from '../../http/inputSchemas.ts';
import { categorySchema } from './schemas.ts';

const MAX_DAYS = 30;
const MIN_PRICE_PAISE = 100_00;
const MAX_PRICE_PAISE = 10_00_000_00;

const ageSchema = z.int().min(0).max(120);
const textListSchema = z.array(createTextSchema(120).min(1)).max(30);

const itineraryDayInputSchema = z.object({
  day: z.int().min(1).max(MAX_DAYS),
  title: createTextSchema(80).default(''),
  text: createTextSchema(600).min(1, 'Describe this day.'),
  imageId: z.uuid().nullish(),
});

export type ItineraryDayInput = z.output<typeof itineraryDayInputSchema>;

export const packageInputSchema = z
  .object({
    title: createTextSchema(80).min(1, 'Enter a title.'),
    summary: createTextSchema(400).default(''),
    category: categorySchema,
    days: z.int('Enter the number of days.').min(1).max(MAX_DAYS),
    pricePerPersonPaise: paiseSchema
      .min(MIN_PRICE_PAISE, 'Enter at least ₹100.')
      .max(MAX_PRICE_PAISE, 'Enter at most ₹10,00,000.'),
    itinerary: z.array(itineraryDayInputSchema).max(MAX_DAYS),
    inclusions: textListSchema,
    exclusions: textListSchema.default([]),
    destinationIds: z.array(createTextSchema(40)).max(20),
    images: z.array(z.uuid()).max(12).meta({
      description: 'Ids of uploaded pictures; the first is the cover.',
    }),
    highestAltitudeMetres: z.int().min(0).max(9000).nullable().default(null),
    minAge: ageSchema.nullable().default(null),
    maxAge: ageSchema.nullable().default(null),
    checklist: textListSchema.default([]),
    featured: z.boolean().default(false),
    active: z.boolean(),
  })
  .refine(({ minAge, maxAge }) => (minAge ?? 0) <= (maxAge ?? Infinity), {
    path: ['maxAge'],
    error: "The oldest age can't be below the youngest.",
  })
  .refine(({ days, itinerary }) => itinerary.every(({ day }) => day <= days), {
    path: ['itinerary'],
    error: 'The itinerary has more days than the trip.',
  })
  .meta({ id: 'PackageInput' });

export type PackageInput = z.output<typeof packageInputSchema>;

export const departureInputSchema = z
  .object({
    packageId: z.uuid(),
    startDate: calendarDateSchema,
    seatsTotal: z.int('Enter the number of seats.').min(1).max(10_000),
    fixedGroup: z.boolean().default(false),
  })
  .meta({ id: 'DepartureInput' });

export type DepartureInput = z.output<typeof departureInputSchema>;
