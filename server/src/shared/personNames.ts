import { INVISIBLE_PATTERN } from './typedText.ts';

export const MAX_NAME_LENGTH = 80;
export const NAME_MESSAGE = 'Enter a name.';

// ZWNJ and ZWJ select the shape of a letter in Indic and Arabic scripts.
const JOINERS = ['\u200C', '\u200D'];

/**
 * Returns the name to store: NFC, with single spaces and no invisible character but a
 * joiner. The result is empty when `text` has no letter.
 */
export function normalizePersonName(text: string): string {
  const name = text
    .replace(INVISIBLE_PATTERN, (character) =>
      JOINERS.includes(character) ? character : '',
    )
    .replace(/(^|\s)[\u200C\u200D]+/g, '$1')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
  return /\p{L}/u.test(name) ? name : '';
}
