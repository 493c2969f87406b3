import { z } from 'zod';
import { expectedValuesSchema } from '../../http/editConflicts.ts';
import {
  calendarDateSchema,
  createClearableSchema,
  createTextSchema,
  mobilePhoneSchema,
  personNameSchema,
} from '../../http/inputSchemas.ts';

export const vehicleSchema = createClearableSchema(createTextSchema(80));

const driverFieldsSchema = z.object({
  name: personNameSchema,
  phone: mobilePhoneSchema,
  vehicle: vehicleSchema,
});

export const driverInputSchema = driverFieldsSchema
  .partial({ vehicle: true })
  .meta({ id: 'DriverInput' });

export type DriverInput = z.output<typeof driverInputSchema>;

export const driverChangesSchema = driverFieldsSchema
  .partial()
  .extend({ expected: expectedValuesSchema })
  .meta({ id: 'DriverChanges' });

export type DriverChanges = z.output<typeof driverChangesSchema>;

export const driverSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    phone: z.string(),
    vehicle: z.string().nullable(),
  })
  .meta({ id: 'Driver' });

export type Driver = z.output<typeof driverSchema>;

export const driverListQuerySchema = z.object({
  startDate: calendarDateSchema.optional().meta({
    description: 'The first day that `isBusy` covers. By default today.',
  }),
  endDate: calendarDateSchema.optional().meta({
    description: 'The last day that `isBusy` covers. By default `startDate`.',
  }),
});

export const listedDriverSchema = driverSchema
  .extend({ isBusy: z.boolean() })
  .meta({ id: 'ListedDriver' });

export type ListedDriver = z.output<typeof listedDriverSchema>;
