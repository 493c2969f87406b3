import type { Context } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { publishInvalidation } from '../../realtime/topics.ts';
import { formatCalendarDate } from '../../utils/calendarDates.ts';
import { notifyUser } from '../notifications/sendPush.ts';
import {
  deleteDepartedEntries,
  listNotifiableEntriesForUpdate,
  markEntryNotified,
} from './queries.ts';

/** Notifies every party that fits. No seat is reserved: the first to book gets it. */
export function notifyWaitlist({ pool, clock }: Context): Promise<void> {
  const now = clock.now();
  return runInTransaction(pool, async (transaction) => {
    const entries = await listNotifiableEntriesForUpdate(transaction, now);
    for (const entry of entries) {
      await markEntryNotified(transaction, entry, now);
      const party =
        entry.travellers === 1 ? 'you' : `your party of ${entry.travellers}`;
      await notifyUser(transaction, entry.userId, {
        title: 'Seats have opened',
        body: `${entry.packageTitle} on ${formatCalendarDate(entry.startDate)} has room for ${party}. Book before the seats go.`,
        path: `packages/${entry.packageId}?departureId=${entry.departureId}&travellerCount=${entry.travellers}`,
      });
      await publishInvalidation(transaction, { userId: entry.userId }, [
        'Waitlist',
        'Packages',
      ]);
    }
  });
}

export function pruneWaitlist({ pool, clock }: Context): Promise<void> {
  return deleteDepartedEntries(pool, clock.now());
}
