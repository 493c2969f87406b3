import { z } from 'zod';
import { createTextSchema, paiseSchema } from '../../http/inputSchemas.ts';
import { expectedPaidSchema } from '../payments/schemas.ts';
import { recordedMethodSchema } from '../bookings/money/paymentSchemas.ts';
import { refundSchema } from '../bookings/money/refundSchemas.ts';

export const cancellingPartySchema = z.enum(['traveller', 'operator']).meta({
  id: 'CancellingParty',
  description:
    'Whose decision it is; only staff can choose. The operator charges no fee.',
});

export type CancellingParty = z.output<typeof cancellingPartySchema>;

export const cancellationQuoteSchema = z
  .object({
    paidPaise: z.int(),
    feePct: z.int(),
    feePaise: z.int(),
    keptFeePaise: z.int().meta({ description: 'The fee, up to what is paid.' }),
    rewardReversalPaise: z
      .int()
      .meta({ description: "Taken back from the traveller's wallet." }),
    rewardDeductionPaise: z
      .int()
      .meta({ description: 'Rewards already spent, taken off the refund.' }),
    refundPaise: z.int(),
  })
  .meta({ id: 'CancellationQuote' });

export type CancellationQuote = z.output<typeof cancellationQuoteSchema>;

export const cancellationRequestSchema = z
  .object({
    cancelledBy: cancellingPartySchema.optional(),
    reason: createTextSchema(300).optional(),
    expectedRefundPaise: paiseSchema.optional().meta({
      description: 'The refund on the screen; a different one is rejected.',
    }),
  })
  .meta({ id: 'CancellationRequest' });

export type CancellationRequest = z.output<typeof cancellationRequestSchema>;

const expectedAmountSchema = paiseSchema.optional().meta({
  description: 'The amount on the screen; a different one is rejected.',
});

export const manualReturnSchema = z
  .object({
    expectedAmountPaise: expectedAmountSchema,
    method: recordedMethodSchema.optional().meta({
      description:
        'By default, recorded money went back as it came, and any other by bank transfer.',
    }),
    hasCheckedDashboard: z.boolean().optional().meta({
      description:
        "Staff have compared the gateway's dashboard, so the gateway is not asked.",
    }),
  })
  .meta({ id: 'ManualReturn' });

export type ManualReturn = z.output<typeof manualReturnSchema>;

export const manualReturnPreviewSchema = z
  .object({
    amountPaise: z.int(),
    gatewayRefundedPaise: z.int().nullable().meta({
      description:
        'What the gateway has refunded without a record here. Null when it did not answer.',
    }),
  })
  .meta({ id: 'ManualReturnPreview' });

export type ManualReturnPreview = z.output<typeof manualReturnPreviewSchema>;

export const refundApprovalSchema = z
  .object({
    amountPaise: paiseSchema
      .optional()
      .meta({ description: "Replaces the policy's amount." }),
    reason: createTextSchema(300).optional(),
    expectedAmountPaise: expectedAmountSchema,
  })
  .meta({ id: 'RefundApproval' });

export type RefundApproval = z.output<typeof refundApprovalSchema>;

export const goodwillRefundSchema = z
  .object({
    amountPaise: paiseSchema.min(1, 'Enter an amount to refund.'),
    reason: createTextSchema(300).min(1, 'Say why you are refunding this.'),
    expectedPaidPaise: expectedPaidSchema,
  })
  .meta({ id: 'GoodwillRefund' });

export type GoodwillRefund = z.output<typeof goodwillRefundSchema>;

export const refundQueueSchema = z
  .enum(['needs_action', 'processing', 'succeeded'])
  .meta({ id: 'RefundQueue' });

export type RefundQueue = z.output<typeof refundQueueSchema>;

export const refundQueueItemSchema = z
  .object({
    id: z.string(),
    createdAt: z.date(),
    refund: refundSchema,
    bookingCode: z.string(),
    leadName: z.string(),
    packageTitle: z.string(),
    startDate: z.iso.date(),
    paidPaise: z.int(),
    failureReason: z.string().nullable().meta({
      description:
        'Why the gateway rejected the refund, or why it could not be sent.',
    }),
  })
  .meta({ id: 'RefundQueueItem' });

export type RefundQueueItem = z.input<typeof refundQueueItemSchema>;
