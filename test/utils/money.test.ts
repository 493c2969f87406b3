import { formatRupees, parseRupees } from '../../src/utils/money';

test.each([
  [10_00_000_00, '₹10,00,000'],
  [2_079_80, '₹2,079.80'],
  [5, '₹0.05'],
  [-104_00, '−₹104'],
])('formats %i paise as %s', (amountPaise, expectedText) => {
  expect(formatRupees(amountPaise)).toBe(expectedText);
});

test.each([
  ['20,000', 20_000_00],
  ['₹ 20000', 20_000_00],
  ['20000.00', 20_000_00],
  ['Rs. 1,00,000/-', 1_00_000_00],
  ['19.9', 19_90],
  ['1.13', 1_13],
])('reads %s as %i paise', (text, expectedPaise) => {
  expect(parseRupees(text)).toBe(expectedPaise);
});

test.each(['', 'abc', '-5', '20,5', '20.000', '1e3'])(
  'rejects %j as an amount',
  (text) => {
    expect(parseRupees(text)).toBeUndefined();
  },
);
