import { z } from 'zod';
import { expectedValuesSchema } from '../../http/editConflicts.ts';
import { paiseSchema } from '../../http/inputSchemas.ts';
import { TAX_DOCUMENT_KINDS } from '../../shared/taxDocuments.ts';
import {
  billingFieldsSchema,
  billingSchema,
} from '../bookings/invoicing/billingSchemas.ts';

export const billingChangeSchema = billingFieldsSchema
  .safeExtend({
    expected: expectedValuesSchema,
    expectedInvoiceId: z.uuid().nullable().optional().meta({
      description:
        'The invoice on the screen, or null if it shows none; a stale one is rejected.',
    }),
  })
  .meta({
    id: 'BillingChange',
    description: '`expected` has one field, `billing`.',
  });

export type BillingChange = z.output<typeof billingChangeSchema>;

export const invoiceRequestSchema = z
  .object({ expectedTotalPaise: paiseSchema.optional() })
  .meta({ id: 'InvoiceRequest' });

export type InvoiceRequest = z.output<typeof invoiceRequestSchema>;

const taxDocumentSchema = z
  .object({
    id: z.string(),
    kind: z.enum(TAX_DOCUMENT_KINDS),
    number: z.string(),
    issuedOn: z.iso.date(),
    cancelledOn: z.iso.date().nullable().meta({
      description:
        'Set on the receipt voucher of a voided or corrected payment.',
    }),
    isReplaced: z.boolean().meta({
      description: 'An invoice that was credited in full and issued again.',
    }),
    taxablePaise: z.int(),
    cgstPaise: z.int(),
    sgstPaise: z.int(),
    igstPaise: z.int(),
    totalPaise: z.int(),
  })
  .meta({ id: 'TaxDocument' });

export type TaxDocumentSummary = z.output<typeof taxDocumentSchema>;

export const taxOverviewSchema = z
  .object({
    items: z
      .array(taxDocumentSchema)
      .meta({ description: 'In the order of issue.' }),
    billing: billingSchema.nullable(),
    invoiceId: z.string().nullable().meta({
      description:
        'The latest invoice. Once it is set, only staff can change `billing`.',
    }),
  })
  .meta({ id: 'TaxOverview' });

export type TaxOverview = z.output<typeof taxOverviewSchema>;
