import { InvalidInputError } from '../../../http/errors.ts';
import { MAX_DEFERRAL_DAYS } from '../../../shared/paymentTerms.ts';
import { formatRupees } from '../../../shared/rupees.ts';
import {
  addCalendarDays,
  formatCalendarDate,
  countDaysBetween,
  type CalendarDate,
} from '../../../utils/calendarDates.ts';
import {
  calculatePaymentSchedule,
  type AgreedTerms,
  type PaymentSchedule,
} from '../../catalogue/pricing.ts';
import type { PaymentTermsFields } from './schemas.ts';

export type PaymentTerms = AgreedTerms & PaymentSchedule;

interface Sale {
  totalPaise: number;
  startDate: CalendarDate;
}

function findDueDateError(
  dueDate: CalendarDate,
  startDate: CalendarDate,
  today: CalendarDate,
): string | undefined {
  const lastDate =
    today < startDate ? startDate : addCalendarDays(today, MAX_DEFERRAL_DAYS);
  if (dueDate >= today && dueDate <= lastDate) return undefined;
  return `Choose a day from today to ${formatCalendarDate(lastDate)}.`;
}

/** Validates `fields`. One that is absent keeps its term in `sale`. */
export function parseAgreedTerms(
  sale: Sale & Partial<AgreedTerms>,
  { advancePaise, balanceDueDate }: PaymentTermsFields,
  today: CalendarDate,
): AgreedTerms {
  const {
    totalPaise,
    startDate,
    agreedAdvancePaise = null,
    agreedDueDays = null,
  } = sale;
  if (advancePaise !== undefined && advancePaise > totalPaise) {
    throw new InvalidInputError({
      advancePaise: `The advance can't be more than the total of ${formatRupees(totalPaise)}.`,
    });
  }
  const dueDateError =
    balanceDueDate && findDueDateError(balanceDueDate, startDate, today);
  if (dueDateError)
    throw new InvalidInputError({ balanceDueDate: dueDateError });

  return {
    agreedAdvancePaise: advancePaise ?? agreedAdvancePaise,
    agreedDueDays: balanceDueDate
      ? Math.max(0, countDaysBetween(balanceDueDate, startDate))
      : agreedDueDays,
  };
}

/** The terms of a new booking, for `createHold`: those in `fields`, and otherwise the standard ones. */
export function planPaymentTerms(
  sale: Sale,
  fields: PaymentTermsFields,
  today: CalendarDate,
): PaymentTerms {
  const agreedTerms = parseAgreedTerms(sale, fields, today);
  const schedule = calculatePaymentSchedule(
    sale.totalPaise,
    sale.startDate,
    today,
    agreedTerms,
  );
  return {
    ...agreedTerms,
    advancePaise: schedule.advancePaise,
    balanceDueDate: fields.balanceDueDate ?? schedule.balanceDueDate,
  };
}
