import type { Context, Session } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { ConflictError } from '../../http/errors.ts';
import { publishInvalidation } from '../../realtime/topics.ts';
import { recordAuditEvent, toActor } from '../audit/recordAuditEvent.ts';
import { assertBookingAccess } from '../bookings/access.ts';
import {
  deleteCompletedItem,
  findChecklistRow,
  insertCompletedItem,
} from './queries.ts';
import { getChecklist } from './readChecklists.ts';
import type { Checklist, ChecklistItemUpdate } from './schemas.ts';

export async function updateChecklistItem(
  context: Context,
  session: Session,
  bookingId: string,
  { text, isCompleted }: ChecklistItemUpdate,
): Promise<Checklist> {
  await runInTransaction(context.pool, async (transaction) => {
    const row = await findChecklistRow(transaction, bookingId);
    assertBookingAccess(row, session);
    // This also keeps free text, such as an ID number, out of the database.
    if (!row.checklist.includes(text)) {
      throw new ConflictError(
        'unknown_item',
        "This item isn't on the trip's list any more.",
      );
    }
    if (isCompleted) await insertCompletedItem(transaction, bookingId, text);
    else await deleteCompletedItem(transaction, bookingId, text);
    if (session.role === 'staff') {
      await recordAuditEvent(
        transaction,
        toActor(session, context.clock.now()),
        {
          action: 'updateChecklistItem',
          description: isCompleted
            ? 'Checklist item ticked'
            : 'Checklist item unticked',
          recordType: 'checklist',
          recordId: bookingId,
          bookingId,
          after: { item: text },
        },
      );
    }
    await publishInvalidation(
      transaction,
      { userId: row.userId, staff: true },
      ['Checklists'],
    );
  });
  return getChecklist(context, session, bookingId);
}
