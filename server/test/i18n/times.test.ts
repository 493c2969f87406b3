import { expect, test } from 'vitest';
import {
  formatIndiaTime,
  formatTimeOfDay,
} from '../../src/utils/calendarDates.ts';

test('a time of day in Hindi starts with its day period', () => {
  expect(formatTimeOfDay('11:05', 'hi')).toBe('सुबह 11:05');
});

test('an instant in Hindi has the day period of its hour in India', () => {
  const instant = new Date('2027-01-13T12:30:00Z');

  expect(formatIndiaTime(instant, undefined, 'hi')).toBe('13 जनवरी, शाम 6:00');
});
