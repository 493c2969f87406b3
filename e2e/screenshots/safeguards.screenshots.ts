import pg from 'pg';
import { openProfileRow } from '../support/accountActions';
import { findText, pressButton, signIn } from '../support/actions';
import { test } from '../support/fixtures';
import { getDateInDays, STAFF_EMAIL } from '../support/scenario';
import { openStaffBooking } from '../support/staffBookingActions';
import { captureScreen } from './capture';

/** The fake providers never fail, so these rows stand for their failures. */
async function runSql({ databaseUrl }, statements: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(statements);
  await client.end();
}

test('alerts and a rejected refund', async ({ page, scenario, server }) => {
  const { id } = await scenario.createPaidBooking();
  const { refunds } = await scenario.staff.post(`/bookings/${id}/cancel`, {});
  await runSql(
    server,
    `INSERT INTO dev.gateway_refunds SELECT 'refund_other', provider_ref, 100000 FROM payments;
    INSERT INTO provider_failures VALUES ('payments', 'key', now() - interval '2 hours', now(),
      'Razorpay /orders: received status 401');
    INSERT INTO unmatched_captures (capture_ref, provider_ref, amount_paise, created_at)
    VALUES ('pay_Q8fT2mXkLw91Zb', 'order', 520000, now())`,
  );
  await scenario.staff.post(`/staff/refunds/${refunds[0].id}/approve`, {});
  await scenario.advanceClock(0);
  await signIn(page, STAFF_EMAIL);
  await findText(page, 'Refunds to return').scrollIntoViewIfNeeded();
  await captureScreen(page, 'safeguards/01-today');
  await findText(page, 'Payments are failing').click();
  await findText(page, '₹5,200 has no booking').waitFor();
  await captureScreen(page, 'safeguards/02-alerts');
  await pressButton(page, 'Back');
  await findText(page, 'Refunds to return').click();
  await findText(page, /not on record here/).waitFor();
  await captureScreen(page, 'safeguards/03-rejected-refund');
  await pressButton(page, 'Returned by hand');
  await findText(page, '₹1,000 is already refunded').waitFor();
  await captureScreen(page, 'safeguards/04-already-refunded');
});

test('undoing a move', async ({ page, scenario }) => {
  const { id, packageId } = await scenario.createPaidBooking();
  const target = await scenario.createDeparture({
    packageId,
    startDate: getDateInDays(3),
  });
  await scenario.staff.post(`/bookings/${id}/reschedule`, {
    departureId: target.id,
  });
  await signIn(page, STAFF_EMAIL);
  await openStaffBooking(page, 'Aarav Sharma + 1');
  await findText(page, 'Move to another date').click();
  await findText(page, /Undo the move/).waitFor();
  await captureScreen(page, 'safeguards/05-undo-move');
});

test('a locked reward and a refund that is owed', async ({
  page,
  scenario,
}) => {
  const { id, departureId } = await scenario.createPaidBooking();
  const traveller = await scenario.signIn();
  await traveller.post(`/bookings/${id}/cancel`, {});
  const friend = await scenario.signIn('friend@example.com', {
    referralCode: traveller.user.referralCode,
  });
  await scenario.payBooking(
    friend,
    await scenario.createBooking(friend, { id: departureId }),
  );
  await signIn(page);
  await openProfileRow(page, 'Rewards');
  await findText(page, /yours to spend from/).waitFor();
  await captureScreen(page, 'safeguards/06-locked-reward');
  await pressButton(page, 'Back');
  await openProfileRow(page, 'Delete account');
  await findText(page, 'We still owe you a refund').waitFor();
  await captureScreen(page, 'safeguards/07-refund-owed');
});
