import { empty, queryRows, sql, type Database } from '../../database/query.ts';
import { PAGE_QUERY_LIMIT } from '../../http/pagination.ts';
import {
  buildPackageSummaryJoins,
  packageSummaryColumns,
  type PackageSummaryRow,
} from './packageQueries.ts';
import type { PackageSearch } from './searchSchemas.ts';

interface MatchingPackageRow extends PackageSummaryRow {
  sortKey: number;
  totalCount: number;
}

// Featured packages first, then by the sum of their ratings.
const recommendedSortKey = sql`-(featured::int * 1e9 + rating_sum)::float`;

export function listMatchingPackages(
  database: Database,
  { category, cursor }: PackageSearch,
  now: Date,
): Promise<MatchingPackageRow[]> {
  return queryRows(
    database,
    sql`
      WITH matches AS (
        SELECT id, ${recommendedSortKey} AS sort_key FROM packages
        WHERE active ${category ? sql`AND category = ${category}` : empty}
      ), page AS (
        SELECT id, sort_key FROM matches
        ${cursor ? sql`WHERE (sort_key, id) > (${cursor.sortKey}, ${cursor.id})` : empty}
        ORDER BY sort_key, id LIMIT ${PAGE_QUERY_LIMIT}
      )
      SELECT ${packageSummaryColumns}, page.sort_key,
        (SELECT count(*) FROM matches) AS total_count
      FROM page JOIN packages USING (id) ${buildPackageSummaryJoins(now)}
      ORDER BY page.sort_key, page.id`,
  );
}
