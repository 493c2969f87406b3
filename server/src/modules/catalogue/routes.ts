import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { idParamsSchema } from '../../http/inputSchemas.ts';
import { createPageSchema, toSinglePage } from '../../http/pagination.ts';
import { getActivePackage } from './packages/getPackage.ts';
import { listDestinations } from './destinations/listDestinations.ts';
import { listCategorySummaries } from './packages/packageQueries.ts';
import {
  categorySummarySchema,
  destinationSchema,
  travelPackageSchema,
} from './schemas.ts';
import { searchPackages } from './search/searchPackages.ts';
import {
  packagePageSchema,
  packageSearchSchema,
} from './search/searchSchemas.ts';

export const catalogueRoutes: Route[] = [
  defineRoute({
    operationId: 'listPackages',
    summary: 'Search, filter and sort the active packages',
    method: 'get',
    path: '/packages',
    access: 'public',
    tags: ['Packages'],
    query: packageSearchSchema,
    response: packagePageSchema,
    handle: (context, { query }) => searchPackages(context, query),
  }),
  defineRoute({
    operationId: 'getPackage',
    summary: 'Get a package with the departures that are on sale',
    method: 'get',
    path: '/packages/:id',
    access: 'public',
    tags: ['Packages'],
    params: idParamsSchema,
    response: travelPackageSchema,
    handle: (context, { params }) => getActivePackage(context, params.id),
  }),
  defineRoute({
    operationId: 'listCategories',
    summary: 'List the categories that have packages, with their lowest price',
    method: 'get',
    path: '/categories',
    access: 'public',
    tags: ['Packages'],
    response: createPageSchema(categorySummarySchema),
    handle: async ({ pool, clock }) =>
      toSinglePage(await listCategorySummaries(pool, clock.now())),
  }),
  defineRoute({
    operationId: 'listDestinations',
    summary: 'List the destinations',
    method: 'get',
    path: '/destinations',
    access: 'public',
    tags: ['Destinations'],
    response: createPageSchema(destinationSchema),
    handle: async (context) => toSinglePage(await listDestinations(context)),
  }),
];
