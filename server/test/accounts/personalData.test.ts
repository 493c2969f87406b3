import { secondsInDay } from 'date-fns/constants';
import { expect, test } from 'vitest';
import { notifyUser } from '../../src/modules/notifications/sendPush.ts';
import { readBody } from '../support/serverClient.ts';
import {
  createCompletedBooking,
  createTestBooking,
  createTestDeparture,
  createTestPackage,
  HOLD_SECONDS,
  moveTestBooking,
  payTestBooking,
} from '../support/builders.ts';
import { setUpChat } from '../support/chat.ts';
import { splitTestAdvance } from '../support/money.ts';
import { recordPushes } from '../support/push.ts';
import { postEnquiry } from '../support/enquiries.ts';
import { openQuotationPage } from '../support/quotations.ts';
import { postReview } from '../support/reviews.ts';
import { requestVoid } from '../support/staffBuilders.ts';
import type { TestServer } from '../support/testServer.ts';
import { changeTestBooking } from '../support/changes.ts';
import { saveTestArrival } from '../support/reservations.ts';

const PERSONAL_TEXT = 'Aarav Sharma, 9876543210, aarav.sharma@example.com';
const PERSONAL_DATA_PATTERN = 'aarav|sharma|9876543210';

async function listMatchingTables(
  { context: { pool } }: TestServer,
  pattern: string,
) {
  const { rows: tables } = await pool.query(`
    SELECT format('%I.%I', schemaname, tablename)::regclass::text AS name FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`);
  const tableNames = [];
  for (const { name } of tables) {
    const { rowCount } = await pool.query(
      `SELECT FROM ${name} AS table_row WHERE table_row::text ~* $1`,
      [pattern],
    );
    if (rowCount > 0) tableNames.push(name);
  }
  return tableNames.sort();
}

async function addExpiredQuotedHold({ server, staff, traveller }) {
  const departure = await createTestDeparture(server);
  const enquiry = await readBody(
    postEnquiry(traveller, { name: 'Aarav Sharma', phone: '9876543210' }),
  );
  const quotation = await readBody(
    staff.post(`/staff/enquiries/${enquiry.id}/quotations`, {
      departureId: departure.id,
      travellers: 1,
      options: [
        {
          adjustments: [{ description: PERSONAL_TEXT, amountPaise: -1_000_00 }],
        },
      ],
      days: [{ day: 1, text: PERSONAL_TEXT }],
      note: PERSONAL_TEXT,
    }),
  );
  const page = await openQuotationPage(server, quotation);
  await page.accept({ optionIndex: 0 }).expect(303);
  await server.advanceClock(HOLD_SECONDS);
}

async function addStaffEntries({ server, staff }, booking) {
  const path = `/staff/bookings/${booking.id}`;
  await readBody(
    staff.patch(path, { travellerNames: ['Aarav K Sharma', 'Meera Sharma'] }),
  );
  await changeTestBooking(staff, booking, {
    reason: PERSONAL_TEXT,
    adjustments: [{ description: PERSONAL_TEXT, amountPaise: 1_000_00 }],
    days: [{ day: 2, text: PERSONAL_TEXT }],
  });
  const { payments } = await readBody(
    staff.post(`${path}/payments`, {
      method: 'cash',
      amountPaise: 1_000_00,
      reference: PERSONAL_TEXT,
    }),
  );
  await readBody(requestVoid(staff, payments.at(-1), PERSONAL_TEXT));
  await moveTestBooking(server, booking, ['confirmed']);
  await readBody(
    staff.put(`${path}/voucher-override`, { note: PERSONAL_TEXT }),
  );
  await readBody(saveTestArrival(staff, booking, { flight: 'Aarav by road' }));
  await readBody(
    staff.post(`${path}/stage/undo`, {
      expectedStatus: 'confirmed',
      reason: PERSONAL_TEXT,
    }),
  );
}

