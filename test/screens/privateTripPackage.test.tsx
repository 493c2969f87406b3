import { screen } from '@testing-library/react-native';
import { buildQuote } from '../support/builders';
import { buildCatalogueRoutes } from '../support/catalogueBuilders';
import {
  buildAnyDatePackage,
  buildCalendar,
} from '../support/rateCardBuilders';
import { pressControl, renderApp } from '../support/renderApp';

const CALENDAR_ROUTE = 'GET /packages/package-1/calendar';
const PACKAGE_SCREEN = { name: 'Package', params: { packageId: 'package-1' } };

function renderPackage(overrides = {}, params = {}) {
  return renderApp({
    route: {
      ...PACKAGE_SCREEN,
      params: { ...PACKAGE_SCREEN.params, ...params },
    },
    routes: buildCatalogueRoutes({
      'GET /packages/package-1': buildAnyDatePackage(overrides),
      [CALENDAR_ROUTE]: buildCalendar(),
      'GET /quotes': buildQuote(),
    }),
  });
}

test('leads with the night split, the meals and the transport', async () => {
  await renderPackage({
    meals: 'breakfast_and_dinner',
    transport: 'private_cab',
  });

  expect(screen.getByText('2N Srinagar · 1N Dal Lake')).toBeOnTheScreen();
  expect(screen.getByText('2 meals')).toBeOnTheScreen();
  expect(screen.getByText('Own cab')).toBeOnTheScreen();
});

test('shows the hotels of the chosen tier', async () => {
  await renderPackage();

  await pressControl(/^Luxury/, 'radio');

  expect(screen.getByText('Zabarwan Palace')).toBeOnTheScreen();
  expect(screen.queryByText('Chinar Court')).toBeNull();
});

test("opens the calendar in the chosen tier, at the search's month", async () => {
  const { api } = await renderPackage({}, { minStartDate: '2027-05-03' });
  await pressControl(/^Luxury/, 'radio');

  await pressControl('Book');

  expect(api.listRequests(CALENDAR_ROUTE)[0].query).toMatchObject({
    tierId: 'tier-2',
    month: '2027-05',
  });
});

test("selects the day of a waitlist's link in the booking form", async () => {
  await renderPackage({}, { startDate: '2027-04-10' });

  await pressControl('Book');

  expect(
    await screen.findByRole('radio', { name: /^Sat 10 Apr/ }),
  ).toBeChecked();
});

test('offers no booking after the last start date', async () => {
  const availability = {
    startDate: '2027-01-01',
    endDate: '2027-02-28',
    noticeDays: 2,
    maxBookingsPerDay: 5,
  };

  await renderPackage({ availability, firstOpenDate: null });

  expect(screen.getByRole('button', { name: 'Ask us' })).toBeOnTheScreen();
});

test('opens the enquiry form', async () => {
  await renderPackage();

  await pressControl(/Ask or customise/);

  expect(screen.getByLabelText('Mobile number')).toBeOnTheScreen();
});
