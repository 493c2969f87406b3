import type { Context } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { ConflictError } from '../../http/errors.ts';
import { getChosenDepartureForUpdate } from '../catalogue/departures/chosenDeparture.ts';
import { getUserForUpdate } from '../users/queries.ts';
import { listUserEntries, upsertEntry, type WaitlistKey } from './queries.ts';

const MAX_ENTRIES_PER_USER = 20;

export function joinWaitlist(
  { pool, clock }: Context,
  { userId, departureId }: WaitlistKey,
  travellers: number,
): Promise<void> {
  const now = clock.now();
  return runInTransaction(pool, async (transaction) => {
    const departure = await getChosenDepartureForUpdate(
      transaction,
      { departureId },
      { isStaff: false, now },
    );
    if (travellers <= departure.seatsLeft) {
      throw new ConflictError(
        'seats_available',
        'This date has enough seats now. You can book it straight away.',
      );
    }

    // The lock keeps concurrent requests within MAX_ENTRIES_PER_USER.
    await getUserForUpdate(transaction, userId);
    const entries = await listUserEntries(transaction, userId, now);
    const otherEntries = entries.filter(
      (entry) => entry.departureId !== departure.id,
    );
    if (otherEntries.length >= MAX_ENTRIES_PER_USER) {
      throw new ConflictError(
        'too_many_waitlists',
        `You are already waiting for ${MAX_ENTRIES_PER_USER} dates. Remove one first.`,
      );
    }
    await upsertEntry(transaction, {
      userId,
      departureId,
      travellers,
      createdAt: now,
    });
  });
}
