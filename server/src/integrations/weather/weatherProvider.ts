export const WEATHER_SYMBOLS = [
  'clear_day',
  'clear_night',
  'partly_cloudy_day',
  'partly_cloudy_night',
  'cloudy',
  'fog',
  'rain',
  'snow',
  'thunderstorm',
] as const;

export type WeatherSymbol = (typeof WEATHER_SYMBOLS)[number];

export interface WeatherLocation {
  id: string;
  lat: number;
  lon: number;
  altitudeMetres: number;
}

export interface WeatherReading {
  destinationId: string;
  tempC: number;
  symbol: WeatherSymbol;
}

/** The attribution that the provider's licence requires. */
export interface WeatherCredit {
  text: string;
  url: string;
  licenceName: string;
  licenceUrl: string;
}

export interface WeatherProvider {
  credit?: WeatherCredit;
  /** Omits the locations that the provider has no value for. */
  fetchCurrentWeather(locations: WeatherLocation[]): Promise<WeatherReading[]>;
}
