export interface WeatherLocation {
  id: string;
  lat: number;
  lon: number;
  altitudeMetres: number;
}

export interface WeatherReading {
  destinationId: string;
  tempC: number;
  symbol: string;
}

export interface WeatherProvider {
  /** Omits the locations that the provider has no value for. */
  fetchCurrentWeather(locations: WeatherLocation[]): Promise<WeatherReading[]>;
}
