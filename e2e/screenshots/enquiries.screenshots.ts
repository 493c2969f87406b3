import type { Page } from '@playwright/test';
import {
  browseAsGuest,
  findLabel,
  findText,
  openTab,
  pressButton,
  signIn,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { getDateInDays, STAFF_EMAIL } from '../support/scenario';
import { openStaffBooking } from '../support/staffBookingActions';
import { registerOperator } from '../support/taxActions';
import { captureLargeText, captureScreen, SMALL_VIEWPORT } from './capture';

const MAX_PAGE_BYTES = 250_000;

async function captureAt(page: Page, name: string, text: string | RegExp) {
  await findText(page, text)
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, `enquiries/${name}`);
}

/** Saves a server page whole at 320 wide, and fails if it scrolls sideways. */
async function captureWholePage(page: Page, name: string) {
  await page.setViewportSize(SMALL_VIEWPORT);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.screenshot({
      path: `screenshots/enquiries/${name}-whole-${colorScheme}.png`,
      fullPage: true,
    });
  }
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(
    SMALL_VIEWPORT.width,
  );
}

async function createPhoneBooking(scenario) {
  const departure = await scenario.createDeparture();
  const booking = await scenario.staff.post('/staff/bookings', {
    departureId: departure.id,
    travellers: 2,
    travellerNames: ['Neha Sethi', 'Karan Sethi'],
    leadPhone: '98111 22334',
    holdExpiresAt: `${getDateInDays(2)}T12:30:00Z`,
  });
  const { url } = await scenario.staff.post(
    `/staff/bookings/${booking.id}/page-link`,
  );
  return { departure, booking, url };
}

async function payAdvanceAndFillPass({ staff }, { booking, departure }) {
  await staff.post(`/staff/bookings/${booking.id}/payments`, {
    method: 'cash',
    amountPaise: 5_200_00,
  });
  await staff.put(`/staff/departures/${departure.id}/voucher`, {
    pickup: { time: '11:05', location: 'Srinagar Airport' },
    driver: { name: 'Imran Lone', phone: '94190 12345' },
    vehicle: 'Innova · JK01 AB 4821',
    stays: [
      {
        name: 'Zabarwan House',
        address: 'Boulevard Road, Srinagar',
        phone: '0194 250 1234',
      },
    ],
    note: 'Bring a warm jacket for the shikara.',
  });
}

test("the booking's page", async ({ page, scenario }) => {
  await registerOperator(scenario.staff);
  const trip = await createPhoneBooking(scenario);
  await page.goto(trip.url);
  await captureScreen(page, 'enquiries/01-page-hold');
  await payAdvanceAndFillPass(scenario, trip);
  await page.reload();
  await captureScreen(page, 'enquiries/02-page');
  await captureWholePage(page, '02-page');
  await page.getByText('Pay a part').click();
  await page.getByLabel(/Amount in rupees/).fill('500');
  await pressButton(page, 'Pay this amount');
  await captureAt(page, '03-page-part', 'Enter at least ₹1,000.');
  await scenario.staff.post(`/bookings/${trip.booking.id}/cancel`, {
    cancelledBy: 'operator',
  });
  await page.goto(trip.url);
  await captureScreen(page, 'enquiries/04-page-cancelled');
});

test.describe('in Hindi', () => {
  test.use({ locale: 'hi-IN' });

  test("the booking's page, within its weight", async ({ page, scenario }) => {
    const trip = await createPhoneBooking(scenario);
    await payAdvanceAndFillPass(scenario, trip);
    await page.goto(trip.url, { waitUntil: 'networkidle' });
    const transferBytes = await page.evaluate(() =>
      performance
        .getEntries()
        .reduce((sum, entry) => sum + (entry.transferSize ?? 0), 0),
    );
    expect(transferBytes).toBeLessThan(MAX_PAGE_BYTES);
    await captureWholePage(page, '05-page-hindi');
    const link = await scenario.staff.post(
      `/staff/bookings/${trip.booking.id}/payment-link`,
    );
    await page.goto(link.url);
    await captureScreen(page, 'enquiries/06-link-hindi');
  });
});

