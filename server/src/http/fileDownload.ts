import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Response } from 'express';
import { z } from 'zod';

/** As a route's `response`, sends a file whose type follows from its name. */
export const fileDownloadSchema = z.object({
  fileName: z.string(),
  content: z.instanceof(Readable),
});

export type FileDownload = z.output<typeof fileDownloadSchema>;

export function sendFileDownload(
  response: Response,
  { fileName, content }: FileDownload,
): Promise<void> {
  return pipeline(content, response.attachment(fileName));
}
