import {
  BYTES_PER_MEGABYTE,
  MAX_UPLOAD_MEGABYTES,
} from '../../../../server/src/shared/inputLimits';
import type { StoredImage, Video } from '../../api/generatedApi';
import {
  toRequestFailure,
  buildUnreachableFailure,
  type RequestFailure,
} from '../../api/requestFailure';
import type {
  LocalFile,
  MediaKind,
  MediaService,
  UploadRequest,
} from './mediaService';

const UPLOAD_PATHS = { image: '/staff/pictures', video: '/staff/videos' };

const UNREADABLE_IMAGE_FAILURE: RequestFailure = {
  code: 'invalid_input',
  message: "We couldn't open that photo. Choose another.",
};

export interface UploadedMedia {
  image: StoredImage;
  video: Video;
}

interface UploadMediaOptions extends Omit<UploadRequest, 'url'> {
  media: MediaService;
  apiBaseUrl: string;
}

/** Rejects with a `RequestFailure`, as a mutation's `unwrap()` does. */
export async function uploadMedia<Kind extends MediaKind>(
  kind: Kind,
  file: LocalFile,
  { media, apiBaseUrl, ...request }: UploadMediaOptions,
): Promise<UploadedMedia[Kind]> {
  const uploadableFile =
    kind === 'image'
      ? await media
          .convertImage(file)
          .catch(() => Promise.reject(UNREADABLE_IMAGE_FAILURE))
      : file;

  // Saves an upload that the server would reject. It follows the conversion, which shrinks
  // a camera's largest images below the limit.
  const maxMegabytes = MAX_UPLOAD_MEGABYTES[kind];
  if (uploadableFile.sizeBytes > maxMegabytes * BYTES_PER_MEGABYTE) {
    throw {
      code: 'too_large',
      message: `That ${kind === 'image' ? 'photo' : 'video'} is too large. Choose one of up to ${maxMegabytes} MB.`,
    } satisfies RequestFailure;
  }

  const { status, data } = await media
    .uploadFile(uploadableFile, {
      ...request,
      url: apiBaseUrl + UPLOAD_PATHS[kind],
    })
    .then(({ status, body }) => ({ status, data: JSON.parse(body) as unknown }))
    .catch(() => Promise.reject(buildUnreachableFailure()));
  if (status !== 201) throw toRequestFailure(data);
  return data as UploadedMedia[Kind];
}
