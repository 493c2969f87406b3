import { omit } from 'es-toolkit';
import type { Context, Session } from '../../../context.ts';
import { runInTransaction } from '../../../database/transaction.ts';
import { assertNoEditConflict } from '../../../http/editConflicts.ts';
import { ConflictError } from '../../../http/errors.ts';
import { parseInput } from '../../../http/parseInput.ts';
import { listRespellings, renameCompletedItems } from './respellings.ts';
import { assertPackageReferences } from './assertPackageReferences.ts';
import { summarizePackage } from '../fieldSummaries.ts';
import { getEditablePackage } from './getEditablePackage.ts';
import { getPackage, getPackageForUpdate } from './getPackage.ts';
import { updatePackageRow } from './packageQueries.ts';
import { publishPackageChange } from '../publishPackageChange.ts';
import type { TravelPackage } from '../schemas.ts';
import { lockPackageSales } from '../departures/staffDepartureQueries.ts';
import { packageInputSchema, type PackageChanges } from '../staffSchemas.ts';
import { replaceAvailability } from '../departures/availabilityQueries.ts';
import { recordAuditEvent, toActor } from '../../audit/recordAuditEvent.ts';
import { mergeRateCard } from '../rateCards/mergeRateCard.ts';

const DAYS_FIXED_MESSAGE =
  "Travellers have booked this trip, so its length can't change. Duplicate it to sell a longer or shorter one.";

export async function updatePackage(
  context: Context,
  session: Session,
  packageId: string,
  { expected, ...changes }: PackageChanges,
): Promise<TravelPackage> {
  const { pool, config } = context;
  await runInTransaction(pool, async (transaction) => {
    await lockPackageSales(transaction, packageId);
    await getPackageForUpdate(transaction, packageId);
    const before = await getEditablePackage(transaction, config, packageId);
    const input = parseInput(packageInputSchema, { ...before, ...changes });
    const values = { ...input, ...mergeRateCard(changes, input.days, before) };
    await assertPackageReferences(transaction, config, values);

    // The end date of every departure, past ones included, derives from `days`.
    if (input.days !== before.days && before.hasBookedSeats) {
      throw new ConflictError('has_bookings', DAYS_FIXED_MESSAGE, {
        days: DAYS_FIXED_MESSAGE,
      });
    }

    await updatePackageRow(transaction, packageId, values);
    await replaceAvailability(
      transaction,
      packageId,
      input.availability ?? null,
    );
    const after = await getEditablePackage(transaction, config, packageId);
    assertNoEditConflict(before, after, expected, summarizePackage);
    for (const respelling of listRespellings(before.checklist, after.checklist))
      await renameCompletedItems(transaction, packageId, respelling);
    await publishPackageChange(transaction);
    await recordAuditEvent(transaction, toActor(session, context.clock.now()), {
      action: 'editPackage',
      description: `Package edited: ${after.title}`,
      recordType: 'package',
      recordId: packageId,
      // `pricePerPersonPaise` repeats the first tier's.
      before: omit(before, ['pricePerPersonPaise']),
      after: omit(after, ['pricePerPersonPaise']),
    });
  });
  return getPackage(context, packageId);
}
