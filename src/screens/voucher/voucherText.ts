import { compact } from 'es-toolkit';
import { describeAdvisory } from '../../components/advisories/describeAdvisory';
import type { IconName } from '../../components/content/Icon';
import { t } from '../../i18n/i18n';
import type { Arrival, Voucher } from '../../services/api/generatedApi';
import {
  countDaysBetween,
  formatDate,
  formatDateRange,
  formatTimeOfDay,
} from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { formatPhone } from '../../utils/phoneNumbers';
import { joinDetails } from '../../utils/text';
import { isDueOnArrival } from '../../../server/src/shared/paymentTerms';

export const MAX_INLINE_NAME_COUNT = 3;

export interface VoucherEntry {
  icon: IconName;
  title: string;
  subtitle?: string;
  phone?: string | null;
}

export function buildArrivalEntry({ time, flight }: Arrival): VoucherEntry {
  return {
    icon: 'airplane-outline',
    title: t('voucher.arrival', { time: formatTimeOfDay(time) }),
    subtitle: flight ? t('voucher.flightNumber', { flight }) : undefined,
  };
}

function buildTransportEntry(
  { driver, vehicle }: Pick<Voucher, 'driver' | 'vehicle'>,
  dates?: string,
): VoucherEntry {
  return {
    icon: 'car-outline',
    title: driver
      ? t('voucher.driver', { name: driver.name })
      : t('voucher.vehicle'),
    subtitle: joinDetails(dates, vehicle),
    phone: driver?.phone,
  };
}

function buildStayEntry({
  name,
  address,
  phone,
  startDate,
  endDate,
}: Voucher['stays'][number]): VoucherEntry {
  const nights =
    startDate &&
    endDate &&
    joinDetails(
      formatDateRange(startDate, endDate),
      t('common.nightCount', { count: countDaysBetween(startDate, endDate) }),
    );
  const subtitle = compact([nights, address]).join('\n');
  return { icon: 'bed-outline', title: name, subtitle, phone };
}

/** The pickup, transport, stays and helpline that the voucher has. */
export function listVoucherEntries(voucher: Voucher): VoucherEntry[] {
  const {
    pickup,
    driver,
    vehicle,
    otherTransport = [],
    helplinePhone,
  } = voucher;
  const entries: VoucherEntry[] = [];
  if (pickup) {
    entries.push({
      icon: 'location-outline',
      title: t('voucher.pickup', { time: formatTimeOfDay(pickup.time) }),
      subtitle: pickup.location,
    });
  }
  if (driver || vehicle) entries.push(buildTransportEntry(voucher));
  for (const transport of otherTransport) {
    const dates = formatDateRange(transport.startDate, transport.endDate);
    entries.push(buildTransportEntry(transport, dates));
  }
  entries.push(...voucher.stays.map(buildStayEntry));
  if (helplinePhone) {
    entries.push({
      icon: 'help-buoy-outline',
      title: t('voucher.helpline', { name: voucher.operatorName }),
      subtitle: t('voucher.helplineHint'),
      phone: helplinePhone,
    });
  }
  return entries;
}

export type VoucherNote = NonNullable<Voucher['note']>;

/** The booking's own note and its departure's, the newer first. */
export function listVoucherNotes({
  note,
  earlierNote,
}: Voucher): VoucherNote[] {
  return compact([note, earlierNote]);
}

function describePayment(voucher: Voucher): string {
  if (voucher.duePaise === 0) return t('voucher.fullyPaid');
  const amount = formatRupees(voucher.duePaise);
  return isDueOnArrival(voucher)
    ? t('voucher.dueOnArrival', { amount })
    : t('voucher.dueBy', { amount, date: formatDate(voucher.balanceDueDate) });
}

export function listVoucherFields(
  voucher: Voucher,
): { label: string; value: string }[] {
  const { startDate, endDate, travellerNames } = voucher;
  const nameSeparator =
    travellerNames.length > MAX_INLINE_NAME_COUNT ? '\n' : ', ';
  const payment = describePayment(voucher);
  return [
    { label: t('voucher.booking'), value: voucher.code },
    {
      label: t('voucher.dates'),
      value: formatDateRange(startDate, endDate, { withYear: true }),
    },
    {
      label: t('voucher.travellers'),
      value: travellerNames.join(nameSeparator),
    },
    { label: t('voucher.payment'), value: payment },
  ];
}

/** The whole voucher as plain text, for SMS or a messaging app. */
export function formatVoucherText(voucher: Voucher): string {
  const entries = compact([
    voucher.arrival && buildArrivalEntry(voucher.arrival),
    ...listVoucherEntries(voucher),
  ]);
  const paragraphs = [
    [
      t('voucher.sharedTitle', { title: voucher.packageTitle }),
      ...listVoucherFields(voucher).map(
        ({ label, value }) => `${label}: ${value}`,
      ),
    ],
    entries.map(({ title, subtitle = '', phone }) =>
      joinDetails(title, ...subtitle.split('\n'), phone && formatPhone(phone)),
    ),
    listVoucherNotes(voucher).map(({ text }) =>
      t('voucher.sharedNote', { text }),
    ),
    voucher.advisories.map((advisory) => {
      const { title, dates } = describeAdvisory(advisory);
      return `${title}, ${dates}: ${advisory.text}`;
    }),
    voucher.itinerary.map(
      ({ day, title, text }) =>
        `${t('voucher.dayNumber', { day })}: ${title || text}`,
    ),
  ];
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
