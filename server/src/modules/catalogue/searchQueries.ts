import {
  buildLimit,
  empty,
  join,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../database/query.ts';
import { PAGE_QUERY_LIMIT } from '../../http/pagination.ts';
import {
  buildActiveDealJoin,
  buildOnSaleCondition,
} from './departureQueries.ts';
import {
  buildPackageSummaryJoins,
  packageSummaryColumns,
  type PackageSummaryRow,
} from './packageQueries.ts';
import type { PackageSearch, PackageSort } from './searchSchemas.ts';

/** The trigram similarity from which two lexemes are spellings of one word. */
const VARIANT_SIMILARITY = 0.5;
const MAX_SEARCH_TERMS = 6;

interface MatchingPackageRow extends PackageSummaryRow {
  sortKey: number;
  totalCount: number;
}

const isSimilarLexeme = sql`(lexeme LIKE term || '%' OR lexeme % term)`;
const lexemeScore = sql`greatest(starts_with(lexeme, term)::int, similarity(lexeme, term))`;

/**
 * Searches each package's text and its destinations' highlights for `terms`.
 * MATERIALIZED scores each lexeme once, instead of once for each of its packages.
 */
const selectTermMatches = sql`
  WITH text_lexemes AS MATERIALIZED (
    SELECT term, lexeme, ${lexemeScore} AS score
    FROM terms JOIN search_vocabulary ON ${isSimilarLexeme}
  ), highlight_lexemes AS MATERIALIZED (
    SELECT term, destinations.id AS destination_id, ${lexemeScore} AS score
    FROM destinations
    CROSS JOIN unnest(extract_lexemes(array_to_string(highlights, ' '))) AS lexeme
    JOIN terms ON ${isSimilarLexeme}
  )
  SELECT term, package_id, weight, score
  FROM text_lexemes JOIN package_lexemes USING (lexeme)
  UNION ALL
  SELECT term, packages.id, 1 AS weight, score
  FROM highlight_lexemes JOIN packages ON destination_ids @> ARRAY[destination_id]`;

/**
 * Keeps the `packages` that match every term of `text`, and adds `text_match.rank`.
 * A term matches the lexemes that start with it and its spelling variants; if there
 * are none, it matches the most similar lexeme that pg_trgm's `%` accepts.
 */
export function buildTextMatchJoin(text: string | undefined): Sql {
  if (!text) return empty;
  return sql`
    JOIN (
      WITH terms AS (
        SELECT term FROM unnest(extract_lexemes(${text})) AS term
        ORDER BY length(term) DESC ${buildLimit(MAX_SEARCH_TERMS)}
      ), candidates AS (
        SELECT term, package_id, weight, score,
          max(score) OVER (PARTITION BY term) AS best_score
        FROM (${selectTermMatches}) AS term_matches
      ), term_ranks AS (
        SELECT package_id, max(weight * score) AS rank FROM candidates
        WHERE score >= least(best_score, ${VARIANT_SIMILARITY})
        GROUP BY package_id, term
      )
      SELECT package_id, round(sum(rank) * 10)::bigint AS rank FROM term_ranks
      GROUP BY package_id HAVING count(*) = (SELECT count(*) FROM terms)
    ) AS text_match ON text_match.package_id = packages.id`;
}

// Integer division rounds the discount down, as calculatePrice does.
const currentPrice = sql`
  (price_per_person_paise - price_per_person_paise * coalesce(discount_pct, 0) / 100)`;

/** An integer whose ascending order is the requested order. */
function buildSortKey({ search, budgetPaise, sort }: PackageSearch): Sql {
  const price = budgetPaise ? sql`price_per_person_paise` : currentPrice;
  const textRank = search ? sql`text_match.rank` : sql`0`;
  const sortKeys: Record<PackageSort, Sql> = {
    // By text rank, then featured packages first, then by the sum of the ratings.
    recommended: sql`-(${textRank} * 1e10::bigint + featured::int * 1e9::bigint + rating_sum)`,
    price_asc: price,
    price_desc: sql`-${price}`,
    days_asc: sql`days`,
    days_desc: sql`-days`,
    // By the average to two decimals, then by the number of ratings.
    rating: sql`-(rating_sum * 100 / greatest(rating_count, 1) * 1e9::bigint + rating_count)`,
  };
  const defaultSort = budgetPaise ? 'price_asc' : 'recommended';
  return sql`(${sortKeys[sort ?? defaultSort]})::bigint`;
}

function listFilterConditions(search: PackageSearch): Sql[] {
  const { budgetPaise, travellers = 1, destinationId, dealOnly } = search;
  const filters: [value: unknown, condition: Sql][] = [
    [search.category, sql`category = ${search.category}`],
    [search.featured, sql`featured = ${search.featured}`],
    [search.minDays, sql`days >= ${search.minDays}`],
    [search.maxDays, sql`days <= ${search.maxDays}`],
    [search.minPricePaise, sql`${currentPrice} >= ${search.minPricePaise}`],
    [search.maxPricePaise, sql`${currentPrice} <= ${search.maxPricePaise}`],
    [
      budgetPaise,
      sql`price_per_person_paise * ${travellers} <= ${budgetPaise}`,
    ],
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
  return sql`
    packages.id IN (
      SELECT package_id FROM departures JOIN packages ON packages.id = package_id
      WHERE seats_booked < seats_total
        AND start_date >= ${minStartDate ?? '-infinity'}
        AND start_date <= ${maxStartDate ?? 'infinity'}
        AND ${buildOnSaleCondition(now)}
    )`;
}

export function listMatchingPackages(
  database: Database,
  search: PackageSearch,
  now: Date,
): Promise<MatchingPackageRow[]> {
  const { cursor, sort, minStartDate, maxStartDate } = search;
  const filters = listFilterConditions(search);
  const conditions = [
    sql`active`,
    ...filters,
    buildStartDateCondition(search, now),
  ];
  // Preparing each combination would keep thousands of plans on every connection.
  const isRefined =
    filters.length > 1 ||
    [search.search, sort, minStartDate, maxStartDate].some(Boolean);
  return queryRows(
    database,
    sql`
      WITH matches AS (
        SELECT packages.id, ${buildSortKey(search)} AS sort_key
        FROM packages ${buildTextMatchJoin(search.search)}
        ${dependsOnDeals(search) ? buildActiveDealJoin(now) : empty}
        WHERE ${join(conditions, ' AND ')}
      ), page AS (
        SELECT id, sort_key FROM matches
        ${cursor ? sql`WHERE (sort_key, id) > (${cursor.sortKey}, ${cursor.id})` : empty}
        ORDER BY sort_key, id ${buildLimit(PAGE_QUERY_LIMIT)}
      )
      SELECT ${packageSummaryColumns}, page.sort_key,
        (SELECT count(*) FROM matches) AS total_count
      FROM page JOIN packages USING (id)
      ${buildPackageSummaryJoins(now, minStartDate)}
      ORDER BY page.sort_key, page.id`,
    { forceCustomPlan: isRefined },
  );
}
