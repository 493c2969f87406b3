import { changeBookingStatus } from '../../src/modules/bookings/status/changeBookingStatus.ts';
import { createBooking } from '../../src/modules/bookings/creation/createBooking.ts';
import type { Booking } from '../../src/modules/bookings/schemas.ts';
import { cancelBooking } from '../../src/modules/cancellations/cancelBooking.ts';
import { createDeparture } from '../../src/modules/catalogue/departures/createDeparture.ts';
import { listDeparturesOnSale } from '../../src/modules/catalogue/departures/departureQueries.ts';
import type { Departure } from '../../src/modules/catalogue/schemas.ts';
import { createPayment } from '../../src/modules/payments/attempts/createPayment.ts';
import { pollPayment } from '../../src/modules/payments/settlement/pollPayment.ts';
import {
  addCalendarDays,
  toIndiaDate,
  type CalendarDate,
} from '../../src/utils/calendarDates.ts';
import type { DevContext } from '../devContext.ts';
import { backdateContext } from './backdateContext.ts';
import { signInDemoStaff, signInDemoUser } from './demoUsers.ts';
import type { DemoCatalogue } from './seedCatalogue.ts';

const DEMO_AGE = 35;

type DemoAction =
  'upi' | 'card' | 'confirmed' | 'on_trip' | 'completed' | 'cancelled';

export interface DemoBooking {
  packageTitle: string;
  /** The lead traveller, first, is also the user. */
  travellerNames: [string, ...string[]];
  leadPhone: string;
  /** Negative for a trip that has started. */
  startsInDays: number;
  /** The booking is created at the time of the first action. */
  history: [[daysAgo: number, DemoAction], ...[daysAgo: number, DemoAction][]];
}

async function findOrCreateDeparture(
  context: DevContext,
  packageId: string,
  startDate: CalendarDate,
): Promise<Departure> {
  const departures = await listDeparturesOnSale(
    context.pool,
    packageId,
    context.clock.now(),
  );
  return (
    departures.find((departure) => departure.startDate === startDate) ??
    createDeparture(context, await signInDemoStaff(context), {
      packageId,
      startDate,
      seatsTotal: 12,
      fixedGroup: false,
    })
  );
}

export async function seedBooking(
  context: DevContext,
  catalogue: DemoCatalogue,
  demoBooking: DemoBooking,
): Promise<Booking> {
  const { travellerNames, leadPhone, history } = demoBooking;
  const traveller = await signInDemoUser(context, travellerNames[0]);
  const staff = await signInDemoStaff(context);

  const bookingContext = backdateContext(context, history[0][0]);
  const departure = await findOrCreateDeparture(
    bookingContext,
    catalogue.getPackageId(demoBooking.packageTitle),
    addCalendarDays(toIndiaDate(context.clock.now()), demoBooking.startsInDays),
  );
  const booking = await createBooking(bookingContext, traveller, {
    departureId: departure.id,
    travellers: travellerNames.length,
    travellerNames,
    travellerAges: travellerNames.map(() => DEMO_AGE),
    leadPhone,
  });

  for (const [daysAgo, action] of history) {
    const actionContext = backdateContext(context, daysAgo);
    if (action === 'upi' || action === 'card') {
      const payment = await createPayment(actionContext, traveller, {
        bookingId: booking.id,
        method: action,
        walletDebitPaise: 0,
      });
      await context.paymentGateway.setOrderResult(payment.providerRef, {
        status: 'succeeded',
      });
      await pollPayment(actionContext, traveller, payment.id);
    } else if (action === 'cancelled') {
      await cancelBooking(actionContext, traveller, booking.id, {});
    } else {
      await changeBookingStatus(actionContext, staff, booking.id, {
        status: action,
      });
    }
  }
  return booking;
}
