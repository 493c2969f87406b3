import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { RequestHandler } from 'express';
import multer from 'multer';
import type { Config } from '../../config.ts';
import { InvalidInputError, RequestError } from '../../http/errors.ts';
import { BYTES_PER_MEGABYTE } from '../../shared/inputLimits.ts';

// Inside MEDIA_DIRECTORY, because the system temporary directory may be in memory.
// express.static does not serve a directory whose name starts with a dot.
const TEMPORARY_DIRECTORY_NAME = '.uploads';

export interface UploadLimit {
  mediaName: string;
  maxMegabytes: number;
}

function translateParserError(
  error: unknown,
  { mediaName, maxMegabytes }: UploadLimit,
): unknown {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    const message = `That ${mediaName} is too large. Choose one of up to ${maxMegabytes} MB.`;
    return new RequestError(413, 'too_large', message, { file: message });
  }
  const isFileSystemError = error instanceof Error && 'syscall' in error;
  if (isFileSystemError) return error;
  return new InvalidInputError({
    file: "We couldn't read that upload. Please try again.",
  });
}

/** Streams the `file` part to disk. multer removes it if the request fails or aborts. */
export function createFileParser(
  config: Config,
  limit: UploadLimit,
): RequestHandler {
  const parseFile = multer({
    dest: join(config.mediaDirectory, TEMPORARY_DIRECTORY_NAME),
    limits: {
      fileSize: limit.maxMegabytes * BYTES_PER_MEGABYTE,
      files: 1,
      fields: 0,
    },
  }).single('file');

  return (request, response, next) =>
    parseFile(request, response, (error?: unknown) =>
      next(error && translateParserError(error, limit)),
    );
}

/** Runs `storeFile` on the temporary file, and then removes that file. */
export async function consumeUpload<Result>(
  file: Express.Multer.File | undefined,
  storeFile: (temporaryPath: string) => Promise<Result>,
): Promise<Result> {
  if (!file) throw new InvalidInputError({ file: 'Choose a file to upload.' });
  try {
    return await storeFile(file.path);
  } finally {
    await rm(file.path, { force: true });
  }
}
