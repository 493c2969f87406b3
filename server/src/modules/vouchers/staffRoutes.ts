import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { idParamsSchema } from '../../http/inputSchemas.ts';
import { getVoucherDetails, getVoucherRow } from './readVouchers.ts';
import { saveDepartureVoucher, saveVoucherOverride } from './saveVouchers.ts';
import { voucherDetailsSchema, voucherOverrideSchema } from './schemas.ts';
import { voucherChangesSchema, voucherInputSchema } from './staffSchemas.ts';

export const staffVoucherRoutes: Route[] = [
  defineRoute({
    operationId: 'getDepartureVoucher',
    summary: "Get a departure's pickup, driver, vehicle, stays and note",
    method: 'get',
    path: '/staff/departures/:id/voucher',
    access: 'staff',
    tags: ['Vouchers'],
    params: idParamsSchema,
    response: voucherDetailsSchema,
    handle: ({ pool }, { params }) =>
      getVoucherDetails(pool, { departureId: params.id }),
  }),
  defineRoute({
    operationId: 'saveDepartureVoucher',
    summary: "Replace a departure's voucher details and notify its travellers",
    method: 'put',
    path: '/staff/departures/:id/voucher',
    access: 'staff',
    tags: ['Vouchers', 'Reservations'],
    params: idParamsSchema,
    body: voucherInputSchema,
    response: voucherDetailsSchema,
    handle: (context, { session, params, body }) =>
      saveDepartureVoucher(context, session, params.id, body),
  }),
  defineRoute({
    operationId: 'editDepartureVoucher',
    summary:
      "Change some of a departure's voucher details and notify its travellers",
    method: 'patch',
    path: '/staff/departures/:id/voucher',
    access: 'staff',
    tags: ['Vouchers', 'Reservations'],
    params: idParamsSchema,
    body: voucherChangesSchema,
    response: voucherDetailsSchema,
    handle: (context, { session, params, body }) =>
      saveDepartureVoucher(context, session, params.id, body),
  }),
  defineRoute({
    operationId: 'getVoucherOverride',
    summary: "Get a booking's own voucher details, beside its departure's",
    method: 'get',
    path: '/staff/bookings/:id/voucher-override',
    access: 'staff',
    tags: ['Vouchers', 'Bookings'],
    params: idParamsSchema,
    response: voucherOverrideSchema,
    handle: ({ pool }, { params }) => getVoucherRow(pool, params.id),
  }),
  defineRoute({
    operationId: 'saveVoucherOverride',
    summary:
      "Replace a booking's own voucher details; empty sections follow the departure",
    method: 'put',
    path: '/staff/bookings/:id/voucher-override',
    access: 'staff',
    tags: ['Vouchers', 'Reservations'],
    params: idParamsSchema,
    body: voucherInputSchema,
    response: voucherOverrideSchema,
    handle: (context, { session, params, body }) =>
      saveVoucherOverride(context, session, params.id, body),
  }),
  defineRoute({
    operationId: 'editVoucherOverride',
    summary: "Change some of a booking's own voucher details",
    method: 'patch',
    path: '/staff/bookings/:id/voucher-override',
    access: 'staff',
    tags: ['Vouchers', 'Reservations'],
    params: idParamsSchema,
    body: voucherChangesSchema,
    response: voucherOverrideSchema,
    handle: (context, { session, params, body }) =>
      saveVoucherOverride(context, session, params.id, body),
  }),
];
