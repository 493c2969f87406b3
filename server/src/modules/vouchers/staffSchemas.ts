import { z } from 'zod';
import {
  businessPhoneSchema,
  createTextSchema,
  mobilePhoneSchema,
  personNameSchema,
  timeOfDaySchema,
} from '../../http/inputSchemas.ts';

const MAX_STAYS = 15;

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
