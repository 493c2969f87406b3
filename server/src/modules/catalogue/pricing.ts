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

/** Per-booking overrides of the payment terms. A null field uses the default. */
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

/**
 * From the balance's due date on, the advance equals the total, unless staff agreed an
 * advance.
 */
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
