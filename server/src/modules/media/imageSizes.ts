import type { Metadata } from 'sharp';

// Above the 200 megapixels of the largest phone cameras.
export const MAX_PIXEL_COUNT = 210_000_000;
// With the server and its subprocess, this stays under 600 MB. It admits 50 megapixels.
const MAX_DECODER_BYTES = 305_000_000;
// No screen shows a wider or a taller crop.
const MAX_ASPECT_RATIO = 3;

export interface Dimensions {
  width: number;
  height: number;
}

/**
 * The smallest size that covers `crop` without enlarging `source`. Screens crop to the
 * centre, so the ends of a panorama are left out.
 */
export function calculateCoverSize(
  source: Dimensions,
  crop: Dimensions,
): Dimensions {
  const width = Math.min(source.width, source.height * MAX_ASPECT_RATIO);
  const height = Math.min(source.height, source.width * MAX_ASPECT_RATIO);
  const scale = Math.min(1, Math.max(crop.width / width, crop.height / height));
  return {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  };
}

/** Only a baseline JPEG is shrunk as it is read. Other decoders can hold the whole frame. */
function estimateDecoderBytesPerPixel(metadata: Metadata): number {
  if (metadata.format === 'jpeg') {
    // A progressive decoder keeps a 16-bit coefficient for each sample.
    return metadata.isProgressive ? 2 * metadata.channels : 0;
  }
  return metadata.depth === 'uchar' ? 6 : 12;
}

export function isTooLargeToDecode(metadata: Metadata): boolean {
  const pixelCount = metadata.width * metadata.height;
  return (
    pixelCount > MAX_PIXEL_COUNT ||
    pixelCount * estimateDecoderBytesPerPixel(metadata) > MAX_DECODER_BYTES
  );
}
