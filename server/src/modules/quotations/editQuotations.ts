import { isEqual, pick } from 'es-toolkit';
import type { Config } from '../../config.ts';
import type { Context, Session } from '../../context.ts';
import {
  runInTransaction,
  type Transaction,
} from '../../database/transaction.ts';
import { ConflictError } from '../../http/errors.ts';
import { createOnce } from '../../http/idempotency.ts';
import { DEFAULT_FOLLOW_UP_DAYS } from '../../shared/enquiryRules.ts';
import { addCalendarDays, toIndiaDate } from '../../utils/calendarDates.ts';
import { generateSecretToken } from '../../utils/randomCodes.ts';
import {
  type Actor,
  recordAuditEvent,
  toActor,
} from '../audit/recordAuditEvent.ts';
import { getEnquiryForUpdate } from '../enquiries/enquiryChecks.ts';
import { publishEnquiryChange } from '../enquiries/enquiryEvents.ts';
import type { Enquiry } from '../enquiries/schemas.ts';
import { updateEnquiry } from '../enquiries/writeQueries.ts';
import { assertImageExists } from '../media/assertImageExists.ts';
import { notifyUser } from '../notifications/sendPush.ts';
import type { QuotationValues } from './content.ts';
import { getQuotationForUpdate } from './lockQuotation.ts';
import { planQuotation } from './planQuotation.ts';
import {
  insertQuotation,
  markQuotationWithdrawn,
  type QuotationRow,
  updateQuotation,
} from './queries.ts';
import { getQuotation, hasLiveBooking } from './readQuotations.ts';
import type {
  Quotation,
  QuotationInput,
  QuotationRevision,
} from './schemas.ts';

const QUOTATIONS_APP_PATH = 'quotations';

function buildAuditValues({
  content,
  startDate,
  validUntil,
}: QuotationValues): object {
  return {
    packageTitle: content.title,
    startDate,
    ...pick(content, ['travellers', 'roomCount', 'children', 'days', 'note']),
    ...(content.hasOwnInclusions &&
      pick(content, ['inclusions', 'exclusions'])),
    options: content.options.map((option) => ({
      name: option.tierName,
      ...pick(option, ['totalPaise', 'adjustments']),
      hotels: option.stays.map(({ name }) => name),
    })),
    itinerary: content.itinerary.filter(({ day }) =>
      content.editedDays.includes(day),
    ),
    advancePaise: content.agreedAdvancePaise,
    balanceDueDate:
      content.agreedDueDays === null
        ? null
        : addCalendarDays(startDate, -content.agreedDueDays),
    validUntilDate: validUntil,
  };
}

async function assertDayImagesExist(
  config: Config,
  { days = [] }: QuotationInput,
): Promise<void> {
  for (const [index, { imageId }] of days.entries())
    await assertImageExists(config, imageId, `days.${index}.imageId`);
}

function assertNoLiveBooking(quotation: QuotationRow): void {
  if (!hasLiveBooking(quotation)) return;
  throw new ConflictError(
    'quotation_accepted',
    quotation.status === 'held'
      ? 'The customer has accepted this quotation and is paying now. Wait for the payment, or cancel the booking first.'
      : 'This quotation is already booked. Change the booking instead.',
  );
}

/** Marks a locked enquiry as quoted, sets its follow-up, and notifies the user who asked. */
async function recordQuotationSent(
  transaction: Transaction,
  { userId, now }: Actor,
  enquiry: Enquiry,
  { content, validUntil }: QuotationValues,
): Promise<void> {
  const today = toIndiaDate(now);
  const hasFollowUp = (enquiry.followUpDate ?? today) > today;
  const defaultFollowUpDate = addCalendarDays(today, DEFAULT_FOLLOW_UP_DAYS);
  const followUpDate =
    validUntil < defaultFollowUpDate ? validUntil : defaultFollowUpDate;
  await updateEnquiry(
    transaction,
    enquiry.id,
    {
      ...enquiry,
      status: enquiry.status === 'won' ? 'won' : 'quoted',
      lostReason: null,
      assigneeId: enquiry.assigneeId ?? userId,
      followUpDate: hasFollowUp ? enquiry.followUpDate : followUpDate,
    },
    now,
  );
  await publishEnquiryChange(transaction, enquiry);
  await notifyUser(transaction, enquiry.userId, {
    title: (t) => t('quotations.pushTitle'),
    body: (t) => t('quotations.pushBody', { title: content.title }),
    path: QUOTATIONS_APP_PATH,
  });
}

