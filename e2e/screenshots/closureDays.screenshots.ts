import {
  findLabel,
  findText,
  launchApp,
  openTab,
  openTracker,
  pressButton,
  signIn,
} from '../support/actions';
import {
  createSonmargTrip,
  openAdvisories,
  SONMARG_CLOSURE,
} from '../support/closures';
import { expect, test } from '../support/fixtures';
import { getDateInDays, STAFF_EMAIL } from '../support/scenario';
import { captureScreen } from './capture';

const PILGRIM_NAMES = [
  'Aarav Sharma',
  'Meera Sharma',
  'Shanti Devi',
  'Om Prakash Sharma',
  'Kabir Bhat',
  'Zoya Bhat',
];

async function captureWithText(page, text: string | RegExp, name: string) {
  await expect(findText(page, text)).toBeInViewport();
  await captureScreen(page, `closure-days/${name}`);
}

test('replacing a closed day', async ({ page, scenario }) => {
  await createSonmargTrip(scenario);
  const { id: packageId } = await scenario.createPackage({
    title: 'Sindh Valley Escape',
    destinationIds: ['sonmarg'],
  });
  const departure = await scenario.createDeparture({
    packageId,
    startDate: getDateInDays(11),
  });
  await scenario.staff.post('/staff/bookings', {
    departureId: departure.id,
    travellers: 4,
    travellerNames: ['Sana Qureshi'],
    leadPhone: '98765 43211',
    holdExpiresAt: `${getDateInDays(2)}T12:00:00+05:30`,
  });
  await scenario.staff.post('/staff/advisories', SONMARG_CLOSURE);
  await signIn(page, STAFF_EMAIL);
  await openAdvisories(page);
  await pressButton(page, /^Sonmarg/);
  await captureWithText(page, 'Replace the day', '01-closure');
  await pressButton(page, /^Replace the day/);
  await captureWithText(page, 'Parties', '02-parties');
  await findLabel(page, 'Heading').fill('Gulmarg');
  await findLabel(page, 'What travellers do instead').fill(
    'The gondola to Kongdoori, then the meadow.',
  );
  await page.getByRole('checkbox', { name: 'Gulmarg' }).click();
  await captureScreen(page, 'closure-days/03-plan');
  await pressButton(page, 'Replace for 1 party');
  await page.getByRole('radio', { name: 'Day replaced 1' }).click();
  await captureWithText(page, 'Aarav Sharma', '04-replaced');
});

test("a day's destinations and a customer's checklist", async ({
  page,
  scenario,
}) => {
  const { id } = await createSonmargTrip(scenario);
  await signIn(page, STAFF_EMAIL);
  await page.goto(`/staff/bookings/${id}`);
  await findText(page, '0 of 3 done').scrollIntoViewIfNeeded();
  await captureScreen(page, 'closure-days/05-staff-booking');
  await pressButton(page, /^0 of 3 done/);
  await findLabel(page, 'Postpaid SIM, for Aarav Sharma').click();
  await captureWithText(page, '1 of 2 travellers', '06-staff-checklist');
  await launchApp(page);
  await openTab(page, 'Catalogue');
  await pressButton(page, /^Meadows of Gold/);
  await pressButton(page, /^Itinerary/);
  await findText(page, 'Day 2 visits').scrollIntoViewIfNeeded();
  await captureScreen(page, 'closure-days/07-itinerary-editor');
});

test("six pilgrims' checklist", async ({ page, scenario }) => {
  const { id: packageId } = await scenario.createPackage({
    checklist: [
      'Original photo ID',
      'Compulsory health certificate',
      'Yatra permit',
    ],
  });
  const traveller = await scenario.signIn();
  const booking = await scenario.createBooking(
    traveller,
    await scenario.createDeparture({ packageId }),
    {
      travellerNames: PILGRIM_NAMES,
    },
  );
  await scenario.payBooking(traveller, booking, 'card');
  await signIn(page);
  await openTracker(page);
  await pressButton(page, /^Get ready/);
  await page
    .getByRole('checkbox', { name: /^Original photo ID.*travellers/ })
    .click();
  await findLabel(
    page,
    'Compulsory health certificate, for Meera Sharma',
  ).click();
  await findLabel(
    page,
    'Compulsory health certificate, for Shanti Devi',
  ).click();
  await captureWithText(page, '1 of 3 done', '08-party-checklist');
});
