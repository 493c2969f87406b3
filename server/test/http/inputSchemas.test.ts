import { expect, test } from 'vitest';
import {
  businessPhoneSchema,
  createClearableSchema,
  createTextSchema,
  emailSchema,
  mobilePhoneSchema,
  personNameSchema,
  timeOfDaySchema,
} from '../../src/http/inputSchemas.ts';
import { signInRequestSchema } from '../../src/modules/users/schemas.ts';
import { parseInput } from '../../src/http/parseInput.ts';

test.for([
  '+91 \u202A94190 12345\u202C',
  '+91\uFE0D-94190-12345',
  '+91\u202F94190\u202F12345',
  '९४१९० १२३४५',
  '+৯১ ৯৪১৯০ ১২৩৪৫',
  '۰۹۴۱۹۰ ۱۲۳۴۵',
  '\u2066＋91\u201194190\u201112345\u2069',
  '94190\u200912345\n',
  '(+91) 94190\t12345',
  'tel:+919419012345',
])('the mobile number %j is +919419012345', (text) => {
  expect(mobilePhoneSchema.parse(text)).toBe('+919419012345');
});

test('two numbers in one field are rejected', () => {
  expect(mobilePhoneSchema.safeParse('9419012345 9419054321').success).toBe(
    false,
  );
});

test("a business's landline can be typed in Devanagari", () => {
  expect(businessPhoneSchema.parse('०१९४ २४५२६९०')).toBe('+911942452690');
});

test('invisible characters alone clear an optional field', () => {
  const schema = createClearableSchema(mobilePhoneSchema);

  expect(schema.parse('\u202A\u202C')).toBeNull();
});

test.for([
  '\u200E',
  '\u3164',
  '\u2800',
  '\uFFA0 \u115F',
  '\u200D\u200C',
  '\u0301',
  '...',
])('the name %j is rejected', (text) => {
  expect(() => parseInput(personNameSchema, text)).toThrow('Enter a name.');
});

test.for([
  ['\u202AAsha\u00A0 Koul\u202C', 'Asha Koul'],
  ['Asha\nKoul', 'Asha Koul'],
  ['Asha \u202EluoK', 'Asha luoK'],
  ['\u200D Asha', 'Asha'],
  ['Zoe\u0308', 'Zo\u00EB'],
  ['علی\u200Cرضا', 'علی\u200Cرضا'],
])('the name %j is stored as %j', ([text, expectedName]) => {
  expect(personNameSchema.parse(text)).toBe(expectedName);
});

test('text of only invisible characters is empty', () => {
  expect(createTextSchema(80).parse('\u200B \u3164')).toBe('');
});

test('text keeps the joiners and selectors of its emoji', () => {
  expect(createTextSchema(80).parse('👨‍👩‍👧 ❤️')).toBe('👨‍👩‍👧 ❤️');
});

test('a pasted email address loses its invisible characters', () => {
  expect(emailSchema.parse('\u202AAsha@example.com\u200B')).toBe(
    'asha@example.com',
  );
});

test('a pasted referral code loses its invisible characters', () => {
  const request = { idToken: 'token', referralCode: '\u200Eab२3cd\u2060' };

  expect(signInRequestSchema.parse(request).referralCode).toBe('AB23CD');
});

test.for([
  ['10:30 a.m.', '10:30'],
  ['10:30\u202FPM', '22:30'],
  ['12.15 P.M', '12:15'],
  ['7 p. m.', '19:00'],
  ['१०:३० am', '10:30'],
  ['14:30 hrs', '14:30'],
  ['14:30:00', '14:30'],
])('the time %j is %s', ([text, expectedTime]) => {
  expect(timeOfDaySchema.parse(text)).toBe(expectedTime);
});
