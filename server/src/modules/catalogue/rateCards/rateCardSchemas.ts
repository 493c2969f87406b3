import { z } from 'zod';
import { createTextSchema, paiseSchema } from '../../../http/inputSchemas.ts';
import {
  MAX_ADD_ON_COUNT,
  MAX_ADD_ON_NAME_LENGTH,
  MAX_PARTY_GUEST_COUNT,
  MAX_PARTY_PRICE_COUNT,
  MAX_PRICE_PAISE,
  MAX_TIER_COUNT,
  MAX_TIER_NAME_LENGTH,
  MIN_ADULT_PRICE_PAISE,
  MIN_PARTY_GUEST_COUNT,
} from '../../../shared/rateCardRules.ts';
import { MIN_ADULT_AGE } from '../../../shared/selection.ts';
import { storedImageSchema } from '../../media/schemas.ts';

const MAX_NIGHT_COUNT = 29;

const priceSchema = paiseSchema.max(
  MAX_PRICE_PAISE,
  'Enter at most ₹10,00,000.',
);

const adultPriceSchema = priceSchema.min(
  MIN_ADULT_PRICE_PAISE,
  'Enter at least ₹100.',
);

const optionalPriceSchema = priceSchema.nullable().default(null);

const itemIdSchema = z.uuid().optional().meta({
  description:
    'Names the stored item that this replaces. Without it, the item of the same name keeps its id.',
});

const addOnUnitSchema = z
  .enum(['person', 'party'], 'Choose a person or a party.')
  .meta({ id: 'AddOnUnit' });

export const stayListInputSchema = z
  .array(
    z.object({
      hotelId: z.uuid('Choose a hotel.'),
      nightCount: z
        .int('Enter the number of nights.')
        .min(1)
        .max(MAX_NIGHT_COUNT),
    }),
  )
  .max(MAX_NIGHT_COUNT);

const tierInputSchema = z
  .object({
    id: itemIdSchema,
    name: createTextSchema(MAX_TIER_NAME_LENGTH).min(1, 'Name this tier.'),
    pricePerPersonPaise: adultPriceSchema,
    partyPrices: z
      .array(
        z.object({
          minGuestCount: z
            .int(
              `Enter a party size from ${MIN_PARTY_GUEST_COUNT} to ${MAX_PARTY_GUEST_COUNT}.`,
            )
            .min(MIN_PARTY_GUEST_COUNT)
            .max(MAX_PARTY_GUEST_COUNT),
          pricePerPersonPaise: adultPriceSchema,
        }),
      )
      .max(MAX_PARTY_PRICE_COUNT)
      .default([]),
    extraBedPaise: optionalPriceSchema,
    childWithoutBedPaise: optionalPriceSchema,
    singleSupplementPaise: optionalPriceSchema,
    stays: stayListInputSchema
      .default([])
      .meta({ description: 'In order, from the first night.' }),
  })
  .meta({ id: 'TierInput' });

export type TierInput = z.output<typeof tierInputSchema>;

const addOnInputSchema = z
  .object({
    id: itemIdSchema,
    name: createTextSchema(MAX_ADD_ON_NAME_LENGTH).min(1, 'Name this extra.'),
    unit: addOnUnitSchema,
    pricePaise: priceSchema,
    tierPricesPaise: z
      .array(priceSchema)
      .max(MAX_TIER_COUNT)
      .nullable()
      .default(null)
      .meta({
        description: 'One for each tier, in order. Replaces `pricePaise`.',
      }),
    imageId: z.uuid().nullable().default(null),
  })
  .meta({ id: 'AddOnInput' });

export type AddOnInput = z.output<typeof addOnInputSchema>;

/** An absent field keeps its stored value, also in a PUT, because released clients omit them. */
export const rateCardFieldsSchema = z
  .object({
    pricePerPersonPaise: adultPriceSchema.meta({
      description:
        "The first tier's adult price. Required without `tiers`, and ignored when `tiers` changes that price.",
    }),
    tiers: z
      .array(tierInputSchema)
      .min(1, 'Add a tier.')
      .max(MAX_TIER_COUNT, `Add at most ${MAX_TIER_COUNT} tiers.`)
      .meta({ description: 'The cheapest first.' }),
    addOns: z
      .array(addOnInputSchema)
      .max(MAX_ADD_ON_COUNT, `Add at most ${MAX_ADD_ON_COUNT} extras.`),
    freeUnderAge: z
      .int(`Enter an age from 0 to ${MIN_ADULT_AGE}.`)
      .min(0)
      .max(MIN_ADULT_AGE)
      .nullable(),
  })
  .partial();

export type RateCardFields = z.output<typeof rateCardFieldsSchema>;

export const staySchema = z
  .object({
    hotelId: z.string(),
    name: z.string(),
    location: z.string(),
    image: storedImageSchema.nullable(),
    nightCount: z.int(),
  })
  .meta({ id: 'Stay' });

export const tierSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    pricePerPersonPaise: z
      .int()
      .meta({ description: 'For an adult, with two sharing.' }),
    partyPrices: z.array(
      z.object({ minGuestCount: z.int(), pricePerPersonPaise: z.int() }),
    ),
    extraBedPaise: z.int().nullable(),
    childWithoutBedPaise: z.int().nullable(),
    singleSupplementPaise: z.int().nullable(),
    stays: z
      .array(staySchema)
      .meta({ description: 'In order, from the first night.' }),
  })
  .meta({
    id: 'Tier',
    description:
      'List prices. A null price is the adult price, and a null supplement is zero.',
  });

export const editableTierSchema = z
  .object({
    ...tierSchema.shape,
    stays: z.array(staySchema.pick({ hotelId: true, nightCount: true })),
  })
  .meta({ id: 'EditableTier' });

/** An element of `packages.tiers`. */
export type StoredTier = z.output<typeof editableTierSchema>;

export const addOnSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    unit: addOnUnitSchema,
    pricePaise: z.int(),
    tierPricesPaise: z.array(z.int()).nullable().meta({
      description: 'One for each tier, in order. Replaces `pricePaise`.',
    }),
    image: storedImageSchema.nullable(),
  })
  .meta({ id: 'AddOn' });

export const editableAddOnSchema = z
  .object({ ...addOnSchema.shape, imageId: z.string().nullable() })
  .meta({ id: 'EditableAddOn' });

/** An element of `packages.add_ons`. */
export type StoredAddOn = Omit<z.output<typeof editableAddOnSchema>, 'image'>;

export const packageSeasonSchema = z
  .object({
    name: z.string(),
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    surchargePercent: z.int(),
  })
  .meta({ id: 'PackageSeason' });
