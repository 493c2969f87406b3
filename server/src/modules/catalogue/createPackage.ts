import type { Context } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { assertPackageReferences } from './assertPackageReferences.ts';
import { getPackage } from './getPackage.ts';
import { insertPackage } from './packageQueries.ts';
import { publishPackageChange } from './publishPackageChange.ts';
import type { TravelPackage } from './schemas.ts';
import type { PackageInput } from './staffSchemas.ts';

export async function createPackage(
  context: Context,
  input: PackageInput,
): Promise<TravelPackage> {
  await assertPackageReferences(context, input);
  const packageId = await runInTransaction(
    context.pool,
    async (transaction) => {
      const { id } = await insertPackage(
        transaction,
        input,
        context.clock.now(),
      );
      await publishPackageChange(transaction);
      return id;
    },
  );
  return getPackage(context, packageId);
}
