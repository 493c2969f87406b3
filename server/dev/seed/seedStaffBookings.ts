import { addDays } from 'date-fns/addDays';
import { createStaffBooking } from '../../src/modules/bookings/creation/createStaffBooking.ts';
import { listDeparturesOnSale } from '../../src/modules/catalogue/departures/departureQueries.ts';
import { recordPayment } from '../../src/modules/payments/recorded/recordPayment.ts';
import type { DevContext } from '../devContext.ts';
import { backdateContext } from './backdateContext.ts';
import { signInDemoStaff } from './demoUsers.ts';
import type { DemoCatalogue } from './seedCatalogue.ts';
import { changeBooking } from '../../src/modules/changes/changeBooking.ts';
import type { BookingChange } from '../../src/modules/changes/schemas.ts';

type CashPayment = [daysAgo: number, amountPaise: number];

interface DemoStaffBooking {
  packageTitle: string;
  travellerNames: string[];
  leadPhone: string;
  agreedTotalPaise?: number;
  isBalanceDueOnArrival?: boolean;
  /** Made today, after the payments. */
  change?: BookingChange;
  /** The booking is created at the time of the first payment. */
  payments: [CashPayment, ...CashPayment[]];
}

// The payments cover each of the seven days of the staff chart.
const DEMO_STAFF_BOOKINGS: DemoStaffBooking[] = [
  {
    packageTitle: 'Lidder Valley Family Trip',
    travellerNames: [
      'Imtiyaz Wani',
      'Rukhsana Wani',
      'Ayaan Wani',
      'Inaya Wani',
    ],
    leadPhone: '+919876543230',
    agreedTotalPaise: 52_000_00,
    payments: [
      [6, 15_000_00],
      [3, 20_000_00],
      [0, 17_000_00],
    ],
  },
  {
    packageTitle: 'Sacred Srinagar',
    travellerNames: ['रमेश गुप्ता', 'सुशीला गुप्ता', 'अनिल गुप्ता'],
    leadPhone: '+919876543231',
    isBalanceDueOnArrival: true,
    payments: [
      [5, 5_000_00],
      [1, 8_000_00],
    ],
  },
  {
    packageTitle: 'Dal Lake Romance',
    travellerNames: ['Sourav Banerjee', 'Paromita Banerjee'],
    leadPhone: '+919876543232',
    change: {
      reason: 'Agreed by phone',
      adjustments: [
        {
          description: 'Flower decoration on the houseboat',
          amountPaise: 2_500_00,
        },
      ],
    },
    payments: [
      [4, 6_000_00],
      [2, 14_000_00],
    ],
  },
];

async function seedStaffBooking(
  context: DevContext,
  catalogue: DemoCatalogue,
  {
    packageTitle,
    payments,
    isBalanceDueOnArrival,
    change,
    ...request
  }: DemoStaffBooking,
): Promise<void> {
  const staff = await signInDemoStaff(context);
  const travellers = request.travellerNames.length;
  const departures = await listDeparturesOnSale(
    context.pool,
    catalogue.getPackageId(packageTitle),
    context.clock.now(),
  );
  const departure = departures.find(({ seatsLeft }) => seatsLeft >= travellers);
  if (!departure) {
    throw new Error(
      `seedPhoneBooking: no departure with ${travellers} free seats (packageTitle=${packageTitle})`,
    );
  }

  const bookingContext = backdateContext(context, payments[0][0]);
  const booking = await createStaffBooking(bookingContext, staff, {
    ...request,
    travellers,
    departureId: departure.id,
    balanceDueDate: isBalanceDueOnArrival ? departure.startDate : undefined,
    holdExpiresAt: addDays(bookingContext.clock.now(), 1),
  });
  for (const [daysAgo, amountPaise] of payments) {
    await recordPayment(backdateContext(context, daysAgo), staff, {
      bookingId: booking.id,
      method: 'cash',
      amountPaise,
    });
  }
  if (change) await changeBooking(context, staff, booking.id, change);
}

export async function seedStaffBookings(
  context: DevContext,
  catalogue: DemoCatalogue,
): Promise<void> {
  for (const demoBooking of DEMO_STAFF_BOOKINGS) {
    await seedStaffBooking(context, catalogue, demoBooking);
  }
}
