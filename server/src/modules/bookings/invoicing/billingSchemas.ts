import { z } from 'zod';
import {
  createTextSchema,
  createClearableSchema,
} from '../../../http/inputSchemas.ts';
import { toMessageKey } from '../../../i18n/i18n.ts';
import {
  normalizeGstin,
  isValidGstin,
  getGstinStateCode,
} from '../../../shared/gstin.ts';
import { isStateCode } from '../../../shared/gstStates.ts';
import { normalizePersonName } from '../../../shared/personNames.ts';
import {
  MAX_BUYER_NAME_LENGTH,
  MAX_ADDRESS_LENGTH,
} from '../../../shared/taxDocuments.ts';

export const billingSchema = z
  .object({
    name: z.string(),
    stateCode: z.string(),
    address: z.string().nullable(),
    gstin: z.string().nullable(),
  })
  .meta({ id: 'Billing' });

export type Billing = z.output<typeof billingSchema>;

export const billingFieldsSchema = z
  .object({
    name: createTextSchema(MAX_BUYER_NAME_LENGTH)
      .overwrite(normalizePersonName)
      .min(1, toMessageKey('tax.nameRequired')),
    stateCode: z
      .string(toMessageKey('tax.stateRequired'))
      .refine(isStateCode, toMessageKey('tax.stateRequired'))
      .optional()
      .meta({
        description:
          'A GST state code, such as `07`. Required without `gstin`.',
      }),
    address: createClearableSchema(
      createTextSchema(MAX_ADDRESS_LENGTH),
    ).optional(),
    gstin: createClearableSchema(
      z
        .string()
        .overwrite(normalizeGstin)
        .refine(isValidGstin, toMessageKey('tax.gstinInvalid')),
    ).optional(),
  })
  .refine(({ stateCode, gstin }) => Boolean(stateCode ?? gstin), {
    path: ['stateCode'],
    error: toMessageKey('tax.stateRequired'),
  })
  .refine(
    ({ stateCode, gstin }) =>
      !stateCode || !gstin || getGstinStateCode(gstin) === stateCode,
    { path: ['gstin'], error: toMessageKey('tax.gstinOfOtherState') },
  );

export const billingInputSchema = billingFieldsSchema.meta({
  id: 'BillingInput',
});

export type BillingInput = z.output<typeof billingInputSchema>;
