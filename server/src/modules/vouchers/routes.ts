import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { idParamsSchema } from '../../http/inputSchemas.ts';
import { createPageSchema, toSinglePage } from '../../http/pagination.ts';
import { acknowledgeVoucher } from './acknowledgeVoucher.ts';
import { getVoucher, listVouchers } from './readVouchers.ts';
import { saveArrival } from './saveArrival.ts';
import {
  arrivalInputSchema,
  voucherAcknowledgementSchema,
  voucherSchema,
} from './schemas.ts';

export const voucherRoutes: Route[] = [
  defineRoute({
    operationId: 'listVouchers',
    summary:
      "List the vouchers of the user's live paid bookings, earliest trip first",
    method: 'get',
    path: '/vouchers',
    access: 'user',
    tags: ['Vouchers', 'Bookings', 'Packages', 'Advisories', 'Operator'],
    response: createPageSchema(voucherSchema),
    handle: async (context, { session }) =>
      toSinglePage(await listVouchers(context, session)),
  }),
  defineRoute({
    operationId: 'getVoucher',
    summary: 'Get the voucher of a live paid booking',
    method: 'get',
    path: '/bookings/:id/voucher',
    access: 'user',
    tags: ['Vouchers', 'Bookings', 'Packages', 'Advisories', 'Operator'],
    params: idParamsSchema,
    response: voucherSchema,
    handle: (context, { session, params }) =>
      getVoucher(context, session, params.id),
  }),
  defineRoute({
    operationId: 'acknowledgeVoucher',
    summary: 'Record the version of a voucher that this phone has stored',
    method: 'put',
    path: '/bookings/:id/voucher/acknowledgement',
    access: 'user',
    tags: ['Vouchers'],
    params: idParamsSchema,
    body: voucherAcknowledgementSchema,
    handle: (context, { session, params, body }) =>
      acknowledgeVoucher(context, session, params.id, body.version),
  }),
  defineRoute({
    operationId: 'saveArrival',
    summary: 'Give the flight and the time at which a party arrives',
    method: 'put',
    path: '/bookings/:id/arrival',
    access: 'user',
    tags: ['Vouchers', 'Reservations'],
    params: idParamsSchema,
    body: arrivalInputSchema,
    handle: (context, { session, params, body }) =>
      saveArrival(context, session, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteArrival',
    summary: "Remove a party's arrival flight and time",
    method: 'delete',
    path: '/bookings/:id/arrival',
    access: 'user',
    tags: ['Vouchers', 'Reservations'],
    params: idParamsSchema,
    handle: (context, { session, params }) =>
      saveArrival(context, session, params.id, null),
  }),
];
