import { z } from 'zod';

export const storedImageSchema = z
  .object({
    id: z.string(),
    thumbUrl: z.string(),
    cardUrl: z.string(),
    fullUrl: z.string(),
  })
  .meta({ id: 'StoredImage' });

export type StoredImage = z.output<typeof storedImageSchema>;

export const videoSchema = z
  .object({ id: z.string(), url: z.string() })
  .meta({ id: 'Video' });

export type Video = z.output<typeof videoSchema>;
