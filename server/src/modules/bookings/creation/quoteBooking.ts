import type { Context } from '../../../context.ts';
import { applyAgreedTotal } from '../../../shared/calculateBookingLines.ts';
import type { RateCard, SelectionRequest } from '../../../shared/rateCard.ts';
import { sumAmounts } from '../../../shared/rupees.ts';
import { toIndiaDate } from '../../../utils/calendarDates.ts';
import { type DepartureTerms } from '../../catalogue/departures/departureQueries.ts';
import { calculatePaymentSchedule } from '../../catalogue/pricing.ts';
import { countFreeSeats } from '../../catalogue/departures/seats.ts';
import { listRefundWindows } from '../../operator/refundWindows.ts';
import { summarizeLines } from '../money/lines.ts';
import { buildMethodOffers } from '../money/methodOffers.ts';
import type { BookingAmounts, Quote, QuoteRequest } from '../schemas.ts';
import { getChosenDeparture } from '../../catalogue/departures/chosenDeparture.ts';
import { assertEligibleChildren } from './eligibility.ts';
import { type PricedSelection, priceSelection } from './priceSelection.ts';

export interface PricedBooking extends BookingAmounts, PricedSelection {
  rateCard: RateCard;
}

export function calculateBookingAmounts(
  departure: DepartureTerms,
  request: SelectionRequest,
  now: Date,
  agreedTotalPaise?: number,
): PricedBooking {
  const { startDate, rateCard } = departure;
  const { travellers } = request;
  const priced = priceSelection(departure, { ...request, startDate });
  assertEligibleChildren(departure, priced.children);
  const lines = agreedTotalPaise
    ? applyAgreedTotal(priced.lines, agreedTotalPaise)
    : priced.lines;
  const totalPaise = sumAmounts(lines);
  return {
    ...priced,
    travellers,
    rateCard,
    lines,
    totalPaise,
    ...summarizeLines(lines, travellers),
    ...calculatePaymentSchedule(totalPaise, startDate, toIndiaDate(now)),
  };
}

export function buildQuote(
  departure: DepartureTerms,
  amounts: PricedBooking,
  now: Date,
): Quote {
  return {
    ...amounts,
    balancePaise: amounts.totalPaise - amounts.advancePaise,
    seatsLeft: countFreeSeats(departure),
    offers: buildMethodOffers(amounts.advancePaise),
    refundWindows: listRefundWindows(
      { ...departure, ...amounts },
      toIndiaDate(now),
    ),
  };
}

export async function quoteBooking(
  { pool, clock }: Context,
  request: QuoteRequest,
): Promise<Quote> {
  const now = clock.now();
  const departure = await getChosenDeparture(pool, request, {
    isStaff: false,
    now,
  });

  const amounts = calculateBookingAmounts(departure, request, now);
  return buildQuote(departure, amounts, now);
}
