import { type Route, defineRoute } from '../../http/defineRoute.ts';
import { idParamsSchema } from '../../http/inputSchemas.ts';
import { bookingSchema } from '../bookings/schemas.ts';
import { editPaymentTerms } from './editPaymentTerms.ts';
import { paymentTermsChangesSchema } from './schemas.ts';

export const staffChangeRoutes: Route[] = [
  defineRoute({
    operationId: 'editPaymentTerms',
    summary: "Set a booking's advance or the due date of its balance",
    method: 'patch',
    path: '/staff/bookings/:id/terms',
    access: 'staff',
    tags: ['Bookings', 'Vouchers'],
    params: idParamsSchema,
    body: paymentTermsChangesSchema,
    response: bookingSchema,
    handle: (context, { session, params, body }) =>
      editPaymentTerms(context, session, params.id, body),
  }),
];
