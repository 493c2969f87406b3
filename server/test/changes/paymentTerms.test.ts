import { expect, test } from 'vitest';
import {
  payTestBooking,
  fetchBooking,
  startTestPayment,
  HOLD_SECONDS,
  settleTestPayment,
} from '../support/builders.ts';
import { splitTestAdvance, requestCancellation } from '../support/money.ts';
import { recordPushes } from '../support/push.ts';
import { readBody, fetchItems } from '../support/serverClient.ts';
import {
  recordCashPayment,
  setUpStaffDeparture,
  createTestStaffBooking,
} from '../support/staffBuilders.ts';
import {
  fetchVoucher,
  createAlternativeDeparture,
  requestReschedule,
} from '../support/trips.ts';
import { setUpCouple } from '../support/changes.ts';
import { extractPdfPages } from '../support/pdfPages.ts';

const ON_ARRIVAL = { advancePaise: 3_500_00, balanceDueDate: '2027-07-20' };

async function setUpTerms() {
  const fixture = await setUpCouple();
  const { staff, booking } = fixture;
  const editTerms = (terms) =>
    staff.patch(`/staff/bookings/${booking.id}/terms`, terms);
  return { ...fixture, editTerms };
}

async function setUpPaidTerms() {
  const fixture = await setUpTerms();
  await readBody(fixture.editTerms(ON_ARRIVAL));
  await payTestBooking(fixture.traveller, fixture.booking);
  return fixture;
}

test('an agreed advance of ₹3,500 gives advance_paid and a voucher', async () => {
  const { traveller, booking } = await setUpPaidTerms();

  expect(await fetchVoucher(traveller, booking)).toMatchObject({
    status: 'advance_paid',
    paidPaise: 3_500_00,
    duePaise: 31_500_00,
    balanceDueDate: '2027-07-20',
  });
});

test.each([
  ['2027-07-19T18:29:00Z', null],
  ['2027-07-19T18:30:00Z', 0],
])(
  'at %s, a balance that is due on arrival has overdueDays %s',
  async (instant, overdueDays) => {
    const { server, booking } = await setUpPaidTerms();

    await server.advanceClockTo(instant);

    expect(
      await fetchBooking(await server.signInStaff(), booking),
    ).toMatchObject({ overdueDays });
  },
);

test('the reminder follows the agreed due date', async () => {
  const { server, booking } = await setUpPaidTerms();
  await server.advanceClockTo('2027-07-09T04:30:00Z');
  const listPushes = await recordPushes(server, await server.signIn());

  await server.advanceClockTo('2027-07-10T04:30:00Z');
  await server.advanceClockTo('2027-07-12T04:30:00Z');
  await server.advanceClockTo('2027-07-17T04:30:00Z');

  expect(await listPushes()).toMatchObject([
    {
      title: 'Balance due on arrival',
      body: expect.stringMatching(/^Pay the remaining ₹31,500 .* on 20 Jul/),
      url: expect.stringContaining(booking.id),
    },
  ]);
});

test('the traveller is told the new terms', async () => {
  const { server, traveller, editTerms } = await setUpTerms();
  const listPushes = await recordPushes(server, traveller);

  await readBody(editTerms(ON_ARRIVAL));

  expect(await listPushes()).toMatchObject([
    { body: 'The advance is ₹3,500, and the balance is due on arrival.' },
  ]);
});

test('lowering the advance to what is paid completes it', async () => {
  const { staff, booking, editTerms } = await setUpTerms();
  await recordCashPayment(staff, booking, 3_500_00);

  const response = await editTerms({ advancePaise: 3_500_00 });

  expect(response.body).toMatchObject({
    status: 'advance_paid',
    holdExpiresAt: null,
  });
});

test('a new advance expires the shares of the old one', async () => {
  const { traveller, booking, editTerms } = await setUpTerms();
  await splitTestAdvance(traveller, booking, [3_500_00, 3_500_00]);

  await readBody(editTerms(ON_ARRIVAL));

  expect(
    await fetchItems(traveller, `/bookings/${booking.id}/split-shares`),
  ).toMatchObject([{ status: 'expired' }, { status: 'expired' }]);
});

