import { z } from 'zod';

export const pictureSchema = z
  .object({
    id: z.string(),
    thumbUrl: z.string(),
    cardUrl: z.string(),
    fullUrl: z.string(),
  })
  .meta({ id: 'Picture' });

export type Picture = z.output<typeof pictureSchema>;

export const videoSchema = z
  .object({ id: z.string(), url: z.string() })
  .meta({ id: 'Video' });

export type Video = z.output<typeof videoSchema>;
