import { expect, test } from 'vitest';
import {
  createTestDeparture,
  fetchBooking,
  payTestBooking,
} from '../support/builders.ts';
import {
  createTestHotel,
  createTestSeason,
  FAMILY_SELECTION,
  PREMIUM,
  setUpRateCard,
  setUpStay,
} from '../support/rateCards.ts';
import { readBody } from '../support/serverClient.ts';

test('an edit of the rate card or a hotel changes no booking', async () => {
  const { staff, traveller, hotel, gondola, editPackage, postBooking } =
    await setUpStay();
  const booking = await readBody(
    postBooking({
      ...FAMILY_SELECTION,
      addOns: [{ addOnId: gondola.id, quantity: 3 }],
    }),
  );

  await readBody(
    staff.patch(`/staff/hotels/${hotel.id}`, { name: 'Chinar Palace' }),
  );
  await readBody(
    editPackage({ tiers: [PREMIUM], addOns: [], freeUnderAge: null }),
  );

  expect(booking.stays).toMatchObject([
    { name: 'Chinar Court', nightCount: 3 },
  ]);
  expect(await fetchBooking(traveller, booking)).toEqual(booking);
});

test('applying an edit gives a booking the new hotels of its tier', async () => {
  const { staff, traveller, travelPackage, setStays, postBooking } =
    await setUpStay();
  const booking = await readBody(postBooking());
  const hotel = await createTestHotel(staff, { name: 'Lidder Lodge' });
  await readBody(setStays([{ hotelId: hotel.id, nightCount: 5 }]));

  await readBody(
    staff.post(`/staff/packages/${travelPackage.id}/apply-to-bookings`),
  );

  expect((await fetchBooking(traveller, booking)).stays).toMatchObject([
    { name: 'Lidder Lodge', nightCount: 5 },
  ]);
});

test.each([
  [
    'a respelled hotel',
    ({ staff, hotel }) =>
      staff.patch(`/staff/hotels/${hotel.id}`, { name: 'Chinaar Court' }),
  ],
  ['a withdrawn tier', ({ editPackage }) => editPackage({ tiers: [PREMIUM] })],
])('%s outdates no booking', async (_name, edit) => {
  const fixture = await setUpStay();
  await readBody(fixture.postBooking());
  await readBody(edit(fixture));

  const { body } = await fixture.staff.get(
    `/staff/packages/${fixture.travelPackage.id}/outdated-bookings`,
  );

  expect(body).toEqual({ bookingCount: 0 });
});

test('a move into a season keeps the price and the selection', async () => {
  const { server, staff, traveller, travelPackage, premium, postBooking } =
    await setUpRateCard();
  await createTestSeason(staff, travelPackage);
  const target = await createTestDeparture(server, {
    packageId: travelPackage.id,
    startDate: '2027-12-24',
  });
  const booking = await readBody(postBooking({ tierId: premium.id }));
  await payTestBooking(traveller, booking);

  const { body } = await staff.post(`/bookings/${booking.id}/reschedule`, {
    departureId: target.id,
  });

  expect(body).toMatchObject({
    startDate: '2027-12-24',
    tierName: 'Premium',
    totalPaise: 30_500_00,
  });
});
