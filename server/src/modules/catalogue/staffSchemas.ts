import { intersection, uniq, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { expectedValuesSchema } from '../../http/editConflicts.ts';
import {
  calendarDateSchema,
  createTextSchema,
} from '../../http/inputSchemas.ts';
import {
  createCursorSchema,
  creationCursorSchema,
} from '../../http/pagination.ts';
import {
  categorySchema,
  departureSchema,
  itineraryDaySchema,
  mealsSchema,
  transportSchema,
  travelPackageSchema,
} from './schemas.ts';
import {
  booleanParameterSchema,
  searchTextSchema,
} from './search/searchSchemas.ts';
import { packageAvailabilitySchema } from './departures/availabilitySchemas.ts';
import {
  rateCardFieldsSchema,
  editableTierSchema,
  editableAddOnSchema,
} from './rateCards/rateCardSchemas.ts';
import { MAX_TRIP_DAYS } from '../../shared/bookingRules.ts';

export const MAX_TITLE_LENGTH = 80;
export { MAX_TRIP_DAYS };
const MAX_DAY_TEXT_LENGTH = 2_000;

const ageSchema = z.int().min(0).max(120);
export const textListSchema = z.array(createTextSchema(120).min(1)).max(30);
const destinationIdsSchema = z
  .array(createTextSchema(40))
  .max(20)
  .overwrite(uniq);

export const itineraryDayInputSchema = z.object({
  day: z.int().min(1).max(MAX_TRIP_DAYS),
  title: createTextSchema(80).default(''),
  text: createTextSchema(MAX_DAY_TEXT_LENGTH).min(1, 'Describe this day.'),
  imageId: z.uuid().nullish(),
  destinationIds: destinationIdsSchema.optional().meta({
    description:
      'An advisory for one of these counts only on the days that name it.',
  }),
});

export type ItineraryDayInput = z.output<typeof itineraryDayInputSchema>;

/** Omits an empty list, so that a day equals its copy in a booking that was sold without one. */
function restrictDayDestinations(
  { destinationIds = [], ...day }: ItineraryDayInput,
  packageDestinationIds: string[],
): ItineraryDayInput {
  const keptIds = intersection(destinationIds, packageDestinationIds);
  return keptIds.length > 0 ? { ...day, destinationIds: keptIds } : day;
}

const packageFieldsSchema = z.object({
  title: createTextSchema(MAX_TITLE_LENGTH).min(1, 'Enter a title.'),
  summary: createTextSchema(400),
  category: categorySchema,
  days: z.int('Enter the number of days.').min(1).max(MAX_TRIP_DAYS),
  ...rateCardFieldsSchema.shape,
  meals: mealsSchema.nullable().optional(),
  transport: transportSchema.nullable().optional(),
  itinerary: z.array(itineraryDayInputSchema).max(MAX_TRIP_DAYS),
  inclusions: textListSchema,
  exclusions: textListSchema,
  destinationIds: destinationIdsSchema,
  images: z.array(z.uuid()).max(12).overwrite(uniq).meta({
    description: 'Ids of uploaded pictures; the first is the cover.',
  }),
  highestAltitudeMetres: z.int().min(0).max(9000).nullable(),
  minAge: ageSchema.nullable(),
  maxAge: ageSchema.nullable(),
  checklist: textListSchema,
  availability: packageAvailabilitySchema.nullable().optional(),
  featured: z.boolean(),
  active: z.boolean(),
});

const packageFields = packageFieldsSchema.shape;

export const packageInputSchema = packageFieldsSchema
  .extend({
    summary: packageFields.summary.default(''),
    exclusions: packageFields.exclusions.default([]),
    highestAltitudeMetres: packageFields.highestAltitudeMetres.default(null),
    minAge: packageFields.minAge.default(null),
    maxAge: packageFields.maxAge.default(null),
    checklist: packageFields.checklist.default([]),
    featured: packageFields.featured.default(false),
  })
  .refine(({ minAge, maxAge }) => (minAge ?? 0) <= (maxAge ?? Infinity), {
    path: ['maxAge'],
    error: "The oldest age can't be below the youngest.",
  })
  .refine(({ days, itinerary }) => itinerary.every(({ day }) => day <= days), {
    path: ['itinerary'],
    error: 'The itinerary has more days than the trip.',
  })
  .refine(
    ({ itinerary }) =>
      uniqBy(itinerary, ({ day }) => day).length === itinerary.length,
    {
      path: ['itinerary'],
      error: 'The itinerary has the same day twice.',
    },
  )
  .overwrite((input) => ({
    ...input,
    itinerary: input.itinerary.map((day) =>
      restrictDayDestinations(day, input.destinationIds),
    ),
  }))
  .meta({ id: 'PackageInput' });

export type PackageInput = z.output<typeof packageInputSchema>;

export const packageChangesSchema = packageFieldsSchema
  .partial()
  .extend({ expected: expectedValuesSchema })
  .meta({ id: 'PackageChanges' });

export type PackageChanges = z.output<typeof packageChangesSchema>;

export const departureInputSchema = z
  .object({
    packageId: z.uuid(),
    startDate: calendarDateSchema,
    seatsTotal: z.int('Enter the number of seats.').min(1).max(10_000),
    fixedGroup: z.boolean().default(false),
  })
  .meta({ id: 'DepartureInput' });

export type DepartureInput = z.output<typeof departureInputSchema>;

export const weeklyDeparturesInputSchema = z
  .object({
    ...departureInputSchema.shape,
    untilDate: calendarDateSchema.meta({
      description: 'The latest start date, inclusive.',
    }),
  })
  .meta({ id: 'WeeklyDeparturesInput' });

export type WeeklyDeparturesInput = z.output<
  typeof weeklyDeparturesInputSchema
>;

export const weeklyDeparturesSchema = z
  .object({
    departures: z.array(departureSchema),
    skippedDates: z
      .array(z.iso.date())
      .meta({ description: 'The dates that already had a departure.' }),
  })
  .meta({ id: 'WeeklyDepartures' });

export type WeeklyDepartures = z.output<typeof weeklyDeparturesSchema>;

export const departureChangesSchema = z
  .object({
    ...departureInputSchema.shape,
    fixedGroup: z.boolean(),
    active: z.boolean(),
  })
  .partial()
  .extend({ expected: expectedValuesSchema })
  .meta({ id: 'DepartureChanges' });

export type DepartureChanges = z.output<typeof departureChangesSchema>;

export const editableDepartureSchema = z
  .object({
    ...departureSchema.shape,
    isOperating: z.boolean().meta({
      description: 'It and its package are active, and no closure stops it.',
    }),
    hasBookings: z.boolean().meta({
      description: 'If true, it cannot be deleted and `startDate` is fixed.',
    }),
  })
  .meta({ id: 'EditableDeparture' });

export type EditableDeparture = z.output<typeof editableDepartureSchema>;

export const departureListQuerySchema = z.object({
  period: z.enum(['upcoming', 'past']).default('upcoming'),
  cursor: createCursorSchema(
    z.object({ startDate: calendarDateSchema, id: z.uuid() }),
  ),
});

export type DepartureListQuery = z.output<typeof departureListQuerySchema>;

export const staffPackageSearchSchema = z.object({
  search: searchTextSchema,
  active: booleanParameterSchema,
  cursor: creationCursorSchema,
});

export type StaffPackageSearch = z.output<typeof staffPackageSearchSchema>;

export const editablePackageSchema = travelPackageSchema
  .pick({
    id: true,
    title: true,
    summary: true,
    category: true,
    days: true,
    pricePerPersonPaise: true,
    inclusions: true,
    exclusions: true,
    destinationIds: true,
    pictures: true,
    highestAltitudeMetres: true,
    minAge: true,
    maxAge: true,
    checklist: true,
    availability: true,
    meals: true,
    transport: true,
    freeUnderAge: true,
    featured: true,
    active: true,
  })
  .extend({
    images: z.array(z.string()).meta({ description: 'The ids of `pictures`.' }),
    itinerary: z.array(
      z.object({ ...itineraryDaySchema.shape, imageId: z.string().nullable() }),
    ),
    tiers: z.array(editableTierSchema),
    addOns: z.array(editableAddOnSchema),
    hasBookings: z
      .boolean()
      .meta({ description: 'If true, it cannot be deleted.' }),
    hasBookedSeats: z
      .boolean()
      .meta({ description: 'If true, `days` is fixed.' }),
  })
  .meta({ id: 'EditablePackage', description: 'Also a valid PackageInput.' });

export type EditablePackage = z.output<typeof editablePackageSchema>;
