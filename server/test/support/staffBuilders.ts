import { readBody } from './serverClient.ts';
import {
  buildBookingRequest,
  moveTestBooking,
  setUpDeparture,
} from './builders.ts';
import type { TestServer, TestUser } from './testServer.ts';
import { setUpTrip } from './trips.ts';

/** The hold ends 24 hours after the test's start time. */
export function buildStaffBookingRequest(departure, overrides = {}) {
  return buildBookingRequest(departure, {
    holdExpiresAt: '2027-03-02T04:30:00Z',
    ...overrides,
  });
}

export function createTestStaffBooking(
  staff: TestUser,
  departure,
  overrides = {},
) {
  return readBody(
    staff.post(
      '/staff/bookings',
      buildStaffBookingRequest(departure, overrides),
    ),
  );
}

export function recordCashPayment(
  staff: TestUser,
  booking,
  amountPaise: number,
  overrides = {},
) {
  return readBody(
    staff.post(`/staff/bookings/${booking.id}/payments`, {
      method: 'cash',
      amountPaise,
      ...overrides,
    }),
  );
}

/** Enters a phone booking and records ₹5,200, the standard advance, in cash. */
export async function createPaidStaffBooking(
  staff: TestUser,
  departure,
  overrides = {},
) {
  const booking = await createTestStaffBooking(staff, departure, overrides);
  return recordCashPayment(staff, booking, 5_200_00);
}

export function requestVoid(
  staff: TestUser,
  payment,
  reason = 'Wrong booking',
) {
  return staff.post(`/staff/payments/${payment.id}/void`, { reason });
}

/** Records cash and voids it; returns the booking afterwards. */
export async function recordAndVoidCash(
  staff: TestUser,
  booking,
  amountPaise: number,
) {
  const { payments } = await recordCashPayment(staff, booking, amountPaise);
  return readBody(requestVoid(staff, payments.at(-1)));
}

export function cancelAsOperator(staff: TestUser, booking, overrides = {}) {
  return readBody(
    staff.post(`/bookings/${booking.id}/cancel`, {
      cancelledBy: 'operator',
      ...overrides,
    }),
  );
}

export function requestUndo(
  staff: TestUser,
  booking,
  expectedStatus: string,
  reason = 'Wrong booking',
) {
  return staff.post(`/staff/bookings/${booking.id}/stage/undo`, {
    expectedStatus,
    reason,
  });
}

/** Starts a server with one departure, a traveller and a staff member. */
export async function setUpStaffDeparture(departureOverrides = {}) {
  const fixture = await setUpDeparture(departureOverrides);
  return { ...fixture, staff: await fixture.server.signInStaff() };
}

/** Starts a server with a traveller's booking that staff moved through `statuses`. */
export async function setUpProgressedBooking(statuses: string[]) {
  const fixture = await setUpTrip();
  await moveTestBooking(fixture.server, fixture.booking, statuses);
  return fixture;
}

/** Copies a booking and its payments with the same timestamps, and reserves no seats. */
export async function insertBookingCopies(
  server: TestServer,
  booking,
  copyCount: number,
) {
  const bookingColumns = `user_id, departure_id, package_title, day_count, travellers,
    lead_phone, search_text, total_paise, advance_paise, paid_paise, balance_due_date,
    refund_policy, progress, hold_expires_at, source, created_by, created_at`;
  const paymentColumns = `purpose, payer_name, amount_paise, wallet_debit_paise, method,
    status, succeeded_at, created_at`;
  await server.context.pool.query(
    `WITH copies AS (
      INSERT INTO bookings (code, ${bookingColumns})
      SELECT code || generate_series(1, $2), ${bookingColumns} FROM bookings WHERE id = $1
      RETURNING id
    ), travellers AS (
      INSERT INTO booking_travellers (booking_id, position, name, has_bed)
      SELECT copies.id, position, name, has_bed
      FROM copies, booking_travellers WHERE booking_id = $1
    ), terms AS (
      INSERT INTO booking_terms
      SELECT (jsonb_populate_record(booking_terms, jsonb_build_object('booking_id', copies.id))).*
      FROM copies, booking_terms WHERE booking_id = $1
    ), payment_copies AS (
      INSERT INTO payments (id, provider_ref, checkout_token, booking_id, ${paymentColumns})
      SELECT gen_random_uuid(), gen_random_uuid(), gen_random_uuid(), copies.id, ${paymentColumns}
      FROM copies, payments WHERE booking_id = $1
      RETURNING *
    )
    INSERT INTO ledger_entries
      (booking_id, kind, channel, amount_paise, moved_on, payment_id, created_at)
    SELECT booking_id, 'payment', method, amount_paise, created_at::date, id, created_at
    FROM payment_copies`,
    [booking.id, copyCount],
  );
}

export function fetchActivity(staff, booking) {
  return readBody(staff.get(`/staff/bookings/${booking.id}/activity`));
}
