import {
  queryOneRow,
  queryOptionalRow,
  queryRows,
  sql,
  writeOneRow,
  writeRows,
  type Database,
} from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import type { CalendarDate } from '../../utils/calendarDates.ts';
import type { Season, SeasonInput, SeasonSummary } from './schemas.ts';

export function listSeasonRows(
  database: Database,
  packageId: string | undefined,
  today: CalendarDate,
): Promise<SeasonSummary[]> {
  return queryRows(
    database,
    sql`
      SELECT id, name, start_date, end_date, surcharge_percent,
        (SELECT count(*) FROM package_seasons WHERE season_id = seasons.id) AS package_count,
        id IN (SELECT season_id FROM package_seasons WHERE package_id = ${packageId}) AS has_package
      FROM seasons
      ORDER BY CASE WHEN end_date >= ${today} THEN start_date END, end_date DESC, id`,
  );
}

export function findSeason(
  database: Database,
  seasonId: string,
): Promise<Season | undefined> {
  return queryOptionalRow(
    database,
    sql`
      SELECT id, name, start_date, end_date, surcharge_percent,
        coalesce(package_ids, '{}') AS package_ids, coalesce(package_titles, '{}') AS package_titles
      FROM seasons, LATERAL (
        SELECT array_agg(id ORDER BY id) AS package_ids, array_agg(title ORDER BY id) AS package_titles
        FROM package_seasons JOIN packages ON packages.id = package_id
        WHERE season_id = seasons.id
      ) AS members
      WHERE id = ${seasonId}`,
  );
}

/** Locks first and reads second, so that `packageIds` includes the edit that it waited for. */
export async function findSeasonForUpdate(
  transaction: Transaction,
  seasonId: string,
): Promise<Season | undefined> {
  await queryRows(
    transaction,
    sql`SELECT FROM seasons WHERE id = ${seasonId} FOR UPDATE`,
  );
  return findSeason(transaction, seasonId);
}

/** Returns the number of `packageIds` that exist. */
export async function lockPackages(
  transaction: Transaction,
  packageIds: string[],
): Promise<number> {
  const rows = await queryRows(
    transaction,
    sql`SELECT FROM packages WHERE id = ANY (${packageIds}) ORDER BY id FOR NO KEY UPDATE`,
  );
  return rows.length;
}

export interface SeasonOverlap extends Pick<
  Season,
  'name' | 'startDate' | 'endDate'
> {
  packageTitle: string;
}

export function findOverlappingSeason(
  database: Database,
  { startDate, endDate, packageIds }: SeasonInput,
  editedSeasonId?: string,
): Promise<SeasonOverlap | undefined> {
  return queryOptionalRow(
    database,
    sql`
      SELECT name, start_date, end_date, title AS package_title
      FROM package_seasons
      JOIN seasons ON seasons.id = season_id
      JOIN packages ON packages.id = package_id
      WHERE package_id = ANY (${packageIds}) AND season_id IS DISTINCT FROM ${editedSeasonId}
        AND start_date <= ${endDate} AND end_date >= ${startDate}
      ORDER BY start_date, title LIMIT 1`,
  );
}

export function insertSeason(
  database: Database,
  input: SeasonInput,
): Promise<{ id: string }> {
  return queryOneRow(
    database,
    sql`
      INSERT INTO seasons (name, start_date, end_date, surcharge_percent)
      VALUES (${input.name}, ${input.startDate}, ${input.endDate}, ${input.surchargePercent})
      RETURNING id`,
  );
}

export function updateSeasonRow(
  database: Database,
  seasonId: string,
  input: SeasonInput,
): Promise<void> {
  return writeOneRow(
    database,
    sql`
      UPDATE seasons SET (name, start_date, end_date, surcharge_percent) =
        (${input.name}, ${input.startDate}, ${input.endDate}, ${input.surchargePercent})
      WHERE id = ${seasonId}`,
  );
}

export async function replaceSeasonPackages(
  database: Database,
  seasonId: string,
  packageIds: string[],
): Promise<void> {
  await writeRows(
    database,
    sql`
      WITH removed AS (
        DELETE FROM package_seasons WHERE season_id = ${seasonId} AND package_id <> ALL (${packageIds})
      )
      INSERT INTO package_seasons (package_id, season_id)
      SELECT unnest(${packageIds}::uuid[]), ${seasonId}
      ON CONFLICT DO NOTHING`,
  );
}

export function deleteSeasonRow(
  database: Database,
  seasonId: string,
): Promise<void> {
  return writeOneRow(database, sql`DELETE FROM seasons WHERE id = ${seasonId}`);
}
