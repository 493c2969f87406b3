import { fireEvent, screen, within } from '@testing-library/react-native';
import { buildPage, buildTravelPackage } from '../support/builders';
import { delayResponse, dropRequest } from '../support/fakeApi';
import {
  advanceTime,
  enterText,
  pressControl,
  setOnline,
} from '../support/renderApp';
import {
  buildEditablePackage,
  buildUploadedImage,
  getRequestBody,
  renderCatalogue,
  setSwitch,
} from '../support/staffCatalogue';

const UPDATE_ROUTE = 'PATCH /staff/packages/package-1';
const twoDayItinerary = [
  { day: 1, title: '', text: 'Arrive.', picture: null },
  { day: 2, title: '', text: 'Gondola.', picture: null },
];

function renderSection(section: string, packageOverrides = {}) {
  return renderCatalogue({
    route: {
      name: 'PackageEditor',
      params: { packageId: 'package-1', section },
    },
    routes: {
      'GET /staff/packages/package-1': buildEditablePackage(packageOverrides),
    },
  });
}

function renderOverview(routes = {}) {
  return renderCatalogue({
    route: { name: 'PackageOverview', params: { packageId: 'package-1' } },
    routes,
  });
}

async function renderReviewStep(routes = {}) {
  const app = await renderCatalogue({
    route: { name: 'PackageEditor', params: {} },
    routes,
  });
  await enterText('Title', 'Gulmarg Snow');
  await enterText('Price per person', '₹ 9,999');
  await pressControl('Gulmarg', 'checkbox');
  for (let stepCount = 0; stepCount < 5; stepCount += 1)
    await pressControl('Continue');
  return app;
}

test.each([
  ['Packages', 'Add your first package'],
  ['Deals', 'Create a deal'],
  ['Reels', 'Upload a reel'],
])(
  'offers the first action in an empty %s list',
  async (section, expectedAction) => {
    await renderCatalogue({
      tab: { name: 'Catalogue' },
      routes: { 'GET /staff/packages': buildPage([]) },
    });

    await pressControl(section, 'tab');

    expect(
      await screen.findByRole('button', { name: expectedAction }),
    ).toBeOnTheScreen();
  },
);

test('opens a section with the saved price, not the one cached before the save', async () => {
  const { api } = await renderCatalogue({
    route: { name: 'PackageOverview', params: { packageId: 'package-1' } },
  });
  await pressControl(/^Basics and price/);
  await enterText('Price per person', '19,000');
  api.setRoutes({
    'GET /staff/packages/package-1': delayResponse(
      buildEditablePackage({ pricePerPersonPaise: 19_000_00 }),
      1_500,
    ),
  });
  await pressControl('Save changes');

  await pressControl(/^Basics and price/);
  await advanceTime(1_500);

  expect(screen.getByLabelText('Price per person')).toHaveDisplayValue(
    '19,000',
  );
});

test('searches the packages that are off sale', async () => {
  const { api } = await renderCatalogue({ tab: { name: 'Catalogue' } });
  await pressControl('Off sale', 'radio');

  await enterText('Search packages', ' gurez ');
  await advanceTime(300);
  await advanceTime(0);

  expect(api.listRequests('GET /staff/packages').at(-1).query).toEqual({
    search: 'gurez',
    active: 'false',
  });
});

test('creates a package without its blank days and limits', async () => {
  const { api } = await renderReviewStep({
    'POST /staff/packages': buildTravelPackage(),
  });

  await pressControl('Publish package');

  expect(getRequestBody(api, 'POST /staff/packages')).toMatchObject({
    title: 'Gulmarg Snow',
    pricePerPersonPaise: 9_999_00,
    destinationIds: ['gulmarg'],
    itinerary: [],
    minAge: null,
    active: true,
  });
});

