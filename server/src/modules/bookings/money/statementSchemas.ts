import { z } from 'zod';
import { LINE_KINDS } from '../../../shared/bookingLines.ts';

export const bookingLineSchema = z
  .object({
    kind: z.enum(LINE_KINDS),
    description: z.string(),
    quantity: z.int(),
    unitPricePaise: z.int(),
    amountPaise: z.int(),
    reason: z.string().optional().meta({
      description:
        'Why the line was added after the sale. A negative `quantity` takes back an earlier line.',
    }),
  })
  .meta({ id: 'BookingLine' });

const statementEntrySchema = z
  .object({
    id: z.int(),
    kind: z.enum(['payment', 'refund']),
    channel: z
      .string()
      .meta({ description: 'A payment method, or `pamposh_wallet`.' }),
    amountPaise: z.int().meta({ description: 'Negative for a refund.' }),
    movedOn: z.iso.date(),
    paymentId: z.string(),
  })
  .meta({ id: 'StatementEntry' });

export const statementSchema = z
  .object({
    chargedPaise: z.int().meta({
      description: 'The total, or for a closed booking the money that is kept.',
    }),
    feePaise: z
      .int()
      .meta({ description: 'The cancellation fee that is kept.' }),
    spentRewardsPaise: z.int(),
    receivedPaise: z.int(),
    refundedPaise: z.int(),
    refundOwedPaise: z
      .int()
      .meta({ description: 'Requested or approved, and not yet returned.' }),
    waivedPaise: z.int().meta({ description: 'A remainder under ₹1.' }),
    duePaise: z.int(),
    entries: z.array(statementEntrySchema).meta({
      description:
        'The money that moved, oldest first, without entries that were reversed.',
    }),
  })
  .meta({
    id: 'Statement',
    description: 'charged − received + refunded + refundOwed − waived = due.',
  });
