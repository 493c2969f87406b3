import { z } from 'zod';
import {
  businessPhoneSchema,
  createTextSchema,
  mobilePhoneSchema,
  personNameSchema,
  timeOfDaySchema,
} from '../../http/inputSchemas.ts';
import { expectedValuesSchema } from '../../http/editConflicts.ts';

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

const RESERVED_SECTION_META = {
  deprecated: true,
  description: 'Stored as confirmed reservations. Use `createReservations`.',
};

const voucherFields = {
  pickup: pickupInputSchema.nullable(),
  driver: driverInputSchema.nullable().meta(RESERVED_SECTION_META),
  vehicle: createTextSchema(80).meta(RESERVED_SECTION_META),
  stays: z.array(stayInputSchema).max(MAX_STAYS).meta(RESERVED_SECTION_META),
  note: createTextSchema(500),
};

export const voucherInputSchema = z
  .object({
    pickup: voucherFields.pickup.default(null),
    driver: voucherFields.driver.default(null),
    vehicle: voucherFields.vehicle.default(''),
    stays: voucherFields.stays.default([]),
    note: voucherFields.note.default(''),
  })
  .meta({
    id: 'VoucherInput',
    description: 'Replaces every section; an omitted one becomes empty.',
  });

export type VoucherInput = z.output<typeof voucherInputSchema>;

export const voucherChangesSchema = z
  .object({ ...voucherFields, expected: expectedValuesSchema })
  .partial()
  .meta({ id: 'VoucherChanges' });

export type VoucherChanges = z.output<typeof voucherChangesSchema>;
