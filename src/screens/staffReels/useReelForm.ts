import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useMediaUpload, type MediaUpload } from '../../hooks/useMediaUpload';
import type {
  EditableReel,
  Picture,
  ReelInput,
  Video,
} from '../../services/api/generatedApi';
import { useServices } from '../../services/services';
import { LocalFile } from '../../services/device/media/mediaService';

export interface ReelValues {
  video: (Video & { sizeBytes: number | null }) | null;
  cover: Picture | null;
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

export function buildReelValues(saved?: EditableReel): ReelValues {
  return {
    video: saved
      ? {
          id: saved.videoId,
          url: saved.videoUrl,
          sizeBytes: saved.videoSizeBytes,
        }
      : null,
    cover: saved?.cover ?? null,
    title: saved?.title ?? '',
    caption: saved?.caption ?? '',
    packageId: saved?.packageId ?? null,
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
export function useReelForm(saved?: EditableReel): ReelFormState {
  const { media } = useServices();
  const form = useForm({ defaultValues: buildReelValues(saved) });
  const [videoFile, setVideoFile] = useState<LocalFile>();
  const [hasOwnCover, setHasOwnCover] = useState(Boolean(saved?.cover));
  const [capturedFrames] = useState(() => new WeakSet<LocalFile>());

  const coverUpload = useMediaUpload('picture', (cover, file) => {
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
