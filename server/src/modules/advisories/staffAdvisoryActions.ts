import type { Context, Session } from '../../context.ts';
import {
  runInTransaction,
  type Transaction,
} from '../../database/transaction.ts';
import {
  assertNoEditConflict,
  type FieldSummaries,
} from '../../http/editConflicts.ts';
import { ConflictError } from '../../http/errors.ts';
import { createOnce } from '../../http/idempotency.ts';
import { parseInput } from '../../http/parseInput.ts';
import { publishInvalidation } from '../../realtime/topics.ts';
import { formatCalendarDate } from '../../utils/calendarDates.ts';
import { recordAuditEvent, toActor } from '../audit/recordAuditEvent.ts';
import { notifyUser } from '../notifications/sendPush.ts';
import { assertValidScope } from './advisoryScope.ts';
import { applyAdvisory, getAdvisoryForUpdate } from './applyAdvisories.ts';
import { listNotifiedBookings } from './bookingQueries.ts';
import {
  insertAdvisory,
  markAdvisoryLifted,
  updateAdvisory,
} from './queries.ts';
import { getStaffAdvisory } from './readAdvisories.ts';
import {
  advisoryInputSchema,
  type Advisory,
  type AdvisoryChanges,
  type AdvisoryInput,
  type StaffAdvisory,
} from './schemas.ts';
import { buildAdvisoryTitle } from './advisoryText.ts';

export async function createAdvisory(
  context: Context,
  session: Session,
  input: AdvisoryInput,
): Promise<StaffAdvisory> {
  const now = context.clock.now();
  const advisoryId = await createOnce(context, async (transaction) => {
    await assertValidScope(transaction, input, now);
    const { id } = await insertAdvisory(transaction, {
      ...input,
      createdBy: session.userId,
      createdAt: now,
    });
    const advisory = await getAdvisoryForUpdate(transaction, id);
    await recordAuditEvent(transaction, toActor(session, now), {
      action: 'createAdvisory',
      description: `${getKindLabel(advisory)} posted: ${advisory.destinationName}`,
      recordType: 'advisory',
      recordId: id,
      after: input,
    });
    await publishAdvisoryChange(transaction, id, now);
    return id;
  });
  return getStaffAdvisory(context, advisoryId);
}

export async function editAdvisory(
  context: Context,
  session: Session,
  advisoryId: string,
  { expected, ...changes }: AdvisoryChanges,
): Promise<StaffAdvisory> {
  const now = context.clock.now();
  await runInTransaction(context.pool, async (transaction) => {
    const before = await getAdvisoryForUpdate(transaction, advisoryId);
    if (before.liftedAt) {
      throw new ConflictError(
        'advisory_lifted',
        'This advisory has been lifted. Post a new one instead.',
      );
    }
    const input = parseInput(advisoryInputSchema, { ...before, ...changes });
    await assertValidScope(transaction, input, now);

    await updateAdvisory(transaction, advisoryId, input);
    const after = await getAdvisoryForUpdate(transaction, advisoryId);
    assertNoEditConflict(before, after, expected, summarizeAdvisory);
    await recordAuditEvent(transaction, toActor(session, now), {
      action: 'editAdvisory',
      description: `${getKindLabel(after)} edited: ${after.destinationName}`,
      recordType: 'advisory',
      recordId: advisoryId,
      before,
      after,
    });
    await notifyOfEdit(transaction, before, after);
    await publishAdvisoryChange(transaction, advisoryId, now);
  });
  return getStaffAdvisory(context, advisoryId);
}

function getKindLabel({ isClosure }: Advisory): string {
  return isClosure ? 'Closure' : 'Notice';
}

function summarizeAdvisory(stored: Advisory): FieldSummaries<AdvisoryChanges> {
  return {
    isClosure: ['Kind', getKindLabel(stored)],
    destinationId: ['Destination', stored.destinationName],
    startDate: ['First day', formatCalendarDate(stored.startDate)],
    endDate: ['Last day', formatCalendarDate(stored.endDate)],
    text: ['Message to travellers', stored.text],
  };
}

/** Call before `applyAdvisory`, which notifies the newly affected bookings. */
async function notifyOfEdit(
  transaction: Transaction,
  before: Advisory,
  after: Advisory,
): Promise<void> {
  const isNewClosure = after.isClosure && !before.isClosure;
  const isSameMessage =
    after.text === before.text && after.destinationId === before.destinationId;
  if (isNewClosure || isSameMessage) return;

  for (const { id, userId } of await listNotifiedBookings(
    transaction,
    after.id,
  )) {
    await notifyUser(transaction, userId, {
      title: buildAdvisoryTitle(
        after.isClosure
          ? 'advisories.closureEditedTitle'
          : 'advisories.noticeEditedTitle',
        after.destinationName,
      ),
      body: after.text,
      path: `bookings/${id}`,
    });
  }
}

export async function liftAdvisory(
  context: Context,
  session: Session,
  advisoryId: string,
): Promise<StaffAdvisory> {
  const now = context.clock.now();
  await runInTransaction(context.pool, async (transaction) => {
    const advisory = await getAdvisoryForUpdate(transaction, advisoryId);
    if (advisory.liftedAt) return;
    await markAdvisoryLifted(transaction, advisoryId, now);
    await recordAuditEvent(transaction, toActor(session, now), {
      action: 'liftAdvisory',
      description: `${getKindLabel(advisory)} lifted: ${advisory.destinationName}`,
      recordType: 'advisory',
      recordId: advisoryId,
    });
    await publishAdvisoryChange(transaction, advisoryId, now);
  });
  return getStaffAdvisory(context, advisoryId);
}

async function publishAdvisoryChange(
  transaction: Transaction,
  advisoryId: string,
  now: Date,
): Promise<void> {
  await applyAdvisory(transaction, advisoryId, now);
  await publishInvalidation(transaction, { everyone: true }, [
    'Advisories',
    'Packages',
  ]);
}
