import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import {
  buildBooking,
  buildHold,
  buildPage,
  buildTravelPackage,
} from '../support/builders';
import {
  buildCatalogueRoutes,
  buildDealPackage,
  buildPackagePage,
  buildStoredImage,
  buildWeatherReport,
  EMPTY_CATALOGUE_ROUTES,
} from '../support/catalogueBuilders';
import { dropRequest, stallRequest } from '../support/fakeApi';
import {
  advanceTime,
  pressControl,
  renderApp,
  setOnline,
} from '../support/renderApp';
import { buildAdvisory, buildVoucher } from '../support/tripBuilders';

function renderHome(routes = {}, options = {}) {
  return renderApp({ routes: buildCatalogueRoutes(routes), ...options });
}

const PROMOTED_ROUTES = {
  'GET /packages/package-2': buildDealPackage(),
  'GET /packages': ({ query }) =>
    buildPackagePage([
      query.dealOnly
        ? buildDealPackage({ cover: buildStoredImage('deal') })
        : buildTravelPackage({ cover: buildStoredImage('featured') }),
    ]),
};

function listRemoteImageUrls() {
  return screen
    .UNSAFE_queryAllByType(Image)
    .map((image) => image.props.source)
    .filter((source) => typeof source === 'string');
}

test("greets the traveller by first name, in the phone's time of day", async () => {
  await renderHome();

  expect(screen.getByText('Good evening, Aarav')).toBeOnTheScreen();
});

test('shows fresh weather without its age', async () => {
  await renderHome();

  expect(screen.getByLabelText('Gulmarg: −2°, snow')).toBeOnTheScreen();
  expect(screen.queryByText(/^Weather from/)).not.toBeOnTheScreen();
});

test('shows the age of stale weather', async () => {
  await renderHome({
    'GET /weather': buildWeatherReport({ fetchedAt: '2027-03-01T02:15:00Z' }),
  });

  expect(screen.getByText('Weather from 2 hours ago')).toBeOnTheScreen();
});

test('shows the age of the weather while offline', async () => {
  await renderHome();

  await setOnline(false);

  expect(screen.getByText('Weather from 10 minutes ago')).toBeOnTheScreen();
});

test('shows a dash for each town without weather data', async () => {
  await renderHome({ 'GET /weather': dropRequest });

  expect(screen.getAllByText('—')).toHaveLength(3);
});

test("links to the weather's provider and licence", async () => {
  const credit = {
    text: 'Weather by Open-Meteo',
    url: 'https://weather.test',
    licenceName: 'CC BY 4.0',
    licenceUrl: 'https://licence.test',
  };

  await renderHome({ 'GET /weather': buildWeatherReport({}, credit) });

  expect(
    screen.getByRole('link', { name: 'Weather by Open-Meteo' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: 'CC BY 4.0' })).toBeOnTheScreen();
});

test('shows the trip that starts first', async () => {
  const laterTrip = buildBooking({
    id: 'booking-2',
    packageTitle: 'Gurez Trek',
    startDate: '2027-06-01',
    endDate: '2027-06-04',
  });

  await renderHome({ 'GET /bookings': buildPage([laterTrip, buildBooking()]) });

  expect(screen.getByText('Dal Lake Romance')).toBeOnTheScreen();
  expect(screen.queryByText('Gurez Trek')).not.toBeOnTheScreen();
});

test('shows an open hold in place of the next trip', async () => {
  await renderHome({
    'GET /bookings': buildPage([
      buildBooking(),
      buildHold({ id: 'booking-2' }),
    ]),
  });

  expect(screen.getByText('Finish your booking')).toBeOnTheScreen();
  expect(screen.getByText('Seats held for 10:00')).toBeOnTheScreen();
});

test("counts a deal down in the server's time", async () => {
  const { socket } = await renderHome(PROMOTED_ROUTES);
  await socket.openConnection();

  await socket.emitEvent({
    type: 'deal:tick',
    serverTime: '2027-03-01T04:30:45Z',
  });

  expect(screen.getByText('15% off · ends in 00:15')).toBeOnTheScreen();
});

test("removes a guest's flash deal at zero", async () => {
  await renderHome(PROMOTED_ROUTES, { user: null });
  const dealPrice = screen.getByText('₹17,000');

  await advanceTime(60_000);

  expect(dealPrice).not.toBeOnTheScreen();
});

test('loads no carousel image before the first scroll', async () => {
  await renderHome(PROMOTED_ROUTES);

  expect(listRemoteImageUrls()).toEqual([
    'https://pamposh.test/deal-card.webp',
  ]);
});

test('loads the carousel images after a scroll', async () => {
  await renderHome(PROMOTED_ROUTES);

  await act(async () => fireEvent.scroll(screen.getByText('Travel your way')));

  expect(listRemoteImageUrls()).toContain(
    'https://pamposh.test/featured-card.webp',
  );
});

test('opens Explore at the tapped category', async () => {
  await renderHome();

  await pressControl(/Honeymoon/);

  expect(screen.getByRole('radio', { name: 'Honeymoon' })).toBeChecked();
});

test('shows skeletons for the deal and the categories while they load', async () => {
  await renderHome(
    { 'GET /packages': stallRequest, 'GET /categories': stallRequest },
    { user: null },
  );

  expect(screen.getAllByRole('progressbar', { name: 'Loading' })).toHaveLength(
    2,
  );
});

test('reloads every failed section on retry', async () => {
  const { api } = await renderHome(
    { 'GET /categories': dropRequest, 'GET /weather': dropRequest },
    { user: null },
  );
  api.setRoutes(buildCatalogueRoutes());

  await pressControl('Try again');

  expect(screen.getByText('from ₹12,999')).toBeOnTheScreen();
  expect(screen.getByText('−2°')).toBeOnTheScreen();
});

test('says that trips are coming when the catalogue is empty', async () => {
  await renderHome(EMPTY_CATALOGUE_ROUTES);

  expect(screen.getByText('Trips are on their way')).toBeOnTheScreen();
});

test('marks the next trip when a closure affects it', async () => {
  const advisories = [buildAdvisory({ isClosure: true })];

  await renderHome({
    'GET /bookings': buildPage([buildBooking()]),
    'GET /vouchers': buildPage([buildVoucher({ advisories })]),
  });

  expect(screen.getByText('Gurez Valley is closed')).toBeOnTheScreen();
});

test('a category without open dates shows no price', async () => {
  const category = {
    category: 'yatra',
    packageCount: 1,
    isBookable: false,
    fromPricePaise: 6_999_00,
  };

  await renderHome({ 'GET /categories': buildPage([category]) });

  expect(screen.getByText('No open dates')).toBeOnTheScreen();
});
