import type {
  WeatherProvider,
  WeatherReading,
} from '../src/integrations/weather/weatherProvider.ts';

const READINGS: WeatherReading[] = [
  { destinationId: 'srinagar', tempC: 14, symbol: 'partly_cloudy_day' },
  { destinationId: 'gulmarg', tempC: -2, symbol: 'snow' },
  { destinationId: 'pahalgam', tempC: 9, symbol: 'clear_day' },
];

export const fixtureWeatherProvider: WeatherProvider = {
  fetchCurrentWeather: (locations) =>
    Promise.resolve(
      READINGS.filter(({ destinationId }) =>
        locations.some((location) => location.id === destinationId),
      ),
    ),
};
