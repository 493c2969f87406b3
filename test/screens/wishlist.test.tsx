import { screen } from '@testing-library/react-native';
import { Text } from '../../src/components/content/Text';
import { Touchable } from '../../src/components/controls/Touchable';
import { buildPage, buildTravelPackage } from '../support/builders';
import {
  buildCatalogueRoutes,
  buildDealPackage,
  buildPackagePage,
  buildPackageSummary,
} from '../support/catalogueBuilders';
import {
  delayResponse,
  dropRequest,
  rejectRequest,
  stallRequest,
} from '../support/fakeApi';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

// Spies on the real components. Neither is memoised, so each renders whenever an ancestor does.
jest.mock('../../src/components/content/Text', () => ({
  Text: jest.fn(jest.requireActual('../../src/components/content/Text').Text),
}));
jest.mock('../../src/components/controls/Touchable', () => ({
  Touchable: jest.fn(
    jest.requireActual('../../src/components/controls/Touchable').Touchable,
  ),
}));

const SAVE_LABEL = 'Save Dal Lake Romance to wishlist';
const REMOVE_LABEL = 'Remove Dal Lake Romance from wishlist';
const CACHED_PAGE = buildPage([buildPackageSummary()]);

async function renderTab(name: string, routes = {}) {
  const app = await renderApp({
    tab: { name },
    routes: buildCatalogueRoutes({
      'GET /packages': buildPackagePage([
        buildDealPackage(),
        buildTravelPackage(),
      ]),
      ...routes,
    }),
  });
  await screen.findByLabelText(SAVE_LABEL);
  // Lists finish their initial rendering on timers.
  await advanceTime(1_000);
  return app;
}

function renderWishlist(routes = {}, options = {}) {
  return renderApp({
    route: { name: 'Wishlist' },
    routes: buildCatalogueRoutes(routes),
    ...options,
  });
}

function listRenderedProps(component, propName: string) {
  return [
    ...new Set(
      jest.mocked(component).mock.calls.map(([props]) => props[propName]),
    ),
  ];
}

describe('the heart', () => {
  test('fills before the server responds', async () => {
    await renderTab('Explore', { 'PUT /me/wishlist/package-1': stallRequest });

    await pressControl(SAVE_LABEL);

    expect(screen.getByLabelText(REMOVE_LABEL)).toBeOnTheScreen();
  });

  test('shows a pending save on another screen', async () => {
    await renderTab('Explore', { 'PUT /me/wishlist/package-1': stallRequest });
    await pressControl(SAVE_LABEL);

    await pressControl(/^Dal Lake Romance/);

    expect(await screen.findByText('Departures')).toBeOnTheScreen();
    expect(screen.getByLabelText(REMOVE_LABEL)).toBeOnTheScreen();
  });

  test('empties on a second tap while the save is pending', async () => {
    await renderTab('Explore', {
      'PUT /me/wishlist/package-1': stallRequest,
      'DELETE /me/wishlist/package-1': stallRequest,
    });
    await pressControl(SAVE_LABEL);

    await pressControl(REMOVE_LABEL);

    expect(screen.getByLabelText(SAVE_LABEL)).toBeOnTheScreen();
  });

  test('sends the removal only after the save is answered', async () => {
    const { api } = await renderTab('Explore', {
      'PUT /me/wishlist/package-1': delayResponse(null, 1_500),
      'DELETE /me/wishlist/package-1': null,
    });
    await pressControl(SAVE_LABEL);
    await pressControl(REMOVE_LABEL);
    expect(api.listRequests('DELETE /me/wishlist/package-1')).toEqual([]);

    await advanceTime(1_500);

    expect(api.listRequests('DELETE /me/wishlist/package-1')).toHaveLength(1);
  });

  test('stays empty when a list from before the removal arrives', async () => {
    const { api } = await renderTab('Explore', {
      'PUT /me/wishlist/package-1': null,
      'DELETE /me/wishlist/package-1': null,
    });
    api.setRoutes({ 'GET /me/wishlist': delayResponse(CACHED_PAGE, 1_500) });
    await pressControl(SAVE_LABEL);
    await pressControl(REMOVE_LABEL);

    await advanceTime(1_600);

    expect(screen.getByLabelText(SAVE_LABEL)).toBeOnTheScreen();
  });

  test('stays filled while the wishlist is refetched', async () => {
    const { api } = await renderTab('Explore', {
      'PUT /me/wishlist/package-1': null,
    });
    api.setRoutes({ 'GET /me/wishlist': stallRequest });

    await pressControl(SAVE_LABEL);

    expect(screen.getByLabelText(REMOVE_LABEL)).toBeOnTheScreen();
  });

  test('rolls back and gives the reason when the server rejects', async () => {
    await renderTab('Explore', {
      'PUT /me/wishlist/package-1': rejectRequest(409, {
        code: 'wishlist_full',
        message: 'Your wishlist is full.',
      }),
    });

    await pressControl(SAVE_LABEL);

    expect(await screen.findByText('Your wishlist is full.')).toBeOnTheScreen();
    expect(screen.getByLabelText(SAVE_LABEL)).toBeOnTheScreen();
  });
});

describe.each(['Home', 'Explore'])('renders on %s', (tabName) => {
  test('a heart tap renders only that heart', async () => {
    const { api } = await renderTab(tabName, {
      'PUT /me/wishlist/package-1': null,
    });
    api.setRoutes({ 'GET /me/wishlist': CACHED_PAGE });
    jest.clearAllMocks();

    await pressControl(SAVE_LABEL);
    await advanceTime(100);

    expect(listRenderedProps(Touchable, 'aria-label')).toEqual([REMOVE_LABEL]);
    expect(listRenderedProps(Text, 'children')).toEqual([]);
  });

  test('a countdown tick renders only the countdown', async () => {
    await renderTab(tabName);
    jest.clearAllMocks();

    await advanceTime(1_000);

    expect(listRenderedProps(Text, 'children')).toEqual([
      '15% off · ends in 00:58',
    ]);
    expect(Touchable).not.toHaveBeenCalled();
  });
});

describe('the wishlist screen', () => {
  test('removes a package when its heart is tapped', async () => {
    const { api } = await renderWishlist({
      'GET /me/wishlist': CACHED_PAGE,
      'DELETE /me/wishlist/package-1': null,
    });
    api.setRoutes({ 'GET /me/wishlist': stallRequest });

    await pressControl(REMOVE_LABEL);

    expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
  });

  test('links to the package list when it is empty', async () => {
    await renderWishlist();

    await pressControl('Browse packages');

    expect(screen.getByRole('tab', { name: 'Explore' })).toBeSelected();
  });

  test('asks a guest to sign in', async () => {
    await renderWishlist({}, { user: null });

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('shows a skeleton while loading', async () => {
    await renderWishlist({ 'GET /me/wishlist': stallRequest });

    expect(
      screen.getByRole('progressbar', { name: 'Loading' }),
    ).toBeOnTheScreen();
  });

  test('offers a retry when it fails to load', async () => {
    await renderWishlist({ 'GET /me/wishlist': dropRequest });

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});
