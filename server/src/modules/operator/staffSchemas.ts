import { orderBy } from 'es-toolkit';
import { z } from 'zod';
import {
  businessPhoneSchema,
  createClearableSchema,
  createTextSchema,
  emailSchema,
} from '../../http/inputSchemas.ts';
import {
  gstRateSchema,
  refundTierSchema,
  type RefundPolicy,
} from './schemas.ts';
import { expectedValuesSchema } from '../../http/editConflicts.ts';
import { normalizeGstin, isValidGstin } from '../../shared/gstin.ts';
import { MAX_ADDRESS_LENGTH } from '../../shared/taxDocuments.ts';

const MAX_REFUND_TIERS = 8;

const gstinSchema = z
  .string()
  .transform(normalizeGstin)
  .refine(
    isValidGstin,
    "That GSTIN isn't valid. Check its 15 characters against your certificate.",
  );

function checkRefundTiers(tiers: RefundPolicy, context: z.RefinementCtx): void {
  for (const [index, { minDaysBefore, feePct }] of tiers.entries()) {
    if (
      tiers.slice(0, index).some((tier) => tier.minDaysBefore === minDaysBefore)
    ) {
      context.addIssue({
        code: 'custom',
        path: [index, 'minDaysBefore'],
        message: 'Another row already has this number of days.',
      });
    }
    if (
      tiers.some(
        (tier) => tier.minDaysBefore > minDaysBefore && tier.feePct > feePct,
      )
    ) {
      context.addIssue({
        code: 'custom',
        path: [index, 'feePct'],
        message: "The fee can't go down as the trip gets closer.",
      });
    }
  }
}

const refundPolicySchema = z
  .array(refundTierSchema)
  .max(MAX_REFUND_TIERS, {
    error: `Use at most ${MAX_REFUND_TIERS} rows.`,
    abort: true,
  })
  .refine(
    (tiers) => tiers.some((tier) => tier.minDaysBefore === 0),
    'Add a row for 0 days, so that a last-minute cancellation is covered.',
  )
  .superRefine(checkRefundTiers)
  .transform((tiers) => orderBy(tiers, ['minDaysBefore'], ['desc']));

export const operatorChangesSchema = z
  .object({
    name: createTextSchema(80).min(1, 'Enter the name of your business.'),
    helplinePhone: createClearableSchema(businessPhoneSchema),
    // WhatsApp Business also accepts a landline.
    whatsappPhone: createClearableSchema(businessPhoneSchema),
    email: createClearableSchema(emailSchema),
    address: createClearableSchema(createTextSchema(MAX_ADDRESS_LENGTH)),
    gstin: createClearableSchema(gstinSchema),
    gstRatePercent: gstRateSchema,
    // Free text, because the issuing departments use different formats.
    tourismRegistrationNumber: createClearableSchema(createTextSchema(60)),
    aboutText: createClearableSchema(createTextSchema(2000)),
    refundPolicy: refundPolicySchema,
  })
  .partial()
  .extend({ expected: expectedValuesSchema })
  .meta({ id: 'OperatorChanges' });

export type OperatorChanges = z.output<typeof operatorChangesSchema>;
