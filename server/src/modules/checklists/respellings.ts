import { difference } from 'es-toolkit';
import {
  foldWord,
  isSameSound,
  isTypo,
  toSoundKey,
} from '../../shared/spelling.ts';

export interface Respelling {
  oldText: string;
  newText: string;
}

function splitWords(text: string): string[] {
  return foldWord(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

function isSameWord(left: string, right: string): boolean {
  return (
    left === right ||
    isTypo(left, right) ||
    isTypo(right, left) ||
    isSameSound(toSoundKey(left), toSoundKey(right))
  );
}

function isRespelling(oldText: string, newText: string): boolean {
  const oldWords = splitWords(oldText);
  const newWords = splitWords(newText);
  // The joined form covers a moved space, and a word too short for `isTypo`.
  if (isSameWord(oldWords.join(''), newWords.join(''))) return true;
  return (
    oldWords.length === newWords.length &&
    oldWords.every((word, index) => isSameWord(word, newWords[index] ?? ''))
  );
}

/**
 * Pairs each removed item with an added one that differs only in spelling. An item's
 * index proves nothing, because staff also type a new requirement over an old one.
 */
export function listRespellings(
  oldItems: string[],
  newItems: string[],
): Respelling[] {
  const addedItems = new Set(difference(newItems, oldItems));
  const respellings: Respelling[] = [];
  for (const oldText of new Set(difference(oldItems, newItems))) {
    const newText = [...addedItems].find((text) => isRespelling(oldText, text));
    if (newText === undefined) continue;
    addedItems.delete(newText);
    respellings.push({ oldText, newText });
  }
  return respellings;
}
