import { expect, test } from 'vitest';
import {
  moveTestBooking,
  fetchBooking,
  createPaidBooking,
} from '../support/builders.ts';
import {
  FAMILY_NAMES,
  setUpPaidCouple,
  changeTestBooking,
  EXTRA_NIGHT,
  buildCredit,
  setUpFamily,
  requestChange,
  fetchChangeOptions,
  THREE_NAMES,
} from '../support/changes.ts';
import { requestCancellation } from '../support/money.ts';
import { extractPdfPages } from '../support/pdfPages.ts';
import { recordPushes } from '../support/push.ts';
import {
  setUpStay,
  setUpRateCard,
  createTestSeason,
} from '../support/rateCards.ts';
import { readBody, fetchItems } from '../support/serverClient.ts';
import {
  requestReschedule,
  createAlternativeDeparture,
} from '../support/trips.ts';

test('a charge and a credit on trip leave ₹2,500 due, and the booking on trip', async () => {
  const { server, staff, booking } = await setUpPaidCouple();
  await moveTestBooking(server, booking, ['confirmed', 'on_trip']);

  const changed = await changeTestBooking(staff, booking, {
    adjustments: [EXTRA_NIGHT, buildCredit(2_000_00)],
  });

  expect(changed).toMatchObject({
    totalPaise: 37_500_00,
    duePaise: 2_500_00,
    status: 'on_trip',
  });
});

test('the preview has the new total and what is owed, and changes nothing', async () => {
  const { staff, booking } = await setUpPaidCouple();

  const preview = await readBody(
    staff
      .get(`/staff/bookings/${booking.id}/change-preview`)
      .query({ adjustments: JSON.stringify([EXTRA_NIGHT]) }),
  );

  expect(preview).toMatchObject({
    previousTotalPaise: 35_000_00,
    totalPaise: 39_500_00,
    duePaise: 4_500_00,
    refundPaise: 0,
  });
  expect((await fetchBooking(staff, booking)).totalPaise).toBe(35_000_00);
});

test('the traveller is told the reason and what is owed', async () => {
  const { server, staff, traveller, booking } = await setUpPaidCouple();
  const listPushes = await recordPushes(server, traveller);

  await changeTestBooking(staff, booking, { adjustments: [EXTRA_NIGHT] });

  expect(await listPushes()).toMatchObject([
    {
      body: 'Agreed by phone\nThe total is now ₹39,500, with ₹4,500 left to pay.',
    },
  ]);
});

test('the PDF has the reason and the line', async () => {
  const { staff, traveller, booking } = await setUpPaidCouple();
  await changeTestBooking(staff, booking, { adjustments: [EXTRA_NIGHT] });

  const [text] = await extractPdfPages(
    await readBody(traveller.get(`/bookings/${booking.id}/receipt`)),
  );

  expect(text).toContain('Agreed by phone Extra night in Gulmarg ₹4,500');
});

test('the activity has the change with its reason', async () => {
  const { staff, booking } = await setUpFamily();

  await changeTestBooking(staff, booking, { adjustments: [EXTRA_NIGHT] });

  expect(
    await fetchItems(staff, `/staff/bookings/${booking.id}/activity`),
  ).toContainEqual(
    expect.objectContaining({
      description: 'Total changed from ₹46,000 to ₹50,500',
      note: 'Agreed by phone',
    }),
  );
});

test("a new tier brings that tier's hotels", async () => {
  const { staff, postBooking, deluxe, premium } = await setUpStay();
  const booking = await readBody(postBooking({ tierId: premium.id }));

  const changed = await changeTestBooking(staff, booking, {
    tierId: deluxe.id,
  });

  expect(changed).toMatchObject({
    tierName: 'Deluxe',
    stays: [{ name: 'Chinar Court' }],
  });
});

