import type { SearchWord } from './searchPhrase.ts';
import {
  isFiller,
  joinSpans,
  listTranslations,
  type TextSpan,
} from './searchTokens.ts';
import {
  foldWord,
  isSameSound,
  isTypo,
  removeVowels,
  toSoundKey,
} from './spelling.ts';

const MAX_TERM_COUNT = 8;
const MIN_COMPOUND_SUFFIX_LENGTH = 4;
const MIN_NAME_CONSONANTS = 3;
const MIN_PARTIAL_NAME_LENGTH = 4;

/** How well a typed word fits a word of the vocabulary. */
const SCORES = {
  exact: 1,
  prefix: 0.9,
  sameSound: 0.8,
  typo: 0.7,
  partialName: 0.6,
  none: 0,
};

export interface VocabularyEntry {
  word: string;
  /** The key under which the packages that `word` finds are indexed. */
  lexeme: string;
  /** A gateway is a destination that nearly every trip passes through. */
  source: 'text' | 'destination' | 'highlight' | 'gateway_highlight';
}

/** The typed spelling ranks above a destination's others, and a highlight below any text. */
const FACTOR_BY_SOURCE: Record<VocabularyEntry['source'], number> = {
  text: 1,
  destination: 0.95,
  highlight: 0.2,
  gateway_highlight: 0.2,
};

/** A package satisfies a term when it has one of the lexemes. */
export interface SearchTerm {
  span: TextSpan;
  lexemes: { lexeme: string; score: number }[];
}

interface Spelling {
  word: string;
  soundKey: string;
}

type Candidate = VocabularyEntry & Spelling;
type Match = VocabularyEntry & { score: number };

function toSpelling(word: string): Spelling {
  return { word, soundKey: toSoundKey(word) };
}

/** The vowels of a romanised place name vary freely: `golmerg`, `pehal`. */
function scoreNameConsonants(typed: Spelling, name: Spelling): number {
  const typedConsonants = removeVowels(typed.soundKey);
  const nameConsonants = removeVowels(name.soundKey);
  if (
    typed.word.length < MIN_PARTIAL_NAME_LENGTH ||
    typedConsonants.length < MIN_NAME_CONSONANTS ||
    !nameConsonants.startsWith(typedConsonants)
  )
    return SCORES.none;
  return SCORES.partialName;
}

function scoreCandidate(typed: Spelling, candidate: Candidate): number {
  if (candidate.word === typed.word) return SCORES.exact;
  if (candidate.word.startsWith(typed.word)) return SCORES.prefix;
  if (isSameSound(typed.soundKey, candidate.soundKey)) return SCORES.sameSound;
  if (
    isTypo(typed.word, candidate.word) ||
    isTypo(typed.soundKey, candidate.soundKey)
  )
    return SCORES.typo;
  // The stemmer does not reduce "trekking", "treking" or "trekki" to "trek".
  const typedRoot = typed.soundKey.replace(/i(ng?)?$/, '');
  if (
    typedRoot !== typed.soundKey &&
    isSameSound(typedRoot, candidate.soundKey.replace(/s$/, ''))
  )
    return SCORES.typo;
  return candidate.source === 'destination'
    ? scoreNameConsonants(typed, candidate)
    : SCORES.none;
}

function getBestScore(matches: Match[]): number {
  return matches.reduce((best, { score }) => Math.max(best, score), 0);
}

/**
 * Keeps the best fits of `word`. Beside them it keeps the other spellings of a
 * destination, and compounds: "snow" finds "snowshoes", but "ski" not "skies".
 */
function findWordMatches(word: string, candidates: Candidate[]): Match[] {
  const typed = toSpelling(word);
  const matches = candidates.flatMap((candidate) => {
    const score = scoreCandidate(typed, candidate);
    return score === SCORES.none ? [] : { ...candidate, score };
  });
  const bestScore = getBestScore(matches);
  return matches.filter(
    (match) =>
      match.score === bestScore ||
      (match.source === 'destination' && match.score >= SCORES.typo) ||
      (match.score === SCORES.prefix &&
        match.word.length - word.length >= MIN_COMPOUND_SUFFIX_LENGTH),
  );
}

