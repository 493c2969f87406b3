import { screen } from '@testing-library/react-native';
import { buildPage } from '../support/builders';
import {
  buildCatalogueRoutes,
  buildPackageSummary,
} from '../support/catalogueBuilders';
import { renderApp } from '../support/renderApp';

function renderCard(overrides = {}) {
  return renderApp({
    route: { name: 'Wishlist' },
    routes: buildCatalogueRoutes({
      'GET /me/wishlist': buildPage([buildPackageSummary(overrides)]),
    }),
  });
}

test.each([
  ['2027-04-10', 'Leaves Sat 10 Apr'],
  ['2028-04-08', 'Leaves Sat 8 Apr 2028'],
  [null, 'No open dates'],
])(
  'with nextDepartureDate %s, reads "%s"',
  async (nextDepartureDate, expectedText) => {
    await renderCard({ nextDepartureDate });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('says that the price is per person', async () => {
  await renderCard();

  expect(screen.getByText('per person')).toBeOnTheScreen();
});
