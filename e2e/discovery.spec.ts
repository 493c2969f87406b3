import {
  browseAsGuest,
  findButton,
  findLabel,
  findText,
  launchApp,
  openTab,
  pressButton,
  signIn,
  submitSignIn,
} from './support/actions';
import { expect, test } from './support/fixtures';

const MAX_HOME_LOAD_BYTES = 300_000;

test('acceptance 9, flash deal expiry: the countdown reaches zero and the price reverts', async ({
  page,
  scenario,
}) => {
  const { packageId } = await scenario.createDeparture();
  await page.clock.install();
  await launchApp(page);
  await expect(findButton(page, 'Browse first')).toBeVisible();
  await scenario.staff.post('/staff/deals', {
    packageId,
    discountPct: 10,
    startsAt: new Date(),
    endsAt: new Date(Date.now() + 60_000),
  });
  await pressButton(page, 'Browse first');
  await findText(page, /^10% off · ends in 0[01]:\d\d$/).click();
  await expect(findText(page, 'Reserve with ₹2,340')).toBeVisible();

  await scenario.advanceClock(60);
  await page.clock.fastForward(60_000);

  await expect(findText(page, 'Reserve with ₹2,600')).toBeVisible();
  await expect(findText(page, /^₹[\d,.]+$/)).toHaveText(['₹12,999']);
  await expect(findText(page, /ends in/)).toBeHidden();
});

test('acceptance 10, budget calculator: ₹20,000 for two lists only packages up to ₹10,000 each', async ({
  page,
  scenario,
}) => {
  await scenario.createPackage({
    title: 'Over Budget',
    pricePerPersonPaise: 10_001_00,
  });
  await scenario.createPackage({
    title: 'Exact Budget',
    pricePerPersonPaise: 10_000_00,
  });
  await scenario.createPackage({
    title: 'Under Budget',
    pricePerPersonPaise: 6_999_00,
  });
  await browseAsGuest(page);
  await openTab(page, 'Budget');
  await page.getByRole('radio', { name: '₹50k' }).click();
  await expect(findText(page, '3 trips fit')).toBeVisible();

  await findLabel(page, 'Total for everyone').fill('20,000');

  await expect(findText(page, '2 trips fit')).toBeVisible();
  await expect(
    findButton(page, /Under Budget.*₹13,998.*₹6,002 to spare/),
  ).toBeVisible();
  await expect(findText(page, 'Exact Budget')).toBeVisible();
  await expect(findText(page, 'Over Budget')).toBeHidden();
});

test("Home's search card opens a search that is ready for typing", async ({
  page,
  scenario,
}) => {
  await scenario.createPackage();
  await scenario.createPackage({
    title: 'Snow Escape',
    destinationIds: ['gulmarg'],
  });
  await browseAsGuest(page);
  await pressButton(page, 'Search trips');
  await expect(page.getByRole('searchbox')).toBeFocused();

  await page.keyboard.type('gulmarg');

  await expect(findText(page, '1 package')).toBeVisible();
  await expect(findText(page, 'Snow Escape')).toBeVisible();
});

test("a guest's heart tap saves the package after sign-in", async ({
  page,
  scenario,
}) => {
  await scenario.createPackage();
  await browseAsGuest(page);
  await openTab(page, 'Explore');
  await pressButton(page, 'Save Dal Lake Romance to wishlist');

  await submitSignIn(page);

  await openTab(page, 'Home');
  await pressButton(page, 'Wishlist');
  await expect(
    findButton(page, 'Remove Dal Lake Romance from wishlist'),
  ).toBeVisible();
});

test('the Dal Lake and Srinagar pins do not overlap on a small phone', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await browseAsGuest(page);

  await pressButton(page, 'Map');
  await pressButton(page, 'Dal Lake pin');

  const dalLakeBox = await findButton(page, 'Dal Lake pin').boundingBox();
  const srinagarBox = await findButton(page, 'Srinagar pin').boundingBox();
  expect(dalLakeBox.y + dalLakeBox.height).toBeLessThan(srinagarBox.y);
});

test.describe('with the demo catalogue', () => {
  test.use({ demoData: true });

  test('the first Home load transfers less than 300 kB from the server', async ({
    page,
    server,
  }) => {
    const responseSizes = [];
    page.on(
      'requestfinished',
      (request) =>
        request.url().startsWith(server.url) &&
        responseSizes.push(request.sizes()),
    );

    await signIn(page);
    await expect(findText(page, 'Kashmir in motion')).toBeAttached();
    await expect(findText(page, 'Your next trip')).toBeVisible();
    await page.waitForFunction(() =>
      [...document.images].every((image) => image.complete),
    );

    const totalBytes = (await Promise.all(responseSizes)).reduce(
      (sum, size) => sum + size.responseHeadersSize + size.responseBodySize,
      0,
    );
    test.info().annotations.push({
      type: 'totalBytes',
      description: String(totalBytes),
    });
    expect(totalBytes).toBeLessThan(MAX_HOME_LOAD_BYTES);
  });
});
