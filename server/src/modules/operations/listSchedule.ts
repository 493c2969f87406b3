import type { Config } from '../../config.ts';
import type { Context } from '../../context.ts';
import { toPage, type Page } from '../../http/pagination.ts';
import { toIndiaDate } from '../../utils/calendarDates.ts';
import { buildOptionalImage } from '../media/images.ts';
import {
  listScheduledDepartures,
  type ScheduledDepartureRow,
} from './departureQueries.ts';
import type { ScheduledDeparture, ScheduleRequest } from './schemas.ts';

export function buildScheduledDeparture(
  config: Config,
  row: ScheduledDepartureRow,
): ScheduledDeparture {
  return { ...row, cover: buildOptionalImage(config, row.coverImageId) };
}

export async function listSchedule(
  { pool, config, clock }: Context,
  request: ScheduleRequest,
): Promise<Page<ScheduledDeparture>> {
  const today = toIndiaDate(clock.now());
  const rows = await listScheduledDepartures(pool, request, today);
  return toPage(
    rows.map((row) => buildScheduledDeparture(config, row)),
    ({ startDate, id }) => ({ startDate, id }),
  );
}
