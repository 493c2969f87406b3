import type { ServerModule } from '../../serverModule.ts';
import { catalogueRoutes } from './routes.ts';
import {
  seatChangeTopic,
  seatsChangedEventSchema,
} from './departures/seatEvents.ts';
import { staffDepartureRoutes } from './departures/staffDepartureRoutes.ts';
import { staffCatalogueRoutes } from './staffRoutes.ts';
import { staffDestinationRoutes } from './destinations/staffDestinationRoutes.ts';

export const catalogueModule: ServerModule = {
  routes: [
    ...catalogueRoutes,
    ...staffCatalogueRoutes,
    ...staffDepartureRoutes,
    ...staffDestinationRoutes,
  ],
  topics: [seatChangeTopic],
  socketEvents: [seatsChangedEventSchema],
};
