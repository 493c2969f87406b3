import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { createDeparture } from './createDeparture.ts';
import { createPackage } from './createPackage.ts';
import { departureSchema, travelPackageSchema } from './schemas.ts';
import { departureInputSchema, packageInputSchema } from './staffSchemas.ts';

export const staffCatalogueRoutes: Route[] = [
  defineRoute({
    operationId: 'createPackage',
    summary: 'Create a package',
    method: 'post',
    path: '/staff/packages',
    access: 'staff',
    tags: ['Packages'],
    body: packageInputSchema,
    status: 201,
    response: travelPackageSchema,
    handle: (context, { body }) => createPackage(context, body),
  }),
  defineRoute({
    operationId: 'createDeparture',
    summary: 'Add a departure to a package',
    method: 'post',
    path: '/staff/departures',
    access: 'staff',
    tags: ['Packages'],
    body: departureInputSchema,
    status: 201,
    response: departureSchema,
    handle: (context, { body }) => createDeparture(context, body),
  }),
];
