import { z } from 'zod';
import { expectedValuesSchema } from '../../http/editConflicts.ts';
import {
  businessPhoneSchema,
  createClearableSchema,
  createTextSchema,
} from '../../http/inputSchemas.ts';
import { storedImageSchema } from '../media/schemas.ts';

const hotelFieldsSchema = z.object({
  name: createTextSchema(80).min(1, "Enter the hotel's name."),
  location: createTextSchema(60).min(1, 'Enter the town or lake.').meta({
    description: 'As travellers see it, such as `Pahalgam`.',
  }),
  address: createClearableSchema(createTextSchema(160)).meta({
    description: 'For the trip pass, which otherwise shows `location`.',
  }),
  phone: createClearableSchema(businessPhoneSchema),
  imageId: z.uuid().nullable(),
});

export const hotelInputSchema = hotelFieldsSchema
  .partial({ address: true, phone: true, imageId: true })
  .meta({ id: 'HotelInput' });

export type HotelInput = z.output<typeof hotelInputSchema>;

export const hotelChangesSchema = hotelFieldsSchema
  .partial()
  .extend({ expected: expectedValuesSchema })
  .meta({ id: 'HotelChanges' });

export type HotelChanges = z.output<typeof hotelChangesSchema>;

export const hotelSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    location: z.string(),
    address: z.string().nullable(),
    phone: z.string().nullable(),
    imageId: z.string().nullable(),
    image: storedImageSchema.nullable(),
  })
  .meta({
    id: 'Hotel',
    description: 'For staff. Travellers get a Stay, which has no phone.',
  });

export type Hotel = z.output<typeof hotelSchema>;
