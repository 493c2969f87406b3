import { BASIC_CHECKLIST, type DemoPackage } from './demoPackage.ts';

const yatraDefaults = {
  category: 'yatra',
  seatsTotal: 20,
  inclusions: [
    'Twin-sharing hotel',
    'Breakfast and dinner',
    'All transfers',
    'Local guide',
  ],
  exclusions: ['Flights and trains', 'Lunch', 'Offerings'],
  checklist: BASIC_CHECKLIST,
} satisfies Partial<DemoPackage>;

const amarnathDefaults = {
  ...yatraDefaults,
  seasonMonths: [7, 8],
  minAge: 13,
  maxAge: 70,
  inclusions: [
    'Hotel and tents',
    'Vegetarian meals',
    'All transfers',
    'Help with the permit',
  ],
  exclusions: [
    'Flights and trains',
    'Permit fee',
    'Pony or palanquin',
    'Insurance',
  ],
  checklist: [
    'Compulsory Health Certificate',
    'Yatra permit for your date and route',
    ...BASIC_CHECKLIST,
  ],
} satisfies Partial<DemoPackage>;

export const yatraPackages: DemoPackage[] = [
  {
    ...yatraDefaults,
    title: 'Sacred Srinagar',
    summary:
      "Three days at the valley's oldest temples, at a pace that suits parents and grandparents.",
    pricePerPersonPaise: 6_999_00,
    cover: 'srinagar-shankaracharya-temple',
    destinationIds: ['srinagar', 'dal-lake'],
    itinerary: [
      [
        'Shankaracharya Temple',
        'Evening aarti on the hill above the lake.',
        'srinagar-shankaracharya-temple',
      ],
      [
        'Kheer Bhawani',
        'The sacred spring at Tulmulla, then Sharika Devi on Hari Parbat.',
        'srinagar-chinar-autumn',
      ],
      [
        'Dal Lake and home',
        'A morning shikara ride before your flight.',
        'dal-lake-sunrise',
      ],
    ],
  },
  {
    ...yatraDefaults,
    title: 'Shrines of the Valley',
    summary:
      "Kashmir's great Sufi shrines and its best-loved gurdwara, with a guide who grew up in the old city.",
    pricePerPersonPaise: 7_999_00,
    cover: 'srinagar-hazratbal-shrine',
    destinationIds: ['srinagar', 'dal-lake'],
    itinerary: [
      [
        'Hazratbal',
        'The white shrine on the lake shore, then Khanqah-e-Moula.',
        'srinagar-hazratbal-shrine',
      ],
      [
        'Charar-e-Sharif',
        'A day at the resting place of Sheikh Noor-ud-din.',
        'doodhpathri-meadow',
      ],
      [
        'Hari Parbat',
        'Makhdoom Sahib and Gurdwara Chatti Padshahi, then the airport.',
        'srinagar-chinar-autumn',
      ],
    ],
  },
  {
    ...amarnathDefaults,
    title: 'Amarnath Yatra by Baltal',
    summary:
      'The short, steep route: 14 km to the holy cave and back to camp on the same day.',
    pricePerPersonPaise: 10_999_00,
    featured: true,
    cover: 'amarnath-cave',
    destinationIds: ['srinagar', 'sonmarg', 'amarnath-cave'],
    itinerary: [
      [
        'Arrive in Srinagar',
        'We check your permit and collect your RFID card.',
        'srinagar-shankaracharya-temple',
      ],
      ['Baltal camp', 'Drive through Sonmarg and turn in early.', 'night-camp'],
      [
        'Darshan',
        'Start before dawn for the cave and return by evening.',
        'amarnath-cave',
      ],
      [
        'Back to Srinagar',
        'Down the Sindh valley in time for an evening flight.',
        'sonmarg-glacier',
      ],
    ],
  },
  {
    ...amarnathDefaults,
    title: 'Amarnath, the Traditional Route',
    summary:
      'Walk the old pilgrim path from Pahalgam over three days, with time to get used to the height.',
    pricePerPersonPaise: 15_499_00,
    cover: 'sonmarg-glacier',
    highestAltitudeMetres: 4270,
    destinationIds: ['srinagar', 'pahalgam', 'amarnath-cave'],
    itinerary: [
      [
        'Arrive in Srinagar',
        'Meet your group and go through the route.',
        'dal-lake-houseboats',
      ],
      [
        'Pahalgam',
        'Registration at Nunwan and a night by the Lidder.',
        'pahalgam-lidder-river',
      ],
      [
        'Sheshnag',
        'From Chandanwari over Pissu Top to the lake.',
        'alpine-lake-trek',
      ],
      [
        'Panchtarni',
        'Cross the Mahagunas Pass to the camp of five streams.',
        'night-camp',
      ],
      [
        'Darshan',
        'Reach the cave in the morning and descend to Baltal.',
        'amarnath-cave',
      ],
      [
        'Back to Srinagar',
        'A stop in Sonmarg on the way to the airport.',
        'sonmarg-glacier',
      ],
    ],
  },
];
