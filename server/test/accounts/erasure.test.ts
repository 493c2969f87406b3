import { secondsInDay } from 'date-fns/constants';
import { expect, test, vi } from 'vitest';
import { eraseAccounts } from '../../src/modules/accounts/eraseAccounts.ts';
import { readBody } from '../support/serverClient.ts';
import {
  createFullyPaidBooking,
  fetchBooking,
  HOLD_SECONDS,
  payTestBooking,
  settleTestPayment,
  setUpDeparture,
  setUpPaidBooking,
} from '../support/builders.ts';
import {
  adjustWallet,
  fetchLedger,
  requestCancellation,
  setUpAttempt,
  setUpReferredHold,
} from '../support/money.ts';
import { raceOnRow } from '../support/races.ts';
import { addReview, fetchRating, setUpReview } from '../support/reviews.ts';
import { startTestServer } from '../support/testServer.ts';
import { openTestSocket } from '../support/testSocket.ts';

const ERASURE_DELAY_SECONDS = 14 * secondsInDay;
const APPLE_SIGN_IN = {
  idToken: 'fake-apple:a@example.com',
  authorizationCode: 'code',
};

async function setUpAccount(signInRequest = {}) {
  const server = await startTestServer();
  return { server, traveller: await server.signIn(undefined, signInRequest) };
}

async function eraseTraveller(server, traveller) {
  await readBody(traveller.delete('/me'));
  await server.advanceClock(ERASURE_DELAY_SECONDS);
}

test.each([
  [ERASURE_DELAY_SECONDS - 1, 200],
  [ERASURE_DELAY_SECONDS, 401],
])(
  '%i seconds after the request, the session gets status %i',
  async (durationSeconds, expectedStatus) => {
    const { server, traveller } = await setUpAccount();
    await traveller.delete('/me');

    await server.advanceClock(durationSeconds);

    expect((await traveller.get('/me')).status).toBe(expectedStatus);
  },
);

test("an erased user's session learns that the account is deleted", async () => {
  const { server, traveller } = await setUpAccount();

  await eraseTraveller(server, traveller);

  expect((await traveller.get('/me')).body).toEqual({
    code: 'account_erased',
    message: 'Your account has been deleted.',
  });
});

test("an erased user's session is forgotten when it would have expired", async () => {
  const { server, traveller } = await setUpAccount();
  await eraseTraveller(server, traveller);

  await server.advanceClock(365 * secondsInDay);

  expect((await traveller.get('/me')).body.code).toBe('unauthorized');
});

test('a staff phone learns which of its users are erased, and when', async () => {
  const { server, traveller } = await setUpAccount();
  const staff = await server.signInStaff();
  await eraseTraveller(server, traveller);

  const response = await staff.get(
    `/staff/erasures?userIds=${staff.user.id},${traveller.user.id}`,
  );

  expect(response.body).toEqual({
    erasedUserIds: [traveller.user.id],
    lastErasedAt: '2027-03-15T04:30:00.000Z',
  });
});

test('a withdrawn request erases nothing', async () => {
  const { server, traveller } = await setUpAccount();
  await readBody(traveller.delete('/me'));

  await traveller.delete('/me/deletion');
  await server.advanceClock(ERASURE_DELAY_SECONDS);

  expect(await readBody(traveller.get('/me'))).toEqual(traveller.user);
});

test('a withdrawal that wins a race with the task keeps the account', async () => {
  const { server, traveller } = await setUpAccount();
  await traveller.delete('/me');
  server.context.clock.advance(ERASURE_DELAY_SECONDS);

  await raceOnRow(server, { table: 'users', id: traveller.user.id }, [
    () => traveller.delete('/me/deletion'),
    () => eraseAccounts(server.context),
  ]);

  expect(await readBody(traveller.get('/me'))).toEqual(traveller.user);
});

test("erasure closes the user's sockets", async () => {
  const { server, traveller } = await setUpAccount();
  const { socket } = await openTestSocket(server, traveller);

  await eraseTraveller(server, traveller);

  await expect.poll(() => socket.readyState).toBe(socket.CLOSED);
});

test('a sign-in after erasure creates a new account', async () => {
  const { server, traveller } = await setUpAccount();
  await eraseTraveller(server, traveller);

  const { user } = await server.signIn();

  expect(user.id).not.toBe(traveller.user.id);
});

test("two concurrent runs revoke Apple's token once", async () => {
  const { server, traveller } = await setUpAccount(APPLE_SIGN_IN);
  await traveller.delete('/me');
  server.context.clock.advance(ERASURE_DELAY_SECONDS);

  await raceOnRow(server, { table: 'users', id: traveller.user.id }, [
    server.runBackgroundWork,
    server.runBackgroundWork,
  ]);

  expect(server.context.identityVerifier.revokedTokens).toEqual([
    'refresh-code',
  ]);
});

