import type { ServerModule } from '../../serverModule.ts';
import { catalogueRoutes } from './routes.ts';
import { staffCatalogueRoutes } from './staffRoutes.ts';

export const catalogueModule: ServerModule = {
  routes: [...catalogueRoutes, ...staffCatalogueRoutes],
};
