import { z } from 'zod';
import { paiseSchema, calendarDateSchema } from '../../../http/inputSchemas.ts';

/** For a request that creates or edits a booking or a quotation. `planPaymentTerms` checks them. */
export const paymentTermsFieldsSchema = z
  .object({
    advancePaise: paiseSchema.min(100, 'Enter at least ₹1.'),
    balanceDueDate: calendarDateSchema.meta({
      description: 'The start date means on arrival.',
    }),
  })
  .partial();

export type PaymentTermsFields = z.output<typeof paymentTermsFieldsSchema>;
