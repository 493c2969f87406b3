import { secondsInDay } from 'date-fns/constants';
import { expect, test } from 'vitest';
import {
  HOLD_SECONDS,
  moveTestBooking,
  setUpHold,
} from '../support/builders.ts';
import { cancelAndRefund } from '../support/money.ts';
import { findReconciliationErrors } from '../support/reconciliation.ts';
import { readBody } from '../support/serverClient.ts';
import {
  setUpStaffDeparture,
  createPaidStaffBooking,
  recordCashPayment,
} from '../support/staffBuilders.ts';
import { setUpTrip } from '../support/trips.ts';

/** ₹5,200 was recorded as cash on 1 March, and today is 2 March. */
async function setUpYesterdaysCash() {
  const fixture = await setUpStaffDeparture();
  const booking = await createPaidStaffBooking(
    fixture.staff,
    fixture.departure,
  );
  await fixture.server.advanceClock(secondsInDay);
  const requestCorrection = (changes) =>
    fixture.staff.patch(`/staff/payments/${booking.payments[0].id}`, {
      reason: 'Typed wrongly',
      ...changes,
    });
  return { ...fixture, booking, requestCorrection };
}

async function fetchLastTwoDays(staff) {
  const { collectedByDay } = await readBody(staff.get('/staff/today'));
  return collectedByDay.slice(-2).map((day) => day.amountPaise);
}

test('a corrected method keeps the date and the purpose', async () => {
  const { requestCorrection } = await setUpYesterdaysCash();

  const { body } = await requestCorrection({ method: 'direct_upi' });

  expect(body).toMatchObject({
    payments: [{ purpose: 'advance', method: 'direct_upi' }],
    statement: {
      entries: [
        { channel: 'direct_upi', amountPaise: 5_200_00, movedOn: '2027-03-01' },
      ],
    },
  });
});

test("a corrected method stays in yesterday's takings", async () => {
  const { staff, requestCorrection } = await setUpYesterdaysCash();

  await requestCorrection({ method: 'direct_upi' });

  expect(await fetchLastTwoDays(staff)).toEqual([5_200_00, 0]);
});

test('a corrected date moves the takings', async () => {
  const { staff, requestCorrection } = await setUpYesterdaysCash();

  await requestCorrection({ receivedOn: '2027-03-02' });

  expect(await fetchLastTwoDays(staff)).toEqual([0, 5_200_00]);
});

test.each([
  [520_00, 'pending_payment'],
  [25_998_00, 'fully_paid'],
])(
  'an amount corrected to %i paise gives the status %s',
  async (amountPaise, expectedStatus) => {
    const { server, requestCorrection } = await setUpYesterdaysCash();

    const { body } = await requestCorrection({ amountPaise });

    expect(body).toMatchObject({
      status: expectedStatus,
      paidPaise: amountPaise,
    });
    expect(await findReconciliationErrors(server.context.pool)).toEqual([]);
  },
);

test('an amount above the total is rejected', async () => {
  const { requestCorrection } = await setUpYesterdaysCash();

  const { body } = await requestCorrection({ amountPaise: 52_000_00 });

  expect(body.fieldErrors).toEqual({ amountPaise: 'Only ₹25,998 is due.' });
});

test('a repeated correction adds no ledger entry', async () => {
  const { server, requestCorrection } = await setUpYesterdaysCash();
  const changes = { amountPaise: 6_000_00, expectedPaidPaise: 5_200_00 };
  await readBody(requestCorrection(changes));

  await readBody(requestCorrection(changes));

  expect(
    (await server.context.pool.query('TABLE ledger_entries')).rowCount,
  ).toBe(3);
});

test('a payment on a reviewed trip can be corrected', async () => {
  const { server, staff, traveller, booking } = await setUpTrip();
  const { payments } = await recordCashPayment(staff, booking, 20_798_00);
  await moveTestBooking(server, booking, ['confirmed', 'on_trip', 'completed']);
  await readBody(
    traveller.post(`/bookings/${booking.id}/review`, {
      rating: 5,
      text: 'A lovely houseboat.',
    }),
  );

  const { body } = await staff.patch(`/staff/payments/${payments[1].id}`, {
    amountPaise: 2_798_00,
    reason: 'Typed wrongly',
  });

  expect(body).toMatchObject({ status: 'completed', duePaise: 18_000_00 });
});

test('a lower amount lowers a refund that staff have yet to return', async () => {
  const { server, staff, booking, requestCorrection } =
    await setUpYesterdaysCash();
  await cancelAndRefund(server, staff, booking);

  const { body } = await requestCorrection({ amountPaise: 520_00 });

  expect(body.statement).toMatchObject({
    receivedPaise: 520_00,
    refundOwedPaise: 520_00,
  });
  expect(await findReconciliationErrors(server.context.pool)).toEqual([]);
});

test('a payment can be recorded for an earlier day', async () => {
  const { staff, booking } = await setUpYesterdaysCash();

  await recordCashPayment(staff, booking, 1_000_00, {
    receivedOn: '2027-03-01',
  });

  expect(await fetchLastTwoDays(staff)).toEqual([6_200_00, 0]);
});

test.each(['2027-02-28', '2027-03-03'])(
  'receivedOn %s is rejected',
  async (receivedOn) => {
    const { requestCorrection } = await setUpYesterdaysCash();

    const { body } = await requestCorrection({ receivedOn });

    expect(body.fieldErrors).toEqual({
      receivedOn:
        'Choose a day from 1 Mar 2027, when the booking was made, to today.',
    });
  },
);

test('raising a payment on an expired hold refunds the increase', async () => {
  const { server, booking } = await setUpHold();
  const staff = await server.signInStaff();
  const { payments } = await recordCashPayment(staff, booking, 500_00);
  await server.advanceClock(HOLD_SECONDS);

  const corrected = await readBody(
    staff.patch(`/staff/payments/${payments[0].id}`, {
      amountPaise: 900_00,
      reason: 'Miscounted',
    }),
  );

  expect(corrected).toMatchObject({
    paidPaise: 0,
    refunds: [{ amountPaise: 500_00 }, { amountPaise: 400_00 }],
  });
});
