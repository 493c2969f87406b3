import { screen } from '@testing-library/react-native';
import { buildPage, buildTier } from '../support/builders';
import { dropRequest, rejectRequest, stallRequest } from '../support/fakeApi';
import { enterText, pressControl } from '../support/renderApp';
import {
  buildEditablePackage,
  getRequestBody,
  pickDate,
  renderCatalogue,
  setSwitch,
} from '../support/staffCatalogue';
import { buildDestination } from '../support/catalogueBuilders';

const UPDATE_ROUTE = 'PATCH /staff/packages/package-1';

const deluxe = buildTier({
  name: 'Deluxe',
  pricePerPersonPaise: 13_500_00,
  partyPrices: [{ minGuestCount: 4, pricePerPersonPaise: 11_500_00 }],
  extraBedPaise: 6_000_00,
  childWithoutBedPaise: 3_000_00,
  singleSupplementPaise: 9_000_00,
});
const premium = buildTier({
  id: 'tier-2',
  name: 'Premium',
  pricePerPersonPaise: 15_250_00,
});
const hotel = {
  id: 'hotel-1',
  name: 'Chinar Court',
  location: 'Srinagar',
  phone: null,
  address: null,
  imageId: null,
  image: null,
};
const season = {
  id: 'season-1',
  name: 'New Year',
  startDate: '2027-12-24',
  endDate: '2028-01-02',
  surchargePercent: 25,
  packageIds: ['package-1'],
  packageTitles: ['Dal Lake Romance'],
};

function renderEditor(name: string, routes = {}, params = {}) {
  return renderCatalogue({
    route: { name, params: { packageId: 'package-1', ...params } },
    routes: {
      'GET /staff/packages/package-1': buildEditablePackage({
        tiers: [deluxe, premium],
      }),
      'GET /staff/hotels': buildPage([hotel]),
      ...routes,
    },
  });
}

function listSavedTierNames(api) {
  return getRequestBody(api, UPDATE_ROUTE).tiers.map(({ name }) => name);
}

