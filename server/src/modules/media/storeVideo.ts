import { randomUUID } from 'node:crypto';
import { copyFile, mkdir, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileTypeFromFile } from 'file-type';
import type { Context, Session } from '../../context.ts';
import type { Transaction } from '../../database/transaction.ts';
import { InvalidInputError } from '../../http/errors.ts';
import { createOnce } from '../../http/idempotency.ts';
import { assertPlayableVideo } from './assertPlayableVideo.ts';
import { eraseVideoMetadata, VideoParseError } from './eraseVideoMetadata.ts';
import { buildMediaUrl } from './images.ts';
import type { Video } from './schemas.ts';
import { insertVideo, type VideoRow } from './videoQueries.ts';
import { recordAuditEvent, toActor } from '../audit/recordAuditEvent.ts';

// One container under several brands: Android cameras write `3gp4` into .mp4 files.
const CONTAINER_EXTENSIONS = ['mp4', 'mov', 'm4v', 'm4a', '3gp', '3g2', 'f4v'];

/** Stores a copy of a video without its metadata. It is not transcoded. */
export async function storeVideo(
  context: Context,
  session: Session,
  sourcePath: string,
): Promise<Video> {
  const { id, path } = await createOnce(context, async (transaction) => {
    const video = await writeVideo(transaction, context, sourcePath);
    await recordAuditEvent(transaction, toActor(session, context.clock.now()), {
      action: 'uploadVideo',
      description: 'Video uploaded',
      recordType: 'upload',
      recordId: video.id,
    });
    return video;
  });
  return { id, url: buildMediaUrl(context.config, path) };
}

async function writeVideo(
  transaction: Transaction,
  { clock, config }: Context,
  sourcePath: string,
): Promise<VideoRow> {
  const fileType = await fileTypeFromFile(sourcePath);
  if (!fileType || !CONTAINER_EXTENSIONS.includes(fileType.ext)) {
    throw new InvalidInputError({ file: 'Choose an MP4 or MOV video.' });
  }

  const id = randomUUID();
  const path = `videos/${id}.${fileType.ext === 'mov' ? 'mov' : 'mp4'}`;
  const outputPath = join(config.mediaDirectory, path);
  await mkdir(dirname(outputPath), { recursive: true });
  try {
    await copyFile(sourcePath, outputPath);
    await eraseVideoMetadata(outputPath);
    await assertPlayableVideo(outputPath);
    await insertVideo(transaction, { id, path }, clock.now());
  } catch (error) {
    await rm(outputPath, { force: true });
    if (!(error instanceof VideoParseError)) throw error;
    throw new InvalidInputError({
      file: "We couldn't open that video. Choose another.",
    });
  }
  return { id, path };
}
