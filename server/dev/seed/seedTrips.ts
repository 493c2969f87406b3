import type { Context } from '../../src/context.ts';
import { queryRows, sql } from '../../src/database/query.ts';
import { createAdvisory } from '../../src/modules/advisories/staffAdvisoryActions.ts';
import { updateChecklistItem } from '../../src/modules/checklists/updateChecklistItem.ts';
import {
  listUserVoucherRows,
  VOUCHER_STATUSES,
} from '../../src/modules/vouchers/queries.ts';
import { saveDepartureVoucher } from '../../src/modules/vouchers/saveVouchers.ts';
import type { VoucherInput } from '../../src/modules/vouchers/staffSchemas.ts';
import { addCalendarDays, toIndiaDate } from '../../src/utils/calendarDates.ts';
import {
  DEMO_TRAVELLER_NAME,
  signInDemoStaff,
  signInDemoUser,
} from './demoUsers.ts';
import type { DemoCatalogue } from './seedCatalogue.ts';

const ADVISORY_DURATION_DAYS = 6;

const AIRPORT = 'Srinagar airport, arrivals gate';
const HOUSEBOAT = {
  name: 'Lotus Houseboat',
  address: 'Ghat 9, Boulevard Road',
  phone: '+919876543230',
};
const GULMARG_LODGE = {
  name: 'Deodar Ridge Lodge',
  address: 'Near the gondola base, Gulmarg',
  phone: '+919876543231',
};
const PAHALGAM_HOTEL = {
  name: 'Lidder Bend Cottages',
  address: 'Aru Road, Pahalgam',
  phone: '+919876543232',
};

const VOUCHER_BY_PACKAGE_TITLE: Record<string, VoucherInput> = {
  'Dal Lake Romance': {
    pickup: { time: '10:30', location: AIRPORT },
    driver: { name: 'Bilal', phone: '+919876543220' },
    vehicle: 'White Innova · JK01 AB 1234',
    stays: [HOUSEBOAT],
    note: 'Fresh snow on the Gulmarg road. We leave at 8 am on day 2.',
  },
  'Classic Kashmir for Two': {
    pickup: { time: '12:15', location: AIRPORT },
    driver: { name: 'Mushtaq', phone: '+919876543221' },
    vehicle: 'Silver Etios · JK01 CD 5678',
    stays: [HOUSEBOAT, PAHALGAM_HOTEL],
    note: '',
  },
  'Gulmarg Backpacker Week': {
    pickup: { time: '14:00', location: 'Tourist Reception Centre, Srinagar' },
    driver: { name: 'Irfan', phone: '+919876543222' },
    vehicle: 'Grey Scorpio · JK05 EF 2468',
    stays: [GULMARG_LODGE],
    note: '',
  },
  'Lidder Valley Family Trip': {
    pickup: { time: '11:00', location: AIRPORT },
    driver: { name: 'Showkat', phone: '+919876543223' },
    vehicle: 'White Tempo Traveller · JK03 GH 1357',
    stays: [PAHALGAM_HOTEL, HOUSEBOAT],
    note: 'Look for Showkat with a green Pamposh sign.',
  },
};

/** Adds vouchers, completed checklist items and an advisory to the seeded bookings. */
export async function seedTrips(
  context: Context,
  catalogue: DemoCatalogue,
): Promise<void> {
  await seedVouchers(context, catalogue);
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
