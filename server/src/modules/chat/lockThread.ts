import type { Transaction } from '../../database/transaction.ts';
import { NotFoundError } from '../../http/errors.ts';
import { findActiveUserForUpdate } from '../users/queries.ts';

/** Locks the owner's row, which exists before the thread and which erasure locks too. */
export async function lockThread(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const owner = await findActiveUserForUpdate(transaction, userId);
  if (!owner) throw new NotFoundError('notFound.chat');
}
