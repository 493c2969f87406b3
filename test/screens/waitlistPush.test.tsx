import { screen } from '@testing-library/react-native';
import { createFakePushService } from '../../dev/fakePushService';
import {
  buildDeparture,
  buildQuote,
  buildTravelPackage,
} from '../support/builders';
import { buildCatalogueRoutes } from '../support/catalogueBuilders';
import { pressControl, renderApp } from '../support/renderApp';

const DEPARTURES = [
  buildDeparture(),
  buildDeparture({ id: 'departure-2', startDate: '2027-04-17' }),
];

function launchFromPush(query: string) {
  const getInitialUrl = () => `pamposh://packages/package-1?${query}`;
  return renderApp({
    services: { push: { ...createFakePushService(), getInitialUrl } },
    routes: buildCatalogueRoutes({
      'GET /packages/package-1': buildTravelPackage({ departures: DEPARTURES }),
      'GET /quotes': buildQuote(),
    }),
  });
}

test('selects the date that was waited for', async () => {
  await launchFromPush('departureId=departure-2&travellerCount=3');

  expect(
    await screen.findByRole('radio', { name: /^Sat 17 Apr/ }),
  ).toBeChecked();
});

test.each([
  ['3', 'Travellers: 3'],
  ['11', 'Travellers: 2'],
  ['three', 'Travellers: 2'],
])('with travellerCount %s, books "%s"', async (count, expectedLabel) => {
  await launchFromPush(`departureId=departure-2&travellerCount=${count}`);

  await pressControl('Book');

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});
