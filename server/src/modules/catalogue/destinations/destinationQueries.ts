import {
  queryOneRow,
  queryOptionalRow,
  queryRows,
  sql,
  writeOneRow,
  type Database,
} from '../../../database/query.ts';
import type { Transaction } from '../../../database/transaction.ts';
import type { Destination } from '../schemas.ts';
import type { DestinationChanges } from '../staffSchemas.ts';

export interface DestinationRow extends Omit<
  Destination,
  'picture' | 'artwork'
> {
  imageId: string | null;
}

const destinationColumns = sql`
  id, name, alternative_names, highlights, lat, lon, altitude_metres, best_season,
  has_weather, image_id`;

export function listDestinationRows(
  database: Database,
): Promise<DestinationRow[]> {
  return queryRows(
    database,
    sql`SELECT ${destinationColumns} FROM destinations ORDER BY position`,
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

export function findDestinationForUpdate(
  transaction: Transaction,
  destinationId: string,
): Promise<DestinationRow | undefined> {
  return queryOptionalRow(
    transaction,
    sql`
      SELECT ${destinationColumns} FROM destinations WHERE id = ${destinationId}
      FOR NO KEY UPDATE`,
  );
}

export function updateDestinationRow(
  database: Database,
  destinationId: string,
  { highlights, imageId }: DestinationChanges,
): Promise<DestinationRow> {
  return queryOneRow(
    database,
    sql`
      UPDATE destinations SET highlights = coalesce(${highlights}, highlights),
        image_id = ${imageId === undefined ? sql`image_id` : imageId}
      WHERE id = ${destinationId}
      RETURNING ${destinationColumns}`,
  );
}

export async function listDestinationIdsForKeyShare(
  transaction: Transaction,
  destinationIds: string[],
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    transaction,
    sql`SELECT id FROM destinations WHERE id = ANY (${destinationIds}) FOR KEY SHARE`,
  );
  return rows.map(({ id }) => id);
}
