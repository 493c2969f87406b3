import { join } from 'node:path';
import { memoize, range } from 'es-toolkit';
import type { Context } from '../../src/context.ts';
import { createDeparture } from '../../src/modules/catalogue/departures/createDeparture.ts';
import { createPackage } from '../../src/modules/catalogue/packages/createPackage.ts';
import { updateDestinationImage } from '../../src/modules/catalogue/destinations/destinationQueries.ts';
import { packageInputSchema } from '../../src/modules/catalogue/staffSchemas.ts';
import { storeImage } from '../../src/modules/media/storeImage.ts';
import {
  addCalendarDays,
  toIndiaDate,
  type CalendarDate,
} from '../../src/utils/calendarDates.ts';
import { isInSeason, type DemoPackage } from './packages/demoPackage.ts';
import { groupPackages } from './packages/group.ts';
import { honeymoonPackages } from './packages/honeymoon.ts';
import { soloPackages } from './packages/solo.ts';
import { yatraPackages } from './packages/yatra.ts';
import { signInDemoStaff } from './demoUsers.ts';
import { privatePackages } from './packages/privateTrips.ts';

export const ARTWORK_DIRECTORY = join(import.meta.dirname, 'artwork');

export const DEMO_PACKAGES = [
  ...honeymoonPackages,
  ...yatraPackages,
  ...soloPackages,
  ...groupPackages,
];

const SATURDAY = 6;
const WEEKLY_DEPARTURE_COUNT = 10;

const ARTWORK_BY_DESTINATION = {
  srinagar: 'srinagar-tulip-garden',
  'dal-lake': 'dal-lake-sunrise',
  gulmarg: 'gulmarg-gondola',
  pahalgam: 'pahalgam-lidder-river',
  sonmarg: 'sonmarg-glacier',
  doodhpathri: 'doodhpathri-meadow',
  'gurez-valley': 'gurez-habba-khatoon',
  'amarnath-cave': 'amarnath-cave',
};

export interface DemoCatalogue {
  getPackageId(title: string): string;
  /** Stores an image of the artwork directory once, and returns its id. */
  storeArtwork: (name: string) => Promise<string>;
}

/** The next Saturdays of the season, then the last one of each later month. */
function listStartDates(
  demoPackage: DemoPackage,
  today: CalendarDate,
): CalendarDate[] {
  return range(10, 375)
    .map((dayOffset) => addCalendarDays(today, dayOffset))
    .filter((date) => new Date(date).getUTCDay() === SATURDAY)
    .filter((date) => isInSeason(demoPackage, date))
    .filter(
      (date, index) =>
        index < WEEKLY_DEPARTURE_COUNT ||
        addCalendarDays(date, 7).slice(0, 7) !== date.slice(0, 7),
    );
}

export async function seedPackage(
  context: Context,
  demoPackage: DemoPackage,
  storeArtwork: DemoCatalogue['storeArtwork'],
): Promise<string> {
  const artworkNames = new Set([
    demoPackage.cover,
    ...demoPackage.itinerary.map(([, , artwork]) => artwork),
  ]);
  const itinerary = demoPackage.itinerary.map(
    async ([title, text, artwork, destinationIds], index) => ({
      day: index + 1,
      title,
      text,
      destinationIds,
      imageId: await storeArtwork(artwork),
    }),
  );
  const input = packageInputSchema.parse({
    ...demoPackage,
    days: itinerary.length,
    itinerary: await Promise.all(itinerary),
    images: await Promise.all(
      [...artworkNames].map((name) => storeArtwork(name)),
    ),
    active: true,
  });
  const staff = await signInDemoStaff(context);
  const { id: packageId } = await createPackage(context, staff, input);
  const { seatsTotal } = demoPackage;
  if (!seatsTotal) return packageId;

  for (const startDate of listStartDates(
    demoPackage,
    toIndiaDate(context.clock.now()),
  )) {
    await createDeparture(context, staff, {
      packageId,
      startDate,
      seatsTotal,
      fixedGroup: demoPackage.category === 'group',
    });
  }
  return packageId;
}

export async function seedCatalogue(context: Context): Promise<DemoCatalogue> {
  const storeArtwork = memoize((name: string) =>
    storeImage(context.config, join(ARTWORK_DIRECTORY, `${name}.webp`)),
  );
  await Promise.all(
    Object.entries(ARTWORK_BY_DESTINATION).map(
      async ([destinationId, artwork]) =>
        updateDestinationImage(
          context.pool,
          destinationId,
          await storeArtwork(artwork),
        ),
    ),
  );

  const idsByTitle = new Map<string, string>();
  for (const demoPackage of [...DEMO_PACKAGES, ...privatePackages]) {
    idsByTitle.set(
      demoPackage.title,
      await seedPackage(context, demoPackage, storeArtwork),
    );
  }

  return {
    storeArtwork,
    getPackageId(title) {
      const packageId = idsByTitle.get(title);
      if (!packageId)
        throw new Error(`getPackageId: unknown package (title=${title})`);
      return packageId;
    },
  };
}
