import { PERIOD } from './searchDates.ts';
import type { SearchFilters, SearchPart } from './searchParts.ts';
import { SEARCH_RULES } from './searchRules.ts';
import {
  isKeywordPrefix,
  joinSpans,
  tokenizePhrase,
  type TextSpan,
  type Token,
} from './searchTokens.ts';

export interface SearchWord extends TextSpan {
  text: string;
  /**
   * An `optional` word is ignored when no package has it. A `filler` is searched for
   * only as the half of a split word, as in "home stay". A `namePrefix` is a filler on
   * its own, which can be the start of a destination: "so" of Sonmarg.
   */
  role: 'required' | 'optional' | 'filler' | 'namePrefix';
  /** The word follows "or", so it widens the word before it. */
  isAlternative: boolean;
}

export interface ParsedPhrase {
  parts: SearchPart[];
  words: SearchWord[];
}

const CONSUMED_SYMBOL = '_';
/** The keywords that tell one title from another. */
const TITLE_SYMBOL_PATTERN = new RegExp(
  `^(?:honeymoon|yatra|solo|group|cheap|budget|luxury|deals|${PERIOD})$|\\d (?:days|dec)`,
);

// A part includes its preposition, so that removing the part leaves no dangling "in".
const rules = SEARCH_RULES.map((rule) => ({
  ...rule,
  expression: new RegExp(
    ` (?:(?:in|for) )*(?:${rule.pattern})(?: mein)?(?= )`,
    'g',
  ),
}));

/** A symbol can hold spaces, so tokens are located by their offsets in `joinSymbols`. */
function findMatchedTokens(tokens: Token[], match: RegExpExecArray): Token[] {
  let offset = 0;
  return tokens.filter(({ symbol }) => {
    const start = offset;
    offset += symbol.length + 1;
    return start < match.index + match[0].length && offset > match.index;
  });
}

function joinSymbols(tokens: Token[]): string {
  return ` ${tokens.map(({ symbol }) => symbol).join(' ')} `;
}

function getRole(
  { symbol, text }: Token,
  index: number,
  tokens: Token[],
): SearchWord['role'] {
  const isCount = /^\d+$/.test(symbol) && !['one', 'two', 'do'].includes(text);
  if (symbol !== 'word' && !isCount)
    return tokens.length === 1 ? 'namePrefix' : 'filler';
  // "From Delhi" names the traveller's home, and "from Baltal" a route.
  const isOrigin = /from( filler)? $/.test(joinSymbols(tokens.slice(0, index)));
  const isHalfTypedKeyword =
    index === tokens.length - 1 &&
    !isCount &&
    isKeywordPrefix(text, index === 0);
  return isOrigin || isHalfTypedKeyword ? 'optional' : 'required';
}

function listWords(tokens: Token[]): SearchWord[] {
  return tokens.flatMap((token, index) => {
    const { start, end, text, symbol } = token;
    if (symbol === CONSUMED_SYMBOL || text === '-') return [];
    const isAlternative = tokens[index - 1]?.symbol === 'or';
    return {
      start,
      end,
      text,
      role: getRole(token, index, tokens),
      isAlternative,
    };
  });
}

function isPeriodWithin(inner: SearchFilters, outer: SearchFilters): boolean {
  if (!inner.minStartDate || !inner.maxStartDate) return false;
  if (!outer.minStartDate || !outer.maxStartDate) return false;
  return (
    inner.minStartDate >= outer.minStartDate &&
    inner.maxStartDate <= outer.maxStartDate
  );
}

/** The earlier part of a kind wins, unless `part` narrows its period: "summer trip in June". */
function addPart(parts: SearchPart[], part: SearchPart): void {
  const earlier = parts.find(({ kind }) => kind === part.kind);
  if (!earlier) {
    parts.push(part);
    return;
  }
  earlier.spans.push(...part.spans);
  earlier.filters = isPeriodWithin(part.filters, earlier.filters)
    ? part.filters
    : { ...part.filters, ...earlier.filters };
}

/**
 * Reads the price, length, dates, category and order out of `phrase`, and leaves the
 * words to search for. `today` is a `YYYY-MM-DD` date.
 */
export function parseSearchPhrase(phrase: string, today: string): ParsedPhrase {
  let tokens = tokenizePhrase(phrase);
  const parts: SearchPart[] = [];

  for (const { kind, expression, read } of rules) {
    const consumedTokens: Token[] = [];
    for (const match of joinSymbols(tokens).matchAll(expression)) {
      const matchedTokens = findMatchedTokens(tokens, match);
      consumedTokens.push(...matchedTokens);
      const filters = read?.(match.slice(1), today) ?? {};
      if (!kind || Object.keys(filters).length === 0) continue;
      addPart(parts, { kind, filters, spans: [joinSpans(matchedTokens)] });
    }
    tokens = tokens.map((token) =>
      consumedTokens.includes(token)
        ? { ...token, symbol: CONSUMED_SYMBOL }
        : token,
    );
  }
  parts.sort((left, right) => getStart(left) - getStart(right));
  return { parts, words: listWords(tokens) };
}

function getStart({ spans }: SearchPart): number {
  return joinSpans(spans).start;
}

/** Reads no filters, for a phrase that names a package: "Winter in Gulmarg". */
export function parseTitlePhrase(phrase: string): SearchWord[] {
  return listWords(
    tokenizePhrase(phrase).map((token) =>
      TITLE_SYMBOL_PATTERN.test(token.symbol)
        ? { ...token, symbol: 'word' }
        : token,
    ),
  );
}
