import { randomUUID } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import type { Config } from '../../config.ts';
import { getImagePath, type ImageSize } from './pictures.ts';

const RENDITIONS: { size: ImageSize; maxEdgePx: number; quality: number }[] = [
  { size: 'thumb', maxEdgePx: 360, quality: 70 },
  { size: 'card', maxEdgePx: 900, quality: 70 },
  { size: 'full', maxEdgePx: 1600, quality: 78 },
];

/** Writes every size of an image, without its metadata, and returns its id. */
export async function storeImage(
  config: Config,
  sourcePath: string,
): Promise<string> {
  const imageId = randomUUID();
  await Promise.all(
    RENDITIONS.map(async ({ size, maxEdgePx, quality }) => {
      const outputPath = join(
        config.mediaDirectory,
        getImagePath(imageId, size),
      );
      await mkdir(dirname(outputPath), { recursive: true });
      await sharp(sourcePath)
        .autoOrient()
        .resize(maxEdgePx, maxEdgePx, {
          fit: 'inside',
          withoutEnlargement: true,
        })
        .webp({ quality })
        .toFile(outputPath);
    }),
  );
  return imageId;
}
