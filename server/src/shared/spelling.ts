import { normalizeTypedText } from './typedText.ts';

const MIN_SOUND_KEY_LENGTH = 4;
const ONE_EDIT_MIN_LENGTH = 5;
const INITIAL_EDIT_MIN_LENGTH = 7;
const TWO_EDITS_MIN_LENGTH = 8;

// Latin accents, the Devanagari nukta, and the Arabic vowel marks and tatweel.
const OPTIONAL_MARK_PATTERN = /[\u0300-\u036F]|\u093C|[\u064B-\u065F]|\u0640/g;

/** Removes the differences between keyboards: case, optional marks and letter forms. */
export function foldWord(word: string): string {
  // Most of the vocabulary is already folded, and every search folds it.
  if (/^[a-z\d]*$/.test(word)) return word;
  return (
    normalizeTypedText(word)
      .normalize('NFKD')
      .toLowerCase()
      .replace(OPTIONAL_MARK_PATTERN, '')
      // An Arabic keyboard has other code points for the Urdu yeh, kaf and heh.
      .replace(/[يى]/g, 'ی')
      .replace(/ك/g, 'ک')
      .replace(/[هھ]/g, 'ہ')
  );
}

/** Equal for romanisations that sound alike, such as `Doodhpathri` and `dudpatri`. */
export function toSoundKey(foldedWord: string): string {
  return foldedWord
    .replace(/ee|ea|ey|ie|y/g, 'i')
    .replace(/oo|ou/g, 'u')
    .replace(/q|c(?!h)/g, 'k')
    .replace(/w/g, 'v')
    .replace(/z/g, 'j')
    .replace(/([b-df-hj-np-tv])h/g, '$1')
    .replace(/(\D)\1+/g, '$1');
}

export function isSameSound(typedKey: string, targetKey: string): boolean {
  return typedKey === targetKey && typedKey.length >= MIN_SOUND_KEY_LENGTH;
}

/** Keeps the first letter, whatever it is. */
export function removeVowels(soundKey: string): string {
  return soundKey.slice(0, 1) + soundKey.slice(1).replace(/[aeiou]/g, '');
}

function swapFirstLetters(text: string): string {
  return text.charAt(1) + text.charAt(0) + text.slice(2);
}

/** An edit inserts, deletes or replaces a letter, or swaps two adjacent letters. */
function isWithinEdits(left: string, right: string, limit: number): boolean {
  if (left === right) return true;
  if (limit === 0 || Math.abs(left.length - right.length) > limit) return false;
  if (left[0] === right[0])
    return isWithinEdits(left.slice(1), right.slice(1), limit);
  return (
    isWithinEdits(left.slice(1), right, limit - 1) ||
    isWithinEdits(left, right.slice(1), limit - 1) ||
    isWithinEdits(left.slice(1), right.slice(1), limit - 1) ||
    isWithinEdits(swapFirstLetters(left), right, limit - 1)
  );
}

function sortLetters(text: string): string {
  return [...text].sort().join('');
}

/**
 * The shorter `target` is, the fewer edits it allows, because its neighbours are other
 * words: `goa` is not `go`, and `beach` is not `reach`.
 */
export function isTypo(typed: string, target: string): boolean {
  if (typed.length < MIN_SOUND_KEY_LENGTH || /\d/.test(typed)) return false;
  if (typed[0] !== target[0]) {
    return (
      target.length >= INITIAL_EDIT_MIN_LENGTH &&
      isWithinEdits(typed, target, 1)
    );
  }
  if (target.length < ONE_EDIT_MIN_LENGTH) {
    return (
      isWithinEdits(typed, target, 1) &&
      sortLetters(typed) === sortLetters(target)
    );
  }
  const editLimit = target.length < TWO_EDITS_MIN_LENGTH ? 1 : 2;
  return isWithinEdits(typed, target, editLimit);
}
