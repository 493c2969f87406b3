import { formatCompactAmount } from '../../src/screens/staff/today/formatCompactAmount';

test.each([
  [850_00, '850'],
  [5_200_00, '5.2k'],
  [99_999_00, '99k'],
  [1_25_000_00, '1.2L'],
  [2_00_00_000_00, '2Cr'],
])('abbreviates %i paise as %s', (amountPaise, expectedLabel) => {
  expect(formatCompactAmount(amountPaise)).toBe(expectedLabel);
});
