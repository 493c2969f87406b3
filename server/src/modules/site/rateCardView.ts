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

interface PriceRow {
  label: string;
  price: string;
}

interface RateCardView {
  tiers: (Tier & { priceRows: PriceRow[] })[];
  hasTierChoice: boolean;
  hasStays: boolean;
  /** False for a package with one price and no hotels. */
  hasTierDetails: boolean;
  addOnTexts: string[];
  priceTexts: string[];
  mealText: string | null;
  transportText: string | null;
}

function listPriceRows(tier: Tier): PriceRow[] {
  const { extraBedPaise, childWithoutBedPaise, singleSupplementPaise } = tier;
  return compact([
    ...tier.partyPrices.map(({ minGuestCount, pricePerPersonPaise }) => ({
      label: `${minGuestCount} or more guests`,
      price: `${formatRupees(pricePerPersonPaise)} each`,
    })),
    extraBedPaise !== null && {
      label: 'Extra bed',
      price: formatRupees(extraBedPaise),
    },
    childWithoutBedPaise !== null && {
      label: 'Child without a bed',
      price: formatRupees(childWithoutBedPaise),
    },
    singleSupplementPaise && {
      label: 'Single room',
      price: `${formatRupees(singleSupplementPaise)} more`,
    },
  ]);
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
    priceRows: listPriceRows(tier),
  }));
  const hasTierChoice = tiers.length > 1;
  const hasStays = tiers.some(({ stays }) => stays.length > 0);
  const hasTierDetails =
    hasTierChoice ||
    hasStays ||
    tiers.some(({ priceRows }) => priceRows.length > 0);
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
