import { z } from 'zod';
import {
  calendarDateSchema,
  createTextSchema,
  paiseSchema,
} from '../../../http/inputSchemas.ts';
import {
  createCursorSchema,
  createPageSchema,
} from '../../../http/pagination.ts';
import {
  MAX_BUDGET_PAISE,
  MIN_BUDGET_PAISE,
} from '../../../shared/inputLimits.ts';
import { categorySchema, packageSummarySchema } from '../schemas.ts';
import { MAX_TRAVELLERS } from '../../../shared/bookingRules.ts';
import { toMessageKey } from '../../../i18n/i18n.ts';

const BUDGET_MESSAGE = toMessageKey('search.budget');

/** An optional query parameter. A blank value counts as absent. */
function createIntegerParameterSchema(
  schema: z.ZodInt,
): z.ZodOptional<z.ZodType<number | undefined>> {
  return z
    .preprocess(
      (text) => (text === '' ? undefined : Number(text)),
      schema.optional(),
    )
    .optional();
}

export const booleanParameterSchema = z
  .stringbool()
  .meta({ type: 'boolean' })
  .optional();

export const searchTextSchema = createTextSchema(100).optional();

const daysParameterSchema = createIntegerParameterSchema(
  z.int(toMessageKey('search.dayCount')).min(1).max(365),
);
const priceParameterSchema = createIntegerParameterSchema(paiseSchema).meta({
  description: 'Per person, after an active deal.',
});

const packageSortSchema = z
  .enum([
    'recommended',
    'price_asc',
    'price_desc',
    'days_asc',
    'days_desc',
    'rating',
  ])
  .meta({ id: 'PackageSort' });

export type PackageSort = z.output<typeof packageSortSchema>;

function isOrderedRange<Bound extends number | string>(
  min?: Bound,
  max?: Bound,
): boolean {
  return min === undefined || max === undefined || min <= max;
}

export const packageSearchSchema = z
  .object({
    search: searchTextSchema.meta({
      description:
        'A phrase such as "honeymoon under 20k in march". Its filters apply together with the other parameters, and `sort` overrides its order.',
    }),
    q: searchTextSchema.meta({ description: 'An alias of `search`.' }),
    category: categorySchema.optional(),
    destinationId: createTextSchema(40).optional(),
    featured: booleanParameterSchema,
    dealOnly: booleanParameterSchema,
    minPricePaise: priceParameterSchema,
    maxPricePaise: priceParameterSchema,
    minDays: daysParameterSchema,
    maxDays: daysParameterSchema,
    minStartDate: calendarDateSchema.optional(),
    maxStartDate: calendarDateSchema.optional(),
    budgetPaise: createIntegerParameterSchema(
      z.int(BUDGET_MESSAGE).min(MIN_BUDGET_PAISE).max(MAX_BUDGET_PAISE),
    ).meta({
      description: "For `travellers` adults, at the first tier's list prices.",
    }),
    travellers: createIntegerParameterSchema(
      z
        .int(toMessageKey('bookings.travellerCount', { limit: MAX_TRAVELLERS }))
        .min(1)
        .max(MAX_TRAVELLERS),
    ).meta({ description: 'Used with `budgetPaise`; 1 if absent.' }),
    sort: packageSortSchema.optional().meta({
      description:
        'If absent, `price_asc` with a budget and otherwise `recommended`.',
    }),
    cursor: createCursorSchema(
      z.object({ sortKey: z.array(z.int()), id: z.uuid() }),
    ),
  })
  .refine((query) => isOrderedRange(query.minPricePaise, query.maxPricePaise), {
    path: ['maxPricePaise'],
    error: toMessageKey('search.priceOrder'),
  })
  .refine((query) => isOrderedRange(query.minDays, query.maxDays), {
    path: ['maxDays'],
    error: toMessageKey('search.lengthOrder'),
  })
  .refine((query) => isOrderedRange(query.minStartDate, query.maxStartDate), {
    path: ['maxStartDate'],
    error: toMessageKey('search.dateOrder'),
  });

export type PackageSearch = z.output<typeof packageSearchSchema>;

const availabilitySchema = z
  .enum(['bookable', 'too_full', 'closed', 'no_dates'])
  .meta({
    id: 'Availability',
    description:
      '`too_full`: no date on sale has seats for `travellers`. `closed`: a closure stops every date.',
  });

export type Availability = z.output<typeof availabilitySchema>;

const budgetFitSchema = z
  .object({
    totalPaise: z.int(),
    remainingPaise: z.int(),
    availability: availabilitySchema,
  })
  .meta({
    id: 'BudgetFit',
    description: 'Present when the request has `budgetPaise`.',
  });

export type BudgetFit = z.output<typeof budgetFitSchema>;

const packageMatchSchema = z
  .object({ ...packageSummarySchema.shape, budget: budgetFitSchema.optional() })
  .meta({ id: 'PackageMatch' });

const searchPartSchema = z
  .object({
    kind: z.enum([
      'category',
      'price',
      'length',
      'dates',
      'deal',
      'sort',
      'word',
    ]),
    spans: z.array(z.object({ start: z.int(), end: z.int() })).meta({
      description:
        'UTF-16 offsets into the trimmed phrase. Empty for a filter that is a parameter of its own.',
    }),
    filters: z
      .object({
        category: categorySchema,
        minPricePaise: z.int(),
        maxPricePaise: z.int(),
        travellers: z.int().meta({
          description: 'The party whose total was divided to give the prices.',
        }),
        minDays: z.int(),
        maxDays: z.int(),
        minStartDate: z.iso.date(),
        maxStartDate: z.iso.date(),
        dealOnly: z.boolean(),
        sort: packageSortSchema,
      })
      .partial(),
  })
  .meta({ id: 'SearchPart' });

const searchSuggestionSchema = z
  .object({ parts: z.array(searchPartSchema), packageCount: z.int() })
  .meta({
    id: 'SearchSuggestion',
    description: 'Without `parts`, the search finds `packageCount` packages.',
  });

export const packagePageSchema = createPageSchema(packageMatchSchema)
  .extend({
    totalCount: z.int(),
    bookableCount: z.int().optional().meta({
      description:
        'With `budgetPaise`, the matches that are `bookable`, which come first.',
    }),
    phraseParts: z.array(searchPartSchema).optional().meta({
      description: 'What was read out of the phrase, when there is one.',
    }),
    suggestions: z.array(searchSuggestionSchema).optional().meta({
      description:
        'The fewest parts to drop, when a phrase or several filters match nothing.',
    }),
  })
  .meta({ id: 'PackagePage' });

export type PackagePage = z.output<typeof packagePageSchema>;
