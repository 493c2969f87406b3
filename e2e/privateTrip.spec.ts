import {
  fillBookingForm,
  findLabel,
  findText,
  openBookingForm,
  payAtCheckout,
  pressButton,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';
import {
  addChild,
  createPrivatePackage,
  findDay,
  findRadio,
} from './support/privateTrips';
import { getDateInDays, STAFF_EMAIL } from './support/scenario';

const FIRST_DATE = getDateInDays(30);

test('a family books its own date with an add-on, and pays the advance', async ({
  page,
  scenario,
}) => {
  await createPrivatePackage(scenario);
  await signIn(page);
  await openBookingForm(page, 'Winter in Kashmir');

  await addChild(page, 9);
  await addChild(page, 4);
  await expect(findDay(page, FIRST_DATE)).toHaveAccessibleName(/₹33,000$/);
  await findDay(page, FIRST_DATE).click();
  await pressButton(page, 'Continue');
  await findLabel(page, 'Mobile number').fill('98765 43210');
  await findLabel(page, 'Traveller 2').fill('Meera Sharma');
  await findLabel(page, 'Child 1 · 9 years').fill('Kabir Sharma');
  await findLabel(page, 'Child 2 · 4 years').fill('Tara Sharma');
  await pressButton(page, 'Continue');
  await page.getByRole('checkbox', { name: /Gondola/ }).click();
  await expect(findLabel(page, 'Gondola × 3: ₹6,750')).toBeVisible();
  await payAtCheckout(page, 'Pay advance ₹7,950');

  const traveller = await scenario.signIn();
  await expect
    .poll(async () => (await traveller.get('/bookings')).items)
    .toMatchObject([
      { status: 'advance_paid', startDate: FIRST_DATE, totalPaise: 39_750_00 },
    ]);
});

test('a day that fills during the review offers its waitlist', async ({
  page,
  scenario,
}) => {
  const travelPackage = await createPrivatePackage(scenario);
  await signIn(page);
  await openBookingForm(page, 'Winter in Kashmir');
  await findDay(page, FIRST_DATE).click();
  await fillBookingForm(page);
  const rival = await scenario.signIn('rival@example.com');
  await scenario.createBooking(
    rival,
    {},
    { packageId: travelPackage.id, startDate: FIRST_DATE },
  );

  await pressButton(page, 'Pay advance ₹5,400');
  await pressButton(page, 'Tell me when seats open');

  await expect(
    findText(page, "You're on the waitlist for 2 seats."),
  ).toBeVisible();
});

test('staff sell an unlisted date in 8 taps, with the price before any name', async ({
  page,
  scenario,
}) => {
  await createPrivatePackage(scenario);
  await signIn(page, STAFF_EMAIL);

  await pressButton(page, 'New booking');
  await findText(page, 'Winter in Kashmir').click();
  await findRadio(page, /^Luxury/).click();
  await findDay(page, FIRST_DATE).click();
  await expect(findText(page, '₹41,000 in all, ₹8,200 now')).toBeVisible();
  await pressButton(page, 'Continue');
  await findLabel(page, 'Lead traveller').fill('Imran Wani');
  await findLabel(page, 'Mobile number').fill('98765 43219');
  await pressButton(page, 'Book 2 seats');

  await expect(findText(page, /^Booked as PM-/)).toBeVisible();
});
