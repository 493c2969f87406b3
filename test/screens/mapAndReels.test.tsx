import { useNetInfo } from '@react-native-community/netinfo';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { Image } from 'expo-image';
import { Platform } from 'react-native';
import { NativePinMap } from '../../src/services/device/map/NativePinMap';
import { buildPage } from '../support/builders';
import {
  buildCatalogueRoutes,
  buildDestination,
  buildStoredImage,
  buildReel,
  EMPTY_CATALOGUE_ROUTES,
} from '../support/catalogueBuilders';
import { dropRequest, stallRequest } from '../support/fakeApi';
import { listMountedPlayers } from '../support/fakeVideo';
import { pressControl, renderApp } from '../support/renderApp';

const mockRedrawMarker = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function Marker({ ref, ...props }) {
    useImperativeHandle(ref, () => ({
      redraw: () => mockRedrawMarker(props.accessibilityLabel),
    }));
    return <View {...props} />;
  }
  return { __esModule: true, default: View, Marker };
});

function renderScreen(name: string, { routes = {}, params, services } = {}) {
  const reels = buildPage(
    [1, 2, 3, 4].map((reelNumber) => buildReel(reelNumber)),
  );
  return renderApp({
    user: null,
    route: { name, params },
    routes: buildCatalogueRoutes({ 'GET /reels': reels, ...routes }),
    services,
  });
}

