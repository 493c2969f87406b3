import { z } from 'zod';

export const EMI_MONTH_OPTIONS = [3, 6, 9] as const;

export const purposeSchema = z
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
