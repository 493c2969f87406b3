import { secondsInDay } from 'date-fns/constants';
import { expect, test } from 'vitest';
import { setUpHold, fetchBooking } from '../support/builders.ts';
import { requestCancellation } from '../support/money.ts';
import { readBody } from '../support/serverClient.ts';
import { recordCashPayment, requestVoid } from '../support/staffBuilders.ts';

const ERASURE_DELAY_SECONDS = 14 * secondsInDay;

async function setUpTransfer() {
  const fixture = await setUpHold();
  const staff = await fixture.server.signInStaff();
  const { payments } = await recordCashPayment(
    staff,
    fixture.booking,
    25_998_00,
    { method: 'bank_transfer' },
  );
  return { ...fixture, staff, payment: payments[0] };
}

async function setUpErasedPayee() {
  const fixture = await setUpTransfer();
  const refund = await requestCancellation(fixture.traveller, fixture.booking);
  await readBody(fixture.traveller.delete('/me'));
  await fixture.server.advanceClock(ERASURE_DELAY_SECONDS);
  return { ...fixture, refund };
}

test('the deletion preview names a refund that is not yet returned', async () => {
  const { traveller, booking } = await setUpTransfer();
  await requestCancellation(traveller, booking);

  const response = await traveller.get('/me/deletion');

  expect(response.body.pendingRefunds).toEqual([
    {
      bookingId: booking.id,
      packageTitle: 'Dal Lake Romance',
      amountPaise: 25_998_00,
    },
  ]);
});

test("an erased payee's details stay while a refund is owed", async () => {
  const { staff, booking } = await setUpErasedPayee();

  expect(await fetchBooking(staff, booking)).toMatchObject({
    userId: null,
    travellerNames: ['Aarav Sharma', 'Meera Sharma'],
    leadPhone: '+919876543210',
  });
});

test("an erased payee's details go once the refund is returned", async () => {
  const { server, staff, booking, refund } = await setUpErasedPayee();
  await readBody(staff.post(`/staff/refunds/${refund.id}/approve`));
  await readBody(staff.post(`/staff/refunds/${refund.id}/manual-return`));

  await server.runBackgroundWork();

  expect((await fetchBooking(staff, booking)).leadPhone).toBe('');
});

test('the details stay while a balance that a void reopened is owed', async () => {
  const { server, staff, traveller, booking, payment } = await setUpTransfer();
  await readBody(traveller.delete('/me'));
  await readBody(requestVoid(staff, payment));

  await server.advanceClockTo('2027-08-01T04:30:00Z');

  expect(await fetchBooking(staff, booking)).toMatchObject({
    userId: null,
    leadPhone: '+919876543210',
  });
});