test('previews what typical parties pay as a price is typed', async () => {
  await renderEditor('RateCardEditor');

  await enterText('Extra bed', '7k');

  for (const label of [
    'One adult: ₹22,500',
    'A couple: ₹27,000',
    'Couple and child with a bed: ₹34,000',
    'Couple and child, no bed: ₹30,000',
    'Four adults: ₹46,000',
  ])
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test('saves a new tier after the stored ones, which keep their ids', async () => {
  const { api } = await renderEditor('RateCardEditor');

  await pressControl('Add a tier');
  await enterText('Tier name', 'Luxury');
  await enterText('Adult, two sharing', '20,500');
  await pressControl('Save prices');

  expect(getRequestBody(api, UPDATE_ROUTE)).toEqual({
    tiers: [
      deluxe,
      premium,
      buildTier({
        id: undefined,
        name: 'Luxury',
        pricePerPersonPaise: 20_500_00,
      }),
    ],
    expected: { tiers: [deluxe, premium] },
  });
});

test('opens the tier that has an error, and sends nothing', async () => {
  const { api } = await renderEditor('RateCardEditor');
  await pressControl('Add a tier');
  await pressControl('Deluxe', 'radio');

  await pressControl('Save prices');

  expect(screen.getByText('Name this tier.')).toBeOnTheScreen();
  expect(api.listRequests(UPDATE_ROUTE)).toEqual([]);
});

async function submitCheaperSecondTier() {
  const app = await renderEditor('RateCardEditor');
  await pressControl('Premium', 'radio');
  await enterText('Adult, two sharing', '12,000');
  await pressControl('Save prices');
  return app;
}

test('rejects a first tier that is not the cheapest', async () => {
  await submitCheaperSecondTier();

  expect(
    screen.getByText(
      'The first tier must be the cheapest, but Premium costs ₹12,000.',
    ),
  ).toBeOnTheScreen();
});

test('sorts the tiers by price on request', async () => {
  const { api } = await submitCheaperSecondTier();

  await pressControl('Sort tiers by price');
  await pressControl('Save prices');

  expect(listSavedTierNames(api)).toEqual(['Premium', 'Deluxe']);
});

test('removes the first tier after asking', async () => {
  const { api } = await renderEditor('RateCardEditor');

  await pressControl('Remove Deluxe');
  await pressControl('Yes, remove it');
  await pressControl('Save prices');

  expect(getRequestBody(api, UPDATE_ROUTE).tiers).toEqual([premium]);
});

test('saves a party price, and drops a row that was left blank', async () => {
  const { api } = await renderEditor('RateCardEditor');
  await pressControl('Premium', 'radio');

  await pressControl(/^Larger parties/);
  await enterText('From guests', '6');
  await enterText('Each pays', '13,000');
  await pressControl('Add a party size');
  await pressControl('Done');
  await pressControl('Save prices');

  expect(getRequestBody(api, UPDATE_ROUTE).tiers[1].partyPrices).toEqual([
    { minGuestCount: 6, pricePerPersonPaise: 13_000_00 },
  ]);
});

test("gives a hotel no more than the trip's nights", async () => {
  const { api } = await renderEditor('RateCardEditor');
  await pressControl(/^Hotels/);
  await pressControl(/^Chinar Court/, 'radio');

  for (let tapCount = 0; tapCount < 3; tapCount += 1)
    await pressControl('More nights');
  await pressControl('Done');
  await pressControl('Save prices');

  expect(getRequestBody(api, UPDATE_ROUTE).tiers[0].stays).toEqual([
    { hotelId: 'hotel-1', nightCount: 3 },
  ]);
});

test('a second tap during a slow save sends nothing more', async () => {
  const { api } = await renderEditor('RateCardEditor', {
    [UPDATE_ROUTE]: stallRequest,
  });
  await enterText('Extra bed', '7,000');

  await pressControl('Save prices');
  await pressControl('Save prices');

  expect(api.listRequests(UPDATE_ROUTE)).toHaveLength(1);
});

test("shows a colleague's change, and keeps what was typed", async () => {
  await renderEditor('RateCardEditor', {
    [UPDATE_ROUTE]: rejectRequest(409, {
      code: 'edit_conflict',
      message: 'Another change was saved while you were editing',
    }),
  });
  await enterText('Extra bed', '7,000');

  await pressControl('Save prices');

  expect(screen.getByText(/Another change was saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Extra bed')).toHaveDisplayValue('7,000');
});

test('a hotel whose response was lost is sent again under the same key', async () => {
  const { api } = await renderEditor('HotelEditor', {
    'POST /staff/hotels': dropRequest,
  });
  await enterText('Hotel name', 'Lidder Lodge');
  await enterText('Place', 'Pahalgam');
  await pressControl('Save hotel');

  await pressControl('Save hotel');

  const [first, second] = api.listRequests('POST /staff/hotels');
  expect(second).toEqual(first);
});

test("an extra's tier prices start from its one price", async () => {
  const { api } = await renderEditor('AddOnEditor');
  await pressControl('Add an extra');
  await enterText('Name', 'Gondola');
  await enterText('Price', '2,250');

  await pressControl('Price by tier', 'radio');
  await enterText('Premium', '2,500');
  await pressControl('Save extras');

  expect(getRequestBody(api, UPDATE_ROUTE).addOns).toEqual([
    {
      name: 'Gondola',
      unit: 'person',
      pricePaise: 2_250_00,
      tierPricesPaise: [2_250_00, 2_500_00],
      imageId: null,
    },
  ]);
});

test('a new season starts with the package that it was opened from', async () => {
  const { api } = await renderEditor('SeasonEditor', {
    'POST /staff/seasons': season,
  });

  await enterText('Name', 'New Year');
  await pickDate('First night', '2027-12-24');
  await pickDate('Last night', '2028-01-02');
  await enterText('Costs more by, in percent', '25%');
  await pressControl('Save season');

  expect(getRequestBody(api, 'POST /staff/seasons')).toEqual({
    name: 'New Year',
    startDate: '2027-12-24',
    endDate: '2028-01-02',
    surchargePercent: 25,
    packageIds: ['package-1'],
  });
});

test('a season needs a package', async () => {
  await renderEditor(
    'SeasonEditor',
    { 'GET /staff/seasons/season-1': season },
    { seasonId: 'season-1' },
  );

  await pressControl(/^Dal Lake Romance/, 'checkbox');
  await pressControl('Save season');

  expect(screen.getByText('Choose at least one package.')).toBeOnTheScreen();
});

test('selling on any date needs its dates', async () => {
  await renderEditor('PackageEditor', {}, { section: 'availability' });

  await setSwitch('Sell on any date', true);
  await pressControl('Save changes');

  expect(screen.getByText('Choose the first start date.')).toBeOnTheScreen();
});

test('switching any date off saves without its dates', async () => {
  const availability = {
    startDate: '2026-11-01',
    endDate: '2027-02-01',
    noticeDays: 2,
    maxBookingsPerDay: 5,
  };
  const { api } = await renderEditor(
    'PackageEditor',
    { 'GET /staff/packages/package-1': buildEditablePackage({ availability }) },
    { section: 'availability' },
  );

  await setSwitch('Sell on any date', false);
  await pressControl('Save changes');

  expect(getRequestBody(api, UPDATE_ROUTE)).toEqual({
    availability: null,
    expected: { availability },
  });
});

test('adds a destination with pasted coordinates and a spelling', async () => {
  const { api } = await renderEditor('DestinationEditor', {
    'POST /staff/destinations': buildDestination(),
  });

  await enterText('Name', 'Katra');
  await enterText('Highlight 1', 'Vaishno Devi');
  await enterText('Latitude and longitude', '32.99° N, 74.93° E');
  await enterText('Height, in metres', '875');
  await enterText('When to go', 'Good all year');
  await enterText('Spelling 1', 'कटरा');
  await pressControl('Add destination');

  expect(getRequestBody(api, 'POST /staff/destinations')).toMatchObject({
    name: 'Katra',
    lat: 32.99,
    lon: 74.93,
    alternativeNames: ['कटरा'],
  });
});
