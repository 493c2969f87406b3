import { formatDate } from '../src/utils/dates';
import {
  fillBookingForm,
  findButton,
  findLabel,
  findText,
  launchApp,
  openBookingForm,
  openTab,
  openTracker,
  payAtCheckout,
  pressButton,
  signIn,
  submitSignIn,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { getDateInDays, STAFF_EMAIL } from './support/scenario';

test('acceptance 1, booking amounts: two travellers see the total, the advance and the due date', async ({
  page,
  scenario,
}) => {
  await scenario.createDeparture({
    seatsTotal: 4,
    startDate: getDateInDays(60),
  });
  const expectedDueDate = formatDate(getDateInDays(53));
  await signIn(page);

  await openBookingForm(page);
  await fillBookingForm(page);

  await expect(findLabel(page, 'Total (₹12,999 × 2): ₹25,998')).toBeVisible();
  await expect(findLabel(page, 'Pay now (20% advance): ₹5,200')).toBeVisible();
  await expect(
    findLabel(page, `Balance, due ${expectedDueDate}: ₹20,798`),
  ).toBeVisible();
});

test('acceptance 2, seat limit: the server refuses two travellers for the last seat', async ({
  page,
  scenario,
}) => {
  const departure = await scenario.createDeparture({ seatsTotal: 3 });
  await signIn(page);
  await openBookingForm(page);
  await fillBookingForm(page);
  await scenario.createBooking(
    await scenario.signIn('sana@example.com'),
    departure,
  );

  await pressButton(page, 'Pay advance ₹5,200');

  await expect(findText(page, 'Only 1 seats left')).toBeVisible();
});

test('acceptance 3, hold expiry: an unpaid booking expires and its seats return', async ({
  page,
  scenario,
}) => {
  await scenario.createBooking(
    await scenario.signIn(),
    await scenario.createDeparture({ seatsTotal: 4 }),
  );
  await signIn(page);
  await openTab(page, 'Explore');
  await expect(findText(page, '2 seats left')).toBeVisible();
  await openTracker(page);

  await scenario.advanceClock(15 * 60);

  await expect(findText(page, 'Hold expired')).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Explore');
  await expect(findText(page, '4 seats left')).toBeVisible();
});

test('acceptance 4, advance paid: paying in the sandbox leads to a tracker at advance paid', async ({
  page,
  scenario,
}) => {
  await scenario.createDeparture();
  await signIn(page);
  await openBookingForm(page);
  await fillBookingForm(page);

  await payAtCheckout(page, 'Pay advance ₹5,200');

  await expect(findLabel(page, /^Advance paid, done/)).toBeVisible();
  await expect(findLabel(page, 'Paid: ₹5,200')).toBeVisible();
});

test("a status change by staff appears live on the traveller's tracker", async ({
  page,
  scenario,
  openSecondPhone,
}) => {
  await scenario.createPaidBooking();
  await signIn(page);
  await openTracker(page);
  const staffPage = await openSecondPhone();
  await signIn(staffPage, STAFF_EMAIL);
  await openTab(staffPage, 'Bookings');

  await pressButton(staffPage, 'Confirm booking');

  await expect(findLabel(page, /^Confirmed, done/)).toBeVisible();
});

test('a failed payment can be tried again', async ({ page, scenario }) => {
  await scenario.createDeparture();
  await signIn(page);
  await openBookingForm(page);
  await fillBookingForm(page);
  await payAtCheckout(page, 'Pay advance ₹5,200', 'Fail');

  await payAtCheckout(page, 'Try again');

  await expect(findLabel(page, 'Paid: ₹5,200')).toBeVisible();
});

test('an unpaid booking can be paid after a restart', async ({
  page,
  scenario,
}) => {
  await scenario.createDeparture();
  await signIn(page);
  await openBookingForm(page);
  await fillBookingForm(page);
  await payAtCheckout(page, 'Pay advance ₹5,200', 'Fail');

  await launchApp(page);
  await openTracker(page);
  await pressButton(page, 'Pay advance');
  await payAtCheckout(page, 'Pay ₹5,200');

  await expect(findLabel(page, /^Advance paid, done/)).toBeVisible();
});

test('a guest who taps Book signs in and continues to the form', async ({
  page,
  scenario,
}) => {
  await scenario.createDeparture();
  await launchApp(page);
  await pressButton(page, 'Browse first');
  await openBookingForm(page);

  await submitSignIn(page);

  await expect(findText(page, 'Step 1 of 3')).toBeVisible();
});

test('the balance is paid from the tracker, partly from the wallet', async ({
  page,
  scenario,
}) => {
  await scenario.createPaidBooking();
  await signIn(page);
  await openTracker(page);

  await pressButton(page, 'Pay balance');
  await payAtCheckout(page, 'Pay ₹20,694');

  await expect(findLabel(page, 'Paid: ₹25,998')).toBeVisible();
  await expect(findButton(page, 'Pay balance')).toBeHidden();
});

test('a cancelled booking shows its refund through to the end', async ({
  page,
  scenario,
}) => {
  await scenario.createPaidBooking();
  await signIn(page);
  await openTracker(page);
  await pressButton(page, 'Cancel booking');
  await pressButton(page, 'Yes, cancel booking');
  await expect(findText(page, 'Awaiting approval')).toBeVisible();

  const { items } = await scenario.staff.get('/staff/refunds');
  await scenario.staff.post(`/staff/refunds/${items[0].id}/approve`);

  await expect(findLabel(page, /^Money returned, done/)).toBeVisible();
  await expect(
    findLabel(page, 'To the account that paid: ₹5,200'),
  ).toBeVisible();
});

test("the tracker downloads the booking's receipt", async ({
  page,
  scenario,
}) => {
  const { code } = await scenario.createPaidBooking();
  await signIn(page);
  await openTracker(page);
  const downloadStarted = page.waitForEvent('download');

  await pressButton(page, /Receipt/);

  expect((await downloadStarted).suggestedFilename()).toBe(
    `receipt-${code}.pdf`,
  );
});
