import { z } from 'zod';
import { travellerCountSchema } from '../bookings/schemas.ts';
import { storedImageSchema } from '../media/schemas.ts';

export const waitlistRequestSchema = z
  .object({ travellers: travellerCountSchema })
  .meta({ id: 'WaitlistRequest' });

export const waitlistEntrySchema = z
  .object({
    departureId: z
      .string()
      .nullable()
      .meta({ description: 'Null for a day of an any-date package.' }),
    travellers: z.int(),
    packageId: z.string(),
    packageTitle: z.string(),
    cover: storedImageSchema.nullable(),
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    seatsLeft: z.int().meta({ description: '0 without a departure.' }),
    isOnSale: z.boolean(),
    isBookable: z
      .boolean()
      .meta({ description: 'On sale now, with seats for the party.' }),
    notifiedAt: z.date().nullable(),
  })
  .meta({ id: 'WaitlistEntry' });

export type WaitlistEntry = z.output<typeof waitlistEntrySchema>;
