import { noop } from 'es-toolkit';
import express from 'express';
import { expect, test } from 'vitest';
import { createOpenMeteoProvider } from '../../src/integrations/weather/openMeteoProvider.ts';
import { startLocalServer } from '../support/localServer.ts';
import { startTestServer } from '../support/testServer.ts';

const SRINAGAR = {
  id: 'srinagar',
  lat: 34.084,
  lon: 74.797,
  altitudeMetres: 1585,
};
const GULMARG = { id: 'gulmarg', lat: 34.05, lon: 74.38, altitudeMetres: 2650 };

function buildForecast(overrides = {}) {
  return {
    latitude: 34.125,
    longitude: 74.75,
    current: { temperature_2m: 14.2, weather_code: 0, is_day: 1, ...overrides },
  };
}

async function setUpProvider(
  sendResponse: (response: express.Response) => void,
  settingsOverrides = {},
) {
  const queries = [];
  const apiUrl = await startLocalServer(
    express().get('/v1/forecast', (request, response) => {
      queries.push(request.query);
      sendResponse(response);
    }),
  );
  const provider = createOpenMeteoProvider({
    apiUrl,
    requestTimeoutMs: 10_000,
    ...settingsOverrides,
  });
  return { provider, queries };
}

function setUpForecasts(body: object, settingsOverrides = {}) {
  return setUpProvider((response) => response.json(body), settingsOverrides);
}

test('one request names every location and the API key', async () => {
  const { provider, queries } = await setUpForecasts([], { apiKey: 'key-1' });

  await provider.fetchCurrentWeather([SRINAGAR, GULMARG]);

  expect(queries).toEqual([
    {
      latitude: '34.084,34.05',
      longitude: '74.797,74.38',
      elevation: '1585,2650',
      current: 'temperature_2m,weather_code,is_day',
      apikey: 'key-1',
    },
  ]);
});

test('forecasts are matched to locations by index', async () => {
  const { provider } = await setUpForecasts([
    buildForecast(),
    buildForecast({ temperature_2m: 0, weather_code: 73 }),
  ]);

  expect(await provider.fetchCurrentWeather([SRINAGAR, GULMARG])).toEqual([
    { destinationId: 'srinagar', tempC: 14.2, symbol: 'clear_day' },
    { destinationId: 'gulmarg', tempC: 0, symbol: 'snow' },
  ]);
});

test('a location with a null temperature is omitted', async () => {
  const { provider } = await setUpForecasts([
    buildForecast({ temperature_2m: null }),
    buildForecast(),
  ]);

  expect(await provider.fetchCurrentWeather([SRINAGAR, GULMARG])).toMatchObject(
    [{ destinationId: 'gulmarg' }],
  );
});

test.each([
  [1, 1, 'clear_day'],
  [0, 0, 'clear_night'],
  [2, 1, 'partly_cloudy_day'],
  [2, 0, 'partly_cloudy_night'],
  [3, 1, 'cloudy'],
  [48, 0, 'fog'],
  [81, 1, 'rain'],
  [86, 1, 'snow'],
  [97, 1, 'thunderstorm'],
  [42, 1, 'cloudy'],
])(
  'weather_code %i with is_day %i is %s',
  async (wmoCode, isDay, expectedSymbol) => {
    const { provider } = await setUpForecasts(
      buildForecast({ weather_code: wmoCode, is_day: isDay }),
    );

    const [reading] = await provider.fetchCurrentWeather([SRINAGAR]);

    expect(reading.symbol).toBe(expectedSymbol);
  },
);

test("an error response rejects with the provider's reason", async () => {
  const { provider } = await setUpProvider((response) =>
    response.status(400).json({ error: true, reason: 'Invalid key' }),
  );

  await expect(provider.fetchCurrentWeather([SRINAGAR])).rejects.toThrow(
    /status 400.*Invalid key/,
  );
});

test('a server error rejects with its status', async () => {
  const { provider } = await setUpProvider((response) =>
    response.sendStatus(502),
  );

  await expect(provider.fetchCurrentWeather([SRINAGAR])).rejects.toThrow(
    'status 502',
  );
});

test('a dropped connection rejects', async () => {
  const { provider } = await setUpProvider((response) => response.destroy());

  await expect(provider.fetchCurrentWeather([SRINAGAR])).rejects.toThrow(
    'fetch failed',
  );
});

test('a body that never ends times out', async () => {
  const { provider } = await setUpProvider(
    (response) => response.type('json').write('['),
    { requestTimeoutMs: 200 },
  );

  await expect(provider.fetchCurrentWeather([SRINAGAR])).rejects.toThrow(
    'timeout',
  );
});

test('a truncated body rejects', async () => {
  const { provider } = await setUpProvider((response) =>
    response.send('[{"current":'),
  );

  await expect(provider.fetchCurrentWeather([SRINAGAR])).rejects.toThrow(
    'JSON',
  );
});

test('a request without a response times out', async () => {
  const { provider } = await setUpProvider(noop, { requestTimeoutMs: 20 });

  await expect(provider.fetchCurrentWeather([SRINAGAR])).rejects.toThrow(
    'timeout',
  );
});

test("the weather response carries Open-Meteo's credit and licence", async () => {
  const { provider } = await setUpForecasts([]);
  const server = await startTestServer({ weatherProvider: provider });

  const { body } = await server.guest.get('/weather');

  expect(body.credit).toEqual({
    text: 'Weather data by Open-Meteo.com',
    url: 'https://open-meteo.com/',
    licenceName: 'CC BY 4.0',
    licenceUrl: 'https://creativecommons.org/licenses/by/4.0/',
  });
});
