import type { Context } from '../../context.ts';
import { getCreationKey, toPage, type Page } from '../../http/pagination.ts';
import { createReadCoalescer } from '../../utils/readCoalescer.ts';
import { buildPackageSummary } from './packageSummary.ts';
import type { PackageSummary } from './schemas.ts';
import { listMatchingPackages } from './searchQueries.ts';
import type { BudgetFit, PackagePage, PackageSearch } from './searchSchemas.ts';
import { listStaffPackageRows } from './staffPackageQueries.ts';
import type { StaffPackageSearch } from './staffSchemas.ts';

const coalesceSearch = createReadCoalescer<PackagePage>();

export function searchPackages(
  context: Context,
  search: PackageSearch,
): Promise<PackagePage> {
  const key = context.config.databaseUrl + JSON.stringify(search);
  return coalesceSearch(key, () => readPackagePage(context, search));
}

async function readPackagePage(
  { pool, clock, config }: Context,
  search: PackageSearch,
): Promise<PackagePage> {
  const rows = await listMatchingPackages(pool, search, clock.now());
  const page = toPage(rows, ({ sortKey, id }) => ({ sortKey, id }));
  return {
    items: page.items.map((row) =>
      addBudgetFit(buildPackageSummary(config, row), search),
    ),
    nextCursor: page.nextCursor,
    totalCount: rows[0]?.totalCount ?? 0,
  };
}

export async function searchStaffPackages(
  { pool, clock, config }: Context,
  search: StaffPackageSearch,
): Promise<Page<PackageSummary>> {
  const rows = await listStaffPackageRows(pool, search, clock.now());
  const { items, nextCursor } = toPage(rows, getCreationKey);
  return {
    items: items.map((row) => buildPackageSummary(config, row)),
    nextCursor,
  };
}

function addBudgetFit(
  summary: PackageSummary,
  { budgetPaise, travellers = 1 }: PackageSearch,
): PackageSummary & { budget?: BudgetFit } {
  if (budgetPaise === undefined) return summary;
  const totalPaise = summary.pricePerPersonPaise * travellers;
  return {
    budget: { totalPaise, remainingPaise: budgetPaise - totalPaise },
    ...summary,
  };
}
