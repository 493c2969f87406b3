import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { pictureSchema, videoSchema } from './schemas.ts';
import { storeUploadedPicture } from './storeUploadedPicture.ts';
import { storeVideo } from './storeVideo.ts';
import {
  consumeUpload,
  createFileParser,
  type UploadLimit,
} from './uploadParser.ts';

const PICTURE_LIMIT: UploadLimit = { mediaName: 'photo', maxMegabytes: 20 };
const VIDEO_LIMIT: UploadLimit = { mediaName: 'video', maxMegabytes: 200 };

export const mediaRoutes: Route[] = [
  defineRoute({
    operationId: 'uploadPicture',
    summary: 'Upload a JPEG, PNG or WebP picture of up to 20 MB',
    method: 'post',
    path: '/staff/pictures',
    access: 'staff',
    tags: [],
    createUploadParser: ({ config }) => createFileParser(config, PICTURE_LIMIT),
    status: 201,
    response: pictureSchema,
    handle: (context, { file }) =>
      consumeUpload(file, (path) => storeUploadedPicture(context, path)),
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
    handle: (context, { file }) =>
      consumeUpload(file, (path) => storeVideo(context, path)),
  }),
];