test('an outage at Apple leaves the account erased and the revocation queued', async () => {
  const { server, traveller } = await setUpAccount(APPLE_SIGN_IN);
  vi.spyOn(
    server.context.identityVerifier,
    'revokeAppleToken',
  ).mockRejectedValue(new Error('received status 503'));

  await eraseTraveller(server, traveller);

  const { rows } = await server.context.pool.query(
    'SELECT task_identifier FROM graphile_worker.jobs',
  );
  expect(rows).toEqual([{ task_identifier: 'revoke_apple_token' }]);
  expect((await traveller.get('/me')).status).toBe(401);
});

test('the wallet is forfeited through the ledger', async () => {
  const { server, traveller } = await setUpReview();

  await eraseTraveller(server, traveller);

  const { rows } = await server.context.pool.query(`
    SELECT amount_paise, wallet_paise FROM wallet_entries JOIN users ON users.id = user_id
    WHERE reason = 'forfeit'`);
  expect(rows).toEqual([{ amount_paise: -104_00, wallet_paise: 0 }]);
});

test("the average loses the user's visible review, and their hidden one only once", async () => {
  const fixture = await setUpReview();
  const { server, traveller, staff, review } = fixture;
  await staff.post(`/staff/reviews/${review.id}/moderation`, {
    action: 'hide',
  });
  await addReview(fixture, traveller.user.email, 4);
  await addReview(fixture, 'other@example.com', 2);

  await eraseTraveller(server, traveller);

  expect(await fetchRating(server, review)).toEqual({
    ratingAvg: 2,
    ratingCount: 1,
  });
});

test.each([
  ['2027-07-23T18:29:59Z', ['Aarav Sharma', 'Meera Sharma'], '+919876543210'],
  ['2027-07-23T18:30:00Z', ['Deleted user', 'Deleted user'], ''],
])(
  'at %s, a paid trip that ends on 23 July has the names %j',
  async (instant, travellerNames, leadPhone) => {
    const { server, traveller, departure } = await setUpDeparture();
    const booking = await createFullyPaidBooking(traveller, departure);
    await eraseTraveller(server, traveller);

    await server.advanceClockTo(instant);

    expect(
      await fetchBooking(await server.signInStaff(), booking),
    ).toMatchObject({
      userId: null,
      status: 'fully_paid',
      paidPaise: 25_998_00,
      travellerNames,
      leadPhone,
    });
  },
);

test('a refund can still be approved and sent after erasure', async () => {
  const { server, traveller, booking } = await setUpPaidBooking();
  const staff = await server.signInStaff();
  const refund = await requestCancellation(traveller, booking);
  await eraseTraveller(server, traveller);

  await staff.post(`/staff/refunds/${refund.id}/approve`);
  await server.runBackgroundWork();

  expect((await fetchBooking(staff, booking)).refunds).toMatchObject([
    { status: 'succeeded', amountPaise: 5_200_00 },
  ]);
});

test('spent cashback comes off a refund that is approved after erasure', async () => {
  const { server, traveller, booking } = await setUpPaidBooking();
  const staff = await server.signInStaff();
  await adjustWallet(server, traveller, -104_00);
  const refund = await requestCancellation(traveller, booking);
  await eraseTraveller(server, traveller);

  await readBody(staff.post(`/staff/refunds/${refund.id}/approve`));

  expect((await fetchBooking(staff, booking)).refunds).toMatchObject([
    { amountPaise: 5_096_00, rewardDeductionPaise: 104_00 },
  ]);
});

test("a full refund that is approved after erasure reverses the referrer's reward", async () => {
  const { server, referrer, traveller, booking } = await setUpReferredHold();
  const staff = await server.signInStaff();
  await payTestBooking(traveller, booking);
  const refund = await requestCancellation(traveller, booking);
  await eraseTraveller(server, traveller);

  await staff.post(`/staff/refunds/${refund.id}/approve`);

  expect(await fetchLedger(referrer)).toEqual([
    ['referral', 500_00],
    ['referral_reversal', -500_00],
  ]);
});

test('an advance that arrives after erasure is refunded', async () => {
  const { server, traveller, booking, payment } = await setUpAttempt();
  const staff = await server.signInStaff();
  await server.advanceClock(HOLD_SECONDS);
  await eraseTraveller(server, traveller);

  await settleTestPayment(staff, payment);

  expect(await fetchBooking(staff, booking)).toMatchObject({
    status: 'expired',
    refunds: [{ reason: 'late_payment', amountPaise: 5_200_00 }],
  });
});

test.each(['/staff/bookings/:id/activity', '/bookings/:id/receipt'])(
  'staff can open %s of an erased booking',
  async (route) => {
    const { server, traveller, staff, booking } = await setUpReview();
    await eraseTraveller(server, traveller);

    const response = await staff.get(route.replace(':id', booking.id));

    expect(response.status).toBe(200);
  },
);
