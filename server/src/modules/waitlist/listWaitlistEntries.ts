import type { Context } from '../../context.ts';
import { buildOptionalImage } from '../media/images.ts';
import { listUserEntries } from './queries.ts';
import type { WaitlistEntry } from './schemas.ts';

export async function listWaitlistEntries(
  { pool, clock, config }: Context,
  userId: string,
): Promise<WaitlistEntry[]> {
  const rows = await listUserEntries(pool, userId, clock.now());
  return rows.map((row) => ({
    ...row,
    cover: buildOptionalImage(config, row.coverImageId),
  }));
}
