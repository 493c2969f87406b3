import {
  queryOptionalRow,
  queryRows,
  sql,
  writeOneRow,
  writeRows,
  type Database,
  type Sql,
} from '../../../database/query.ts';
import type { Transaction } from '../../../database/transaction.ts';
import type { Destination } from '../schemas.ts';
import type { DestinationInput } from './destinationSchemas.ts';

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

/** Waits for a package that is being saved with the destination. */
export function findDestinationForUpdate(
  transaction: Transaction,
  destinationId: string,
): Promise<DestinationRow | undefined> {
  return queryOptionalRow(
    transaction,
    sql`
      SELECT ${destinationColumns} FROM destinations WHERE id = ${destinationId}
      FOR UPDATE`,
  );
}

/** Serialises the writes of destinations, whose names and positions are checked across rows. */
export async function lockDestinations(
  transaction: Transaction,
): Promise<void> {
  await writeRows(
    transaction,
    sql`LOCK destinations IN SHARE ROW EXCLUSIVE MODE`,
  );
}

const inputColumns = sql`
  name, alternative_names, highlights, lat, lon, altitude_metres, best_season, image_id`;

/** In the order of `inputColumns`. */
function buildInputValues(input: DestinationInput): Sql {
  return sql`
    ${input.name}, ${input.alternativeNames ?? []}, ${input.highlights}, ${input.lat},
    ${input.lon}, ${input.altitudeMetres}, ${input.bestSeason}, ${input.imageId}`;
}

export function insertDestination(
  database: Database,
  destinationId: string,
  input: DestinationInput,
): Promise<void> {
  return writeOneRow(
    database,
    sql`
      INSERT INTO destinations (id, position, has_weather, ${inputColumns})
      VALUES (
        ${destinationId}, (SELECT max(position) + 1 FROM destinations), false,
        ${buildInputValues(input)}
      )`,
  );
}

export function updateDestinationRow(
  database: Database,
  row: DestinationRow,
): Promise<void> {
  return writeOneRow(
    database,
    sql`UPDATE destinations SET (${inputColumns}) = (${buildInputValues(row)}) WHERE id = ${row.id}`,
  );
}

export async function isDestinationUsed(
  database: Database,
  destinationId: string,
): Promise<boolean> {
  const row = await queryOptionalRow(
    database,
    sql`
      SELECT WHERE EXISTS (SELECT FROM packages WHERE destination_ids @> ${[destinationId]})
        OR EXISTS (SELECT FROM advisories WHERE destination_id = ${destinationId})
        -- For an EXISTS, PostgreSQL expects an early match and scans the table in place of the index.
        OR (SELECT count(*) > 0 FROM booking_terms WHERE destination_ids @> ${[destinationId]})`,
  );
  return row !== undefined;
}

export function deleteDestinationRow(
  database: Database,
  destinationId: string,
): Promise<void> {
  return writeOneRow(
    database,
    sql`DELETE FROM destinations WHERE id = ${destinationId}`,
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
