import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { MAX_UPLOAD_MEGABYTES } from '../../shared/inputLimits.ts';
import { storedImageSchema, videoSchema } from './schemas.ts';
import { storeUploadedImage } from './storeUploadedImage.ts';
import { storeVideo } from './storeVideo.ts';
import {
  consumeUpload,
  createFileParser,
  type UploadLimit,
} from './uploadParser.ts';

const IMAGE_LIMIT: UploadLimit = {
  mediaName: 'photo',
  maxMegabytes: MAX_UPLOAD_MEGABYTES.image,
};
const VIDEO_LIMIT: UploadLimit = {
  mediaName: 'video',
  maxMegabytes: MAX_UPLOAD_MEGABYTES.video,
};

export const mediaRoutes: Route[] = [
  defineRoute({
    operationId: 'uploadImage',
    summary: 'Upload a JPEG, PNG or WebP picture of up to 20 MB',
    method: 'post',
    path: '/staff/pictures',
    access: 'staff',
    tags: [],
    createUploadParser: ({ config }) => createFileParser(config, IMAGE_LIMIT),
    status: 201,
    response: storedImageSchema,
    handle: (context, { session, file }) =>
      consumeUpload(file, (path) => storeUploadedImage(context, session, path)),
  }),
  defineRoute({
    operationId: 'uploadVideo',
    summary: 'Upload an MP4 or MOV video of up to 200 MB',
    method: 'post',
    path: '/staff/videos',
    access: 'staff',
    tags: [],
    createUploadParser: ({ config }) => createFileParser(config, VIDEO_LIMIT),
    status: 201,
    response: videoSchema,
    handle: (context, { session, file }) =>
      consumeUpload(file, (path) => storeVideo(context, session, path)),
  }),
];
