import type { Context } from '../../context.ts';
import { buildOptionalPicture } from '../media/pictures.ts';
import { listDestinationRows } from './destinationQueries.ts';
import type { Destination } from './schemas.ts';

export async function listDestinations({
  pool,
  config,
}: Context): Promise<Destination[]> {
  const rows = await listDestinationRows(pool);
  return rows.map((row) => ({
    ...row,
    picture: buildOptionalPicture(config, row.imageId),
  }));
}
