import {
  BASIC_CHECKLIST,
  SUMMER_MONTHS,
  type DemoPackage,
} from './demoPackage.ts';

const soloDefaults = {
  category: 'solo',
  seatsTotal: 12,
  seasonMonths: SUMMER_MONTHS,
  inclusions: [
    'Tents and sleeping bags',
    'All meals',
    'Guide and permits',
    'Shared transfers',
  ],
  exclusions: ['Flights', 'Insurance', 'Personal gear'],
  checklist: [...BASIC_CHECKLIST, 'Worn-in walking shoes'],
} satisfies Partial<DemoPackage>;

export const soloPackages: DemoPackage[] = [
  {
    ...soloDefaults,
    title: 'Doodhpathri Star Camp',
    summary:
      'Two nights under canvas in a meadow that most visitors miss. Easy walking, dark skies and good company.',
    pricePerPersonPaise: 7_499_00,
    cover: 'night-camp',
    destinationIds: ['doodhpathri', 'srinagar'],
    itinerary: [
      [
        'Meadow camp',
        'Pitch beside the Shaliganga and eat around the fire.',
        'night-camp',
      ],
      [
        'Diskhal hike',
        "A half-day climb past shepherds' huts to a high pasture.",
        'doodhpathri-meadow',
      ],
      [
        'Back to Srinagar',
        'Walk out through Palmaidan and reach the city by lunch.',
        'dal-lake-sunrise',
      ],
    ],
  },
  {
    ...soloDefaults,
    title: 'Gurez, the Hidden Valley',
    summary:
      'Cross the Razdan Pass to log villages on the Kishanganga, and stay with the families who live there.',
    pricePerPersonPaise: 9_499_00,
    featured: true,
    cover: 'gurez-habba-khatoon',
    highestAltitudeMetres: 3557,
    destinationIds: ['gurez-valley', 'srinagar'],
    inclusions: [
      'Homestay and camp',
      'All meals',
      'Local guide',
      'Shared jeep',
    ],
    itinerary: [
      [
        'Over the Razdan Pass',
        'Six hours of mountain road to a homestay in Dawar.',
        'sonmarg-glacier',
      ],
      [
        'Tulail',
        'Follow the river to the last villages of the valley.',
        'pahalgam-lidder-river',
      ],
      [
        'Habba Khatoon',
        'Walk to the spring under the peak and camp by the water.',
        'gurez-habba-khatoon',
      ],
      [
        'Back to Srinagar',
        'Return along the shore of Wular Lake.',
        'dal-lake-houseboats',
      ],
    ],
  },
  {
    ...soloDefaults,
    title: 'Great Lakes Trek',
    summary:
      'Three passes and a new alpine lake almost every day. For fit walkers who have camped before.',
    pricePerPersonPaise: 17_999_00,
    featured: true,
    cover: 'alpine-lake-trek',
    seasonMonths: [7, 8, 9],
    highestAltitudeMetres: 4200,
    destinationIds: ['sonmarg', 'srinagar'],
    itinerary: [
      [
        'Sonmarg base camp',
        'Gear check and a short walk to get used to the height.',
        'sonmarg-glacier',
      ],
      [
        'Nichnai',
        'Climb through maple and silver birch.',
        'doodhpathri-meadow',
      ],
      [
        'Vishansar',
        'Over the Nichnai Pass to the first lake.',
        'alpine-lake-trek',
      ],
      [
        'Gadsar',
        'The highest pass of the trek, then fields of wild iris.',
        'gulmarg-meadow',
      ],
      ['Satsar', 'An easier day among seven small lakes.', 'night-camp'],
      [
        'Gangabal',
        'Camp by the twin lakes under Mount Harmukh.',
        'alpine-lake-trek',
      ],
      [
        'Spare day',
        'Kept for bad weather, or for resting by the water.',
        'night-camp',
      ],
      [
        'Naranag',
        'A long descent to the temple ruins and the road.',
        'pahalgam-lidder-river',
      ],
    ],
  },
  {
    ...soloDefaults,
    title: 'Gulmarg Backpacker Week',
    summary:
      'A bunk in a warm lodge and a guided trail each day: on snowshoes in winter, through lupins in summer.',
    pricePerPersonPaise: 11_499_00,
    cover: 'gulmarg-winter-cabin',
    seasonMonths: undefined,
    destinationIds: ['gulmarg', 'srinagar'],
    inclusions: [
      'Lodge bunk',
      'Breakfast and dinner',
      'Trail guide',
      'Shared transfers',
    ],
    itinerary: [
      [
        'Meet in Srinagar',
        'Share a jeep to the lodge and meet the others over dinner.',
        'gulmarg-winter-cabin',
      ],
      [
        'Outer circular walk',
        'A level forest trail around the bowl of Gulmarg.',
        'gulmarg-meadow',
      ],
      ['Khilanmarg', 'Climb to the meadow below Apharwat.', 'gulmarg-gondola'],
      [
        'Drung',
        'Down to the waterfall, which freezes solid in January.',
        'pahalgam-lidder-river',
      ],
      [
        'Back to Srinagar',
        'We drop you at the airport or in town.',
        'dal-lake-sunrise',
      ],
    ],
  },
];
