import { z } from 'zod';
import { createTextSchema, paiseSchema } from '../../http/inputSchemas.ts';

export const EMI_MONTH_OPTIONS = [3, 6, 9] as const;

const purposeSchema = z
  .enum(['advance', 'balance'])
  .meta({ id: 'PaymentPurpose' });

export type PaymentPurpose = z.output<typeof purposeSchema>;

/** Money that staff received outside the gateway. */
export const recordedMethodSchema = z
  .enum(['cash', 'bank_transfer', 'direct_upi'], 'Choose how it was paid.')
  .meta({ id: 'RecordedMethod' });

export const paymentSummarySchema = z
  .object({
    id: z.string(),
    bookingId: z.string(),
    purpose: purposeSchema,
    payerName: z.string(),
    amountPaise: z.int(),
    walletDebitPaise: z.int(),
    method: z
      .enum([
        'upi',
        'card',
        'emi',
        'split_share',
        'link',
        ...recordedMethodSchema.options,
      ])
      .meta({ id: 'PaymentMethod' }),
    settledMethod: z
      .string()
      .nullable()
      .meta({ description: 'The method really used.' }),
    emiMonths: z.int().nullable(),
    providerRef: z.string(),
    status: z.enum(['created', 'succeeded', 'failed', 'refunded', 'voided']),
    createdAt: z.coerce.date(),
    succeededAt: z.coerce.date().nullable(),
  })
  .meta({ id: 'PaymentSummary' });

export type PaymentSummary = z.output<typeof paymentSummarySchema>;

export const paymentSchema = z
  .object({ ...paymentSummarySchema.shape, checkoutUrl: z.string() })
  .meta({ id: 'Payment' });

export type Payment = z.output<typeof paymentSchema>;

export const paymentOutcomeSchema = z
  .object({
    ...paymentSchema.shape,
    cashbackPaise: z.int(),
    refundedPaise: z.int(),
  })
  .meta({ id: 'PaymentOutcome' });

export type PaymentOutcome = z.output<typeof paymentOutcomeSchema>;

export const paymentRequestSchema = z
  .object({
    bookingId: z.uuid(),
    method: z.enum(['upi', 'card', 'emi'], 'Choose UPI, card or EMI.'),
    emiMonths: z
      .literal(EMI_MONTH_OPTIONS, 'Choose 3, 6 or 9 months.')
      .optional(),
    walletDebitPaise: paiseSchema.default(0),
    expectedAmountPaise: paiseSchema.optional().meta({
      description: 'The charge on the screen; a different one is refused.',
    }),
  })
  .refine(
    ({ method, emiMonths }) => method !== 'emi' || emiMonths !== undefined,
    {
      path: ['emiMonths'],
      error: 'Choose 3, 6 or 9 months.',
    },
  )
  .refine(
    ({ method, emiMonths }) => method === 'emi' || emiMonths === undefined,
    {
      path: ['emiMonths'],
      error: 'Choose EMI to pay in instalments on a card.',
    },
  )
  .meta({ id: 'PaymentRequest' });

export type PaymentRequest = z.output<typeof paymentRequestSchema>;

export const expectedPaidSchema = paiseSchema.optional().meta({
  description:
    "The booking's `paidPaise` on the screen; a different one is rejected.",
});

export const recordedPaymentSchema = z
  .object({
    method: recordedMethodSchema,
    amountPaise: paiseSchema.min(100, 'Enter at least ₹1.'),
    reference: createTextSchema(80).optional(),
    expectedPaidPaise: expectedPaidSchema,
  })
  .meta({ id: 'RecordedPayment' });

export type RecordedPayment = z.output<typeof recordedPaymentSchema>;

export const paymentVoidSchema = z
  .object({
    reason: createTextSchema(300).min(1, 'Say why you are voiding this.'),
  })
  .meta({ id: 'PaymentVoid' });

export type PaymentVoid = z.output<typeof paymentVoidSchema>;

export const methodOffersSchema = z
  .object({
    amountPaise: z.int(),
    upiCashbackPaise: z.int(),
    upiUnavailableReason: z.string().nullable(),
    emiPlans: z.array(
      z.object({ months: z.literal(EMI_MONTH_OPTIONS), monthlyPaise: z.int() }),
    ),
    emiUnavailableReason: z.string().nullable(),
  })
  .meta({ id: 'MethodOffers', description: 'The ways to pay one amount.' });

export type MethodOffers = z.output<typeof methodOffersSchema>;

const equalSplitSchema = z
  .object({
    shareCount: z.int(),
    leadSharePaise: z.int(),
    otherSharePaise: z.int(),
  })
  .meta({ id: 'EqualSplit' });

export type EqualSplit = z.output<typeof equalSplitSchema>;

export const paymentOptionsSchema = z
  .object({
    purpose: purposeSchema,
    duePaise: z.int(),
    walletPaise: z.int(),
    maxWalletDebitPaise: z.int(),
    offers: methodOffersSchema,
    offersWithWallet: methodOffersSchema,
    equalSplits: z
      .array(equalSplitSchema)
      .meta({ description: 'Empty once any money has been paid.' }),
  })
  .meta({ id: 'PaymentOptions' });

export type PaymentOptions = z.output<typeof paymentOptionsSchema>;
