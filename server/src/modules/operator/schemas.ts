import { z } from 'zod';
import { GST_RATE_PERCENTS } from '../../shared/taxDocuments.ts';

export const refundTierSchema = z
  .object({
    minDaysBefore: z.int().min(0).max(365),
    feePct: z.int().min(0).max(100),
  })
  .meta({ id: 'RefundTierInput', outputId: 'RefundTier' });

/** Ordered by `minDaysBefore`, descending; the last tier has 0. */
export type RefundPolicy = z.output<typeof refundTierSchema>[];

export const refundWindowSchema = z
  .object({
    lastDate: z.iso.date().nullable().meta({
      description:
        'Null for the final window, which lasts until the trip starts.',
    }),
    feePct: z.int(),
    feePaise: z.int(),
    refundOfAdvancePaise: z.int(),
    refundOfTotalPaise: z.int(),
  })
  .meta({ id: 'RefundWindow' });

export type RefundWindow = z.output<typeof refundWindowSchema>;

export const gstRateSchema = z.literal(GST_RATE_PERCENTS, 'Choose 5% or 18%.');

export const operatorSchema = z
  .object({
    name: z.string(),
    helplinePhone: z.string().nullable(),
    whatsappPhone: z.string().nullable(),
    email: z.string().nullable(),
    address: z.string().nullable().meta({
      description: "The office's postal address. It can contain line breaks.",
    }),
    gstin: z.string().nullable(),
    gstRatePercent: gstRateSchema,
    tourismRegistrationNumber: z.string().nullable(),
    aboutText: z
      .string()
      .nullable()
      .meta({ description: "The text of the website's About page." }),
    refundPolicy: z.array(refundTierSchema),
  })
  .meta({ id: 'Operator' });

export type Operator = z.output<typeof operatorSchema>;
