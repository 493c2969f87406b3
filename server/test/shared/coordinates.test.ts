import { expect, test } from 'vitest';
import { parseCoordinates } from '../../src/shared/coordinates.ts';

test.each([
  '32.99, 74.93',
  '32.99,74.93',
  ' 32.99 74.93 ',
  '(32.99, 74.93)',
  '32.99° N, 74.93° E',
  '३२.९९, ७४.९३',
])('%s is a pair of coordinates', (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: 32.99, lon: 74.93 });
});

test.each(['', '32.99', 'Katra', '32,99, 74,93'])('%j is not', (text) => {
  expect(parseCoordinates(text)).toBeUndefined();
});
