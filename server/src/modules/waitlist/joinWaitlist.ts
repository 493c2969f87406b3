import type { Context } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { ConflictError } from '../../http/errors.ts';
import { lockPackageCalendar } from '../catalogue/departures/availabilityQueries.ts';
import { getChosenDeparture } from '../catalogue/departures/chosenDeparture.ts';
import { findDepartureForUpdate } from '../catalogue/departures/departureQueries.ts';
import { countFreeSeats } from '../catalogue/departures/seats.ts';
import { getUserForUpdate } from '../users/queries.ts';
import {
  type WaitlistRow,
  type WaitlistTarget,
  type WaitlistKey,
  listUserEntries,
  upsertEntry,
} from './queries.ts';

const MAX_ENTRIES_PER_USER = 20;

function isEntryFor(entry: WaitlistRow, target: WaitlistTarget): boolean {
  if (target.departureId) return entry.departureId === target.departureId;
  return (
    entry.departureId === null &&
    entry.packageId === target.packageId &&
    entry.startDate === target.startDate
  );
}

export function joinWaitlist(
  { pool, clock }: Context,
  { userId, ...target }: WaitlistKey,
  travellers: number,
): Promise<void> {
  const now = clock.now();
  return runInTransaction(pool, async (transaction) => {
    // The locks keep the target from being deleted before the entry refers to it.
    if (target.departureId)
      await findDepartureForUpdate(transaction, target.departureId, now);
    if (target.packageId)
      await lockPackageCalendar(transaction, target.packageId);
    const departure = await getChosenDeparture(transaction, target, {
      isStaff: false,
      now,
    });
    if (travellers <= countFreeSeats(departure)) {
      throw new ConflictError('seats_available', (t) =>
        t('waitlist.seatsAvailable'),
      );
    }

    // The lock keeps concurrent requests within MAX_ENTRIES_PER_USER.
    await getUserForUpdate(transaction, userId);
    const entries = await listUserEntries(transaction, userId, now);
    const otherEntries = entries.filter((entry) => !isEntryFor(entry, target));
    if (otherEntries.length >= MAX_ENTRIES_PER_USER) {
      throw new ConflictError('too_many_waitlists', (t) =>
        t('waitlist.entryLimit', { limit: MAX_ENTRIES_PER_USER }),
      );
    }
    await upsertEntry(transaction, {
      ...target,
      userId,
      travellers,
      createdAt: now,
    });
  });
}
