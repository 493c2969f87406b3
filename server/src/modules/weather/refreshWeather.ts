import { subMinutes } from 'date-fns/subMinutes';
import type { Context } from '../../context.ts';
import { publishInvalidation } from '../../realtime/topics.ts';
import { listStaleLocations, upsertWeatherReading } from './queries.ts';

const CACHE_LIFETIME_MINUTES = 30;

/** A provider failure keeps the cached readings, and the next run tries again. */
export async function refreshWeather({
  pool,
  clock,
  logger,
  weatherProvider,
}: Context): Promise<void> {
  if (!weatherProvider) return;
  const now = clock.now();
  const locations = await listStaleLocations(
    pool,
    subMinutes(now, CACHE_LIFETIME_MINUTES),
  );
  if (locations.length === 0) return;

  const readings = await weatherProvider
    .fetchCurrentWeather(locations)
    .catch((error: unknown) => {
      logger.warn({ err: error }, 'Weather request failed');
      return [];
    });
  if (readings.length === 0) return;

  for (const reading of readings) {
    await upsertWeatherReading(pool, reading, now);
  }
  await publishInvalidation(pool, { everyone: true }, ['Weather']);
}
