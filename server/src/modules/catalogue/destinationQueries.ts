import {
  queryRows,
  sql,
  writeOneRow,
  type Database,
} from '../../database/query.ts';
import type { Destination } from './schemas.ts';

export interface DestinationRow extends Omit<Destination, 'picture'> {
  imageId: string | null;
}

export function listDestinationRows(
  database: Database,
): Promise<DestinationRow[]> {
  return queryRows(
    database,
    sql`
      SELECT id, name, highlights, lat, lon, altitude_metres, best_season,
        has_weather, image_id
      FROM destinations ORDER BY position`,
  );
}

export function updateDestinationImage(
  database: Database,
  destinationId: string,
  imageId: string,
): Promise<void> {
  return writeOneRow(
    database,
    sql`UPDATE destinations SET image_id = ${imageId} WHERE id = ${destinationId}`,
  );
}