describe.each([
  ['Map', 'GET /destinations'],
  ['Reels', 'GET /reels'],
])('the %s screen', (screenName, route) => {
  test('shows a skeleton while loading', async () => {
    await renderScreen(screenName, { routes: { [route]: stallRequest } });

    expect(
      screen.getByRole('progressbar', { name: 'Loading' }),
    ).toBeOnTheScreen();
  });

  test('offers a retry when it fails to load', async () => {
    await renderScreen(screenName, { routes: { [route]: dropRequest } });

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

describe('Map', () => {
  const services = { PinMap: NativePinMap };

  test("shows a tapped pin's highlights, weather and packages", async () => {
    await renderScreen('Map', { services });

    await act(async () =>
      fireEvent.press(screen.getByLabelText('Gulmarg pin')),
    );

    expect(await screen.findByText('Dal Lake Romance')).toBeOnTheScreen();
    expect(screen.getByText('Gondola ride')).toBeOnTheScreen();
    expect(screen.getByLabelText('Gulmarg: −2°, snow')).toBeOnTheScreen();
  });

  test('redraws a marker when its pin is selected', async () => {
    await renderScreen('Map', { services });
    mockRedrawMarker.mockClear();

    await act(async () =>
      fireEvent.press(screen.getByLabelText('Gulmarg pin')),
    );

    expect(mockRedrawMarker.mock.calls).toEqual([['Gulmarg pin']]);
  });

  test('redraws a marker when its image has loaded', async () => {
    const destinations = buildPage([
      buildDestination({ picture: buildStoredImage('gulmarg') }),
    ]);
    await renderScreen('Map', {
      services,
      routes: { 'GET /destinations': destinations },
    });
    const picture = within(
      screen.getByLabelText('Gulmarg pin'),
    ).UNSAFE_getByType(Image);
    mockRedrawMarker.mockClear();

    fireEvent(picture, 'display');

    expect(mockRedrawMarker.mock.calls).toEqual([['Gulmarg pin']]);
  });

  test('draws Dal Lake above its coordinates and Srinagar below', async () => {
    const destinations = buildPage([
      buildDestination({
        id: 'srinagar',
        name: 'Srinagar',
        lat: 34.084,
        lon: 74.797,
      }),
      buildDestination({
        id: 'dal-lake',
        name: 'Dal Lake',
        lat: 34.12,
        lon: 74.87,
      }),
    ]);

    await renderScreen('Map', {
      services,
      routes: { 'GET /destinations': destinations },
    });

    expect(screen.getByLabelText('Dal Lake pin').props).toMatchObject({
      anchor: { y: 1 },
      centerOffset: { y: -30 },
    });
    expect(screen.getByLabelText('Srinagar pin').props).toMatchObject({
      anchor: { y: 0 },
      centerOffset: { y: 30 },
    });
  });

  test('opens a destination from a list when the build has no map', async () => {
    const { api } = await renderScreen('Map');

    await pressControl(/^Gulmarg/);

    expect(api.listRequests('GET /packages').at(-1).query).toEqual({
      destinationId: 'gulmarg',
    });
  });

  test('says when no trip visits the destination', async () => {
    await renderScreen('Map', {
      params: { destinationId: 'gulmarg' },
      routes: EMPTY_CATALOGUE_ROUTES,
    });

    expect(
      await screen.findByText(/^No trips visit Gulmarg yet/),
    ).toBeOnTheScreen();
  });
});

describe('Reels', () => {
  beforeEach(() => {
    jest.mocked(useNetInfo).mockReturnValue({
      type: 'wifi',
      details: { isConnectionExpensive: false },
    });
  });

  function getPlayingByUri() {
    return Object.fromEntries(
      listMountedPlayers().map(({ uri, playing }) => [uri, playing]),
    );
  }

  async function scrollToReel(index: number) {
    const layout = { width: 390, height: 844 };
    const feed = screen.getByLabelText('Reels');
    await act(async () =>
      fireEvent(feed, 'layout', { nativeEvent: { layout } }),
    );
    await act(async () =>
      fireEvent.scroll(feed, {
        nativeEvent: {
          contentOffset: { x: 0, y: index * layout.height },
          contentSize: { ...layout, height: 4 * layout.height },
          layoutMeasurement: layout,
        },
      }),
    );
  }

  test('plays the visible reel and loads only its neighbour', async () => {
    await renderScreen('Reels');

    expect(getPlayingByUri()).toEqual({
      'reel-1.mp4': true,
      'reel-2.mp4': false,
    });
  });

  test.each([
    [
      'mobile data',
      { type: 'cellular', details: { isConnectionExpensive: true } },
    ],
    [
      'a metered hotspot',
      { type: 'wifi', details: { isConnectionExpensive: true } },
    ],
    ['an unknown connection', { type: 'unknown', details: null }],
  ])('loads only the visible reel on %s', async (_description, connection) => {
    jest.mocked(useNetInfo).mockReturnValue(connection);
    await renderScreen('Reels');

    await scrollToReel(1);

    expect(getPlayingByUri()).toEqual({ 'reel-2.mp4': true });
  });

  test('caches videos only on Android', async () => {
    await renderScreen('Reels');

    expect(listMountedPlayers()[0].useCaching).toBe(
      Platform.select({ android: true, ios: false }),
    );
  });

  test('plays the next reel after a swipe', async () => {
    await renderScreen('Reels');

    await scrollToReel(1);

    expect(getPlayingByUri()).toEqual({
      'reel-1.mp4': false,
      'reel-2.mp4': true,
      'reel-3.mp4': false,
    });
  });

  test('starts at the reel that was tapped on Home', async () => {
    await renderScreen('Reels', { params: { reelId: 'reel-3' } });

    expect(getPlayingByUri()).toMatchObject({
      'reel-3.mp4': true,
      'reel-4.mp4': false,
    });
  });

  test('pauses on a tap', async () => {
    await renderScreen('Reels');

    await pressControl('Pause');

    expect(getPlayingByUri()).toEqual({
      'reel-1.mp4': false,
      'reel-2.mp4': false,
    });
  });

  test('pauses while the linked package is open', async () => {
    await renderScreen('Reels');

    await pressControl('View Dal Lake Romance');

    expect(await screen.findByText('Departures')).toBeOnTheScreen();
    expect(getPlayingByUri()).toEqual({
      'reel-1.mp4': false,
      'reel-2.mp4': false,
    });
  });

  test('unmutes every player', async () => {
    await renderScreen('Reels');

    await pressControl('Unmute');

    expect(listMountedPlayers()).toMatchObject([
      { muted: false },
      { muted: false },
    ]);
  });

  test('takes the audio focus when unmuted', async () => {
    await renderScreen('Reels');

    await pressControl('Unmute');

    expect(setAudioModeAsync).toHaveBeenLastCalledWith({
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
    });
  });

  test('reloads a failed video on retry', async () => {
    await renderScreen('Reels');
    const [player] = listMountedPlayers();
    await act(async () => player.emit('statusChange', { status: 'error' }));

    await pressControl('Try again');

    expect(player.replaceAsync).toHaveBeenCalledWith(
      expect.objectContaining({ uri: 'reel-1.mp4' }),
    );
  });

  test('says when there are no reels', async () => {
    await renderScreen('Reels', { routes: { 'GET /reels': buildPage([]) } });

    expect(screen.getByText('No reels yet')).toBeOnTheScreen();
  });
});
