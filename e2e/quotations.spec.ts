import { waitUntilStored } from './support/accountActions';
import {
  findText,
  launchApp,
  openTab,
  openTracker,
  pressButton,
  readSharedText,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { goOffline } from './support/network';
import { getDateInDays, STAFF_EMAIL } from './support/scenario';

const PACKAGE_TITLE = 'Winter in Kashmir';

test('an enquiry from the site becomes a paid booking whose pass opens offline', async ({
  browser,
  page,
  scenario,
  server,
  openSecondPhone,
}) => {
  test.slow();
  const travelPackage = await scenario.createPackage({
    title: PACKAGE_TITLE,
    pricePerPersonPaise: undefined,
    tiers: [
      { name: 'Deluxe', pricePerPersonPaise: 13_500_00 },
      { name: 'Premium', pricePerPersonPaise: 15_250_00 },
      { name: 'Luxury', pricePerPersonPaise: 20_500_00 },
    ],
  });
  const sitePage = await browser.newPage({ javaScriptEnabled: false });

  await test.step('the customer asks on the site', async () => {
    await sitePage.goto(travelPackage.shareUrl);
    await sitePage.getByLabel('Your name').fill('Neha Sethi');
    await sitePage.getByLabel('Mobile number').fill('98111 22334');
    await sitePage.getByLabel('Start date').fill(getDateInDays(60));
    await sitePage.getByLabel('Travellers').fill('2');
    await pressButton(sitePage, 'Ask for a quote');
    await expect(sitePage.getByText('Enquiry sent')).toBeVisible();
  });

  const staffPage = await openSecondPhone();
  const message =
    await test.step('staff send three tiers in four taps', async () => {
      await signIn(staffPage, STAFF_EMAIL);
      await openTab(staffPage, 'Inbox');
      await openTab(staffPage, 'Enquiries');
      await pressButton(staffPage, 'Make a quote');
      return readSharedText(staffPage, 'Send another way');
    });

  await test.step('the customer pays the advance of one option', async () => {
    await sitePage.goto(message.split(' ').at(-1));
    await sitePage.getByLabel('Premium · ₹30,500').check();
    await pressButton(sitePage, 'Reserve with ₹6,100');
    await pressButton(sitePage, 'Succeed');
    await expect(sitePage.getByText('₹24,400').first()).toBeVisible();
  });

  await test.step('the enquiry is won', async () => {
    await staffPage.getByRole('radio', { name: 'Won' }).click();
    await expect(findText(staffPage, 'Neha Sethi')).toBeVisible();
  });

  await test.step('the customer adds the trip to the app', async () => {
    const claimLink = await sitePage
      .getByRole('link', { name: 'Add this trip to the app' })
      .getAttribute('href');
    await sitePage.close();
    await signIn(page, 'neha.sethi@example.com');
    await page.goto(claimLink.slice(claimLink.indexOf('/claim/')));
    await pressButton(page, 'Add to my trips');
    await waitUntilStored(page, 'savedAccount', 'A shikara ride at sunset.');
  });

  await goOffline(page, server);
  await launchApp(page);
  await openTracker(page, PACKAGE_TITLE);
  await pressButton(page, /^Trip pass/);

  await expect(findText(page, /^You're offline/)).toBeVisible();
  await expect(findText(page, /Neha Sethi/).first()).toBeVisible();
  await expect(findText(page, /Houseboat on Dal Lake/)).toBeVisible();
});
