import type { Transaction } from '../../database/transaction.ts';
import { publishInvalidation } from '../../realtime/topics.ts';
import { getUserForUpdate } from '../users/queries.ts';
import { calculateUnlockedPaise } from './lockedRewards.ts';
import { insertWalletEntry, type NewWalletEntry } from './queries.ts';

/** Applies an entry once for its user, reason and reference. True when applied. */
export async function applyWalletEntry(
  transaction: Transaction,
  entry: NewWalletEntry,
): Promise<boolean> {
  if (entry.amountPaise === 0) return false;
  if (!(await insertWalletEntry(transaction, entry))) return false;
  await publishInvalidation(transaction, { userId: entry.userId }, [
    'Me',
    'Rewards',
  ]);
  return true;
}

/** Debits `amountPaise`, or the unlocked balance if that is less, and returns the debit. */
export async function debitAvailableBalance(
  transaction: Transaction,
  entry: NewWalletEntry,
): Promise<number> {
  const user = await getUserForUpdate(transaction, entry.userId);
  const unlockedPaise = await calculateUnlockedPaise(transaction, user, {
    bookingId: entry.bookingId,
    now: entry.createdAt,
  });
  const debitPaise = Math.min(entry.amountPaise, unlockedPaise);
  await applyWalletEntry(transaction, { ...entry, amountPaise: -debitPaise });
  return debitPaise;
}
