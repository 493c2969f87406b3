import { uniq } from 'es-toolkit';
import {
  englishDataset,
  englishRecommendedTransformers,
  RegExpMatcher,
} from 'obscenity';
import { normalizeTypedText } from '../../shared/typedText.ts';
import { HINDI_OBSCENITY_PATTERN } from './hindiObscenities.ts';

/**
 * In the library's list, but ordinary here: "driver cum guide", a car's "dicky", the
 * Hindi "bich" (middle), the Urdu "abbo" (father), a name.
 */
const ALLOWED_WORD_PATTERN =
  /^(abeed|ab+o+|annals|bi+c+h+|cum|cumin|dicker|dicky|dyke|faag|prick|rapped|scat|sex|sexy|tit)$/i;

/** Abuse that the library's list lacks. */
const ADDITIONAL_WORD_PATTERN =
  /^(biatch|chinkie?s?|cocksuckers?|(dumb|fat|smart)ass(es)?|douche(bag)?s?|fcuk(ed|ers?|ing?)?|fuq|mofos?|pakis?|scumbags?|shite|stfu)$|fuck/i;

/** The words that are commonly written with symbols for some of their letters. */
const MASKABLE_WORDS = (
  'asshole assholes bastard bastards bitch bitches bullshit cunt dick fuck fucked ' +
  'fucker fucking motherfucker shit shitty slut whore ' +
  'behenchod bhenchod bhosdike chutiya chutiye gandu madarchod randi'
).split(' ');

/** An asterisk can mask a letter inside a word; around one, it is emphasis. */
const WORD_PATTERN = /[\p{L}\p{M}\p{N}@$]+(\*+[\p{L}\p{M}\p{N}@$]+)*/gu;
const MASKED_WORD_PATTERN = /\b[a-z]+(([*!#]+[a-z]+)+|\*{3,})/gi;
/** Single letters with one separator, as in "f.u.c.k". */
const SPELLED_WORD_PATTERN = /\b[a-z]([ ._-])[a-z](\1[a-z])+\b/gi;
/** The library reads digits as letters, so it would reject "room 455" and "seat A55". */
const TRAILING_NUMBER_PATTERN = /\d{2,}[a-z]?$/i;
const OBSCENE_PREFIX_PATTERN =
  /^(bat|bull|dip|dumb|horse|jack|mother|sonofa)?$/i;
const OBSCENE_SUFFIX_PATTERN =
  /^(s|es|d|t?(ed|ers?|ing?|y|iest)|(got|face|head|hole|bag|hat|show|wipe)s?|you)?$/i;

const matcher = new RegExpMatcher({
  ...englishDataset.build(),
  ...englishRecommendedTransformers,
});

/**
 * The library also matches inside a word, as in Dikshit, Anusha and Pissu Top. A match
 * counts only when the rest of `word` is an English prefix or suffix.
 */
function isObsceneEnglishWord(word: string): boolean {
  if (ALLOWED_WORD_PATTERN.test(word)) return false;
  if (ADDITIONAL_WORD_PATTERN.test(word)) return true;
  return matcher
    .getAllMatches(word)
    .some(
      ({ startIndex, endIndex }) =>
        OBSCENE_PREFIX_PATTERN.test(word.slice(0, startIndex)) &&
        OBSCENE_SUFFIX_PATTERN.test(word.slice(endIndex + 1)),
    );
}

function isMaskedObscenity(maskedWord: string): boolean {
  const pattern = new RegExp(`^${maskedWord.replace(/[*!#]/g, '.')}$`, 'i');
  return MASKABLE_WORDS.some((word) => pattern.test(word));
}

function isSpelledObscenity(spelledWord: string): boolean {
  const word = spelledWord.replace(/[ ._-]/g, '').toLowerCase();
  return MASKABLE_WORDS.some((obscenity) => word.includes(obscenity));
}

/** The distinct obscene words and phrases of `typedText`, in its order. */
export function listObsceneWords(typedText: string): string[] {
  // NFKC turns decorative alphabets, such as 𝐛𝐨𝐥𝐝, into plain letters.
  const text = normalizeTypedText(typedText).normalize('NFKC');
  const listMatches = (pattern: RegExp): string[] =>
    uniq(text.match(pattern) ?? []);

  const words = uniq([
    ...listMatches(WORD_PATTERN).filter((word) =>
      isObsceneEnglishWord(word.replace(TRAILING_NUMBER_PATTERN, '')),
    ),
    ...listMatches(MASKED_WORD_PATTERN).filter(isMaskedObscenity),
    ...listMatches(SPELLED_WORD_PATTERN).filter(isSpelledObscenity),
    ...listMatches(HINDI_OBSCENITY_PATTERN),
  ]);
  return words.toSorted(
    (left, right) => text.indexOf(left) - text.indexOf(right),
  );
}
