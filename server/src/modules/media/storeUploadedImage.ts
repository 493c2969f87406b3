import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { extname, join } from 'node:path';
import { limitAsync } from 'es-toolkit';
import { fileTypeFromFile } from 'file-type';
import sharp from 'sharp';
import type { Config } from '../../config.ts';
import type { Context, Session } from '../../context.ts';
import { InvalidInputError } from '../../http/errors.ts';
import { createOnce } from '../../http/idempotency.ts';
import { isTooLargeToDecode } from './imageSizes.ts';
import { buildStoredImage } from './images.ts';
import type { StoredImage } from './schemas.ts';
import { DECODE_ERROR_EXIT_CODE } from './storeImage.ts';
import { recordAuditEvent, toActor } from '../audit/recordAuditEvent.ts';

const IMAGE_EXTENSIONS = ['jpg', 'png', 'webp'];
const UNREADABLE_MESSAGE = "We couldn't open that photo. Choose another.";
// Below the idle timeout of the transaction that `createOnce` holds.
const PROCESS_TIMEOUT_MS = 25_000;
const PROCESS_ENTRY_PATH = join(
  import.meta.dirname,
  `storeImageProcess${extname(import.meta.filename)}`,
);

/** Reads only the header of the file. */
async function assertDecodableImage(sourcePath: string): Promise<void> {
  const fileType = await fileTypeFromFile(sourcePath);
  if (!fileType || !IMAGE_EXTENSIONS.includes(fileType.ext)) {
    throw new InvalidInputError({ file: 'Choose a JPEG, PNG or WebP photo.' });
  }
  const metadata = await sharp(sourcePath, {
    failOn: 'error',
    limitInputPixels: false,
  })
    .metadata()
    .catch(() => {
      throw new InvalidInputError({ file: UNREADABLE_MESSAGE });
    });
  if (isTooLargeToDecode(metadata)) {
    throw new InvalidInputError({
      file: 'That photo has too many pixels. Choose a smaller copy, or one straight from your camera.',
    });
  }
}

/**
 * glibc keeps much of the memory that libvips frees, so a series of uploads would grow
 * the server by hundreds of megabytes. A process returns all of it when it exits.
 */
async function storeImageInSubprocess(
  { mediaDirectory }: Config,
  sourcePath: string,
): Promise<string> {
  const imageId = randomUUID();
  const subprocess = fork(
    PROCESS_ENTRY_PATH,
    [mediaDirectory, sourcePath, imageId],
    { timeout: PROCESS_TIMEOUT_MS, killSignal: 'SIGKILL' },
  );
  await once(subprocess, 'exit');

  const { exitCode, signalCode } = subprocess;
  if (exitCode === 0) return imageId;
  if (exitCode === DECODE_ERROR_EXIT_CODE) {
    throw new InvalidInputError({ file: UNREADABLE_MESSAGE });
  }
  throw new Error(
    `storeImageInSubprocess: expected exitCode 0, received ${exitCode} (signalCode=${signalCode}, sourcePath=${sourcePath})`,
  );
}

/**
 * One image at a time, so that concurrent uploads do not add up their memory. The queue
 * is outside `createOnce`, so a waiting upload holds no database connection.
 */
const storeImageSerially = limitAsync(
  (context: Context, session: Session, sourcePath: string) =>
    createOnce(context, async (transaction) => {
      const imageId = await storeImageInSubprocess(context.config, sourcePath);
      await recordAuditEvent(
        transaction,
        toActor(session, context.clock.now()),
        {
          action: 'uploadImage',
          description: 'Photo uploaded',
          recordType: 'upload',
          recordId: imageId,
        },
      );
      return imageId;
    }),
  1,
);

export async function storeUploadedImage(
  context: Context,
  session: Session,
  sourcePath: string,
): Promise<StoredImage> {
  await assertDecodableImage(sourcePath);
  const imageId = await storeImageSerially(context, session, sourcePath);
  return buildStoredImage(context.config, imageId);
}
