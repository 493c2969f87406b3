import { removeInvisibleExceptJoiners } from './typedText.ts';

export const MAX_NAME_LENGTH = 80;

/**
 * Returns the name to store: NFC, with single spaces and no invisible character but a
 * joiner. The result is empty when `text` has no letter or digit.
 */
export function normalizePersonName(text: string): string {
  const name = removeInvisibleExceptJoiners(text)
    .replace(/(^|\s)[\u200C\u200D]+/g, '$1')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
  return /[\p{L}\p{N}]/u.test(name) ? name : '';
}
