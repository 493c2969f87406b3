import { queryOptionalRow, sql } from '../../src/database/query.ts';
import type { DevContext } from '../devContext.ts';
import { signInDemoStaff } from './demoUsers.ts';
import { seedBookings } from './seedBookings.ts';
import { seedCatalogue } from './seedCatalogue.ts';
import { seedChats } from './seedChats.ts';
import { seedDaySheet } from './seedDaySheet.ts';
import { seedDeals } from './seedDeals.ts';
import { seedOperator } from './seedOperator.ts';
import { seedStaffBookings } from './seedStaffBookings.ts';
import { seedReels } from './seedReels.ts';
import { seedReviews } from './seedReviews.ts';
import { seedStreak } from './seedStreak.ts';
import { seedTrips } from './seedTrips.ts';
import { seedEnquiries } from './seedEnquiries.ts';
import { seedQuotations } from './seedQuotations.ts';
import { seedRateCards } from './seedRateCards.ts';

export async function seedEmptyDatabase(
  context: DevContext,
  { includeDemoData }: { includeDemoData: boolean },
): Promise<void> {
  if (await queryOptionalRow(context.pool, sql`SELECT FROM users LIMIT 1`))
    return;

  await signInDemoStaff(context);
  if (!includeDemoData) return;

  console.log('Creating the demo data…');
  await seedOperator(context);
  const catalogue = await seedCatalogue(context);
  await seedRateCards(context, catalogue);
  await seedStreak(context);
  await seedBookings(context, catalogue);
  await seedStaffBookings(context, catalogue);
  await seedReviews(context, catalogue);
  await seedChats(context, catalogue);
  await seedTrips(context, catalogue);
  await seedDaySheet(context, catalogue);
  await seedEnquiries(context, catalogue);
  await seedQuotations(context, catalogue);
  await seedDeals(context, catalogue);
  await seedReels(context, catalogue);
}
