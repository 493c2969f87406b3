import { expect, test } from 'vitest';
import * as features from '../../src/i18n/resources/index.ts';
import {
  findKeysWithDifferentParameters,
  findMissingKeys,
  findUndefinedTemplateKeys,
  findUnusedKeys,
  readSources,
} from '../support/resourceChecks.ts';

const sources = readSources('src') + readSources('templates');

test('both languages have every key', () => {
  expect(findMissingKeys(features)).toEqual([]);
});

test('both languages have the same parameters', () => {
  expect(findKeysWithDifferentParameters(features)).toEqual([]);
});

test('every key is used', () => {
  expect(findUnusedKeys(features, sources)).toEqual([]);
});

test('every key of a template is defined', () => {
  expect(findUndefinedTemplateKeys(features, sources)).toEqual([]);
});
