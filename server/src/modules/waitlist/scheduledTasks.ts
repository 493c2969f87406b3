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
  if (departureId === null) {
    return {
      title: (t) => t('waitlist.datePushTitle'),
      body: (t, locale) =>
        t('waitlist.datePushBody', {
          packageTitle,
          date: formatCalendarDate(startDate, locale),
        }),
      path: `packages/${packageId}?startDate=${startDate}&travellerCount=${travellers}`,
    };
  }
  return {
    title: (t) => t('waitlist.seatsPushTitle'),
    body: (t, locale) =>
      t('waitlist.seatsPushBody', {
        packageTitle,
        date: formatCalendarDate(startDate, locale),
        count: travellers,
      }),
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
