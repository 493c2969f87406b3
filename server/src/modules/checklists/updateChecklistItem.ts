import type { Context, Session } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { ConflictError } from '../../http/errors.ts';
import { publishInvalidation } from '../../realtime/topics.ts';
import { recordAuditEvent, toActor } from '../audit/recordAuditEvent.ts';
import { assertBookingAccess, isClaimant } from '../bookings/access.ts';
import { findBookingForUpdate } from '../bookings/queries.ts';
import {
  deleteCompletedItems,
  findChecklistRow,
  insertCompletedItems,
  type ChecklistRow,
} from './queries.ts';
import { getChecklist } from './readChecklists.ts';
import type { Checklist, ChecklistItemUpdate } from './schemas.ts';

function selectTravellers(
  { party }: ChecklistRow,
  travellerId?: string,
): Checklist['travellers'] {
  if (!travellerId) return party;
  const traveller = party.find(({ id }) => id === travellerId);
  if (traveller) return [traveller];
  throw new ConflictError('unknown_traveller', (t) =>
    t('checklists.unknownTraveller'),
  );
}

export async function updateChecklistItem(
  context: Context,
  session: Session,
  bookingId: string,
  { text, isCompleted, travellerId }: ChecklistItemUpdate,
): Promise<Checklist> {
  await runInTransaction(context.pool, async (transaction) => {
    // The lock keeps a change of travellers from deleting one between the read and the insert.
    await findBookingForUpdate(transaction, bookingId);
    const row = await findChecklistRow(transaction, bookingId);
    assertBookingAccess(row, session);
    // This also keeps free text, such as an ID number, out of the database.
    if (!row.checklist.includes(text)) {
      throw new ConflictError('unknown_item', (t) =>
        t('checklists.unknownItem'),
      );
    }
    const travellers = selectTravellers(row, travellerId);
    const travellerIds = travellers.map(({ id }) => id);
    if (isCompleted)
      await insertCompletedItems(transaction, travellerIds, text, {
        isFromClaimant: isClaimant(row, session),
      });
    else await deleteCompletedItems(transaction, travellerIds, text);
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
          after: {
            item: text,
            travellerNames: travellers.map(({ name }) => name),
          },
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
