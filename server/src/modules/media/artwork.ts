import { join } from 'node:path';
import type { Config } from '../../config.ts';
import { sql } from '../../database/query.ts';
import { GATEWAY_DESTINATION_ID } from '../../shared/artwork.ts';
import { buildStoredImage } from './images.ts';
import type { StoredImage } from './schemas.ts';

/** Laid out like `MEDIA_DIRECTORY`, with one illustration for each destination. */
export const ARTWORK_MEDIA_DIRECTORY = join(
  import.meta.dirname,
  '../../../public/media',
);

const IMAGE_ID_PREFIX = 'artwork-';

/** The id of the first image of `packages`, or else of its artwork. */
export const packageCoverId = sql`coalesce(
  packages.image_ids[1]::text,
  ${IMAGE_ID_PREFIX} || coalesce(
    (array_remove(packages.destination_ids, ${GATEWAY_DESTINATION_ID}))[1],
    ${GATEWAY_DESTINATION_ID}
  )
)`;

export function buildArtwork(
  config: Config,
  destinationId: string,
): StoredImage {
  return buildStoredImage(config, IMAGE_ID_PREFIX + destinationId);
}
