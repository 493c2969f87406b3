import { expect, test } from './support/fixtures';

test("the dev server's pages link to Expo Go", async ({ page, scenario }) => {
  const travelPackage = await scenario.createPackage();

  await page.goto(travelPackage.shareUrl);

  await expect(
    page.getByRole('link', { name: 'Open in the app' }),
  ).toHaveAttribute('href', /^exp:\/\/[^/]+:\d+\/--\/packages\/[\w-]+$/);
});
