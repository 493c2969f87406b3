import { compact } from 'es-toolkit';
import { describeAdvisory } from '../../components/advisories/describeAdvisory';
import type { IconName } from '../../components/content/Icon';
import type { Voucher } from '../../services/api/generatedApi';
import {
  formatDate,
  formatDateRange,
  formatTimeOfDay,
} from '../../utils/dates';
import { formatRupees } from '../../utils/money';
import { formatPhone } from '../../utils/phoneNumbers';
import { joinDetails } from '../../utils/text';

export const MAX_INLINE_NAME_COUNT = 3;

export interface VoucherEntry {
  icon: IconName;
  title: string;
  subtitle?: string;
  phone?: string | null;
}

/** The pickup, transport, stays and helpline, without those that staff left empty. */
export function listVoucherEntries(voucher: Voucher): VoucherEntry[] {
  const { pickup, driver, vehicle, stays, helplinePhone } = voucher;
  const entries: VoucherEntry[] = [];
  if (pickup) {
    entries.push({
      icon: 'location-outline',
      title: `Pickup, ${formatTimeOfDay(pickup.time)}`,
      subtitle: pickup.location,
    });
  }
  if (driver || vehicle) {
    entries.push({
      icon: 'car-outline',
      title: driver ? `Driver ${driver.name}` : 'Your vehicle',
      subtitle: vehicle ?? undefined,
      phone: driver?.phone,
    });
  }
  for (const { name, address, phone } of stays) {
    entries.push({
      icon: 'bed-outline',
      title: name,
      subtitle: address,
      phone,
    });
  }
  if (helplinePhone) {
    entries.push({
      icon: 'help-buoy-outline',
      title: `${voucher.operatorName} helpline`,
      subtitle: 'For help on your trip',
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

export function listVoucherFields(
  voucher: Voucher,
): { label: string; value: string }[] {
  const { startDate, endDate, duePaise, balanceDueDate, travellerNames } =
    voucher;
  const nameSeparator =
    travellerNames.length > MAX_INLINE_NAME_COUNT ? '\n' : ', ';
  const payment =
    duePaise === 0
      ? 'Fully paid'
      : `${formatRupees(duePaise)} due by ${formatDate(balanceDueDate)}`;
  return [
    { label: 'Booking', value: voucher.code },
    {
      label: 'Dates',
      value: formatDateRange(startDate, endDate, { withYear: true }),
    },
    { label: 'Travellers', value: travellerNames.join(nameSeparator) },
    { label: 'Payment', value: payment },
  ];
}

/** The whole voucher as plain text, for SMS or a messaging app. */
export function formatVoucherText(voucher: Voucher): string {
  const paragraphs = [
    [
      `Trip pass: ${voucher.packageTitle}`,
      ...listVoucherFields(voucher).map(
        ({ label, value }) => `${label}: ${value}`,
      ),
    ],
    listVoucherEntries(voucher).map(({ title, subtitle, phone }) =>
      joinDetails(title, subtitle, phone && formatPhone(phone)),
    ),
    listVoucherNotes(voucher).map(
      ({ text }) => `Update from the team: ${text}`,
    ),
    voucher.advisories.map((advisory) => {
      const { title, dates } = describeAdvisory(advisory);
      return `${title}, ${dates}: ${advisory.text}`;
    }),
    voucher.itinerary.map(
      ({ day, title, text }) => `Day ${day}: ${title || text}`,
    ),
  ];
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
