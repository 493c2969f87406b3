import { expect, test, vi } from 'vitest';
import { fixtureWeatherProvider } from '../../dev/fixtureWeatherProvider.ts';
import { readBody } from '../support/serverClient.ts';
import { startTestServer, type TestServer } from '../support/testServer.ts';
import { openTestSocket } from '../support/testSocket.ts';

const CACHE_SECONDS = 30 * 60;
const CACHED_GULMARG = {
  destinationId: 'gulmarg',
  name: 'Gulmarg',
  tempC: -2,
  symbol: 'snow',
  fetchedAt: '2027-03-01T04:30:00.000Z',
};

async function setUpCachedWeather() {
  const fetchCurrentWeather = vi.fn(fixtureWeatherProvider.fetchCurrentWeather);
  const server = await startTestServer({
    weatherProvider: { fetchCurrentWeather },
  });
  await server.runBackgroundWork();
  return { server, fetchCurrentWeather };
}

async function fetchGulmargWeather(server: TestServer) {
  const { items } = await readBody(server.guest.get('/weather'));
  return items.find((item) => item.destinationId === 'gulmarg');
}

test('without a provider, the three towns are listed with no values', async () => {
  const server = await startTestServer();
  const noValues = { tempC: null, symbol: null, fetchedAt: null };

  await server.runBackgroundWork();

  expect(await readBody(server.guest.get('/weather'))).toEqual({
    items: [
      { destinationId: 'srinagar', name: 'Srinagar', ...noValues },
      { destinationId: 'gulmarg', name: 'Gulmarg', ...noValues },
      { destinationId: 'pahalgam', name: 'Pahalgam', ...noValues },
    ],
    nextCursor: null,
    credit: null,
  });
});

test('a reading is served from the cache until it is 30 minutes old', async () => {
  const { server, fetchCurrentWeather } = await setUpCachedWeather();

  await server.advanceClock(CACHE_SECONDS - 1);

  expect(await fetchGulmargWeather(server)).toEqual(CACHED_GULMARG);
  expect(fetchCurrentWeather).toHaveBeenCalledTimes(1);
});

test('a reading is replaced after 30 minutes', async () => {
  const { server, fetchCurrentWeather } = await setUpCachedWeather();
  fetchCurrentWeather.mockResolvedValue([
    { destinationId: 'gulmarg', tempC: 0.5, symbol: 'fog' },
  ]);

  await server.advanceClock(CACHE_SECONDS);

  expect(await fetchGulmargWeather(server)).toMatchObject({
    tempC: 0.5,
    symbol: 'fog',
    fetchedAt: '2027-03-01T05:00:00.000Z',
  });
});

test('a provider failure keeps the last reading and its time', async () => {
  const { server, fetchCurrentWeather } = await setUpCachedWeather();
  fetchCurrentWeather.mockRejectedValue(new Error('provider unavailable'));

  await server.advanceClock(CACHE_SECONDS);

  expect(await fetchGulmargWeather(server)).toEqual(CACHED_GULMARG);
});

test('a failed refresh is repeated on the next run', async () => {
  const { server, fetchCurrentWeather } = await setUpCachedWeather();
  fetchCurrentWeather.mockRejectedValueOnce(new Error('provider unavailable'));
  await server.advanceClock(CACHE_SECONDS);

  await server.advanceClock(60);

  expect((await fetchGulmargWeather(server)).fetchedAt).toBe(
    '2027-03-01T05:01:00.000Z',
  );
});

test('a refresh makes open apps refetch the weather', async () => {
  const server = await startTestServer({
    weatherProvider: fixtureWeatherProvider,
  });
  const { listEvents } = await openTestSocket(server, await server.signIn());

  await server.runBackgroundWork();

  await expect
    .poll(() => listEvents('cache:invalidate'))
    .toContainEqual({ type: 'cache:invalidate', tags: ['Weather'] });
});
