import { z } from 'zod';
import { instantSchema } from '../../http/inputSchemas.ts';
import { createCursorSchema } from '../../http/pagination.ts';
import { storedImageSchema } from '../media/schemas.ts';
import { expectedValuesSchema } from '../../http/editConflicts.ts';

export const dealInputSchema = z
  .object({
    packageId: z.uuid('Choose a package.'),
    discountPct: z.int('Enter a discount from 1% to 90%.').min(1).max(90),
    startsAt: instantSchema,
    endsAt: instantSchema,
  })
  .meta({ id: 'DealInput' });

export type DealInput = z.output<typeof dealInputSchema>;

export const dealChangesSchema = dealInputSchema
  .partial()
  .extend({ expected: expectedValuesSchema })
  .meta({ id: 'DealChanges' });

export type DealChanges = z.output<typeof dealChangesSchema>;

export const flashDealSchema = z
  .object({
    id: z.string(),
    packageId: z.string(),
    packageTitle: z.string(),
    isPackageActive: z.boolean(),
    cover: storedImageSchema.nullable(),
    discountPct: z.int(),
    startsAt: z.date(),
    endsAt: z.date(),
    status: z.enum(['scheduled', 'active', 'ended']),
    pricePerPersonPaise: z.int().meta({ description: 'The list price.' }),
    dealPricePerPersonPaise: z.int(),
  })
  .meta({ id: 'FlashDeal' });

export type FlashDeal = z.output<typeof flashDealSchema>;

export const dealListQuerySchema = z.object({
  packageId: z.uuid().optional(),
  period: z
    .enum(['current', 'past'])
    .default('current')
    .meta({ description: '`current` has the active and the scheduled deals.' }),
  cursor: createCursorSchema(z.object({ endsAt: instantSchema, id: z.uuid() })),
});

export type DealListQuery = z.output<typeof dealListQuerySchema>;

export const dealTickEventSchema = z
  .object({ type: z.literal('deal:tick'), serverTime: z.iso.datetime() })
  .meta({ id: 'DealTickEvent' });
