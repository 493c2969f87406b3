import { addMinutes } from 'date-fns/addMinutes';
import { isEqual } from 'es-toolkit';
import type { Context, Session } from '../../context.ts';
import {
  runInTransaction,
  type Transaction,
} from '../../database/transaction.ts';
import { ConflictError, NotFoundError } from '../../http/errors.ts';
import { formatRupees } from '../../utils/money.ts';
import { findDepartureForUpdate } from '../catalogue/departureQueries.ts';
import { assertOnSale } from '../catalogue/seats.ts';
import { getUserForUpdate } from '../users/queries.ts';
import type { User } from '../users/schemas.ts';
import { parseEligibleAges } from './eligibility.ts';
import { assertWithinHoldLimits, createHold } from './holds.ts';
import { countUnpaidHolds, findBookingByIdempotencyKey } from './queries.ts';
import { calculateBookingAmounts } from './quoteBooking.ts';
import { getBooking } from './readBookings.ts';
import type { Booking, BookingRequest } from './schemas.ts';

const HOLD_DURATION_MINUTES = 15;

export interface CreateBookingInput extends BookingRequest {
  idempotencyKey?: string;
}

export async function createBooking(
  context: Context,
  session: Session,
  input: CreateBookingInput,
): Promise<Booking> {
  const now = context.clock.now();

  const bookingId = await runInTransaction(
    context.pool,
    async (transaction) => {
      // Pipelined in this order, so that the departure is locked for one round trip
      // of reads instead of four.
      const [departure, user, repeatedBookingId, holdCounts] =
        await Promise.all([
          findDepartureForUpdate(transaction, input.departureId, now),
          getUserForUpdate(transaction, session.userId),
          findRepeatedBookingId(transaction, session.userId, input),
          countUnpaidHolds(transaction, session.userId, now),
        ]);
      if (!departure) throw new NotFoundError('departure');
      if (repeatedBookingId) return repeatedBookingId;

      const amounts = calculateBookingAmounts(departure, input.travellers, now);
      assertNoDeletionRequest(user);
      assertOnSale(departure);
      const travellerAges = parseEligibleAges(departure, input);
      assertExpectedTotal(input.expectedTotalPaise, amounts.totalPaise);
      assertWithinHoldLimits(holdCounts);

      return createHold(transaction, departure, {
        ...amounts,
        userId: user.id,
        departureId: departure.id,
        travellerNames: input.travellerNames,
        travellerAges,
        leadPhone: input.leadPhone,
        refundPolicy: departure.refundPolicy,
        holdExpiresAt: addMinutes(now, HOLD_DURATION_MINUTES),
        source: 'app',
        createdBy: user.id,
        idempotencyKey: input.idempotencyKey ?? null,
        createdAt: now,
      });
    },
  );

  return getBooking(context, session, bookingId);
}

/** The caller has locked `createdBy`, so a concurrent repeat is already visible. */
export async function findRepeatedBookingId(
  transaction: Transaction,
  createdBy: string,
  input: CreateBookingInput & { agreedTotalPaise?: number },
): Promise<string | undefined> {
  if (!input.idempotencyKey) return undefined;
  const booking = await findBookingByIdempotencyKey(
    transaction,
    createdBy,
    input.idempotencyKey,
  );
  if (!booking) return undefined;

  const isSameRequest =
    booking.departureId === input.departureId &&
    booking.leadPhone === input.leadPhone &&
    isEqual(booking.travellerNames, input.travellerNames) &&
    (!booking.travellerAges ||
      isEqual(booking.travellerAges, input.travellerAges)) &&
    (!input.agreedTotalPaise || input.agreedTotalPaise === booking.totalPaise);
  if (isSameRequest) return booking.id;
  throw new ConflictError(
    'idempotency_key_reused',
    `This request already made booking ${booking.code}, with other details.`,
  );
}

function assertNoDeletionRequest(user: User): void {
  if (!user.deletedRequestedAt) return;
  throw new ConflictError(
    'deletion_requested',
    'Your account is due to be deleted. Keep it, from your profile, to book again.',
  );
}

export function assertExpectedTotal(
  expectedTotalPaise: number | undefined,
  totalPaise: number,
): void {
  if (expectedTotalPaise === undefined || expectedTotalPaise === totalPaise)
    return;
  throw new ConflictError(
    'price_changed',
    `The price has changed. The total is now ${formatRupees(totalPaise)}.`,
  );
}
