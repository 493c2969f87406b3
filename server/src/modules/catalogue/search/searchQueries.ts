import { buildKeysetClauses } from '../../../database/keyset.ts';
import {
  empty,
  join,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../../database/query.ts';
import type { NearMiss, SearchFilters } from '../../../shared/searchParts.ts';
import type { SearchTerm } from '../../../shared/searchTerms.ts';
import {
  buildFirstOpenDate,
  offerJoin,
} from '../departures/availabilityQueries.ts';
import {
  buildActiveDealJoin,
  buildIsBookable,
  buildOnSaleCondition,
  buildUnbookableReason,
} from '../departures/departureQueries.ts';
import {
  buildPackageSummaryJoins,
  packageSummaryColumns,
  type PackageSummaryRow,
} from '../packages/packageQueries.ts';
import type {
  Availability,
  PackageSearch,
  PackageSort,
} from './searchSchemas.ts';
import { buildTermCondition, buildTextMatchJoin } from './searchTextQueries.ts';

/** A search request after its phrase is parsed. A package must match every filter and term. */
export interface ResolvedSearch {
  parameters: PackageSearch;
  phraseFilters: SearchFilters;
  terms: SearchTerm[];
}

interface NearMissSearch {
  fixedFilters: PackageSearch;
  filters: SearchFilters[];
  terms: SearchTerm[];
}

export interface MatchingPackageRow extends PackageSummaryRow {
  sortKey: number[];
  totalCount: number;
  /** This and the properties below are selected only with a budget. */
  budgetAvailability?: Availability;
  /** For `travellers` adults, at the first tier's list prices. */
  adultTotalPaise?: number;
  bookableCount?: number;
}

// Integer division rounds down to the rupee, as calculateDealPrice does.
const currentPrice = sql`
  coalesce(price_per_person_paise * (100 - discount_pct) / 10000 * 100, price_per_person_paise)`;

function buildAdultTotal(adultCount = 1): Sql {
  return sql`adult_totals_paise[${adultCount}]`;
}

/** An array of integers whose ascending order is the requested order. */
function buildSortKey(
  { budgetPaise, travellers, sort }: PackageSearch,
  hasTerms: boolean,
): Sql {
  const price = budgetPaise ? buildAdultTotal(travellers) : currentPrice;
  const textRank = hasTerms ? sql`text_match.rank` : sql`0`;
  const sortKeys: Record<PackageSort, Sql> = {
    recommended: sql`-${textRank}, -featured::int, -rating_sum`,
    price_asc: price,
    price_desc: sql`-${price}`,
    days_asc: sql`days`,
    days_desc: sql`-days`,
    // By the average to two decimals, then by the number of ratings.
    rating: sql`-rating_sum * 100 / greatest(rating_count, 1), -rating_count`,
  };
  const keys = budgetPaise
    ? sql`(NOT is_bookable)::int, ${sortKeys[sort ?? 'price_asc']}`
    : sortKeys[sort ?? 'recommended'];
  return sql`ARRAY[${keys}]::bigint[]`;
}

function listFilterConditions(search: PackageSearch): Sql[] {
  const { budgetPaise, travellers, destinationId, dealOnly } = search;
  const filters: [value: unknown, condition: Sql][] = [
    [search.category, sql`category = ${search.category}`],
    [search.featured, sql`featured = ${search.featured}`],
    [search.minDays, sql`days >= ${search.minDays}`],
    [search.maxDays, sql`days <= ${search.maxDays}`],
    [search.minPricePaise, sql`${currentPrice} >= ${search.minPricePaise}`],
    [search.maxPricePaise, sql`${currentPrice} <= ${search.maxPricePaise}`],
    [budgetPaise, sql`${buildAdultTotal(travellers)} <= ${budgetPaise}`],
    [destinationId || undefined, sql`${destinationId} = ANY (destination_ids)`],
    [dealOnly || undefined, sql`discount_pct IS NOT NULL`],
  ];
  return filters
    .filter(([value]) => value !== undefined)
    .map(([, condition]) => condition);
}

function dependsOnDeals(search: PackageSearch): boolean {
  return (
    search.dealOnly === true ||
    search.minPricePaise !== undefined ||
    search.maxPricePaise !== undefined ||
    search.sort === 'price_asc' ||
    search.sort === 'price_desc'
  );
}

function hasDateFilter(search: PackageSearch): boolean {
  return Boolean(search.minStartDate ?? search.maxStartDate);
}

/** The joins that the conditions and the order of `searches` need. */
function buildFilterJoins(searches: PackageSearch[], now: Date): Sql {
  return sql`
    ${searches.some(dependsOnDeals) ? buildActiveDealJoin(now) : empty}
    ${searches.some(hasDateFilter) ? offerJoin : empty}`;
}

function buildStartDateCondition(search: PackageSearch, now: Date): Sql {
  if (!hasDateFilter(search)) return sql`true`;
  const { minStartDate, maxStartDate } = search;
  // Uncorrelated, so that it reads only the departures between the dates, once.
  return sql`(
    packages.id IN (
      SELECT package_id FROM departures JOIN packages ON packages.id = package_id
      WHERE seats_booked < seats_total
        AND start_date >= ${minStartDate ?? '-infinity'}
        AND start_date <= ${maxStartDate ?? 'infinity'}
        AND ${buildOnSaleCondition(now)}
    ) OR ${buildFirstOpenDate(now, minStartDate, maxStartDate)} IS NOT NULL
  )`;
}

function buildFilterCondition(filters: PackageSearch, now: Date): Sql {
  return join(
    [...listFilterConditions(filters), buildStartDateCondition(filters, now)],
    ' AND ',
  );
}

/** The fragments that a budget adds to the statement of `listMatchingPackages`. */
interface BudgetClauses {
  matchJoin: Sql;
  matchColumns: Sql;
  pageColumns: Sql;
}

function buildBudgetClauses(
  { budgetPaise, travellers = 1 }: PackageSearch,
  now: Date,
): BudgetClauses {
  if (!budgetPaise)
    return { matchJoin: empty, matchColumns: empty, pageColumns: empty };
  return {
    // Without OFFSET 0, PostgreSQL evaluates `is_bookable` again for the sort key.
    matchJoin: sql`
      CROSS JOIN LATERAL (
        SELECT ${buildIsBookable(travellers, now)} AS is_bookable OFFSET 0
      ) AS party_fit`,
    matchColumns: sql`, is_bookable`,
    pageColumns: sql`,
      ${buildAdultTotal(travellers)} AS adult_total_paise,
      CASE WHEN page.is_bookable THEN 'bookable' ELSE ${buildUnbookableReason(now)} END
        AS budget_availability,
      (SELECT count(*) FROM matches WHERE is_bookable) AS bookable_count`,
  };
}

export function listMatchingPackages(
  database: Database,
  { parameters, phraseFilters, terms }: ResolvedSearch,
  now: Date,
): Promise<MatchingPackageRow[]> {
  const search = { ...phraseFilters, ...parameters };
  const { cursor, sort, minStartDate, maxStartDate } = search;
  const budget = buildBudgetClauses(parameters, now);
  const { isAfterCursor, orderAndLimit } = buildKeysetClauses(
    'ascending',
    { sortKey: sql`sort_key`, id: sql`id` },
    cursor,
  );
  // Preparing each combination would keep thousands of plans on every connection.
  const isRefined =
    listFilterConditions(search).length > 1 ||
    [sort, minStartDate, maxStartDate].some(Boolean);
  return queryRows(
    database,
    sql`
      WITH matches AS (
        SELECT packages.id, ${buildSortKey(search, terms.length > 0)} AS sort_key
          ${budget.matchColumns}
        FROM packages ${buildTextMatchJoin(terms)}
        ${buildFilterJoins([parameters, phraseFilters], now)} ${budget.matchJoin}
        WHERE active AND ${buildFilterCondition(parameters, now)}
          AND ${buildFilterCondition(phraseFilters, now)}
      ), page AS (
        SELECT * FROM matches WHERE ${isAfterCursor} ${orderAndLimit}
      )
      SELECT ${packageSummaryColumns}, to_json(page.sort_key) AS sort_key,
        (SELECT count(*) FROM matches) AS total_count ${budget.pageColumns}
      FROM page JOIN packages USING (id)
      ${buildPackageSummaryJoins(now, minStartDate)}
      ORDER BY page.sort_key, page.id`,
    { forceCustomPlan: isRefined },
  );
}

/** Groups the packages that pass `fixedFilters` by which `filters` and `terms` they meet. */
export function listNearMisses(
  database: Database,
  { fixedFilters, filters, terms }: NearMissSearch,
  now: Date,
): Promise<NearMiss[]> {
  const conditions = [
    ...filters.map((filter) => buildFilterCondition(filter, now)),
    ...terms.map(buildTermCondition),
  ];
  return queryRows(
    database,
    sql`
      SELECT ARRAY[${join(conditions)}] AS is_part_met, count(*) AS package_count
      FROM packages ${buildFilterJoins(filters, now)}
      WHERE active AND ${buildFilterCondition(fixedFilters, now)}
      GROUP BY 1 ORDER BY 1`,
    { forceCustomPlan: true },
  );
}
