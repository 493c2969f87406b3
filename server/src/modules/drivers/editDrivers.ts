import type { Context, Session } from '../../context.ts';
import { isConstraintViolation } from '../../database/pool.ts';
import {
  runInTransaction,
  type Transaction,
} from '../../database/transaction.ts';
import {
  assertNoEditConflict,
  type FieldSummaries,
} from '../../http/editConflicts.ts';
import { ConflictError } from '../../http/errors.ts';
import { createOnce } from '../../http/idempotency.ts';
import { publishInvalidation } from '../../realtime/topics.ts';
import { formatCalendarDate, toIndiaDate } from '../../utils/calendarDates.ts';
import { formatPhone } from '../../utils/formatPhone.ts';
import { recordAuditEvent, toActor } from '../audit/recordAuditEvent.ts';
import { writeVouchers } from '../vouchers/writeVouchers.ts';
import {
  findNextDutyDate,
  getDriver,
  getDriverForUpdate,
  insertDriver,
  markDriverRemoved,
  updateDriver,
} from './queries.ts';
import type { Driver, DriverChanges, DriverInput } from './schemas.ts';

const UNIQUE_DRIVER_CONSTRAINT = 'drivers_name_phone_key';

export async function createDriver(
  context: Context,
  session: Session,
  input: DriverInput,
): Promise<Driver> {
  const driverId = await createOnce(context, async (transaction) => {
    const after = await insertDriver(transaction, input).catch(
      rejectRepeatedDriver,
    );
    await recordAuditEvent(transaction, toActor(session, context.clock.now()), {
      action: 'createDriver',
      description: `Driver added: ${after.name}`,
      recordType: 'driver',
      recordId: after.id,
      after,
    });
    await publishDriverChange(transaction);
    return after.id;
  });
  return getDriver(context.pool, driverId);
}

/** A new `vehicle` applies to later reservations only. */
export function editDriver(
  { pool, clock }: Context,
  session: Session,
  driverId: string,
  { expected, ...changes }: DriverChanges,
): Promise<Driver> {
  return runInTransaction(pool, async (transaction) => {
    const before = await getDriverForUpdate(transaction, driverId);
    const after = { ...before, ...changes };
    await writeVouchers(transaction, { driverId }, () =>
      updateDriver(transaction, after).catch(rejectRepeatedDriver),
    );
    assertNoEditConflict(before, after, expected, summarizeDriver);
    await recordAuditEvent(transaction, toActor(session, clock.now()), {
      action: 'editDriver',
      description: `Driver edited: ${after.name}`,
      recordType: 'driver',
      recordId: driverId,
      before,
      after,
    });
    await publishDriverChange(transaction);
    return after;
  });
}

export function removeDriver(
  { pool, clock }: Context,
  session: Session,
  driverId: string,
): Promise<void> {
  const now = clock.now();
  return runInTransaction(pool, async (transaction) => {
    const before = await getDriverForUpdate(transaction, driverId);
    const dutyDate = await findNextDutyDate(
      transaction,
      driverId,
      toIndiaDate(now),
    );
    if (dutyDate) {
      throw new ConflictError(
        'driver_in_use',
        `${before.name} has a trip from ${formatCalendarDate(dutyDate)}. Give it another driver first.`,
      );
    }
    await markDriverRemoved(transaction, driverId);
    await recordAuditEvent(transaction, toActor(session, now), {
      action: 'removeDriver',
      description: `Driver removed: ${before.name}`,
      recordType: 'driver',
      recordId: driverId,
      before,
    });
    await publishDriverChange(transaction);
  });
}

/** Maps the unique violation, which also covers a concurrent request, to a field error. */
function rejectRepeatedDriver(error: unknown): never {
  if (isConstraintViolation(error, UNIQUE_DRIVER_CONSTRAINT)) {
    const message = 'This driver is already saved.';
    throw new ConflictError('driver_exists', message, { name: message });
  }
  throw error;
}

function publishDriverChange(transaction: Transaction): Promise<void> {
  return publishInvalidation(transaction, { staff: true }, ['Drivers']);
}

function summarizeDriver(stored: Driver): FieldSummaries<DriverChanges> {
  return {
    name: ['Name', stored.name],
    phone: ['Mobile', formatPhone(stored.phone)],
    vehicle: ['Vehicle', stored.vehicle],
  };
}
