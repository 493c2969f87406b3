import type { Context, Session } from '../../../context.ts';
import { InvalidInputError, NotFoundError } from '../../../http/errors.ts';
import { createOnce } from '../../../http/idempotency.ts';
import { toIndiaDate } from '../../../utils/calendarDates.ts';
import {
  findDeparture,
  findDepartureForUpdate,
  type DepartureTerms,
} from '../../catalogue/departures/departureQueries.ts';
import { assertOnSale } from '../../catalogue/departures/seats.ts';
import { assertExpectedTotal } from './createBooking.ts';
import { parseEligibleAges } from './eligibility.ts';
import { createHold, limitHoldEnd } from './holds.ts';
import { buildQuote, calculateBookingAmounts } from './quoteBooking.ts';
import { getBooking } from '../reading/readBookings.ts';
import type { Booking, Quote } from '../schemas.ts';
import type {
  StaffBookingRequest,
  StaffQuoteRequest,
} from '../staffSchemas.ts';
import { buildTravellers } from '../travellers.ts';

/** Unlike a traveller, staff can still book on the start date. */
function assertOnSaleToStaff(departure: DepartureTerms, now: Date): void {
  if (departure.isOperating && departure.startDate === toIndiaDate(now)) return;
  assertOnSale(departure);
}

function resolveHoldEnd(
  requestedEnd: Date,
  { startDate }: DepartureTerms,
  now: Date,
): Date {
  if (requestedEnd <= now) {
    throw new InvalidInputError({
      holdExpiresAt: 'Choose a time that is still to come.',
    });
  }
  return limitHoldEnd(requestedEnd, startDate);
}

export async function quoteStaffBooking(
  { pool, clock }: Context,
  { departureId, travellers, agreedTotalPaise }: StaffQuoteRequest,
): Promise<Quote> {
  const now = clock.now();
  const departure = await findDeparture(pool, departureId, now);
  if (!departure) throw new NotFoundError('departure');
  assertOnSaleToStaff(departure, now);

  const amounts = calculateBookingAmounts(
    departure,
    travellers,
    now,
    agreedTotalPaise,
  );
  return buildQuote(departure, amounts, now);
}

/** Books for a phone or walk-in customer, who has no account. */
export async function createStaffBooking(
  context: Context,
  session: Session,
  input: StaffBookingRequest,
): Promise<Booking> {
  const { departureId, travellers, agreedTotalPaise } = input;
  const now = context.clock.now();

  const bookingId = await createOnce(context, async (transaction) => {
    const departure = await findDepartureForUpdate(
      transaction,
      departureId,
      now,
    );
    if (!departure) throw new NotFoundError('departure');

    const amounts = calculateBookingAmounts(
      departure,
      travellers,
      now,
      agreedTotalPaise,
    );
    assertOnSaleToStaff(departure, now);
    assertExpectedTotal(input.expectedTotalPaise, amounts.totalPaise);

    return createHold(transaction, departure, {
      ...amounts,
      userId: null,
      travellers: buildTravellers(
        input.travellerNames,
        parseEligibleAges(departure, input),
      ),
      leadPhone: input.leadPhone,
      refundPolicy: departure.refundPolicy,
      holdExpiresAt: resolveHoldEnd(input.holdExpiresAt, departure, now),
      source: 'staff',
      createdBy: session.userId,
      createdAt: now,
    });
  });

  return getBooking(context, session, bookingId);
}
