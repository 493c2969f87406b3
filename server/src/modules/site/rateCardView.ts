import { compact } from 'es-toolkit';
import { formatCalendarDate } from '../../utils/calendarDates.ts';
import { formatRupees } from '../../utils/money.ts';
import type { TravelPackage } from '../catalogue/schemas.ts';

type Tier = TravelPackage['tiers'][number];

const MEAL_TEXTS = {
  breakfast: 'Breakfast every day',
  breakfast_and_dinner: 'Breakfast and dinner every day',
  all_meals: 'All meals',
};

const TRANSPORT_TEXTS = {
  private_cab: 'Your own cab, with a driver',
  shared_vehicle: 'A shared vehicle',
};

interface RateCardView {
  tiers: (Tier & { priceNotes: string })[];
  hasTierChoice: boolean;
  hasStays: boolean;
  /** False for a package with one price and no hotels. */
  hasTierDetails: boolean;
  addOnTexts: string[];
  priceTexts: string[];
  mealText: string | null;
  transportText: string | null;
}

function describeTierPrices(tier: Tier): string {
  const { extraBedPaise, childWithoutBedPaise, singleSupplementPaise } = tier;
  return compact([
    ...tier.partyPrices.map(
      ({ minGuestCount, pricePerPersonPaise }) =>
        `${formatRupees(pricePerPersonPaise)} each from ${minGuestCount} guests`,
    ),
    extraBedPaise !== null && `Extra bed ${formatRupees(extraBedPaise)}`,
    childWithoutBedPaise !== null &&
      `Child without a bed ${formatRupees(childWithoutBedPaise)}`,
    singleSupplementPaise &&
      `Single room ${formatRupees(singleSupplementPaise)} more`,
  ]).join(' · ');
}

function describeAddOn({
  name,
  unit,
  pricePaise,
  tierPricesPaise,
}: TravelPackage['addOns'][number]): string {
  const pricesPaise = tierPricesPaise ?? [pricePaise];
  const lowestPrice = formatRupees(Math.min(...pricesPaise));
  const price =
    new Set(pricesPaise).size > 1 ? `from ${lowestPrice}` : lowestPrice;
  return unit === 'person'
    ? `${name}: ${price} a person`
    : `${name}: ${price} for your party`;
}

/** The values of the partial `tiers`, and of the package's facts. */
export function buildRateCardView(travelPackage: TravelPackage): RateCardView {
  const { addOns, seasons, freeUnderAge, meals, transport, deal } =
    travelPackage;
  const tiers = travelPackage.tiers.map((tier) => ({
    ...tier,
    priceNotes: describeTierPrices(tier),
  }));
  const hasTierChoice = tiers.length > 1;
  const hasStays = tiers.some(({ stays }) => stays.length > 0);
  const hasTierDetails =
    hasTierChoice || hasStays || tiers.some(({ priceNotes }) => priceNotes);
  return {
    tiers,
    hasTierChoice,
    hasStays,
    hasTierDetails,
    addOnTexts: addOns.map(describeAddOn),
    priceTexts: compact([
      deal &&
        hasTierDetails &&
        `The deal takes ${deal.discountPct}% off the prices of every tier.`,
      freeUnderAge && `Children under ${freeUnderAge} travel free.`,
      ...seasons.map(
        ({ name, startDate, endDate, surchargePercent }) =>
          `${name}: nights from ${formatCalendarDate(startDate)} to ${formatCalendarDate(endDate)} cost ${surchargePercent}% more.`,
      ),
    ]),
    mealText: meals && MEAL_TEXTS[meals],
    transportText: transport && TRANSPORT_TEXTS[transport],
  };
}
