import type { Context } from '../../../context.ts';
import type { Database } from '../../../database/query.ts';
import { NotFoundError } from '../../../http/errors.ts';
import { toPage, type Page } from '../../../http/pagination.ts';
import { toIndiaDate } from '../../../utils/calendarDates.ts';
import {
  findEditableDeparture,
  listEditableDepartures,
} from './staffDepartureQueries.ts';
import type { DepartureListQuery, EditableDeparture } from '../staffSchemas.ts';

export async function getEditableDeparture(
  database: Database,
  departureId: string,
): Promise<EditableDeparture> {
  const departure = await findEditableDeparture(database, departureId);
  if (!departure) throw new NotFoundError('notFound.departure');
  return departure;
}

export async function listPackageDepartures(
  { pool, clock }: Context,
  packageId: string,
  query: DepartureListQuery,
): Promise<Page<EditableDeparture>> {
  const today = toIndiaDate(clock.now());
  const rows = await listEditableDepartures(pool, packageId, query, today);
  return toPage(rows, ({ startDate, id }) => ({ startDate, id }));
}
