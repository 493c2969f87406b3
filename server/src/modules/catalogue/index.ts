import type { ServerModule } from '../../serverModule.ts';
import { catalogueRoutes } from './routes.ts';
import {
  seatChangeTopic,
  seatsChangedEventSchema,
} from './departures/seatEvents.ts';
import { staffDepartureRoutes } from './departures/staffDepartureRoutes.ts';
import { staffCatalogueRoutes } from './staffRoutes.ts';

export const catalogueModule: ServerModule = {
  routes: [
    ...catalogueRoutes,
    ...staffCatalogueRoutes,
    ...staffDepartureRoutes,
  ],
  topics: [seatChangeTopic],
  socketEvents: [seatsChangedEventSchema],
};
