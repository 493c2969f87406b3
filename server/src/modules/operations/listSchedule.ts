import type { Config } from '../../config.ts';
import type { Context } from '../../context.ts';
import { toPage, type Page } from '../../http/pagination.ts';
import { toIndiaDate } from '../../utils/calendarDates.ts';
import { buildOptionalPicture } from '../media/pictures.ts';
import {
  listCurrentDepartures,
  type ScheduledDepartureRow,
} from './departureQueries.ts';
import type { ScheduledDeparture, ScheduleRequest } from './schemas.ts';

export function buildScheduledDeparture(
  config: Config,
  row: ScheduledDepartureRow,
): ScheduledDeparture {
  return { ...row, cover: buildOptionalPicture(config, row.coverImageId) };
}

export async function listSchedule(
  { pool, config, clock }: Context,
  request: ScheduleRequest,
): Promise<Page<ScheduledDeparture>> {
  const today = toIndiaDate(clock.now());
  const rows = await listCurrentDepartures(pool, request, today);
  return toPage(
    rows.map((row) => buildScheduledDeparture(config, row)),
    ({ startDate, id }) => ({ startDate, id }),
  );
}
