import type { Context } from '../../context.ts';
import type { Database } from '../../database/query.ts';
import {
  runInTransaction,
  type Transaction,
} from '../../database/transaction.ts';
import {
  ConflictError,
  InvalidInputError,
  NotFoundError,
} from '../../http/errors.ts';
import {
  disconnectUserSockets,
  publishInvalidation,
} from '../../realtime/topics.ts';
import { updateUserRole } from './queries.ts';
import type { Contact, User } from './schemas.ts';
import {
  grantStaffRoleByVerifiedEmail,
  listStaffAndUserForUpdate,
} from './staffQueries.ts';

async function publishRoleChange(
  database: Database,
  userId: string,
): Promise<void> {
  await disconnectUserSockets(database, userId);
  await publishInvalidation(database, { staff: true }, ['Staff']);
}

/**
 * Locks the user together with all staff, and rejects the last staff member.
 * Staff whose deletion is pending do not count, so erasure never removes the last.
 */
export async function getRemovableUserForUpdate(
  transaction: Transaction,
  userId: string,
): Promise<User> {
  const lockedUsers = await listStaffAndUserForUpdate(transaction, userId);
  const user = lockedUsers.find(({ id }) => id === userId);
  if (!user) throw new NotFoundError('account');

  const hasOtherStaff = lockedUsers.some(
    ({ id, deletedRequestedAt }) => id !== userId && !deletedRequestedAt,
  );
  if (user.role !== 'staff' || hasOtherStaff) return user;
  throw new ConflictError(
    'last_staff',
    "The last staff member can't be removed. Add another staff member first.",
  );
}

export async function grantStaff(
  database: Database,
  email: string,
): Promise<Contact[]> {
  const contacts = await grantStaffRoleByVerifiedEmail(database, email);
  if (contacts.length === 0) {
    throw new InvalidInputError({
      email:
        'No active account has this verified email. Ask them to sign in to the app with Gmail, Google Workspace or Apple first.',
    });
  }
  for (const { id } of contacts) await publishRoleChange(database, id);
  return contacts;
}

export function revokeStaff({ pool }: Context, userId: string): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    const user = await getRemovableUserForUpdate(transaction, userId);
    if (user.role !== 'staff') return;
    await updateUserRole(transaction, userId, 'traveller');
    await publishRoleChange(transaction, userId);
  });
}
