import { compact } from 'es-toolkit';
import { getTranslator } from '../../i18n/i18n.ts';
import { isClosed } from '../../shared/bookingStatuses.ts';
import type { Locale } from '../../shared/locales.ts';
import {
  countDaysBetween,
  formatCalendarDate,
  formatDateRange,
  formatTimeOfDay,
} from '../../utils/calendarDates.ts';
import type { VoucherContent, VoucherStay } from '../vouchers/schemas.ts';
import type { PageData } from './readPageData.ts';

/** One fact of the voucher, for the page and the PDF. */
export interface TripRow {
  kind: 'arrival' | 'pickup' | 'transport' | 'stay' | 'party';
  label: string;
  text: string;
  phone?: string | null;
}

function listPickupRows(
  { arrival, pickup, startDate }: VoucherContent,
  locale: Locale,
): TripRow[] {
  const t = getTranslator(locale);
  const date = formatCalendarDate(startDate, locale);
  const pickupRow: TripRow = {
    kind: 'pickup',
    label: pickup
      ? t('bookingPage.pickup', {
          date,
          time: formatTimeOfDay(pickup.time, locale),
        })
      : t('bookingPage.pickupPendingTitle'),
    text: pickup?.location ?? t('bookingPage.pickupPendingText'),
  };
  if (!arrival) return [pickupRow];
  const label = t('bookingPage.arrival', {
    time: formatTimeOfDay(arrival.time, locale),
  });
  return [
    {
      kind: 'arrival',
      label,
      text: compact([date, arrival.flight]).join(' · '),
    },
    pickupRow,
  ];
}

function listTransportRows(voucher: VoucherContent, locale: Locale): TripRow[] {
  const t = getTranslator(locale);
  const otherTransport = (voucher.otherTransport ?? []).map((transport) => ({
    ...transport,
    dates: formatDateRange(transport.startDate, transport.endDate, locale),
  }));
  return [{ ...voucher, dates: null }, ...otherTransport]
    .filter(({ driver, vehicle }) => driver ?? vehicle)
    .map(({ driver, vehicle, dates }) => ({
      kind: 'transport',
      label: driver?.name ?? t('bookingPage.vehicle'),
      text: compact([dates, vehicle ?? t('bookingPage.driver')]).join('\n'),
      phone: driver?.phone,
    }));
}

function describeNights(
  { startDate, endDate }: VoucherStay,
  locale: Locale,
): string | undefined {
  if (!startDate || !endDate) return undefined;
  const nights = getTranslator(locale)('bookingPage.nights', {
    count: countDaysBetween(startDate, endDate),
  });
  return `${formatDateRange(startDate, endDate, locale)} · ${nights}`;
}

/** Uses the voucher's stays, or the booking's sold hotels while the voucher has none. */
function listStayRows(
  { booking, voucher }: PageData,
  locale: Locale,
): TripRow[] {
  const t = getTranslator(locale);
  if (voucher && voucher.stays.length > 0)
    return voucher.stays.map((stay) => ({
      kind: 'stay',
      label: stay.name,
      text: compact([describeNights(stay, locale), stay.address]).join('\n'),
      phone: stay.phone,
    }));
  return booking.stays.map(({ name, location, nightCount }) => ({
    kind: 'stay',
    label: name,
    text: compact([
      `${location} · ${t('bookingPage.nights', { count: nightCount })}`,
      voucher && t('bookingPage.stayUnconfirmed'),
    ]).join('\n'),
  }));
}

export function listTripRows(data: PageData, locale: Locale): TripRow[] {
  const { booking, voucher } = data;
  if (isClosed(booking)) return [];
  const partyRow: TripRow = {
    kind: 'party',
    label: getTranslator(locale)('pages.travellers', {
      count: booking.travellers,
    }),
    text: booking.travellerNames.join(', '),
  };
  if (booking.status === 'completed') return [partyRow];
  return [
    ...(voucher
      ? [
          ...listPickupRows(voucher, locale),
          ...listTransportRows(voucher, locale),
        ]
      : []),
    ...listStayRows(data, locale),
    partyRow,
  ];
}
