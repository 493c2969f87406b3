import { sql, writeRows } from '../../../database/query.ts';
import type { Transaction } from '../../../database/transaction.ts';

/** The share lock makes an edit of a season wait, and then check the new package too. */
export async function copySeasons(
  transaction: Transaction,
  sourcePackageId: string,
  newPackageId: string,
): Promise<void> {
  await writeRows(
    transaction,
    sql`
      INSERT INTO package_seasons (package_id, season_id)
      SELECT ${newPackageId}, season_id
      FROM package_seasons JOIN seasons ON seasons.id = season_id
      WHERE package_id = ${sourcePackageId} FOR SHARE`,
  );
}
