import { addCalendarDays, toIndiaDate } from '../../src/utils/dates';
import { createApiClient, type ApiClient } from './serverClient';

export const TRAVELLER_EMAIL = 'aarav.sharma@example.com';
export const STAFF_EMAIL = 'staff@example.com';

export function getDateInDays(dayCount: number) {
  return addCalendarDays(toIndiaDate(Date.now()), dayCount);
}

/** Arranges a test through the API, so that only the behaviour under test uses screens. */
export async function createScenario(serverUrl: string) {
  const guest = createApiClient(serverUrl);

  async function signIn(email = TRAVELLER_EMAIL, request = {}) {
    const { token, user } = await guest.post('/auth/google', {
      idToken: `fake:${email}`,
      ...request,
    });
    return { ...createApiClient(serverUrl, token), token, user };
  }

  const staff = await signIn(STAFF_EMAIL);

  function createPackage(overrides = {}) {
    return staff.post('/staff/packages', {
      title: 'Dal Lake Romance',
      category: 'honeymoon',
      days: 4,
      pricePerPersonPaise: 12_999_00,
      destinationIds: ['srinagar', 'dal-lake'],
      itinerary: [
        {
          day: 1,
          title: 'Houseboat on Dal Lake',
          text: 'A shikara ride at sunset.',
        },
      ],
      inclusions: ['Houseboat'],
      images: [],
      active: true,
      ...overrides,
    });
  }

  async function createDeparture(overrides = {}) {
    const packageId = overrides.packageId ?? (await createPackage()).id;
    return staff.post('/staff/departures', {
      packageId,
      startDate: getDateInDays(60),
      seatsTotal: 10,
      ...overrides,
    });
  }

  function createBooking(
    traveller: ApiClient,
    departure,
    { travellerNames = ['Aarav Sharma', 'Meera Sharma'], ...overrides } = {},
  ) {
    return traveller.post('/bookings', {
      departureId: departure.id,
      travellers: travellerNames.length,
      travellerNames,
      leadPhone: '98765 43210',
      ...overrides,
    });
  }

  /** Pays what is due now: the advance, or else the balance. */
  async function payBooking(traveller: ApiClient, booking, method = 'upi') {
    const payment = await traveller.post('/payments', {
      bookingId: booking.id,
      method,
    });
    await guest.post(`/dev/payments/${payment.providerRef}`, {
      status: 'succeeded',
    });
  }

  /** The demo traveller's booking for two, with its advance paid by UPI. */
  async function createPaidBooking(departureOverrides = {}) {
    const traveller = await signIn();
    const booking = await createBooking(
      traveller,
      await createDeparture(departureOverrides),
    );
    await payBooking(traveller, booking);
    return booking;
  }

  async function moveBooking(booking, statuses: string[]) {
    for (const status of statuses)
      await staff.post(`/staff/bookings/${booking.id}/stage`, { status });
  }

  const advanceClock = (durationSeconds: number) =>
    guest.post('/dev/clock', { durationSeconds });

  return {
    guest,
    staff,
    signIn,
    createPackage,
    createDeparture,
    createBooking,
    payBooking,
    createPaidBooking,
    moveBooking,
    advanceClock,
  };
}
