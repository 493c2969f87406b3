import { isEqual, pick } from 'es-toolkit';
import { writeOneRow, sql } from '../../database/query.ts';
import type { Transaction } from '../../database/transaction.ts';
import type { RecordType } from './recordTypes.ts';
import type { Session } from '../../context.ts';

export interface AuditEvent {
  /** The `operationId` of the route. */
  action: string;
  /** Shown to staff. It outlives erasure, so it holds no traveller's name or phone. */
  description: string;
  /** An event of the type `booking` also appears in that booking's activity. */
  recordType: RecordType;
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

export function toActor({ userId }: Session, now: Date): Actor {
  return { userId, now };
}

/** `userId` is null for a command that is run on the server. */
export type AuditActor = Actor | { userId: null; now: Date };

export type Values = Record<string, unknown>;

/** A link's URL holds its token. */
const SECRET_NAME_PATTERN = /(token|url|secret|password)$/i;

function toStoredValues(record: object | undefined): Values | undefined {
  if (!record) return undefined;
  const json = JSON.stringify(record, (name, value: unknown) =>
    SECRET_NAME_PATTERN.test(name) ? undefined : value,
  );
  return JSON.parse(json) as Values;
}

/**
 * Call in the transaction of the write. It stores only the fields that differ, and no
 * event when `before` equals `after`. `listFieldChanges` makes the fields readable.
 */
export async function recordAuditEvent(
  transaction: Transaction,
  actor: AuditActor,
  event: AuditEvent,
): Promise<void> {
  const before = toStoredValues(event.before);
  const after = toStoredValues(event.after);
  if (before && isEqual(before, after)) return;

  const changedNames = Object.keys({ ...before, ...after }).filter(
    (name) => !isEqual(before?.[name], after?.[name]),
  );
  await writeOneRow(
    transaction,
    sql`
      INSERT INTO audit_events (
        actor_id, action, description, record_type, record_id, booking_id, user_id,
        values_before, values_after, created_at
      ) VALUES (
        ${actor.userId}, ${event.action}, ${event.description}, ${event.recordType},
        ${event.recordId}, ${event.bookingId}, ${event.userId},
        ${before && pick(before, changedNames)}, ${after && pick(after, changedNames)}, ${actor.now}
      )`,
  );
}
