import type { Session } from '../../src/context.ts';
import { createDriver } from '../../src/modules/drivers/editDrivers.ts';
import { createReservations } from '../../src/modules/reservations/createReservations.ts';
import { getTripReservations } from '../../src/modules/reservations/getTripReservations.ts';
import type { ReservationInput } from '../../src/modules/reservations/inputSchemas.ts';
import type { ReservationStatus } from '../../src/modules/reservations/schemas.ts';
import { saveArrival } from '../../src/modules/vouchers/saveArrival.ts';
import type { Arrival } from '../../src/modules/vouchers/schemas.ts';
import type { DevContext } from '../devContext.ts';
import { backdateContext } from './backdateContext.ts';
import { signInDemoStaff } from './demoUsers.ts';
import { seedBooking, type DemoBooking } from './seedBooking.ts';
import type { DemoCatalogue } from './seedCatalogue.ts';
import { seedCosts } from './seedReservations.ts';

const PACKAGE_TITLE = 'Classic Kashmir for Two';
const RESERVATION_DAYS_AGO = 9;

interface DemoParty extends Omit<DemoBooking, 'packageTitle'> {
  stayStatus: ReservationStatus;
  driver?: { name: string; phone: string; vehicle: string };
  arrival?: Arrival;
}

const DEMO_PARTIES: DemoParty[] = [
  {
    travellerNames: ['Rohit Verma', 'Anjali Verma'],
    leadPhone: '+919876543250',
    startsInDays: 0,
    history: [
      [20, 'upi'],
      [19, 'confirmed'],
    ],
    stayStatus: 'confirmed',
    driver: {
      name: 'Javid Khan',
      phone: '+919876543260',
      vehicle: 'Silver Ertiga',
    },
    arrival: { flight: '6E 2134', time: '11:05' },
  },
  {
    travellerNames: ['Asha Koul', 'Vivek Koul'],
    leadPhone: '+919876543251',
    startsInDays: -3,
    history: [
      [30, 'upi'],
      [29, 'confirmed'],
      [12, 'card'],
      [3, 'on_trip'],
    ],
    stayStatus: 'confirmed',
    driver: {
      name: 'Tariq Shah',
      phone: '+919876543261',
      vehicle: 'White Dzire',
    },
  },
  {
    travellerNames: ['Nikhil Shetty', 'Pooja Shetty'],
    leadPhone: '+919876543252',
    startsInDays: -5,
    history: [
      [35, 'card'],
      [34, 'confirmed'],
      [14, 'upi'],
      [5, 'on_trip'],
    ],
    stayStatus: 'confirmed',
    driver: {
      name: 'Farooq Wani',
      phone: '+919876543262',
      vehicle: 'Grey Innova',
    },
  },
  {
    travellerNames: ['Deepa Pillai', 'Suresh Pillai'],
    leadPhone: '+919876543253',
    startsInDays: 1,
    history: [
      [16, 'upi'],
      [15, 'confirmed'],
      [10, 'card'],
    ],
    stayStatus: 'requested',
    arrival: { flight: 'AI 825', time: '13:40' },
  },
];

async function reserveParty(
  context: DevContext,
  staff: Session,
  bookingId: string,
  { stayStatus, driver, arrival }: DemoParty,
): Promise<void> {
  const trip = await getTripReservations(context, staff, { bookingId });
  const items: ReservationInput[] = trip.proposedStays.map(
    ({ hotel, ...stay }) => ({
      ...stay,
      hotelId: hotel.id,
      status: stayStatus,
    }),
  );
  if (driver) {
    const { id } = await createDriver(context, staff, driver);
    items.push({ driverId: id, status: 'confirmed' });
  }
  await seedCosts(
    context,
    staff,
    await createReservations(context, staff, { bookingId, items }),
  );
  if (arrival) await saveArrival(context, staff, bookingId, arrival);
}

/** Gives today an arrival, a party on trip and one that leaves, and tomorrow a trip without a driver. */
export async function seedDaySheet(
  context: DevContext,
  catalogue: DemoCatalogue,
): Promise<void> {
  const staff = await signInDemoStaff(context);
  const pastContext = backdateContext(context, RESERVATION_DAYS_AGO);
  for (const party of DEMO_PARTIES) {
    const booking = await seedBooking(context, catalogue, {
      ...party,
      packageTitle: PACKAGE_TITLE,
    });
    await reserveParty(pastContext, staff, booking.id, party);
  }
}
