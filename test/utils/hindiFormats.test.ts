import { i18n, t } from '../../src/i18n/i18n';
import {
  formatCountdown,
  formatDate,
  formatDateRange,
  formatInstant,
  formatTimeOfDay,
} from '../../src/utils/dates';
import { formatDestinationNames } from '../../src/utils/destinations';

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-03-02T04:00:00Z') });
  await i18n.changeLanguage('hi');
});

test('a date has a full month name and Western digits', () => {
  expect(formatDate('2027-07-03')).toBe('शनि 3 जुलाई');
});

test('a date in another year has its year', () => {
  expect(formatDate('2028-01-03', 'd MMM')).toBe('3 जनवरी 2028');
});

test('a range across months names both', () => {
  expect(formatDateRange('2027-07-28', '2027-08-03')).toBe('28 जुलाई – 3 अगस्त');
});

test.each([
  ['03:59', 'रात 3:59'],
  ['04:00', 'सुबह 4:00'],
  ['12:00', 'दोपहर 12:00'],
  ['16:00', 'शाम 4:00'],
  ['20:00', 'रात 8:00'],
])('%s is %s', (time, expected) => {
  expect(formatTimeOfDay(time)).toBe(expected);
});

test("an instant's day period is that of India", () => {
  expect(formatInstant('2027-07-03T04:00:00Z')).toBe('3 जुलाई, सुबह 9:30');
});

test('a countdown spells out its days', () => {
  expect(formatCountdown(2 * 86_400 + 61)).toBe('2 दिन 00:01:01');
});

test('a count selects its plural form', () => {
  expect(t('common.nightCount', { count: 2 })).toBe('2 रातें');
});

test('a destination that staff named is shown as typed', () => {
  expect(formatDestinationNames(['Gulmarg', 'Yusmarg'])).toBe('गुलमर्ग, Yusmarg');
});
