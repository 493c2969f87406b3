import type { Context, Session } from '../../../context.ts';
import { createOnce } from '../../../http/idempotency.ts';
import { assertPackageReferences } from './assertPackageReferences.ts';
import { getPackage } from './getPackage.ts';
import { insertPackage } from './packageQueries.ts';
import { publishPackageChange } from '../publishPackageChange.ts';
import type { TravelPackage } from '../schemas.ts';
import type { PackageInput } from '../staffSchemas.ts';
import { replaceAvailability } from '../departures/availabilityQueries.ts';
import { recordAuditEvent, toActor } from '../../audit/recordAuditEvent.ts';
import { copySeasons } from '../rateCards/copySeasons.ts';
import { mergeRateCard } from '../rateCards/mergeRateCard.ts';

/** The package joins the seasons of `sourcePackageId`. */
export async function createPackage(
  context: Context,
  session: Session,
  input: PackageInput,
  sourcePackageId?: string,
): Promise<TravelPackage> {
  const values = { ...input, ...mergeRateCard(input, input.days) };
  const packageId = await createOnce(context, async (transaction) => {
    await assertPackageReferences(transaction, context.config, values);
    const { id } = await insertPackage(
      transaction,
      values,
      context.clock.now(),
    );
    if (sourcePackageId) await copySeasons(transaction, sourcePackageId, id);
    await replaceAvailability(transaction, id, input.availability ?? null);
    await publishPackageChange(transaction);
    await recordAuditEvent(transaction, toActor(session, context.clock.now()), {
      action: 'createPackage',
      description: `Package added: ${input.title}`,
      recordType: 'package',
      recordId: id,
      after: input,
    });
    return id;
  });
  return getPackage(context, packageId);
}
