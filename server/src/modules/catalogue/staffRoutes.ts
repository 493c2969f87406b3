import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { idParamsSchema } from '../../http/inputSchemas.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { createPackage } from './packages/createPackage.ts';
import { deletePackage } from './deleteUnbooked.ts';
import { duplicatePackage } from './packages/duplicatePackage.ts';
import { getEditablePackage } from './packages/getEditablePackage.ts';
import { getPackage } from './packages/getPackage.ts';
import { packageSummarySchema, travelPackageSchema } from './schemas.ts';
import { searchStaffPackages } from './search/searchPackages.ts';
import {
  editablePackageSchema,
  packageChangesSchema,
  packageInputSchema,
  staffPackageSearchSchema,
} from './staffSchemas.ts';
import { updatePackage } from './packages/updatePackage.ts';

// The longest itinerary is 180 kB in Devanagari, and a PATCH repeats it in `expected`.
const MAX_PACKAGE_BODY_BYTES = 512 * 1024;

export const staffCatalogueRoutes: Route[] = [
  defineRoute({
    operationId: 'listStaffPackages',
    summary: 'List the packages, newest first, including inactive ones',
    method: 'get',
    path: '/staff/packages',
    access: 'staff',
    tags: ['Packages'],
    query: staffPackageSearchSchema,
    response: createPageSchema(packageSummarySchema),
    handle: (context, { query }) => searchStaffPackages(context, query),
  }),
  defineRoute({
    operationId: 'createPackage',
    summary: 'Create a package',
    method: 'post',
    path: '/staff/packages',
    access: 'staff',
    tags: ['Packages'],
    body: packageInputSchema,
    maxBodyBytes: MAX_PACKAGE_BODY_BYTES,
    status: 201,
    response: travelPackageSchema,
    handle: (context, { session, body }) =>
      createPackage(context, session, body),
  }),
  defineRoute({
    operationId: 'getEditablePackage',
    summary: 'Get the stored fields of a package, for editing',
    method: 'get',
    path: '/staff/packages/:id',
    access: 'staff',
    tags: ['Packages'],
    params: idParamsSchema,
    response: editablePackageSchema,
    handle: ({ pool, config }, { params }) =>
      getEditablePackage(pool, config, params.id),
  }),
  defineRoute({
    operationId: 'previewPackage',
    summary: 'Get a package as travellers see it, even if it is inactive',
    method: 'get',
    path: '/staff/packages/:id/preview',
    access: 'staff',
    tags: ['Packages'],
    params: idParamsSchema,
    response: travelPackageSchema,
    handle: (context, { params }) => getPackage(context, params.id),
  }),
  defineRoute({
    operationId: 'updatePackage',
    summary: 'Replace the fields of a package',
    method: 'put',
    path: '/staff/packages/:id',
    access: 'staff',
    tags: ['Packages'],
    params: idParamsSchema,
    body: packageInputSchema,
    maxBodyBytes: MAX_PACKAGE_BODY_BYTES,
    response: travelPackageSchema,
    handle: (context, { session, params, body }) =>
      updatePackage(context, session, params.id, body),
  }),
  defineRoute({
    operationId: 'editPackage',
    summary: 'Change some fields of a package',
    method: 'patch',
    path: '/staff/packages/:id',
    access: 'staff',
    tags: ['Packages'],
    params: idParamsSchema,
    body: packageChangesSchema,
    maxBodyBytes: MAX_PACKAGE_BODY_BYTES,
    response: travelPackageSchema,
    handle: (context, { session, params, body }) =>
      updatePackage(context, session, params.id, body),
  }),
  defineRoute({
    operationId: 'duplicatePackage',
    summary: 'Create an inactive copy of a package',
    method: 'post',
    path: '/staff/packages/:id/duplicate',
    access: 'staff',
    tags: ['Packages'],
    params: idParamsSchema,
    status: 201,
    response: travelPackageSchema,
    handle: (context, { session, params }) =>
      duplicatePackage(context, session, params.id),
  }),
  defineRoute({
    operationId: 'deletePackage',
    summary: 'Delete a package that has no bookings',
    method: 'delete',
    path: '/staff/packages/:id',
    access: 'staff',
    tags: ['Packages'],
    params: idParamsSchema,
    handle: (context, { session, params }) =>
      deletePackage(context, session, params.id),
  }),
];
