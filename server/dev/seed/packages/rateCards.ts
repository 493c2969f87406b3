import type {
  AddOnInput,
  TierInput,
} from '../../../src/modules/catalogue/rateCards/rateCardSchemas.ts';
import type { PackageChanges } from '../../../src/modules/catalogue/staffSchemas.ts';
import type { DemoHotelName } from './hotels.ts';

type DemoTier = Partial<Omit<TierInput, 'stays'>> & {
  stays: [hotelName: DemoHotelName, nightCount: number][];
};

type DemoAddOn = Partial<AddOnInput> & { artwork: string };

export interface DemoRateCard extends Pick<
  PackageChanges,
  'freeUnderAge' | 'meals' | 'transport'
> {
  tiers: DemoTier[];
  addOns: DemoAddOn[];
}

const GONDOLA: DemoAddOn = {
  name: 'Gondola and shikara',
  unit: 'person',
  pricePaise: 2_250_00,
  artwork: 'gulmarg-gondola',
};
const LOCAL_CAB: DemoAddOn = {
  name: 'Aru and Betaab by local cab',
  unit: 'party',
  pricePaise: 3_500_00,
  artwork: 'pahalgam-lidder-river',
};
const DINNER: DemoAddOn = {
  name: 'Candlelit dinner on the lake',
  unit: 'party',
  pricePaise: 2_800_00,
  artwork: 'dal-lake-houseboats',
};

const privateTripDefaults = {
  freeUnderAge: 5,
  meals: 'breakfast_and_dinner',
  transport: 'private_cab',
} as const;

/** By package title. Each of these packages also sells on any date of its months. */
export const DEMO_RATE_CARDS: Record<string, DemoRateCard> = {
  'Winter in Kashmir': {
    ...privateTripDefaults,
    tiers: [
      {
        name: 'Deluxe',
        pricePerPersonPaise: 13_500_00,
        partyPrices: [
          { minGuestCount: 4, pricePerPersonPaise: 11_500_00 },
          { minGuestCount: 6, pricePerPersonPaise: 10_500_00 },
        ],
        extraBedPaise: 6_000_00,
        childWithoutBedPaise: 3_000_00,
        singleSupplementPaise: 9_000_00,
        stays: [
          ['Chinar Court', 3],
          ['Lidder Lodge', 1],
          ['Nigeen Lotus', 1],
        ],
      },
      {
        name: 'Premium',
        pricePerPersonPaise: 15_250_00,
        partyPrices: [{ minGuestCount: 4, pricePerPersonPaise: 13_250_00 }],
        extraBedPaise: 7_000_00,
        childWithoutBedPaise: 3_500_00,
        singleSupplementPaise: 10_500_00,
        stays: [
          ['Badamwari House', 3],
          ['Lidder Lodge', 1],
          ['Cedar Crown Houseboat', 1],
        ],
      },
      {
        name: 'Luxury',
        pricePerPersonPaise: 20_500_00,
        extraBedPaise: 9_500_00,
        childWithoutBedPaise: 4_500_00,
        singleSupplementPaise: 15_000_00,
        stays: [
          ['Badamwari House', 3],
          ['Deodar Bend Retreat', 1],
          ['Cedar Crown Houseboat', 1],
        ],
      },
    ],
    addOns: [
      { ...GONDOLA, tierPricesPaise: [2_250_00, 2_250_00, 2_500_00] },
      LOCAL_CAB,
    ],
  },
  'Classic Kashmir for Two': {
    ...privateTripDefaults,
    tiers: [
      {
        name: 'Premium',
        pricePerPersonPaise: 24_999_00,
        extraBedPaise: 9_000_00,
        singleSupplementPaise: 14_000_00,
        stays: [
          ['Nigeen Lotus', 2],
          ['Kongdoori Cabins', 1],
          ['Lidder Lodge', 1],
          ['Chinar Court', 1],
        ],
      },
      {
        name: 'Luxury',
        pricePerPersonPaise: 32_999_00,
        extraBedPaise: 12_000_00,
        singleSupplementPaise: 20_000_00,
        stays: [
          ['Cedar Crown Houseboat', 2],
          ['Lupin Hill Chalet', 1],
          ['Deodar Bend Retreat', 1],
          ['Badamwari House', 1],
        ],
      },
    ],
    addOns: [GONDOLA, LOCAL_CAB],
  },
  'Tulips and Valleys': {
    ...privateTripDefaults,
    tiers: [
      {
        name: 'Deluxe',
        pricePerPersonPaise: 16_499_00,
        extraBedPaise: 6_500_00,
        childWithoutBedPaise: 3_000_00,
        singleSupplementPaise: 9_500_00,
        stays: [
          ['Chinar Court', 2],
          ['Lidder Lodge', 2],
        ],
      },
      {
        name: 'Luxury',
        pricePerPersonPaise: 23_499_00,
        extraBedPaise: 9_500_00,
        childWithoutBedPaise: 4_500_00,
        singleSupplementPaise: 15_500_00,
        stays: [
          ['Badamwari House', 2],
          ['Deodar Bend Retreat', 2],
        ],
      },
    ],
    addOns: [DINNER, LOCAL_CAB],
  },
  'Shrines of the Valley': {
    ...privateTripDefaults,
    tiers: [
      {
        name: 'Standard',
        pricePerPersonPaise: 7_999_00,
        partyPrices: [{ minGuestCount: 4, pricePerPersonPaise: 6_999_00 }],
        extraBedPaise: 3_000_00,
        childWithoutBedPaise: 1_500_00,
        singleSupplementPaise: 4_500_00,
        stays: [['Chinar Court', 2]],
      },
      {
        name: 'Houseboat',
        pricePerPersonPaise: 9_499_00,
        extraBedPaise: 3_800_00,
        childWithoutBedPaise: 1_800_00,
        singleSupplementPaise: 5_500_00,
        stays: [['Nigeen Lotus', 2]],
      },
    ],
    addOns: [
      {
        name: 'Sunrise shikara ride',
        unit: 'party',
        pricePaise: 900_00,
        artwork: 'dal-lake-sunrise',
      },
    ],
  },
  'Gurez, the Hidden Valley': {
    meals: 'all_meals',
    transport: 'shared_vehicle',
    tiers: [
      {
        name: 'Homestay',
        pricePerPersonPaise: 9_499_00,
        stays: [['Dard Log Homestay', 3]],
      },
      {
        name: 'Riverside tents',
        pricePerPersonPaise: 11_999_00,
        stays: [
          ['Dard Log Homestay', 1],
          ['Kishanganga Star Tents', 2],
        ],
      },
    ],
    addOns: [
      {
        name: 'Guided walk in Tulail',
        unit: 'person',
        pricePaise: 800_00,
        artwork: 'gurez-habba-khatoon',
      },
    ],
  },
};

/** `startDay` and `endDay` are `MM-DD`. */
export const DEMO_SEASONS = [
  {
    name: 'New Year',
    startDay: '12-24',
    endDay: '01-02',
    surchargePercent: 25,
    packageTitles: ['Winter in Kashmir', 'Classic Kashmir for Two'],
  },
  {
    name: 'Tulip festival',
    startDay: '04-01',
    endDay: '04-15',
    surchargePercent: 15,
    packageTitles: ['Tulips and Valleys', 'Classic Kashmir for Two'],
  },
];
