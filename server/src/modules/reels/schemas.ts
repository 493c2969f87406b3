import { z } from 'zod';
import { createTextSchema } from '../../http/inputSchemas.ts';
import { creationCursorSchema } from '../../http/pagination.ts';
import { packageSummarySchema } from '../catalogue/schemas.ts';
import { storedImageSchema } from '../media/schemas.ts';
import { expectedValuesSchema } from '../../http/editConflicts.ts';

const reelFieldsSchema = z.object({
  videoId: z.uuid('Choose a video.'),
  coverImageId: z.uuid().nullable(),
  title: createTextSchema(60),
  caption: createTextSchema(200).min(1, 'Write a caption.'),
  packageId: z.uuid().nullable(),
});

const reelFields = reelFieldsSchema.shape;

export const reelInputSchema = reelFieldsSchema
  .extend({
    coverImageId: reelFields.coverImageId.default(null),
    title: reelFields.title.default(''),
    packageId: reelFields.packageId.default(null),
  })
  .meta({ id: 'ReelInput' });

export type ReelInput = z.output<typeof reelInputSchema>;

export const reelChangesSchema = reelFieldsSchema
  .partial()
  .extend({ expected: expectedValuesSchema })
  .meta({ id: 'ReelChanges' });

export type ReelChanges = z.output<typeof reelChangesSchema>;

export const reelSchema = z
  .object({
    id: z.string(),
    videoId: z.string(),
    videoUrl: z.string(),
    cover: storedImageSchema.nullable(),
    thumbUrl: z
      .string()
      .nullable()
      .meta({ description: "The reel's cover, or else the package's." }),
    title: z.string(),
    caption: z.string(),
    packageId: z.string().nullable(),
    travelPackage: packageSummarySchema.nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'Reel' });

export type Reel = z.output<typeof reelSchema>;

export const editableReelSchema = z
  .object({
    ...reelSchema.shape,
    videoSizeBytes: z
      .int()
      .nullable()
      .meta({ description: 'Null when the file cannot be read.' }),
  })
  .meta({ id: 'EditableReel' });

export type EditableReel = z.output<typeof editableReelSchema>;

export const reelListQuerySchema = z.object({ cursor: creationCursorSchema });
