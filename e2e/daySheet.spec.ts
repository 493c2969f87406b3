import { waitUntilStored } from './support/accountActions';
import {
  findButton,
  findLabel,
  findText,
  launchApp,
  pressButton,
  readSharedText,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { goOffline } from './support/network';
import { enterCosts, setUpPartySales } from './support/peakDay';
import { getDateInDays, STAFF_EMAIL } from './support/scenario';

test("tomorrow's day sheet opens after a cold start without a network, and shares a duty", async ({
  page,
  server,
  scenario,
}) => {
  const sellParty = await setUpPartySales(scenario);
  await sellParty(0, { startsInDays: 1 });
  await signIn(page, STAFF_EMAIL);
  await waitUntilStored(page, 'savedDaySheets', getDateInDays(3));
  await waitUntilStored(page, 'savedDaySheets', 'arriving');

  await goOffline(page, server);
  await launchApp(page);
  await pressButton(page, /^Day sheet/);
  await page
    .getByRole('tab', { name: /^\w+day \d/ })
    .nth(2)
    .click();

  await expect(findText(page, 'Collect ₹21,600')).toBeVisible();
  await expect(findText(page, 'Chinar Court · 1 room')).toBeVisible();
  expect(await readSharedText(page, 'Send duty to Imran Lone')).toContain(
    '+91 98765 43100',
  );
});

test('an arrival pays and starts from the day sheet, and its booking shows the margin', async ({
  page,
  scenario,
}) => {
  const sellParty = await setUpPartySales(scenario);
  const { reservations } = await sellParty(0);
  await enterCosts(scenario, reservations);
  await signIn(page, STAFF_EMAIL);
  await pressButton(page, /Next: Rohit Verma/);

  await pressButton(page, 'Record a payment from Rohit Verma');
  await page.getByRole('radio', { name: 'Cash' }).click();
  await page.getByRole('radio', { name: 'All ₹21,600' }).click();
  await pressButton(page, 'Record ₹21,600');
  await expect(findText(page, 'Collect ₹21,600')).toBeHidden();
  await pressButton(page, 'Start trip');

  await expect(findText(page, 'Started')).toBeVisible();
  await expect(findButton(page, 'Complete trip')).toBeHidden();
  await pressButton(page, /^Rohit Verma \+ 1/);
  await expect(findLabel(page, 'Margin: ₹3,014.29')).toBeVisible();
});
