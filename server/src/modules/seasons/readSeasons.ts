import type { Context } from '../../context.ts';
import { NotFoundError } from '../../http/errors.ts';
import { toIndiaDate } from '../../utils/calendarDates.ts';
import { findSeason, listSeasonRows } from './queries.ts';
import type { Season, SeasonSummary } from './schemas.ts';

export function listSeasons(
  { pool, clock }: Context,
  packageId?: string,
): Promise<SeasonSummary[]> {
  return listSeasonRows(pool, packageId, toIndiaDate(clock.now()));
}

export async function getSeason(
  { pool }: Context,
  seasonId: string,
): Promise<Season> {
  const season = await findSeason(pool, seasonId);
  if (!season) throw new NotFoundError('notFound.season');
  return season;
}
