import {
  BASIC_CHECKLIST,
  SUMMER_MONTHS,
  type DemoPackage,
} from './demoPackage.ts';

const groupDefaults = {
  category: 'group',
  seatsTotal: 24,
  inclusions: [
    'Twin-sharing rooms',
    'Breakfast and dinner',
    'Coach and driver',
    'Tour leader',
  ],
  exclusions: ['Flights', 'Lunch', 'Gondola tickets', 'Local union taxis'],
  checklist: BASIC_CHECKLIST,
} satisfies Partial<DemoPackage>;

export const groupPackages: DemoPackage[] = [
  {
    ...groupDefaults,
    title: 'Meadows with Friends',
    summary:
      'A long weekend of meadows, bonfires and one night on the lake, priced for a gang of friends.',
    pricePerPersonPaise: 9_999_00,
    cover: 'gulmarg-meadow',
    destinationIds: ['srinagar', 'gulmarg', 'doodhpathri'],
    itinerary: [
      [
        'Meet on the lake',
        'A houseboat to yourselves and a shikara race.',
        'dal-lake-houseboats',
      ],
      [
        'Gulmarg',
        "The meadow, St Mary's Church and the gondola.",
        'gulmarg-meadow',
      ],
      [
        'Doodhpathri',
        'A picnic by the stream and a bonfire after dark.',
        'doodhpathri-meadow',
      ],
      [
        'Fly home',
        'Bakery stop in the old city, then the airport.',
        'srinagar-chinar-autumn',
      ],
    ],
  },
  {
    ...groupDefaults,
    title: 'Lidder Valley Family Trip',
    summary:
      'The whole valley circuit with short drives, family rooms and two nights beside the river.',
    pricePerPersonPaise: 13_999_00,
    featured: true,
    cover: 'pahalgam-lidder-river',
    destinationIds: ['srinagar', 'gulmarg', 'pahalgam', 'dal-lake'],
    itinerary: [
      [
        'Srinagar gardens',
        'Room for the children to run at Nishat and Shalimar.',
        'srinagar-tulip-garden',
      ],
      [
        'Gulmarg',
        'A day trip for the gondola and the ponies.',
        'gulmarg-gondola',
      ],
      [
        'Pahalgam',
        "Stop for kahwa in Pampore's saffron fields.",
        'pahalgam-lidder-river',
      ],
      [
        'Betaab Valley and Aru',
        'Gentle walks and a picnic by the water.',
        'doodhpathri-meadow',
      ],
      [
        'Houseboat night',
        'Back to Srinagar to sleep on the lake.',
        'dal-lake-houseboats',
      ],
      [
        'Fly home',
        'A shikara to the shore and a coach to the airport.',
        'dal-lake-sunrise',
      ],
    ],
  },
  {
    ...groupDefaults,
    title: 'Chinar Company Retreat',
    summary:
      'Mornings in a lakeside meeting room, afternoons in the mountains and a full wazwan on the last night.',
    pricePerPersonPaise: 18_999_00,
    cover: 'srinagar-chinar-autumn',
    seatsTotal: 40,
    destinationIds: ['srinagar', 'gulmarg', 'doodhpathri'],
    inclusions: [
      'Single rooms',
      'All meals',
      'Meeting room',
      'Coach and driver',
    ],
    exclusions: ['Flights', 'Gondola tickets'],
    itinerary: [
      [
        'Arrive in Srinagar',
        'An opening talk and dinner under the chinars.',
        'srinagar-chinar-autumn',
      ],
      [
        'Gulmarg',
        'Team games in the meadow after a working breakfast.',
        'gulmarg-meadow',
      ],
      [
        'Doodhpathri',
        'A guided walk, then a wazwan feast back in town.',
        'doodhpathri-meadow',
      ],
      ['Fly home', 'Transfers timed to each flight.', 'dal-lake-sunrise'],
    ],
  },
  {
    ...groupDefaults,
    title: 'Grand Kashmir Circuit',
    summary:
      'A week that joins the famous valleys to the far north, in a small convoy of jeeps.',
    pricePerPersonPaise: 22_499_00,
    cover: 'doodhpathri-meadow',
    seatsTotal: 18,
    seasonMonths: SUMMER_MONTHS,
    highestAltitudeMetres: 3557,
    destinationIds: [
      'srinagar',
      'doodhpathri',
      'gurez-valley',
      'sonmarg',
      'dal-lake',
    ],
    inclusions: [
      'Hotels and homestay',
      'Breakfast and dinner',
      'Jeep and driver',
      'Tour leader',
    ],
    itinerary: [
      [
        'Arrive in Srinagar',
        'An old-city walk to meet the group.',
        'srinagar-hazratbal-shrine',
      ],
      [
        'Doodhpathri',
        'A day among the meadows and streams.',
        'doodhpathri-meadow',
      ],
      ['Into Gurez', 'Over the Razdan Pass to Dawar.', 'gurez-habba-khatoon'],
      ['Tulail', 'Log villages and a night under the stars.', 'night-camp'],
      [
        'Sonmarg',
        'Back over the pass and up the Sindh valley.',
        'sonmarg-glacier',
      ],
      [
        'Dal Lake',
        'The glacier in the morning and a houseboat by night.',
        'dal-lake-houseboats',
      ],
      ['Fly home', 'Breakfast on deck before the airport.', 'dal-lake-sunrise'],
    ],
  },
];
