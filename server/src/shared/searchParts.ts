import type { TextSpan } from './searchTokens.ts';

const MAX_SUGGESTION_COUNT = 3;

/** The parameters of `GET /packages` that a phrase can set. */
export interface SearchFilters {
  category?: 'honeymoon' | 'yatra' | 'solo' | 'group';
  minPricePaise?: number;
  maxPricePaise?: number;
  /** The party whose total was divided to give the prices. It filters nothing. */
  travellers?: number;
  minDays?: number;
  maxDays?: number;
  minStartDate?: string;
  maxStartDate?: string;
  dealOnly?: boolean;
  sort?:
    | 'recommended'
    | 'price_asc'
    | 'price_desc'
    | 'days_asc'
    | 'days_desc'
    | 'rating';
}

export const FILTER_NAMES_BY_KIND = {
  category: ['category'],
  price: ['minPricePaise', 'maxPricePaise'],
  length: ['minDays', 'maxDays'],
  dates: ['minStartDate', 'maxStartDate'],
  deal: ['dealOnly'],
  sort: ['sort'],
} satisfies Record<string, (keyof SearchFilters)[]>;

export type FilterKind = keyof typeof FILTER_NAMES_BY_KIND;

/** One condition of a search, which the user can remove. */
export interface SearchPart {
  kind: FilterKind | 'word';
  /**
   * The character ranges of the phrase that state it. Empty for a filter from a query
   * parameter.
   */
  spans: TextSpan[];
  filters: SearchFilters;
}

/** The packages that meet the same parts of a search. */
export interface NearMiss {
  isPartMet: boolean[];
  packageCount: number;
}

/** Without `parts`, the search finds `packageCount` packages. */
export interface SearchSuggestion {
  parts: SearchPart[];
  packageCount: number;
}

export function toWordPart({ span }: { span: TextSpan }): SearchPart {
  return { kind: 'word', spans: [span], filters: {} };
}

/** One part for each kind of filter that `parameters` sets. The order is no filter. */
export function listParameterParts(parameters: SearchFilters): SearchPart[] {
  const kinds = ['category', 'price', 'length', 'dates', 'deal'] as const;
  return kinds.flatMap((kind) => {
    const entries = FILTER_NAMES_BY_KIND[kind]
      .map((name) => [name, parameters[name]] as const)
      .filter(([, value]) => value !== undefined && value !== false);
    if (entries.length === 0) return [];
    return { kind, spans: [], filters: Object.fromEntries(entries) };
  });
}

export function mergeFilters(parts: SearchPart[]): SearchFilters {
  return parts.reduce((merged, { filters }) => ({ ...merged, ...filters }), {});
}

/** Returns `phrase` without the text of `parts`. */
export function removeParts(phrase: string, parts: SearchPart[]): string {
  const spans = parts.flatMap((part) => part.spans);
  return phrase
    .split('')
    .map((character, index) =>
      spans.some(({ start, end }) => index >= start && index < end)
        ? ' '
        : character,
    )
    .join('')
    .replace(/(^|\s)[\s,./-]+(?=\s|$)/g, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[ ,]+|[ ,]+$/g, '');
}

/** Returns the smallest sets of `parts` whose removal finds packages, most found first. */
export function suggestPartsToDrop(
  parts: SearchPart[],
  nearMisses: NearMiss[],
): SearchSuggestion[] {
  const suggestions = nearMisses.map(({ isPartMet, packageCount }) => ({
    parts: parts.filter((_, index) => !isPartMet[index]),
    packageCount,
  }));
  // Zero when a package meets every part, and then nothing needs to be dropped.
  const minPartCount = Math.min(
    ...suggestions.map(({ parts }) => parts.length),
  );
  return suggestions
    .filter(({ parts }) => parts.length === minPartCount && parts.length > 0)
    .sort((left, right) => right.packageCount - left.packageCount)
    .slice(0, MAX_SUGGESTION_COUNT);
}
