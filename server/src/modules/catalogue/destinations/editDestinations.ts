import anyAscii from 'any-ascii';
import { kebabCase } from 'es-toolkit';
import type { Context, Session } from '../../../context.ts';
import {
  runInTransaction,
  type Transaction,
} from '../../../database/transaction.ts';
import { assertNoEditConflict } from '../../../http/editConflicts.ts';
import { ConflictError, NotFoundError } from '../../../http/errors.ts';
import { createOnce } from '../../../http/idempotency.ts';
import { publishInvalidation } from '../../../realtime/topics.ts';
import { ILLUSTRATED_DESTINATION_IDS } from '../../../shared/artwork.ts';
import { isSameName } from '../../../shared/rateCardRules.ts';
import { recordAuditEvent, toActor } from '../../audit/recordAuditEvent.ts';
import { assertImageExists } from '../../media/assertImageExists.ts';
import { summarizeDestination } from '../fieldSummaries.ts';
import {
  deleteDestinationRow,
  findDestinationForUpdate,
  insertDestination,
  isDestinationUsed,
  listDestinationRows,
  lockDestinations,
  updateDestinationRow,
  type DestinationRow,
} from './destinationQueries.ts';
import type {
  DestinationChanges,
  DestinationInput,
} from './destinationSchemas.ts';
import { buildDestination, getDestination } from './listDestinations.ts';
import type { Destination } from '../schemas.ts';
import { publishPackageChange } from '../publishPackageChange.ts';

// Leaves room for a numeric suffix in an id of 40 characters.
const MAX_SLUG_LENGTH = 30;

export async function createDestination(
  context: Context,
  session: Session,
  input: DestinationInput,
): Promise<Destination> {
  await assertImageExists(context.config, input.imageId, 'imageId');
  const destinationId = await createOnce(context, async (transaction) => {
    await lockDestinations(transaction);
    const others = await listDestinationRows(transaction);
    assertNameUnused(input.name, others);
    const id = buildDestinationId(input.name, others);
    await insertDestination(transaction, id, input);
    await recordAuditEvent(transaction, toActor(session, context.clock.now()), {
      action: 'createDestination',
      description: `Destination added: ${input.name}`,
      recordType: 'destination',
      recordId: id,
      after: input,
    });
    await publishDestinationChange(transaction);
    return id;
  });
  return getDestination(context, destinationId);
}

export async function updateDestination(
  { pool, config, clock }: Context,
  session: Session,
  destinationId: string,
  { expected, ...changes }: DestinationChanges,
): Promise<Destination> {
  await assertImageExists(config, changes.imageId, 'imageId');
  return runInTransaction(pool, async (transaction) => {
    const before = await getDestinationForUpdate(transaction, destinationId);
    const after = { ...before, ...changes };
    if (after.name !== before.name) {
      const rows = await listDestinationRows(transaction);
      assertNameUnused(
        after.name,
        rows.filter(({ id }) => id !== destinationId),
      );
    }
    await updateDestinationRow(transaction, after);
    assertNoEditConflict(before, after, expected, summarizeDestination);
    await recordAuditEvent(transaction, toActor(session, clock.now()), {
      action: 'updateDestination',
      description: `Destination edited: ${after.name}`,
      recordType: 'destination',
      recordId: destinationId,
      before,
      after,
    });
    await publishDestinationChange(transaction);
    if (after.name !== before.name) await publishPackageChange(transaction);
    return buildDestination(config, after);
  });
}

export function deleteDestination(
  { pool, clock }: Context,
  session: Session,
  destinationId: string,
): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    const before = await getDestinationForUpdate(transaction, destinationId);
    if (ILLUSTRATED_DESTINATION_IDS.includes(destinationId)) {
      throw new ConflictError(
        'destination_built_in',
        'Only a destination that you added can be deleted.',
      );
    }
    if (await isDestinationUsed(transaction, destinationId)) {
      throw new ConflictError(
        'destination_in_use',
        `A package, booking or advisory names ${before.name}, so it can't be deleted.`,
      );
    }
    await deleteDestinationRow(transaction, destinationId);
    await recordAuditEvent(transaction, toActor(session, clock.now()), {
      action: 'deleteDestination',
      description: `Destination deleted: ${before.name}`,
      recordType: 'destination',
      recordId: destinationId,
      before,
    });
    await publishDestinationChange(transaction);
  });
}

async function getDestinationForUpdate(
  transaction: Transaction,
  destinationId: string,
): Promise<DestinationRow> {
  await lockDestinations(transaction);
  const row = await findDestinationForUpdate(transaction, destinationId);
  if (!row) throw new NotFoundError('notFound.destination');
  return row;
}

function assertNameUnused(name: string, others: DestinationRow[]): void {
  const existing = others.find((other) =>
    [other.name, ...other.alternativeNames].some((spelling) =>
      isSameName(spelling, name),
    ),
  );
  if (!existing) return;
  const message = `${existing.name} is already a destination.`;
  throw new ConflictError('destination_exists', message, { name: message });
}

/** An id appears in URLs, and stays when the destination is renamed. */
function buildDestinationId(name: string, others: DestinationRow[]): string {
  const slug =
    kebabCase(anyAscii(name)).slice(0, MAX_SLUG_LENGTH) || 'destination';
  const usedIds = new Set(others.map(({ id }) => id));
  let id = slug;
  for (let suffix = 2; usedIds.has(id); suffix += 1) id = `${slug}-${suffix}`;
  return id;
}

function publishDestinationChange(transaction: Transaction): Promise<void> {
  return publishInvalidation(transaction, { everyone: true }, ['Destinations']);
}
