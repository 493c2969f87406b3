import type { Config } from '../../config.ts';
import type { StoredImage } from './schemas.ts';

export type ImageSize = 'thumb' | 'card' | 'full';

/** The path below MEDIA_DIRECTORY, and below `/media` in a URL. */
export function getImagePath(imageId: string, size: ImageSize): string {
  return `images/${imageId}-${size}.webp`;
}

/** The Open Graph image is a JPEG, the format that every link preview accepts. */
export function getLinkPreviewPath(imageId: string): string {
  return `images/${imageId}-preview.jpg`;
}

export function buildMediaUrl(config: Config, path: string): string {
  return `${config.publicBaseUrl}/media/${path}`;
}

export function buildStoredImage(config: Config, imageId: string): StoredImage {
  return {
    id: imageId,
    thumbUrl: buildMediaUrl(config, getImagePath(imageId, 'thumb')),
    cardUrl: buildMediaUrl(config, getImagePath(imageId, 'card')),
    fullUrl: buildMediaUrl(config, getImagePath(imageId, 'full')),
  };
}

export function buildOptionalImage(
  config: Config,
  imageId: string | null | undefined,
): StoredImage | null {
  return imageId ? buildStoredImage(config, imageId) : null;
}

export function attachImages<Item extends { imageId: string | null }>(
  config: Config,
  items: Item[],
): (Item & { image: StoredImage | null })[] {
  return items.map((item) => ({
    ...item,
    image: buildOptionalImage(config, item.imageId),
  }));
}
