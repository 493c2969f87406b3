import {
  formatCountdown,
  formatDate,
  formatDateRange,
  toIndiaDate,
} from '../../src/utils/dates';

test('shows a calendar date unchanged on a phone in Los Angeles', () => {
  expect(formatDate('2027-07-20')).toBe('Tue 20 Jul');
});

test.each([
  ['2027-07-13T18:29:59Z', '2027-07-13'],
  ['2027-07-13T18:30:00Z', '2027-07-14'],
])('%s is %s in India', (instant, expectedDate) => {
  expect(toIndiaDate(instant)).toBe(expectedDate);
});

test.each([
  ['2027-04-10', '2027-04-13', '10–13 Apr'],
  ['2027-04-28', '2027-05-03', '28 Apr – 3 May'],
  ['2027-04-10', '2027-04-10', '10 Apr'],
])('formats %s to %s as %s', (startDate, endDate, expectedText) => {
  expect(formatDateRange(startDate, endDate)).toBe(expectedText);
});

test.each([
  [684, '11:24'],
  [20_538, '05:42:18'],
  [193_338, '2d 05:42:18'],
])('counts %i seconds down as %s', (totalSeconds, expectedText) => {
  expect(formatCountdown(totalSeconds)).toBe(expectedText);
});
