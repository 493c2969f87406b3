import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import type { Config } from '../../config.ts';
import {
  getImagePath,
  getLinkPreviewPath,
  type ImageSize,
} from './pictures.ts';

const RENDITIONS: { size: ImageSize; maxEdgePx: number; quality: number }[] = [
  { size: 'thumb', maxEdgePx: 360, quality: 70 },
  { size: 'card', maxEdgePx: 900, quality: 70 },
  { size: 'full', maxEdgePx: 1600, quality: 78 },
];
const LINK_PREVIEW = { widthPx: 1200, heightPx: 630, quality: 70 };

export class ImageDecodeError extends Error {}

interface EncodedImage {
  path: string;
  content: Buffer;
}

function encodeRenditions(
  sourcePath: string,
  imageId: string,
): Promise<EncodedImage[]> {
  // The default, 'warning', refuses the slightly malformed JPEGs of some phones.
  const source = sharp(sourcePath, { failOn: 'error' }).autoOrient();
  const renditions = RENDITIONS.map(({ size, maxEdgePx, quality }) => ({
    path: getImagePath(imageId, size),
    pipeline: source
      .clone()
      .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
      .webp({ quality }),
  }));
  const linkPreview = {
    path: getLinkPreviewPath(imageId),
    pipeline: source
      .clone()
      .resize(LINK_PREVIEW.widthPx, LINK_PREVIEW.heightPx)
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
  { mediaDirectory }: Config,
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

/** Writes every size of an image, without its metadata, and returns its id. */
export async function storeImage(
  config: Config,
  sourcePath: string,
): Promise<string> {
  const imageId = randomUUID();
  const images = await encodeRenditions(sourcePath, imageId).catch(
    (cause: unknown) => {
      throw new ImageDecodeError(
        `storeImage: cannot decode the image (sourcePath=${sourcePath})`,
        { cause },
      );
    },
  );
  await writeImages(config, images);
  return imageId;
}
