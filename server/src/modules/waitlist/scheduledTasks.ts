import type { Context } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { publishInvalidation } from '../../realtime/topics.ts';
import { formatCalendarDate } from '../../utils/calendarDates.ts';
import { notifyUser, type Notification } from '../notifications/sendPush.ts';
import {
  deleteDepartedEntries,
  listNotifiableEntriesForUpdate,
  markEntryNotified,
  type WaitlistRow,
} from './queries.ts';

function buildNotification(entry: WaitlistRow): Notification {
  const { packageId, packageTitle, departureId, startDate, travellers } = entry;
  const dateText = formatCalendarDate(startDate);
  if (departureId === null) {
    return {
      title: 'Your date has opened',
      body: `${packageTitle} can start on ${dateText} again. Book before the date fills.`,
      path: `packages/${packageId}?startDate=${startDate}&travellerCount=${travellers}`,
    };
  }
  const party = travellers === 1 ? 'you' : `your party of ${travellers}`;
  return {
    title: 'Seats have opened',
    body: `${packageTitle} on ${dateText} has room for ${party}. Book before the seats go.`,
    path: `packages/${packageId}?departureId=${departureId}&travellerCount=${travellers}`,
  };
}

/** Notifies every party that fits. No seat is reserved: the first to book gets it. */
export function notifyWaitlist({ pool, clock }: Context): Promise<void> {
  const now = clock.now();
  return runInTransaction(pool, async (transaction) => {
    const entries = await listNotifiableEntriesForUpdate(transaction, now);
    for (const entry of entries) {
      await markEntryNotified(transaction, entry.id, now);
      await notifyUser(transaction, entry.userId, buildNotification(entry));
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
