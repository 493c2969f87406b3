import type { Context } from '../../context.ts';
import {
  runInTransaction,
  type Transaction,
} from '../../database/transaction.ts';
import { ConflictError, UnauthorizedError } from '../../http/errors.ts';
import { publishInvalidation } from '../../realtime/topics.ts';
import { formatRupees } from '../../utils/money.ts';
import { findActiveUserForUpdate } from '../users/queries.ts';
import type { User } from '../users/schemas.ts';
import { getRemovableUserForUpdate } from '../users/staffRoles.ts';
import {
  deleteWebRequest,
  listOpenBookings,
  updateDeletionRequestedAt,
} from './queries.ts';

/**
 * The caller holds the lock on `user`, which excludes a concurrent new booking.
 * A repeated request keeps the date of the first.
 */
export async function scheduleErasure(
  transaction: Transaction,
  user: User,
  now: Date,
): Promise<User> {
  if (user.deletedRequestedAt) return user;

  const openBookings = await listOpenBookings(transaction, user.id, now);
  const unpaidBooking = openBookings.find((booking) => booking.duePaise > 0);
  if (unpaidBooking) {
    throw new ConflictError('open_balance', (t) =>
      t('accounts.openBalance', {
        code: unpaidBooking.code,
        amount: formatRupees(unpaidBooking.duePaise),
      }),
    );
  }
  await publishInvalidation(transaction, { userId: user.id }, ['Me']);
  return updateDeletionRequestedAt(transaction, user.id, now);
}

export function requestDeletion(
  { pool, clock }: Context,
  userId: string,
): Promise<User> {
  return runInTransaction(pool, async (transaction) => {
    const user = await getRemovableUserForUpdate(transaction, userId);
    if (await deleteWebRequest(transaction, userId)) {
      await publishInvalidation(transaction, { staff: true }, ['Staff']);
    }
    return scheduleErasure(transaction, user, clock.now());
  });
}

export function withdrawDeletion(
  { pool }: Context,
  userId: string,
): Promise<User> {
  return runInTransaction(pool, async (transaction) => {
    const user = await findActiveUserForUpdate(transaction, userId);
    if (!user) throw new UnauthorizedError();
    await publishInvalidation(transaction, { userId }, ['Me']);
    return updateDeletionRequestedAt(transaction, userId, null);
  });
}
