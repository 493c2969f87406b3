import { useEffect, useRef, useState } from 'react';
import { buildAuthHeaders } from '../../services/api/sendRequest';
import { getFailure } from '../../services/api/requestFailure';
import type {
  LocalFile,
  MediaKind,
} from '../../services/device/media/mediaService';
import {
  uploadMedia,
  type UploadedMedia,
} from '../../services/device/media/uploadMedia';
import { useServices } from '../../services/services';
import { useAppSelector } from '../../store/store';
import {
  QueuedFile,
  FailedUpload,
  describeFailedUploads,
  buildUploadQueue,
} from '../../services/device/media/uploadQueue';

export interface UploadProgress {
  fileNumber: number;
  fileCount: number;
  /** Of the current file. */
  percent: number;
}

interface UploadState {
  /** True from the picker's opening, because iOS exports a video before it returns. */
  isBusy: boolean;
  progress?: UploadProgress;
  failure?: { message: string };
  /** The files whose upload failed with a network error. */
  unsentFiles?: QueuedFile[];
}

export interface MediaUpload extends Omit<UploadState, 'unsentFiles'> {
  kind: MediaKind;
  chooseFiles: (maxCount?: number) => void;
  uploadFrom: (loadFiles: () => Promise<LocalFile[]>) => void;
  cancelUpload: () => void;
  /** Present when the connection failed. It sends only the files that did not arrive. */
  retryUpload?: () => void;
}

/** Uploads files in order; one that fails does not stop the rest. Unmounting cancels. */
export function useMediaUpload<Kind extends MediaKind>(
  kind: Kind,
  onUploaded: (uploaded: UploadedMedia[Kind], file: LocalFile) => void,
): MediaUpload {
  const { media, apiBaseUrl } = useServices();
  const token = useAppSelector((state) => state.session.token);
  const [state, setState] = useState<UploadState>({ isBusy: false });
  const abortControllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function uploadFiles(
    files: QueuedFile[],
    signal: AbortSignal,
  ): Promise<void> {
    const failedUploads: FailedUpload[] = [];
    for (const [index, queuedFile] of files.entries()) {
      const { file, idempotencyKey } = queuedFile;
      if (signal.aborted) return;
      const showPercent = (percent: number): void => {
        const progress = {
          fileNumber: index + 1,
          fileCount: files.length,
          percent,
        };
        if (!signal.aborted) setState({ isBusy: true, progress });
      };
      showPercent(0);
      try {
        const uploaded = await uploadMedia(kind, file, {
          media,
          apiBaseUrl,
          signal,
          headers: {
            ...buildAuthHeaders(token),
            'Idempotency-Key': idempotencyKey,
          },
          onProgress: ({ bytesSent, totalBytes }) =>
            showPercent(
              totalBytes > 0 ? Math.floor((100 * bytesSent) / totalBytes) : 0,
            ),
        });
        if (!signal.aborted) onUploaded(uploaded, file);
      } catch (error) {
        failedUploads.push({ ...queuedFile, failure: getFailure(error) });
      }
    }
    if (signal.aborted) return;
    const message = describeFailedUploads(failedUploads);
    setState({
      isBusy: false,
      failure: message ? { message } : undefined,
      unsentFiles: failedUploads.filter(
        ({ failure }) => failure.code === 'unreachable',
      ),
    });
  }

  function uploadQueue(loadQueue: () => Promise<QueuedFile[]>): void {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setState({ isBusy: true });
    loadQueue().then(
      (files) => uploadFiles(files, signal),
      () => {
        const message = `We couldn't open that ${kind}. Choose another.`;
        if (!signal.aborted) setState({ isBusy: false, failure: { message } });
      },
    );
  }

  function uploadFrom(loadFiles: () => Promise<LocalFile[]>): void {
    uploadQueue(() => loadFiles().then(buildUploadQueue));
  }

  const { unsentFiles = [], ...visibleState } = state;
  return {
    ...visibleState,
    kind,
    uploadFrom,
    chooseFiles: (maxCount = 1) =>
      uploadFrom(() => media.pickFiles(kind, maxCount)),
    cancelUpload() {
      abortControllerRef.current?.abort();
      setState({ isBusy: false });
    },
    retryUpload:
      unsentFiles.length > 0
        ? () => uploadQueue(async () => unsentFiles)
        : undefined,
  };
}
