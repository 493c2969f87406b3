import { expect, test } from 'vitest';
import { setUpFullDay } from '../support/anyDate.ts';
import {
  createFullyPaidBooking,
  fetchSeatsBooked,
  createPaidBooking,
} from '../support/builders.ts';
import {
  FAMILY_NAMES,
  changeTestBooking,
  setUpFamily,
  requestChange,
  fetchChangeOptions,
  THREE_NAMES,
} from '../support/changes.ts';
import { setUpRateCard } from '../support/rateCards.ts';
import { findReconciliationErrors } from '../support/reconciliation.ts';
import { readBody, fetchItems } from '../support/serverClient.ts';
import {
  setUpStaffDeparture,
  createTestStaffBooking,
} from '../support/staffBuilders.ts';
import { createTestAdvisory } from '../support/trips.ts';

async function setUpPriceRise(seatsTotal: number) {
  const { staff, traveller, departure } = await setUpStaffDeparture({
    seatsTotal,
  });
  const booking = await createFullyPaidBooking(traveller, departure);
  await readBody(
    staff.patch(`/staff/packages/${departure.packageId}`, {
      pricePerPersonPaise: 15_000_00,
    }),
  );
  return { staff, booking };
}

test('one of four leaving 20 days ahead gives ₹35,600, and returns a seat', async () => {
  const { server, staff, departure, booking } = await setUpFamily();

  const changed = await changeTestBooking(staff, booking, {
    travellerNames: THREE_NAMES,
    roomCount: 1,
  });

  expect(changed).toMatchObject({
    totalPaise: 35_600_00,
    travellerNames: THREE_NAMES,
    roomCount: 1,
  });
  expect(await fetchSeatsBooked(server, departure)).toBe(3);
});

test('an added adult pays the price that was sold, which reopens the balance', async () => {
  const { staff, booking } = await setUpPriceRise(3);

  const changed = await changeTestBooking(staff, booking, {
    travellerNames: THREE_NAMES,
  });

  expect(changed).toMatchObject({
    totalPaise: 38_997_00,
    duePaise: 12_999_00,
    status: 'advance_paid',
  });
});

test('an added adult needs a free seat, in the preview and in the change', async () => {
  const { staff, booking } = await setUpPriceRise(2);

  const responses = [
    await staff.get(
      `/staff/bookings/${booking.id}/change-preview?travellers=3`,
    ),
    await requestChange(staff, booking, { travellerNames: THREE_NAMES }),
  ];

  expect(responses.map(({ body }) => body.message)).toEqual([
    'Only 0 seats left',
    'Only 0 seats left',
  ]);
});

test('the travellers who stay keep their ids', async () => {
  const { staff, booking } = await setUpFamily();
  const [aarav, , kabir, zoya] = (await fetchChangeOptions(staff, booking))
    .party;

  await changeTestBooking(staff, booking, {
    travellerNames: [zoya.name, aarav.name, kabir.name],
  });

  expect((await fetchChangeOptions(staff, booking)).party).toEqual([
    zoya,
    aarav,
    kabir,
  ]);
});

test('staff find a booking by an added name', async () => {
  const { staff, booking } = await setUpFamily();

  await changeTestBooking(staff, booking, {
    travellerNames: [...FAMILY_NAMES, 'Sheela Raina'],
  });

  expect(
    await fetchItems(staff, '/staff/bookings?search=sheela'),
  ).toMatchObject([{ id: booking.id }]);
});

test.each([[['Aarav Sharma']], [FAMILY_NAMES]])(
  'a private departure follows its party to %o',
  async (travellerNames) => {
    const { server, staff, booking } = await setUpFullDay();

    await changeTestBooking(staff, booking, { travellerNames });

    expect(await fetchSeatsBooked(server, { id: booking.departureId })).toBe(
      travellerNames.length,
    );
    expect(await findReconciliationErrors(server.context.pool)).toEqual([]);
  },
);

test('leaving is free while nothing is paid', async () => {
  const { staff, departure } = await setUpStaffDeparture({
    startDate: '2027-03-21',
  });
  const booking = await createTestStaffBooking(staff, departure);

  const changed = await changeTestBooking(staff, booking, {
    travellerNames: ['Aarav Sharma'],
  });

  expect(changed).toMatchObject({
    totalPaise: 12_999_00,
    advancePaise: 2_600_00,
  });
});

test('leaving is free under a closure', async () => {
  const { staff, booking } = await setUpFamily();
  await createTestAdvisory(staff, { startDate: '2027-03-20' });

  expect(
    (await changeTestBooking(staff, booking, { travellerNames: THREE_NAMES }))
      .totalPaise,
  ).toBe(33_000_00);
});

test.each([
  [undefined, "Enter this traveller's age."],
  [[null, null, 80], 'This trip is for ages 13 to 70.'],
])(
  'a new traveller with the ages %o is rejected on a trip with limits',
  async (travellerAges, message) => {
    const { staff, traveller, departure } = await setUpRateCard({
      minAge: 13,
      maxAge: 70,
    });
    const booking = await createPaidBooking(traveller, departure, {
      travellerAges: [40, 38],
    });

    const response = await requestChange(staff, booking, {
      travellerNames: THREE_NAMES,
      travellerAges,
    });

    expect(response.body.fieldErrors).toEqual({ 'travellerAges.2': message });
  },
);
