import { describe, expect, test } from 'vitest';
import { readBody } from '../support/serverClient.ts';
import {
  createTestBooking,
  payTestBooking,
  settleTestPayment,
  startTestPayment,
} from '../support/builders.ts';
import {
  cancelAsOperator,
  createPaidStaffBooking,
  createTestStaffBooking,
  insertBookingCopies,
  recordCashPayment,
  setUpStaffDeparture,
} from '../support/staffBuilders.ts';
import { setUpTrip } from '../support/trips.ts';
import { cancelAndRefund } from '../support/money.ts';

function requestExport(
  staff,
  name: string,
  startDate = '2027-03-01',
  endDate = '2027-03-31',
) {
  return staff.get(`/staff/exports/${name}`).query({ startDate, endDate });
}

/** The lines after the heading. */
async function readRecords(request) {
  const { text } = await request.expect(200);
  return text.split('\r\n').slice(1, -1);
}

test('sends a CSV attachment named after its range', async () => {
  const { staff } = await setUpStaffDeparture();

  const { headers } = await requestExport(staff, 'bookings');

  expect(headers).toMatchObject({
    'content-type': 'text/csv; charset=utf-8',
    'content-disposition':
      'attachment; filename=pamposh-bookings-2027-03-01-to-2027-03-31.csv',
  });
});

test('an empty export holds a byte order mark and the heading', async () => {
  const { staff } = await setUpStaffDeparture();

  const { text } = await requestExport(staff, 'payments');

  expect(text).toBe(
    '\uFEFF"Time (IST)","Type","Status","Amount (₹)","Wallet (₹)","Method","Booking","Package","Lead traveller","Phone","Paid by","Recorded or approved by","Note","Gateway order"\r\n',
  );
});

test('writes a booking with Hindi names, the phone as text and rupees as numbers', async () => {
  const { staff, departure } = await setUpStaffDeparture();
  const { code } = await createPaidStaffBooking(staff, departure, {
    travellerNames: ['आरव शर्मा', 'D\'Souza, "Joe"'],
    agreedTotalPaise: 24_000_50,
  });

  const records = await readRecords(requestExport(staff, 'bookings'));

  expect(records).toEqual([
    `"${code}","2027-03-01 10:00","Staff","Advance paid","Dal Lake Romance","2027-07-20","2027-07-23","आरव शर्मा","(+91) 9876543210",2,"D'Souza, ""Joe""",1997.5,24000.5,5200,18800.5,"2027-07-13",5200,0,0,0,0`,
  ]);
});

test('writes a cash payment, and its refund as a negative number', async () => {
  const { server, staff, departure } = await setUpStaffDeparture();
  const booking = await createTestStaffBooking(staff, departure);
  await recordCashPayment(staff, booking, 5_200_50, { reference: '0041' });
  await server.advanceClock(60);
  const { code, refunds } = await cancelAsOperator(staff, booking);
  await readBody(staff.post(`/staff/refunds/${refunds[0].id}/approve`));
  await readBody(staff.post(`/staff/refunds/${refunds[0].id}/manual-return`));

  const records = await readRecords(requestExport(staff, 'payments'));

  expect(records).toEqual([
    `"2027-03-01 10:00","Payment","Completed",5200.5,0,"Cash","${code}","Dal Lake Romance","Aarav Sharma","(+91) 9876543210","Aarav Sharma","Staff","Ref. 0041",`,
    `"2027-03-01 10:01","Refund","Completed",-5200.5,0,"Cash","${code}","Dal Lake Romance","Aarav Sharma","(+91) 9876543210","Aarav Sharma","Staff",,`,
  ]);
});

test('writes a gateway payment with its order reference', async () => {
  const { staff, booking, payment } = await setUpTrip();

  const records = await readRecords(requestExport(staff, 'payments'));

  expect(records).toEqual([
    `"2027-03-01 10:00","Payment","Completed",5200,0,"UPI","${booking.code}","Dal Lake Romance","Aarav Sharma","(+91) 9876543210","Aarav Sharma",,,"${payment.providerRef}"`,
  ]);
});