function findMatches(text: string, candidates: Candidate[]): Match[] {
  const translations = listTranslations(text);
  const matches = [
    // A word with a translation is complete: "barf" is snow, not the start of "Barfani".
    ...findWordMatches(text, candidates).filter(
      ({ score }) => translations.length === 0 || score === SCORES.exact,
    ),
    ...translations.flatMap((word) => findWordMatches(word, candidates)),
  ];
  // Every package has Srinagar's highlights, so a match in the package's own text excludes
  // the highlight matches.
  return matches.some(({ source }) => source === 'text')
    ? matches.filter(({ source }) => source !== 'gateway_highlight')
    : matches;
}

/** Returns the joined text of two words that may be the halves of one. */
function joinWords(
  first: SearchWord,
  second: SearchWord | undefined,
): string | undefined {
  if (!second || [first, second].every(({ role }) => role === 'filler'))
    return undefined;
  return /\d/.test(first.text + second.text)
    ? undefined
    : first.text + second.text;
}

/** A joined word with a typo counts only when its halves are not words themselves. */
function findJoinedMatches(
  first: SearchWord,
  second: SearchWord | undefined,
  candidates: Candidate[],
): Match[] {
  const text = joinWords(first, second);
  if (!second || !text) return [];
  const matches = findMatches(text, candidates);
  if (matches.length === 0) return [];
  const [firstScore, secondScore] = [first, second].map((word) =>
    word.role === 'filler'
      ? SCORES.exact
      : getBestScore(findMatches(word.text, candidates)),
  );
  const areSeparateWords =
    firstScore === SCORES.exact && secondScore !== SCORES.none;
  return areSeparateWords && getBestScore(matches) < SCORES.sameSound
    ? []
    : matches;
}

function findSingleMatches(
  { text, role }: SearchWord,
  candidates: Candidate[],
): Match[] {
  if (role === 'filler') return [];
  if (role !== 'namePrefix') return findMatches(text, candidates);
  return candidates
    .filter(
      ({ source, word }) => source === 'destination' && word.startsWith(text),
    )
    .map((candidate) => ({ ...candidate, score: SCORES.prefix }));
}

function toLexemes(matches: Match[]): SearchTerm['lexemes'] {
  const scoreByLexeme = new Map<string, number>();
  const bestScore = getBestScore(matches);
  for (const { lexeme, score, source } of matches) {
    // Relative to the best, so that a misspelt word ranks as the usual spelling does.
    const relativeScore = (FACTOR_BY_SOURCE[source] * score) / bestScore;
    if (relativeScore > (scoreByLexeme.get(lexeme) ?? 0))
      scoreByLexeme.set(lexeme, relativeScore);
  }
  return [...scoreByLexeme].map(([lexeme, score]) => ({ lexeme, score }));
}

/** The texts whose near spellings `resolveSearchTerms` needs in its vocabulary. */
export function listLookupTexts(words: SearchWord[]): string[] {
  const texts = words.flatMap((word, index) => [
    word.role === 'filler' ? undefined : word.text,
    joinWords(word, words[index + 1]),
  ]);
  return [
    ...new Set(
      texts.flatMap((text) => (text ? [text, ...listTranslations(text)] : [])),
    ),
  ];
}

/** Finds the lexemes that each word stands for, however it is spelt, split or cut short. */
export function resolveSearchTerms(
  words: SearchWord[],
  vocabulary: VocabularyEntry[],
): SearchTerm[] {
  const candidates = vocabulary
    .map(({ word, lexeme, source }) => ({
      lexeme,
      source,
      ...toSpelling(foldWord(word)),
    }))
    // Otherwise "kashmir tou" would find only the packages with a tour leader.
    .filter(({ word, source }) => source === 'destination' || !isFiller(word));
  const groups: { words: SearchWord[]; matches: Match[] }[] = [];
  let joinedWord: SearchWord | undefined;

  for (const [index, word] of words.entries()) {
    if (word === joinedWord) continue;
    const nextWord = words[index + 1];
    let matches = findJoinedMatches(word, nextWord, candidates);
    joinedWord = matches.length > 0 ? nextWord : undefined;
    if (!joinedWord) matches = findSingleMatches(word, candidates);
    if (matches.length === 0 && word.role !== 'required') continue;

    const previous = word.isAlternative ? groups.pop() : undefined;
    groups.push({
      words: [...(previous?.words ?? []), word, joinedWord ?? word],
      matches: [...(previous?.matches ?? []), ...matches],
    });
  }
  return groups.slice(0, MAX_TERM_COUNT).map((group) => ({
    span: joinSpans(group.words),
    lexemes: toLexemes(group.matches),
  }));
}
