import type { Config } from '../../../config.ts';
import type { Context } from '../../../context.ts';
import { buildArtwork } from '../../media/artwork.ts';
import { buildOptionalImage } from '../../media/images.ts';
import {
  listDestinationRows,
  type DestinationRow,
} from './destinationQueries.ts';
import type { Destination } from '../schemas.ts';
import { NotFoundError } from '../../../http/errors.ts';

export function buildDestination(
  config: Config,
  row: DestinationRow,
): Destination {
  return {
    ...row,
    picture: buildOptionalImage(config, row.imageId),
    artwork: buildArtwork(config, row.id),
  };
}

export async function listDestinations({
  pool,
  config,
}: Context): Promise<Destination[]> {
  const rows = await listDestinationRows(pool);
  return rows.map((row) => buildDestination(config, row));
}

export async function getDestination(
  context: Context,
  destinationId: string,
): Promise<Destination> {
  const destinations = await listDestinations(context);
  const destination = destinations.find(({ id }) => id === destinationId);
  if (!destination) throw new NotFoundError('notFound.destination');
  return destination;
}
