import {
  addCalendarDays,
  type CalendarDate,
} from '../../utils/calendarDates.ts';
import { ceilPercentToRupee, floorPercentToPaisa } from '../../utils/money.ts';

const ADVANCE_PCT = 20;
const BALANCE_DUE_DAYS_BEFORE_START = 7;

export interface PriceTerms {
  pricePerPersonPaise: number;
  /** Null without an active deal. */
  discountPct: number | null;
}

export function calculatePrice(
  { pricePerPersonPaise, discountPct }: PriceTerms,
  travellers: number,
): { discountPaise: number; totalPaise: number } {
  const listTotalPaise = pricePerPersonPaise * travellers;
  const discountPaise = floorPercentToPaisa(listTotalPaise, discountPct ?? 0);
  return { discountPaise, totalPaise: listTotalPaise - discountPaise };
}

/** Once the balance's due date has passed, the whole total is due at booking. */
export function calculatePaymentSchedule(
  totalPaise: number,
  startDate: CalendarDate,
  today: CalendarDate,
): { advancePaise: number; balanceDueDate: CalendarDate } {
  const balanceDueDate = addCalendarDays(
    startDate,
    -BALANCE_DUE_DAYS_BEFORE_START,
  );
  if (balanceDueDate < today) {
    return { advancePaise: totalPaise, balanceDueDate: today };
  }
  return {
    advancePaise: ceilPercentToRupee(totalPaise, ADVANCE_PCT),
    balanceDueDate,
  };
}
