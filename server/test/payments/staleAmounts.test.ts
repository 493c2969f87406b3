import { expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import {
  setUpStaffDeparture,
  createPaidStaffBooking,
  recordCashPayment,
  cancelAsOperator,
  requestVoid,
} from '../support/staffBuilders.ts';

test("an approval is rejected after a colleague's void has changed the refund", async () => {
  const { staff, departure } = await setUpStaffDeparture();
  const booking = await createPaidStaffBooking(staff, departure);
  const { payments } = await recordCashPayment(staff, booking, 8_000_00);
  const [refund] = (await cancelAsOperator(staff, booking)).refunds;
  await readBody(requestVoid(staff, payments[1]));

  const response = await staff.post(`/staff/refunds/${refund.id}/approve`, {
    expectedAmountPaise: 13_200_00,
  });

  expect(response.body).toEqual({
    code: 'refund_changed',
    message: 'The refund is now ₹5,200. Check it before you go on.',
  });
});

test('a payment is not recorded after a colleague has recorded one', async () => {
  const { staff, departure } = await setUpStaffDeparture();
  const booking = await createPaidStaffBooking(staff, departure);

  const response = await staff.post(`/staff/bookings/${booking.id}/payments`, {
    method: 'cash',
    amountPaise: 5_200_00,
    expectedPaidPaise: 0,
  });

  expect(response.body.code).toBe('amount_changed');
});
