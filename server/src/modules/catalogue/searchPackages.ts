import type { Context } from '../../context.ts';
import { toPage } from '../../http/pagination.ts';
import { buildPackageSummary } from './packageSummary.ts';
import { listMatchingPackages } from './searchQueries.ts';
import type { PackagePage, PackageSearch } from './searchSchemas.ts';

export async function searchPackages(
  { pool, clock, config }: Context,
  search: PackageSearch,
): Promise<PackagePage> {
  const rows = await listMatchingPackages(pool, search, clock.now());
  const page = toPage(rows, ({ sortKey, id }) => ({ sortKey, id }));
  return {
    items: page.items.map((row) => buildPackageSummary(config, row)),
    nextCursor: page.nextCursor,
    totalCount: rows[0]?.totalCount ?? 0,
  };
}
