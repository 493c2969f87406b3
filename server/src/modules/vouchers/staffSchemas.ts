import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { z } from 'zod';
import {
  businessPhoneSchema,
  createTextSchema,
  mobilePhoneSchema,
  personNameSchema,
} from '../../http/inputSchemas.ts';

const MAX_STAYS = 15;
const TIME_MESSAGE = 'Enter a time, such as 10:30 am.';
const TIME_PATTERNS = ['H:mm', 'h:mma', 'ha'];
// No time zone changes its offset on this date, so every time of day exists.
const TIME_REFERENCE_DATE = new Date(2020, 0, 15);

/** Normalises `14:30`, `2.30 PM` or `2pm` to `HH:mm`. */
const timeOfDaySchema = z
  .string(TIME_MESSAGE)
  .trim()
  .regex(/^\d\d?([:.]\d\d)?\s?([aApP][mM])?$/, TIME_MESSAGE)
  .transform((text, context): string => {
    const compactText = text.replace(/\s/, '').replace('.', ':');
    const time = TIME_PATTERNS.map((pattern) =>
      parse(compactText, pattern, TIME_REFERENCE_DATE),
    ).find(isValid);
    if (time) return format(time, 'HH:mm');
    context.addIssue({ code: 'custom', message: TIME_MESSAGE });
    return z.NEVER;
  });

const pickupInputSchema = z.object({
  time: timeOfDaySchema,
  location: createTextSchema(120).min(1, 'Say where the pickup is.'),
});

const driverInputSchema = z.object({
  name: personNameSchema,
  phone: mobilePhoneSchema,
});

const stayInputSchema = z.object({
  name: createTextSchema(80).min(1, 'Enter the name of the stay.'),
  address: createTextSchema(160).default(''),
  phone: businessPhoneSchema.nullable().default(null),
});

export const voucherInputSchema = z
  .object({
    pickup: pickupInputSchema.nullable().default(null),
    driver: driverInputSchema.nullable().default(null),
    vehicle: createTextSchema(80).default(''),
    stays: z.array(stayInputSchema).max(MAX_STAYS).default([]),
    note: createTextSchema(500).default(''),
  })
  .meta({
    id: 'VoucherInput',
    description: 'Replaces every section; an omitted one becomes empty.',
  });

export type VoucherInput = z.output<typeof voucherInputSchema>;
