import {
  BALANCE_DUE_DAYS,
  ADVANCE_PERCENT,
} from '../../shared/bookingRules.ts';
import { calculateDealPrice } from '../../shared/calculateBookingLines.ts';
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
