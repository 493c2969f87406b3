import { expect, test } from 'vitest';
import { expireHolds } from '../../src/modules/cancellations/expireHolds.ts';
import {
  buildBookingRequest,
  createTestBooking,
  fetchBooking,
  fetchWalletPaise,
  HOLD_SECONDS,
  payTestBooking,
  settleTestPayment,
  setUpHold,
  setUpPaidBooking,
  startTestPayment,
} from '../support/builders.ts';
import {
  buildShares,
  requestCancellation,
  setUpAttempt,
  setUpBalance,
  setUpSplit,
  startLinkPayment,
} from '../support/money.ts';
import { raceOnRow } from '../support/races.ts';
import { findReconciliationErrors } from '../support/reconciliation.ts';

test('simultaneous requests with one idempotency key start one payment', async () => {
  const { server, traveller, booking } = await setUpHold();
  const startPayment = () =>
    traveller
      .post('/payments', { bookingId: booking.id, method: 'upi' })
      .set('Idempotency-Key', 'key-1');

  const responses = await raceOnRow(
    server,
    { table: 'bookings', id: booking.id },
    [startPayment, startPayment],
  );

  expect(responses.map(({ status }) => status)).toEqual([201, 201]);
  expect((await fetchBooking(traveller, booking)).payments).toHaveLength(1);
});

test('simultaneous attempts leave one open and debit the wallet once', async () => {
  const { server, traveller, booking } = await setUpBalance();
  const startPayment = () =>
    startTestPayment(traveller, booking, { walletDebitPaise: 1_000_00 });

  await raceOnRow(server, { table: 'bookings', id: booking.id }, [
    startPayment,
    startPayment,
  ]);

  expect(await fetchWalletPaise(traveller)).toBe(2_000_00);
  expect(await findReconciliationErrors(server.context.pool)).toEqual([]);
});

test('simultaneous payments on two bookings cannot overdraw one wallet', async () => {
  const { server, traveller, departure, booking } = await setUpBalance();
  const otherBooking = await createTestBooking(traveller, departure);
  await payTestBooking(traveller, otherBooking, { method: 'card' });
  const terms = { method: 'card', walletDebitPaise: 2_000_00 };

  const responses = await raceOnRow(
    server,
    { table: 'users', id: traveller.user.id },
    [
      () => traveller.post('/payments', { bookingId: booking.id, ...terms }),
      () =>
        traveller.post('/payments', { bookingId: otherBooking.id, ...terms }),
    ],
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  expect(await fetchWalletPaise(traveller)).toBe(1_000_00);
});

test('two simultaneous successes for one advance apply one and refund the other', async () => {
  const { server, traveller, booking, payment } = await setUpAttempt();
  const retry = await startTestPayment(traveller, booking);

  await raceOnRow(server, { table: 'bookings', id: booking.id }, [
    () => settleTestPayment(traveller, payment),
    () => settleTestPayment(traveller, retry),
  ]);

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    paidPaise: 5_200_00,
    refunds: [{ amountPaise: 5_200_00 }],
  });
});

test("a share that succeeds during the settlement of the lead's payment is refunded", async () => {
  const { server, traveller, booking, shares } = await setUpSplit();
  const leadPayment = await startTestPayment(traveller, booking);
  const sharePayment = await startLinkPayment(server, shares[1]);

  await raceOnRow(server, { table: 'bookings', id: booking.id }, [
    () => settleTestPayment(traveller, leadPayment),
    () => settleTestPayment(traveller, sharePayment),
  ]);

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    paidPaise: 5_200_00,
    refunds: [{ amountPaise: 1_733_00 }],
  });
});

test('a new split during the settlement of a share is rejected', async () => {
  const { server, traveller, booking, shares } = await setUpSplit();
  const payment = await startLinkPayment(server, shares[1]);

  const [, response] = await raceOnRow(
    server,
    { table: 'bookings', id: booking.id },
    [
      () => settleTestPayment(traveller, payment),
      () =>
        traveller.post(`/bookings/${booking.id}/split-shares`, {
          shares: buildShares([2_600_00, 2_600_00]),
        }),
    ],
  );

  expect(response.body.code).toBe('shares_fixed');
});

test('a sweep during a settlement does not expire the paid booking', async () => {
  const { server, traveller, booking, payment } = await setUpAttempt();
  server.context.clock.advance(HOLD_SECONDS);

  await raceOnRow(server, { table: 'bookings', id: booking.id }, [
    () => settleTestPayment(traveller, payment),
    () => expireHolds(server.context),
  ]);

  expect((await fetchBooking(traveller, booking)).status).toBe('advance_paid');
  expect(await findReconciliationErrors(server.context.pool)).toEqual([]);
});

test('a cancellation during a settlement includes that payment in its refund', async () => {
  const { server, traveller, booking, payment } = await setUpAttempt();

  const [, refund] = await raceOnRow(
    server,
    { table: 'bookings', id: booking.id },
    [
      () => settleTestPayment(traveller, payment),
      () => requestCancellation(traveller, booking),
    ],
  );

  expect(refund).toMatchObject({ amountPaise: 5_200_00 });
});

test('a late advance that loses the last seats to a simultaneous booking is refunded', async () => {
  const { server, traveller, departure, booking, payment } = await setUpAttempt(
    { seatsTotal: 2 },
  );
  const otherTraveller = await server.signIn('other@example.com');
  await server.advanceClock(HOLD_SECONDS);

  await raceOnRow(server, { table: 'departures', id: departure.id }, [
    () => createTestBooking(otherTraveller, departure),
    () => settleTestPayment(traveller, payment),
  ]);

  expect(await fetchBooking(traveller, booking)).toMatchObject({
    status: 'expired',
    refunds: [{ amountPaise: 5_200_00 }],
  });
});

test('two staff members who record the balance at once record it once', async () => {
  const { server, booking } = await setUpPaidBooking();
  const staff = await server.signInStaff();
  const recordBalance = () =>
    staff.post(`/staff/bookings/${booking.id}/payments`, {
      method: 'cash',
      amountPaise: 20_798_00,
    });

  const responses = await raceOnRow(
    server,
    { table: 'bookings', id: booking.id },
    [recordBalance, recordBalance],
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
});

test('a cancellation locks the departure before the wallet, like a new booking', async () => {
  const { server, traveller, departure, booking } = await setUpBalance();
  await startTestPayment(traveller, booking, { walletDebitPaise: 1_000_00 });

  const responses = await raceOnRow(
    server,
    { table: 'departures', id: departure.id },
    [
      () => traveller.post('/bookings', buildBookingRequest(departure)),
      () => traveller.post(`/bookings/${booking.id}/cancel`),
    ],
  );

  expect(responses.map(({ status }) => status)).toEqual([201, 200]);
});
