import {
  findKeysWithDifferentParameters,
  findMissingKeys,
} from '../server/test/support/resourceChecks';
import * as features from '../src/i18n/resources';

test('both languages have every key', () => {
  expect(findMissingKeys(features)).toEqual([]);
});

test('both languages have the same parameters', () => {
  expect(findKeysWithDifferentParameters(features)).toEqual([]);
});
