import { pick } from 'es-toolkit';
import type { Context, Session } from '../../context.ts';
import {
  type Transaction,
  runInTransaction,
} from '../../database/transaction.ts';
import {
  type FieldSummaries,
  assertNoEditConflict,
} from '../../http/editConflicts.ts';
import { InvalidInputError } from '../../http/errors.ts';
import { createOnce } from '../../http/idempotency.ts';
import { formatCalendarDate } from '../../utils/calendarDates.ts';
import { formatPhone } from '../../utils/formatPhone.ts';
import {
  type Actor,
  recordAuditEvent,
  toActor,
} from '../audit/recordAuditEvent.ts';
import { notifyUser } from '../notifications/sendPush.ts';
import {
  assertPartyHasAdult,
  assertEnquiryReferences,
  getEnquiryForUpdate,
} from './enquiryChecks.ts';
import { publishEnquiryChange, buildEnquiryPath } from './enquiryEvents.ts';
import { getEnquiry } from './readEnquiries.ts';
import type {
  Enquiry,
  EnquiryChanges,
  EnquiryInput,
  EnquiryDetail,
} from './schemas.ts';
import { insertEnquiry, updateEnquiry } from './writeQueries.ts';

const AUDITED_FIELDS = [
  'name',
  'phone',
  'packageTitle',
  'startDate',
  'travellers',
  'children',
  'notes',
  'assigneeName',
  'followUpDate',
  'status',
  'lostReason',
] as const;

function summarizeEnquiry(stored: Enquiry): FieldSummaries<EnquiryChanges> {
  return {
    name: ['Name', stored.name],
    phone: ['Mobile number', formatPhone(stored.phone)],
    packageId: ['Package', stored.packageTitle],
    startDate: [
      'Start date',
      stored.startDate && formatCalendarDate(stored.startDate),
    ],
    travellers: ['Travellers', stored.travellers],
    children: ['Children', stored.children.length],
    notes: ['Notes', stored.notes],
    assigneeId: ['Assigned to', stored.assigneeName],
    followUpDate: [
      'Follow up on',
      stored.followUpDate && formatCalendarDate(stored.followUpDate),
    ],
    status: ['Status', stored.status],
    lostReason: ['Why it was lost', stored.lostReason],
  };
}

/** Audits a staff write and tells a new assignee. `before` is absent for a new enquiry. */
async function recordEnquiryWrite(
  transaction: Transaction,
  actor: Actor,
  { before, after }: { before?: Enquiry; after: Enquiry },
): Promise<void> {
  await recordAuditEvent(transaction, actor, {
    action: before ? 'editEnquiry' : 'createStaffEnquiry',
    description: before ? 'Enquiry edited' : 'Enquiry added',
    recordType: 'enquiry',
    recordId: after.id,
    before: before && pick(before, AUDITED_FIELDS),
    after: pick(after, AUDITED_FIELDS),
  });
  await publishEnquiryChange(transaction, { userId: null });

  if (
    after.assigneeId === before?.assigneeId ||
    after.assigneeId === actor.userId
  )
    return;
  await notifyUser(transaction, after.assigneeId, {
    title: 'An enquiry is now yours',
    body: `Please follow up with ${after.name}.`,
    path: buildEnquiryPath(after.id),
  });
}

export async function createStaffEnquiry(
  context: Context,
  session: Session,
  input: EnquiryInput,
): Promise<EnquiryDetail> {
  const actor = toActor(session, context.clock.now());
  assertPartyHasAdult(input);
  const enquiryId = await createOnce(context, async (transaction) => {
    await assertEnquiryReferences(transaction, input);
    const { id } = await insertEnquiry(transaction, {
      ...input,
      source: 'staff',
      userId: null,
      createdAt: actor.now,
    });
    const after = await getEnquiryForUpdate(transaction, id, actor.now);
    await recordEnquiryWrite(transaction, actor, { after });
    return id;
  });
  return getEnquiry(context, enquiryId);
}

function resolveStatus(
  stored: Enquiry,
  { status = stored.status, lostReason }: EnquiryChanges,
): Pick<Enquiry, 'status' | 'lostReason'> {
  if (status === 'won') return { status, lostReason: null };
  if (status !== 'lost')
    return {
      status: stored.latestQuotation ? 'quoted' : 'new',
      lostReason: null,
    };

  const reason = lostReason ?? stored.lostReason;
  if (!reason)
    throw new InvalidInputError({
      lostReason: 'Say why this enquiry was lost.',
    });
  return { status, lostReason: reason };
}

export async function editEnquiry(
  context: Context,
  session: Session,
  enquiryId: string,
  { expected, ...changes }: EnquiryChanges,
): Promise<EnquiryDetail> {
  const actor = toActor(session, context.clock.now());
  await runInTransaction(context.pool, async (transaction) => {
    const before = await getEnquiryForUpdate(transaction, enquiryId, actor.now);
    const values = {
      ...before,
      ...changes,
      children: changes.children ?? before.children,
      ...resolveStatus(before, changes),
    };
    assertPartyHasAdult(values);
    await assertEnquiryReferences(transaction, changes);
    await updateEnquiry(transaction, enquiryId, values, actor.now);

    const after = await getEnquiryForUpdate(transaction, enquiryId, actor.now);
    assertNoEditConflict(before, after, expected, summarizeEnquiry);
    await recordEnquiryWrite(transaction, actor, { before, after });
  });
  return getEnquiry(context, enquiryId);
}
