import type { Context, Session } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { UnauthorizedError } from '../../http/errors.ts';
import { publishInvalidation } from '../../realtime/topics.ts';
import { findActiveUserForUpdate, updateUserSettings } from './queries.ts';
import type { User, UserChanges } from './schemas.ts';

export function updateMe(
  { pool }: Context,
  { userId }: Session,
  changes: UserChanges,
): Promise<User> {
  return runInTransaction(pool, async (transaction) => {
    const user = await findActiveUserForUpdate(transaction, userId);
    if (!user) throw new UnauthorizedError();

    const updatedUser = { ...user, ...changes };
    await updateUserSettings(transaction, updatedUser);
    await publishInvalidation(transaction, { userId }, ['Me']);
    return updatedUser;
  });
}
