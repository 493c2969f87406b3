import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { expectedValuesSchema } from '../../../http/editConflicts.ts';
import { createTextSchema } from '../../../http/inputSchemas.ts';
import {
  LATITUDE_RANGE,
  LONGITUDE_RANGE,
  OUTSIDE_INDIA_MESSAGE,
} from '../../../shared/coordinates.ts';

const MAX_DESTINATION_ID_LENGTH = 40;

export const destinationParamsSchema = z.object({
  id: createTextSchema(MAX_DESTINATION_ID_LENGTH),
});

const destinationFieldsSchema = z.object({
  name: createTextSchema(30).min(1, 'Enter the name.'),
  alternativeNames: z
    .array(createTextSchema(30).min(1))
    .max(12)
    .overwrite(uniq)
    .meta({
      description: 'Other spellings and scripts that search accepts.',
    }),
  highlights: z
    .array(createTextSchema(40).min(1))
    .min(1, 'Add at least one highlight.')
    .max(8)
    .overwrite(uniq),
  lat: z
    .number(OUTSIDE_INDIA_MESSAGE)
    .min(LATITUDE_RANGE.min)
    .max(LATITUDE_RANGE.max),
  lon: z
    .number(OUTSIDE_INDIA_MESSAGE)
    .min(LONGITUDE_RANGE.min)
    .max(LONGITUDE_RANGE.max),
  altitudeMetres: z
    .int('Enter a height from 0 to 9,000 metres.')
    .min(0)
    .max(9000),
  bestSeason: createTextSchema(60).min(1, 'Say when to go.'),
  imageId: z.uuid().nullable(),
});

export const destinationInputSchema = destinationFieldsSchema
  .partial({ alternativeNames: true, imageId: true })
  .meta({ id: 'DestinationInput' });

export type DestinationInput = z.output<typeof destinationInputSchema>;

export const destinationChangesSchema = destinationFieldsSchema
  .partial()
  .extend({ expected: expectedValuesSchema })
  .meta({ id: 'DestinationChanges' });

export type DestinationChanges = z.output<typeof destinationChangesSchema>;
