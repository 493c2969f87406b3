import { dropWhile, range, takeWhile } from 'es-toolkit';
import type { Context, Session } from '../../src/context.ts';
import type { PackageAvailability } from '../../src/modules/catalogue/departures/availabilitySchemas.ts';
import { updatePackage } from '../../src/modules/catalogue/packages/updatePackage.ts';
import { packageChangesSchema } from '../../src/modules/catalogue/staffSchemas.ts';
import { createHotel } from '../../src/modules/staffHotels/editHotels.ts';
import { createSeason } from '../../src/modules/seasons/editSeasons.ts';
import {
  addCalendarDays,
  toIndiaDate,
  type CalendarDate,
} from '../../src/utils/calendarDates.ts';
import { signInDemoStaff } from './demoUsers.ts';
import { isInSeason, type DemoPackage } from './packages/demoPackage.ts';
import { DEMO_HOTELS } from './packages/hotels.ts';
import { privatePackages } from './packages/privateTrips.ts';
import { DEMO_RATE_CARDS, DEMO_SEASONS } from './packages/rateCards.ts';
import { DEMO_PACKAGES, type DemoCatalogue } from './seedCatalogue.ts';

const NOTICE_DAYS = 2;
const MAX_BOOKINGS_PER_DAY = 4;

/** The first run of the package's months that is still on sale after the notice. */
function buildAvailability(
  demoPackage: DemoPackage,
  today: CalendarDate,
): PackageAvailability {
  const dates = range(NOTICE_DAYS, 550).map((dayOffset) =>
    addCalendarDays(today, dayOffset),
  );
  const isOffered = (date: CalendarDate): boolean =>
    isInSeason(demoPackage, date);
  const offeredDates = takeWhile(
    dropWhile(dates, (date) => !isOffered(date)),
    isOffered,
  );
  return {
    startDate: offeredDates[0] ?? today,
    endDate: offeredDates.at(-1) ?? today,
    noticeDays: NOTICE_DAYS,
    maxBookingsPerDay: MAX_BOOKINGS_PER_DAY,
  };
}

/** The first date from `minDate` on whose `MM-DD` is `monthDay`. */
function findNextDate(monthDay: string, minDate: CalendarDate): CalendarDate {
  const year = Number(minDate.slice(0, 4));
  return `${monthDay >= minDate.slice(5) ? year : year + 1}-${monthDay}`;
}

async function seedHotels(
  context: Context,
  staff: Session,
  { storeArtwork }: DemoCatalogue,
): Promise<Map<string, string>> {
  const idsByName = new Map<string, string>();
  for (const [name, { location, artwork }] of Object.entries(DEMO_HOTELS)) {
    const { id } = await createHotel(context, staff, {
      name,
      location,
      phone: `+91194200010${idsByName.size}`,
      imageId: await storeArtwork(artwork),
    });
    idsByName.set(name, id);
  }
  return idsByName;
}

export async function seedRateCards(
  context: Context,
  catalogue: DemoCatalogue,
): Promise<void> {
  const staff = await signInDemoStaff(context);
  const today = toIndiaDate(context.clock.now());
  const hotelIds = await seedHotels(context, staff, catalogue);

  for (const demoPackage of [...DEMO_PACKAGES, ...privatePackages]) {
    const rateCard = DEMO_RATE_CARDS[demoPackage.title];
    if (!rateCard) continue;
    const addOns = rateCard.addOns.map(async (addOn) => ({
      ...addOn,
      imageId: await catalogue.storeArtwork(addOn.artwork),
    }));
    const changes = packageChangesSchema.parse({
      ...rateCard,
      tiers: rateCard.tiers.map((tier) => ({
        ...tier,
        stays: tier.stays.map(([name, nightCount]) => ({
          hotelId: hotelIds.get(name),
          nightCount,
        })),
      })),
      addOns: await Promise.all(addOns),
      availability: buildAvailability(demoPackage, today),
    });
    await updatePackage(
      context,
      staff,
      catalogue.getPackageId(demoPackage.title),
      changes,
    );
  }

  for (const { startDay, endDay, packageTitles, ...season } of DEMO_SEASONS) {
    const startDate = findNextDate(startDay, today);
    await createSeason(context, staff, {
      ...season,
      startDate,
      endDate: findNextDate(endDay, startDate),
      packageIds: packageTitles.map((title) => catalogue.getPackageId(title)),
    });
  }
}