test("the website's form", async ({ page, scenario, server }) => {
  const { id } = await scenario.createPackage();
  await page.goto(`${server.url}/trips/${id}`);
  await page.getByLabel('Your name').fill('Neha Sethi');
  await page.getByLabel('Mobile number').fill('123');
  await pressButton(page, 'Ask for a quote');
  await captureAt(page, '07-site-form', /Enter a mobile number/);
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.screenshot({
    path: 'screenshots/enquiries/07-site-form-1280.png',
  });
  await page.getByLabel('Mobile number').fill('98111 22334');
  await pressButton(page, 'Ask for a quote');
  await captureAt(page, '08-site-sent', 'Enquiry sent');
});

test('a claim', async ({ page, scenario }) => {
  const { url } = await createPhoneBooking(scenario);
  await page.goto(`/claim/${url.split('/').at(-1)}`);
  await captureAt(page, '09-claim', 'Keep your trip in the app');
  await signIn(page);
  await page.goto('/claim/replaced');
  await pressButton(page, 'Add to my trips');
  await captureAt(page, '10-claim-refused', "We couldn't add this trip");
});

test("staff send a booking's page", async ({ page, scenario }) => {
  await createPhoneBooking(scenario);
  await signIn(page, STAFF_EMAIL);
  await openStaffBooking(page, 'Neha Sethi + 1');
  await pressButton(page, /Send their trip page/);
  await captureAt(page, '11-page-link', 'Share another way');
  await pressButton(page, 'Sent to the wrong person?');
  await captureAt(page, '12-page-link-replace', 'Replace the link?');
});

test.describe('with demo data', () => {
  test.use({ demoData: true });

  test('a traveller asks', async ({ page }) => {
    await browseAsGuest(page);
    await openTab(page, 'Explore');
    await page
      .getByRole('searchbox')
      .or(page.getByRole('textbox'))
      .last()
      .fill('ladakh');
    await captureAt(page, '13-no-results', 'Ask us to plan a trip');
    await pressButton(page, 'Ask us to plan a trip');
    await captureScreen(page, 'enquiries/14-ask');
    await captureLargeText(page, 'enquiries/14-ask');
    await findLabel(page, 'Your name').fill('Neha Sethi');
    await findLabel(page, 'Mobile number').fill('9811122334');
    await pressButton(page, 'Send enquiry');
    await captureAt(page, '15-sent', 'Enquiry sent');
  });

  test('staff follow up', async ({ page }) => {
    await signIn(page, STAFF_EMAIL);
    await captureAt(page, '16-today', 'New enquiries');
    await pressButton(page, /New enquiries/);
    await findText(page, 'Farah Khan').waitFor();
    await captureScreen(page, 'enquiries/17-inbox');
    await captureLargeText(page, 'enquiries/17-inbox');
    await findText(page, 'Neha Sethi').click();
    await captureAt(page, '18-enquiry', /From the website/);
    await captureAt(page, '19-enquiry-end', 'Mark as lost');
    await pressButton(page, /Follow up on/);
    await page.getByRole('radio', { name: 'Tomorrow' }).click();
    await captureAt(page, '20-follow-up', 'Save date');
    await pressButton(page, 'Save date');
    await pressButton(page, 'Mark as lost');
    await page.getByRole('radio', { name: 'No reply' }).click();
    await captureAt(page, '21-lost-reason', 'Save as lost');
    await pressButton(page, 'Save as lost');
    await captureAt(page, '22-lost', 'Why it was lost');
    await pressButton(page, 'Back');
    await pressButton(page, 'New enquiry');
    await captureScreen(page, 'enquiries/23-new');
  });
});
