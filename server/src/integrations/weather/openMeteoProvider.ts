import { z } from 'zod';
import { httpUrlSchema, parseEnvironment } from '../../config.ts';
import type {
  WeatherCredit,
  WeatherLocation,
  WeatherProvider,
  WeatherSymbol,
} from './weatherProvider.ts';

const REQUEST_TIMEOUT_MS = 10_000;

const CREDIT: WeatherCredit = {
  text: 'Weather data by Open-Meteo.com',
  url: 'https://open-meteo.com/',
  licenceName: 'CC BY 4.0',
  licenceUrl: 'https://creativecommons.org/licenses/by/4.0/',
};

const WMO_CODE_GROUPS: {
  codes: number[];
  symbol: WeatherSymbol;
  nightSymbol?: WeatherSymbol;
}[] = [
  { codes: [0, 1], symbol: 'clear_day', nightSymbol: 'clear_night' },
  {
    codes: [2],
    symbol: 'partly_cloudy_day',
    nightSymbol: 'partly_cloudy_night',
  },
  { codes: [3], symbol: 'cloudy' },
  { codes: [45, 48], symbol: 'fog' },
  {
    codes: [51, 53, 55, 56, 57, 61, 63, 65, 66, 67, 80, 81, 82],
    symbol: 'rain',
  },
  { codes: [71, 73, 75, 77, 85, 86], symbol: 'snow' },
  { codes: [95, 96, 97, 99], symbol: 'thunderstorm' },
];

const forecastSchema = z.object({
  current: z.object({
    temperature_2m: z.number().nullable(),
    weather_code: z.number().nullable(),
    is_day: z.number().nullable(),
  }),
});

// One coordinate returns an object, and several return an array.
const responseSchema = z.union([
  z.array(forecastSchema),
  forecastSchema.transform((forecast) => [forecast]),
]);

export interface OpenMeteoSettings {
  apiUrl: string;
  apiKey?: string;
  requestTimeoutMs: number;
}

/** Returns undefined when WEATHER_API_URL is not set. */
export function parseOpenMeteoSettings(
  environment: NodeJS.ProcessEnv,
): OpenMeteoSettings | undefined {
  const { WEATHER_API_URL: apiUrl, WEATHER_API_KEY: apiKey } = parseEnvironment(
    z.object({
      WEATHER_API_URL: httpUrlSchema.optional(),
      WEATHER_API_KEY: z.string().optional(),
    }),
    environment,
  );
  if (!apiUrl) return undefined;
  return { apiUrl, apiKey, requestTimeoutMs: REQUEST_TIMEOUT_MS };
}

function getWeatherSymbol(wmoCode: number, isNight: boolean): WeatherSymbol {
  const group = WMO_CODE_GROUPS.find(({ codes }) => codes.includes(wmoCode));
  if (!group) return 'cloudy';
  return isNight && group.nightSymbol ? group.nightSymbol : group.symbol;
}

function buildForecastUrl(
  { apiUrl, apiKey }: OpenMeteoSettings,
  locations: WeatherLocation[],
): string {
  const query = new URLSearchParams({
    latitude: locations.map((location) => location.lat).join(),
    longitude: locations.map((location) => location.lon).join(),
    // In mountains, the terrain model's elevation can be far from the town's.
    elevation: locations.map((location) => location.altitudeMetres).join(),
    current: 'temperature_2m,weather_code,is_day',
  });
  if (apiKey) query.set('apikey', apiKey);
  return `${apiUrl}/v1/forecast?${query.toString()}`;
}

export function createOpenMeteoProvider(
  settings: OpenMeteoSettings,
): WeatherProvider {
  return {
    credit: CREDIT,

    async fetchCurrentWeather(locations) {
      const response = await fetch(buildForecastUrl(settings, locations), {
        signal: AbortSignal.timeout(settings.requestTimeoutMs),
      });
      if (!response.ok) {
        throw new Error(
          `Open-Meteo /v1/forecast: received status ${response.status} (body=${await response.text()})`,
        );
      }
      const forecasts = responseSchema.parse(await response.json());

      // The response's coordinates are snapped to a grid, so match by index.
      return locations.flatMap((location, index) => {
        const current = forecasts[index]?.current;
        if (!current) return [];
        const { temperature_2m: tempC, weather_code: wmoCode } = current;
        if (tempC === null || wmoCode === null) return [];
        const symbol = getWeatherSymbol(wmoCode, current.is_day === 0);
        return { destinationId: location.id, tempC, symbol };
      });
    },
  };
}
