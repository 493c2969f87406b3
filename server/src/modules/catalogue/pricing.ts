import {
  BALANCE_DUE_DAYS,
  ADVANCE_PERCENT,
} from '../../shared/bookingRules.ts';
import { calculateDealPrice } from '../../shared/calculateBookingLines.ts';
import type { RateCard } from '../../shared/rateCard.ts';
import {
  addCalendarDays,
  type CalendarDate,
} from '../../utils/calendarDates.ts';
import { ceilPercentToRupee } from '../../utils/money.ts';

export interface PriceTerms {
  pricePerPersonPaise: number;
  /** Null without an active deal. */
  discountPct: number | null;
}

export function calculateCurrentPrice({
  pricePerPersonPaise,
  discountPct,
}: PriceTerms): number {
  return calculateDealPrice(pricePerPersonPaise, discountPct);
}

export function buildRateCard(
  terms: PriceTerms & { packageId: string; days: number },
): RateCard {
  const { packageId, pricePerPersonPaise } = terms;
  return {
    days: terms.days,
    tiers: [{ id: packageId, name: 'Standard', pricePerPersonPaise }],
    addOns: [],
    seasons: [],
    freeUnderAge: null,
    discountPercent: terms.discountPct,
  };
}

/** Once the balance's due date has passed, the whole total is due at booking. */
export function calculatePaymentSchedule(
  totalPaise: number,
  startDate: CalendarDate,
  today: CalendarDate,
): { advancePaise: number; balanceDueDate: CalendarDate } {
  const balanceDueDate = addCalendarDays(startDate, -BALANCE_DUE_DAYS);
  if (balanceDueDate < today) {
    return { advancePaise: totalPaise, balanceDueDate: today };
  }
  return {
    advancePaise: ceilPercentToRupee(totalPaise, ADVANCE_PERCENT),
    balanceDueDate,
  };
}
