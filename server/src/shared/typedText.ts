/**
 * Matches one character that draws nothing: direction marks, joiners, variation
 * selectors, the Hangul fillers and the blank Braille cell.
 */
const INVISIBLE_PATTERN = /[\p{Default_Ignorable_Code_Point}\u2800]/gu;

const JOINERS = ['\u200C', '\u200D'];
const DIGIT_PATTERN = /\p{Nd}/u;
const FULL_WIDTH_PATTERN = /[\uFF01-\uFF5E]/g;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_PATTERN, '');
}

/** Keeps ZWNJ and ZWJ, which select the shape of a letter in Indic and Arabic scripts. */
export function removeInvisibleExceptJoiners(text: string): string {
  return text.replace(INVISIBLE_PATTERN, (character) =>
    JOINERS.includes(character) ? character : '',
  );
}

/** True when `text` has only white space and invisible characters. */
export function isBlank(text: string): boolean {
  return removeInvisibleCharacters(text).trim() === '';
}

/** Keeps the invisible characters of other text, because emoji and scripts need them. */
export function trimText(text: string): string {
  return isBlank(text) ? '' : text.trim();
}

/** Unicode encodes every set of decimal digits as a contiguous range from 0 to 9. */
function toAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (DIGIT_PATTERN.test(String.fromCodePoint(codePoint - offset - 1))) {
    offset++;
  }
  return String(offset % 10);
}

/**
 * Prepares `text` for a parser. The result has ASCII digits and hyphens, single spaces,
 * and no invisible or full-width characters.
 */
export function normalizeTypedText(text: string): string {
  return removeInvisibleCharacters(text)
    .replace(FULL_WIDTH_PATTERN, (character) => character.normalize('NFKC'))
    .replace(/\p{Nd}/gu, toAsciiDigit)
    .replace(/\p{Dash}/gu, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
}
