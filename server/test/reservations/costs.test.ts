import { expect, test } from 'vitest';
import {
  fetchReservations,
  patchCost,
  patchReservation,
  setUpReservedTrip,
} from '../support/reservations.ts';
import { readBody } from '../support/serverClient.ts';
import { openTestSocket } from '../support/testSocket.ts';

const COST = { costPaise: 10_731_00, paidPaise: 4_217_00 };
const FIRST_FEE = {
  cancellationFeePaise: 5_000_00,
  expected: { cancellationFeePaise: null },
};
const COST_PATTERN = /1073100|10,731|421700|4,217/;

async function setUpCost() {
  const fixture = await setUpReservedTrip();
  await readBody(patchCost(fixture.staff, fixture.firstStay, COST));
  return { ...fixture, member: await fixture.server.signInMember() };
}

test('a manager reads the cost and what was paid', async () => {
  const { staff, booking } = await setUpCost();

  const { reservations } = await fetchReservations(staff, booking);

  expect(reservations[1].cost).toEqual({ ...COST, cancellationFeePaise: null });
});

test('no response about the booking shows a member or the traveller its cost', async () => {
  const { member, traveller, booking, departure, firstStay } =
    await setUpCost();

  const bodies = await Promise.all(
    [
      member.get(`/staff/bookings/${booking.id}/reservations`),
      member.get(`/staff/bookings/${booking.id}/activity`),
      member.get(`/staff/bookings/${booking.id}/voucher-override`),
      member.get(`/staff/departures/${departure.id}/manifest`),
      patchReservation(member, firstStay, { roomCount: 2 }),
      traveller.get(`/bookings/${booking.id}`),
      traveller.get('/vouchers'),
    ].map(readBody),
  );

  expect(JSON.stringify(bodies)).not.toMatch(COST_PATTERN);
});

test("a member's socket gets only an invalidation when a cost changes", async () => {
  const { server, staff, firstStay } = await setUpReservedTrip();
  const { listEvents } = await openTestSocket(
    server,
    await server.signInMember(),
  );

  await patchCost(staff, firstStay, COST);

  await expect
    .poll(() => listEvents('cache:invalidate'))
    .toEqual([{ type: 'cache:invalidate', tags: ['Reservations'] }]);
});

test("a member's edit leaves the cost as it is", async () => {
  const { staff, member, booking, firstStay } = await setUpCost();

  await patchReservation(member, firstStay, { roomCount: 2, costPaise: 0 });

  const { reservations } = await fetchReservations(staff, booking);
  expect(reservations[1].cost).toEqual({ ...COST, cancellationFeePaise: null });
});

test('what was paid cannot exceed the cost', async () => {
  const { staff, firstStay } = await setUpCost();

  const { body } = await patchCost(staff, firstStay, { paidPaise: 10_732_00 });

  expect(body.fieldErrors).toEqual({
    paidPaise: "What was paid can't be more than the cost.",
  });
});

test("a payment does not replace a colleague's unseen", async () => {
  const { staff, firstStay } = await setUpCost();

  const { body } = await patchCost(staff, firstStay, {
    paidPaise: 1_000_00,
    expected: { paidPaise: 0 },
  });

  expect(body.message).toContain('• Paid: ₹4,217');
});

async function setUpCancellationFee() {
  const fixture = await setUpCost();
  const { staff, firstStay } = fixture;
  await readBody(patchReservation(staff, firstStay, { status: 'cancelled' }));
  await readBody(patchCost(staff, firstStay, FIRST_FEE));
  return fixture;
}

test('a live reservation takes no cancellation fee', async () => {
  const { staff, firstStay } = await setUpCost();

  const { body } = await patchCost(staff, firstStay, FIRST_FEE);

  expect(body.code).toBe('reservation_changed');
});

test('what was paid cannot exceed the cancellation fee', async () => {
  const { staff, firstStay } = await setUpCancellationFee();

  const { body } = await patchCost(staff, firstStay, { paidPaise: 5_001_00 });

  expect(body.fieldErrors.paidPaise).toContain('more than the fee');
});

test('a repeated cancellation fee is no edit conflict', async () => {
  const { staff, firstStay } = await setUpCancellationFee();

  await patchCost(staff, firstStay, FIRST_FEE).expect(200);
});

test("a cancellation fee over a colleague's is an edit conflict", async () => {
  const { staff, firstStay } = await setUpCancellationFee();

  const { body } = await patchCost(staff, firstStay, {
    ...FIRST_FEE,
    cancellationFeePaise: 6_000_00,
  });

  expect(body.message).toContain('• Cancellation fee: ₹5,000');
});

test("a member's restoring a reservation clears its cancellation fee", async () => {
  const { staff, member, booking, firstStay } = await setUpCancellationFee();

  await readBody(patchReservation(member, firstStay, { status: 'requested' }));

  const { reservations } = await fetchReservations(staff, booking);
  expect(reservations[1].cost).toEqual({ ...COST, cancellationFeePaise: null });
});