test("a new package is not asked for each day's destinations", async () => {
  await renderCatalogue({ route: { name: 'PackageEditor', params: {} } });
  await enterText('Title', 'Gulmarg Snow');
  await enterText('Price per person', '9,999');
  await pressControl('Gulmarg', 'checkbox');

  await pressControl('Continue');
  await pressControl('Continue');

  expect(screen.getByLabelText('Day 1 heading')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Day 1 visits')).toBeNull();
});

test('names the missing parts of a new package', async () => {
  await renderReviewStep();

  expect(
    screen.getByText(/^Still missing: photos, an itinerary, inclusions\./),
  ).toBeOnTheScreen();
});

test('keeps a new package on screen when its save fails', async () => {
  await renderReviewStep({ 'POST /staff/packages': dropRequest });

  await pressControl('Publish package');

  expect(screen.getByRole('alert')).toHaveTextContent(/can't reach Pamposh/);
  expect(screen.getByText('Gulmarg Snow')).toBeOnTheScreen();
});

test('previews a package before it is saved', async () => {
  await renderReviewStep();

  await pressControl('Preview as a traveller');

  expect(
    await screen.findByRole('heading', { name: 'Gulmarg Snow' }),
  ).toBeOnTheScreen();
});

test.each([
  ['basics', 'Title', ' ', 'Enter a title.'],
  [
    'basics',
    'Price per person',
    '99',
    'Enter a price from ₹100 to ₹10,00,000.',
  ],
  ['itinerary', 'Day 2 heading', 'Gulmarg', 'Describe this day.'],
  [
    'requirements',
    'Oldest age',
    '12',
    "The oldest age can't be below the youngest.",
  ],
  ['requirements', 'Youngest age', '1.5', 'Enter an age of up to 120.'],
])('in %s, rejects %s "%s"', async (section, label, text, expectedMessage) => {
  await renderSection(section, { minAge: 13 });
  await enterText(label, text);

  await pressControl('Save changes');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('saves requirements as people type them', async () => {
  const { api } = await renderSection('requirements');
  await enterText('Youngest age', ' 13 ');
  await enterText('Highest point, in metres', '3,888 m');
  await enterText('Checklist item 1', ' Yatra permit ');
  await pressControl('Add checklist item');

  await pressControl('Save changes');

  expect(getRequestBody(api, UPDATE_ROUTE)).toMatchObject({
    minAge: 13,
    highestAltitudeMetres: 3888,
    checklist: ['Yatra permit'],
  });
});

test('renumbers itinerary days that are reordered', async () => {
  const { api } = await renderSection('itinerary', {
    itinerary: twoDayItinerary,
  });
  await pressControl('Move day 2 earlier');

  await pressControl('Save changes');

  expect(getRequestBody(api, UPDATE_ROUTE).itinerary).toMatchObject([
    { day: 1, text: 'Gondola.' },
    { day: 2, text: 'Arrive.' },
  ]);
});

test('shortens the itinerary with the trip', async () => {
  const { api } = await renderSection('basics', {
    days: 2,
    itinerary: twoDayItinerary,
  });
  await pressControl('Fewer days');

  await pressControl('Save changes');

  expect(getRequestBody(api, UPDATE_ROUTE).itinerary).toMatchObject([
    { day: 1 },
  ]);
});

test.each([
  ['Make photo 3 the cover', ['c', 'a', 'b']],
  ['Move photo 1 down', ['b', 'a', 'c']],
  ['Remove photo 2', ['a', 'c']],
])('saves the image order after "%s"', async (buttonName, expectedIds) => {
  const { api } = await renderSection('images', {
    pictures: ['a', 'b', 'c'].map(buildUploadedImage),
  });
  await pressControl(buttonName);

  await pressControl('Save changes');

  expect(getRequestBody(api, UPDATE_ROUTE).images).toEqual(expectedIds);
});

test('asks before it discards an edit', async () => {
  await renderSection('basics');
  await enterText('Title', 'Dal Lake in Spring');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('disables saving while offline', async () => {
  await renderSection('basics');

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
});

test('fixes the length of a trip with booked seats', async () => {
  await renderSection('basics', { hasBookedSeats: true });

  expect(screen.getByText(/its length can't change/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'More days' })).toBeNull();
});

test('takes a package off sale', async () => {
  const { api } = await renderOverview();

  await setSwitch('On sale', false);

  expect(getRequestBody(api, UPDATE_ROUTE).active).toBe(false);
});

test('restores a switch whose save fails', async () => {
  await renderOverview({ [UPDATE_ROUTE]: dropRequest });

  await setSwitch('Featured', true);

  expect(screen.getByText(/We can't reach Pamposh/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Featured')).not.toBeChecked();
});

test('deletes a package after confirmation', async () => {
  await renderOverview({ 'DELETE /staff/packages/package-1': null });
  await pressControl('Delete package');

  await pressControl('Yes, delete package');

  expect(screen.getByText('Package deleted')).toBeOnTheScreen();
});

test('explains why a booked package cannot be deleted', async () => {
  await renderOverview({
    'GET /staff/packages/package-1': buildEditablePackage({
      hasBookings: true,
    }),
  });

  expect(screen.getByText(/Take it off sale instead/)).toBeOnTheScreen();
});

test("saves a day's destinations", async () => {
  const { api } = await renderSection('itinerary', {
    days: 2,
    itinerary: twoDayItinerary,
    destinationIds: ['gulmarg'],
  });
  await fireEvent.press(
    within(screen.getByLabelText('Day 2 visits')).getByRole('checkbox', {
      name: 'Gulmarg',
    }),
  );

  await pressControl('Save changes');

  expect(getRequestBody(api, UPDATE_ROUTE).itinerary).toMatchObject([
    { day: 1, destinationIds: [] },
    { day: 2, destinationIds: ['gulmarg'] },
  ]);
});
