import { queryOptionalRow, sql } from '../../src/database/query.ts';
import type { DevContext } from '../devContext.ts';
import { signInDemoStaff } from './demoUsers.ts';
import { seedBookings } from './seedBookings.ts';
import { seedCatalogue } from './seedCatalogue.ts';
import { seedOperator } from './seedOperator.ts';
import { seedStreak } from './seedStreak.ts';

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
  await seedStreak(context);
  await seedBookings(context, catalogue);
}
