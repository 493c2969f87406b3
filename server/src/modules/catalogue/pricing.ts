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

/** What staff set in place of the standard terms. Null keeps the standard one. */
export interface AgreedTerms {
  agreedAdvancePaise: number | null;
  /** Days before the start date; 0 is on arrival. */
  agreedDueDays: number | null;
}

export interface PaymentSchedule {
  advancePaise: number;
  balanceDueDate: CalendarDate;
}

export function calculateStandardAdvance(totalPaise: number): number {
  return ceilPercentToRupee(totalPaise, ADVANCE_PERCENT);
}

/** Once the balance's due date has passed, the whole total is due, unless an advance was agreed. */
export function calculatePaymentSchedule(
  totalPaise: number,
  startDate: CalendarDate,
  today: CalendarDate,
  { agreedAdvancePaise, agreedDueDays }: Partial<AgreedTerms> = {},
): PaymentSchedule {
  const dueDate = addCalendarDays(
    startDate,
    -(agreedDueDays ?? BALANCE_DUE_DAYS),
  );
  const hasDueDatePassed = dueDate < today;
  const standardPaise = hasDueDatePassed
    ? totalPaise
    : calculateStandardAdvance(totalPaise);
  return {
    advancePaise: Math.min(agreedAdvancePaise ?? standardPaise, totalPaise),
    balanceDueDate: hasDueDatePassed ? today : dueDate,
  };
}
