import { daysInWeek } from 'date-fns/constants';
import { difference, range } from 'es-toolkit';
import type { Context, Session } from '../../../context.ts';
import type { Transaction } from '../../../database/transaction.ts';
import { ConflictError, InvalidInputError } from '../../../http/errors.ts';
import {
  addCalendarDays,
  countDaysBetween,
  formatCalendarDate,
  toIndiaDate,
  type CalendarDate,
} from '../../../utils/calendarDates.ts';
import { insertDeparture } from './departureQueries.ts';
import { getPackageForUpdate } from '../packages/getPackage.ts';
import { publishPackageChange } from '../publishPackageChange.ts';
import type { Departure } from '../schemas.ts';
import {
  listDeparturesById,
  listExistingStartDates,
} from './staffDepartureQueries.ts';
import type {
  DepartureInput,
  WeeklyDepartures,
  WeeklyDeparturesInput,
} from '../staffSchemas.ts';
import { createOnce } from '../../../http/idempotency.ts';
import { findRepetitionError } from '../../../shared/weeklyRepetition.ts';
import { getEditableDeparture } from './readDepartures.ts';
import { formatCount } from '../../../utils/formatCount.ts';
import { recordAuditEvent, toActor } from '../../audit/recordAuditEvent.ts';
import { describeDeparture } from './describeDeparture.ts';

export function assertStartDateNotPast(
  startDate: CalendarDate,
  now: Date,
): void {
  if (startDate >= toIndiaDate(now)) return;
  throw new InvalidInputError({ startDate: 'That date has passed.' });
}

/**
 * Locks the package. The rule is not a unique index, because stored duplicates can
 * each have bookings.
 */
export async function reserveStartDate(
  transaction: Transaction,
  packageId: string,
  startDate: CalendarDate,
): Promise<void> {
  await getPackageForUpdate(transaction, packageId);
  const existingDates = await listExistingStartDates(transaction, packageId, [
    startDate,
  ]);
  if (existingDates.length === 0) return;
  const message = `This package already has a departure on ${formatCalendarDate(startDate)}. Edit that one, or choose another date.`;
  throw new ConflictError('duplicate_departure', message, {
    startDate: message,
  });
}

export async function createDeparture(
  context: Context,
  session: Session,
  input: DepartureInput,
): Promise<Departure> {
  const departureId = await createOnce(context, async (transaction) => {
    assertStartDateNotPast(input.startDate, context.clock.now());
    await reserveStartDate(transaction, input.packageId, input.startDate);
    const { id } = await insertDeparture(transaction, input);
    await recordAuditEvent(transaction, toActor(session, context.clock.now()), {
      action: 'createDeparture',
      description: `Departure added: ${await describeDeparture(transaction, id)}`,
      recordType: 'departure',
      recordId: id,
      after: input,
    });
    await publishPackageChange(transaction);
    return id;
  });
  return getEditableDeparture(context.pool, departureId);
}

/** Skips the dates that have a departure. */
export async function createWeeklyDepartures(
  context: Context,
  session: Session,
  input: WeeklyDeparturesInput,
): Promise<WeeklyDepartures> {
  const result = await createOnce(context, async (transaction) => {
    assertStartDateNotPast(input.startDate, context.clock.now());
    const startDates = listWeeklyDates(input);
    await getPackageForUpdate(transaction, input.packageId);
    const skippedDates = await listExistingStartDates(
      transaction,
      input.packageId,
      startDates,
    );
    const departureIds: string[] = [];
    for (const startDate of difference(startDates, skippedDates)) {
      const { id } = await insertDeparture(transaction, {
        ...input,
        startDate,
      });
      departureIds.push(id);
    }
    if (departureIds.length > 0) {
      await recordAuditEvent(
        transaction,
        toActor(session, context.clock.now()),
        {
          action: 'createWeeklyDepartures',
          description: `${formatCount(departureIds.length, 'weekly departure')} added`,
          recordType: 'package',
          recordId: input.packageId,
          after: { ...input, skippedDates },
        },
      );
    }
    await publishPackageChange(transaction);
    return { departureIds, skippedDates };
  });
  return {
    departures: await listDeparturesById(context.pool, result.departureIds),
    skippedDates: result.skippedDates,
  };
}

function listWeeklyDates({
  startDate,
  untilDate,
}: WeeklyDeparturesInput): CalendarDate[] {
  const lastDayOffset = countDaysBetween(startDate, untilDate);
  const errorMessage = findRepetitionError(lastDayOffset);
  if (errorMessage) throw new InvalidInputError({ untilDate: errorMessage });
  return range(0, lastDayOffset + 1, daysInWeek).map((dayOffset) =>
    addCalendarDays(startDate, dayOffset),
  );
}
