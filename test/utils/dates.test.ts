import {
  formatCountdown,
  formatDate,
  formatDateRange,
  formatInstant,
  toIndiaDate,
} from '../../src/utils/dates';

test('shows a calendar date unchanged on a phone in Los Angeles', () => {
  expect(formatDate('2027-07-20')).toBe('Tue 20 Jul');
});

test.each([
  [undefined, 'Sat 8 Apr 2028'],
  ['d MMM', '8 Apr 2028'],
  ['EEEE d MMMM', 'Saturday 8 April 2028'],
  ['d MMM yyyy', '8 Apr 2028'],
  ['EEE', 'Sat'],
])('formats a date in another year with %s as %s', (pattern, expectedText) => {
  expect(formatDate('2028-04-08', pattern)).toBe(expectedText);
});

test.each([
  ['2026-12-31T18:29:00Z', '31 Dec 2026, 11:59 pm'],
  ['2026-12-31T18:30:00Z', '1 Jan, 12:00 am'],
])('in 2027, formats the instant %s as %s', (instant, expectedText) => {
  expect(formatInstant(instant)).toBe(expectedText);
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
  ['2028-04-28', '2028-05-03', '28 Apr – 3 May 2028'],
  ['2027-12-30', '2028-01-02', '30 Dec 2027 – 2 Jan 2028'],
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
