import type { BadgeProps } from '../../../components/content/Badge';
import type {
  Quotation,
  QuotationOption,
  QuotationStatus,
} from '../../../services/api/generatedApi';
import { formatDate, formatDateRange } from '../../../utils/dates';
import { formatRupees } from '../../../utils/money';
import { formatCount, getFirstName, joinDetails } from '../../../utils/text';

const STATUS_BADGES: Record<Exclude<QuotationStatus, 'open'>, BadgeProps> = {
  held: { label: 'Paying now', tone: 'warning' },
  booked: { label: 'Booked', tone: 'success' },
  expired: { label: 'Expired', tone: 'neutral' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral' },
};

export function describeStatus({ status, validUntil }: Quotation): BadgeProps {
  if (status !== 'open') return STATUS_BADGES[status];
  return {
    label: `Valid until ${formatDate(validUntil, 'd MMM')}`,
    tone: 'warning',
  };
}

/** The same name as on the customer's page. */
export function getOptionName(
  tierName: string | null | undefined,
  index: number,
  optionCount: number,
): string {
  return tierName ?? (optionCount > 1 ? `Option ${index + 1}` : 'The trip');
}

/** What an option has beside the rate card's stay. */
export function describeExtras({
  hasOwnStays,
  lines,
  adjustments,
}: QuotationOption): string {
  const extras = [
    hasOwnStays && 'Other hotels',
    ...lines
      .filter(({ kind }) => kind === 'add_on')
      .map(({ description }) => description),
    ...adjustments.map(({ description, amountPaise }) =>
      amountPaise < 0
        ? `${formatRupees(-amountPaise)} off: ${description}`
        : `${formatRupees(amountPaise)} more: ${description}`,
    ),
  ];
  return joinDetails(...extras) || 'Rate card';
}

export function buildQuotationMessage(quotation: Quotation): string {
  const { customerName, title, startDate, endDate, options } = quotation;
  const priceLines = options.map(
    ({ tierName, totalPaise }, index) =>
      `• ${getOptionName(tierName, index, options.length)}: ${formatRupees(totalPaise)}`,
  );
  return [
    `Hello ${getFirstName(customerName)}, here is your quotation for ${title}, ${formatDateRange(startDate, endDate)}, for ${formatCount(quotation.travellers, 'traveller')}.`,
    ...priceLines,
    `See the full plan, and reserve by ${formatDate(quotation.validUntil, 'd MMM')}: ${quotation.url}`,
  ].join('\n');
}
