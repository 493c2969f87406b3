import type { Database } from '../../../database/query.ts';
import type { Transaction } from '../../../database/transaction.ts';
import { InvalidInputError, NotFoundError } from '../../../http/errors.ts';
import type { CalendarDate } from '../../../utils/calendarDates.ts';
import { lockPackageCalendar } from './availabilityQueries.ts';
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
function assertListedAndOnSale(
  departure: DepartureTerms | undefined,
  sale: SaleContext,
): asserts departure is DepartureTerms {
  if (!departure || departure.isUnlisted)
    throw new NotFoundError('notFound.departure');
  assertOnSale(departure, sale);
}

/** The terms of a departure that is on sale. For a `startDate`, no departure is stored. */
export async function getChosenDeparture(
  database: Database,
  request: DepartureChoice,
  sale: SaleContext,
): Promise<DepartureTerms> {
  const choice = parseChoice(request);
  if ('departureId' in choice) {
    const listed = await findDeparture(database, choice.departureId, sale.now);
    assertListedAndOnSale(listed, sale);
    return listed;
  }
  const draft = await findUnlistedDraft(database, choice, sale.now);
  if (!draft) throw new NotFoundError('notFound.trip');
  assertOnSale(draft, sale);
  return draft;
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
    assertListedAndOnSale(listed, sale);
    return listed;
  }
  await lockPackageCalendar(transaction, choice.packageId);
  const draft = await getChosenDeparture(transaction, choice, sale);
  await insertUnlistedDeparture(transaction, draft);
  return draft;
}