async function addCancelledBooking({ server, traveller, staff }) {
  const { id: packageId } = await createTestPackage(server, {
    checklist: ['Photo ID'],
  });
  const departure = await createTestDeparture(server, {
    packageId,
    seatsTotal: 2,
  });
  const booking = await createTestBooking(traveller, departure);
  const path = `/bookings/${booking.id}`;
  await splitTestAdvance(traveller, booking);
  await payTestBooking(traveller, booking);
  await readBody(
    traveller.patch(`${path}/checklist`, {
      text: 'Photo ID',
      isCompleted: true,
    }),
  );
  await readBody(traveller.put(`/waitlist/${departure.id}`, { travellers: 2 }));
  await addStaffEntries({ server, staff }, booking);
  const { refunds } = await readBody(
    traveller.post(`${path}/cancel`, { reason: PERSONAL_TEXT }),
  );
  await readBody(
    staff.post(`/staff/refunds/${refunds[0].id}/approve`, {
      amountPaise: 5_000_00,
      reason: PERSONAL_TEXT,
    }),
  );
}

async function addReviewedBooking({ server, traveller, staff }) {
  const departure = await createTestDeparture(server);
  const booking = await createCompletedBooking(server, traveller, departure);
  const review = await readBody(
    postReview(traveller, booking, { text: PERSONAL_TEXT }),
  );
  await readBody(
    staff.put(`/staff/reviews/${review.id}/reply`, { text: PERSONAL_TEXT }),
  );
  await readBody(staff.post('/me/hidden-authors', { reviewId: review.id }));
  await readBody(traveller.put(`/me/wishlist/${departure.packageId}`));
}

async function addExhaustedPushJob({ server, userId }) {
  const { pool } = server.context;
  await notifyUser(pool, userId, {
    title: 'Update',
    body: PERSONAL_TEXT,
    path: 'chat',
  });
  await pool.query(`
    SELECT graphile_worker.permanently_fail_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))`);
}

/** Starts a server whose traveller has used every feature that stores their data. */
async function setUpUsedAccount() {
  const fixture = await setUpChat();
  const { server, traveller } = fixture;
  await readBody(traveller.patch('/me', { phone: '98765 43210' }));
  await recordPushes(server, traveller);
  await traveller.sendMessage(PERSONAL_TEXT);
  await addExhaustedPushJob(fixture);
  await addExpiredQuotedHold(fixture);
  await addCancelledBooking(fixture);
  await addReviewedBooking(fixture);
  await readBody(traveller.delete('/me'));
  return fixture;
}

test('the scan finds personal data before erasure', async () => {
  const { server } = await setUpUsedAccount();

  const tableNames = await listMatchingTables(server, PERSONAL_DATA_PATTERN);

  expect(tableNames).toEqual([
    'audit_events',
    'booking_arrivals',
    'booking_lines',
    'booking_status_changes',
    'booking_terms',
    'booking_travellers',
    'bookings',
    'chat_messages',
    'enquiries',
    expect.stringMatching(/^graphile_worker\./),
    'identities',
    'ledger_entries',
    'payments',
    'quotations',
    'refunds',
    'reviews',
    'split_shares',
    'users',
    'voucher_overrides',
  ]);
});

test("no table holds an erased user's name, email or phone", async () => {
  const { server } = await setUpUsedAccount();

  await server.advanceClock(14 * secondsInDay);

  expect(await listMatchingTables(server, PERSONAL_DATA_PATTERN)).toEqual([]);
});

test("only financial and audit records still refer to an erased user's id", async () => {
  const { server, userId } = await setUpUsedAccount();

  await server.advanceClock(14 * secondsInDay);

  expect(await listMatchingTables(server, userId)).toEqual([
    'audit_events',
    'booking_status_changes',
    'bookings',
    'payments',
    'users',
    'wallet_entries',
  ]);
});

test("an erased user's checklist progress is deleted", async () => {
  const { server } = await setUpUsedAccount();

  await server.advanceClock(14 * secondsInDay);

  expect(await listMatchingTables(server, 'Photo ID')).toEqual([
    'audit_events',
    'packages',
  ]);
});

test("an erased user's booking keeps its log of staff changes", async () => {
  const { server } = await setUpUsedAccount();

  await server.advanceClock(14 * secondsInDay);

  expect(await listMatchingTables(server, 'Names corrected')).toEqual([
    'audit_events',
  ]);
});
