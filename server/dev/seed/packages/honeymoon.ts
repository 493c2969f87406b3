import { BASIC_CHECKLIST, type DemoPackage } from './demoPackage.ts';

const honeymoonDefaults = {
  category: 'honeymoon',
  seatsTotal: 8,
  exclusions: ['Flights', 'Lunch', 'Gondola tickets', 'Pony rides'],
  checklist: BASIC_CHECKLIST,
} satisfies Partial<DemoPackage>;

export const honeymoonPackages: DemoPackage[] = [
  {
    ...honeymoonDefaults,
    title: 'Dal Lake Romance',
    summary:
      'Wake on a cedar houseboat, drift through the lotus gardens and spend a day above the tree line. Four unhurried days for two.',
    pricePerPersonPaise: 12_999_00,
    featured: true,
    cover: 'dal-lake-sunrise',
    destinationIds: ['srinagar', 'dal-lake', 'gulmarg'],
    inclusions: [
      'Houseboat and hotel',
      'Breakfast and dinner',
      'Private cab',
      'Shikara ride',
    ],
    itinerary: [
      [
        'Houseboat on Dal Lake',
        'Airport pickup, kahwa on deck and a shikara ride at sunset.',
        'dal-lake-houseboats',
      ],
      [
        'Snow in Gulmarg',
        'Drive up through the pines and ride the gondola to Kongdoori.',
        'gulmarg-winter-cabin',
      ],
      [
        'Mughal gardens',
        'Nishat, Shalimar and a slow walk through the old city.',
        'srinagar-chinar-autumn',
      ],
      [
        'Floating market',
        'See the vegetable boats at dawn, then we drive you to the airport.',
        'dal-lake-sunrise',
      ],
    ],
  },
  {
    ...honeymoonDefaults,
    title: 'Gulmarg Snow Escape',
    summary:
      'Three nights in a heated pine cottage, a first ski lesson together and the gondola to the shoulder of Apharwat.',
    pricePerPersonPaise: 20_000_00,
    featured: true,
    cover: 'gulmarg-gondola',
    seasonMonths: [12, 1, 2, 3],
    seatsTotal: 4,
    highestAltitudeMetres: 3980,
    destinationIds: ['srinagar', 'gulmarg'],
    inclusions: [
      'Heated cottage',
      'Breakfast and dinner',
      'Snow jeep',
      'Ski lesson',
    ],
    checklist: [...BASIC_CHECKLIST, 'Gondola tickets booked online'],
    itinerary: [
      [
        'Arrive in Srinagar',
        'A night on a houseboat, with the stove lit before you arrive.',
        'dal-lake-houseboats',
      ],
      [
        'Up to Gulmarg',
        'Change to a snow jeep at Tangmarg and settle into your cottage.',
        'gulmarg-winter-cabin',
      ],
      [
        'Gondola day',
        'Both stages to Apharwat if the weather allows.',
        'gulmarg-gondola',
      ],
      [
        'Learn to ski',
        'A private lesson on the nursery slopes and a candlelit dinner.',
        'gulmarg-winter-cabin',
      ],
      [
        'Fly home',
        'A late breakfast and the drive to Srinagar airport.',
        'dal-lake-sunrise',
      ],
    ],
  },
  {
    ...honeymoonDefaults,
    title: 'Classic Kashmir for Two',
    summary:
      'The lake, the glacier, the meadow and the river: every famous view, with your own car and driver throughout.',
    pricePerPersonPaise: 24_999_00,
    cover: 'dal-lake-houseboats',
    destinationIds: ['srinagar', 'dal-lake', 'sonmarg', 'gulmarg', 'pahalgam'],
    inclusions: [
      'Four-star stays',
      'Breakfast and dinner',
      'Private cab',
      'Candlelit dinner',
    ],
    itinerary: [
      [
        'Sunset shikara',
        'Check in to your houseboat and row out to Char Chinar.',
        'dal-lake-houseboats',
      ],
      [
        'Sonmarg',
        'Follow the Sindh river and walk to the Thajiwas Glacier.',
        'sonmarg-glacier',
      ],
      [
        'Gulmarg',
        'The gondola in the morning and the meadow in the afternoon.',
        'gulmarg-gondola',
      ],
      [
        'Pahalgam',
        'Past the saffron fields to a room beside the Lidder.',
        'pahalgam-lidder-river',
      ],
      [
        'Gardens and candlelight',
        'Back to Srinagar for Shalimar Bagh and a private dinner.',
        'srinagar-chinar-autumn',
      ],
      [
        'Fly home',
        'Time for shawls and walnuts on the way to the airport.',
        'dal-lake-sunrise',
      ],
    ],
  },
  {
    ...honeymoonDefaults,
    title: 'Tulips and Valleys',
    summary:
      'Spring in Kashmir: the tulip terraces in bloom, almond blossom in the old city and two quiet nights in Pahalgam.',
    pricePerPersonPaise: 16_499_00,
    cover: 'srinagar-tulip-garden',
    seasonMonths: [3, 4],
    destinationIds: ['srinagar', 'dal-lake', 'pahalgam'],
    inclusions: [
      'Lake-view hotel',
      'Breakfast and dinner',
      'Private cab',
      'Garden tickets',
    ],
    exclusions: ['Flights', 'Lunch', 'Pahalgam union taxi'],
    itinerary: [
      [
        'Arrive in Srinagar',
        'Almond blossom at Badamwari and an evening on the lake.',
        'dal-lake-sunrise',
      ],
      [
        'Tulip Garden',
        'In at opening time, before the crowds, then up to Pari Mahal.',
        'srinagar-tulip-garden',
      ],
      [
        'Road to Pahalgam',
        'Through mustard fields to a cottage by the river.',
        'pahalgam-lidder-river',
      ],
      [
        'Betaab and Aru',
        'Two valleys and a picnic under the pines.',
        'doodhpathri-meadow',
      ],
      [
        'Fly home',
        'An easy morning drive to the airport.',
        'dal-lake-houseboats',
      ],
    ],
  },
];
