import type { Context } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { NotFoundError } from '../../http/errors.ts';
import { publishInvalidation } from '../../realtime/topics.ts';
import { assertImageExists } from '../media/assertImageExists.ts';
import { buildOptionalPicture } from '../media/pictures.ts';
import { updateDestinationRow } from './destinationQueries.ts';
import type { Destination } from './schemas.ts';
import type { DestinationChanges } from './staffSchemas.ts';

export async function updateDestination(
  { pool, config }: Context,
  destinationId: string,
  changes: DestinationChanges,
): Promise<Destination> {
  await assertImageExists(config, changes.imageId, 'imageId');
  return runInTransaction(pool, async (transaction) => {
    const row = await updateDestinationRow(transaction, destinationId, changes);
    if (!row) throw new NotFoundError('destination');
    await publishInvalidation(transaction, { everyone: true }, [
      'Destinations',
    ]);
    return { ...row, picture: buildOptionalPicture(config, row.imageId) };
  });
}
