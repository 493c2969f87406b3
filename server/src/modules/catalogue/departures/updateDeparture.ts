import type { Context, Session } from '../../../context.ts';
import { runInTransaction } from '../../../database/transaction.ts';
import { assertNoEditConflict } from '../../../http/editConflicts.ts';
import { ConflictError, InvalidInputError } from '../../../http/errors.ts';
import { assertStartDateNotPast, reserveStartDate } from './createDeparture.ts';
import { findDepartureForUpdate } from './departureQueries.ts';
import { summarizeDeparture } from '../fieldSummaries.ts';
import { publishPackageChange } from '../publishPackageChange.ts';
import { getEditableDeparture } from './readDepartures.ts';
import { updateDepartureRow } from './staffDepartureQueries.ts';
import type { DepartureChanges, EditableDeparture } from '../staffSchemas.ts';
import { recordAuditEvent, toActor } from '../../audit/recordAuditEvent.ts';
import { describeDeparture } from './describeDeparture.ts';

/** Deactivation stops new sales and leaves the existing bookings as they are. */
export function updateDeparture(
  { pool, clock }: Context,
  session: Session,
  departureId: string,
  { expected, ...changes }: DepartureChanges,
): Promise<EditableDeparture> {
  const now = clock.now();
  return runInTransaction(pool, async (transaction) => {
    await findDepartureForUpdate(transaction, departureId, now);
    // A second statement sees a booking that committed during the lock wait.
    const before = await getEditableDeparture(transaction, departureId);
    assertChangesAllowed(before, changes, now);
    if (changes.startDate && changes.startDate !== before.startDate)
      await reserveStartDate(transaction, before.packageId, changes.startDate);

    await updateDepartureRow(transaction, departureId, changes);
    const after = await getEditableDeparture(transaction, departureId);
    assertNoEditConflict(before, after, expected, summarizeDeparture);
    await recordAuditEvent(transaction, toActor(session, now), {
      action: 'updateDeparture',
      description: `Departure edited: ${await describeDeparture(transaction, departureId)}`,
      recordType: 'departure',
      recordId: departureId,
      before,
      after,
    });
    await publishPackageChange(transaction);
    return after;
  });
}

function assertChangesAllowed(
  departure: EditableDeparture,
  { packageId, startDate, seatsTotal }: DepartureChanges,
  now: Date,
): void {
  if (packageId && packageId !== departure.packageId) {
    throw new InvalidInputError({
      packageId: "A departure can't move to another package.",
    });
  }
  if (seatsTotal !== undefined && seatsTotal < departure.seatsBooked) {
    const message = `${departure.seatsBooked} seats are already booked or held.`;
    throw new ConflictError('seats_booked', message, { seatsTotal: message });
  }
  if (!startDate || startDate === departure.startDate) return;

  if (departure.hasBookings) {
    const message =
      "This departure has bookings, so its date can't change. Add a new departure instead.";
    throw new ConflictError('has_bookings', message, { startDate: message });
  }
  assertStartDateNotPast(startDate, now);
}
