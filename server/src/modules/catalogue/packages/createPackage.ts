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

export async function createPackage(
  context: Context,
  session: Session,
  input: PackageInput,
): Promise<TravelPackage> {
  await assertPackageReferences(context.pool, context.config, input);
  const packageId = await createOnce(context, async (transaction) => {
    const { id } = await insertPackage(transaction, input, context.clock.now());
    await replaceAvailability(transaction, id, input.availability);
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
