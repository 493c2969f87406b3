/** Every hotel is invented. */
export const DEMO_HOTELS = {
  'Chinar Court': { location: 'Srinagar', artwork: 'srinagar-chinar-autumn' },
  'Badamwari House': { location: 'Srinagar', artwork: 'srinagar-tulip-garden' },
  'Nigeen Lotus': { location: 'Dal Lake', artwork: 'dal-lake-houseboats' },
  'Cedar Crown Houseboat': {
    location: 'Dal Lake',
    artwork: 'dal-lake-sunrise',
  },
  'Lidder Lodge': { location: 'Pahalgam', artwork: 'pahalgam-lidder-river' },
  'Deodar Bend Retreat': {
    location: 'Pahalgam',
    artwork: 'doodhpathri-meadow',
  },
  'Kongdoori Cabins': { location: 'Gulmarg', artwork: 'gulmarg-winter-cabin' },
  'Lupin Hill Chalet': { location: 'Gulmarg', artwork: 'gulmarg-meadow' },
  'Dard Log Homestay': {
    location: 'Gurez Valley',
    artwork: 'gurez-habba-khatoon',
  },
  'Kishanganga Star Tents': { location: 'Gurez Valley', artwork: 'night-camp' },
};

export type DemoHotelName = keyof typeof DEMO_HOTELS;
