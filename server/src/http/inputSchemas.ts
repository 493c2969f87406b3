import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { z } from 'zod';
import { MAX_NAME_LENGTH, normalizePersonName } from '../shared/personNames.ts';
import { parseMobilePhone, parsePhone } from '../shared/phoneNumbers.ts';
import { parseTimeOfDay } from '../shared/timeOfDay.ts';
import { normalizeTypedText, trimText } from '../shared/typedText.ts';
import { toMessageKey } from '../i18n/i18n.ts';

export const MAX_AMOUNT_PAISE = 1_00_00_000_00;
const MIN_YEAR = 2000;
const MAX_YEAR = 2100;

export const idParamsSchema = z.object({ id: z.uuid() });

function hasSupportedYear(isoText: string): boolean {
  const year = Number(isoText.slice(0, 4));
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

export const calendarDateSchema = z.iso
  .date(toMessageKey('input.date'))
  .refine(hasSupportedYear, toMessageKey('input.year'));

/** Both dates are included, in India time. */
export const dateRangeSchema = z
  .object({ startDate: calendarDateSchema, endDate: calendarDateSchema })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: toMessageKey('input.dateOrder'),
  });

export type DateRange = z.output<typeof dateRangeSchema>;

export const instantSchema = z.iso
  .datetime({ offset: true, error: 'Enter a valid date and time.' })
  .refine(hasSupportedYear, toMessageKey('input.year'))
  .transform((text) => new Date(text));

export const paiseSchema = z
  .int(toMessageKey('input.amount'))
  .min(0, toMessageKey('input.negativeAmount'))
  .max(MAX_AMOUNT_PAISE, toMessageKey('input.maxAmount'));

/** Trimmed text, which may be empty unless the caller adds `.min(1)`. */
export function createTextSchema(maxLength: number): z.ZodString {
  return (
    z
      .string()
      .overwrite(trimText)
      .max(maxLength)
      // PostgreSQL stores neither NUL nor an unpaired surrogate.
      .refine(
        (text) => !/[\0\p{Surrogate}]/u.test(text),
        toMessageKey('input.character'),
      )
  );
}

/** For a code or a search, which is often pasted and is compared with stored text. */
export function createNormalizedTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).overwrite(normalizeTypedText);
}

export const personNameSchema = createTextSchema(MAX_NAME_LENGTH)
  .overwrite(normalizePersonName)
  .min(1, toMessageKey('input.name'));

/** Reports `message` when `parseText` returns undefined. */
function createParsedTextSchema(
  parseText: (text: string) => string | undefined,
  message: string,
): z.ZodType<string, string> {
  return z.string(message).transform((text, context): string => {
    const value = parseText(text);
    if (value !== undefined) return value;
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  });
}

/** Normalises to E.164. */
export const mobilePhoneSchema = createParsedTextSchema(
  (text) => parseMobilePhone(text, parsePhoneNumberFromString)?.number,
  toMessageKey('input.mobilePhone'),
);

/** Also accepts the landline or toll-free number of a business. */
export const businessPhoneSchema = createParsedTextSchema(
  (text) => parsePhone(text, parsePhoneNumberFromString)?.number,
  'Enter a phone number with its area code.',
);

/** Normalises to `HH:mm`. */
export const timeOfDaySchema = createParsedTextSchema(
  parseTimeOfDay,
  toMessageKey('input.time'),
);

const EMAIL_MESSAGE = toMessageKey('input.email');

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .overwrite(normalizeTypedText)
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .regex(z.regexes.email, EMAIL_MESSAGE);

/** Null, or a field that was left empty, clears the stored value. */
export function createClearableSchema(
  schema: z.ZodType<string, string>,
): z.ZodType<string | null, string | null> {
  return z
    .string()
    .nullable()
    .transform((text) => trimText(text ?? '') || null)
    .pipe(schema.nullable());
}

function parseJsonOrKeep(text: unknown): unknown {
  try {
    return JSON.parse(String(text));
  } catch {
    return text;
  }
}

/** A list of objects in a query string. Text that is not JSON fails as an item of `listSchema`. */
export function createJsonListSchema<List extends z.ZodArray>(
  listSchema: List,
): z.ZodType<z.output<List>> {
  return z
    .preprocess((texts) => [texts].flat().flatMap(parseJsonOrKeep), listSchema)
    .meta({
      description:
        'A JSON array, or the parameter repeated with each item as JSON.',
    });
}