test('a booking that moved into a season is changed at the prices of its first date', async () => {
  const { server, staff, traveller, travelPackage, departure } =
    await setUpRateCard();
  await createTestSeason(staff, travelPackage);
  const booking = await createPaidBooking(traveller, departure);
  await readBody(
    requestReschedule(
      staff,
      booking,
      await createAlternativeDeparture(server, departure, {
        startDate: '2027-12-25',
      }),
    ),
  );

  const changed = await changeTestBooking(staff, booking, {
    travellerNames: THREE_NAMES,
  });

  expect(changed.totalPaise).toBe(33_000_00);
});

test('an early end and its credit are one change', async () => {
  const { server, staff, booking } = await setUpPaidCouple();
  await moveTestBooking(server, booking, ['confirmed', 'on_trip']);

  const changed = await changeTestBooking(staff, booking, {
    endDate: '2027-07-22',
    adjustments: [buildCredit(8_000_00)],
  });

  expect(changed).toMatchObject({
    endDate: '2027-07-22',
    totalPaise: 27_000_00,
  });
});

test('an early end shortens the stays', async () => {
  const { staff, postBooking } = await setUpStay();

  const changed = await changeTestBooking(
    staff,
    await readBody(postBooking()),
    { endDate: '2027-07-22' },
  );

  expect(changed.stays).toMatchObject([{ nightCount: 2 }]);
});

test.each([
  [{ endDate: '2027-03-20' }, 400, 'invalid_input'],
  [{ adjustments: [{ ...EXTRA_NIGHT, amountPaise: 0 }] }, 400, 'invalid_input'],
  [{ reason: ' ', adjustments: [EXTRA_NIGHT] }, 400, 'invalid_input'],
  [{ travellerNames: [] }, 400, 'invalid_input'],
  [{ travellerNames: FAMILY_NAMES }, 409, 'nothing_changed'],
  [
    { adjustments: [EXTRA_NIGHT], expectedTotalPaise: 46_000_00 },
    409,
    'price_changed',
  ],
  [{ adjustments: [EXTRA_NIGHT], expectedPaidPaise: 0 }, 409, 'amount_changed'],
])('%o gets %i %s', async (change, status, code) => {
  const { staff, booking } = await setUpFamily();

  expect(await requestChange(staff, booking, change)).toMatchObject({
    status,
    body: { code },
  });
});

test('a change from a screen with outdated names is rejected', async () => {
  const { staff, traveller, booking } = await setUpFamily();
  const { version } = await fetchChangeOptions(staff, booking);
  await readBody(
    traveller.patch(`/bookings/${booking.id}/names`, {
      travellerNames: FAMILY_NAMES.toReversed(),
    }),
  );

  const response = await requestChange(staff, booking, {
    travellerNames: THREE_NAMES,
    expectedVersion: version,
  });

  expect(response.body.code).toBe('booking_changed');
});

test.each([
  [{ adjustments: [buildCredit(1_00)] }, 403],
  [{ travellerNames: THREE_NAMES, waiveFee: true }, 403],
  [{ travellerNames: THREE_NAMES, adjustments: [EXTRA_NIGHT] }, 201],
])('%o from staff who is no manager gets %i', async (change, status) => {
  const { server, booking } = await setUpFamily();

  expect(
    (await requestChange(await server.signInMember(), booking, change)).status,
  ).toBe(status);
});

test('a cancelled booking cannot be changed', async () => {
  const { staff, traveller, booking } = await setUpFamily();
  await requestCancellation(traveller, booking);

  expect(
    (await requestChange(staff, booking, { adjustments: [EXTRA_NIGHT] })).body
      .code,
  ).toBe('booking_ended');
});

test('a repeated request charges once', async () => {
  const { staff, booking } = await setUpFamily();
  const sendChange = () =>
    requestChange(staff, booking, { adjustments: [EXTRA_NIGHT] }).set(
      'Idempotency-Key',
      'key',
    );
  await sendChange();

  expect((await sendChange()).body.totalPaise).toBe(50_500_00);
});
