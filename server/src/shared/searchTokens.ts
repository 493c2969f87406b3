import { parseRupees } from './amounts.ts';
import {
  SPELLINGS_BY_NUMBER,
  SPELLINGS_BY_SYMBOL,
  SYNONYMS_BY_WORD,
} from './searchKeywords.ts';
import { foldWord, isSameSound, isTypo, toSoundKey } from './spelling.ts';

const MAX_KEYWORD_TOKENS = 3;
const MAX_AMOUNT_TOKENS = 5;
const MIN_AMOUNT_PAISE = 100_00;
const MIN_COMPLETED_LENGTH = 4;
const MIN_CORRECTED_LENGTH = 6;
const MIN_COMPOUND_PART_LENGTH = 3;

// A number with its separators or ordinal suffix, a word with its clitic, or an operator.
const TOKEN_PATTERN =
  /\p{Nd}+(?:[,٬]\p{Nd}{2,3})*(?:[.٫]\p{Nd}+|(?:st|nd|rd|th)\b)?|\p{L}[\p{L}\p{M}\p{Cf}]*(?:['’]\p{L}+)?|[₹+<>~\p{Dash}]/giu;

/** UTF-16 offsets into a phrase; `end` is exclusive. */
export interface TextSpan {
  start: number;
  end: number;
}

export interface Token extends TextSpan {
  /** Folded by `foldWord`. */
  text: string;
  /** A key of `SPELLINGS_BY_SYMBOL`, a number, `₹` with rupees, or `word`. */
  symbol: string;
}

const spellings = Object.entries<string>({
  ...SPELLINGS_BY_SYMBOL,
  ...SPELLINGS_BY_NUMBER,
}).flatMap(([symbol, list]) =>
  list.split(',').map((spelling) => ({
    symbol,
    text: toLookupText(spelling),
    isFuzzy: spelling.includes('*'),
  })),
);
const symbolByText = new Map(
  spellings.map(({ text, symbol }) => [text, symbol]),
);
const fuzzySpellings = spellings
  .filter(({ isFuzzy }) => isFuzzy)
  .map((spelling) => ({ ...spelling, soundKey: toSoundKey(spelling.text) }));
const synonymPairs = Object.entries(SYNONYMS_BY_WORD).flatMap(([word, list]) =>
  list.split(',').map((synonym) => ({ word, synonym: toLookupText(synonym) })),
);

export function joinSpans(spans: TextSpan[]): TextSpan {
  return {
    start: Math.min(...spans.map(({ start }) => start)),
    end: Math.max(...spans.map(({ end }) => end)),
  };
}

function toLookupText(spelling: string): string {
  return foldWord(spelling).replace(/[ *]/g, '');
}

export function isFiller(text: string): boolean {
  return symbolByText.get(text) === 'filler';
}

/** On its own, `text` counts only as the start of a distinctive keyword. */
export function isKeywordPrefix(text: string, isOnlyWord: boolean): boolean {
  return (isOnlyWord ? fuzzySpellings : spellings).some((spelling) =>
    spelling.text.startsWith(text),
  );
}

/** Returns the catalogue's words for `text`, which is a synonym or in another language. */
export function listTranslations(text: string): string[] {
  return synonymPairs
    .filter(({ synonym }) => synonym === text)
    .map(({ word }) => word);
}

function findApproximateSymbol(text: string): string | undefined {
  const soundKey = toSoundKey(text);
  return fuzzySpellings.find(
    (spelling) =>
      (text.length >= MIN_COMPLETED_LENGTH && spelling.text.startsWith(text)) ||
      isSameSound(soundKey, spelling.soundKey) ||
      (spelling.text.length >= MIN_CORRECTED_LENGTH &&
        (isTypo(text, spelling.text) || isTypo(soundKey, spelling.soundKey))),
  )?.symbol;
}

function findWordSymbol(text: string): string | undefined {
  return symbolByText.get(text) ?? findApproximateSymbol(text);
}

/** Splits `amarnathyatra` or `kashmirtour` at the keyword. */
function splitCompound(token: Token): Token[] {
  const { text, start, end } = token;
  const keyword = fuzzySpellings.find(
    (spelling) =>
      text.length - spelling.text.length >= MIN_COMPOUND_PART_LENGTH &&
      (text.startsWith(spelling.text) || text.endsWith(spelling.text)),
  );
  // Folding can change the length, and then an index into `text` is no offset.
  if (!keyword || symbolByText.has(text) || text.length !== end - start)
    return [token];
  const index = text.startsWith(keyword.text)
    ? keyword.text.length
    : text.length - keyword.text.length;
  return [
    { ...token, text: text.slice(0, index), end: start + index },
    { ...token, text: text.slice(index), start: start + index },
  ];
}

function readNumber(text: string): string | undefined {
  if (!/^\d/.test(text)) return symbolByText.get(text)?.match(/^\d+$/)?.[0];
  const paise = parseRupees(text.replace(/[a-z]+$/, ''));
  return paise === undefined ? undefined : String(paise / 100);
}

function readAmount(texts: string[]): string | undefined {
  const amountText = texts
    .map((text) => (/^\d/.test(text) ? text : (readNumber(text) ?? text)))
    .join(' ');
  const paise = parseRupees(amountText) ?? 0;
  return paise >= MIN_AMOUNT_PAISE ? `₹${paise / 100}` : undefined;
}

function readKeyword(texts: string[]): string | undefined {
  if (texts[0] === '-' || texts.at(-1) === '-') return undefined;
  const text = texts.join('').replace(/-/g, '');
  const soundKey = toSoundKey(text);
  return (
    symbolByText.get(text) ??
    fuzzySpellings.find((spelling) => spelling.soundKey === soundKey)?.symbol
  );
}

/** Replaces each longest run of tokens that `readSymbol` accepts with one token. */
function mergeRuns(
  tokens: Token[],
  maxTokenCount: number,
  readSymbol: (texts: string[]) => string | undefined,
): Token[] {
  const [first, ...rest] = tokens;
  if (!first) return [];
  for (let count = Math.min(maxTokenCount, tokens.length); count > 1; count--) {
    const run = tokens.slice(0, count);
    const texts = run.map(({ text }) => text);
    const symbol = readSymbol(texts);
    if (!symbol) continue;
    return [
      { ...joinSpans(run), text: texts.join(''), symbol },
      ...mergeRuns(tokens.slice(count), maxTokenCount, readSymbol),
    ];
  }
  return [first, ...mergeRuns(rest, maxTokenCount, readSymbol)];
}

export function tokenizePhrase(phrase: string): Token[] {
  const words = [...phrase.matchAll(TOKEN_PATTERN)]
    .map(({ 0: text, index }) => ({
      start: index,
      end: index + text.length,
      text: foldWord(text.replace(/['’].*/, '')),
      symbol: 'word',
    }))
    .filter(({ text }) => text !== '')
    .flatMap(splitCompound)
    .map((token) => ({
      ...token,
      symbol: readNumber(token.text) ?? findWordSymbol(token.text) ?? 'word',
    }));
  // A phrase of only punctuation or emoji is one word that no package has.
  if (words.length === 0 && phrase !== '')
    return [{ start: 0, end: phrase.length, text: '?', symbol: 'word' }];
  const keywords = mergeRuns(words, MAX_KEYWORD_TOKENS, readKeyword);
  return mergeRuns(keywords, MAX_AMOUNT_TOKENS, readAmount);
}
