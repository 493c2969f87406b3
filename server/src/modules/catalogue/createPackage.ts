import type { Context } from '../../context.ts';
import type { Database } from '../../database/query.ts';
import { InvalidInputError } from '../../http/errors.ts';
import { listDestinationRows } from './destinationQueries.ts';
import { getPackage } from './getPackage.ts';
import { insertPackage } from './packageQueries.ts';
import type { TravelPackage } from './schemas.ts';
import type { PackageInput } from './staffSchemas.ts';

export async function createPackage(
  context: Context,
  input: PackageInput,
): Promise<TravelPackage> {
  await assertDestinationsExist(context.pool, input.destinationIds);
  const { id } = await insertPackage(context.pool, input, context.clock.now());
  return getPackage(context, id);
}

async function assertDestinationsExist(
  database: Database,
  destinationIds: string[],
): Promise<void> {
  const knownIds = (await listDestinationRows(database)).map(({ id }) => id);
  if (destinationIds.every((id) => knownIds.includes(id))) return;
  throw new InvalidInputError({
    destinationIds: 'Choose destinations from the list.',
  });
}
