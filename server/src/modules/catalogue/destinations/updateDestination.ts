import type { Context, Session } from '../../../context.ts';
import { runInTransaction } from '../../../database/transaction.ts';
import { assertNoEditConflict } from '../../../http/editConflicts.ts';
import { NotFoundError } from '../../../http/errors.ts';
import { publishInvalidation } from '../../../realtime/topics.ts';
import { assertImageExists } from '../../media/assertImageExists.ts';
import {
  findDestinationForUpdate,
  updateDestinationRow,
} from './destinationQueries.ts';
import { summarizeDestination } from '../fieldSummaries.ts';
import { buildDestination } from './listDestinations.ts';
import type { Destination } from '../schemas.ts';
import type { DestinationChanges } from '../staffSchemas.ts';
import { recordAuditEvent, toActor } from '../../audit/recordAuditEvent.ts';

export async function updateDestination(
  { pool, config, clock }: Context,
  session: Session,
  destinationId: string,
  { expected, ...changes }: DestinationChanges,
): Promise<Destination> {
  await assertImageExists(config, changes.imageId, 'imageId');
  return runInTransaction(pool, async (transaction) => {
    const before = await findDestinationForUpdate(transaction, destinationId);
    if (!before) throw new NotFoundError('destination');
    const after = await updateDestinationRow(
      transaction,
      destinationId,
      changes,
    );
    assertNoEditConflict(before, after, expected, summarizeDestination);
    await recordAuditEvent(transaction, toActor(session, clock.now()), {
      action: 'updateDestination',
      description: `Destination edited: ${after.name}`,
      recordType: 'destination',
      recordId: destinationId,
      before,
      after,
    });
    await publishInvalidation(transaction, { everyone: true }, [
      'Destinations',
    ]);
    return buildDestination(config, after);
  });
}
