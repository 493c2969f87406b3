import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { sendWebhook, setGatewayResult } from '../support/money.ts';
import { readBody } from '../support/serverClient.ts';
import {
  moveTestBooking,
  payTestBooking,
  setUpHold,
  settleTestPayment,
  startTestPayment,
} from '../support/builders.ts';
import { setUpReview } from '../support/reviews.ts';
import {
  cancelAsOperator,
  createPaidStaffBooking,
  fetchActivity,
  recordCashPayment,
  requestUndo,
  setUpStaffDeparture,
  setUpProgressedBooking,
} from '../support/staffBuilders.ts';
import { setUpTrip } from '../support/trips.ts';

test('lists who made each payment and status change, newest first', async () => {
  const { server, staff, booking } = await setUpTrip();
  await server.advanceClock(60);
  await moveTestBooking(server, booking, ['confirmed']);

  const { items } = await fetchActivity(staff, booking);

  expect(items).toMatchObject([
    {
      description: 'Confirmed',
      actorName: 'Staff',
      at: '2027-03-01T04:31:00.000Z',
    },
    { description: 'Advance paid', actorName: null },
    { description: '₹5,200 received · UPI', actorName: 'Aarav Sharma' },
    { description: 'Seats held', actorName: 'Aarav Sharma' },
  ]);
});

test('names the staff member who recorded cash', async () => {
  const { server, booking } = await setUpTrip();
  const staff = await server.signInStaff('bilal.dar@example.com');
  await server.advanceClock(60);
  await recordCashPayment(staff, booking, 1_000_00, { reference: '0041' });

  const { items } = await fetchActivity(staff, booking);

  expect(items[0]).toMatchObject({
    description: '₹1,000 received · Cash',
    actorName: 'Bilal Dar',
    note: '0041',
  });
});

test('shows the part of a payment that came from the wallet', async () => {
  const { server, staff, traveller, booking } = await setUpProgressedBooking([
    'confirmed',
  ]);
  await server.advanceClock(60);
  await payTestBooking(traveller, booking, {
    method: 'card',
    walletDebitPaise: 104_00,
  });

  const { items } = await fetchActivity(staff, booking);

  expect(items.slice(0, 2)).toMatchObject([
    { description: '₹104 received · Pamposh wallet' },
    { description: '₹20,694 received · Card' },
  ]);
});

test('names the method that the payer changed to at checkout', async () => {
  const { server, traveller, booking } = await setUpHold();
  const payment = await startTestPayment(traveller, booking);
  await setGatewayResult(server, payment, { method: 'netbanking' });
  await sendWebhook(server, payment);

  const { items } = await fetchActivity(await server.signInStaff(), booking);

  expect(items[1].description).toBe('₹5,200 received · Net banking');
});

test('omits a failed payment', async () => {
  const { server, traveller, booking } = await setUpHold();
  await settleTestPayment(
    traveller,
    await startTestPayment(traveller, booking),
    'failed',
  );

  const { items } = await fetchActivity(await server.signInStaff(), booking);

  expect(items).toMatchObject([{ description: 'Seats held' }]);
});

test('keeps an undone status, with who undid it and why', async () => {
  const { server, booking } = await setUpProgressedBooking(['confirmed']);
  const staff = await server.signInStaff('bilal.dar@example.com');
  await readBody(requestUndo(staff, booking, 'confirmed', 'No houseboat yet'));

  const { items } = await fetchActivity(staff, booking);

  expect(items.slice(0, 2)).toMatchObject([
    {
      description: 'Undone: Confirmed',
      actorName: 'Bilal Dar',
      note: 'No houseboat yet',
    },
    { description: 'Confirmed', actorName: 'Staff' },
  ]);
});

test('lists a cancellation, its refund and the return of the cash', async () => {
  const { staff, departure } = await setUpStaffDeparture();
  const booking = await createPaidStaffBooking(staff, departure);
  const { refunds } = await cancelAsOperator(staff, booking, {
    reason: 'Road closed',
  });
  const refundPath = `/staff/refunds/${refunds[0].id}`;
  await readBody(
    staff.post(`${refundPath}/approve`, {
      amountPaise: 5_000_00,
      reason: 'Permit fee kept',
    }),
  );
  await readBody(staff.post(`${refundPath}/manual-return`));

  const { items } = await fetchActivity(staff, booking);

  expect(items.slice(0, 3)).toMatchObject([
    { description: '₹5,000 refunded · Cash', actorName: 'Staff' },
    {
      description: 'Refund of ₹5,000 approved',
      actorName: 'Staff',
      note: 'Permit fee kept',
    },
    { description: 'Cancelled', actorName: 'Staff', note: 'Road closed' },
  ]);
});

test.each([
  [{ travellerNames: ['Arav', 'Mira'] }, 'Names corrected'],
  [{ leadPhone: '94190 12345' }, 'Phone number corrected'],
  [
    { travellerNames: ['Arav', 'Mira'], leadPhone: '94190 12345' },
    'Names and phone number corrected',
  ],
])('lists the correction %j', async (correction, expectedDescription) => {
  const { staff, booking } = await setUpTrip();
  await readBody(staff.patch(`/staff/bookings/${booking.id}`, correction));

  const { items } = await fetchActivity(staff, booking);

  expect(items[0]).toMatchObject({
    description: expectedDescription,
    actorName: 'Staff',
  });
});

test('omits a correction that changed nothing', async () => {
  const { staff, booking } = await setUpTrip();
  await readBody(
    staff.patch(`/staff/bookings/${booking.id}`, { leadPhone: '098765 43210' }),
  );

  const { items } = await fetchActivity(staff, booking);

  expect(items[0].description).toBe('Advance paid');
});

test('offers the undo of a status that staff set', async () => {
  const { staff, booking } = await setUpProgressedBooking(['confirmed']);

  const { undo } = await fetchActivity(staff, booking);

  expect(undo).toEqual({
    expectedStatus: 'confirmed',
    previousStatus: 'advance_paid',
  });
});

test('offers no undo of a status that a payment set', async () => {
  const { staff, booking } = await setUpTrip();

  expect((await fetchActivity(staff, booking)).undo).toBeNull();
});

test('offers no undo once the trip is reviewed', async () => {
  const { staff, booking } = await setUpReview();

  expect((await fetchActivity(staff, booking)).undo).toBeNull();
});

test('does not find an unknown booking', async () => {
  const { staff } = await setUpStaffDeparture();

  const response = await staff.get(`/staff/bookings/${randomUUID()}/activity`);

  expect(response.body.message).toBe("We couldn't find that booking.");
});
