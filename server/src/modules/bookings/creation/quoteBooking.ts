import type { Context } from '../../../context.ts';
import {
  calculateBookingLines,
  applyAgreedTotal,
} from '../../../shared/calculateBookingLines.ts';
import type { RateCard } from '../../../shared/rateCard.ts';
import { sumAmounts } from '../../../shared/rupees.ts';
import { countDaysBetween, toIndiaDate } from '../../../utils/calendarDates.ts';
import { type DepartureTerms } from '../../catalogue/departures/departureQueries.ts';
import {
  buildRateCard,
  calculatePaymentSchedule,
} from '../../catalogue/pricing.ts';
import { countFreeSeats } from '../../catalogue/departures/seats.ts';
import { listRefundWindows } from '../../operator/refundWindows.ts';
import { summarizeLines } from '../money/lines.ts';
import { buildMethodOffers } from '../money/methodOffers.ts';
import type { BookingAmounts, Quote, QuoteRequest } from '../schemas.ts';
import { getChosenDeparture } from '../../catalogue/departures/chosenDeparture.ts';

export function calculateBookingAmounts(
  departure: DepartureTerms,
  travellers: number,
  now: Date,
  agreedTotalPaise?: number,
): BookingAmounts & { rateCard: RateCard } {
  const { startDate, endDate } = departure;
  const rateCard = buildRateCard({
    ...departure,
    days: countDaysBetween(startDate, endDate) + 1,
  });
  const listLines = calculateBookingLines(rateCard, { startDate, travellers });
  const lines = agreedTotalPaise
    ? applyAgreedTotal(listLines, agreedTotalPaise)
    : listLines;
  const totalPaise = sumAmounts(lines);
  return {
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
  amounts: BookingAmounts,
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
  { travellers, ...choice }: QuoteRequest,
): Promise<Quote> {
  const now = clock.now();
  const departure = await getChosenDeparture(pool, choice, {
    isStaff: false,
    now,
  });

  const amounts = calculateBookingAmounts(departure, travellers, now);
  return buildQuote(departure, amounts, now);
}
