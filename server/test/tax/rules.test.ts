import { expect, test } from 'vitest';
import {
  formatDocumentNumber,
  getFinancialYear,
} from '../../src/modules/bookings/invoicing/rules/documentNumbers.ts';
import { splitTax } from '../../src/modules/bookings/invoicing/rules/taxAmounts.ts';
import { isBuyerAddressNeeded } from '../../src/shared/taxDocuments.ts';

test.each([
  [7_000_00, 5, 6_666_67, 333_33],
  [35_000_00, 5, 33_333_33, 1_666_67],
  [35_000_00, 18, 29_661_02, 5_338_98],
])(
  'between states, %i paise at %i%% is %i taxable and %i IGST',
  (totalPaise, ratePercent, taxablePaise, igstPaise) => {
    const terms = { ratePercent, placeOfSupply: '07', isInterState: true };

    expect(splitTax(totalPaise, terms)).toEqual({
      taxablePaise,
      cgstPaise: 0,
      sgstPaise: 0,
      igstPaise,
      totalPaise,
    });
  },
);

test.each([
  [35_000_00, 5, 33_333_34, 833_33],
  [35_000_00, 18, 29_661_02, 2_669_49],
  [1, 5, 1, 0],
])(
  'within the state, %i paise at %i%% is %i taxable and %i each of CGST and SGST',
  (totalPaise, ratePercent, taxablePaise, halfPaise) => {
    const terms = { ratePercent, placeOfSupply: '01', isInterState: false };

    expect(splitTax(totalPaise, terms)).toEqual({
      taxablePaise,
      cgstPaise: halfPaise,
      sgstPaise: halfPaise,
      igstPaise: 0,
      totalPaise,
    });
  },
);

test.each([
  ['2027-01-01', '26-27'],
  ['2027-03-31', '26-27'],
  ['2027-04-01', '27-28'],
  ['2099-12-31', '99-00'],
])('%s is in the financial year %s', (date, expectedYear) => {
  expect(getFinancialYear(date)).toBe(expectedYear);
});

test('the longest number has 16 characters', () => {
  expect(formatDocumentNumber('invoice', '26-27', 999_999)).toBe(
    'INV/26-27/999999',
  );
});

test.each([
  [49_999_99, null, false],
  [50_000_00, null, true],
  [1_000_00, '27AAPFU0939F1ZV', true],
])(
  'at %i paise with the GSTIN %s, an address is needed: %s',
  (totalPaise, gstin, isNeeded) => {
    expect(isBuyerAddressNeeded(totalPaise, gstin)).toBe(isNeeded);
  },
);
