import { Period } from '../../../server/src/shared/searchDates';
import {
  listParameterParts,
  mergeFilters,
  suggestPartsToDrop,
  toWordPart,
  type NearMiss,
  type SearchFilters,
} from '../../../server/src/shared/searchParts';
import { parseSearchPhrase } from '../../../server/src/shared/searchPhrase';
import {
  resolveSearchTerms,
  type SearchTerm,
  type VocabularyEntry,
} from '../../../server/src/shared/searchTerms';
import type {
  Destination,
  ListPackagesApiArg,
  PackagePage,
  PackageSort,
  PackageSummary,
} from '../../services/api/generatedApi';
import {
  addCalendarDays,
  toIndiaDate,
  type CalendarDate,
} from '../../utils/dates';

const TITLE_WEIGHT = 2;

interface CachedDeparture {
  startDate: CalendarDate;
  seatsLeft: number;
}

export interface CachedCatalogue {
  /** In the recommended order. */
  packages: PackageSummary[];
  destinations: Destination[];
  /** Undefined for a package whose details are not cached. */
  listDepartures: (packageId: string) => CachedDeparture[] | undefined;
}

interface Candidate {
  summary: PackageSummary;
  pricePaise: number;
  hasDeal: boolean;
  /** Those that can still be booked, earliest first. */
  departures: CachedDeparture[];
  /** The start dates of a private trip. A full or closed day among them is not known offline. */
  anyDates: Period | undefined;
  /** For each term; 0 when the package does not satisfy it. */
  termRanks: number[];
}

const SORT_KEYS: Record<PackageSort, (candidate: Candidate) => number> = {
  recommended: ({ termRanks }) =>
    -termRanks.reduce((sum, rank) => sum + rank, 0),
  price_asc: ({ pricePaise }) => pricePaise,
  price_desc: ({ pricePaise }) => -pricePaise,
  days_asc: ({ summary }) => summary.days,
  days_desc: ({ summary }) => -summary.days,
  rating: ({ summary }) => -summary.ratingAvg,
};

function listEntries(
  texts: string[],
  lexeme: string,
  source: VocabularyEntry['source'],
): VocabularyEntry[] {
  const words = texts.join(' ').match(/[\p{L}\p{M}\p{Nd}]+/gu) ?? [];
  return words.map((word) => ({ word, lexeme, source }));
}

/** A title is indexed under its package's id, and a destination under its own. */
function buildVocabulary({
  packages,
  destinations,
}: CachedCatalogue): VocabularyEntry[] {
  return [
    ...packages.flatMap(({ id, title, category }) =>
      listEntries([title, category], id, 'text'),
    ),
    ...destinations.flatMap(({ id, name, highlights, alternativeNames }) => [
      ...listEntries(
        [name, name.replaceAll(' ', ''), ...alternativeNames],
        id,
        'destination',
      ),
      ...listEntries(highlights, id, 'highlight'),
    ]),
  ];
}

function rankTerm(
  { id, destinationIds }: PackageSummary,
  { lexemes }: SearchTerm,
): number {
  const ranks = lexemes.map(({ lexeme, score }) => {
    if (lexeme === id) return score * TITLE_WEIGHT;
    return destinationIds.includes(lexeme) ? score : 0;
  });
  return Math.max(0, ...ranks);
}

function isInRange<Value extends number | string>(
  value: Value,
  min: Value | undefined,
  max: Value | undefined,
): boolean {
  return value >= (min ?? value) && value <= (max ?? value);
}

function getAnyDates(
  { availability, firstOpenDate }: PackageSummary,
  today: CalendarDate,
): Period | undefined {
  if (!availability || !firstOpenDate) return undefined;
  const earliestDate = addCalendarDays(
    today,
    Math.max(availability.noticeDays, 1),
  );
  return [
    earliestDate > firstOpenDate ? earliestDate : firstOpenDate,
    availability.endDate,
  ];
}

