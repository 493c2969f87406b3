import type { Locator, Page } from '@playwright/test';
import {
  findButton,
  findText,
  openTracker,
  pressButton,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { delayResponses } from './support/network';
import { STAFF_EMAIL } from './support/scenario';
import { openStaffBooking } from './support/staffBookingActions';

/**
 * Clicks `button`, and the same point again 350 ms after `text` has left the screen. The
 * page makes the second click, so the test runner's load cannot delay it.
 */
async function tapAgainAfterRemoval(page: Page, button: Locator, text: string) {
  const { x, y, width, height } = await button.boundingBox();
  const point = { clientX: x + width / 2, clientY: y + height / 2 };
  await page.mouse.click(point.clientX, point.clientY);
  await page.evaluate(
    async ({ point, text }) => {
      while (document.body.innerText.includes(text))
        await new Promise(requestAnimationFrame);
      await new Promise((resolve) => setTimeout(resolve, 350));
      document
        .elementFromPoint(point.clientX, point.clientY)
        .dispatchEvent(new MouseEvent('click', { ...point, bubbles: true }));
    },
    { point, text },
  );
}

test('a second tap on Confirm booking does not confirm the next customer', async ({
  page,
  scenario,
  server,
}) => {
  const waitingBooking = await scenario.createPaidBooking();
  const firstBooking = await scenario.createPaidBooking();
  await signIn(page, STAFF_EMAIL);
  await pressButton(page, /Ready to confirm/);
  const confirmButtons = findButton(page, 'Confirm booking');
  await expect(confirmButtons).toHaveCount(2);
  await delayResponses(page, `${server.url}/staff/bookings?*`, 1_500);

  await tapAgainAfterRemoval(page, confirmButtons.first(), firstBooking.code);

  await expect(confirmButtons).toBeEnabled();
  expect(
    await scenario.staff.get(`/bookings/${waitingBooking.id}`),
  ).toMatchObject({
    status: 'advance_paid',
  });
});

test('a trip that is 60 days away starts only after a question', async ({
  page,
  scenario,
  openSecondPhone,
}) => {
  await scenario.createPaidBooking();
  const travellerPage = await openSecondPhone();
  await signIn(travellerPage);
  await openTracker(travellerPage);
  await signIn(page, STAFF_EMAIL);
  await openStaffBooking(page, 'Aarav Sharma + 1');
  await pressButton(page, 'Confirm booking');

  await pressButton(page, 'Start trip');

  await expect(
    findText(page, /^It doesn't start until .*, in 60 days$/),
  ).toBeVisible();
  await expect(findButton(travellerPage, 'Cancel booking')).toBeVisible();
});
