import type { BadgeProps } from '../../../components/content/Badge';
import type { Enquiry } from '../../../services/api/generatedApi';
import {
  countDaysBetween,
  formatDate,
  type CalendarDate,
} from '../../../utils/dates';
import { formatRupees } from '../../../utils/money';
import { formatCount, getFirstName, joinDetails } from '../../../utils/text';

export function isOpenEnquiry({ status }: Enquiry): boolean {
  return status === 'new' || status === 'quoted';
}

/** `2 adults, 1 child`; undefined while the party is unknown. */
export function describeEnquiryParty({
  travellers,
  children,
}: Enquiry): string | undefined {
  if (travellers === null) return undefined;
  const adults = formatCount(travellers - children.length, 'adult');
  return children.length === 0
    ? adults
    : `${adults}, ${formatCount(children.length, 'child', 'children')}`;
}

function describeQuotedTotal({ latestQuotation }: Enquiry): string | undefined {
  if (!latestQuotation) return undefined;
  const total = formatRupees(latestQuotation.lowestTotalPaise);
  return latestQuotation.optionCount > 1
    ? `quoted from ${total}`
    : `quoted ${total}`;
}

export function describeEnquiryTrip(enquiry: Enquiry): string {
  const { startDate, packageTitle } = enquiry;
  return (
    joinDetails(
      describeEnquiryParty(enquiry),
      startDate && formatDate(startDate, 'd MMM'),
      packageTitle,
      describeQuotedTotal(enquiry),
    ) || 'No trip details yet'
  );
}

/** `12 min`, `3 h` or `2 days`. */
export function formatEnquiryAge(ageMs: number): string {
  const minuteCount = Math.floor(ageMs / 60_000);
  if (minuteCount < 1) return 'just now';
  if (minuteCount < 60) return `${minuteCount} min`;
  const hourCount = Math.floor(minuteCount / 60);
  return hourCount < 24
    ? `${hourCount} h`
    : formatCount(Math.floor(hourCount / 24), 'day');
}

function getQuotationBadge(
  { status, validUntil }: NonNullable<Enquiry['latestQuotation']>,
  today: CalendarDate,
): BadgeProps {
  if (status === 'held') return { label: 'Paying now', tone: 'success' };
  if (status === 'expired') return { label: 'Quote expired', tone: 'neutral' };
  if (status === 'withdrawn')
    return { label: 'Quote withdrawn', tone: 'neutral' };
  const daysLeft = countDaysBetween(today, validUntil);
  if (daysLeft === 0) return { label: 'Expires today', tone: 'warning' };
  if (daysLeft === 1) return { label: 'Expires tomorrow', tone: 'warning' };
  return { label: 'Quoted', tone: 'neutral' };
}

/** The most urgent fact about `enquiry`. */
export function getEnquiryBadge(
  enquiry: Enquiry,
  today: CalendarDate,
  ageText: string,
): BadgeProps {
  const { status, followUpDate, latestQuotation } = enquiry;
  if (status === 'won') return { label: 'Won', tone: 'success' };
  if (status === 'lost') return { label: 'Lost', tone: 'neutral' };
  if (followUpDate === today) return { label: 'Call today', tone: 'success' };
  if (followUpDate && followUpDate < today)
    return { label: 'Call overdue', tone: 'error' };
  if (latestQuotation) return getQuotationBadge(latestQuotation, today);
  if (followUpDate)
    return {
      label: `Call on ${formatDate(followUpDate, 'd MMM')}`,
      tone: 'neutral',
    };
  return { label: `New · ${ageText}`, tone: 'error' };
}

export function buildGreeting({ name, packageTitle }: Enquiry): string {
  return `Hello ${getFirstName(name)}, thank you for asking about ${packageTitle ?? 'a trip to Kashmir'}.`;
}
