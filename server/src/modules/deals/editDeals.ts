import { pick } from 'es-toolkit';
import type { Context, Session } from '../../context.ts';
import {
  runInTransaction,
  type Transaction,
} from '../../database/transaction.ts';
import {
  assertNoEditConflict,
  type FieldSummaries,
} from '../../http/editConflicts.ts';
import {
  ConflictError,
  InvalidInputError,
  NotFoundError,
} from '../../http/errors.ts';
import { createOnce } from '../../http/idempotency.ts';
import { formatIndiaTime } from '../../utils/calendarDates.ts';
import { getPackageForUpdate } from '../catalogue/packages/getPackage.ts';
import { publishPackageChange } from '../catalogue/publishPackageChange.ts';
import {
  deleteDealRow,
  findDealForUpdate,
  insertDeal,
  listOverlappingDeals,
  updateDealRow,
  type DealRow,
} from './queries.ts';
import { getDeal } from './readDeals.ts';
import type { DealChanges, DealInput, FlashDeal } from './schemas.ts';
import { recordAuditEvent, toActor } from '../audit/recordAuditEvent.ts';

const DEAL_FIELDS = ['packageId', 'discountPct', 'startsAt', 'endsAt'] as const;

export async function createDeal(
  context: Context,
  session: Session,
  input: DealInput,
): Promise<FlashDeal> {
  const now = context.clock.now();
  const dealId = await createOnce(context, async (transaction) => {
    await getPackageForUpdate(transaction, input.packageId);
    await assertPeriodAvailable(transaction, input, now);
    const { id } = await insertDeal(transaction, input);
    const { packageTitle } = await getDealForUpdate(transaction, id, now);
    await recordAuditEvent(transaction, toActor(session, now), {
      action: 'createDeal',
      description: `Deal added: ${packageTitle}`,
      recordType: 'deal',
      recordId: id,
      after: input,
    });
    await publishPackageChange(transaction);
    return id;
  });
  return getDeal(context, dealId);
}

export async function updateDeal(
  context: Context,
  session: Session,
  dealId: string,
  { expected, ...changes }: DealChanges,
): Promise<FlashDeal> {
  const now = context.clock.now();
  const { packageId } = { ...(await getDeal(context, dealId)), ...changes };
  await runInTransaction(context.pool, async (transaction) => {
    await getPackageForUpdate(transaction, packageId);
    const before = await getDealForUpdate(transaction, dealId, now);
    if (before.status === 'ended') {
      throw new ConflictError(
        'deal_ended',
        'This deal has ended. Create a new one instead.',
      );
    }
    const input = { ...before, ...changes };
    // A concurrent edit has moved the deal since `packageId` was read.
    if (input.packageId !== packageId)
      await getPackageForUpdate(transaction, input.packageId);
    await assertPeriodAvailable(transaction, input, now, dealId);

    await updateDealRow(transaction, dealId, input);
    const after = await getDealForUpdate(transaction, dealId, now);
    assertNoEditConflict(before, after, expected, summarizeDeal);
    await recordAuditEvent(transaction, toActor(session, now), {
      action: 'editDeal',
      description: `Deal edited: ${after.packageTitle}`,
      recordType: 'deal',
      recordId: dealId,
      before: pick(before, DEAL_FIELDS),
      after: pick(after, DEAL_FIELDS),
    });
    await publishPackageChange(transaction);
  });
  return getDeal(context, dealId);
}

/** Ends an active deal now, and deletes one that has not run yet. */
export function endDeal(
  { pool, clock }: Context,
  session: Session,
  dealId: string,
): Promise<void> {
  const now = clock.now();
  return runInTransaction(pool, async (transaction) => {
    const deal = await getDealForUpdate(transaction, dealId, now);
    if (deal.status === 'ended') return;

    const hasStarted = deal.startsAt < now;
    if (hasStarted) {
      await updateDealRow(transaction, dealId, { ...deal, endsAt: now });
    } else {
      await deleteDealRow(transaction, dealId);
    }
    await recordAuditEvent(transaction, toActor(session, now), {
      action: 'endDeal',
      description: `Deal ${hasStarted ? 'ended' : 'deleted'}: ${deal.packageTitle}`,
      recordType: 'deal',
      recordId: dealId,
      before: pick(deal, DEAL_FIELDS),
      after: hasStarted
        ? { ...pick(deal, DEAL_FIELDS), endsAt: now }
        : undefined,
    });
    await publishPackageChange(transaction);
  });
}

async function getDealForUpdate(
  transaction: Transaction,
  dealId: string,
  now: Date,
): Promise<DealRow> {
  const deal = await findDealForUpdate(transaction, dealId, now);
  if (!deal) throw new NotFoundError('notFound.deal');
  return deal;
}

function summarizeDeal(stored: DealRow): FieldSummaries<DealChanges> {
  return {
    packageId: ['Package', stored.packageTitle],
    discountPct: ['Discount', `${stored.discountPct}%`],
    startsAt: ['Starts', formatIndiaTime(stored.startsAt)],
    endsAt: ['Ends', formatIndiaTime(stored.endsAt)],
  };
}

/** The caller holds the lock on the package. */
async function assertPeriodAvailable(
  transaction: Transaction,
  input: DealInput,
  now: Date,
  editedDealId?: string,
): Promise<void> {
  if (input.endsAt <= input.startsAt) {
    throw new InvalidInputError({
      endsAt: 'The deal must end after it starts.',
    });
  }
  if (input.endsAt <= now) {
    throw new InvalidInputError({ endsAt: 'That time has passed.' });
  }

  const overlappingDeals = await listOverlappingDeals(transaction, input, now);
  const otherDeal = overlappingDeals.find(({ id }) => id !== editedDealId);
  if (!otherDeal) return;

  const { packageTitle, discountPct, startsAt, endsAt } = otherDeal;
  const message = `${packageTitle} is already ${discountPct}% off from ${formatIndiaTime(startsAt)} to ${formatIndiaTime(endsAt)}. Choose other times, or end that deal first.`;
  const fieldPath = input.startsAt < startsAt ? 'endsAt' : 'startsAt';
  throw new ConflictError('deal_overlap', message, { [fieldPath]: message });
}
