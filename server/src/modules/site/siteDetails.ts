import { compact } from 'es-toolkit';
import { formatIncompletePhoneNumber } from 'libphonenumber-js/max';
import type { Config } from '../../config.ts';
import type { Context } from '../../context.ts';
import { buildWhatsAppUrl } from '../../shared/phoneNumbers.ts';
import { formatCount } from '../../utils/formatCount.ts';
import { describeRefundTiers } from '../operator/describeRefundTiers.ts';
import { getOperator } from '../operator/queries.ts';
import type { Operator, RefundPolicy } from '../operator/schemas.ts';
import {
  ADVANCE_PERCENT,
  BALANCE_DUE_DAYS,
  HOLD_MINUTES,
} from '../../shared/bookingRules.ts';

interface Link {
  label: string;
  url: string;
}

const BOOKING_RULES = {
  advancePercent: ADVANCE_PERCENT,
  balanceDueDays: BALANCE_DUE_DAYS,
  holdMinutes: HOLD_MINUTES,
  advanceLabel: `Reserve with ${ADVANCE_PERCENT}%`,
  balanceText: `Pay the rest ${BALANCE_DUE_DAYS} days before you leave.`,
};

/** The values that every template of the website can read. */
export interface SiteDetails {
  operator: Operator;
  helpline: Link | null;
  whatsapp: Link | null;
  emailUrl: string | null;
  directionsUrl: string | null;
  storeLinks: Link[];
  refundTiers: ReturnType<typeof describeRefundTiers>;
  /** Null when every cancellation has a fee. */
  freeCancellationText: string | null;
  bookingRules: typeof BOOKING_RULES;
}

function listStoreLinks({ androidPackageName, appStoreId }: Config): Link[] {
  return compact([
    androidPackageName
      ? {
          label: 'Google Play',
          url: `https://play.google.com/store/apps/details?id=${androidPackageName}`,
        }
      : null,
    appStoreId
      ? {
          label: 'App Store',
          url: `https://apps.apple.com/app/id${appStoreId}`,
        }
      : null,
  ]);
}

function describeFreeCancellation(refundPolicy: RefundPolicy): string | null {
  const lastFreeTier = refundPolicy.findLast(({ feePct }) => feePct === 0);
  if (!lastFreeTier) return null;
  if (lastFreeTier.minDaysBefore === 0)
    return 'Cancel for free until your trip starts.';
  return `Cancel for free until ${formatCount(lastFreeTier.minDaysBefore, 'day')} before your trip.`;
}

function buildPhoneLink(
  phone: string | null,
  buildUrl: (phone: string) => string,
): Link | null {
  if (!phone) return null;
  return { label: formatIncompletePhoneNumber(phone), url: buildUrl(phone) };
}

export async function getSiteDetails(
  { pool, config }: Context,
  whatsappMessage?: string,
): Promise<SiteDetails> {
  const operator = await getOperator(pool);
  const { address, email, refundPolicy } = operator;
  return {
    operator,
    bookingRules: BOOKING_RULES,
    helpline: buildPhoneLink(operator.helplinePhone, (phone) => `tel:${phone}`),
    whatsapp: buildPhoneLink(operator.whatsappPhone, (phone) =>
      buildWhatsAppUrl(phone, whatsappMessage),
    ),
    emailUrl: email && `mailto:${email}`,
    directionsUrl:
      address &&
      `https://www.google.com/maps/search/?api=1&query=${encodeURIComponent(address)}`,
    storeLinks: listStoreLinks(config),
    refundTiers: describeRefundTiers(refundPolicy),
    freeCancellationText: describeFreeCancellation(refundPolicy),
  };
}
