import { compact } from 'es-toolkit';
import { getTranslator } from '../../i18n/i18n.ts';
import { isClosed } from '../../shared/bookingStatuses.ts';
import type { Locale } from '../../shared/locales.ts';
import {
  formatCalendarDate,
  formatTimeOfDay,
} from '../../utils/calendarDates.ts';
import type { PageData } from './readPageData.ts';

export interface TripRow {
  /** An Ionicons name. */
  icon: string;
  label: string;
  text: string;
  phone?: string | null;
}

function listTransportRows({ voucher }: PageData, locale: Locale): TripRow[] {
  if (!voucher) return [];
  const t = getTranslator(locale);
  const { pickup, driver, vehicle, startDate } = voucher;
  const pickupRow = pickup
    ? {
        label: t('bookingPage.pickup', {
          date: formatCalendarDate(startDate, locale),
          time: formatTimeOfDay(pickup.time),
        }),
        text: pickup.location,
      }
    : {
        label: t('bookingPage.pickupPendingTitle'),
        text: t('bookingPage.pickupPendingText'),
      };
  return compact([
    { icon: 'location-outline', ...pickupRow },
    (driver ?? vehicle)
      ? {
          icon: 'car-outline',
          label: driver?.name ?? t('bookingPage.vehicle'),
          text: vehicle ?? t('bookingPage.driver'),
          phone: driver?.phone,
        }
      : null,
  ]);
}

/** Uses the voucher's stays, or the booking's sold hotels while the voucher has none. */
function listStayRows(
  { booking, voucher }: PageData,
  locale: Locale,
): TripRow[] {
  const t = getTranslator(locale);
  if (voucher && voucher.stays.length > 0)
    return voucher.stays.map(({ name, address, phone }) => ({
      icon: 'bed-outline',
      label: name,
      text: address,
      phone,
    }));
  return booking.stays.map(({ name, location, nightCount }) => ({
    icon: 'bed-outline',
    label: name,
    text: `${location} · ${t('bookingPage.nights', { count: nightCount })}`,
  }));
}

export function listTripRows(data: PageData, locale: Locale): TripRow[] {
  const { booking } = data;
  if (isClosed(booking)) return [];
  return [
    ...listTransportRows(data, locale),
    ...listStayRows(data, locale),
    {
      icon: 'people-outline',
      label: getTranslator(locale)('pages.travellers', {
        count: booking.travellers,
      }),
      text: booking.travellerNames.join(', '),
    },
  ];
}
