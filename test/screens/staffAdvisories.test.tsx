import { screen } from '@testing-library/react-native';
import { pickSchemaProperties } from '../support/apiContract';
import {
  buildBooking,
  buildPage,
  buildStaffUser,
  buildTravelPackage,
} from '../support/builders';
import {
  buildDestination,
  buildPackageSummary,
} from '../support/catalogueBuilders';
import { dropRequest } from '../support/fakeApi';
import {
  buildBookingCounts,
  buildTodaySummary,
} from '../support/operationsBuilders';
import { buildCancellationQuote } from '../support/paymentBuilders';
import { enterText, pressControl, renderApp } from '../support/renderApp';
import { buildEditablePackage } from '../support/staffCatalogue';
import { buildAdvisory } from '../support/tripBuilders';

const CREATE_ROUTE = 'POST /staff/advisories';
const EDIT_ROUTE = 'PATCH /staff/advisories/advisory-1';
const LIFT_ROUTE = 'POST /staff/advisories/advisory-1/lift';
const BOOKINGS_ROUTE = 'GET /staff/advisories/advisory-1/bookings';
const CANCEL_ROUTE = 'POST /bookings/booking-1/cancel';
const params = { advisoryId: 'advisory-1' };

const publicClosure = buildAdvisory({ isClosure: true });

const closure = {
  ...publicClosure,
  liftedAt: null,
  status: 'current',
  pendingCount: 1,
  substitutedCount: 0,
  movedCount: 2,
  cancelledCount: 0,
  departedCount: 0,
};

const closureBooking = pickSchemaProperties('ClosureBooking', {
  ...buildBooking(),
  leadName: 'Aarav Sharma',
  closedStartDate: '2027-04-10',
  answer: 'pending',
});

function renderStaffScreen(route, routes = {}) {
  return renderApp({
    route,
    user: buildStaffUser(),
    routes: {
      'GET /destinations': buildPage([
        buildDestination({ id: 'gurez-valley', name: 'Gurez Valley' }),
      ]),
      'GET /staff/advisories': buildPage([closure]),
      'GET /staff/advisories/advisory-1': closure,
      'GET /staff/closure-preview': {
        departureCount: 2,
        anyDateCount: 0,
        bookingCount: 2,
        travellerCount: 4,
        paidPaise: 10_400_00,
        duePaise: 41_596_00,
        holdCount: 0,
        onTripTravellerCount: 0,
        packages: [],
      },
      [BOOKINGS_ROUTE]: buildPage([closureBooking]),
      [CREATE_ROUTE]: closure,
      [EDIT_ROUTE]: closure,
      [LIFT_ROUTE]: closure,
      ...routes,
    },
  });
}

async function renderFilledEditor({ kind, endDate = '2027-03-05', routes }) {
  const app = await renderStaffScreen({ name: 'AdvisoryEditor' }, routes);
  await pressControl(kind, 'radio');
  await pressControl('Gurez Valley', 'radio');
  await pressControl('Last day: Choose a date');
  await enterText('Last day picker', endDate);
  await enterText('Message to travellers', 'Snow on Razdan Pass.');
  return app;
}

test('lists a closure with its count of unanswered bookings', async () => {
  await renderStaffScreen({ name: 'Advisories' });

  expect(screen.getByText('1 not answered')).toBeOnTheScreen();
});

test('posts a notice without a preview', async () => {
  const { api } = await renderFilledEditor({ kind: 'Notice' });

  await pressControl('Post notice');

  expect(api.listRequests(CREATE_ROUTE)[0].body).toEqual({
    destinationId: 'gurez-valley',
    startDate: '2027-03-01',
    endDate: '2027-03-05',
    text: 'Snow on Razdan Pass.',
    isClosure: false,
  });
});

test('rejects an end date before the start date', async () => {
  await renderFilledEditor({ kind: 'Notice', endDate: '2027-02-28' });

  await pressControl('Post notice');

  expect(
    screen.getByText("The last day can't be before the first."),
  ).toBeOnTheScreen();
});

test('previews a closure before posting it', async () => {
  const { api } = await renderFilledEditor({ kind: 'Closure' });

  await pressControl('Preview closure');

  expect(
    screen.getByLabelText('Refunds if all cancel: ₹10,400'),
  ).toBeOnTheScreen();
  expect(api.listRequests(CREATE_ROUTE)).toHaveLength(0);
});

test('disables posting a closure whose preview failed', async () => {
  await renderFilledEditor({
    kind: 'Closure',
    routes: { 'GET /staff/closure-preview': dropRequest },
  });

  await pressControl('Preview closure');

  expect(screen.getByRole('button', { name: 'Post closure' })).toBeDisabled();
});

test('saves an edit to the existing advisory', async () => {
  const { api } = await renderStaffScreen({ name: 'AdvisoryEditor', params });
  await enterText('Message to travellers', 'More snow.');
  await pressControl('Preview closure');

  await pressControl('Post closure');

  expect(api.listRequests(EDIT_ROUTE)[0].body).toEqual({
    text: 'More snow.',
    expected: { text: closure.text },
  });
});

