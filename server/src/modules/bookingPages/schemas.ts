import { z } from 'zod';
import { createTextSchema } from '../../http/inputSchemas.ts';

export const pageLinkRequestSchema = z
  .object({
    replace: z.boolean().optional().meta({
      description:
        'Ends the current link, and removes the booking from the account that claimed it.',
    }),
  })
  .meta({ id: 'PageLinkRequest' });

export type PageLinkRequest = z.output<typeof pageLinkRequestSchema>;

export const pageLinkSchema = z
  .object({
    url: z.string().meta({ description: 'Ends in the token.' }),
    isClaimed: z.boolean(),
  })
  .meta({ id: 'PageLink' });

export type PageLink = z.output<typeof pageLinkSchema>;

export const bookingClaimSchema = z
  .object({ token: createTextSchema(100) })
  .meta({ id: 'BookingClaim' });
