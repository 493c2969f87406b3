import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import type { Config } from '../../config.ts';
import {
  calculateCoverSize,
  MAX_PIXEL_COUNT,
  type Dimensions,
} from './imageSizes.ts';
import { getImagePath, getLinkPreviewPath, type ImageSize } from './images.ts';

// Each `crop` is the largest area, in pixels, that screens fill with the rendition.
const FULL_CROP: Dimensions = { width: 1600, height: 1000 };
const RENDITIONS: { size: ImageSize; crop: Dimensions; quality: number }[] = [
  { size: 'thumb', crop: { width: 360, height: 270 }, quality: 70 },
  { size: 'card', crop: { width: 900, height: 600 }, quality: 70 },
  { size: 'full', crop: FULL_CROP, quality: 78 },
];
const LINK_PREVIEW = { width: 1200, height: 630, quality: 70 };

// The cache would keep a decoder's memory while the renditions are encoded.
sharp.cache(false);

/** EX_DATAERR of sysexits.h. `storeImageProcess.ts` exits with it on an `ImageDecodeError`. */
export const DECODE_ERROR_EXIT_CODE = 65;

export class ImageDecodeError extends Error {}

interface DecodedImage {
  image: Sharp;
  dimensions: Dimensions;
}

interface EncodedImage {
  path: string;
  content: Buffer;
}

/** Decodes the image once, upright and at the size of the largest rendition. */
async function decodeImage(sourcePath: string): Promise<DecodedImage> {
  const source = sharp(sourcePath, {
    // The default, 'warning', rejects the slightly malformed JPEGs of some phones.
    failOn: 'error',
    limitInputPixels: MAX_PIXEL_COUNT,
  });
  const { autoOrient } = await source.metadata();
  const dimensions = calculateCoverSize(autoOrient, FULL_CROP);
  const { data, info } = await source
    .autoOrient()
    .resize(dimensions)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const raw = { ...dimensions, channels: info.channels };
  return { image: sharp(data, { raw }), dimensions };
}

function encodeRenditions(
  { image, dimensions }: DecodedImage,
  imageId: string,
): Promise<EncodedImage[]> {
  const renditions = RENDITIONS.map(({ size, crop, quality }) => ({
    path: getImagePath(imageId, size),
    pipeline: image
      .clone()
      .resize(calculateCoverSize(dimensions, crop))
      .webp({ quality }),
  }));
  const linkPreview = {
    path: getLinkPreviewPath(imageId),
    pipeline: image
      .clone()
      .resize(LINK_PREVIEW.width, LINK_PREVIEW.height)
      .flatten({ background: 'white' })
      .jpeg({ quality: LINK_PREVIEW.quality }),
  };
  return Promise.all(
    [...renditions, linkPreview].map(async ({ path, pipeline }) => ({
      path,
      content: await pipeline.toBuffer(),
    })),
  );
}

/** Writes all of the files, or none. */
async function writeImages(
  mediaDirectory: string,
  images: EncodedImage[],
): Promise<void> {
  try {
    for (const { path, content } of images) {
      const outputPath = join(mediaDirectory, path);
      await mkdir(dirname(outputPath), { recursive: true });
      await writeFile(outputPath, content);
    }
  } catch (error) {
    await Promise.allSettled(
      images.map(({ path }) => rm(join(mediaDirectory, path))),
    );
    throw error;
  }
}

/** Writes every size of an image, without its metadata. */
export async function writeRenditions(
  mediaDirectory: string,
  sourcePath: string,
  imageId: string,
): Promise<void> {
  const decodedImage = await decodeImage(sourcePath).catch((cause: unknown) => {
    throw new ImageDecodeError(
      `writeRenditions: cannot decode the image (sourcePath=${sourcePath})`,
      { cause },
    );
  });
  await writeImages(
    mediaDirectory,
    await encodeRenditions(decodedImage, imageId),
  );
}

/** Stores a trusted image in this process, and returns its id. */
export async function storeImage(
  config: Config,
  sourcePath: string,
): Promise<string> {
  const imageId = randomUUID();
  await writeRenditions(config.mediaDirectory, sourcePath, imageId);
  return imageId;
}
