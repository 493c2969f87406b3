import type { Context } from '../../src/context.ts';
import { queryRows, sql } from '../../src/database/query.ts';
import { createAdvisory } from '../../src/modules/advisories/staffAdvisoryActions.ts';
import { updateChecklistItem } from '../../src/modules/checklists/updateChecklistItem.ts';
import {
  listUserVoucherRows,
  VOUCHER_STATUSES,
} from '../../src/modules/vouchers/queries.ts';
import { saveDepartureVoucher } from '../../src/modules/vouchers/saveVouchers.ts';
import type { VoucherChanges } from '../../src/modules/vouchers/staffSchemas.ts';
import { addCalendarDays, toIndiaDate } from '../../src/utils/calendarDates.ts';
import {
  DEMO_TRAVELLER_NAME,
  signInDemoStaff,
  signInDemoUser,
} from './demoUsers.ts';
import type { DemoCatalogue } from './seedCatalogue.ts';
import { seedReservations } from './seedReservations.ts';

const ADVISORY_DURATION_DAYS = 6;

const AIRPORT = 'Srinagar airport, arrivals gate';

const VOUCHER_BY_PACKAGE_TITLE: Record<string, VoucherChanges> = {
  'Dal Lake Romance': {
    pickup: { time: '10:30', location: AIRPORT },
    note: 'Fresh snow on the Gulmarg road. We leave at 8 am on day 2.',
  },
  'Classic Kashmir for Two': {
    pickup: { time: '12:15', location: AIRPORT },
  },
  'Gulmarg Backpacker Week': {
    pickup: { time: '14:00', location: 'Tourist Reception Centre, Srinagar' },
  },
  'Lidder Valley Family Trip': {
    pickup: { time: '11:00', location: AIRPORT },
    note: 'Look for Showkat with a green Pamposh sign.',
  },
};

/** Adds vouchers, reservations, completed checklist items and an advisory to the seeded bookings. */
export async function seedTrips(
  context: Context,
  catalogue: DemoCatalogue,
): Promise<void> {
  await seedVouchers(context, catalogue);
  await seedReservations(context);
  await seedChecklist(context, catalogue);
  await seedAdvisory(context);
}

async function seedVouchers(
  context: Context,
  catalogue: DemoCatalogue,
): Promise<void> {
  for (const [title, input] of Object.entries(VOUCHER_BY_PACKAGE_TITLE)) {
    const bookedDepartures = await queryRows<{ id: string }>(
      context.pool,
      sql`
        SELECT id FROM departures
        WHERE package_id = ${catalogue.getPackageId(title)} AND id IN (
          SELECT departure_id FROM bookings WHERE status = ANY (${VOUCHER_STATUSES})
        )`,
    );
    for (const { id } of bookedDepartures)
      await saveDepartureVoucher(
        context,
        await signInDemoStaff(context),
        id,
        input,
      );
  }
}

async function seedChecklist(
  context: Context,
  catalogue: DemoCatalogue,
): Promise<void> {
  const traveller = await signInDemoUser(context, DEMO_TRAVELLER_NAME);
  const packageId = catalogue.getPackageId('Dal Lake Romance');
  const bookings = await listUserVoucherRows(context.pool, traveller.userId);
  const booking = bookings.find((row) => row.packageId === packageId);
  if (!booking)
    throw new Error(`seedChecklist: no paid booking (packageId=${packageId})`);

  for (const text of ['Original photo ID', 'Postpaid SIM']) {
    await updateChecklistItem(context, traveller, booking.id, {
      text,
      isCompleted: true,
    });
  }
}

async function seedAdvisory(context: Context): Promise<void> {
  const today = toIndiaDate(context.clock.now());
  await createAdvisory(context, await signInDemoStaff(context), {
    destinationId: 'gulmarg',
    text: 'High winds may pause the upper gondola this week. The road and the lower gondola are open.',
    startDate: today,
    endDate: addCalendarDays(today, ADVISORY_DURATION_DAYS),
    isClosure: false,
  });
}
