import {
  queryRows,
  sql,
  writeOneRow,
  type Database,
} from '../../database/query.ts';
import type {
  WeatherLocation,
  WeatherReading,
} from '../../integrations/weather/weatherProvider.ts';
import type { TownWeather } from './schemas.ts';

const weatherTables = sql`
  destinations LEFT JOIN weather_cache ON destination_id = destinations.id`;

export function listTownWeather(database: Database): Promise<TownWeather[]> {
  return queryRows(
    database,
    sql`
      SELECT id AS destination_id, name, temp_c, symbol, fetched_at
      FROM ${weatherTables} WHERE has_weather ORDER BY position`,
  );
}

export function listStaleLocations(
  database: Database,
  fetchedBefore: Date,
): Promise<WeatherLocation[]> {
  return queryRows(
    database,
    sql`
      SELECT id, lat, lon, altitude_metres FROM ${weatherTables}
      WHERE has_weather AND (fetched_at IS NULL OR fetched_at <= ${fetchedBefore})
      ORDER BY position`,
  );
}

export function upsertWeatherReading(
  database: Database,
  { destinationId, tempC, symbol }: WeatherReading,
  fetchedAt: Date,
): Promise<void> {
  return writeOneRow(
    database,
    sql`
      INSERT INTO weather_cache (destination_id, temp_c, symbol, fetched_at)
      VALUES (${destinationId}, ${tempC}, ${symbol}, ${fetchedAt})
      ON CONFLICT (destination_id) DO UPDATE
      SET temp_c = excluded.temp_c, symbol = excluded.symbol,
        fetched_at = excluded.fetched_at`,
  );
}
