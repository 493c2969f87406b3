import { access } from 'node:fs/promises';
import { join } from 'node:path';
import type { Config } from '../../config.ts';
import { InvalidInputError } from '../../http/errors.ts';
import { getImagePath } from './images.ts';

/** Accepts an absent `imageId`. `fieldPath` locates the error in the request. */
export async function assertImageExists(
  config: Config,
  imageId: string | null | undefined,
  fieldPath: string,
): Promise<void> {
  if (!imageId) return;
  try {
    await access(join(config.mediaDirectory, getImagePath(imageId, 'full')));
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
    throw new InvalidInputError({
      [fieldPath]: "We couldn't find that photo. Upload it again.",
    });
  }
}
