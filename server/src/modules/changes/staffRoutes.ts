import { type Route, defineRoute } from '../../http/defineRoute.ts';
import { idParamsSchema } from '../../http/inputSchemas.ts';
import { bookingSchema } from '../bookings/schemas.ts';
import { changeBooking } from './changeBooking.ts';
import { editPaymentTerms } from './editPaymentTerms.ts';
import { previewChange } from './readChanges.ts';
import {
  bookingChangeSchema,
  changePreviewSchema,
  paymentTermsChangesSchema,
  priceChangeSchema,
} from './schemas.ts';

export const staffChangeRoutes: Route[] = [
  defineRoute({
    operationId: 'previewChange',
    summary: 'Price a change to a booking without making it',
    method: 'get',
    path: '/staff/bookings/:id/change-preview',
    access: 'staff',
    tags: ['Bookings'],
    params: idParamsSchema,
    query: priceChangeSchema,
    response: changePreviewSchema,
    handle: (context, { session, params, query }) =>
      previewChange(context, session, params.id, query),
  }),
  defineRoute({
    operationId: 'changeBooking',
    summary:
      "Change a booking's party, stay or days, or add a charge or credit",
    method: 'post',
    path: '/staff/bookings/:id/changes',
    access: 'staff',
    tags: ['Bookings', 'Checklists', 'Vouchers'],
    params: idParamsSchema,
    body: bookingChangeSchema,
    status: 201,
    response: bookingSchema,
    handle: (context, { session, params, body }) =>
      changeBooking(context, session, params.id, body),
  }),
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
