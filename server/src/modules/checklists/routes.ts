import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { idParamsSchema } from '../../http/inputSchemas.ts';
import { createPageSchema, toSinglePage } from '../../http/pagination.ts';
import { listDepartureReadiness } from './listDepartureReadiness.ts';
import { getChecklist, listChecklists } from './readChecklists.ts';
import {
  bookingReadinessSchema,
  checklistItemUpdateSchema,
  checklistSchema,
} from './schemas.ts';
import { updateChecklistItem } from './updateChecklistItem.ts';

export const checklistRoutes: Route[] = [
  defineRoute({
    operationId: 'listChecklists',
    summary: "List the checklists of the user's live bookings",
    method: 'get',
    path: '/checklists',
    access: 'user',
    tags: ['Checklists', 'Bookings', 'Packages'],
    response: createPageSchema(checklistSchema),
    handle: async (context, { session }) =>
      toSinglePage(await listChecklists(context, session.userId)),
  }),
  defineRoute({
    operationId: 'getChecklist',
    summary: 'Get the checklist of a live booking',
    method: 'get',
    path: '/bookings/:id/checklist',
    access: 'user',
    tags: ['Checklists', 'Bookings', 'Packages'],
    params: idParamsSchema,
    response: checklistSchema,
    handle: (context, { session, params }) =>
      getChecklist(context, session, params.id),
  }),
  defineRoute({
    operationId: 'updateChecklistItem',
    summary:
      'Mark one item as completed or not, for one traveller or the party',
    method: 'patch',
    path: '/bookings/:id/checklist',
    access: 'user',
    tags: ['Checklists'],
    params: idParamsSchema,
    body: checklistItemUpdateSchema,
    response: checklistSchema,
    handle: (context, { session, params, body }) =>
      updateChecklistItem(context, session, params.id, body),
  }),
  defineRoute({
    operationId: 'listDepartureReadiness',
    summary:
      "List each live booking's missing items and the state of its stored voucher",
    method: 'get',
    path: '/staff/departures/:id/readiness',
    access: 'staff',
    tags: ['Checklists', 'Vouchers', 'Bookings', 'Packages', 'Advisories'],
    params: idParamsSchema,
    response: createPageSchema(bookingReadinessSchema),
    handle: async (context, { params }) =>
      toSinglePage(await listDepartureReadiness(context, params.id)),
  }),
];