export async function createQuotation(
  context: Context,
  session: Session,
  enquiryId: string,
  input: QuotationInput,
): Promise<Quotation> {
  const actor = toActor(session, context.clock.now());
  await assertDayImagesExist(context.config, input);
  const quotationId = await createOnce(context, async (transaction) => {
    const enquiry = await getEnquiryForUpdate(
      transaction,
      enquiryId,
      actor.now,
    );
    const values = await planQuotation(transaction, input, actor.now);
    const { id } = await insertQuotation(transaction, {
      ...values,
      enquiryId,
      token: generateSecretToken(),
      createdAt: actor.now,
    });
    await recordQuotationSent(transaction, actor, enquiry, values);
    // The event belongs to the enquiry, whose erasure clears its values.
    await recordAuditEvent(transaction, actor, {
      action: 'createQuotation',
      description: 'Quotation made',
      recordType: 'enquiry',
      recordId: enquiryId,
      after: buildAuditValues(values),
    });
    return id;
  });
  return getQuotation(context, quotationId);
}

function isSameOffer(stored: QuotationRow, values: QuotationValues): boolean {
  const names = Object.keys(values) as (keyof QuotationValues)[];
  return stored.status === 'open' && isEqual(pick(stored, names), values);
}

function assertExpectedRevision(
  { revision }: QuotationRow,
  expectedRevision = revision,
): void {
  if (expectedRevision === revision) return;
  const error = new ConflictError(
    'edit_conflict',
    'Another change to this quotation was saved while you were editing. Send again to replace it with yours.',
  );
  error.currentValues = { revision };
  throw error;
}

/** Replaces the offer at today's rates and keeps its link. A repeated request changes nothing. */
export async function reviseQuotation(
  context: Context,
  session: Session,
  quotationId: string,
  { expectedRevision, ...input }: QuotationRevision,
): Promise<Quotation> {
  const actor = toActor(session, context.clock.now());
  const { now } = actor;
  await assertDayImagesExist(context.config, input);
  await runInTransaction(context.pool, async (transaction) => {
    const stored = await getQuotationForUpdate(transaction, quotationId, now);
    assertNoLiveBooking(stored);
    const values = await planQuotation(transaction, input, now);
    if (isSameOffer(stored, values)) return;
    assertExpectedRevision(stored, expectedRevision);

    const { enquiryId, status, revision } = stored;
    const enquiry = await getEnquiryForUpdate(transaction, enquiryId, now);
    await updateQuotation(transaction, quotationId, values);
    await recordQuotationSent(transaction, actor, enquiry, values);
    await recordAuditEvent(transaction, actor, {
      action: 'reviseQuotation',
      description: 'Quotation revised',
      recordType: 'enquiry',
      recordId: enquiryId,
      before: { ...buildAuditValues(stored), status, revision },
      after: {
        ...buildAuditValues(values),
        status: 'open',
        revision: revision + 1,
      },
    });
  });
  return getQuotation(context, quotationId);
}

export async function withdrawQuotation(
  context: Context,
  session: Session,
  quotationId: string,
): Promise<Quotation> {
  const actor = toActor(session, context.clock.now());
  const { now } = actor;
  await runInTransaction(context.pool, async (transaction) => {
    const stored = await getQuotationForUpdate(transaction, quotationId, now);
    assertNoLiveBooking(stored);
    if (stored.status === 'withdrawn') return;

    await markQuotationWithdrawn(transaction, quotationId, now);
    await publishEnquiryChange(transaction, stored);
    await recordAuditEvent(transaction, actor, {
      action: 'withdrawQuotation',
      description: 'Quotation withdrawn',
      recordType: 'enquiry',
      recordId: stored.enquiryId,
      before: { status: stored.status },
      after: { status: 'withdrawn' },
    });
  });
  return getQuotation(context, quotationId);
}
