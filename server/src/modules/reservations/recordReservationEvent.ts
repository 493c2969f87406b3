import { pick } from 'es-toolkit';
import type { Transaction } from '../../database/transaction.ts';
import { recordAuditEvent, type Actor } from '../audit/recordAuditEvent.ts';
import { describeDeparture } from '../catalogue/departures/describeDeparture.ts';
import type { ReservationRow } from './queries.ts';
import type { ReservationStatus } from './schemas.ts';

export const STATUS_LABELS: Record<ReservationStatus, string> = {
  to_request: 'To request',
  requested: 'Requested',
  confirmed: 'Confirmed',
  cancelled: 'Cancelled',
};

function toAuditValues(row: ReservationRow): object {
  return {
    ...pick(row, ['startDate', 'endDate', 'vehicle']),
    ...row.cost,
    rooms: row.roomCount,
    reservationStatus: STATUS_LABELS[row.status],
    needsChecking: row.outdatedReasons.length > 0,
  };
}

/**
 * The values include the cost. Only managers read them: a booking's activity, which every
 * member reads, shows only the record type `booking`.
 */
export async function recordReservationEvent(
  transaction: Transaction,
  actor: Actor,
  event: {
    action: string;
    summary: string;
    before?: ReservationRow;
    after: ReservationRow;
  },
): Promise<void> {
  const { action, summary, before, after } = event;
  const { bookingId, departureId, hotel, driver, vehicle } = after;
  const description = `${summary}: ${hotel?.name ?? driver?.name ?? vehicle}`;
  await recordAuditEvent(transaction, actor, {
    action,
    before: before && toAuditValues(before),
    after: toAuditValues(after),
    ...(departureId
      ? {
          description: `${description}, for ${await describeDeparture(transaction, departureId)}`,
          recordType: 'departureReservation',
          recordId: departureId,
        }
      : {
          description,
          recordType: 'bookingReservation',
          recordId: after.id,
          bookingId: bookingId ?? undefined,
        }),
  });
}
