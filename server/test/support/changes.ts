import { payTestBooking, createPaidBooking } from './builders.ts';
import { setUpRateCard } from './rateCards.ts';
import { readBody } from './serverClient.ts';
import type { TestUser } from './testServer.ts';

export const EXTRA_NIGHT = {
  description: 'Extra night in Gulmarg',
  amountPaise: 4_500_00,
};
export const FAMILY_NAMES = [
  'Aarav Sharma',
  'Meera Sharma',
  'Kabir Bhat',
  'Zoya Bhat',
];

export function buildCredit(amountPaise: number) {
  return { description: 'Gondola closed by wind', amountPaise: -amountPaise };
}

export function requestChange(staff: TestUser, booking, change = {}) {
  return staff.post(`/staff/bookings/${booking.id}/changes`, {
    reason: 'Agreed by phone',
    ...change,
  });
}

export function changeTestBooking(staff: TestUser, booking, change = {}) {
  return readBody(requestChange(staff, booking, change));
}

export function fetchChangeOptions(client: TestUser, booking) {
  return readBody(client.get(`/bookings/${booking.id}/change-options`));
}

/** Starts a server with a traveller's unpaid booking of ₹35,000: 2 adults, with both add-ons. */
export async function setUpCouple(departureOverrides = {}) {
  const fixture = await setUpRateCard({}, departureOverrides);
  const { postBooking, gondola, localCab } = fixture;
  const booking = await readBody(
    postBooking({
      addOns: [
        { addOnId: gondola.id, quantity: 2 },
        { addOnId: localCab.id, quantity: 1 },
      ],
    }),
  );
  return { ...fixture, booking };
}

/** The same, with the ₹7,000 advance and the ₹28,000 balance paid by `method`. */
export async function setUpPaidCouple(method = 'card') {
  const fixture = await setUpCouple();
  await payTestBooking(fixture.traveller, fixture.booking, { method });
  await payTestBooking(fixture.traveller, fixture.booking, { method });
  return fixture;
}

/** Starts a server with 4 adults at ₹46,000, who start in 20 days and have paid ₹9,200. */
export async function setUpFamily() {
  const fixture = await setUpRateCard({}, { startDate: '2027-03-21' });
  const booking = await createPaidBooking(
    fixture.traveller,
    fixture.departure,
    {
      travellers: 4,
      travellerNames: FAMILY_NAMES,
    },
  );
  return { ...fixture, booking };
}

export const THREE_NAMES = FAMILY_NAMES.slice(0, 3);