test.each([
  [
    { advancePaise: 35_001_00 },
    "The advance can't be more than the total of ₹35,000.",
  ],
  [{ advancePaise: 0 }, 'Enter at least ₹1.'],
  [{ balanceDueDate: '2027-02-28' }, 'Choose a day from today to 20 Jul 2027.'],
  [{ balanceDueDate: '2027-07-21' }, 'Choose a day from today to 20 Jul 2027.'],
])('%o is rejected', async (terms, message) => {
  const { editTerms } = await setUpTerms();

  expect(await editTerms(terms)).toMatchObject({
    status: 400,
    body: { message },
  });
});

test('from the start date on, the balance can be deferred past it', async () => {
  const { server, booking } = await setUpPaidTerms();
  await server.advanceClockTo('2027-07-21T04:30:00Z');
  const staff = await server.signInStaff();

  const response = await staff.patch(`/staff/bookings/${booking.id}/terms`, {
    balanceDueDate: '2027-07-25',
  });

  expect(response.body).toMatchObject({
    balanceDueDate: '2027-07-25',
    overdueDays: null,
  });
});

test('a trip whose balance is deferred past today is still to start', async () => {
  const { server, traveller, booking } = await setUpTerms();
  await payTestBooking(traveller, booking);
  await server.advanceClockTo('2027-07-21T04:30:00Z');
  const staff = await server.signInStaff();

  await readBody(
    staff.patch(`/staff/bookings/${booking.id}/terms`, {
      balanceDueDate: '2027-07-25',
    }),
  );

  expect(
    await fetchItems(staff, '/staff/bookings?filter=to_start'),
  ).toMatchObject([{ id: booking.id }]);
});

test('a paid advance cannot rise above what is paid', async () => {
  const { editTerms } = await setUpPaidTerms();

  const response = await editTerms({ advancePaise: 7_000_00 });

  expect(response).toMatchObject({
    status: 409,
    body: { code: 'advance_paid' },
  });
});

test("a colleague's newer terms are not overwritten", async () => {
  const { editTerms } = await setUpTerms();
  await readBody(editTerms({ advancePaise: 3_500_00 }));

  const response = await editTerms({
    advancePaise: 5_000_00,
    expected: { advancePaise: 7_000_00 },
  });

  expect(response.body).toMatchObject({
    code: 'edit_conflict',
    currentValues: { advancePaise: 3_500_00 },
  });
});

test('the terms of a cancelled booking cannot be changed', async () => {
  const { traveller, booking, editTerms } = await setUpTerms();
  await requestCancellation(traveller, booking);

  expect((await editTerms(ON_ARRIVAL)).body.code).toBe('booking_ended');
});

test('agreed terms survive a move', async () => {
  const { server, staff, departure, booking, editTerms } = await setUpTerms();
  await readBody(editTerms(ON_ARRIVAL));
  const target = await createAlternativeDeparture(server, departure);

  const response = await requestReschedule(staff, booking, target);

  expect(response.body).toMatchObject({
    advancePaise: 3_500_00,
    balanceDueDate: '2027-08-20',
  });
});

test('terms that were agreed after a move survive moving back', async () => {
  const { server, staff, departure, booking, editTerms } = await setUpTerms();
  await readBody(
    requestReschedule(
      staff,
      booking,
      await createAlternativeDeparture(server, departure),
    ),
  );
  await readBody(editTerms({ balanceDueDate: '2027-08-20' }));

  const response = await requestReschedule(staff, booking, departure);

  expect(response.body.balanceDueDate).toBe('2027-07-20');
});

test('a late payment of the agreed advance reinstates the booking', async () => {
  const { server, traveller, booking, editTerms } = await setUpTerms();
  await readBody(editTerms(ON_ARRIVAL));
  const payment = await startTestPayment(traveller, booking);
  await server.advanceClock(HOLD_SECONDS);

  await settleTestPayment(traveller, payment);

  expect((await fetchBooking(traveller, booking)).status).toBe('advance_paid');
});

test('a staff booking under 7 days ahead can be entered with its terms', async () => {
  const { staff, departure } = await setUpStaffDeparture({
    startDate: '2027-03-04',
  });

  const booking = await createTestStaffBooking(staff, departure, {
    advancePaise: 2_600_00,
    balanceDueDate: '2027-03-04',
  });

  expect(booking).toMatchObject({
    advancePaise: 2_600_00,
    balanceDueDate: '2027-03-04',
  });
});

test('the PDF says that the balance is due on arrival', async () => {
  const { traveller, booking } = await setUpPaidTerms();

  const [text] = await extractPdfPages(
    await readBody(traveller.get(`/bookings/${booking.id}/receipt`)),
  );

  expect(text).toContain('Balance due on arrival ₹31,500');
});
