import { mapValues } from 'es-toolkit';
import { buildLine } from '../../../server/src/shared/bookingLines';
import { buildStatement } from '../../../server/src/shared/buildStatement';
import type {
  Booking,
  CategorySummary,
  Destination,
  PackageSummary,
  Rewards,
} from '../../services/api/generatedApi';
import { CachedResponses } from './cachedResponses';
import { getRoomLimits } from '../../../server/src/shared/selection';
import { buildPlainRateCard } from '../../utils/plainRateCard';
import { listVersion2Entries } from './version2Entries';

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

function upgradeBooking({
  isHoldIndefinite,
  ...booking
}: Version2Booking): Booking {
  const isExpiring = booking.status === 'pending_payment' && !isHoldIndefinite;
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
    statement: buildStatement({
      ...booking,
      entries: listVersion2Entries(booking),
    }),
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

// The phone has no file for a destination's artwork, so it could not show one offline.
const MISSING_IMAGE = { id: '', thumbUrl: '', cardUrl: '', fullUrl: '' };

/** By endpoint name. Each adds the fields that version 2 of its response lacks. */
const UPGRADES: Record<string, (data: never) => unknown> = {
  getPackage: (travelPackage: Version2Summary) => ({
    ...buildPlainRateCard(travelPackage),
    ...upgradeSummary(travelPackage),
  }),
  listCategories: (page: { items: Omit<CategorySummary, 'isBookable'>[] }) => ({
    ...page,
    items: page.items.map((summary) => ({
      isBookable: true,
      ...summary,
    })),
  }),
  listChecklists: (page: { items: { items: object[] }[] }) => ({
    ...page,
    items: page.items.map((checklist) => ({
      travellers: [],
      ...checklist,
      items: checklist.items.map((item) => ({
        completedTravellerIds: [],
        ...item,
      })),
    })),
  }),
  listDestinations: (page: {
    items: Omit<Destination, 'alternativeNames' | 'artwork'>[];
  }) => ({
    ...page,
    items: page.items.map((destination) => ({
      alternativeNames: [],
      artwork: MISSING_IMAGE,
      ...destination,
    })),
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
  getOperator: (operator: object) => ({
    address: null,
    email: null,
    tourismRegistrationNumber: null,
    aboutText: null,
    gstRatePercent: 5,
    ...operator,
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
