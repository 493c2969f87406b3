import type { Context } from '../../context.ts';
import { NotFoundError } from '../../http/errors.ts';
import { toIndiaDate } from '../../utils/calendarDates.ts';
import {
  findDeparture,
  type DepartureTerms,
} from '../catalogue/departureQueries.ts';
import {
  calculatePaymentSchedule,
  calculatePrice,
} from '../catalogue/pricing.ts';
import { assertOnSale } from '../catalogue/seats.ts';
import { listRefundWindows } from '../operator/refundWindows.ts';
import { buildMethodOffers } from '../payments/paymentRules.ts';
import type { BookingAmounts, Quote, QuoteRequest } from './schemas.ts';

type BookingPrice = Pick<
  BookingAmounts,
  'pricePerPersonPaise' | 'discountPaise' | 'totalPaise'
>;

/** Keeps price × travellers − discount = total, also above the list price. */
function calculateAgreedPrice(
  departure: DepartureTerms,
  travellers: number,
  totalPaise: number,
): BookingPrice {
  const pricePerPersonPaise = Math.max(
    departure.pricePerPersonPaise,
    Math.ceil(totalPaise / travellers),
  );
  const discountPaise = pricePerPersonPaise * travellers - totalPaise;
  return { pricePerPersonPaise, discountPaise, totalPaise };
}

export function calculateBookingAmounts(
  departure: DepartureTerms,
  travellers: number,
  now: Date,
  agreedTotalPaise?: number,
): BookingAmounts {
  const price = agreedTotalPaise
    ? calculateAgreedPrice(departure, travellers, agreedTotalPaise)
    : calculatePrice(departure, travellers);
  return {
    travellers,
    pricePerPersonPaise: departure.pricePerPersonPaise,
    ...price,
    ...calculatePaymentSchedule(
      price.totalPaise,
      departure.startDate,
      toIndiaDate(now),
    ),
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
    seatsLeft: departure.seatsLeft,
    offers: buildMethodOffers(amounts.advancePaise),
    refundWindows: listRefundWindows(
      { ...departure, ...amounts },
      toIndiaDate(now),
    ),
  };
}

export async function quoteBooking(
  { pool, clock }: Context,
  { departureId, travellers }: QuoteRequest,
): Promise<Quote> {
  const now = clock.now();
  const departure = await findDeparture(pool, departureId, now);
  if (!departure) throw new NotFoundError('departure');
  assertOnSale(departure);

  const amounts = calculateBookingAmounts(departure, travellers, now);
  return buildQuote(departure, amounts, now);
}
