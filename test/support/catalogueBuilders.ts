import { pickSchemaProperties } from './apiContract';
import { buildPage, buildTravelPackage } from './builders';

export function buildStoredImage(id: string) {
  return {
    id,
    thumbUrl: `https://pamposh.test/${id}-thumb.webp`,
    cardUrl: `https://pamposh.test/${id}-card.webp`,
    fullUrl: `https://pamposh.test/${id}-full.webp`,
  };
}

export function buildPackageSummary(overrides = {}) {
  return pickSchemaProperties('PackageSummary', buildTravelPackage(overrides));
}

export function buildPackagePage(travelPackages, overrides = {}) {
  const items = travelPackages.map((travelPackage) =>
    pickSchemaProperties('PackageMatch', travelPackage),
  );
  return buildPage(items, { totalCount: items.length, ...overrides });
}

/** A package whose deal ends one minute after the test starts. */
export function buildDealPackage(overrides = {}) {
  return buildTravelPackage({
    id: 'package-2',
    title: 'Gulmarg Snow Escape',
    pricePerPersonPaise: 20_000_00,
    deal: {
      discountPct: 15,
      endsAt: '2027-03-01T04:31:00Z',
      pricePerPersonPaise: 17_000_00,
    },
    ...overrides,
  });
}

export function buildDestination(overrides = {}) {
  return {
    id: 'gulmarg',
    name: 'Gulmarg',
    alternativeNames: ['गुलमर्ग'],
    highlights: ['Gondola ride', 'Skiing'],
    lat: 34.05,
    lon: 74.38,
    altitudeMetres: 2650,
    bestSeason: 'Snow from December to March',
    hasWeather: true,
    picture: null,
    artwork: buildStoredImage('artwork-gulmarg'),
    ...overrides,
  };
}

export function buildWeatherReport(townOverrides = {}, credit = null) {
  const town = {
    destinationId: 'gulmarg',
    name: 'Gulmarg',
    tempC: -2.4,
    symbol: 'snow',
    fetchedAt: '2027-03-01T04:20:00Z',
    ...townOverrides,
  };
  return buildPage([town], { credit });
}

export function buildReel(reelNumber: number, overrides = {}) {
  return {
    id: `reel-${reelNumber}`,
    videoId: `video-${reelNumber}`,
    videoUrl: `reel-${reelNumber}.mp4`,
    cover: null,
    thumbUrl: null,
    title: `Reel ${reelNumber}`,
    caption: 'First light on the lake.',
    packageId: 'package-1',
    travelPackage: buildPackageSummary(),
    createdAt: '2027-02-01T04:30:00Z',
    ...overrides,
  };
}

/** The public routes of a catalogue with one package, which is neither featured nor on a deal. */
export function buildCatalogueRoutes(overrides = {}) {
  return {
    'GET /packages': ({ query }) =>
      buildPackagePage(
        query.dealOnly || query.featured ? [] : [buildTravelPackage()],
      ),
    'GET /packages/package-1': buildTravelPackage(),
    'GET /categories': buildPage([
      {
        category: 'honeymoon',
        packageCount: 1,
        isBookable: true,
        fromPricePaise: 12_999_00,
      },
    ]),
    'GET /destinations': buildPage([buildDestination()]),
    'GET /weather': buildWeatherReport(),
    ...overrides,
  };
}

export const EMPTY_CATALOGUE_ROUTES = {
  'GET /packages': buildPackagePage([]),
  'GET /categories': buildPage([]),
};
