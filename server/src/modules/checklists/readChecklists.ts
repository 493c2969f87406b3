import { intersection, uniq } from 'es-toolkit';
import type { Context, Session } from '../../context.ts';
import { assertBookingAccess } from '../bookings/access.ts';
import {
  findChecklistRow,
  listUserChecklistRows,
  type ChecklistRow,
} from './queries.ts';
import type { Checklist } from './schemas.ts';

export function buildChecklist(row: ChecklistRow): Checklist {
  const items = uniq(row.checklist).map((text) => {
    const completedTravellerIds = intersection(
      row.party.map(({ id }) => id),
      row.completedItems
        .filter((item) => item.text === text)
        .map((item) => item.travellerId),
    );
    const isCompleted = completedTravellerIds.length === row.party.length;
    return { text, isCompleted, completedTravellerIds };
  });
  return {
    bookingId: row.id,
    packageTitle: row.packageTitle,
    startDate: row.startDate,
    travellers: row.party,
    items,
    completedCount: items.filter((item) => item.isCompleted).length,
  };
}

export async function listChecklists(
  { pool }: Context,
  userId: string,
): Promise<Checklist[]> {
  const rows = await listUserChecklistRows(pool, userId);
  return rows.map(buildChecklist);
}

export async function getChecklist(
  { pool }: Context,
  session: Session,
  bookingId: string,
): Promise<Checklist> {
  const row = await findChecklistRow(pool, bookingId);
  assertBookingAccess(row, session);
  return buildChecklist(row);
}
