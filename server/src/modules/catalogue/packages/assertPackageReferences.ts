import type { Config } from '../../../config.ts';
import type { Transaction } from '../../../database/transaction.ts';
import { InvalidInputError } from '../../../http/errors.ts';
import { listHotelIdsForKeyShare } from '../../hotels/queries.ts';
import { assertImageExists } from '../../media/assertImageExists.ts';
import { listDestinationIdsForKeyShare } from '../destinations/destinationQueries.ts';
import type { StoredTier } from '../rateCards/rateCardSchemas.ts';
import type { PackageValues } from './packageQueries.ts';

/** Checks the ids in arrays and JSON, which no foreign key covers, and blocks their deletion. */
export async function assertPackageReferences(
  transaction: Transaction,
  config: Config,
  input: PackageValues,
): Promise<void> {
  await assertHotelsExist(transaction, input.tiers);
  const knownIds = await listDestinationIdsForKeyShare(
    transaction,
    input.destinationIds,
  );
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
  for (const [index, { imageId }] of input.addOns.entries()) {
    await assertImageExists(config, imageId, `addOns.${index}.imageId`);
  }
}

async function assertHotelsExist(
  transaction: Transaction,
  tiers: StoredTier[],
): Promise<void> {
  const hotelIds = tiers.flatMap(({ stays }) =>
    stays.map(({ hotelId }) => hotelId),
  );
  const knownIds = await listHotelIdsForKeyShare(transaction, hotelIds);
  for (const [tierIndex, { stays }] of tiers.entries()) {
    const stayIndex = stays.findIndex(
      ({ hotelId }) => !knownIds.includes(hotelId),
    );
    if (stayIndex === -1) continue;
    throw new InvalidInputError({
      [`tiers.${tierIndex}.stays.${stayIndex}.hotelId`]:
        'Choose a hotel from the list.',
    });
  }
}
