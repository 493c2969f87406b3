import { addHours } from 'date-fns/addHours';
import { startOfMinute } from 'date-fns/startOfMinute';
import { range } from 'es-toolkit';
import type { Context } from '../../src/context.ts';
import { createDeal } from '../../src/modules/deals/editDeals.ts';
import type { DemoCatalogue } from './seedCatalogue.ts';
import { signInDemoStaff } from './demoUsers.ts';

// The durations add up to one week.
const WEEKLY_DEALS = [
  { title: 'Gulmarg Snow Escape', discountPct: 15, durationHours: 18 },
  { title: 'Meadows with Friends', discountPct: 10, durationHours: 30 },
  { title: 'Classic Kashmir for Two', discountPct: 12, durationHours: 48 },
  { title: 'Shrines of the Valley', discountPct: 10, durationHours: 24 },
  { title: 'Gulmarg Backpacker Week', discountPct: 20, durationHours: 48 },
];
const WEEK_COUNT = 6;

/** Schedules consecutive deals, so that exactly one is active at any time. */
export async function seedDeals(
  context: Context,
  catalogue: DemoCatalogue,
): Promise<void> {
  const staff = await signInDemoStaff(context);
  const demoDeals = range(WEEK_COUNT).flatMap(() => WEEKLY_DEALS);
  let startsAt = startOfMinute(context.clock.now());
  for (const { title, discountPct, durationHours } of demoDeals) {
    const endsAt = addHours(startsAt, durationHours);
    await createDeal(context, staff, {
      packageId: catalogue.getPackageId(title),
      discountPct,
      startsAt,
      endsAt,
    });
    startsAt = endsAt;
  }
}