test("filters a closure's bookings by answer", async () => {
  const { api } = await renderStaffScreen({ name: 'Advisory', params });

  await pressControl('Moved 2', 'radio');

  expect(api.listRequests(BOOKINGS_ROUTE).at(-1).query).toEqual({
    answer: 'moved',
  });
});

test('cancels as the operator for a traveller who has not answered', async () => {
  const { api } = await renderStaffScreen(
    { name: 'Advisory', params },
    {
      'GET /bookings/booking-1/cancellation-quote': buildCancellationQuote(),
      [CANCEL_ROUTE]: buildBooking({ status: 'cancelled' }),
    },
  );
  await pressControl('Cancel for Aarav Sharma');

  await pressControl('Yes, cancel booking');

  expect(api.listRequests(CANCEL_ROUTE)[0].body).toEqual({
    cancelledBy: 'operator',
    reason: 'Gurez Valley is closed',
    expectedRefundPaise: 5_200_00,
  });
});

test('lifts a closure after a confirmation', async () => {
  const { api } = await renderStaffScreen({ name: 'Advisory', params });
  await pressControl('Lift closure');

  await pressControl('Yes, lift it');

  expect(api.listRequests(LIFT_ROUTE)).toHaveLength(1);
});

test('saves an edited notice without a preview', async () => {
  const { api } = await renderStaffScreen(
    { name: 'AdvisoryEditor', params },
    { 'GET /staff/advisories/advisory-1': { ...closure, isClosure: false } },
  );

  await pressControl('Save changes');

  expect(api.listRequests(EDIT_ROUTE)).toHaveLength(1);
});

test('offers no call for a booking whose phone was erased', async () => {
  await renderStaffScreen(
    { name: 'Advisory', params },
    { [BOOKINGS_ROUTE]: buildPage([{ ...closureBooking, leadPhone: '' }]) },
  );
  await screen.findByText('Aarav Sharma');

  expect(screen.queryByLabelText('Call Aarav Sharma')).not.toBeOnTheScreen();
});

test('marks a booking without an account as not notified', async () => {
  await renderStaffScreen(
    { name: 'Advisory', params },
    { [BOOKINGS_ROUTE]: buildPage([{ ...closureBooking, userId: null }]) },
  );

  expect(await screen.findByText('No app, so not notified')).toBeOnTheScreen();
});

test('does not mark a booking with an account as not notified', async () => {
  await renderStaffScreen({ name: 'Advisory', params });
  await screen.findByText('Aarav Sharma');

  expect(screen.queryByText('No app, so not notified')).not.toBeOnTheScreen();
});

describe('"Closure not answered" on Today', () => {
  function renderToday(advisories) {
    return renderStaffScreen(undefined, {
      'GET /staff/today': buildTodaySummary({ unansweredClosureCount: 1 }),
      'GET /staff/booking-counts': buildBookingCounts(),
      'GET /staff/advisories': buildPage(advisories),
    });
  }

  test('opens the only closure with unanswered bookings', async () => {
    await renderToday([
      { ...closure, id: 'advisory-2', pendingCount: 0 },
      closure,
    ]);

    await pressControl(/Closure not answered/);

    expect(await screen.findByLabelText('Call Aarav Sharma')).toBeOnTheScreen();
  });

  test('opens the list when several closures have them', async () => {
    await renderToday([{ ...closure, id: 'advisory-2' }, closure]);

    await pressControl(/Closure not answered/);

    expect(
      screen.getByRole('button', { name: 'New advisory' }),
    ).toBeOnTheScreen();
  });
});

describe('a closure where staff sell', () => {
  const overrides = { destinationIds: ['gurez-valley'] };
  const routes = {
    'GET /advisories': buildPage([publicClosure]),
    'GET /bookings/booking-1': buildBooking(),
    'GET /bookings/booking-1/advisories': {
      advisories: [publicClosure],
      needsClosureChoice: true,
    },
    'GET /staff/packages': buildPage([buildPackageSummary(overrides)]),
    'GET /staff/packages/package-1': buildEditablePackage(overrides),
    'GET /staff/packages/package-1/preview': buildTravelPackage(overrides),
    'GET /packages/package-1': buildTravelPackage(overrides),
    'GET /staff/deals': buildPage([]),
    'GET /staff/schedule': buildPage([]),
  };

  test.each([
    ['StaffBooking', { bookingId: 'booking-1' }],
    ['PackageOverview', { packageId: 'package-1' }],
  ])('shows on %s', async (name, routeParams) => {
    await renderStaffScreen({ name, params: routeParams }, routes);

    expect(await screen.findByText('Gurez Valley is closed')).toBeOnTheScreen();
  });

  test("shows above a phone booking's dates", async () => {
    await renderStaffScreen({ name: 'NewStaffBooking' }, routes);

    await pressControl(/Dal Lake Romance/);

    expect(await screen.findByText('Gurez Valley is closed')).toBeOnTheScreen();
  });
});
