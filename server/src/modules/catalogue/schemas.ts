import { z } from 'zod';
import { storedImageSchema } from '../media/schemas.ts';
import { refundTierSchema } from '../operator/schemas.ts';
import { packageAvailabilitySchema } from './departures/availabilitySchemas.ts';
import {
  addOnSchema,
  packageSeasonSchema,
  tierSchema,
} from './rateCards/rateCardSchemas.ts';
import { toMessageKey } from '../../i18n/i18n.ts';

export const categorySchema = z
  .enum(
    ['honeymoon', 'yatra', 'solo', 'group'],
    toMessageKey('search.category'),
  )
  .meta({ id: 'Category' });

export type Category = z.output<typeof categorySchema>;

export const categorySummarySchema = z
  .object({
    category: categorySchema,
    packageCount: z.int(),
    isBookable: z
      .boolean()
      .meta({ description: 'A package has a free seat on sale.' }),
    fromPricePaise: z.int().meta({
      description:
        'The lowest list price of the bookable packages, or of all when there is none.',
    }),
  })
  .meta({ id: 'CategorySummary' });

export type CategorySummary = z.output<typeof categorySummarySchema>;

export const destinationSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    alternativeNames: z.array(z.string()).meta({
      description: 'Other spellings and scripts that search accepts.',
    }),
    highlights: z.array(z.string()),
    lat: z.number(),
    lon: z.number(),
    altitudeMetres: z.int(),
    bestSeason: z.string(),
    hasWeather: z.boolean(),
    picture: storedImageSchema.nullable(),
    artwork: storedImageSchema.meta({
      description: 'An illustration to show while `picture` is null.',
    }),
  })
  .meta({ id: 'Destination' });

export type Destination = z.output<typeof destinationSchema>;

export const departureSchema = z
  .object({
    id: z.string(),
    packageId: z.string(),
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    seatsTotal: z.int(),
    seatsBooked: z.int(),
    seatsLeft: z.int(),
    fixedGroup: z.boolean(),
    active: z.boolean(),
  })
  .meta({ id: 'Departure' });

export type Departure = z.output<typeof departureSchema>;

const departureOfferSchema = z
  .object({
    ...departureSchema.shape,
    advancePerPersonPaise: z.int(),
    freeCancellationUntil: z.iso.date().nullable(),
  })
  .meta({ id: 'DepartureOffer' });

const activeDealSchema = z
  .object({
    discountPct: z.int(),
    endsAt: z.date(),
    pricePerPersonPaise: z.int(),
  })
  .meta({ id: 'ActiveDeal' });

export const packageSummarySchema = z
  .object({
    id: z.string(),
    title: z.string(),
    category: categorySchema,
    days: z.int(),
    pricePerPersonPaise: z
      .int()
      .meta({ description: "The first tier's list price." }),
    deal: activeDealSchema.nullable(),
    cover: storedImageSchema.nullable().meta({
      description:
        'The first picture, or else an illustration of a destination.',
    }),
    destinationIds: z.array(z.string()),
    destinationNames: z.array(z.string()),
    seatsLeft: z
      .int()
      .meta({ description: 'Of the next departure with free seats.' }),
    nextDepartureDate: z.iso.date().nullable(),
    availability: packageAvailabilitySchema.nullable(),
    firstOpenDate: z.iso.date().nullable().meta({
      description:
        'The first date of `availability` that a traveller can book.',
    }),
    ratingAvg: z.number(),
    ratingCount: z.int(),
    featured: z.boolean(),
    active: z.boolean(),
    shareUrl: z
      .string()
      .meta({ description: 'A public page about the package.' }),
  })
  .meta({ id: 'PackageSummary' });

export type PackageSummary = z.output<typeof packageSummarySchema>;

export const itineraryDaySchema = z
  .object({
    day: z.int(),
    title: z.string(),
    text: z.string(),
    picture: storedImageSchema.nullable(),
    destinationIds: z.array(z.string()).optional(),
  })
  .meta({ id: 'ItineraryDay' });

export const mealsSchema = z
  .enum(['breakfast', 'breakfast_and_dinner', 'all_meals'])
  .meta({ id: 'Meals', description: 'What each day includes.' });

export const transportSchema = z
  .enum(['private_cab', 'shared_vehicle'])
  .meta({ id: 'Transport' });

export const travelPackageSchema = z
  .object({
    ...packageSummarySchema.shape,
    summary: z.string(),
    itinerary: z.array(itineraryDaySchema),
    inclusions: z.array(z.string()),
    exclusions: z.array(z.string()),
    images: z
      .array(z.string())
      .meta({ description: 'The full-size URLs of `pictures`.' }),
    pictures: z.array(storedImageSchema),
    highestAltitudeMetres: z.int().nullable(),
    minAge: z.int().nullable(),
    maxAge: z.int().nullable(),
    checklist: z.array(z.string()),
    meals: mealsSchema.nullable(),
    transport: transportSchema.nullable(),
    tiers: z
      .array(tierSchema)
      .meta({ description: 'At least one, the cheapest first.' }),
    addOns: z.array(addOnSchema),
    seasons: z
      .array(packageSeasonSchema)
      .meta({ description: 'Those that have not ended, by date.' }),
    freeUnderAge: z.int().nullable(),
    refundPolicy: z.array(refundTierSchema),
    departures: z.array(departureOfferSchema),
  })
  .meta({ id: 'TravelPackage' });

export type TravelPackage = z.output<typeof travelPackageSchema>;
