import { expect, test } from 'vitest';
import {
  calculateCoverSize,
  isTooLargeToDecode,
} from '../../src/modules/media/imageSizes.ts';

const CARD_CROP = { width: 900, height: 600 };
const BASELINE_JPEG = {
  format: 'jpeg',
  channels: 3,
  depth: 'uchar',
  isProgressive: false,
};
const PROGRESSIVE_JPEG = { ...BASELINE_JPEG, isProgressive: true };
const PNG = { ...BASELINE_JPEG, format: 'png' };

test.each([
  [4000, 3000, 900, 675],
  [1080, 1920, 900, 1600],
  [16_000, 2000, 1800, 600],
  [1080, 20_000, 900, 2700],
  [600, 400, 600, 400],
  [5000, 1, 3, 1],
])(
  'the card of a %i × %i image is %i × %i',
  (width, height, expectedWidth, expectedHeight) => {
    expect(calculateCoverSize({ width, height }, CARD_CROP)).toEqual({
      width: expectedWidth,
      height: expectedHeight,
    });
  },
);

test.each([
  ["a 200-megapixel camera's JPEG", BASELINE_JPEG, 16_320, 12_240],
  ['a 50-megapixel progressive JPEG', PROGRESSIVE_JPEG, 8192, 6144],
  ['a 50-megapixel PNG', PNG, 8192, 6144],
])('%s can be decoded', (_description, encoding, width, height) => {
  expect(isTooLargeToDecode({ ...encoding, width, height })).toBe(false);
});

test.each([
  ['a 256-megapixel JPEG', BASELINE_JPEG, 16_000, 16_000],
  ['a 64-megapixel progressive JPEG', PROGRESSIVE_JPEG, 8000, 8000],
  [
    'a 50-megapixel progressive CMYK JPEG',
    { ...PROGRESSIVE_JPEG, channels: 4 },
    8192,
    6144,
  ],
  ['a 64-megapixel PNG', PNG, 8000, 8000],
  ['a 36-megapixel 16-bit PNG', { ...PNG, depth: 'ushort' }, 6000, 6000],
])('%s is too large', (_description, encoding, width, height) => {
  expect(isTooLargeToDecode({ ...encoding, width, height })).toBe(true);
});
