const TRIGRAM_LENGTH = 3;

// One letter, the prefix of every code, or a dialling prefix and up to two digits.
const INCOMPLETE_SEARCH_PATTERN =
  /^(?:\p{L}|pm-?|(?:\+91|\+)?[\s-]*\d{0,2})$/iu;

/** False for an empty search, and for one that would match nearly every booking. */
export function isSelectiveSearch(
  search: string | undefined,
): search is string {
  return search !== undefined && !INCOMPLETE_SEARCH_PATTERN.test(search);
}

/**
 * Splits a search into terms of letters and digits, so none holds a LIKE wildcard.
 * Text without a letter is one phone number, less its dialling prefix of 0 or 00.
 */
function parseSearchTerms(search: string): string[] {
  const terms =
    search.replace(/^pm[\s-]+/i, 'pm').match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  if (terms.length === 0 || /\p{L}/u.test(search)) return terms;
  // The last four digits of a number keep their zeros.
  return [terms.join('').replace(/^0{1,2}(?=\d{4})/, '')];
}

/** The LIKE patterns that a booking must all match, the most selective first. */
export function buildSearchPatterns(search: string): string[] {
  const terms = parseSearchTerms(search).toSorted(
    (left, right) => right.length - left.length,
  );
  // The trigram index finds a shorter term only at the start of a word.
  const prefix = terms.some((term) => term.length >= TRIGRAM_LENGTH)
    ? '%'
    : '% ';
  return terms.map((term) => `${prefix}${term}%`);
}
