import { expect, test } from 'vitest';
import {
  findKeysWithDifferentParameters,
  findMissingKeys,
  findUndefinedTemplateKeys,
  findUnusedKeys,
} from '../support/resourceChecks.ts';

test('reports a key without Hindi text', () => {
  const trip = { en: { title: 'Trip' }, hi: {} };

  expect(findMissingKeys({ trip })).toEqual(['trip.title (hi)']);
});

test('reports a plural key with one form', () => {
  const trip = { en: { days_one: 'day' }, hi: { days_one: 'दिन' } };

  expect(findMissingKeys({ trip })).toEqual(['trip.days_other']);
});

test('reports a parameter that the Hindi text lacks', () => {
  const trip = { en: { pay: 'Pay {{amount}}' }, hi: { pay: 'भुगतान करें' } };

  expect(findKeysWithDifferentParameters({ trip })).toEqual(['trip.pay']);
});

test('reports a key that is only a prefix of a used one', () => {
  const trip = { en: { pay: 'Pay', payNow: 'Pay now' }, hi: {} };

  expect(findUnusedKeys({ trip }, "t('trip.payNow')")).toEqual(['trip.pay']);
});

test('reports a template key without a resource', () => {
  expect(findUndefinedTemplateKeys({}, '{{t "trip.pay"}}')).toEqual([
    'trip.pay',
  ]);
});
