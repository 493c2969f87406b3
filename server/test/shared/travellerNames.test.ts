import { describe, expect, test } from 'vitest';
import {
  fillTravellerNames,
  mergePastedNames,
  parseNameList,
} from '../../src/shared/travellerNames.ts';

describe('parseNameList', () => {
  test.each([
    '1. Asma Wani',
    '1.Asma Wani',
    '12) Asma Wani',
    '(3) Asma Wani',
    '4 - Asma Wani',
    '५. Asma Wani',
    '1\uFE0F\u20E3 Asma Wani',
    '• Asma Wani',
    '* Asma Wani',
    '2. *Asma Wani*',
    '\u200E1.\u2060 \u2060Asma  Wani,',
    '[10/01, 7:14 pm] Imran: 2. Asma Wani',
  ])('reads the name in %j', (line) => {
    expect(parseNameList(line)).toEqual(['Asma Wani']);
  });

  test('skips blank lines, empty numbers and headings', () => {
    expect(
      parseNameList('Our group:\r\n\r\n1. Asma\n2.\n\n3. कमला देवी\n'),
    ).toEqual(['Asma', 'कमला देवी']);
  });

  test('keeps initials and hyphens', () => {
    expect(parseNameList('1. A. K. Abdul-Rahman')).toEqual([
      'A. K. Abdul-Rahman',
    ]);
  });
});

describe('mergePastedNames', () => {
  test('fills placeholders and blanks in order', () => {
    const { names } = mergePastedNames(
      ['Imran', 'Traveller 2', 'Nida', '', 'Traveller 5'],
      ['Asma', 'Zoya'],
    );

    expect(names).toEqual(['Imran', 'Asma', 'Nida', 'Zoya', 'Traveller 5']);
  });

  test('skips a name that is already listed', () => {
    const { names } = mergePastedNames(
      ['Imran Wani', 'Traveller 2'],
      ['imran wani', 'Asma'],
    );

    expect(names).toEqual(['Imran Wani', 'Asma']);
  });

  test('keeps two travellers with the same name', () => {
    const { names } = mergePastedNames(
      ['Imran', 'Traveller 2'],
      ['Imran', 'Imran'],
    );

    expect(names).toEqual(['Imran', 'Imran']);
  });

  test('returns the names that do not fit', () => {
    expect(mergePastedNames(['Imran', ''], ['Asma', 'Zoya'])).toMatchObject({
      addedCount: 1,
      surplusNames: ['Zoya'],
    });
  });
});

test('fillTravellerNames numbers blank and missing names by position', () => {
  expect(fillTravellerNames(['Imran', ' ', 'Asma'], 4)).toEqual([
    'Imran',
    'Traveller 2',
    'Asma',
    'Traveller 4',
  ]);
});
