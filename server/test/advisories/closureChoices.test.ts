import { expect, test } from 'vitest';
import { fetchItems, readBody } from '../support/serverClient.ts';
import {
  buildPackageInput,
  createPaidBooking,
  createTestDeparture,
  fetchSeatsBooked,
  moveTestBooking,
} from '../support/builders.ts';
import { fetchNeedsChoice } from '../support/closures.ts';
import { cancelAndRefund, requestCancellation } from '../support/money.ts';
import { findReconciliationErrors } from '../support/reconciliation.ts';
import {
  createAlternativeDeparture,
  createTestAdvisory,
  editTestAdvisory,
  liftTestAdvisory,
  requestReschedule,
  setUpReschedule,
  setUpTrip,
} from '../support/trips.ts';

/** The trip starts in 9 days, when the policy's fee is 50%. */
async function setUpClosure() {
  const fixture = await setUpReschedule({ from: '2027-03-10' });
  return {
    ...fixture,
    closure: await createTestAdvisory(fixture.staff, {
      startDate: '2027-03-01',
    }),
  };
}

function fetchAnswers(staff, closure, query = '') {
  return fetchItems(staff, `/staff/advisories/${closure.id}/bookings?${query}`);
}

test('an affected traveller is asked to choose', async () => {
  const { traveller, booking } = await setUpClosure();

  expect(await fetchNeedsChoice(traveller, booking)).toBe(true);
});

test('staff see who has not answered', async () => {
  const { staff, closure } = await setUpClosure();

  expect(await fetchAnswers(staff, closure, 'answer=pending')).toMatchObject([
    {
      leadName: 'Aarav Sharma',
      leadPhone: '+919876543210',
      paidPaise: 5_200_00,
    },
  ]);
});

test('a traveller who has left has no choice', async () => {
  const { server, staff, traveller, booking, closure } = await setUpClosure();

  await moveTestBooking(server, booking, ['confirmed', 'on_trip']);

  expect(await fetchNeedsChoice(traveller, booking)).toBe(false);
  expect(await fetchAnswers(staff, closure)).toMatchObject([
    { answer: 'departed' },
  ]);
});

test('a move under a closure sets no minimum fee', async () => {
  const { traveller, booking, target } = await setUpClosure();

  const { body } = await requestReschedule(traveller, booking, target);

  expect(body.refundWindows[0].feePct).toBe(0);
});

test('a traveller moves at the booked price after a price rise', async () => {
  const { staff, traveller, booking, target } = await setUpClosure();
  await readBody(
    staff.put(
      `/staff/packages/${booking.packageId}`,
      buildPackageInput({ pricePerPersonPaise: 20_000_00 }),
    ),
  );

  const { body } = await requestReschedule(traveller, booking, target);

  expect(body).toMatchObject({
    startDate: '2027-08-20',
    totalPaise: 25_998_00,
  });
});

test('a move is shown to staff as the answer', async () => {
  const { staff, traveller, booking, target, closure } = await setUpClosure();

  await requestReschedule(traveller, booking, target);

  expect(await fetchAnswers(staff, closure)).toMatchObject([
    { answer: 'moved', closedStartDate: '2027-03-10', startDate: '2027-08-20' },
  ]);
  expect(await fetchAnswers(staff, closure, 'answer=pending')).toEqual([]);
});

test('a traveller who has moved cannot move again', async () => {
  const { server, traveller, booking, target } = await setUpClosure();
  const laterTarget = await createAlternativeDeparture(server, target, {
    startDate: '2027-09-20',
  });
  await requestReschedule(traveller, booking, target);

  const { body } = await requestReschedule(traveller, booking, laterTarget);

  expect(body.code).toBe('no_closure');
});

test('a closure that is extended over the new date asks again', async () => {
  const { staff, traveller, booking, target, closure } = await setUpClosure();
  await requestReschedule(traveller, booking, target);

  await editTestAdvisory(staff, closure, { endDate: '2027-08-31' });

  expect(await fetchAnswers(staff, closure)).toMatchObject([
    { answer: 'pending', closedStartDate: '2027-08-20' },
  ]);
});

test('staff cancel for a traveller with no fee', async () => {
  const { staff, booking } = await setUpClosure();

  const refund = await requestCancellation(staff, booking);

  expect(refund.amountPaise).toBe(5_200_00);
});

test('lifting the closure withdraws the choice', async () => {
  const { staff, traveller, booking, closure } = await setUpClosure();

  await liftTestAdvisory(staff, closure);

  expect(await fetchNeedsChoice(traveller, booking)).toBe(false);
  expect(await fetchAnswers(staff, closure)).toEqual([]);
});

test("a traveller cannot see or make another's choice", async () => {
  const { server, booking, target, closure } = await setUpClosure();
  const otherTraveller = await server.signIn('sana@example.com');

  await otherTraveller
    .get(`/staff/advisories/${closure.id}/bookings`)
    .expect(403);
  await otherTraveller
    .get(`/bookings/${booking.id}/reschedule-options`)
    .expect(404);
  await requestReschedule(otherTraveller, booking, target).expect(404);
  expect(await fetchSeatsBooked(server, target)).toBe(0);
});

test('the answers continue from their cursor', async () => {
  const { server, staff, departure } = await setUpTrip({ seatsTotal: 50 });
  await Promise.all(
    Array.from({ length: 20 }, async (_, index) =>
      createPaidBooking(
        await server.signIn(`user${index}@example.com`),
        departure,
      ),
    ),
  );
  const closure = await createTestAdvisory(staff);

  const { nextCursor } = await readBody(
    staff.get(`/staff/advisories/${closure.id}/bookings`),
  );

  expect(
    await fetchAnswers(staff, closure, `cursor=${nextCursor}`),
  ).toHaveLength(1);
});

test('a move in one package and a refund in another reconcile', async () => {
  const { server, staff, traveller, departure, booking } = await setUpTrip();
  const target = await createAlternativeDeparture(server, departure);
  const otherTraveller = await server.signIn('sana@example.com');
  const otherBooking = await createPaidBooking(
    otherTraveller,
    await createTestDeparture(server),
  );
  const { id } = await createTestAdvisory(staff);

  await requestReschedule(traveller, booking, target);
  await cancelAndRefund(server, otherTraveller, otherBooking);

  expect(await readBody(staff.get(`/staff/advisories/${id}`))).toMatchObject({
    pendingCount: 0,
    movedCount: 1,
    cancelledCount: 1,
  });
  expect(await findReconciliationErrors(server.context.pool)).toEqual([]);
});
