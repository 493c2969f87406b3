import type { Page } from '@playwright/test';
import { findText, openTab, pressButton, signIn } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { STAFF_EMAIL } from '../support/scenario';
import { captureScreen } from './capture';
import { captureStaffStates } from './captureStaffStates';

const MEMBER_EMAIL = 'asha.koul@example.com';

async function openAuditLog(page: Page) {
  await openTab(page, 'More');
  await pressButton(page, /^Audit log/);
}

async function captureWithText(
  page: Page,
  text: string | RegExp,
  name: string,
) {
  await expect(findText(page, text).first()).toBeVisible();
  await captureScreen(page, `managers/${name}`);
}

/** A member records cash and edits the package, and the manager corrects the payment. */
async function createHistory(scenario) {
  const member = await scenario.signIn(MEMBER_EMAIL);
  await scenario.staff.post('/staff/members', { email: MEMBER_EMAIL });
  const booking = await scenario.createPaidBooking();
  const { payments } = await member.post(
    `/staff/bookings/${booking.id}/payments`,
    { method: 'cash', amountPaise: 5_000_00 },
  );
  await member.patch(`/staff/packages/${booking.packageId}`, {
    pricePerPersonPaise: 13_500_00,
    featured: true,
    itinerary: [
      {
        day: 1,
        text: 'Meet your driver at Srinagar airport, then cross Dal Lake by shikara to your houseboat.',
      },
    ],
  });
  await scenario.staff.patch(`/staff/payments/${payments.at(-1).id}`, {
    method: 'direct_upi',
    reason: 'It came by UPI',
  });
  return booking;
}

test('the audit log', async ({ page, scenario }) => {
  await createHistory(scenario);
  await signIn(page, STAFF_EMAIL);
  await openAuditLog(page);
  await captureWithText(page, /^Payment of ₹5,000 corrected/, '01-log');
  await pressButton(page, /^Package edited/);
  await captureWithText(page, 'Open the package', '02-entry');
  await pressButton(page, 'All changes by Asha Koul');
  await pressButton(page, 'Filter by person');
  await captureWithText(page, 'Everyone', '03-people');
  await page.getByRole('radio', { name: /^Asha Koul/ }).click();
  await page.getByRole('radio', { name: 'Trips' }).click();
  await captureWithText(page, 'No changes match', '04-no-match');
});

test('the first day of a manager', async ({ page }) => {
  await signIn(page, STAFF_EMAIL);
  await openAuditLog(page);
  await captureWithText(page, 'No changes yet', '05-empty');
  await pressButton(page, 'Back');
  await pressButton(page, /^Staff members/);
  await pressButton(page, /\(you\)/);
  await captureWithText(page, "You're the only manager", '06-last-manager');
});

test('the states of the audit log', async ({ page, server, scenario }) => {
  await createHistory(scenario);
  await captureStaffStates(page, server, [
    {
      name: 'audit-log',
      requestPath: /^\/staff\/audit-events/,
      openScreen: () => openAuditLog(page),
      loadedText: 'Payment of ₹5,000 corrected',
    },
  ]);
});

test("a member's screens", async ({ page, scenario }) => {
  const booking = await createHistory(scenario);
  await scenario.staff.post(`/bookings/${booking.id}/cancel`, {});
  await signIn(page, MEMBER_EMAIL);
  await openTab(page, 'More');
  await captureWithText(page, /^Only a manager can change/, '07-member-more');
  await pressButton(page, /^Staff members/);
  await captureWithText(page, /^Only a manager can add/, '08-member-staff');
  await pressButton(page, 'Back');
  await pressButton(page, /^Refunds/);
  await captureWithText(page, 'The policy returns', '09-member-refunds');
  await pressButton(page, new RegExp(booking.code));
  await findText(page, /^Only a manager can correct/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'managers/10-member-booking');
  await page.goto('/staff/deletion-requests');
  await captureWithText(page, /Ask Staff\.$/, '11-managers-only');
});
