import {
  findKeysWithDifferentParameters,
  findMissingKeys,
  findUnusedKeys,
  readSources,
} from '../server/test/support/resourceChecks';
import * as features from '../src/i18n/resources';

const sources = readSources('src');

test('both languages have every key', () => {
  expect(findMissingKeys(features)).toEqual([]);
});

test('both languages have the same parameters', () => {
  expect(findKeysWithDifferentParameters(features)).toEqual([]);
});

test('every key is used', () => {
  expect(findUnusedKeys(features, sources)).toEqual([]);
});
