import { screen } from '@testing-library/react-native';
import { buildPage, buildStaffUser } from '../support/builders';
import { buildDestination } from '../support/catalogueBuilders';
import { dropRequest } from '../support/fakeApi';
import { enterText, pressControl, renderApp } from '../support/renderApp';
import { buildAdvisory } from '../support/tripBuilders';

const ADVISORY_ROUTE = 'GET /staff/advisories/advisory-1';
const CLOSED_DAYS_ROUTE = 'GET /staff/advisories/advisory-1/closed-days';
const SUBSTITUTION_ROUTE = 'POST /staff/advisories/advisory-1/substitution';

const closure = {
  ...buildAdvisory({
    isClosure: true,
    startDate: '2027-03-05',
    endDate: '2027-03-05',
  }),
  liftedAt: null,
  status: 'current',
  pendingCount: 2,
  substitutedCount: 0,
  movedCount: 0,
  cancelledCount: 0,
  departedCount: 0,
};

const namedDay = {
  id: 'booking-1',
  userId: 'user-1',
  leadName: 'Aarav Sharma',
  travellers: 2,
  packageTitle: 'Meadows of Gold',
  day: 2,
  dayTitle: 'Sonmarg',
  namesDestination: true,
};
const unnamedDay = {
  ...namedDay,
  id: 'booking-2',
  leadName: 'Sana Qureshi',
  namesDestination: false,
};

function renderClosure(routes = {}) {
  return renderApp({
    route: { name: 'Advisory', params: { advisoryId: 'advisory-1' } },
    user: buildStaffUser(),
    routes: {
      'GET /destinations': buildPage([
        buildDestination({ id: 'yusmarg', name: 'Yusmarg' }),
      ]),
      'GET /staff/advisories/advisory-1/bookings': buildPage([]),
      [ADVISORY_ROUTE]: closure,
      [CLOSED_DAYS_ROUTE]: buildPage([namedDay, unnamedDay]),
      [SUBSTITUTION_ROUTE]: closure,
      ...routes,
    },
  });
}

async function renderFilledForm(routes = {}) {
  const app = await renderClosure(routes);
  await pressControl(/^Replace the day/);
  await enterText('What travellers do instead', 'A walk in the meadow.');
  return app;
}

test('a closure of two days offers no substitution', async () => {
  await renderClosure({
    [ADVISORY_ROUTE]: { ...closure, endDate: '2027-03-06' },
  });

  expect(screen.queryByText('Replace the day')).not.toBeOnTheScreen();
});

test('sends the plan for the parties whose day names the destination', async () => {
  const { api } = await renderFilledForm();
  await pressControl('Yusmarg', 'checkbox');

  await pressControl('Replace for 1 party');

  expect(api.listRequests(SUBSTITUTION_ROUTE)[0].body).toEqual({
    date: '2027-03-05',
    title: '',
    text: 'A walk in the meadow.',
    destinationIds: ['yusmarg'],
    bookingIds: ['booking-1'],
  });
});

test('staff add a party whose itinerary does not name the destination', async () => {
  const { api } = await renderFilledForm();
  await pressControl(/^Sana Qureshi/, 'checkbox');

  await pressControl('Replace for 2 parties');

  expect(api.listRequests(SUBSTITUTION_ROUTE)[0].body.bookingIds).toEqual([
    'booking-1',
    'booking-2',
  ]);
});

test('asks for a party when none is chosen', async () => {
  await renderFilledForm({ [CLOSED_DAYS_ROUTE]: buildPage([unnamedDay]) });

  await pressControl('Replace the day');

  expect(screen.getByText('Choose at least one party.')).toBeOnTheScreen();
});

test('keeps the plan when its save fails', async () => {
  await renderFilledForm({ [SUBSTITUTION_ROUTE]: dropRequest });

  await pressControl('Replace for 1 party');

  expect(screen.getByDisplayValue('A walk in the meadow.')).toBeOnTheScreen();
});

test('says when no party is left', async () => {
  await renderClosure({ [CLOSED_DAYS_ROUTE]: buildPage([]) });

  await pressControl(/^Replace the day/);

  expect(screen.getByText('Nobody needs a new plan')).toBeOnTheScreen();
});
