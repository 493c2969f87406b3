import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { subHours } from 'date-fns/subHours';
import type { Context } from '../../context.ts';
import { deleteUnusedVideoRows } from './videoQueries.ts';

// A video is uploaded before its reel is saved.
const MIN_AGE_HOURS = 24;

export async function deleteUnusedVideos({
  pool,
  clock,
  config,
}: Context): Promise<void> {
  const createdBefore = subHours(clock.now(), MIN_AGE_HOURS);
  for (const { path } of await deleteUnusedVideoRows(pool, createdBefore)) {
    await rm(join(config.mediaDirectory, path), { force: true });
  }
}
