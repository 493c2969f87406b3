import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import type { RequestError } from '../../http/errors.ts';
import { parseInput } from '../../http/parseInput.ts';
import { parseInteger } from '../../shared/amounts.ts';
import {
  MAX_ENQUIRY_MESSAGE_LENGTH,
  MAX_ENQUIRY_PARTY_SIZE,
} from '../../shared/enquiryRules.ts';
import { MAX_NAME_LENGTH } from '../../shared/personNames.ts';
import type { CalendarDate } from '../../utils/calendarDates.ts';
import {
  enquiryRequestSchema,
  type EnquiryRequest,
} from '../enquiries/schemas.ts';

/** The fields of the package page's form, as typed. */
export const enquiryFormSchema = z.object({
  name: z.string().default(''),
  phone: z.string().default(''),
  startDate: z.string().default(''),
  travellers: z.string().default(''),
  message: z.string().default(''),
});

type FormValues = z.output<typeof enquiryFormSchema>;

export interface RejectedForm {
  values: FormValues;
  error: RequestError;
}

const INITIAL_VALUES = enquiryFormSchema.parse({ travellers: '2' });

export function parseEnquiryForm(
  packageId: string,
  { startDate, travellers, ...values }: FormValues,
): EnquiryRequest {
  return parseInput(enquiryRequestSchema, {
    ...values,
    packageId,
    startDate: startDate || null,
    travellers: travellers === '' ? null : parseInteger(travellers),
  });
}

/** The values of the partial `enquiry-form`. */
export function buildEnquiryFormView(
  today: CalendarDate,
  rejected?: RejectedForm,
): object {
  const { message, fieldErrors = {} } = rejected?.error.toResponse('en') ?? {};
  const fields = mapValues(
    rejected?.values ?? INITIAL_VALUES,
    (value, name) => ({
      name,
      value,
      error: fieldErrors[name],
    }),
  );
  const hasFieldError = Object.values(fields).some(({ error }) => error);
  return {
    fields,
    errorMessage: hasFieldError ? undefined : message,
    today,
    maxNameLength: MAX_NAME_LENGTH,
    maxPartySize: MAX_ENQUIRY_PARTY_SIZE,
    maxMessageLength: MAX_ENQUIRY_MESSAGE_LENGTH,
  };
}
