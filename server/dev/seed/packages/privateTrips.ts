import { BASIC_CHECKLIST, type DemoPackage } from './demoPackage.ts';

/** These have no departures, and sell only on a date that the party chooses. */
export const privatePackages: DemoPackage[] = [
  {
    title: 'Winter in Kashmir',
    category: 'honeymoon',
    summary:
      'Snow in Gulmarg, a fire beside the Lidder and a last night on the lake, on the dates that suit you.',
    pricePerPersonPaise: 13_500_00,
    featured: true,
    cover: 'gulmarg-winter-cabin',
    seasonMonths: [11, 12, 1, 2, 3],
    destinationIds: ['srinagar', 'sonmarg', 'gulmarg', 'pahalgam', 'dal-lake'],
    inclusions: [
      'Heated rooms',
      'Breakfast and dinner',
      'Private cab',
      'Airport transfers',
    ],
    exclusions: ['Flights', 'Lunch', 'Snow jeep', 'Pony rides'],
    checklist: BASIC_CHECKLIST,
    itinerary: [
      [
        'Arrive in Srinagar',
        'Your driver meets you at the airport. Kahwa, then the Mughal gardens.',
        'srinagar-chinar-autumn',
      ],
      [
        'Sonmarg',
        'Up the Sindh valley for a day of sledging under the glacier.',
        'sonmarg-glacier',
        ['sonmarg'],
      ],
      [
        'Gulmarg',
        'A day in the snow, and back to a warm room in Srinagar.',
        'gulmarg-gondola',
        ['gulmarg'],
      ],
      [
        'Pahalgam',
        'Past the saffron fields to a night beside the Lidder.',
        'pahalgam-lidder-river',
      ],
      [
        'Houseboat night',
        'Return to the lake, where the stove is already lit.',
        'dal-lake-houseboats',
      ],
      [
        'Fly home',
        'A shikara to the shore and the drive to the airport.',
        'dal-lake-sunrise',
      ],
    ],
  },
];
