import type { Context } from '../../../context.ts';
import type { Database } from '../../../database/query.ts';
import { getCreationKey, toPage, type Page } from '../../../http/pagination.ts';
import {
  parseSearchPhrase,
  parseTitlePhrase,
  type SearchWord,
} from '../../../shared/searchPhrase.ts';
import {
  listParameterParts,
  mergeFilters,
  suggestPartsToDrop,
  toWordPart,
  type SearchPart,
} from '../../../shared/searchParts.ts';
import {
  listLookupTexts,
  resolveSearchTerms,
  type SearchTerm,
} from '../../../shared/searchTerms.ts';
import { toIndiaDate } from '../../../utils/calendarDates.ts';
import { buildPackageSummary } from '../packages/packageSummary.ts';
import type { PackageSummary } from '../schemas.ts';
import {
  listMatchingPackages,
  listNearMisses,
  type MatchingPackageRow,
} from './searchQueries.ts';
import type { BudgetFit, PackagePage, PackageSearch } from './searchSchemas.ts';
import {
  hasActiveTitle,
  listVocabulary,
  type VocabularyOptions,
} from './searchTextQueries.ts';
import { listStaffPackageRows } from '../packages/staffPackageQueries.ts';
import type { StaffPackageSearch } from '../staffSchemas.ts';

export function searchPackages(
  context: Context,
  { q, ...parameters }: PackageSearch,
): Promise<PackagePage> {
  const search = q ? { search: q, ...parameters } : parameters;
  return readSearchResult(context, search);
}

async function resolveWords(
  database: Database,
  words: SearchWord[],
  options: VocabularyOptions = { includesInactive: false },
): Promise<SearchTerm[]> {
  if (words.every(({ role }) => role === 'filler')) return [];
  const texts = listLookupTexts(words);
  const vocabulary = await listVocabulary(database, texts, options);
  return resolveSearchTerms(words, vocabulary);
}

async function readSearchResult(
  context: Context,
  parameters: PackageSearch,
): Promise<PackagePage> {
  const { pool, clock } = context;
  const phrase = parameters.search ?? '';
  const { parts, words } = parseSearchPhrase(phrase, toIndiaDate(clock.now()));
  const terms = await resolveWords(pool, words);
  const page = await readPackagePage(context, parameters, parts, terms);
  if (page.totalCount > 0 || parameters.cursor) return page;

  // A package title can parse as filters that exclude that package, as "Snow in Spring"
  // does.
  if (parts.length > 0 && (await hasActiveTitle(pool, phrase))) {
    const titleTerms = await resolveWords(pool, parseTitlePhrase(phrase));
    const titlePage = await readPackagePage(
      context,
      parameters,
      [],
      titleTerms,
    );
    if (titlePage.totalCount > 0) return titlePage;
  }
  const suggestions = await findSuggestions(context, parameters, parts, terms);
  return { ...page, suggestions };
}

async function readPackagePage(
  { pool, clock, config }: Context,
  parameters: PackageSearch,
  parts: SearchPart[],
  terms: SearchTerm[],
): Promise<PackagePage> {
  const search = { parameters, phraseFilters: mergeFilters(parts), terms };
  const hasUnknownTerm = terms.some(({ lexemes }) => lexemes.length === 0);
  const rows = hasUnknownTerm
    ? []
    : await listMatchingPackages(pool, search, clock.now());
  const page = toPage(rows, ({ sortKey, id }) => ({ sortKey, id }));
  return {
    items: page.items.map((row) => ({
      ...buildPackageSummary(config, row),
      budget: buildBudgetFit(row, parameters),
    })),
    nextCursor: page.nextCursor,
    totalCount: rows[0]?.totalCount ?? 0,
    bookableCount: parameters.budgetPaise && (rows[0]?.bookableCount ?? 0),
    phraseParts: parameters.search
      ? [...parts, ...terms.map(toWordPart)]
      : undefined,
  };
}

async function findSuggestions(
  { pool, clock }: Context,
  parameters: PackageSearch,
  phraseParts: SearchPart[],
  terms: SearchTerm[],
): Promise<PackagePage['suggestions']> {
  const filterParts = [...listParameterParts(parameters), ...phraseParts];
  if (!parameters.search && filterParts.length < 2) return undefined;
  const parts = [...filterParts, ...terms.map(toWordPart)];
  if (parts.length === 0) return [];

  const { destinationId, featured, budgetPaise, travellers } = parameters;
  const nearMisses = await listNearMisses(
    pool,
    {
      fixedFilters: { destinationId, featured, budgetPaise, travellers },
      filters: filterParts.map(({ filters }) => filters),
      terms,
    },
    clock.now(),
  );
  return suggestPartsToDrop(parts, nearMisses);
}

export async function searchStaffPackages(
  { pool, clock, config }: Context,
  search: StaffPackageSearch,
): Promise<Page<PackageSummary>> {
  const words = parseTitlePhrase(search.search ?? '');
  const terms = await resolveWords(pool, words, { includesInactive: true });
  const rows = await listStaffPackageRows(pool, search, terms, clock.now());
  const { items, nextCursor } = toPage(rows, getCreationKey);
  return {
    items: items.map((row) => buildPackageSummary(config, row)),
    nextCursor,
  };
}

function buildBudgetFit(
  {
    adultTotalPaise: totalPaise,
    budgetAvailability: availability,
  }: MatchingPackageRow,
  { budgetPaise }: PackageSearch,
): BudgetFit | undefined {
  if (!budgetPaise || !availability || totalPaise === undefined)
    return undefined;
  return { totalPaise, remainingPaise: budgetPaise - totalPaise, availability };
}
