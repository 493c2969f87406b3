import { defineRoute, type Route } from '../../http/defineRoute.ts';
import { toSinglePage } from '../../http/pagination.ts';
import { listTownWeather } from './queries.ts';
import { weatherReportSchema } from './schemas.ts';

export const weatherRoutes: Route[] = [
  defineRoute({
    operationId: 'listWeather',
    summary: 'List the cached weather of each town',
    method: 'get',
    path: '/weather',
    access: 'public',
    tags: ['Weather'],
    response: weatherReportSchema,
    handle: async ({ pool, weatherProvider }) => ({
      ...toSinglePage(await listTownWeather(pool)),
      credit: weatherProvider?.credit ?? null,
    }),
  }),
];
