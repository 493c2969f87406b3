import { addDays } from 'date-fns/addDays';
import { partition } from 'es-toolkit';
import type { Context } from '../../context.ts';
import {
  getAccountState,
  listOpenBookings,
  listPendingRefunds,
} from './queries.ts';
import { ERASURE_DELAY_DAYS } from '../users/schemas.ts';
import type { DeletionPreview } from './schemas.ts';
import { hasOtherManager } from '../users/staffQueries.ts';

export async function getDeletionPreview(
  { pool, clock }: Context,
  userId: string,
): Promise<DeletionPreview> {
  const now = clock.now();
  const { isManager, ...account } = await getAccountState(pool, userId);
  const isLastStaff = isManager && !(await hasOtherManager(pool, userId));
  const [blockingBookings, paidTrips] = partition(
    await listOpenBookings(pool, userId, now),
    (booking) => booking.duePaise > 0,
  );
  return {
    ...account,
    canDelete: blockingBookings.length === 0 && !isLastStaff,
    isLastStaff,
    blockingBookings,
    paidTrips,
    pendingRefunds: await listPendingRefunds(pool, userId),
    erasesAt: addDays(account.requestedAt ?? now, ERASURE_DELAY_DAYS),
  };
}
