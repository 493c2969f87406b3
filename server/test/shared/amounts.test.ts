import { expect, test } from 'vitest';
import { parseInteger, parseRupees } from '../../src/shared/amounts.ts';

test.for([
  '२००००',
  '২০০০০',
  '۲۰٬۰۰۰',
  '੨੦,੦੦੦',
  '௨௦௦௦௦',
  '２０，０００',
  '𝟐𝟎𝟎𝟎𝟎',
  '20k',
  '₹20K',
  '20 thousand',
  '२० ह\u095Bार',
  '0.2 lakh',
  '20 000',
  '20\u202F000',
  '\u200E₹\u00A020,000\u202C',
  '20000 rs',
  'INR 20,000/– only',
  'रु. 20,000',
])('%j is ₹20,000', (text) => {
  expect(parseRupees(text)).toBe(20_000_00);
});

test.for([
  ['1.5L', 1_50_000_00],
  ['1.15 lakhs', 1_15_000_00],
  ['1.005k', 1_005_00],
  ['2Cr', 2_00_00_000_00],
  ['1 50 000', 1_50_000_00],
  ['۱۹٫۹', 19_90],
] as const)('%j is %i paise', ([text, expectedPaise]) => {
  expect(parseRupees(text)).toBe(expectedPaise);
});

test.for([
  '500 50',
  '5 0 0',
  '20000 500',
  '500\n50',
  '500. 50',
  '1,5L',
  '20kg',
  '20k5',
  'k',
  '−500',
  '20000²',
  '10k-20k',
  '$200',
  '1.000001k',
  '99999999999Cr',
])('%j is not an amount', (text) => {
  expect(parseRupees(text)).toBeUndefined();
});

test.for([
  ['४२', 42],
  ['\u200F۴۲ years', 42],
  ['3,888 m', 3888],
  ['4 2', NaN],
  ['4.2', NaN],
  ['1e1', NaN],
  ['', NaN],
] as const)('the whole number in %j is %d', ([text, expectedValue]) => {
  expect(parseInteger(text)).toBe(expectedValue);
});
