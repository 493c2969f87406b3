import { z } from 'zod';
import { expectedValuesSchema } from '../../http/editConflicts.ts';
import { paymentTermsFieldsSchema } from '../bookings/paymentTerms/schemas.ts';

export const paymentTermsChangesSchema = paymentTermsFieldsSchema
  .extend({ expected: expectedValuesSchema })
  .meta({ id: 'PaymentTermsChanges' });

export type PaymentTermsChanges = z.output<typeof paymentTermsChangesSchema>;
