import type { Context, Session } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import {
  assertNoEditConflict,
  type FieldSummaries,
} from '../../http/editConflicts.ts';
import { UnauthorizedError } from '../../http/errors.ts';
import { publishInvalidation } from '../../realtime/topics.ts';
import { formatPhone } from '../../utils/formatPhone.ts';
import { findActiveUserForUpdate, updateUserSettings } from './queries.ts';
import type { User, UserChanges } from './schemas.ts';

export function updateMe(
  { pool }: Context,
  { userId }: Session,
  { expected, ...changes }: UserChanges,
): Promise<User> {
  return runInTransaction(pool, async (transaction) => {
    const before = await findActiveUserForUpdate(transaction, userId);
    if (!before) throw new UnauthorizedError();

    const after = { ...before, ...changes };
    await updateUserSettings(transaction, after);
    assertNoEditConflict(before, after, expected, summarizeUser);
    await publishInvalidation(transaction, { userId }, ['Me']);
    return after;
  });
}

function summarizeUser(stored: User): FieldSummaries<UserChanges> {
  return {
    name: [(t) => t('accounts.nameLabel'), stored.name],
    phone: [(t) => t('accounts.phoneLabel'), formatPhone(stored.phone ?? '')],
    locale: ['Language', stored.locale],
    theme: ['Theme', stored.theme],
    notificationsEnabled: ['Notifications', stored.notificationsEnabled],
  };
}
