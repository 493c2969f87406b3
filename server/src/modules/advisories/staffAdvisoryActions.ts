import type { Context, Session } from '../../context.ts';
import {
  runInTransaction,
  type Transaction,
} from '../../database/transaction.ts';
import { ConflictError } from '../../http/errors.ts';
import { createOnce } from '../../http/idempotency.ts';
import { publishInvalidation } from '../../realtime/topics.ts';
import { assertValidScope } from './advisoryScope.ts';
import { applyAdvisory, getAdvisoryForUpdate } from './applyAdvisories.ts';
import {
  insertAdvisory,
  markAdvisoryLifted,
  updateAdvisory,
} from './queries.ts';
import { getStaffAdvisory } from './readAdvisories.ts';
import type { AdvisoryInput, StaffAdvisory } from './schemas.ts';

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
    await publishAdvisoryChange(transaction, id, now);
    return id;
  });
  return getStaffAdvisory(context, advisoryId);
}

export async function editAdvisory(
  context: Context,
  advisoryId: string,
  input: AdvisoryInput,
): Promise<StaffAdvisory> {
  await assertValidScope(context.pool, input, context.clock.now());
  await runInTransaction(context.pool, async (transaction) => {
    const { liftedAt } = await getAdvisoryForUpdate(transaction, advisoryId);
    if (liftedAt) {
      throw new ConflictError(
        'advisory_lifted',
        'This advisory has been lifted. Post a new one instead.',
      );
    }
    await updateAdvisory(transaction, advisoryId, input);
    await publishAdvisoryChange(transaction, advisoryId, context.clock.now());
  });
  return getStaffAdvisory(context, advisoryId);
}

export async function liftAdvisory(
  context: Context,
  advisoryId: string,
): Promise<StaffAdvisory> {
  const now = context.clock.now();
  await runInTransaction(context.pool, async (transaction) => {
    const { liftedAt } = await getAdvisoryForUpdate(transaction, advisoryId);
    if (liftedAt) return;
    await markAdvisoryLifted(transaction, advisoryId, now);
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
