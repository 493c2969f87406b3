import { z } from 'zod';
import {
  calendarDateSchema,
  createTextSchema,
  paiseSchema,
} from '../../http/inputSchemas.ts';
import {
  paymentSummarySchema,
  EMI_MONTH_OPTIONS,
  recordedMethodSchema,
  purposeSchema,
  methodOffersSchema,
} from '../bookings/money/paymentSchemas.ts';
import { MIN_PART_PAISE } from '../../shared/paymentTerms.ts';
import { formatRupees } from '../../shared/rupees.ts';
import { toMessageKey } from '../../i18n/i18n.ts';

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

const partAmountSchema = paiseSchema.optional().meta({
  description: `A part of the balance, from ${formatRupees(MIN_PART_PAISE)}, with any wallet debit. By default, all that is due. An advance has parts only above the UPI limit.`,
});

export const paymentOptionsRequestSchema = z.object({
  amountPaise: z.coerce
    .number()
    .pipe(paiseSchema)
    .optional()
    .meta({ description: 'Gives the offers for this part.' }),
});

export const paymentRequestSchema = z
  .object({
    bookingId: z.uuid(),
    method: z.enum(['upi', 'card', 'emi'], toMessageKey('payments.method')),
    emiMonths: z
      .literal(EMI_MONTH_OPTIONS, 'Choose 3, 6 or 9 months.')
      .optional(),
    amountPaise: partAmountSchema,
    walletDebitPaise: paiseSchema.default(0),
    expectedAmountPaise: paiseSchema.optional().meta({
      description: 'The charge on the screen; a different one is rejected.',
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
      error: toMessageKey('payments.emiMonths'),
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
    amountPaise: paiseSchema.min(100, toMessageKey('payments.minAmount')),
    reference: createTextSchema(80).optional(),
    receivedOn: calendarDateSchema.optional().meta({
      description: "By default today. Not before the booking's creation.",
    }),
    expectedPaidPaise: expectedPaidSchema,
  })
  .meta({ id: 'RecordedPayment' });

export type RecordedPayment = z.output<typeof recordedPaymentSchema>;

export const paymentCorrectionSchema = recordedPaymentSchema
  .partial()
  .extend({ reason: createTextSchema(300).min(1, 'Say what was wrong.') })
  .meta({ id: 'PaymentCorrection' });

export type PaymentCorrection = z.output<typeof paymentCorrectionSchema>;

export const paymentVoidSchema = z
  .object({
    reason: createTextSchema(300).min(1, 'Say why you are voiding this.'),
  })
  .meta({ id: 'PaymentVoid' });

export type PaymentVoid = z.output<typeof paymentVoidSchema>;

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
