import { z } from 'zod';
import { mobilePhoneSchema, paiseSchema } from '../../../http/inputSchemas.ts';
import { toMessageKey } from '../../../i18n/i18n.ts';

export const MIN_SHARE_COUNT = 2;
export const MAX_SHARE_COUNT = 5;

const SHARE_COUNT_MESSAGE = toMessageKey('payments.shareCount', {
  minCount: MIN_SHARE_COUNT,
  maxCount: MAX_SHARE_COUNT,
});

export const splitShareSchema = z
  .object({
    id: z.string(),
    bookingId: z.string(),
    payerPhone: z.string(),
    amountPaise: z.int(),
    paymentId: z.string().nullable(),
    status: z.enum(['open', 'paid', 'expired']),
    refund: z
      .object({
        amountPaise: z.int(),
        status: z.enum(['processing', 'succeeded', 'failed']),
      })
      .nullable()
      .meta({ description: "What goes back to a paid share's payer." }),
    url: z.string(),
  })
  .meta({ id: 'SplitShare' });

export type SplitShare = z.output<typeof splitShareSchema>;

export const splitRequestSchema = z
  .object({
    shares: z
      .array(
        z.object({
          payerPhone: mobilePhoneSchema,
          amountPaise: paiseSchema.min(100, toMessageKey('payments.minShare')),
        }),
      )
      .min(MIN_SHARE_COUNT, SHARE_COUNT_MESSAGE)
      .max(MAX_SHARE_COUNT, SHARE_COUNT_MESSAGE)
      .superRefine((shares, context) => {
        const phones = shares.map((share) => share.payerPhone);
        const repeatIndex = phones.findIndex(
          (phone, index) => phones.indexOf(phone) < index,
        );
        if (repeatIndex === -1) return;
        context.addIssue({
          code: 'custom',
          path: [repeatIndex, 'payerPhone'],
          message: toMessageKey('payments.duplicateShare'),
        });
      }),
  })
  .meta({ id: 'SplitRequest' });

export type SplitRequest = z.output<typeof splitRequestSchema>;

export const paymentLinkRequestSchema = z
  .object({
    amountPaise: paiseSchema.optional().meta({
      description:
        "Makes a new link that pays this amount once. Without it, the booking's one link pays whatever is due.",
    }),
  })
  .meta({ id: 'PaymentLinkRequest' });
