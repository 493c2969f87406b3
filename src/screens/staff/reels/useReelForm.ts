import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import {
  useMediaUpload,
  type MediaUpload,
} from '../../../hooks/forms/useMediaUpload';
import type {
  EditableReel,
  StoredImage,
  ReelInput,
  Video,
} from '../../../services/api/generatedApi';
import { useServices } from '../../../services/services';
import { LocalFile } from '../../../services/device/media/mediaService';

export interface ReelValues {
  video: (Video & { sizeBytes: number | null }) | null;
  cover: StoredImage | null;
  title: string;
  caption: string;
  packageId: string | null;
}

export interface ReelFormState {
  form: UseFormReturn<ReelValues>;
  videoUpload: MediaUpload;
  coverUpload: MediaUpload;
  /** Present when a video was uploaded, and the cover is not its first frame. */
  resetCover?: () => void;
}

export function buildReelValues(stored?: EditableReel): ReelValues {
  return {
    video: stored
      ? {
          id: stored.videoId,
          url: stored.videoUrl,
          sizeBytes: stored.videoSizeBytes,
        }
      : null,
    cover: stored?.cover ?? null,
    title: stored?.title ?? '',
    caption: stored?.caption ?? '',
    packageId: stored?.packageId ?? null,
  };
}

export function toReelInput({
  video,
  cover,
  ...details
}: ReelValues): ReelInput {
  return {
    ...details,
    videoId: video?.id ?? '',
    coverImageId: cover?.id ?? null,
  };
}

/** An uploaded video's first frame becomes the cover, unless a cover was saved or chosen. */
export function useReelForm(stored?: EditableReel): ReelFormState {
  const { media } = useServices();
  const form = useForm({ defaultValues: buildReelValues(stored) });
  const [videoFile, setVideoFile] = useState<LocalFile>();
  const [hasOwnCover, setHasOwnCover] = useState(Boolean(stored?.cover));
  const [capturedFrames] = useState(() => new WeakSet<LocalFile>());

  const coverUpload = useMediaUpload('image', (cover, file) => {
    form.setValue('cover', cover, { shouldDirty: true });
    setHasOwnCover(!capturedFrames.has(file));
  });

  function uploadFirstFrame(file: LocalFile): void {
    // A cover is optional, so a video that the phone cannot decode is left without one.
    coverUpload.uploadFrom(() =>
      media.captureFirstFrame(file).then(
        (frame) => {
          capturedFrames.add(frame);
          return [frame];
        },
        () => [],
      ),
    );
  }

  const videoUpload = useMediaUpload('video', (video, file) => {
    // The server does not transcode, so it serves the uploaded number of bytes.
    form.setValue(
      'video',
      { ...video, sizeBytes: file.sizeBytes },
      { shouldDirty: true },
    );
    form.clearErrors('video');
    setVideoFile(file);
    if (!hasOwnCover) uploadFirstFrame(file);
  });

  return {
    form,
    videoUpload,
    coverUpload,
    resetCover:
      videoFile && hasOwnCover ? () => uploadFirstFrame(videoFile) : undefined,
  };
}
