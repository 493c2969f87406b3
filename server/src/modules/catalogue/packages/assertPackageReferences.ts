import type { Config } from '../../../config.ts';
import type { Database } from '../../../database/query.ts';
import { InvalidInputError } from '../../../http/errors.ts';
import { assertImageExists } from '../../media/assertImageExists.ts';
import { listDestinationRows } from '../destinations/destinationQueries.ts';
import type { PackageInput } from '../staffSchemas.ts';

/** Checks the ids in arrays and JSON, which no foreign key covers. */
export async function assertPackageReferences(
  database: Database,
  config: Config,
  input: PackageInput,
): Promise<void> {
  const knownIds = (await listDestinationRows(database)).map(({ id }) => id);
  if (!input.destinationIds.every((id) => knownIds.includes(id))) {
    throw new InvalidInputError({
      destinationIds: 'Choose destinations from the list.',
    });
  }
  for (const [index, imageId] of input.images.entries()) {
    await assertImageExists(config, imageId, `images.${index}`);
  }
  for (const [index, { imageId }] of input.itinerary.entries()) {
    await assertImageExists(config, imageId, `itinerary.${index}.imageId`);
  }
}
