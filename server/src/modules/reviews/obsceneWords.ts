import {
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  pattern,
  RegExpMatcher,
} from 'obscenity';

// The matcher collapses most repeated letters, so these also match longer spellings.
const ROMANISED_HINDI_PATTERNS = [
  pattern`behenchod`,
  pattern`bhenchod`,
  pattern`bhosdike`,
  pattern`chutiya`,
  pattern`chutiye`,
  pattern`madarchod`,
];

/** In the library's list, but ordinary here: "driver cum guide", a car's "dicky", a name. */
const ALLOWED_WORDS = new Set([
  'abeed',
  'abo',
  'cum',
  'cumin',
  'dicky',
  'dyke',
  'prick',
  'scat',
  'sex',
  'tit',
]);

/** An asterisk can mask a letter inside a word; around one, it is emphasis. */
const WORD_PATTERN = /[\p{L}\p{M}\p{N}@$]+(\*+[\p{L}\p{M}\p{N}@$]+)*/gu;
/** The library reads digits as letters, so it would refuse "room 455". */
const NUMBER_PATTERN = /\d\d/;
const OBSCENE_PREFIX_PATTERN = /^(bull|horse|jack|mother)?$/i;
const OBSCENE_SUFFIX_PATTERN =
  /^(s|es|d|t?(ed|ers?|ing?|y)|gots?|faces?|heads?|holes?|you)?$/i;

const dataset = new DataSet<{ originalWord: string }>()
  .addAll(englishDataset)
  .addPhrase((phrase) => {
    for (const hindiPattern of ROMANISED_HINDI_PATTERNS)
      phrase.addPattern(hindiPattern);
    return phrase;
  });

const matcher = new RegExpMatcher({
  ...dataset.build(),
  ...englishRecommendedTransformers,
});

/**
 * The library also matches inside a word, as in Dikshit, Anusha and Pissu Top. A match
 * counts only when the rest of `word` is an English prefix or suffix.
 */
function isObsceneWord(word: string): boolean {
  if (ALLOWED_WORDS.has(word.toLowerCase()) || NUMBER_PATTERN.test(word))
    return false;
  return matcher
    .getAllMatches(word)
    .some(
      ({ startIndex, endIndex }) =>
        OBSCENE_PREFIX_PATTERN.test(word.slice(0, startIndex)) &&
        OBSCENE_SUFFIX_PATTERN.test(word.slice(endIndex + 1)),
    );
}

/** The distinct obscene words of `text`, as they were typed. */
export function listObsceneWords(text: string): string[] {
  const words = text.match(WORD_PATTERN) ?? [];
  return [...new Set(words)].filter(isObsceneWord);
}
