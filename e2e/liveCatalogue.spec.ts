import type { Page } from '@playwright/test';
import {
  browseAsGuest,
  fillBookingForm,
  findButton,
  findText,
  openBookingForm,
  openTab,
  payAtCheckout,
  pressButton,
  signIn,
  submitSignIn,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { delayResponses } from './support/network';

const PUBLIC_CHANGE_OPTIONS = { timeout: 10_000 };

async function openPackageAsGuest(page: Page) {
  await browseAsGuest(page);
  await openTab(page, 'Explore');
  await findText(page, 'Dal Lake Romance').click();
  await expect(findButton(page, 'Book')).toBeVisible();
}

/** Takes a package from ₹20,000 to ₹17,000. */
async function createDeal(scenario) {
  const { id: packageId } = await scenario.createPackage({
    pricePerPersonPaise: 20_000_00,
  });
  await scenario.createDeparture({ packageId });
  return scenario.staff.post('/staff/deals', {
    packageId,
    discountPct: 15,
    startsAt: new Date(Date.now() - 60_000),
    endsAt: new Date(Date.now() + 3_600_000),
  });
}

test('a guest on a slow connection sees the end of a deal within 10 seconds', async ({
  page,
  server,
  scenario,
}) => {
  const deal = await createDeal(scenario);
  await delayResponses(page, `${server.url}/packages/*`, 1_500);
  await openPackageAsGuest(page);
  await expect(findText(page, '₹17,000')).toBeVisible();

  await scenario.staff.post(`/staff/deals/${deal.id}/end`);

  await expect(findText(page, /^₹[\d,]+$/)).toHaveText(
    ['₹20,000'],
    PUBLIC_CHANGE_OPTIONS,
  );
});

test('a deal that ends during the sign-in is announced on the booking form', async ({
  page,
  scenario,
}) => {
  const deal = await createDeal(scenario);
  await openPackageAsGuest(page);
  await pressButton(page, 'Book');
  await scenario.staff.post(`/staff/deals/${deal.id}/end`);

  await submitSignIn(page);

  await expect(
    findText(page, 'The price has changed from ₹17,000 to ₹20,000 per person.'),
  ).toBeVisible();
});

test("a guest's seat count follows a booking on another phone, with every response dropped", async ({
  page,
  server,
  scenario,
  openSecondPhone,
}) => {
  await scenario.createDeparture({ seatsTotal: 5 });
  await openPackageAsGuest(page);
  const travellerPage = await openSecondPhone();
  await signIn(travellerPage);
  await openBookingForm(travellerPage);
  await fillBookingForm(travellerPage);
  await page.route(`${server.url}/**`, (route) => route.abort());

  await payAtCheckout(travellerPage, 'Pay advance ₹5,200');

  await expect(findText(page, '3 seats left')).toBeVisible(
    PUBLIC_CHANGE_OPTIONS,
  );
});

test('a quick save and unsave ends unsaved when the save reaches the server late', async ({
  page,
  server,
  scenario,
}) => {
  await scenario.createPackage();
  await signIn(page);
  await openTab(page, 'Explore');
  let releaseSave;
  const saveReleased = new Promise((resolve) => (releaseSave = resolve));
  await page.route(`${server.url}/me/wishlist/*`, async (route) => {
    if (route.request().method() === 'PUT') await saveReleased;
    await route.continue();
  });
  const responses = ['PUT', 'DELETE'].map((method) =>
    page.waitForResponse((response) => response.request().method() === method),
  );

  await pressButton(page, 'Save Dal Lake Romance to wishlist');
  await pressButton(page, 'Remove Dal Lake Romance from wishlist');
  releaseSave();

  await Promise.all(responses);
  const { items } = await (await scenario.signIn()).get('/me/wishlist');
  expect(items).toEqual([]);
});
