import type { Transaction } from '../../../database/transaction.ts';
import { ConflictError } from '../../../http/errors.ts';
import { addBookedSeats, type DepartureTerms } from './departureQueries.ts';
import type { Departure } from '../schemas.ts';
import { publishSeatChange } from './seatEvents.ts';

export function assertOnSale(departure: DepartureTerms): void {
  if (departure.isOnSale) return;
  throw new ConflictError(
    'sales_closed',
    'This date is no longer open for booking. Please choose another.',
  );
}

export function assertSeatsAvailable(
  departure: Departure,
  seatCount: number,
): void {
  if (seatCount <= departure.seatsLeft) return;
  const message = `Only ${departure.seatsLeft} seats left`;
  throw new ConflictError('not_enough_seats', message, { travellers: message });
}

/** The caller holds the lock on `departure`. */
export async function reserveSeats(
  transaction: Transaction,
  departure: Departure,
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
