import { groupBy } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import type { RequestFailure } from '../../api/requestFailure';
import type { LocalFile } from './mediaService';

/** A retry sends the same entry, so it keeps its key and its label. */
export interface QueuedFile {
  file: LocalFile;
  idempotencyKey: string;
  /** Tells the user which file is meant. Empty for a single file without a name. */
  label: string;
}

export interface FailedUpload extends QueuedFile {
  failure: RequestFailure;
}

export function buildUploadQueue(files: LocalFile[]): QueuedFile[] {
  return files.map((file, index) => ({
    file,
    idempotencyKey: randomUUID(),
    label:
      file.fileName ??
      (files.length > 1 ? `File ${index + 1} of ${files.length}` : ''),
  }));
}

/** One line for each reason, after the files that failed for it. */
export function describeFailedUploads(failedUploads: FailedUpload[]): string {
  const uploadsByMessage = groupBy(
    failedUploads,
    ({ failure }) => failure.message,
  );
  return Object.entries(uploadsByMessage)
    .map(([message, uploads]) => {
      const labels = uploads.map(({ label }) => label).join(', ');
      return labels ? `${labels}: ${message}` : message;
    })
    .join('\n');
}
