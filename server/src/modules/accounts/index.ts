import type { ServerModule } from '../../serverModule.ts';
import { accountRoutes } from './routes.ts';
import { staffAccountRoutes } from './staffRoutes.ts';

export const accountsModule: ServerModule = {
  routes: [...accountRoutes, ...staffAccountRoutes],
};
