import type { TFunction } from 'i18next';
import { getTranslator } from '../../i18n/i18n.ts';
import type { Locale } from '../../shared/locales.ts';
import {
  canPayInParts,
  isDueOnArrival,
  MIN_PART_PAISE,
} from '../../shared/paymentTerms.ts';
import { formatCalendarDate } from '../../utils/calendarDates.ts';
import { hasHoldEnded } from '../bookings/creation/holds.ts';
import { getAmountDue, type AmountDue } from '../payments/amountDue.ts';
import type { PageData } from './readPageData.ts';

interface PaymentView {
  /** Replaces the payment card. */
  closedNotice?: { title: string; message: string };
  /** Absent when nothing can be paid. */
  amountDue?: AmountDue & { label: string; minPartPaise: number | null };
}

function getDueLabel(
  t: TFunction,
  locale: Locale,
  { booking }: PageData,
  { purpose }: AmountDue,
): string {
  if (purpose === 'advance') return t('bookingPage.advanceDue');
  if (isDueOnArrival(booking)) return t('bookingPage.dueOnArrival');
  if (booking.overdueDays !== null) return t('bookingPage.dueNow');
  return t('bookingPage.dueBy', {
    date: formatCalendarDate(booking.balanceDueDate, locale),
  });
}

export function buildPaymentView(
  data: PageData,
  locale: Locale,
  now: Date,
): PaymentView {
  const t = getTranslator(locale);
  const { row } = data;
  if (row.status === 'cancelled')
    return {
      closedNotice: {
        title: t('paymentPages.cancelledTitle'),
        message: t('paymentPages.cancelledMessage', {
          title: row.packageTitle,
        }),
      },
    };
  if (hasHoldEnded(row, now))
    return {
      closedNotice: {
        title: t('bookingPage.holdEndedTitle'),
        message: t('bookingPage.holdEndedMessage'),
      },
    };
  if (row.duePaise === 0) return {};

  const amountDue = getAmountDue(row, now);
  return {
    amountDue: {
      ...amountDue,
      label: getDueLabel(t, locale, data, amountDue),
      minPartPaise: canPayInParts(amountDue) ? MIN_PART_PAISE : null,
    },
  };
}
