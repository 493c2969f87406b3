import type { ServerModule } from '../../serverModule.ts';
import { changeRoutes } from './routes.ts';
import { staffChangeRoutes } from './staffRoutes.ts';

export const changesModule: ServerModule = {
  routes: [...changeRoutes, ...staffChangeRoutes],
};
