import { partition } from 'es-toolkit';
import type { Context, Session } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { NotFoundError } from '../../http/errors.ts';
import type { BookingStatus, StaffStatus } from '../bookings/schemas.ts';
import { getNextProgress } from '../bookings/status/statusRules.ts';
import { changeProgress } from '../bookings/status/statusChanges.ts';
import {
  findScheduledDeparture,
  listManifestBookingsForUpdate,
} from './departureQueries.ts';
import type { DepartureStatusResult } from './schemas.ts';
import { auditStatusChange } from '../bookings/status/auditStatusChange.ts';
import { toActor } from '../audit/recordAuditEvent.ts';

function describeSkipReason(
  status: BookingStatus,
  targetStatus: StaffStatus,
): string {
  if (status === 'pending_payment') return 'The advance is not paid';
  if (status === 'completed') return 'Already completed';
  if (status === 'on_trip') return 'Already on the trip';
  if (status !== 'confirmed') return 'Not confirmed yet';
  return targetStatus === 'confirmed'
    ? 'Already confirmed'
    : 'Not on the trip yet';
}

/** Moves the bookings whose next status is `status`, and reports the others. */
export function changeDepartureStatus(
  { pool, clock }: Context,
  session: Session,
  departureId: string,
  status: StaffStatus,
): Promise<DepartureStatusResult> {
  return runInTransaction(pool, async (transaction) => {
    const departure = await findScheduledDeparture(transaction, departureId);
    if (!departure) throw new NotFoundError('notFound.departure');

    const [eligibleBookings, skippedBookings] = partition(
      await listManifestBookingsForUpdate(transaction, departureId),
      (booking) => getNextProgress(booking) === status,
    );
    const change = { changedAt: clock.now(), changedBy: session.userId };
    for (const booking of eligibleBookings) {
      await changeProgress(transaction, booking, status, change);
      await auditStatusChange(transaction, toActor(session, clock.now()), {
        action: 'changeDepartureStatus',
        description: 'Stage changed with its departure',
        previous: booking,
        after: { status },
      });
    }
    return {
      changedCount: eligibleBookings.length,
      skipped: skippedBookings.map((booking) => ({
        bookingId: booking.id,
        code: booking.code,
        leadName: booking.leadName,
        reason: describeSkipReason(booking.status, status),
      })),
    };
  });
}
