import type { Config } from '../../config.ts';
import type { Context, Session } from '../../context.ts';
import {
  runInTransaction,
  type Transaction,
} from '../../database/transaction.ts';
import {
  assertNoEditConflict,
  type FieldSummaries,
} from '../../http/editConflicts.ts';
import { InvalidInputError, NotFoundError } from '../../http/errors.ts';
import { createOnce } from '../../http/idempotency.ts';
import { publishInvalidation } from '../../realtime/topics.ts';
import { recordAuditEvent, toActor } from '../audit/recordAuditEvent.ts';
import { findPackageForUpdate } from '../catalogue/packages/packageQueries.ts';
import { assertImageExists } from '../media/assertImageExists.ts';
import { findVideoForUpdate } from '../media/videoQueries.ts';
import {
  deleteReelRow,
  findReelForUpdate,
  insertReel,
  updateReelRow,
} from './queries.ts';
import { getReel } from './readReels.ts';
import type { Reel, ReelChanges, ReelInput } from './schemas.ts';

export async function createReel(
  context: Context,
  session: Session,
  input: ReelInput,
): Promise<Reel> {
  const reelId = await createOnce(context, async (transaction) => {
    await assertReelReferences(transaction, context.config, input);
    const { id } = await insertReel(transaction, input, context.clock.now());
    await recordAuditEvent(transaction, toActor(session, context.clock.now()), {
      action: 'createReel',
      description: `Reel added: ${getReelName(input)}`,
      recordType: 'reel',
      recordId: id,
      after: input,
    });
    await publishReelChange(transaction);
    return id;
  });
  return getReel(context, reelId);
}

export async function updateReel(
  context: Context,
  session: Session,
  reelId: string,
  { expected, ...changes }: ReelChanges,
): Promise<Reel> {
  await runInTransaction(context.pool, async (transaction) => {
    await assertReelReferences(transaction, context.config, changes);
    const before = await findReelForUpdate(transaction, reelId);
    if (!before) throw new NotFoundError('notFound.reel');

    const after = { ...before, ...changes };
    await updateReelRow(transaction, reelId, after);
    assertNoEditConflict(before, after, expected, summarizeReel);
    await recordAuditEvent(transaction, toActor(session, context.clock.now()), {
      action: 'editReel',
      description: `Reel edited: ${getReelName(after)}`,
      recordType: 'reel',
      recordId: reelId,
      before,
      after,
    });
    await publishReelChange(transaction);
  });
  return getReel(context, reelId);
}

/** deleteUnusedVideos removes the video file later. */
export function deleteReel(
  { pool, clock }: Context,
  session: Session,
  reelId: string,
): Promise<void> {
  return runInTransaction(pool, async (transaction) => {
    const before = await findReelForUpdate(transaction, reelId);
    if (!before) throw new NotFoundError('notFound.reel');
    await deleteReelRow(transaction, reelId);
    await recordAuditEvent(transaction, toActor(session, clock.now()), {
      action: 'deleteReel',
      description: `Reel deleted: ${getReelName(before)}`,
      recordType: 'reel',
      recordId: reelId,
      before,
    });
    await publishReelChange(transaction);
  });
}

function getReelName({ title, caption }: ReelInput): string {
  return title || caption;
}

function summarizeReel(stored: ReelInput): FieldSummaries<ReelChanges> {
  return {
    videoId: ['Video'],
    coverImageId: ['Cover'],
    title: ['Title', stored.title],
    caption: ['Caption', stored.caption],
    packageId: ['Package'],
  };
}

function publishReelChange(transaction: Transaction): Promise<void> {
  return publishInvalidation(transaction, { everyone: true }, ['Reels']);
}

/** Locks the package and the video against a concurrent deletion. */
async function assertReelReferences(
  transaction: Transaction,
  config: Config,
  { packageId, videoId, coverImageId }: Partial<ReelInput>,
): Promise<void> {
  await assertImageExists(config, coverImageId, 'coverImageId');
  if (packageId && !(await findPackageForUpdate(transaction, packageId))) {
    throw new InvalidInputError({
      packageId: 'Choose a package from the list.',
    });
  }
  if (videoId && !(await findVideoForUpdate(transaction, videoId))) {
    throw new InvalidInputError({
      videoId: "We couldn't find that video. Upload it again.",
    });
  }
}
