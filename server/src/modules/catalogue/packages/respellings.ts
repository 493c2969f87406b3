import { difference } from 'es-toolkit';
import {
  foldWord,
  isSameSound,
  isTypo,
  toSoundKey,
} from '../../../shared/spelling.ts';
import { sql, writeRows } from '../../../database/query.ts';
import type { Transaction } from '../../../database/transaction.ts';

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

/** Moves the package's completed items from `oldText` to `newText`. */
export async function renameCompletedItems(
  transaction: Transaction,
  packageId: string,
  { oldText, newText }: Respelling,
): Promise<void> {
  const isOfPackage = sql`booking_id IN (
    SELECT bookings.id FROM bookings JOIN departures ON departures.id = departure_id
    WHERE package_id = ${packageId}
  )`;
  // Rows with `newText` remain if the list had that item once before.
  await writeRows(
    transaction,
    sql`DELETE FROM completed_checklist_items WHERE text = ${newText} AND ${isOfPackage}`,
  );
  await writeRows(
    transaction,
    sql`
      UPDATE completed_checklist_items SET text = ${newText}
      WHERE text = ${oldText} AND ${isOfPackage}`,
  );
}
