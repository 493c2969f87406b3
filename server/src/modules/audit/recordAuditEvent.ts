import { isEqual, pick, union } from 'es-toolkit';
import { writeOneRow, sql } from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';

export interface AuditEvent {
  /** The `operationId` of the route. */
  action: string;
  /** Shown to staff. It outlives erasure, so it holds no traveller's name or phone. */
  description: string;
  recordType: string;
  recordId: string;
  /** Erasing this booking or user clears `before` and `after`. */
  bookingId?: string;
  userId?: string;
  /** Absent when the record is created. */
  before?: object;
  /** Absent when the record is deleted. */
  after?: object;
}

export interface Actor {
  userId: string;
  now: Date;
}

type Values = Record<string, unknown>;

function toJson(
  values: Values | undefined,
  names: string[],
): string | undefined {
  return values && JSON.stringify(pick(values, names));
}

/** Call in the transaction of the write. It stores only the fields that differ. */
export function recordAuditEvent(
  transaction: Transaction,
  actor: Actor,
  event: AuditEvent,
): Promise<void> {
  const { before, after } = event as { before?: Values; after?: Values };
  const changedNames = union(
    Object.keys(before ?? {}),
    Object.keys(after ?? {}),
  ).filter((name) => !isEqual(before?.[name], after?.[name]));
  return writeOneRow(
    transaction,
    sql`
      INSERT INTO audit_events (
        actor_id, action, description, record_type, record_id, booking_id, user_id,
        values_before, values_after, created_at
      ) VALUES (
        ${actor.userId}, ${event.action}, ${event.description}, ${event.recordType},
        ${event.recordId}, ${event.bookingId}, ${event.userId},
        ${toJson(before, changedNames)}, ${toJson(after, changedNames)}, ${actor.now}
      )`,
  );
}
