import type { Transaction } from '../../../database/transaction.ts';
import { recordAuditEvent, type Actor } from '../../audit/recordAuditEvent.ts';
import type { BookingRow } from '../queries.ts';
import type { BookingStatus } from '../schemas.ts';

interface AuditedStatusChange {
  action: string;
  description: string;
  /** The row before the change. */
  previous: BookingRow;
  after: {
    status: BookingStatus;
    reason?: string;
    cancelledBy?: string;
    refundPaise?: number;
  };
}

/** Call after staff have changed the progress of a booking. */
export function auditStatusChange(
  transaction: Transaction,
  actor: Actor,
  { previous, ...event }: AuditedStatusChange,
): Promise<void> {
  return recordAuditEvent(transaction, actor, {
    ...event,
    recordType: 'bookingStatus',
    recordId: previous.id,
    bookingId: previous.id,
    before: { status: previous.status },
  });
}
