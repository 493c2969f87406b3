import { expect, test } from 'vitest';
import { createPaidBooking, moveTestBooking } from '../support/builders.ts';
import { recordPushes } from '../support/push.ts';
import { setUpRateCard } from '../support/rateCards.ts';
import { readBody } from '../support/serverClient.ts';

const NEW_NAMES = ['Aarav Sharma', 'Meera Koul'];

/** ₹27,000, with the advance paid and no add-on. */
async function setUpOwnBooking() {
  const fixture = await setUpRateCard();
  const { traveller, departure, gondola } = fixture;
  const booking = await createPaidBooking(traveller, departure);
  const path = `/bookings/${booking.id}`;
  return {
    ...fixture,
    booking,
    addGondola: (quantity = 2, request = {}, client = traveller) =>
      client.post(`${path}/add-ons`, {
        addOns: [{ addOnId: gondola.id, quantity }],
        ...request,
      }),
    correctNames: (client = traveller) =>
      client.patch(`${path}/names`, { travellerNames: NEW_NAMES }),
  };
}

test('a traveller corrects a name', async () => {
  const { correctNames } = await setUpOwnBooking();

  expect((await correctNames()).body.travellerNames).toEqual(NEW_NAMES);
});

test('an add-on has the price at the sale, and joins the balance', async () => {
  const { editPackage, gondola, addGondola } = await setUpOwnBooking();
  await readBody(
    editPackage({
      addOns: [
        {
          id: gondola.id,
          name: 'Gondola',
          unit: 'person',
          pricePaise: 9_000_00,
        },
      ],
    }),
  );

  const response = await addGondola();

  expect(response.body).toMatchObject({
    totalPaise: 31_500_00,
    duePaise: 26_100_00,
  });
});

test('an add-on that the request leaves out stays', async () => {
  const { traveller, booking, localCab, addGondola } = await setUpOwnBooking();
  await readBody(addGondola());

  const response = await traveller.post(`/bookings/${booking.id}/add-ons`, {
    addOns: [{ addOnId: localCab.id, quantity: 1 }],
  });

  expect(response.body.totalPaise).toBe(35_000_00);
});

test('staff are told of both', async () => {
  const { server, staff, addGondola, correctNames } = await setUpOwnBooking();
  const listPushes = await recordPushes(server, staff);

  await readBody(addGondola());
  await readBody(correctNames());

  expect(await listPushes()).toMatchObject([
    { title: 'Extra added' },
    { title: 'Names corrected' },
  ]);
});

test('a traveller cannot take an add-on off', async () => {
  const { addGondola } = await setUpOwnBooking();
  await readBody(addGondola(2));

  expect((await addGondola(1)).body.code).toBe('add_on_booked');
});

test('a traveller cannot add a withdrawn add-on', async () => {
  const { editPackage, addGondola } = await setUpOwnBooking();
  await readBody(editPackage({ addOns: [] }));

  expect((await addGondola()).body.code).toBe('add_on_withdrawn');
});

test('a stale total is rejected', async () => {
  const { addGondola } = await setUpOwnBooking();

  expect(
    (await addGondola(2, { expectedTotalPaise: 29_250_00 })).body.code,
  ).toBe('price_changed');
});

test.each(['addGondola', 'correctNames'])(
  '%s is rejected on trip',
  async (operation) => {
    const fixture = await setUpOwnBooking();
    await moveTestBooking(fixture.server, fixture.booking, [
      'confirmed',
      'on_trip',
    ]);

    expect((await fixture[operation]()).body.code).toBe('trip_started');
  },
);

test("another traveller's booking is not found", async () => {
  const { server, booking, addGondola, correctNames } = await setUpOwnBooking();
  const stranger = await server.signIn('other@example.com');

  const responses = [
    await addGondola(2, {}, stranger),
    await correctNames(stranger),
    await stranger.get(`/bookings/${booking.id}/change-options`),
    await stranger.get(`/bookings/${booking.id}/add-on-preview`),
  ];

  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
});
