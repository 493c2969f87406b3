import type { Page } from '@playwright/test';
import {
  findLabel,
  findText,
  openTab,
  pressButton,
  signIn,
} from '../support/actions';
import { test } from '../support/fixtures';
import { hindi } from '../support/hindi';
import { addChild, findFirstOpenDay, findRadio } from '../support/privateTrips';
import { STAFF_EMAIL } from '../support/scenario';
import { captureLargeText, captureScreen } from './capture';

const TITLE = 'Winter in Kashmir';

test.use({ demoData: true });

async function captureAt(page: Page, name: string, text: string | RegExp) {
  await findText(page, text)
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, `private-trip/${name}`);
}

test('a family books a private trip', async ({ page }) => {
  await signIn(page);
  await openTab(page, 'Explore');
  await page
    .getByPlaceholder(/./)
    .filter({ visible: true })
    .first()
    .fill(TITLE);
  await findText(page, TITLE).last().click();
  await findText(page, 'Where you stay').waitFor();
  await captureScreen(page, 'private-trip/01-package');
  await captureAt(page, '02-stays', 'These hotels, or similar ones.');
  await pressButton(page, 'Book');
  await pressButton(page, 'Next month');
  await findFirstOpenDay(page).click();
  await findText(page, /^Reserve with/).waitFor();
  await captureScreen(page, 'private-trip/03-calendar');
  await captureLargeText(page, 'private-trip/03-calendar');
  await pressButton(page, 'More children');
  await captureAt(page, '04-age', 'How old is child 1?');
  await findRadio(page, '9 years').click();
  await addChild(page, 4);
  await captureAt(page, '05-children', 'Adults');
  await pressButton(page, /1 room/);
  await captureAt(page, '06-rooms', 'Hotels and rooms');
  await pressButton(page, 'Done');
  await pressButton(page, 'Continue');
  await findLabel(page, 'Mobile number').fill('98765 43210');
  await findLabel(page, 'Traveller 2').fill('Meera Sharma');
  await findLabel(page, 'Child 1 · 9 years').fill('Kabir Sharma');
  await findLabel(page, 'Child 2 · 4 years').fill('Tara Sharma');
  await pressButton(page, 'Continue');
  await page.getByRole('checkbox').first().click();
  await captureAt(page, '07-add-ons', 'Add to your trip');
  await captureAt(page, '08-lines', 'Total');
});

test('staff book a group on an unlisted date', async ({ page }) => {
  await signIn(page, STAFF_EMAIL);
  await pressButton(page, 'New booking');
  await findLabel(page, 'Search packages').fill(TITLE);
  await findText(page, TITLE).click();
  for (let count = 2; count < 5; count += 1)
    await pressButton(page, 'More adults');
  await pressButton(page, 'Add 10 more');
  // A start within a week has no advance.
  await pressButton(page, 'Next month');
  await pressButton(page, 'Next month');
  await findFirstOpenDay(page).click();
  await findText(page, /in all, /).waitFor();
  await captureAt(page, '09-staff-date', 'Adults');
  await pressButton(page, 'Agree other payment terms');
  await findRadio(page, 'On arrival').click();
  await captureAt(page, '10-staff-terms', 'Balance, due on arrival');
  await pressButton(page, 'Continue');
  await findLabel(page, 'Lead traveller').fill('Imran Wani');
  await findLabel(page, 'Mobile number').fill('98765 43219');
  await pressButton(page, 'Paste a list of names');
  await findLabel(page, 'Names, one to a line').fill(
    '1. Imran Wani\n\n2. Asma Wani\n3. Zoya Wani',
  );
  await captureAt(page, '11-staff-names', 'Names, one to a line');
  await pressButton(page, 'Fill in 3 names');
  await pressButton(page, 'Book 15 seats');
  await pressButton(page, /^Move to another date/);
  await captureAt(page, '12-move', /everything paid carries over/);
});

test.describe('in Hindi', () => {
  test.use({ locale: 'hi-IN' });

  test('the package page and the booking form', async ({ page }) => {
    await signIn(page);
    await openTab(page, hindi('common.tabExplore'));
    await page
      .getByPlaceholder(/./)
      .filter({ visible: true })
      .first()
      .fill(TITLE);
    await findText(page, TITLE).last().click();
    await captureAt(page, '13-hindi-package', hindi('travelPackage.ownCab'));
    await pressButton(page, hindi('bookingForm.book'));
    await page
      .getByRole('radio', { name: /, ₹/ })
      .filter({ visible: true })
      .last()
      .click();
    await captureAt(page, '14-hindi-calendar', hindi('party.adults'));
    await pressButton(page, hindi('common.continue'));
    await findLabel(page, hindi('party.mobileNumber')).fill('98765 43210');
    await findLabel(page, 'यात्री 2').fill('मीरा शर्मा');
    await pressButton(page, hindi('common.continue'));
    await page.getByRole('checkbox').first().click();
    await captureAt(page, '15-hindi-lines', hindi('party.total'));
  });
});
