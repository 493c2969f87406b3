import { buildLine, type BookingLine } from './bookingLines.ts';
import { countDaysBetween } from './calendarDates.ts';
import type {
  PriceRequest,
  RateCard,
  Season,
  SelectionRequest,
  StayTerms,
  Tier,
  TierPrices,
} from './rateCard.ts';
import { floorToRupee, sumAmounts } from './rupees.ts';
import {
  BEDS_PER_ROOM,
  countGuests,
  getTier,
  isFreeChild,
  resolveSelection,
} from './selection.ts';

export function calculateDealPrice(
  pricePaise: number,
  discountPercent: number | null,
): number {
  if (discountPercent === null) return pricePaise;
  return floorToRupee((pricePaise * (100 - discountPercent)) / 100);
}

function getAdultPrice(tier: TierPrices, guestCount: number): number {
  const partyPrices = (tier.partyPrices ?? []).filter(
    ({ minGuestCount }) => guestCount >= minGuestCount,
  );
  return Math.min(
    tier.pricePerPersonPaise,
    ...partyPrices.map((price) => price.pricePerPersonPaise),
  );
}

/** Anyone for whom `tier` has no price of their own is counted in the adult line. */
function listStayLines(
  rateCard: StayTerms,
  tier: TierPrices,
  request: SelectionRequest,
): BookingLine[] {
  const { travellers } = request;
  const { children, roomCount } = resolveSelection(rateCard, request);
  const guestCount = countGuests(rateCard, request);
  const freeCount = children.filter((child) =>
    isFreeChild(rateCard, child),
  ).length;
  const withoutBedCount = travellers - guestCount - freeCount;
  const bedCount = BEDS_PER_ROOM * roomCount;

  const {
    extraBedPaise = null,
    childWithoutBedPaise = null,
    singleSupplementPaise,
  } = tier;
  const extraBedCount =
    extraBedPaise === null ? 0 : Math.max(0, guestCount - bedCount);
  const childCount = childWithoutBedPaise === null ? 0 : withoutBedCount;
  const singleCount = singleSupplementPaise
    ? Math.max(0, bedCount - guestCount)
    : 0;
  const adultCount = travellers - freeCount - extraBedCount - childCount;
  return [
    buildLine(
      'adult',
      'Traveller',
      getAdultPrice(tier, guestCount),
      adultCount,
    ),
    buildLine('extra_bed', 'Extra bed', extraBedPaise ?? 0, extraBedCount),
    buildLine(
      'single_supplement',
      'Single room',
      singleSupplementPaise ?? 0,
      singleCount,
    ),
    buildLine(
      'child_without_bed',
      'Child, no bed',
      childWithoutBedPaise ?? 0,
      childCount,
    ),
    buildLine('free_child', 'Young child', 0, freeCount),
  ].filter((line) => line.quantity > 0);
}

function buildDealLine(
  stayLines: BookingLine[],
  discountPercent: number | null,
): BookingLine {
  const savings = stayLines.map(({ quantity, unitPricePaise }) => ({
    amountPaise:
      quantity *
      (calculateDealPrice(unitPricePaise, discountPercent) - unitPricePaise),
  }));
  return buildLine('deal', 'Flash deal', sumAmounts(savings));
}

/** A night counts by the date on which it begins, and a one-day trip as one night. */
function buildSeasonLine(
  season: Season,
  stayPaise: number,
  { startDate, days }: { startDate: string; days: number },
): BookingLine {
  const nightCount = Math.max(1, days - 1);
  const firstIndex = Math.max(0, countDaysBetween(startDate, season.startDate));
  const lastIndex = Math.min(
    nightCount - 1,
    countDaysBetween(startDate, season.endDate),
  );
  const seasonNightCount = Math.max(0, lastIndex - firstIndex + 1);
  const surchargePaise =
    (stayPaise * season.surchargePercent * seasonNightCount) /
    (100 * nightCount);
  return buildLine('season', season.name, floorToRupee(surchargePaise));
}

function listAddOnLines(
  rateCard: RateCard,
  tier: Tier,
  { addOns = [] }: PriceRequest,
): BookingLine[] {
  const tierIndex = rateCard.tiers.indexOf(tier);
  return addOns.map(({ addOnId, quantity }) => {
    const addOn = rateCard.addOns.find(({ id }) => id === addOnId);
    if (!addOn)
      throw new Error(`calculateBookingLines: unknown addOnId ${addOnId}`);
    const pricePaise = addOn.tierPricesPaise?.[tierIndex] ?? addOn.pricePaise;
    return buildLine('add_on', addOn.name, pricePaise, quantity);
  });
}

/** Prices a valid `request`. A season applies to the stay after the deal. */
export function calculateBookingLines(
  rateCard: RateCard,
  request: PriceRequest,
): BookingLine[] {
  const { days, seasons, discountPercent } = rateCard;
  const tier = getTier(rateCard, request.tierId);
  const stayLines = listStayLines(rateCard, tier, request);
  const dealLine = buildDealLine(stayLines, discountPercent);
  const stayPaise = sumAmounts([...stayLines, dealLine]);
  const seasonLines = seasons.map((season) =>
    buildSeasonLine(season, stayPaise, { startDate: request.startDate, days }),
  );
  return [
    ...stayLines,
    ...[dealLine, ...seasonLines].filter((line) => line.amountPaise !== 0),
    ...listAddOnLines(rateCard, tier, request),
  ];
}

/** The total before any season or deal, which needs no date. */
export function calculateListTotal(
  rateCard: StayTerms,
  request: Omit<SelectionRequest, 'addOns'>,
): number {
  const tier = getTier(rateCard, request.tierId);
  return sumAmounts(listStayLines(rateCard, tier, request));
}

/** Makes `lines` sum to `agreedTotalPaise`: by a discount, or above the list price as one line. */
export function applyAgreedTotal(
  lines: BookingLine[],
  agreedTotalPaise: number,
): BookingLine[] {
  const differencePaise = agreedTotalPaise - sumAmounts(lines);
  if (differencePaise === 0) return lines;
  if (differencePaise > 0)
    return [buildLine('agreed_price', 'Agreed price', agreedTotalPaise)];
  return [...lines, buildLine('discount', 'Discount', differencePaise)];
}
