import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { idParamsSchema } from '../../http/inputSchemas.ts';
import { bookingSchema } from '../bookings/schemas.ts';
import { claimBooking } from './claims.ts';
import { issuePageLink } from './issuePageLink.ts';
import {
  bookingClaimSchema,
  pageLinkRequestSchema,
  pageLinkSchema,
} from './schemas.ts';

export const bookingPageRoutes: Route[] = [
  defineRoute({
    operationId: 'issuePageLink',
    summary: "Get or replace the link to a booking's private page",
    method: 'post',
    path: '/staff/bookings/:id/page-link',
    access: 'staff',
    tags: ['Bookings'],
    params: idParamsSchema,
    body: pageLinkRequestSchema,
    response: pageLinkSchema,
    acceptsIdempotencyKey: true,
    handle: (context, { session, params, body }) =>
      issuePageLink(context, session, params.id, body),
  }),
  defineRoute({
    operationId: 'claimBooking',
    summary: "Add a booking to the account by its page's token",
    method: 'post',
    path: '/me/booking-claims',
    access: 'user',
    tags: ['Bookings', 'Vouchers', 'Checklists'],
    body: bookingClaimSchema,
    response: bookingSchema,
    handle: (context, { session, body }) =>
      claimBooking(context, session, body.token),
  }),
];
