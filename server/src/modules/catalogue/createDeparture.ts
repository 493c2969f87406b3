import { daysInWeek } from 'date-fns/constants';
import { difference, range } from 'es-toolkit';
import type { Context } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { InvalidInputError } from '../../http/errors.ts';
import {
  addCalendarDays,
  countDaysBetween,
  toIndiaDate,
  type CalendarDate,
} from '../../utils/calendarDates.ts';
import { insertDeparture } from './departureQueries.ts';
import { getPackageForUpdate } from './getPackage.ts';
import { publishPackageChange } from './publishPackageChange.ts';
import type { Departure } from './schemas.ts';
import { listExistingStartDates } from './staffDepartureQueries.ts';
import type {
  DepartureInput,
  WeeklyDepartures,
  WeeklyDeparturesInput,
} from './staffSchemas.ts';

const MAX_REPETITION_DAYS = 366;

export function assertStartDateNotPast(
  startDate: CalendarDate,
  now: Date,
): void {
  if (startDate >= toIndiaDate(now)) return;
  throw new InvalidInputError({ startDate: 'That date has passed.' });
}

export async function createDeparture(
  { pool, clock }: Context,
  input: DepartureInput,
): Promise<Departure> {
  assertStartDateNotPast(input.startDate, clock.now());
  return runInTransaction(pool, async (transaction) => {
    await getPackageForUpdate(transaction, input.packageId);
    const departure = await insertDeparture(transaction, input);
    await publishPackageChange(transaction);
    return departure;
  });
}

/** Skips the dates that have a departure, so a repeated request adds nothing. */
export async function createWeeklyDepartures(
  { pool, clock }: Context,
  input: WeeklyDeparturesInput,
): Promise<WeeklyDepartures> {
  assertStartDateNotPast(input.startDate, clock.now());
  const startDates = listWeeklyDates(input);

  return runInTransaction(pool, async (transaction) => {
    await getPackageForUpdate(transaction, input.packageId);
    const skippedDates = await listExistingStartDates(
      transaction,
      input.packageId,
      startDates,
    );
    const departures: Departure[] = [];
    for (const startDate of difference(startDates, skippedDates)) {
      departures.push(
        await insertDeparture(transaction, { ...input, startDate }),
      );
    }
    await publishPackageChange(transaction);
    return { departures, skippedDates };
  });
}

function listWeeklyDates({
  startDate,
  untilDate,
}: WeeklyDeparturesInput): CalendarDate[] {
  const lastDayOffset = countDaysBetween(startDate, untilDate);
  if (lastDayOffset < 0) {
    throw new InvalidInputError({
      untilDate: "The last date can't be before the first.",
    });
  }
  if (lastDayOffset > MAX_REPETITION_DAYS) {
    throw new InvalidInputError({
      untilDate: 'Add up to a year of departures at a time.',
    });
  }
  return range(0, lastDayOffset + 1, daysInWeek).map((dayOffset) =>
    addCalendarDays(startDate, dayOffset),
  );
}
