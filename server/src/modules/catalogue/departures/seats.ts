import type { Transaction } from '../../../database/transaction.ts';
import { ConflictError } from '../../../http/errors.ts';
import { MAX_GROUP_TRAVELLERS } from '../../../shared/bookingRules.ts';
import { toIndiaDate } from '../../../utils/calendarDates.ts';
import { addBookedSeats, type DepartureTerms } from './departureQueries.ts';
import {
  assertInSaleWindow,
  getSaleWindow,
  type SaleContext,
} from './saleWindow.ts';
import { publishSeatChange } from './seatEvents.ts';
import type { LocalizedText } from '../../../i18n/i18n.ts';

const FULL_DAY_MESSAGE: LocalizedText = (t) => t('departures.full');

/** Unlike a traveller, staff can still book on the start date. */
export function assertOnSale(
  departure: DepartureTerms,
  sale: SaleContext,
): void {
  const { startDate, isUnlisted, availability } = departure;
  if (isUnlisted)
    assertInSaleWindow(startDate, getSaleWindow(availability, sale));

  const today = toIndiaDate(sale.now);
  const isUpcoming = sale.isStaff ? startDate >= today : startDate > today;
  if (departure.isOperating && isUpcoming) return;
  const message: LocalizedText = (t) => t('departures.closed');
  throw new ConflictError(
    'sales_closed',
    message,
    isUnlisted ? { startDate: message } : undefined,
  );
}

/**
 * An unlisted departure has room up to `MAX_GROUP_TRAVELLERS`, or none if it is empty and
 * `isDayFull`.
 */
export function countFreeSeats(departure: DepartureTerms): number {
  if (!departure.isUnlisted) return departure.seatsLeft;
  if (departure.seatsBooked === 0 && departure.isDayFull) return 0;
  return MAX_GROUP_TRAVELLERS - departure.seatsBooked;
}

export function assertSeatsAvailable(
  departure: DepartureTerms,
  seatCount: number,
): void {
  const freeSeatCount = countFreeSeats(departure);
  if (seatCount <= freeSeatCount) return;
  if (departure.isUnlisted && departure.seatsBooked === 0) {
    throw new ConflictError('day_full', FULL_DAY_MESSAGE, {
      startDate: FULL_DAY_MESSAGE,
    });
  }
  const message: LocalizedText = (t) =>
    t('departures.seatsLeft', { seatCount: freeSeatCount });
  throw new ConflictError('not_enough_seats', message, { travellers: message });
}

/** `departure` comes from `findDepartureForUpdate` or `getChosenDepartureForUpdate`. */
export async function reserveSeats(
  transaction: Transaction,
  departure: DepartureTerms,
  seatCount: number,
): Promise<void> {
  assertSeatsAvailable(departure, seatCount);
  await addBookedSeats(transaction, departure.id, seatCount);
  await publishSeatChange(transaction, departure.id);
}

export async function releaseSeats(
  transaction: Transaction,
  departureId: string,
  seatCount: number,
): Promise<void> {
  await addBookedSeats(transaction, departureId, -seatCount);
  await publishSeatChange(transaction, departureId);
}
