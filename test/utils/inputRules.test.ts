import { validateAge } from '../../src/components/booking/ageLimits';
import { parseBudget } from '../../src/screens/budget/budgetInput';
import { validateMobilePhone } from '../../src/utils/phoneNumbers';
import { validateName } from '../../src/utils/text';

test.each([
  '+91 \u202A94190 12345\u202C',
  '+91\uFE0D-94190-12345',
  '+91\u202F94190\u202F12345',
  '९४१९० १२३४५',
  '+1 415 555 2671',
])('accepts the mobile number %j', (text) => {
  expect(validateMobilePhone(text)).toBe(true);
});

test('rejects a landline as a mobile number', () => {
  expect(validateMobilePhone('0194 2452690')).toBe(
    'Enter a mobile number, such as 98765 43210.',
  );
});

test.each(['\u200E', '\u3164'])('rejects the name %j', (text) => {
  expect(validateName(text)).toBe('Enter a name.');
});

test.each(['२००००', '২০০০০', '₹20k'])('reads the budget %j', (text) => {
  expect(parseBudget(text)).toBe(20_000_00);
});

test('accepts an age in Devanagari digits', () => {
  expect(validateAge('४२', { minAge: 13, maxAge: 70 })).toBe(true);
});