function findFirstOpenDate(
  anyDates: Period | undefined,
  minStartDate = '',
  maxStartDate?: CalendarDate,
): CalendarDate | null {
  if (!anyDates) return null;
  const [startDate, endDate] = anyDates;
  const date = minStartDate > startDate ? minStartDate : startDate;
  return date <= endDate && date <= (maxStartDate ?? date) ? date : null;
}

function meetsFilters(
  { summary, pricePaise, hasDeal, departures, anyDates }: Candidate,
  filters: SearchFilters,
): boolean {
  const { category, dealOnly, minStartDate, maxStartDate } = filters;
  return (
    (!category || category === summary.category) &&
    (!dealOnly || hasDeal) &&
    isInRange(pricePaise, filters.minPricePaise, filters.maxPricePaise) &&
    isInRange(summary.days, filters.minDays, filters.maxDays) &&
    (!(minStartDate ?? maxStartDate) ||
      findFirstOpenDate(anyDates, minStartDate, maxStartDate) !== null ||
      departures.some(({ startDate }) =>
        isInRange(startDate, minStartDate, maxStartDate),
      ))
  );
}

/** A card shows the first departure from `minStartDate` on. */
function summarizeFrom(
  minStartDate: CalendarDate,
  { summary, departures, anyDates }: Candidate,
): PackageSummary {
  const next = departures.find(({ startDate }) => startDate >= minStartDate);
  return {
    ...summary,
    nextDepartureDate: next?.startDate ?? null,
    firstOpenDate: findFirstOpenDate(anyDates, minStartDate),
    seatsLeft: next?.seatsLeft ?? 0,
  };
}

function groupNearMisses(results: boolean[][]): NearMiss[] {
  const groups = new Map<string, NearMiss>();
  for (const isPartMet of results) {
    const key = isPartMet.join();
    const packageCount = (groups.get(key)?.packageCount ?? 0) + 1;
    groups.set(key, { isPartMet, packageCount });
  }
  return [...groups.values()];
}

/** Answers as `GET /packages` does, but matches words only in titles and destinations. */
export function searchCachedCatalogue(
  catalogue: CachedCatalogue,
  args: ListPackagesApiArg,
  nowMs: number,
): PackagePage {
  const today = toIndiaDate(nowMs);
  const phrase = parseSearchPhrase(args.search ?? '', today);
  const terms = resolveSearchTerms(phrase.words, buildVocabulary(catalogue));
  const filterParts = [...listParameterParts(args), ...phrase.parts];

  const candidates = catalogue.packages.map((summary): Candidate => {
    const { id, deal, nextDepartureDate, seatsLeft } = summary;
    const hasDeal = deal !== null && Date.parse(deal.endsAt) > nowMs;
    const departures =
      catalogue.listDepartures(id) ??
      (nextDepartureDate ? [{ startDate: nextDepartureDate, seatsLeft }] : []);
    return {
      summary,
      hasDeal,
      pricePaise: (hasDeal ? deal : summary).pricePerPersonPaise,
      departures: departures.filter(
        (departure) => departure.startDate > today && departure.seatsLeft > 0,
      ),
      anyDates: getAnyDates(summary, today),
      termRanks: terms.map((term) => rankTerm(summary, term)),
    };
  });
  const checkParts = (candidate: Candidate): boolean[] => [
    ...filterParts.map(({ filters }) => meetsFilters(candidate, filters)),
    ...candidate.termRanks.map((rank) => rank > 0),
  ];

  const phraseFilters = mergeFilters(phrase.parts);
  const getSortKey =
    SORT_KEYS[args.sort ?? phraseFilters.sort ?? 'recommended'];
  const minStartDate = args.minStartDate ?? phraseFilters.minStartDate ?? today;
  const items = candidates
    .filter((candidate) => checkParts(candidate).every(Boolean))
    .sort((left, right) => getSortKey(left) - getSortKey(right))
    .map((candidate) => summarizeFrom(minStartDate, candidate));
  return {
    items,
    nextCursor: null,
    totalCount: items.length,
    suggestions: suggestPartsToDrop(
      [...filterParts, ...terms.map(toWordPart)],
      groupNearMisses(candidates.map(checkParts)),
    ),
  };
}
