import { useForm, type UseFormReturn } from 'react-hook-form';
import { useMediaUpload, type MediaUpload } from '../../hooks/useMediaUpload';
import type {
  EditableReel,
  Picture,
  Video,
} from '../../services/api/generatedApi';
import { useServices } from '../../services/services';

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
}

/** Each uploaded video gets its first frame as the cover, which staff can then replace. */
export function useReelForm(saved?: EditableReel): ReelFormState {
  const { media } = useServices();
  const form = useForm<ReelValues>({
    defaultValues: {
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
    },
  });
  const coverUpload = useMediaUpload('picture', (cover) =>
    form.setValue('cover', cover, { shouldDirty: true }),
  );
  const videoUpload = useMediaUpload('video', (video, file) => {
    // The server does not transcode, so it serves the uploaded number of bytes.
    form.setValue(
      'video',
      { ...video, sizeBytes: file.sizeBytes },
      { shouldDirty: true },
    );
    form.clearErrors('video');
    // A cover is optional, so a video that the phone cannot decode is left without one.
    coverUpload.uploadFrom(() =>
      media.captureFirstFrame(file).then(
        (frame) => [frame],
        () => [],
      ),
    );
  });
  return { form, videoUpload, coverUpload };
}
