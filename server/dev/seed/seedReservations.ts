import type { Context, Session } from '../../src/context.ts';
import { queryRows, sql } from '../../src/database/query.ts';
import { createDriver } from '../../src/modules/drivers/editDrivers.ts';
import { listDrivers } from '../../src/modules/drivers/queries.ts';
import { createHotel } from '../../src/modules/staffHotels/editHotels.ts';
import { createReservations } from '../../src/modules/reservations/createReservations.ts';
import { editReservationCost } from '../../src/modules/reservations/editReservations.ts';
import { getTripReservations } from '../../src/modules/reservations/getTripReservations.ts';
import type { ReservationInput } from '../../src/modules/reservations/inputSchemas.ts';
import type { TripReservations } from '../../src/modules/reservations/schemas.ts';
import {
  VOUCHER_STATUSES,
  type TripKey,
} from '../../src/modules/vouchers/queries.ts';
import { saveArrival } from '../../src/modules/vouchers/saveArrival.ts';
import { countDaysBetween } from '../../src/utils/calendarDates.ts';
import { signInDemoStaff } from './demoUsers.ts';

const ROOM_NIGHT_COST_PAISE = 2_100_00;
const CAB_DAY_COST_PAISE = 2_000_00;

const DEMO_DRIVERS = [
  { name: 'Bilal Dar', vehicle: 'White Innova · JK01 AB 1234' },
  { name: 'Imran Lone', vehicle: 'White Ertiga · JK01 AK 7788' },
  { name: 'Irfan Mir', vehicle: 'Grey Scorpio · JK05 EF 2468' },
  { name: 'Mushtaq Ganai', vehicle: 'Silver Etios · JK01 CD 5678' },
  { name: 'Showkat Bhat', vehicle: 'Tempo Traveller · JK03 GH 1357' },
];

/** For the packages that are sold without named hotels. */
const DEMO_HOTELS = [
  {
    name: 'Lotus Houseboat',
    location: 'Dal Lake',
    address: 'Ghat 9, Boulevard Road',
  },
  {
    name: 'Deodar Ridge Lodge',
    location: 'Gulmarg',
    address: 'Near the gondola base, Gulmarg',
  },
  {
    name: 'Lidder Bend Cottages',
    location: 'Pahalgam',
    address: 'Aru Road, Pahalgam',
  },
];

interface DemoPlan {
  /** Without it, the stays are those that were sold. */
  hotelName?: string;
  driverName: string;
}

const PLAN_BY_PACKAGE_TITLE: Record<string, DemoPlan> = {
  'Dal Lake Romance': { hotelName: 'Lotus Houseboat', driverName: 'Bilal Dar' },
  'Classic Kashmir for Two': { driverName: 'Mushtaq Ganai' },
  'Gulmarg Backpacker Week': {
    hotelName: 'Deodar Ridge Lodge',
    driverName: 'Irfan Mir',
  },
  'Lidder Valley Family Trip': {
    hotelName: 'Lidder Bend Cottages',
    driverName: 'Showkat Bhat',
  },
};

async function createSuppliers(
  context: Context,
  staff: Session,
): Promise<Map<string, string>> {
  const idsByName = new Map<string, string>();
  for (const [index, input] of DEMO_DRIVERS.entries()) {
    const phone = `+91987654322${index}`;
    const { id } = await createDriver(context, staff, { ...input, phone });
    idsByName.set(input.name, id);
  }
  for (const [index, input] of DEMO_HOTELS.entries()) {
    const phone = `+91987654324${index}`;
    const { id } = await createHotel(context, staff, { ...input, phone });
    idsByName.set(input.name, id);
  }
  return idsByName;
}

/** The bookings that have a voucher. A group has one key, for its departure. */
function listTrips(context: Context): Promise<(TripKey & { title: string })[]> {
  return queryRows(
    context.pool,
    sql`
      SELECT title, CASE WHEN is_group THEN departure_id END AS departure_id,
        CASE WHEN NOT is_group THEN bookings.id END AS booking_id
      FROM bookings
      JOIN departures ON departures.id = departure_id
      JOIN packages ON packages.id = package_id,
        LATERAL (SELECT fixed_group OR category = 'group' AS is_group) AS kind
      WHERE status = ANY (${VOUCHER_STATUSES})
      GROUP BY 1, 2, 3, start_date ORDER BY start_date`,
  );
}

export async function seedCosts(
  context: Context,
  staff: Session,
  { reservations }: TripReservations,
): Promise<void> {
  for (const { id, startDate, endDate, roomCount } of reservations) {
    const nightCount = countDaysBetween(startDate ?? '', endDate ?? '');
    const costPaise = roomCount
      ? nightCount * roomCount * ROOM_NIGHT_COST_PAISE
      : (nightCount + 1) * CAB_DAY_COST_PAISE;
    const paidPaise = roomCount ? costPaise / 2 : 0;
    await editReservationCost(context, staff, id, { costPaise, paidPaise });
  }
}

/** Reserves the usual hotel, and the usual driver if they are free. Other trips wait for staff. */
export async function seedReservations(context: Context): Promise<void> {
  const staff = await signInDemoStaff(context);
  const idsByName = await createSuppliers(context, staff);
  for (const { title, bookingId, departureId } of await listTrips(context)) {
    const plan = PLAN_BY_PACKAGE_TITLE[title];
    if (!plan) continue;
    const key = {
      bookingId: bookingId ?? undefined,
      departureId: departureId ?? undefined,
    };
    const trip = await getTripReservations(context, staff, key);
    const stays = plan.hotelName
      ? [{ hotelId: idsByName.get(plan.hotelName) }]
      : trip.proposedStays.map(({ hotel, ...stay }) => ({
          ...stay,
          hotelId: hotel.id,
        }));
    const drivers = await listDrivers(context.pool, trip);
    const driver = drivers.find(
      ({ name, isBusy }) => name === plan.driverName && !isBusy,
    );
    const items: ReservationInput[] = driver
      ? [...stays, { driverId: driver.id }].map((item) => ({
          ...item,
          status: 'confirmed',
        }))
      : stays.map((stay) => ({ ...stay, status: 'requested' }));
    await seedCosts(
      context,
      staff,
      await createReservations(context, staff, { ...key, items }),
    );

    const [party] = trip.parties;
    if (party && trip.title !== 'Dal Lake Romance')
      await saveArrival(context, staff, party.bookingId, {
        flight: '6E 2134',
        time: '10:05',
      });
  }
}
