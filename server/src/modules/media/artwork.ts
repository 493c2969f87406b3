import { join } from 'node:path';
import type { Config } from '../../config.ts';
import { sql } from '../../database/query.ts';
import {
  GATEWAY_DESTINATION_ID,
  ILLUSTRATED_DESTINATION_IDS,
} from '../../shared/artwork.ts';
import { buildStoredImage } from './images.ts';
import type { StoredImage } from './schemas.ts';

/** Laid out like `MEDIA_DIRECTORY`, with one illustration for each of ILLUSTRATED_DESTINATION_IDS. */
export const ARTWORK_MEDIA_DIRECTORY = join(
  import.meta.dirname,
  '../../../public/media',
);

const IMAGE_ID_PREFIX = 'artwork-';

/** Its meadow shows no landmark, so it can stand for a destination that staff added. */
const FALLBACK_DESTINATION_ID = 'doodhpathri';

const coverDestinationId = sql`coalesce(
  (array_remove(packages.destination_ids, ${GATEWAY_DESTINATION_ID}))[1], ${GATEWAY_DESTINATION_ID}
)`;

/** The id of the first image of `packages`, or else of its artwork. */
export const packageCoverId = sql`coalesce(
  packages.image_ids[1]::text,
  ${IMAGE_ID_PREFIX} || CASE WHEN ${coverDestinationId} = ANY (${ILLUSTRATED_DESTINATION_IDS})
    THEN ${coverDestinationId} ELSE ${FALLBACK_DESTINATION_ID} END
)`;

export function buildArtwork(
  config: Config,
  destinationId: string,
): StoredImage {
  const illustratedId = ILLUSTRATED_DESTINATION_IDS.includes(destinationId)
    ? destinationId
    : FALLBACK_DESTINATION_ID;
  return buildStoredImage(config, IMAGE_ID_PREFIX + illustratedId);
}
