import type { Context } from '../../context.ts';
import { getTranslator } from '../../i18n/i18n.ts';
import type { Locale } from '../../shared/locales.ts';
import {
  formatCalendarDate,
  formatIndiaTime,
} from '../../utils/calendarDates.ts';
import { findBookingPage } from '../bookingPages/queries.ts';
import { getBookingRow } from '../bookings/queries.ts';
import { buildBookingPageUrl } from '../payments/paymentUrls.ts';
import { isTripAvailable } from './availability.ts';
import type { QuotationRow } from './queries.ts';

interface StateNotice {
  tone: 'success' | 'warning';
  icon: string;
  title: string;
  text: string;
}

interface StateView {
  /** Null while an option can be accepted. */
  notice: StateNotice | null;
  bookingLink?: { label: string; url: string };
  canRelease?: boolean;
  /** A withdrawn quotation's prices are no longer shown. */
  isHidden?: boolean;
}

function buildWarning(icon: string, title: string, text: string): StateNotice {
  return { tone: 'warning', icon, title, text };
}

async function buildBookingState(
  { pool, config }: Context,
  bookingId: string,
  locale: Locale,
): Promise<StateView> {
  const t = getTranslator(locale);
  const { holdExpiresAt, paidPaise } = await getBookingRow(pool, bookingId);
  const page = await findBookingPage(pool, bookingId);
  const url =
    page && !page.isReplaced
      ? buildBookingPageUrl(config, page.token)
      : undefined;
  if (!holdExpiresAt) {
    return {
      notice: {
        tone: 'success',
        icon: 'checkmark-circle',
        title: t('quotations.bookedTitle'),
        text: url ? t('quotations.bookedText') : t('quotations.replacedText'),
      },
      bookingLink: url
        ? { label: t('quotations.openBooking'), url }
        : undefined,
    };
  }
  const time = formatIndiaTime(holdExpiresAt, undefined, locale);
  return {
    notice: buildWarning(
      'time-outline',
      t('quotations.heldTitle'),
      url ? t('quotations.heldText', { time }) : t('quotations.replacedText'),
    ),
    bookingLink: url ? { label: t('quotations.payNow'), url } : undefined,
    canRelease: Boolean(url) && paidPaise === 0,
  };
}

export async function buildQuotationState(
  context: Context,
  row: QuotationRow,
  locale: Locale,
): Promise<StateView> {
  const t = getTranslator(locale);
  const { status, bookingId } = row;
  if (status === 'withdrawn') {
    return {
      notice: buildWarning(
        'close-circle-outline',
        t('quotations.withdrawnTitle'),
        t('quotations.withdrawnText'),
      ),
      isHidden: true,
    };
  }
  if (status === 'expired') {
    const date = formatCalendarDate(row.validUntil, locale);
    return {
      notice: buildWarning(
        'time-outline',
        t('quotations.expiredTitle'),
        t('quotations.expiredText', { date }),
      ),
    };
  }
  if (status !== 'open' && bookingId)
    return buildBookingState(context, bookingId, locale);
  if (await isTripAvailable(context.pool, row, context.clock.now()))
    return { notice: null };
  return {
    notice: buildWarning(
      'calendar-outline',
      t('quotations.soldOutTitle'),
      t('quotations.soldOutText'),
    ),
  };
}
