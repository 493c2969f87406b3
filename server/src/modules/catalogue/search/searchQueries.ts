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
import { buildFirstOpenDate } from '../departures/availabilityQueries.ts';
import {
  buildActiveDealJoin,
  buildAvailability,
  buildOnSaleCondition,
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
  /** Null without a budget. */
  budgetAvailability: Availability | null;
  /** For `travellers` adults, at the first tier's list prices. */
  adultTotalPaise: number;
  totalCount: number;
  bookableCount: number;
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
    ? sql`(availability <> 'bookable')::int, ${sortKeys[sort ?? 'price_asc']}`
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

function buildStartDateCondition(
  { minStartDate, maxStartDate }: PackageSearch,
  now: Date,
): Sql {
  if (!minStartDate && !maxStartDate) return sql`true`;
  // Uncorrelated, so that the closures are read once and not for each departure.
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

export function listMatchingPackages(
  database: Database,
  { parameters, phraseFilters, terms }: ResolvedSearch,
  now: Date,
): Promise<MatchingPackageRow[]> {
  const search = { ...phraseFilters, ...parameters };
  const { cursor, sort, minStartDate, maxStartDate } = search;
  const availability = parameters.budgetPaise
    ? buildAvailability(parameters.travellers ?? 1, now)
    : sql`NULL::text`;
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
        SELECT packages.id, availability,
          ${buildSortKey(search, terms.length > 0)} AS sort_key
        FROM packages ${buildTextMatchJoin(terms)}
        CROSS JOIN LATERAL (SELECT ${availability} AS availability) AS party_fit
        ${dependsOnDeals(search) ? buildActiveDealJoin(now) : empty}
        WHERE active AND ${buildFilterCondition(parameters, now)}
          AND ${buildFilterCondition(phraseFilters, now)}
      ), page AS (
        SELECT id, sort_key, availability FROM matches
        WHERE ${isAfterCursor} ${orderAndLimit}
      )
      SELECT ${packageSummaryColumns}, to_json(page.sort_key) AS sort_key,
        ${buildAdultTotal(parameters.travellers)} AS adult_total_paise,
        page.availability AS budget_availability,
        (SELECT count(*) FROM matches) AS total_count,
        (SELECT count(*) FROM matches WHERE availability = 'bookable') AS bookable_count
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
      FROM packages ${filters.some(dependsOnDeals) ? buildActiveDealJoin(now) : empty}
      WHERE active AND ${buildFilterCondition(fixedFilters, now)}
      GROUP BY 1 ORDER BY 1`,
    { forceCustomPlan: true },
  );
}
