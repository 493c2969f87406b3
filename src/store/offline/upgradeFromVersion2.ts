import { mapValues } from 'es-toolkit';
import { buildLine } from '../../../server/src/shared/bookingLines';
import { buildStatement } from '../../../server/src/shared/buildStatement';
import type {
  Booking,
  PackageSummary,
  Rewards,
  StatementEntry,
} from '../../services/api/generatedApi';
import { toIndiaDate } from '../../utils/dates';
import { CachedResponses } from './cachedResponses';
import { getRoomLimits } from '../../../server/src/shared/selection';
import { buildPlainRateCard } from '../../utils/plainRateCard';

type Version2Booking = Omit<
  Booking,
  | 'lines'
  | 'statement'
  | 'hasOpenBalance'
  | 'isAwaitingClosureChoice'
  | 'tierId'
  | 'tierName'
  | 'roomCount'
  | 'children'
  | 'addOns'
  | 'stays'
> & {
  isHoldIndefinite: boolean;
};

function listEntries({ payments, refunds }: Version2Booking): StatementEntry[] {
  const paymentEntries = payments.flatMap(({ id, succeededAt, ...payment }) => {
    if (!succeededAt) return [];
    const entry = {
      kind: 'payment',
      paymentId: id,
      movedOn: toIndiaDate(succeededAt),
    } as const;
    return [
      {
        ...entry,
        channel: payment.settledMethod ?? payment.method,
        amountPaise: payment.amountPaise,
      },
      {
        ...entry,
        channel: 'pamposh_wallet',
        amountPaise: payment.walletDebitPaise,
      },
    ];
  });
  const refundEntries = refunds.flatMap(({ completedAt, amountPaise }) => {
    if (!completedAt) return [];
    const entry = {
      kind: 'refund',
      paymentId: '',
      movedOn: toIndiaDate(completedAt),
    } as const;
    return {
      ...entry,
      channel: paymentEntries[0]?.channel ?? '',
      amountPaise: -amountPaise,
    };
  });
  return [...paymentEntries, ...refundEntries]
    .filter(({ amountPaise }) => amountPaise !== 0)
    .map((entry, index) => ({ ...entry, id: index }));
}

function upgradeBooking(booking: Version2Booking): Booking {
  const isExpiring =
    booking.status === 'pending_payment' && !booking.isHoldIndefinite;
  const lines = [
    buildLine(
      'adult',
      'Traveller',
      booking.pricePerPersonPaise,
      booking.travellers,
    ),
    buildLine('deal', 'Flash deal', -booking.discountPaise),
  ];
  return {
    ...booking,
    lines: lines.filter(({ amountPaise }) => amountPaise !== 0),
    statement: buildStatement({ ...booking, entries: listEntries(booking) }),
    holdExpiresAt: isExpiring ? booking.holdExpiresAt : null,
    hasOpenBalance: booking.duePaise > 0 && !isExpiring,
    isAwaitingClosureChoice: false,
    tierId: booking.packageId,
    tierName: null,
    roomCount: getRoomLimits(booking.travellers).defaultRoomCount,
    children: [],
    addOns: [],
    stays: [],
  };
}

type Version2Summary = Omit<PackageSummary, 'availability' | 'firstOpenDate'>;

function upgradeSummary(summary: Version2Summary): PackageSummary {
  return { availability: null, firstOpenDate: null, ...summary };
}

function upgradeSummaryPage(page: { items: Version2Summary[] }): object {
  return { ...page, items: page.items.map(upgradeSummary) };
}

/** By endpoint name. Each adds the fields that version 2 of its response lacks. */
const UPGRADES: Record<string, (data: never) => unknown> = {
  getPackage: (travelPackage: Version2Summary) => ({
    ...buildPlainRateCard(travelPackage),
    ...upgradeSummary(travelPackage),
  }),
  listPackages: upgradeSummaryPage,
  listWishlist: upgradeSummaryPage,
  listReels: (page: {
    items: { travelPackage: Version2Summary | null }[];
  }) => ({
    ...page,
    items: page.items.map((reel) => ({
      ...reel,
      travelPackage: reel.travelPackage && upgradeSummary(reel.travelPackage),
    })),
  }),
  getBooking: upgradeBooking,
  listBookings: (page: { items: Version2Booking[] }) => ({
    ...page,
    items: page.items.map(upgradeBooking),
  }),
  getRewards: (rewards: Omit<Rewards, 'lockedRewards'>) => ({
    lockedRewards: [],
    ...rewards,
  }),
};

/** Keeps what an earlier release cached readable offline, until the server answers. */
export function upgradeFromVersion2(
  responses: CachedResponses,
): CachedResponses {
  return mapValues(responses, (response, key) => {
    const upgrade = UPGRADES[key.slice(0, key.indexOf('['))];
    return upgrade
      ? { ...response, data: upgrade(response.data as never) }
      : response;
  });
}
