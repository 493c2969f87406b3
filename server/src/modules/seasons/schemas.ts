import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { expectedValuesSchema } from '../../http/editConflicts.ts';
import {
  calendarDateSchema,
  createTextSchema,
} from '../../http/inputSchemas.ts';
import { packageSeasonSchema } from '../catalogue/rateCards/rateCardSchemas.ts';

const MAX_SURCHARGE_PERCENT = 200;
const MAX_PACKAGE_COUNT = 500;
const PERCENT_MESSAGE = `Enter a whole percentage from 1 to ${MAX_SURCHARGE_PERCENT}.`;

export const seasonInputSchema = z
  .object({
    name: createTextSchema(40).min(1, 'Name this season.'),
    startDate: calendarDateSchema.meta({ description: 'The first night.' }),
    endDate: calendarDateSchema.meta({ description: 'The last night.' }),
    surchargePercent: z
      .int(PERCENT_MESSAGE)
      .min(1, PERCENT_MESSAGE)
      .max(MAX_SURCHARGE_PERCENT, PERCENT_MESSAGE),
    packageIds: z
      .array(z.uuid())
      .min(1, 'Choose at least one package.')
      .max(MAX_PACKAGE_COUNT)
      .overwrite(uniq),
  })
  .meta({ id: 'SeasonInput' });

export type SeasonInput = z.output<typeof seasonInputSchema>;

export const seasonChangesSchema = seasonInputSchema
  .partial()
  .extend({ expected: expectedValuesSchema })
  .meta({ id: 'SeasonChanges' });

export type SeasonChanges = z.output<typeof seasonChangesSchema>;

export const seasonSchema = z
  .object({
    id: z.string(),
    ...packageSeasonSchema.shape,
    packageIds: z.array(z.string()),
    packageTitles: z
      .array(z.string())
      .meta({ description: 'In the order of `packageIds`.' }),
  })
  .meta({ id: 'Season' });

export type Season = z.output<typeof seasonSchema>;

export const seasonListRequestSchema = z.object({
  packageId: z.uuid().optional(),
});

export const seasonSummarySchema = z
  .object({
    id: z.string(),
    ...packageSeasonSchema.shape,
    packageCount: z.int(),
    hasPackage: z.boolean().meta({
      description: "Whether it applies to the request's `packageId`.",
    }),
  })
  .meta({ id: 'SeasonSummary' });

export type SeasonSummary = z.output<typeof seasonSummarySchema>;
