import { z } from 'zod';

const refundStatusSchema = z
  .enum(['requested', 'processing', 'succeeded', 'failed'])
  .meta({ id: 'RefundStatus' });

const allocationSummarySchema = z
  .object({
    destination: z.enum(['gateway', 'wallet', 'manual']),
    amountPaise: z.int(),
    status: z.enum(['processing', 'succeeded', 'failed']),
  })
  .meta({ id: 'RefundAllocation' });

export type AllocationSummary = z.output<typeof allocationSummarySchema>;

export const refundSchema = z
  .object({
    id: z.string(),
    bookingId: z.string(),
    amountPaise: z.int(),
    policyAmountPaise: z.int(),
    rewardDeductionPaise: z.int(),
    reason: z.enum([
      'cancellation',
      'operator_cancellation',
      'late_payment',
      'surplus',
      'incomplete_advance',
      'booking_change',
    ]),
    status: refundStatusSchema,
    note: z.string().nullable().meta({
      description: 'Why staff changed the amount, or granted the refund.',
    }),
    allocations: z
      .array(allocationSummarySchema)
      .meta({ description: 'Where the money goes; empty until approval.' }),
    approvedAt: z.coerce.date().nullable(),
    completedAt: z.coerce.date().nullable(),
    createdAt: z.coerce.date(),
  })
  .meta({ id: 'Refund' });

export type Refund = z.output<typeof refundSchema>;
