/**
 * Splits a search into terms of letters and digits, so none holds a LIKE wildcard.
 * Text without a letter is one phone number, less its dialling prefix of 0 or 00.
 */
export function parseSearchTerms(search: string): string[] {
  const terms = search.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  if (terms.length === 0 || /\p{L}/u.test(search)) return terms;
  // The last four digits of a number keep their zeros.
  return [terms.join('').replace(/^0{1,2}(?=\d{4})/, '')];
}
