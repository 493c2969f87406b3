import type { Database } from '../../../database/query.ts';
import type { Transaction } from '../../../database/transaction.ts';
import { InvalidInputError, NotFoundError } from '../../../http/errors.ts';
import type { CalendarDate } from '../../../utils/calendarDates.ts';
import {
  isTripUnderClosure,
  lockPackageCalendar,
} from './availabilityQueries.ts';
import type { DepartureChoice } from './availabilitySchemas.ts';
import {
  findDeparture,
  findDepartureForUpdate,
  findUnlistedDraft,
  insertUnlistedDeparture,
  type DepartureTerms,
} from './departureQueries.ts';
import type { SaleContext } from './saleWindow.ts';
import { assertOnSale } from './seats.ts';

type ParsedChoice =
  { departureId: string } | { packageId: string; startDate: CalendarDate };

function parseChoice({
  departureId,
  packageId,
  startDate,
}: DepartureChoice): ParsedChoice {
  if (departureId && startDate) {
    throw new InvalidInputError({
      startDate: (t) => t('departures.ambiguous'),
    });
  }
  if (departureId) return { departureId };
  if (packageId && startDate) return { packageId, startDate };
  if (packageId)
    throw new InvalidInputError({
      startDate: (t) => t('departures.dateRequired'),
    });
  if (startDate)
    throw new InvalidInputError({
      packageId: (t) => t('departures.packageRequired'),
    });
  throw new InvalidInputError({
    departureId: (t) => t('departures.departureRequired'),
  });
}

/** An unlisted departure belongs to its booking, so nobody can choose it by id. */
function assertListed(
  departure: DepartureTerms | undefined,
): asserts departure is DepartureTerms {
  if (!departure || departure.isUnlisted)
    throw new NotFoundError('notFound.departure');
}

/** `assertOnSale`, with the closures of `sale.tripDays` when that is set. */
export async function assertTripOnSale(
  database: Database,
  departure: DepartureTerms,
  sale: SaleContext,
): Promise<void> {
  const isOperating = sale.tripDays
    ? departure.isActive &&
      !(await isTripUnderClosure(database, departure.startDate, sale.tripDays))
    : departure.isOperating;
  assertOnSale({ ...departure, isOperating }, sale);
}

/** The terms of a departure, on sale or not. For a `startDate`, no departure is stored. */
export async function getChosenTerms(
  database: Database,
  request: DepartureChoice,
  now: Date,
): Promise<DepartureTerms> {
  const choice = parseChoice(request);
  if ('departureId' in choice) {
    const listed = await findDeparture(database, choice.departureId, now);
    assertListed(listed);
    return listed;
  }
  const draft = await findUnlistedDraft(database, choice, now);
  if (!draft) throw new NotFoundError('notFound.trip');
  return draft;
}

/** The terms of a departure that is on sale. For a `startDate`, no departure is stored. */
export async function getChosenDeparture(
  database: Database,
  request: DepartureChoice,
  sale: SaleContext,
): Promise<DepartureTerms> {
  const departure = await getChosenTerms(database, request, sale.now);
  await assertTripOnSale(database, departure, sale);
  return departure;
}

/** Locks a departure that is on sale, for `reserveSeats`. A `startDate` stores an unlisted one. */
export async function getChosenDepartureForUpdate(
  transaction: Transaction,
  request: DepartureChoice,
  sale: SaleContext,
): Promise<DepartureTerms> {
  const choice = parseChoice(request);
  if ('departureId' in choice) {
    const listed = await findDepartureForUpdate(
      transaction,
      choice.departureId,
      sale.now,
    );
    assertListed(listed);
    await assertTripOnSale(transaction, listed, sale);
    return listed;
  }
  await lockPackageCalendar(transaction, choice.packageId);
  const draft = await getChosenDeparture(transaction, choice, sale);
  await insertUnlistedDeparture(transaction, draft);
  return draft;
}
