import { pick } from 'es-toolkit';
import type { Context, Session } from '../../../context.ts';
import { InvalidInputError } from '../../../http/errors.ts';
import { createOnce } from '../../../http/idempotency.ts';
import { type DepartureTerms } from '../../catalogue/departures/departureQueries.ts';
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
import {
  getChosenDeparture,
  getChosenDepartureForUpdate,
} from '../../catalogue/departures/chosenDeparture.ts';
import { recordAuditEvent, toActor } from '../../audit/recordAuditEvent.ts';
import { getBookingRow } from '../queries.ts';
import { assertExpectedPrice } from './priceSelection.ts';
import {
  fillTravellerNames,
  isPlaceholderName,
} from '../../../shared/travellerNames.ts';
import { toIndiaDate } from '../../../utils/calendarDates.ts';
import { planPaymentTerms } from '../paymentTerms/planPaymentTerms.ts';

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
  { agreedTotalPaise, ...request }: StaffQuoteRequest,
): Promise<Quote> {
  const now = clock.now();
  const departure = await getChosenDeparture(pool, request, {
    isStaff: true,
    now,
  });

  const amounts = calculateBookingAmounts(
    departure,
    request,
    now,
    agreedTotalPaise,
  );
  const terms = planPaymentTerms(
    { ...amounts, startDate: departure.startDate },
    request,
    toIndiaDate(now),
  );
  return buildQuote(departure, { ...amounts, ...terms }, now);
}

/** Books for a phone or walk-in customer, who has no account. */
export async function createStaffBooking(
  context: Context,
  session: Session,
  input: StaffBookingRequest,
): Promise<Booking> {
  const { agreedTotalPaise } = input;
  const travellerNames = fillTravellerNames(
    input.travellerNames,
    input.travellers,
  );
  const now = context.clock.now();

  const bookingId = await createOnce(context, async (transaction) => {
    const departure = await getChosenDepartureForUpdate(transaction, input, {
      isStaff: true,
      now,
    });

    const amounts = calculateBookingAmounts(
      departure,
      input,
      now,
      agreedTotalPaise,
    );
    assertExpectedPrice(input.expectedTotalPaise, amounts);

    const id = await createHold(transaction, departure, {
      ...amounts,
      ...planPaymentTerms(
        { ...amounts, startDate: departure.startDate },
        input,
        toIndiaDate(now),
      ),
      userId: null,
      travellers: buildTravellers(
        travellerNames,
        parseEligibleAges(
          departure,
          input,
          (index) => !isPlaceholderName(travellerNames[index] ?? ''),
        ),
        amounts.children,
      ),
      leadPhone: input.leadPhone,
      billing: input.billing,
      refundPolicy: departure.refundPolicy,
      holdExpiresAt: resolveHoldEnd(input.holdExpiresAt, departure, now),
      source: 'staff',
      createdBy: session.userId,
      createdAt: now,
    });
    const booking = await getBookingRow(transaction, id);
    await recordAuditEvent(transaction, toActor(session, now), {
      action: 'createStaffBooking',
      description: 'Booking entered',
      recordType: 'bookingStatus',
      recordId: id,
      bookingId: id,
      after: {
        ...pick(booking, [
          'packageTitle',
          'startDate',
          'travellerNames',
          'leadPhone',
          'totalPaise',
          'advancePaise',
          'balanceDueDate',
          'holdExpiresAt',
        ]),
        agreedTotalPaise,
      },
    });
    return id;
  });

  return getBooking(context, session, bookingId);
}
