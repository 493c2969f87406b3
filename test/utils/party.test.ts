import { formatDayTotal } from '../../src/components/party/formatDayTotal';
import { listWeeks } from '../../src/components/party/monthGrid';
import { changeTravellers } from '../../src/components/party/party';
import { buildAnyDatePackage } from '../support/rateCardBuilders';

describe('changeTravellers', () => {
  const terms = buildAnyDatePackage();

  function buildParty(travellers: number, quantity: number) {
    return { travellers, addOns: [{ addOnId: 'add-on-1', quantity }] };
  }

  test('resets the rooms when the number of beds changes', () => {
    expect(
      changeTravellers(terms, { travellers: 3, roomCount: 1 }, 4, []).roomCount,
    ).toBeUndefined();
  });

  test('keeps the rooms when a free child joins', () => {
    const infant = { age: 1, hasBed: false };

    expect(
      changeTravellers(terms, { travellers: 2, roomCount: 2 }, 2, [infant])
        .roomCount,
    ).toBe(2);
  });

  test('extends an add-on that everyone had to a new traveller', () => {
    expect(
      changeTravellers(terms, buildParty(2, 2), 3, []).addOns[0].quantity,
    ).toBe(3);
  });

  test('keeps an add-on that only some travellers had', () => {
    expect(
      changeTravellers(terms, buildParty(3, 1), 4, []).addOns[0].quantity,
    ).toBe(1);
  });
});

test.each([
  [850_00, '850'],
  [27_000_00, '27k'],
  [28_310_00, '28.4k'],
  [1_24_500_00, '1.25L'],
])('formatDayTotal shows %i paise as %s', (totalPaise, expectedLabel) => {
  expect(formatDayTotal(totalPaise)).toBe(expectedLabel);
});

test.each([
  ['2027-02', ['2027-02-01', '2027-02-08', '2027-02-15', '2027-02-22']],
  [
    '2027-08',
    [
      '2027-07-26',
      '2027-08-02',
      '2027-08-09',
      '2027-08-16',
      '2027-08-23',
      '2027-08-30',
    ],
  ],
])('listWeeks starts each week of %s on a Monday', (month, expectedMondays) => {
  expect(listWeeks(month).map(([monday]) => monday)).toEqual(expectedMondays);
});
