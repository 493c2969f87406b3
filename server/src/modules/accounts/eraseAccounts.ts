import { subDays } from 'date-fns/subDays';
import type { Context } from '../../context.ts';
import {
  runInTransaction,
  type Transaction,
} from '../../database/transaction.ts';
import { enqueueJob, type Job } from '../../jobs/jobQueue.ts';
import {
  disconnectUserSockets,
  publishInvalidation,
} from '../../realtime/topics.ts';
import { getBookingForUpdate } from '../bookings/access.ts';
import { publishBookingChange } from '../bookings/status/statusChanges.ts';
import { sendPushJob } from '../notifications/sendPush.ts';
import { removeUserReviews } from '../reviews/removeUserReviews.ts';
import { applyWalletEntry } from '../rewards/wallet.ts';
import { insertErasedSessions } from '../users/erasedSessionQueries.ts';
import { insertErasedIdentityDigests } from '../users/identityQueries.ts';
import { findActiveUserForUpdate } from '../users/queries.ts';
import type { User } from '../users/schemas.ts';
import {
  anonymiseBooking,
  anonymiseUser,
  deleteExhaustedJobs,
  deleteIdentities,
  deleteUserRecords,
  detachUserBookings,
  isBookingErasable,
  listBookingsDueForErasure,
  listUsersDueForErasure,
  lockUserBookings,
} from './erasureQueries.ts';
import { ERASURE_DELAY_DAYS } from '../users/schemas.ts';
import { eraseDueEnquiries } from './eraseEnquiries.ts';

/** A job, so that an outage at Apple does not delay the erasure. */
export const revokeAppleTokenJob: Job<{ refreshToken: string }> = {
  name: 'revoke_apple_token',
  run: ({ identityVerifier }, { refreshToken }) =>
    identityVerifier.revokeAppleToken(refreshToken),
};

async function eraseUser(
  transaction: Transaction,
  { id: userId, walletPaise }: User,
  now: Date,
): Promise<void> {
  await applyWalletEntry(transaction, {
    userId,
    amountPaise: -walletPaise,
    reason: 'forfeit',
    refId: userId,
    bookingId: null,
    createdAt: now,
  });
  await insertErasedIdentityDigests(transaction, userId);
  for (const { refreshToken } of await deleteIdentities(transaction, userId)) {
    if (!refreshToken) continue;
    await enqueueJob(transaction, revokeAppleTokenJob, { refreshToken });
  }
  await detachUserBookings(transaction, userId);
  await removeUserReviews(transaction, userId);
  await insertErasedSessions(transaction, userId);
  await deleteUserRecords(transaction, userId);
  await anonymiseUser(transaction, userId, now);
  await disconnectUserSockets(transaction, userId);
  await publishInvalidation(transaction, { staff: true }, [
    'Bookings',
    'Chat',
    'Reviews',
    'Staff',
  ]);
}

async function eraseDueUsers({ pool, clock }: Context): Promise<void> {
  const now = clock.now();
  const requestedBefore = subDays(now, ERASURE_DELAY_DAYS);
  for (const { id } of await listUsersDueForErasure(pool, requestedBefore)) {
    await runInTransaction(pool, async (transaction) => {
      await lockUserBookings(transaction, id);
      const user = await findActiveUserForUpdate(transaction, id);
      // The user can withdraw the request, or renew it, before the lock is granted.
      const requestedAt = user?.deletedRequestedAt;
      if (!requestedAt || requestedAt > requestedBefore) return;
      await eraseUser(transaction, user, now);
    });
  }
}

async function eraseEndedBookings({ pool, clock }: Context): Promise<void> {
  const now = clock.now();
  for (const { id } of await listBookingsDueForErasure(pool, now)) {
    await runInTransaction(pool, async (transaction) => {
      const booking = await getBookingForUpdate(transaction, id);
      // Staff can move the booking to a later date before the lock is granted.
      if (!(await isBookingErasable(transaction, id, now))) return;
      await anonymiseBooking(transaction, id);
      await publishBookingChange(transaction, booking);
    });
  }
}

export async function eraseAccounts(context: Context): Promise<void> {
  await eraseDueUsers(context);
  await eraseEndedBookings(context);
  await eraseDueEnquiries(context);
  // A push to an erased user that has attempts left finds no device and completes.
  await deleteExhaustedJobs(context.pool, sendPushJob.name);
}