test('separates the part of a refund that returns to the wallet', async () => {
  // The first booking's UPI advance earned ₹104, which the second booking spends.
  const { server, staff, traveller, departure } = await setUpTrip();
  const booking = await createTestBooking(traveller, departure);
  await payTestBooking(traveller, booking, { method: 'card' });
  await payTestBooking(traveller, booking, {
    method: 'card',
    walletDebitPaise: 104_00,
  });
  await server.advanceClock(60);
  const { refunds } = await cancelAsOperator(staff, booking);
  await readBody(staff.post(`/staff/refunds/${refunds[0].id}/approve`));

  const records = await readRecords(requestExport(staff, 'payments'));

  expect(records.at(-1)).toContain(
    '"Refund","Completed",0,-104,"Pamposh wallet"',
  );
});

test('omits failed payments and refunds that are not approved', async () => {
  const { staff, traveller, booking } = await setUpTrip();
  await settleTestPayment(
    traveller,
    await startTestPayment(traveller, booking),
    'failed',
  );
  await cancelAsOperator(staff, booking);

  expect(await readRecords(requestExport(staff, 'payments'))).toHaveLength(1);
});

test('rejects a range that ends before it starts', async () => {
  const { staff } = await setUpStaffDeparture();

  const response = await requestExport(
    staff,
    'bookings',
    '2027-03-02',
    '2027-03-01',
  );

  expect(response.body.fieldErrors).toEqual({
    endDate: "The last day can't be before the first.",
  });
});

describe.each(['bookings', 'payments'])('the %s export', (name) => {
  test.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)'])(
    'keeps the name %s as text',
    async (leadName) => {
      const { staff, departure } = await setUpStaffDeparture();
      await createPaidStaffBooking(staff, departure, {
        travellerNames: [leadName, 'Meera'],
      });

      const [record] = await readRecords(requestExport(staff, name));

      expect(record).toContain(`,"'${leadName}",`);
    },
  );

  test('covers whole days in India time', async () => {
    const { server, staff, departure } = await setUpStaffDeparture();
    const createBookingAt = async (instant: string) => {
      await server.advanceClockTo(instant);
      await createPaidStaffBooking(staff, departure, {
        holdExpiresAt: '2027-03-09T00:00:00Z',
      });
    };
    await createBookingAt('2027-03-01T18:29:59Z');
    await createBookingAt('2027-03-01T18:30:00Z');
    await createBookingAt('2027-03-02T18:29:59Z');
    await createBookingAt('2027-03-02T18:30:00Z');

    const records = await readRecords(
      requestExport(staff, name, '2027-03-02', '2027-03-02'),
    );

    expect(records).toEqual([
      expect.stringContaining('"2027-03-02 00:00"'),
      expect.stringContaining('"2027-03-02 23:59"'),
    ]);
  });

  test('writes each row once across batches that share a timestamp', async () => {
    const { server, staff, booking } = await setUpTrip();
    await insertBookingCopies(server, booking, 1200);

    const records = await readRecords(requestExport(staff, name));

    expect(records).toHaveLength(1201);
    expect(new Set(records).size).toBe(1201);
  });
});

test('writes each channel of a refund on the day that its money moved', async () => {
  const { server, staff, traveller, booking } = await setUpTrip();
  await recordCashPayment(staff, booking, 4_800_00);
  await payTestBooking(traveller, booking, { method: 'card' });
  const { refunds } = await cancelAndRefund(server, staff, booking, {
    amountPaise: 20_798_00,
    reason: 'Agreed',
  });
  await server.advanceClockTo('2027-03-03T04:30:00Z');
  await readBody(staff.post(`/staff/refunds/${refunds[0].id}/manual-return`));

  const records = await readRecords(requestExport(staff, 'payments'));

  expect(records.slice(-2)).toEqual([
    expect.stringContaining(
      '"2027-03-01 10:00","Refund","Completed",-15998,0,"Card"',
    ),
    expect.stringContaining(
      '"2027-03-03 10:00","Refund","Completed",-4800,0,"Cash"',
    ),
  ]);
});

test('writes the fee that a cancelled booking keeps', async () => {
  const { server, staff, traveller, booking } = await setUpTrip({
    startDate: '2027-03-21',
  });
  await payTestBooking(traveller, booking);
  await cancelAndRefund(server, traveller, booking);

  const records = await readRecords(requestExport(staff, 'bookings'));

  expect(records[0]).toMatch(/,25998,20798,0,5200,0$/);
});

test('writes nothing as due for an unpaid hold, as Today does', async () => {
  const { staff, departure } = await setUpStaffDeparture();
  await createTestStaffBooking(staff, departure);

  const records = await readRecords(requestExport(staff, 'bookings'));

  expect(records[0]).toContain(',25998,0,0,"2027-07-13"');
});
